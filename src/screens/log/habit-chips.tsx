import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChipScroller } from '@/components/forms/chip-group';
import { Chip } from '@/components/ui/chip';
import { getCategoryIcon } from '@/constants/category-icons';
import type { Head } from '@/core/records/head';
import { listHabits, type Habit } from '@/core/transactions/habits';
import { useLedgerQuery } from '@/hooks/use-ledger';
import { getCategoryName } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';

export function HabitChips({
	head,
	onSelect,
}: {
	head: Head;
	onSelect: (habit: Habit) => void;
}): ReactElement | null {
	const { t, formatAmount, formatMoney } = useI18n();
	const habits = useLedgerQuery(listHabits).data ?? [];
	if (habits.length === 0) return null;

	function renderHabit(habit: Habit): ReactElement {
		const category = head.categories.find(({ id }) => id === habit.categoryId);
		const name =
			habit.note || (category ? getCategoryName(category, t) : t('common.kinds.expense'));
		const formatValue =
			habit.currency === head.settings.mainCurrency ? formatAmount : formatMoney;
		const entry = `${name} ${formatValue(habit.amount, habit.currency)}`;
		return (
			<Chip
				key={habit.key}
				testID="log-habit"
				label={entry}
				aria-label={t('log.habit', { entry })}
				icon={getCategoryIcon(category?.icon)}
				onPress={() => onSelect(habit)}
			/>
		);
	}

	return (
		<ChipScroller>
			<View className="flex-row gap-1.5 px-1.5 pt-1.5">{habits.map(renderHabit)}</View>
		</ChipScroller>
	);
}
