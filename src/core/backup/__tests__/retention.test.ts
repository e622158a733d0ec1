import fc from 'fast-check';

import { createLocalDate, getLocalTime, listDays } from '../../calendar';
import { getNextSequenceNumber, type BackupCopy } from '../backup-copy';
import { selectExpiredCopies } from '../retention';

function writeCopy(copies: BackupCopy[], date: Date, backupKey = 'own') {
	const sequenceNumber = getNextSequenceNumber(copies, backupKey);
	const newCopy = {
		fileId: `${backupKey}-${sequenceNumber}`,
		backupKey,
		sequenceNumber,
		createdAtMs: date.getTime(),
		entryCount: 1,
		byteCount: 1,
	};
	const expiredCopies = selectExpiredCopies(copies, newCopy);
	return [...copies.filter((copy) => !expiredCopies.includes(copy)), newCopy];
}

function writeCopies(dates: Date[], backupKey = 'own', initialCopies: BackupCopy[] = []) {
	return dates.reduce((copies, date) => writeCopy(copies, date, backupKey), initialCopies);
}

function listDates(firstDay: string, lastDay: string) {
	return listDays({ firstDay, lastDay }).map((day) => createLocalDate(day, '12:00'));
}

function listCopyDays(copies: BackupCopy[]) {
	return copies.map((copy) => getLocalTime(new Date(copy.createdAtMs)).today);
}

const datesArbitrary = fc.array(
	fc.date({ min: new Date('2026-01-01'), max: new Date('2030-01-01'), noInvalidDate: true }),
	{ maxLength: 40, size: 'max' }
);

test('keeps only the latest copy of one day', () => {
	const dates = ['08:00', '12:00', '20:00'].map((time) => createLocalDate('2027-06-01', time));

	expect(writeCopies(dates).map((copy) => copy.sequenceNumber)).toEqual([3]);
});

test('keeps one copy a day for two weeks and one a month for a year', () => {
	const copies = writeCopies(listDates('2026-01-01', '2027-06-20'));

	expect(listCopyDays(copies)).toEqual([
		'2026-06-30',
		'2026-07-31',
		'2026-08-31',
		'2026-09-30',
		'2026-10-31',
		'2026-11-30',
		'2026-12-31',
		'2027-01-31',
		'2027-02-28',
		'2027-03-31',
		'2027-04-30',
		'2027-05-31',
		...listDays({ firstDay: '2027-06-06', lastDay: '2027-06-20' }),
	]);
});

test('a copy dated years ahead does not expire the history', () => {
	const copies = writeCopies(listDates('2027-06-01', '2027-06-10'));

	expect(writeCopy(copies, createLocalDate('2037-01-01'))).toHaveLength(11);
});

test('expires exactly one file of a duplicate upload', () => {
	const [copy] = writeCopies([createLocalDate('2027-06-01')]);
	const duplicates = [copy!, { ...copy!, fileId: 'duplicate' }];

	const copies = writeCopy(duplicates, createLocalDate('2027-06-02'));

	expect(listCopyDays(copies)).toEqual(['2027-06-01', '2027-06-02']);
});

test('never expires the copies of another backup key', () => {
	fc.assert(
		fc.property(datesArbitrary, datesArbitrary, (otherDates, ownDates) => {
			const otherCopies = writeCopies(otherDates, 'other');

			const copies = writeCopies(ownDates, 'own', otherCopies);

			expect(copies.filter((copy) => copy.backupKey === 'other')).toEqual(otherCopies);
		})
	);
});

test('keeps at most 27 copies however the clock moves', () => {
	fc.assert(
		fc.property(datesArbitrary, (dates) => {
			expect(writeCopies(dates).length).toBeLessThanOrEqual(27);
		})
	);
});
