import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { Band } from '@/components/ui/band';
import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Footnote } from '@/components/ui/footnote';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { FREE_LIMITS } from '@/core/premium';
import type { RecurringItem } from '@/core/records/budget';
import type { Head } from '@/core/records/head';
import { findAmountWithoutRate } from '@/core/recurring/item-amount';
import { getRecurringOverview, groupRecurringItems } from '@/core/recurring/overview';
import { useAllowances } from '@/hooks/use-allowances';
import { useHead, useLedgerQuery } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

import { PostedSection } from './posted-section';
import { RecurringRow } from './recurring-row';

function openNewItem(kind: RecurringItem['kind']): void {
	router.navigate({ pathname: '/recurring-item', params: { kind } });
}

function PeriodTotals({ head }: { head: Head }): ReactElement {
	const { t, formatMoney, formatDayRange } = useI18n();
	const query = useLedgerQuery(getRecurringOverview);
	if (!query.data) return <QueryFallback query={query} />;
	const { period, lines, total } = query.data;
	const currency = head.settings.mainCurrency;
	return (
		<>
			<Band label={t('recurring.thisMonth')} value={formatDayRange(period)} />
			{lines.map(({ part, amount }) => (
				<Row
					key={part}
					testID={`recurring-${part}`}
					title={t(`breakdown.parts.${part}`)}
					value={formatMoney(amount, currency)}
				/>
			))}
			<Row
				variant="total"
				testID="recurring-total"
				title={t('recurring.total')}
				subtitle={findAmountWithoutRate(head) && t('recurring.totalIncomplete')}
				value={formatMoney(total, currency)}
			/>
		</>
	);
}

type ItemSectionProps = { label: string; items: RecurringItem[]; head: Head };

function ItemSection({ label, items, head }: ItemSectionProps): ReactElement | null {
	if (items.length === 0) return null;
	return (
		<>
			<Band label={label} />
			{items.map((item) => (
				<RecurringRow key={item.id} head={head} item={item} />
			))}
		</>
	);
}

export function RecurringScreen(): ReactElement {
	const { t } = useI18n();
	const head = useHead();
	const { isPremium } = useAllowances();
	const { income, bills, paused } = groupRecurringItems(head);
	return (
		<Screen
			title={t('recurring.title')}
			actions={
				<IconButton
					icon={Plus}
					testID="recurring-add"
					label={t('recurring.add')}
					onPress={() => openNewItem('expense')}
				/>
			}
		>
			{head.recurringItems.length === 0 ? (
				<EmptyState
					icon={Repeat}
					message={t('recurring.empty')}
					action={{ label: t('daily.addIncome'), onPress: () => openNewItem('income') }}
				/>
			) : (
				<>
					<PeriodTotals head={head} />
					<ItemSection
						label={t('breakdown.parts.recurringIncome')}
						items={income}
						head={head}
					/>
					<ItemSection label={t('common.bills')} items={bills} head={head} />
					<ItemSection label={t('recurring.paused')} items={paused} head={head} />
					{!isPremium && (
						<Footnote>
							{t('recurring.freeLimit', { limit: FREE_LIMITS.recurringItems })}
						</Footnote>
					)}
				</>
			)}
			<PostedSection head={head} />
		</Screen>
	);
}
