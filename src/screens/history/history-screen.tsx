import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { VirtualList } from '@/components/ui/virtual-list';
import { getCurrentPeriod, listPeriodsToClose } from '@/core/budget/periods';
import { addDays } from '@/core/calendar';
import type { History } from '@/core/history/history-months';
import { useHead } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

import { CloseMonthNotice } from '../close-month/close-month-notice';
import { LockedMonthsNotice } from './locked-months-notice';
import { MonthRow } from './month-row';
import { useHistory } from './use-history';

function MonthList({ months, lockedMonthCount }: History): ReactElement {
	const { t, formatDay } = useI18n();
	const head = useHead();
	const currency = head.settings.mainCurrency;
	const [periodToClose] = listPeriodsToClose(head);
	const nextPeriodStart = addDays(getCurrentPeriod(head).lastDay, 1);
	const footer = (
		<>
			{lockedMonthCount > 0 && <LockedMonthsNotice monthCount={lockedMonthCount} />}
			{months.length + lockedMonthCount === 1 && (
				<EmptyState
					message={t('history.firstMonth', { date: formatDay(nextPeriodStart, 'long') })}
				/>
			)}
		</>
	);
	return (
		<VirtualList
			data={months}
			keyExtractor={({ period }) => period.id}
			renderItem={({ item }) => <MonthRow month={item} currency={currency} />}
			ListHeaderComponent={
				periodToClose && <CloseMonthNotice period={periodToClose} currency={currency} />
			}
			ListFooterComponent={footer}
		/>
	);
}

export function HistoryScreen(): ReactElement {
	const { t } = useI18n();
	const query = useHistory();
	return (
		<Screen title={t('daily.history')} scrollable={false}>
			{query.data ? <MonthList {...query.data} /> : <QueryFallback query={query} />}
		</Screen>
	);
}
