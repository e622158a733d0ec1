import type { ReactElement } from 'react';

import { Band } from '@/components/ui/band';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { getBreakdown, type Breakdown } from '@/core/budget/breakdown';
import type { PoolParts } from '@/core/budget/pool';
import { getTodayFigures, type TodayFigures } from '@/core/budget/today';
import type { Ledger } from '@/core/ledger/ledger';
import type { Currency, Minor } from '@/core/money';
import { useLedgerQuery } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

import { NoIncomeState } from '../daily/no-income-state';
import { DaysAgainstPlan } from './days-against-plan';

type BreakdownData = Breakdown & { figures: TodayFigures; currency: Currency };

/** Returns null while no fund exists. */
function getBreakdownData(ledger: Ledger): BreakdownData | null {
	const figures = getTodayFigures(ledger);
	if (!figures) return null;
	return {
		...getBreakdown(ledger, figures),
		figures,
		currency: ledger.head.settings.mainCurrency,
	};
}

function BreakdownContent({
	figures,
	lines,
	pendingIncome,
	days,
	currency,
}: BreakdownData): ReactElement {
	const { t, formatMoney, formatDayRange } = useI18n();
	const formatMain = (amount: Minor): string => formatMoney(amount, currency);
	const subtitles: Partial<Record<keyof PoolParts, string>> = {
		recurringIncome:
			pendingIncome > 0
				? t('breakdown.pendingIncome', { amount: formatMain(pendingIncome) })
				: undefined,
		adjustments: t('breakdown.adjustmentsHint'),
	};
	return (
		<>
			<Band label={t('breakdown.built')} value={formatDayRange(figures.budget.period)} />
			{lines.map(({ part, amount }) => (
				<Row
					key={part}
					testID={`breakdown-${part}`}
					title={t(`breakdown.parts.${part}`)}
					subtitle={subtitles[part]}
					value={formatMain(amount)}
				/>
			))}
			{figures.pendingChange !== 0 && (
				<Row
					title={t('breakdown.pendingChange')}
					subtitle={t('breakdown.pendingChangeHint')}
					value={formatMain(-figures.pendingChange)}
				/>
			)}
			<Row
				variant="total"
				testID="breakdown-pool"
				title={t('breakdown.pool')}
				value={formatMain(figures.pool)}
			/>
			<Row title={t('breakdown.daysRemaining')} value={`÷ ${figures.daysLeft}`} />
			<Row
				variant="total"
				testID="breakdown-fund"
				title={t('breakdown.fund')}
				value={formatMain(figures.fund)}
			/>
			<Row title={t('breakdown.spentToday')} value={formatMain(-figures.spent)} />
			<Band label={t(figures.isLastDay ? 'breakdown.leftover' : 'common.tomorrow')} />
			<Row
				variant="amount"
				testID="breakdown-stop-now"
				title={t('breakdown.ifStopNow')}
				value={formatMain(figures.next.ifStopNow)}
			/>
			<Row
				variant="amount"
				testID="breakdown-all-used"
				title={t('breakdown.ifAllUsed')}
				value={
					figures.status === 'over'
						? t('breakdown.alreadyUsed')
						: formatMain(figures.next.ifAllUsed)
				}
			/>
			<DaysAgainstPlan figures={figures} days={days} currency={currency} />
		</>
	);
}

export function BreakdownScreen(): ReactElement {
	const { t } = useI18n();
	const query = useLedgerQuery(getBreakdownData);
	return (
		<Screen title={t('breakdown.title')}>
			{query.data === undefined && <QueryFallback query={query} />}
			{query.data === null && <NoIncomeState />}
			{query.data && <BreakdownContent {...query.data} />}
		</Screen>
	);
}
