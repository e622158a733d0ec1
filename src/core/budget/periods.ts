/**
 * A period runs from pay day to the day before the next one: with pay day 28, 10 November lies
 * in the period 28 October to 27 November, whose id is that of October.
 */
import {
	addDays,
	addMonths,
	countMonthsBetween,
	getDayInMonth,
	getLaterDay,
	getMonthOfDay,
	isDayInRange,
	type Day,
	type Month,
} from '../calendar';
import { upsertById } from '../ledger/collections';
import { updateHead, type Ledger } from '../ledger/ledger';
import type { Period } from '../records/budget';
import type { Head } from '../records/head';
import { RuleError } from '../rule-error';

const LATEST_PERIOD_START_DAY = 28;

export function getPeriodStartDay(payDay: number): number {
	return Math.min(payDay, LATEST_PERIOD_START_DAY);
}

export function getPeriodStart(month: Month, payDay: number): Day {
	return getDayInMonth(month, getPeriodStartDay(payDay));
}

export function createPeriodContaining(day: Day, payDay: number): Period {
	const month = getMonthOfDay(day);
	const id = day >= getPeriodStart(month, payDay) ? month : addMonths(month, -1);
	return {
		id,
		firstDay: getPeriodStart(id, payDay),
		lastDay: addDays(getPeriodStart(addMonths(id, 1), payDay), -1),
		state: 'open',
	};
}

/** Returns -1 for a day outside the stored periods. */
export function findPeriodIndex(head: Head, day: Day): number {
	return head.periods.findLastIndex((period) => isDayInRange(day, period));
}

function findPeriod(head: Head, day: Day): Period | undefined {
	return head.periods[findPeriodIndex(head, day)];
}

/** Returns the stored period that contains `day`, or the one that the pay day implies. */
export function getPeriodOfDay(head: Head, day: Day): Period {
	return findPeriod(head, day) ?? createPeriodContaining(day, head.settings.payDay);
}

export function getCurrentPeriod(head: Head): Period {
	return getPeriodOfDay(head, head.currentDay);
}

/** Counts `period`, the period of the later `day`, and those between them. */
export function countPeriodsThrough(head: Head, period: Period, day: Day): number {
	const nextPeriod = getPeriodOfDay(head, addDays(period.lastDay, 1));
	return countMonthsBetween(nextPeriod.id, getPeriodOfDay(head, day).id) + 2;
}

/** Returns the ended periods that are still open, oldest first. */
export function listPeriodsToClose(head: Head): Period[] {
	return head.periods.filter(
		({ state, lastDay }) => state === 'open' && lastDay < head.currentDay
	);
}

export function isDayClosed(head: Head, day: Day): boolean {
	return findPeriod(head, day)?.state === 'closed';
}

export function assertDayOpen(head: Head, day: Day): void {
	if (isDayClosed(head, day)) throw new RuleError('periodClosed');
}

/** Returns today, or the first open day if the date has moved back into a closed period. */
export function getWritableDay(head: Head): Day {
	const lastClosed = head.periods.findLast((period) => period.state === 'closed');
	return lastClosed
		? getLaterDay(head.currentDay, addDays(lastClosed.lastDay, 1))
		: head.currentDay;
}

export function savePeriod(ledger: Ledger, period: Period): Ledger {
	return updateHead(ledger, { periods: upsertById(ledger.head.periods, period) });
}
