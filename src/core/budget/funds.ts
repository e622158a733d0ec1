/** A day's fund is its pool over the days left, rounded down: 2060.00 over 29 days is 71.03. */
import {
	countDays,
	getMonthOfDay,
	intersectRanges,
	isDayInRange,
	listDays,
	listMonths,
	type Day,
	type DayRange,
} from '../calendar';
import { getMonthRecords, updateMonth, type Ledger } from '../ledger/ledger';
import { divideRoundingDown } from '../money';
import type { Period } from '../records/budget';
import type { DayRecord } from '../records/month';
import { savePeriod } from './periods';
import { getFixedTotal, getIncomeTotal, getPool, type PoolParts } from './pool';

export function findDayRecord(ledger: Ledger, day: Day): DayRecord | undefined {
	return getMonthRecords(ledger, getMonthOfDay(day)).dayRecords.find(
		(record) => record.day === day
	);
}

function replaceDayRecords(ledger: Ledger, range: DayRange, records: DayRecord[]): Ledger {
	let next = ledger;
	for (const month of listMonths(range)) {
		next = updateMonth(next, month, ({ dayRecords }) => ({
			dayRecords: [
				...dayRecords.filter(({ day }) => !isDayInRange(day, range)),
				...records.filter(({ day }) => getMonthOfDay(day) === month),
			].sort((left, right) => (left.day < right.day ? -1 : 1)),
		}));
	}
	return next;
}

export function hasPlanBefore({ plan }: Period, day: Day): boolean {
	return plan !== undefined && plan.day < day;
}

/**
 * Freezes the fund of each day of `period` within `range`. A day for which `getParts` returns
 * `undefined` has no fund. The period's first fund is its plan.
 */
export function freezeFunds(
	ledger: Ledger,
	period: Period,
	range: DayRange,
	getParts: (day: Day) => PoolParts | undefined
): Ledger {
	const days = intersectRanges(range, period);
	const firstDaysLeft = countDays({ firstDay: days.firstDay, lastDay: period.lastDay });
	const records = listDays(days).flatMap((day, index) => {
		const parts = getParts(day);
		if (!parts) return [];
		const pool = getPool(parts);
		const daysLeft = firstDaysLeft - index;
		return { day, pool, daysLeft, fund: divideRoundingDown(pool, daysLeft) };
	});
	const next = replaceDayRecords(ledger, days, records);

	if (hasPlanBefore(period, days.firstDay)) return next;
	const [first] = records;
	const parts = first && getParts(first.day);
	const plan = parts && {
		day: first.day,
		fund: first.fund,
		income: getIncomeTotal(parts),
		fixed: getFixedTotal(parts),
		adjustments: parts.adjustments || undefined,
	};
	return savePeriod(next, { ...period, plan });
}
