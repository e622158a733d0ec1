import type { ReactElement } from 'react';

import { PlanChart, type PlanBar } from '@/components/charts/plan-chart';
import { Band } from '@/components/ui/band';
import { Row } from '@/components/ui/row';
import type { TodayFigures } from '@/core/budget/today';
import type { DayResult } from '@/core/budget/totals';
import { addDays, listDays, type Day } from '@/core/calendar';
import type { Currency } from '@/core/money';
import { capitalizeFirst } from '@/i18n/date-format';
import { getRelativeDayLabel } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';

type DaysAgainstPlanProps = { figures: TodayFigures; days: DayResult[]; currency: Currency };

export function DaysAgainstPlan({ figures, days, currency }: DaysAgainstPlanProps): ReactElement {
	const localizer = useI18n();
	const { t, formatMoney, formatDay } = localizer;
	const { plan, day: today } = figures;
	const { period } = figures.budget;
	const planText = formatMoney(plan, currency);

	function createBar(day: Day): PlanBar {
		const result = days.find((candidate) => candidate.day === day);
		if (!result?.isLogged) return { key: day, amount: 0, tone: 'rule' };
		if (day === today) return { key: day, amount: result.spent, tone: 'ink' };
		return { key: day, amount: result.spent, tone: result.spent > plan ? 'over' : 'accent' };
	}

	function getComparisonText({ spent }: DayResult): string {
		if (spent === plan) return t('breakdown.onPlan');
		return t(spent > plan ? 'breakdown.overPlan' : 'breakdown.underPlan', {
			amount: formatMoney(Math.abs(spent - plan), currency),
		});
	}

	const bars = listDays(period).map(createBar);
	const middleDay = addDays(period.firstDay, Math.floor((bars.length - 1) / 2));
	return (
		<>
			<Band label={t('breakdown.days')} value={t('breakdown.plan', { amount: planText })} />
			<PlanChart
				label={t('breakdown.chartLabel', {
					plan: planText,
					above: days.filter(({ spent }) => spent > plan).length,
					total: days.length,
				})}
				plan={plan}
				bars={bars}
				axisLabels={[period.firstDay, middleDay, period.lastDay].map((day) =>
					formatDay(day, 'short')
				)}
			/>
			{[...days].reverse().map((result) => (
				<Row
					key={result.day}
					title={capitalizeFirst(getRelativeDayLabel(result.day, today, localizer))}
					subtitle={t('breakdown.dayFund', {
						amount: formatMoney(result.fund, currency),
					})}
					variant={result.isLogged ? 'plain' : 'hint'}
					value={
						result.isLogged
							? formatMoney(result.spent, currency)
							: t('common.notLogged')
					}
					valueTone={result.isLogged && result.status === 'over' ? 'over' : undefined}
					valueDetail={result.isLogged ? getComparisonText(result) : undefined}
				/>
			))}
		</>
	);
}
