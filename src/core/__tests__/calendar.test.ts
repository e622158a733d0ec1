import fc from 'fast-check';

import { dayArbitrary, TIME_ZONES } from '../../../test/calendar-arbitraries';
import {
	addDays,
	countDaysBetween,
	createLocalDate,
	getDayInMonth,
	getLocalTime,
	isValidDay,
	listDays,
} from '../calendar';

describe.each(TIME_ZONES)('in %s', (timeZone) => {
	beforeEach(() => setTimeZone(timeZone));

	test('counting days inverts adding them', () => {
		fc.assert(
			fc.property(dayArbitrary, fc.integer({ min: -800, max: 800 }), (day, dayCount) => {
				expect(countDaysBetween(day, addDays(day, dayCount))).toBe(dayCount);
			})
		);
	});

	test('a range lists each of its days once, in order', () => {
		fc.assert(
			fc.property(dayArbitrary, fc.nat(70), (firstDay, length) => {
				const expected = Array.from({ length }, (_, index) => addDays(firstDay, index));
				expect(listDays({ firstDay, lastDay: addDays(firstDay, length - 1) })).toEqual(
					expected
				);
			})
		);
	});

	test('the first and last minute of a day have its local date', () => {
		fc.assert(
			fc.property(dayArbitrary, fc.constantFrom('00:00', '23:59'), (day, time) => {
				expect(getLocalTime(createLocalDate(day, time)).today).toBe(day);
			}),
			{ examples: [['2027-09-05', '00:00']] }
		);
	});
});

test.each([
	['America/Sao_Paulo', '2027-08-31'],
	['Europe/Lisbon', '2027-09-01'],
])('01:30 UTC on 1 September is, in %s, %s', (timeZone, expected) => {
	setTimeZone(timeZone);
	expect(getLocalTime(new Date('2027-09-01T01:30:00Z')).today).toBe(expected);
});

test('day 31 of a leap February is the 29th', () => {
	expect(getDayInMonth('2028-02', 31)).toBe('2028-02-29');
});

test.each(['2027-02-29', '2027-13-01', '2027-6-1', '', 'today'])('"%s" is not a day', (text) => {
	expect(isValidDay(text)).toBe(false);
});
