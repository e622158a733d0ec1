/** Due dates. A monthly item on day 31 is due on 31 January, 28 February and 31 March. */
import {
	addDays,
	addMonths,
	countDaysBetween,
	getDayInMonth,
	getMonthOfDay,
	type Day,
} from '../calendar';
import type { Frequency, RecurringItem } from '../records/budget';

export type Cadence = Pick<RecurringItem, 'frequency' | 'dayOfMonth'>;

export const INTERVALS: Record<Frequency, { unit: 'day' | 'month'; length: number }> = {
	weekly: { unit: 'day', length: 7 },
	fortnightly: { unit: 'day', length: 14 },
	monthly: { unit: 'month', length: 1 },
	quarterly: { unit: 'month', length: 3 },
	yearly: { unit: 'month', length: 12 },
};

/** Moves `dueDay` by `intervalCount` intervals, backward when the count is negative. */
export function shiftDueDay(cadence: Cadence, dueDay: Day, intervalCount: number): Day {
	const { unit, length } = INTERVALS[cadence.frequency];
	if (unit === 'day') return addDays(dueDay, length * intervalCount);
	return getDayInMonth(
		addMonths(getMonthOfDay(dueDay), length * intervalCount),
		cadence.dayOfMonth
	);
}

/** Returns the first due date on or after `fromDay` in the series that contains `anchorDay`. */
export function getDueDayFrom(cadence: Cadence, anchorDay: Day, fromDay: Day): Day {
	const { unit, length } = INTERVALS[cadence.frequency];
	if (unit === 'day') {
		return shiftDueDay(
			cadence,
			anchorDay,
			Math.ceil(countDaysBetween(anchorDay, fromDay) / length)
		);
	}
	let dueDay = anchorDay;
	while (dueDay >= fromDay) dueDay = shiftDueDay(cadence, dueDay, -1);
	while (dueDay < fromDay) dueDay = shiftDueDay(cadence, dueDay, 1);
	return dueDay;
}

export function getMonthlyDueDayFrom(dayOfMonth: number, fromDay: Day): Day {
	const anchorDay = getDayInMonth(getMonthOfDay(fromDay), dayOfMonth);
	return getDueDayFrom({ frequency: 'monthly', dayOfMonth }, anchorDay, fromDay);
}

/** Returns the item's unposted due dates through `lastDay`. A paused item has none. */
export function listUnpostedDueDays(item: RecurringItem, lastDay: Day): Day[] {
	if (!item.active) return [];
	const dueDays: Day[] = [];
	for (let day = item.nextDueDay; day <= lastDay; day = shiftDueDay(item, day, 1)) {
		dueDays.push(day);
	}
	return dueDays;
}

/** Whether the item's latest posting is dated on or after `day`. */
export function isPostedSince({ lastPostedDay }: RecurringItem, day: Day): boolean {
	return lastPostedDay !== undefined && lastPostedDay >= day;
}

export function sortByDueDay(items: readonly RecurringItem[]): RecurringItem[] {
	return [...items].sort((left, right) => left.nextDueDay.localeCompare(right.nextDueDay));
}
