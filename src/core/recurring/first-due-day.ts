/** Where a new or rescheduled item's series of due dates starts. */
import { getCurrentPeriod, getPeriodOfDay } from '../budget/periods';
import {
	addDays,
	getDayInMonth,
	getDayOfMonth,
	getLaterDay,
	getMonthOfDay,
	type Day,
} from '../calendar';
import type { Frequency, RecurringItem } from '../records/budget';
import type { Head } from '../records/head';
import {
	getDueDayFrom,
	getMonthlyDueDayFrom,
	isPostedSince,
	shiftDueDay,
	type Cadence,
} from './schedule';

export type Schedule =
	| { frequency: 'monthly'; dayOfMonth: number }
	| { frequency: Exclude<Frequency, 'monthly'>; dueDay: Day };

export function getItemSchedule({ frequency, dayOfMonth, nextDueDay }: RecurringItem): Schedule {
	return frequency === 'monthly' ? { frequency, dayOfMonth } : { frequency, dueDay: nextDueDay };
}

export function getCadence(schedule: Schedule): Cadence {
	const dayOfMonth =
		schedule.frequency === 'monthly' ? schedule.dayOfMonth : getDayOfMonth(schedule.dueDay);
	return { frequency: schedule.frequency, dayOfMonth };
}

/** With `includesPassedDueDays` the series starts at its first due date in the running period. */
export function getFirstDueDay(
	head: Head,
	schedule: Schedule,
	includesPassedDueDays: boolean
): Day {
	const fromDay = includesPassedDueDays ? getCurrentPeriod(head).firstDay : head.currentDay;
	if (schedule.frequency === 'monthly') return getMonthlyDueDayFrom(schedule.dayOfMonth, fromDay);
	const cadence = getCadence(schedule);
	const startsLater = shiftDueDay(cadence, schedule.dueDay, -1) > head.currentDay;
	if (startsLater) return schedule.dueDay;
	const earliestDay = includesPassedDueDays ? fromDay : getLaterDay(fromDay, schedule.dueDay);
	return getDueDayFrom(cadence, schedule.dueDay, earliestDay);
}

/** Whether a new item must ask if it counts in this period or starts with its next due date. */
export function hasPassedDueDay(head: Head, schedule: Schedule): boolean {
	const isLongInterval = schedule.frequency === 'quarterly' || schedule.frequency === 'yearly';
	if (isLongInterval && schedule.dueDay >= head.currentDay) return false;
	return getFirstDueDay(head, schedule, true) !== getFirstDueDay(head, schedule, false);
}

/** Moves a monthly item within the period of its next due date, so no period gains or loses one. */
function moveMonthlyDueDay(head: Head, item: RecurringItem, dayOfMonth: number): Day {
	const period = getPeriodOfDay(head, item.nextDueDay);
	const isSecondInStretchedPeriod = isPostedSince(item, period.firstDay);
	return isSecondInStretchedPeriod
		? getDayInMonth(getMonthOfDay(item.nextDueDay), dayOfMonth)
		: getMonthlyDueDayFrom(dayOfMonth, period.firstDay);
}

export function getRescheduledDueDay(head: Head, item: RecurringItem, schedule: Schedule): Day {
	if (schedule.frequency !== 'monthly') {
		const dueDay = getFirstDueDay(head, schedule, false);
		return dueDay === item.lastPostedDay
			? shiftDueDay(getCadence(schedule), dueDay, 1)
			: dueDay;
	}
	if (item.frequency === 'monthly') return moveMonthlyDueDay(head, item, schedule.dayOfMonth);
	const period = getCurrentPeriod(head);
	const isPostedInPeriod = isPostedSince(item, period.firstDay);
	return getMonthlyDueDayFrom(
		schedule.dayOfMonth,
		isPostedInPeriod ? addDays(period.lastDay, 1) : head.currentDay
	);
}
