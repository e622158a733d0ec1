import { useMemo, type ReactElement } from 'react';

import { AreaChart } from '@/components/charts/area-chart';
import { addDays, countDaysBetween, getMonthOfDay, type Day } from '@/core/calendar';
import type { Vault } from '@/core/records/holdings';
import { listBalancePoints } from '@/core/vault/growth';
import type { Formatter } from '@/i18n/formatter';
import { useI18n } from '@/i18n/use-i18n';

const MAX_DAYS_FOR_DAY_LABELS = 90;
const MAX_DAYS_FOR_MONTH_LABELS = 330;
/** Over fewer days, the rounded middle day would sit visibly off the axis's center. */
const MIN_DAYS_FOR_MIDDLE_LABEL = 10;

function getAxisLabels(
	firstDay: Day,
	lastDay: Day,
	{ formatDay, formatMonth }: Formatter
): string[] {
	const dayCount = countDaysBetween(firstDay, lastDay);
	const middleDays =
		dayCount < MIN_DAYS_FOR_MIDDLE_LABEL ? [] : [addDays(firstDay, Math.round(dayCount / 2))];
	return [firstDay, ...middleDays, lastDay].map((day) =>
		dayCount <= MAX_DAYS_FOR_DAY_LABELS
			? formatDay(day, 'short')
			: formatMonth(
					getMonthOfDay(day),
					dayCount <= MAX_DAYS_FOR_MONTH_LABELS ? 'short' : 'medium'
				)
	);
}

export function GrowthChart({ vault, today }: { vault: Vault; today: Day }): ReactElement | null {
	const localizer = useI18n();
	const { t, formatMoney, formatDay } = localizer;
	const points = useMemo(() => listBalancePoints(vault, today), [vault, today]);
	const first = points[0];
	const last = points.at(-1);
	if (!first || !last) return null;
	return (
		<AreaChart
			tone="vault"
			points={points}
			axisLabels={getAxisLabels(first.day, last.day, localizer)}
			label={t('vault.chart', {
				date: formatDay(first.day, 'medium'),
				first: formatMoney(first.amount, vault.currency),
				last: formatMoney(last.amount, vault.currency),
			})}
		/>
	);
}
