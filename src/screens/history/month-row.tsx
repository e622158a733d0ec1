import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text, type TextTone } from '@/components/ui/text';
import type { HistoryMonth, MonthTotals } from '@/core/history/history-months';
import type { Currency, Minor } from '@/core/money';
import { capitalizeFirst } from '@/i18n/date-format';
import { useI18n } from '@/i18n/use-i18n';

import { DayCounts } from './day-counts';

type TotalCellProps = { label: string; value: string; tone?: TextTone };

function TotalCell({ label, value, tone }: TotalCellProps): ReactElement {
	return (
		<View className="min-w-[33%] max-w-full pr-2">
			<Text variant="note" tone="muted">
				{label}
			</Text>
			<Text variant="medium" tone={tone}>
				{value}
			</Text>
		</View>
	);
}

function SavedCell({
	saved,
	currency,
}: {
	saved: Minor | undefined;
	currency: Currency;
}): ReactElement {
	const { t, formatMoney } = useI18n();
	if (saved === undefined)
		return <TotalCell label={t('history.saved')} value={t('history.unknown')} tone="muted" />;
	const value = formatMoney(Math.abs(saved), currency);
	if (saved < 0) return <TotalCell label={t('history.overspent')} value={value} tone="over" />;
	return (
		<TotalCell label={t('history.saved')} value={value} tone={saved > 0 ? 'accent' : 'ink'} />
	);
}

function SpendingBar({ totals: { budget, spent } }: { totals: MonthTotals }): ReactElement {
	const { t } = useI18n();
	return (
		// The cells below speak the same figures.
		<View aria-hidden>
			<ProgressBar
				label={t('history.spent')}
				ratio={spent / Math.max(budget, 1)}
				tone={spent > budget ? 'over' : 'muted'}
			/>
		</View>
	);
}

function TotalCells({
	totals,
	currency,
}: {
	totals: MonthTotals;
	currency: Currency;
}): ReactElement {
	const { t, formatMoney } = useI18n();
	const { budget, spent, saved } = totals;
	return (
		<View className="flex-row flex-wrap gap-y-1">
			<TotalCell label={t('history.budget')} value={formatMoney(budget, currency)} />
			<TotalCell label={t('history.spent')} value={formatMoney(spent, currency)} />
			<SavedCell saved={saved} currency={currency} />
		</View>
	);
}

export function MonthRow({
	month,
	currency,
}: {
	month: HistoryMonth;
	currency: Currency;
}): ReactElement {
	const { t, formatMoney, formatMonth } = useI18n();
	const { period, state, totals } = month;
	const stateText =
		state === 'running' && totals && totals.leftover > 0
			? t('history.left', { amount: formatMoney(totals.leftover, currency) })
			: t(`history.states.${state}`);
	return (
		<Pressable
			role="button"
			testID="history-month"
			onPress={() => router.navigate(`/history/${period.id}`)}
			className="gap-2 border-b border-rule px-5 py-3.5 active:bg-band"
		>
			<View className="flex-row items-center gap-3">
				<View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
					<Text variant="strong" className="shrink">
						{capitalizeFirst(formatMonth(period.id, 'long'))}
					</Text>
					<Text variant="note" tone="muted" className="shrink">
						{stateText}
					</Text>
				</View>
				<Icon icon={ChevronRight} size={18} />
			</View>
			{totals && <SpendingBar totals={totals} />}
			{totals && <TotalCells totals={totals} currency={currency} />}
			{totals && <DayCounts totals={totals} />}
		</Pressable>
	);
}
