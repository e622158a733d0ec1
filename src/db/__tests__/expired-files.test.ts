import type { Ledger } from '@/core/ledger/ledger';

import { countBytes } from '../../../test/storage/faulty-file-storage';
import { createIntactResult, createTestDisk, HOUR_MS } from '../../../test/storage/test-disk';
import {
	addExpense,
	EMPTY_LEDGER,
	ONE_MONTH_LEDGER,
	RESTORED_LEDGER,
	TWO_MONTH_LEDGER,
} from '../../../test/storage/test-ledgers';
import type { LedgerDatabase } from '../ledger-database';

async function commitExpenses(database: LedgerDatabase, ledger: Ledger, commitCount: number) {
	let previous = ledger;
	for (let index = 0; index < commitCount; index++) {
		const next = addExpense(previous, `added-${index}`);
		await database.commit(previous, next);
		previous = next;
	}
}

test('no generation expires while newer ones may be unflushed', async () => {
	const disk = createTestDisk();
	const database = await disk.commitAll(ONE_MONTH_LEDGER);
	disk.advanceClock(HOUR_MS);
	await commitExpenses(database, ONE_MONTH_LEDGER, 20);

	await database.removeExpiredFiles();

	expect(disk.listNames('head')).toHaveLength(21);
});

test('two generations remain once all are flushed', async () => {
	const disk = createTestDisk();
	const database = await disk.commitAll(TWO_MONTH_LEDGER);
	await commitExpenses(database, TWO_MONTH_LEDGER, 20);
	disk.advanceClock(HOUR_MS);

	await database.removeExpiredFiles();

	const fileCounts = ['head', '2027-06', '2027-05'].map((label) => disk.listNames(label).length);
	expect(fileCounts).toEqual([2, 2, 1]);
});

test('one call deletes at most 200 files', async () => {
	const disk = createTestDisk();
	const database = await disk.commitAll(ONE_MONTH_LEDGER);
	await commitExpenses(database, ONE_MONTH_LEDGER, 120);
	disk.advanceClock(HOUR_MS);
	const previousFileCount = disk.contents.size;

	await database.removeExpiredFiles();

	expect(previousFileCount - disk.contents.size).toBe(200);
});

test('the generation that a rollback opened does not expire', async () => {
	const disk = createTestDisk();
	const writer = await disk.commitAll(EMPTY_LEDGER, ONE_MONTH_LEDGER, TWO_MONTH_LEDGER);
	await commitExpenses(writer, TWO_MONTH_LEDGER, 3);
	disk.damageNewestFile('2027-05');
	disk.advanceClock(HOUR_MS);
	const database = disk.createDatabase();
	await database.open();

	await database.removeExpiredFiles();

	expect((await disk.reopen()).ledger).toEqual(ONE_MONTH_LEDGER);
});

test('the safety copy does not expire', async () => {
	const disk = createTestDisk();
	const database = await disk.commitAll(TWO_MONTH_LEDGER);
	await database.replaceLedger(RESTORED_LEDGER);
	await commitExpenses(database, RESTORED_LEDGER, 5);
	disk.advanceClock(HOUR_MS);

	await database.removeExpiredFiles();
	await database.restoreSafetyCopy();

	expect(await disk.reopen()).toEqual(createIntactResult(TWO_MONTH_LEDGER));
});

test('files that were replaced while they could not be opened do not expire', async () => {
	const disk = createTestDisk();
	await disk.commitAll(TWO_MONTH_LEDGER);
	disk.damageNewestFile('head');
	const damagedFiles = Object.fromEntries(disk.contents);
	const database = disk.createDatabase();
	await database.replaceLedger(RESTORED_LEDGER);
	await commitExpenses(database, RESTORED_LEDGER, 5);
	disk.advanceClock(HOUR_MS);

	await database.removeExpiredFiles();

	expect(Object.fromEntries(disk.contents)).toMatchObject(damagedFiles);
});

test('the files that an interrupted erase left are deleted', async () => {
	const disk = createTestDisk();
	await disk.commitAll(TWO_MONTH_LEDGER);
	const deleteFile = () => Promise.reject(new Error('EIO'));
	await expect(disk.createDatabase({ deleteFile }).eraseAll()).rejects.toThrow('EIO');

	await disk.createDatabase().removeExpiredFiles();

	expect(countBytes(disk.contents)).toBe(0);
});
