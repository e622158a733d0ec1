import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { addDays } from '@/core/calendar';
import type { History, HistoryMonth } from '@/core/history/history-months';
import { openPremium } from '@/hooks/use-premium-gate';
import { useI18n } from '@/i18n/use-i18n';

import { LockedMonthsNotice } from './locked-months-notice';
import { MonthDetailList } from './month-detail-list';
import { MonthSwitcher } from './month-switcher';
import { useHistory } from './use-history';

type MonthScreenProps = { periodId: string };

function createSwitchHandler(month: HistoryMonth | undefined): (() => void) | undefined {
	return month && (() => router.setParams({ id: month.period.id }));
}

function MonthContent({
	periodId,
	months,
	lockedMonthCount,
}: MonthScreenProps & History): ReactElement {
	const { t } = useI18n();
	const index = months.findIndex(({ period }) => period.id === periodId);
	const month = months[index];
	if (!month) {
		return (
			<>
				{lockedMonthCount > 0 && <LockedMonthsNotice monthCount={lockedMonthCount} />}
				<EmptyState
					message={t('history.unavailableMonth')}
					action={{
						label: t('history.open'),
						onPress: () => router.dismissTo('/history'),
					}}
				/>
			</>
		);
	}

	const olderMonth = months[index + 1];
	// Months before set-up can have gaps between them.
	const isAdjacent = olderMonth?.period.lastDay === addDays(month.period.firstDay, -1);
	const offerPremium = lockedMonthCount > 0 ? (): void => openPremium('history') : undefined;
	return (
		<>
			<MonthSwitcher
				month={month}
				onPrevious={createSwitchHandler(olderMonth) ?? offerPremium}
				onNext={createSwitchHandler(months[index - 1])}
			/>
			<MonthDetailList
				key={periodId}
				month={month}
				previousPeriod={isAdjacent ? olderMonth.period : undefined}
			/>
		</>
	);
}

export function MonthScreen({ periodId }: MonthScreenProps): ReactElement {
	const { t } = useI18n();
	const query = useHistory();
	return (
		<Screen title={t('daily.history')} scrollable={false}>
			{query.data ? (
				<MonthContent {...query.data} periodId={periodId} />
			) : (
				<QueryFallback query={query} />
			)}
		</Screen>
	);
}
