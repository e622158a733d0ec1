import { getLocalTime, isSameYear, type Day, type DayRange, type Month } from '@/core/calendar';

import { replaceNarrowSpaces } from './number-format';

const DAY_STYLES = {
	/** 12 Jun */
	short: { day: 'numeric', month: 'short' },
	/** 12 Jun 2027 */
	medium: { day: 'numeric', month: 'short', year: 'numeric' },
	/** Saturday 12 June */
	long: { weekday: 'long', day: 'numeric', month: 'long' },
	/** Sat 12 Jun */
	weekdayShort: { weekday: 'short', day: 'numeric', month: 'short' },
	/** S */
	weekdayInitial: { weekday: 'narrow' },
} as const;

const MONTH_STYLES = {
	/** June 2027 */
	long: { month: 'long', year: 'numeric' },
	/** Jun 2027 */
	medium: { month: 'short', year: 'numeric' },
	/** June */
	name: { month: 'long' },
	/** Jun */
	short: { month: 'short' },
} as const;

const TIME_STYLE = { timeStyle: 'short' } as const;

export type DateFormatter = {
	formatDay(day: Day, style: keyof typeof DAY_STYLES): string;
	/** Short, with the year only when it is not that of `today`. */
	formatNearbyDay(day: Day, today: Day): string;
	formatDayRange(range: DayRange): string;
	formatMonth(month: Month, style: keyof typeof MONTH_STYLES): string;
	/** `time` is `HH:mm`. */
	formatTime(time: string): string;
	/** The local time of a UTC instant, after its date unless that is `today`. */
	formatTimestamp(timestamp: string, today: Day): string;
};

/** For a date or month used as a heading: four of the languages write these in lower case. */
export function capitalizeFirst(text: string): string {
	return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createDateFormatter(locale: string): DateFormatter {
	const formats = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();

	/** Formats in UTC, so that a stored date reads the same in every time zone. */
	function formatDateTime(day: Day, time: string, style: Intl.DateTimeFormatOptions): string {
		const format =
			formats.get(style) ?? new Intl.DateTimeFormat(locale, { ...style, timeZone: 'UTC' });
		formats.set(style, format);
		return replaceNarrowSpaces(format.format(new Date(`${day}T${time}:00Z`)));
	}

	const formatDay: DateFormatter['formatDay'] = (day, style) => {
		const text = formatDateTime(day, '12:00', DAY_STYLES[style]);
		// French writes the first of the month as an ordinal, which `Intl` does not.
		return locale.startsWith('fr') ? text.replace(/\b1(?=\s)/, '1er') : text;
	};
	const formatTime: DateFormatter['formatTime'] = (time) =>
		formatDateTime('2000-01-01', time, TIME_STYLE);
	const formatNearbyDay: DateFormatter['formatNearbyDay'] = (day, today) =>
		formatDay(day, isSameYear(day, today) ? 'short' : 'medium');

	return {
		formatDay,
		formatNearbyDay,
		formatTime,
		formatDayRange: ({ firstDay, lastDay }) =>
			`${formatDay(firstDay, 'short')} – ${formatDay(lastDay, 'short')}`,
		formatMonth: (month, style) => formatDateTime(`${month}-01`, '12:00', MONTH_STYLES[style]),
		formatTimestamp(timestamp, today) {
			const { today: day, time } = getLocalTime(new Date(timestamp));
			return day === today
				? formatTime(time)
				: `${formatNearbyDay(day, today)}, ${formatTime(time)}`;
		},
	};
}
