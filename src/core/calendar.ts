/**
 * Calendar arithmetic on local date strings, independent of time zone and daylight saving:
 * from 2027-03-27 through 2027-03-31 is 5 days, also in Berlin, where the 28th has 23 hours.
 */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A local date, `YYYY-MM-DD`. String order is chronological order. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;
/** Both bounds are inclusive. */
export type DayRange = { firstDay: Day; lastDay: Day };
/** One reading of the clock: the local date, the local `HH:mm` and the UTC ISO timestamp. */
export type LocalTime = { today: Day; time: string; timestamp: string };

function serializeDay(date: dayjs.Dayjs): Day {
	return date.toISOString().slice(0, 10);
}

export function getLocalTime(date: Date): LocalTime {
	const local = dayjs(date);
	return {
		today: local.format('YYYY-MM-DD'),
		time: local.format('HH:mm'),
		timestamp: date.toISOString(),
	};
}

/** Returns the instant at which the current time zone reaches `time` on `day`. */
export function createLocalDate(day: Day, time: string = '00:00'): Date {
	return dayjs(`${day}T${time}`).toDate();
}

export function isValidDay(text: string): boolean {
	return /^\d{4}-\d{2}-\d{2}$/.test(text) && dayjs.utc(text).format('YYYY-MM-DD') === text;
}

export function addDays(day: Day, dayCount: number): Day {
	return serializeDay(dayjs.utc(day).add(dayCount, 'day'));
}

export function addMonths(month: Month, monthCount: number): Month {
	return getMonthOfDay(serializeDay(dayjs.utc(month).add(monthCount, 'month')));
}

/** Returns `toDay − fromDay`, which is negative when `toDay` is earlier. */
export function countDaysBetween(fromDay: Day, toDay: Day): number {
	return dayjs.utc(toDay).diff(dayjs.utc(fromDay), 'day');
}

export function countMonthsBetween(fromMonth: Month, toMonth: Month): number {
	return dayjs.utc(toMonth).diff(dayjs.utc(fromMonth), 'month');
}

export function countDays(range: DayRange): number {
	return countDaysBetween(range.firstDay, range.lastDay) + 1;
}

export function getMonthOfDay(day: Day): Month {
	return day.slice(0, 7);
}

export function getDayOfMonth(day: Day): number {
	return Number(day.slice(8));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(day: Day): number {
	return dayjs.utc(day).day();
}

function joinDay(month: Month, dayOfMonth: number): Day {
	return `${month}-${String(dayOfMonth).padStart(2, '0')}`;
}

/** Clamps `dayOfMonth` to the month's length: day 31 of 2027-02 is 2027-02-28. */
export function getDayInMonth(month: Month, dayOfMonth: number): Day {
	return joinDay(month, Math.min(dayOfMonth, dayjs.utc(month).daysInMonth()));
}

export function getMonthRange(month: Month): DayRange {
	return { firstDay: joinDay(month, 1), lastDay: getDayInMonth(month, 31) };
}

export function isSameYear(left: Day, right: Day): boolean {
	return left.slice(0, 4) === right.slice(0, 4);
}

export function isDayInRange(day: Day, range: DayRange): boolean {
	return day >= range.firstDay && day <= range.lastDay;
}

export function getEarlierDay(left: Day, right: Day): Day {
	return left < right ? left : right;
}

export function getLaterDay(left: Day, right: Day): Day {
	return left > right ? left : right;
}

/** The result is empty (`firstDay > lastDay`) when the ranges do not overlap. */
export function intersectRanges(left: DayRange, right: DayRange): DayRange {
	return {
		firstDay: getLaterDay(left.firstDay, right.firstDay),
		lastDay: getEarlierDay(left.lastDay, right.lastDay),
	};
}

export function listMonths(range: DayRange): Month[] {
	if (range.firstDay > range.lastDay) return [];
	const lastMonth = getMonthOfDay(range.lastDay);
	let month = getMonthOfDay(range.firstDay);
	const months = [month];
	while (month < lastMonth) {
		month = addMonths(month, 1);
		months.push(month);
	}
	return months;
}

export function listDays(range: DayRange): Day[] {
	return listMonths(range).flatMap((month) => {
		const { firstDay, lastDay } = intersectRanges(range, getMonthRange(month));
		const offset = getDayOfMonth(firstDay);
		const length = getDayOfMonth(lastDay) - offset + 1;
		return Array.from({ length }, (_, index) => joinDay(month, offset + index));
	});
}
