import type { ReactElement } from 'react';

import { Band } from '@/components/ui/band';
import { Footnote } from '@/components/ui/footnote';
import { Row } from '@/components/ui/row';
import type { HistoryMonth } from '@/core/history/history-months';
import type { Currency, Minor } from '@/core/money';
import { useI18n } from '@/i18n/use-i18n';

/** The signed lines that add up to the period's leftover. */
export function TotalsSection({
	month,
	currency,
}: {
	month: HistoryMonth;
	currency: Currency;
}): ReactElement {
	const { t, formatMoney, formatDayRange } = useI18n();
	const { period, state, totals } = month;
	if (!totals) return <Footnote>{t('history.beforeSetup')}</Footnote>;

	const formatMain = (amount: Minor): string => formatMoney(amount, currency);
	const leftoverKind = totals.leftover < 0 ? 'deficit' : 'surplus';
	const surplusTitle = t(state === 'running' ? 'onboarding.balance.label' : 'history.leftover');
	const destination = totals.leftover === 0 ? undefined : period.leftoverDestination;
	return (
		<>
			<Band label={t('history.summary')} value={formatDayRange(period)} />
			<Row title={t('breakdown.parts.recurringIncome')} value={formatMain(totals.income)} />
			<Row title={t('common.bills')} value={formatMain(-totals.fixed)} />
			{totals.adjustments !== 0 && (
				<Row
					title={t('breakdown.parts.adjustments')}
					subtitle={t('history.adjustmentsHint')}
					value={formatMain(totals.adjustments)}
				/>
			)}
			<Row variant="total" title={t('history.budget')} value={formatMain(totals.budget)} />
			<Row
				testID="month-spent"
				title={t('history.spent')}
				subtitle={
					totals.notLoggedSpent > 0
						? t('history.notLoggedSpent', { amount: formatMain(totals.notLoggedSpent) })
						: undefined
				}
				value={formatMain(-totals.spent)}
			/>
			{totals.savedToVault !== 0 && (
				<Row
					title={t('breakdown.parts.deposits')}
					value={formatMain(-totals.savedToVault)}
				/>
			)}
			<Row
				variant="total"
				testID="month-leftover"
				title={leftoverKind === 'deficit' ? t('history.shortfall') : surplusTitle}
				subtitle={destination && t(`history.destinations.${leftoverKind}.${destination}`)}
				value={formatMain(totals.leftover)}
				valueDetail={totals.saved === undefined ? t('history.balance.recorded') : undefined}
				valueTone={leftoverKind === 'deficit' ? 'over' : undefined}
			/>
		</>
	);
}
