import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Pause from 'lucide-react-native/icons/pause';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import type { TextTone } from '@/components/ui/text';
import { getCategoryIcon } from '@/constants/category-icons';
import type { RecurringItem } from '@/core/records/budget';
import type { Head } from '@/core/records/head';
import { getItemAmountMain } from '@/core/recurring/item-amount';
import { getReservePlan } from '@/core/recurring/overview';
import { useI18n, type Localizer } from '@/i18n/use-i18n';

const NO_BREAK_SPACE = '\u00A0';

function getItemIcon(head: Head, item: RecurringItem): LucideIcon {
	if (!item.active) return Pause;
	if (item.kind === 'income') return Banknote;
	const category = head.categories.find(({ id }) => id === item.categoryId);
	return category ? getCategoryIcon(category.icon) : Repeat;
}

function getAmountTone({ active, kind }: RecurringItem): TextTone {
	if (!active) return 'muted';
	return kind === 'income' ? 'accent' : 'ink';
}

function getSubtitle(
	head: Head,
	item: RecurringItem,
	{ t, formatMoney, formatNearbyDay }: Localizer
): string {
	const frequency = t(`common.frequencies.${item.frequency}`);
	if (!item.active) return frequency;
	const schedule = t('recurring.schedule', {
		frequency,
		date: formatNearbyDay(item.nextDueDay, head.currentDay).replaceAll(' ', NO_BREAK_SPACE),
	});
	const plan = getReservePlan(head, item);
	if (!plan) return schedule;
	const amount = formatMoney(plan.amountMain, head.settings.mainCurrency);
	return `${schedule}\n${t(`recurring.reserve.${plan.type}`, { amount })}`;
}

function getConversionText(
	head: Head,
	item: RecurringItem,
	{ t, formatMoney }: Localizer
): string | undefined {
	const { mainCurrency } = head.settings;
	if (item.currency === mainCurrency) return undefined;
	const amountMain = getItemAmountMain(head, item);
	return amountMain === undefined
		? t('recurring.needsRate')
		: formatMoney(amountMain, mainCurrency);
}

export function RecurringRow({ head, item }: { head: Head; item: RecurringItem }): ReactElement {
	const localizer = useI18n();
	return (
		<Row
			variant="amount"
			testID="recurring-row"
			leading={
				<IconDisc icon={getItemIcon(head, item)} tone={item.active ? 'accent' : 'muted'} />
			}
			title={item.name}
			subtitle={getSubtitle(head, item, localizer)}
			value={localizer.formatMoney(item.amount, item.currency, {
				signed: item.kind === 'income',
			})}
			valueTone={getAmountTone(item)}
			valueDetail={getConversionText(head, item, localizer)}
			onPress={() =>
				router.navigate({ pathname: '/recurring-item', params: { id: item.id } })
			}
		/>
	);
}
