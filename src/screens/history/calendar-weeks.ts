import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { addDays, countDays, getWeekday, listDays, type Day, type DayRange } from '@/core/calendar';

const DAYS_PER_WEEK = 7;
const MONDAY = 1;

/** Returns the phone's first day of the week, numbered as `getWeekday` does. */
function getFirstWeekday(): number {
	const { firstWeekday } = getCalendars()[0];
	if (firstWeekday === null) return MONDAY;
	// expo-localization counts from Sunday = 1 on phones and from Monday = 1 in browsers.
	return Platform.OS === 'web' ? firstWeekday % DAYS_PER_WEEK : firstWeekday - 1;
}

/** Returns the whole weeks that cover `range`. */
export function listCalendarWeeks(range: DayRange): Day[][] {
	const leadingDayCount =
		(getWeekday(range.firstDay) - getFirstWeekday() + DAYS_PER_WEEK) % DAYS_PER_WEEK;
	const weekCount = Math.ceil((leadingDayCount + countDays(range)) / DAYS_PER_WEEK);
	return Array.from({ length: weekCount }, (_, weekIndex) => {
		const firstDay = addDays(range.firstDay, weekIndex * DAYS_PER_WEEK - leadingDayCount);
		return listDays({ firstDay, lastDay: addDays(firstDay, DAYS_PER_WEEK - 1) });
	});
}
