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

/** Freezes the fund of each day of `period` within `range`. The period's first fund is its plan. */
export function freezeFunds(
	ledger: Ledger,
	period: Period,
	range: DayRange,
	getParts: (day: Day) => PoolParts
): Ledger {
	const days = intersectRanges(range, period);
	const firstDaysLeft = countDays({ firstDay: days.firstDay, lastDay: period.lastDay });
	const records = listDays(days).map((day, index) => {
		const pool = getPool(getParts(day));
		const daysLeft = firstDaysLeft - index;
		return { day, pool, daysLeft, fund: divideRoundingDown(pool, daysLeft) };
	});
	const next = replaceDayRecords(ledger, days, records);

	const [first] = records;
	if (!first || (period.plan && period.plan.day < first.day)) return next;
	const parts = getParts(first.day);
	const plan = {
		day: first.day,
		fund: first.fund,
		income: getIncomeTotal(parts),
		fixed: getFixedTotal(parts),
	};
	return savePeriod(next, { ...period, plan });
}
