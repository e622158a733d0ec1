import { getLocalTime } from '../../calendar';
import { parseDateCell, resolveDate } from '../date-cell';

function readDate(text: string) {
	const cell = parseDateCell(text);
	return cell && resolveDate(cell, 'dayFirst');
}

describe('date cells', () => {
	it.each([
		'2027-03-10',
		'2027/3/10',
		'20270310',
		'10.03.27',
		'10-Mar-2027',
		'10MAR27',
		'March 10th, 2027',
		'Wed, 10 Mar 2027',
		'10. März 2027',
		'10 mars 2027',
		'10 de março de 2027',
		'10 marzo 2027',
		'10 mrt. 2027',
		'46456',
		'2027-03-10 23:59:00.000',
	])('reads %s as 10 March 2027', (text) => {
		expect(readDate(text)?.day).toBe('2027-03-10');
	});

	it.each([
		['10/3/27, 1:05\u202fPM', '13:05'],
		['10/3/27, 12:05 AM', '00:05'],
		['10.03.27, 13:05', '13:05'],
		['2027-03-10T13:05:00', '13:05'],
		['10 mars 2027 à 13h05', '13:05'],
	])('reads the time in %s as %s', (text, time) => {
		expect(readDate(text)?.time).toBe(time);
	});

	it.each(['2027-06-10 23:30:00 +0000', '2027-06-11T08:30:00+09:00', '1812670200000'])(
		'converts the instant %s to local time',
		(text) => {
			const { today, time } = getLocalTime(new Date('2027-06-10T23:30:00Z'));
			expect(readDate(text)).toEqual({ day: today, time });
		}
	);

	it.each(['2027-02-29', '31.04.2027', '10 Foo 2027', '10/06', '0001-01-01', '2027-06-10 25:00'])(
		'refuses %s',
		(text) => {
			expect(readDate(text)).toBeUndefined();
		}
	);
});
