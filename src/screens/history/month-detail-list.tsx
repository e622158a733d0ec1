import { useCallback, type ReactElement } from 'react';

import { TransactionList } from '@/components/transaction-list';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorText } from '@/components/ui/error-text';
import { QueryFallback } from '@/components/ui/query-fallback';
import { listPeriodsToClose } from '@/core/budget/periods';
import type { HistoryMonth } from '@/core/history/history-months';
import { getMonthDetail, type MonthDetail } from '@/core/history/month-detail';
import type { Period } from '@/core/records/budget';
import type { Head } from '@/core/records/head';
import { useHead, useLedgerQuery } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

import { CloseMonthNotice } from '../close-month/close-month-notice';
import { CategorySection } from './category-section';
import { MonthCalendar } from './month-calendar';
import { TotalsSection } from './totals-section';

type MonthDetailListProps = { month: HistoryMonth; previousPeriod: Period | undefined };

function MonthOverview({
	month,
	previousPeriod,
	detail,
	head,
}: MonthDetailListProps & { detail: MonthDetail; head: Head }): ReactElement {
	const { t } = useI18n();
	const { period, state, totals } = month;
	const currency = head.settings.mainCurrency;
	const [periodToClose] = listPeriodsToClose(head);
	return (
		<>
			{detail.isDamaged && (
				<ErrorText message={t('errors.monthDamaged')} className="px-5 py-3" />
			)}
			{state === 'ended' && periodToClose && (
				<CloseMonthNotice period={periodToClose} currency={currency} />
			)}
			<TotalsSection month={month} currency={currency} />
			{totals && (
				<MonthCalendar
					period={period}
					totals={totals}
					days={detail.days}
					today={head.currentDay}
					currency={currency}
				/>
			)}
			{detail.categories.length > 0 && (
				<CategorySection
					categories={detail.categories}
					dailySpending={totals?.spent}
					previousMonth={previousPeriod?.id}
					head={head}
				/>
			)}
		</>
	);
}

export function MonthDetailList({ month, previousPeriod }: MonthDetailListProps): ReactElement {
	const { t } = useI18n();
	const head = useHead();
	const { period } = month;
	const query = useLedgerQuery(
		useCallback(
			(ledger) => getMonthDetail(ledger, period, previousPeriod),
			[period, previousPeriod]
		)
	);
	const detail = query.data;
	if (!detail) return <QueryFallback query={query} />;
	return (
		<TransactionList
			transactions={detail.transactions}
			head={head}
			ListHeaderComponent={
				<MonthOverview
					month={month}
					previousPeriod={previousPeriod}
					detail={detail}
					head={head}
				/>
			}
			ListEmptyComponent={<EmptyState message={t('history.noEntries')} />}
		/>
	);
}
