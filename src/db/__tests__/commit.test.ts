import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import * as z from 'zod';

import { updateHead } from '@/core/ledger/ledger';

import { createNodeFileStorage } from '../../../test/storage/node-file-storage';
import { createIntactResult, createTestDisk, openFully } from '../../../test/storage/test-disk';
import {
	addExpense,
	createTenYearLedger,
	EMPTY_LEDGER,
	ONE_MONTH_LEDGER,
	TWO_MONTH_LEDGER,
} from '../../../test/storage/test-ledgers';
import { createLedgerDatabase } from '../ledger-database';

test('an empty directory opens as empty', async () => {
	expect(await createTestDisk().reopen()).toEqual({ status: 'empty' });
});

test('a file that the database did not create is ignored', async () => {
	const disk = createTestDisk(new Map([['.DS_Store', 'text']]));

	expect(await disk.reopen()).toEqual({ status: 'empty' });
});

test('a ledger committed to real files is read back', async () => {
	const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'evenday-'));
	const options = { files: createNodeFileStorage(directory), getNow: () => new Date() };
	const ledger = addExpense(EMPTY_LEDGER, 'a', '2027-06-01', 'Café 😀 "\\ \0 \ud800');

	await createLedgerDatabase(options).commit(undefined, ledger);
	const result = await openFully(createLedgerDatabase(options));
	fs.rmSync(directory, { recursive: true });

	expect(result).toEqual(createIntactResult(ledger));
});

test('files contain only ASCII characters', async () => {
	const disk = createTestDisk();
	const wallets = [{ id: 'w', name: '日本', currency: 'JPY', archived: false }];

	await disk.commitAll(
		addExpense(updateHead(EMPTY_LEDGER, { wallets }), 'a', '2027-06-01', 'Café')
	);

	expect([...disk.contents.values()].join('')).toMatch(/^[ -~]+$/);
});

test('a commit writes no file for an unchanged month', async () => {
	const disk = createTestDisk();

	await disk.commitAll(TWO_MONTH_LEDGER, addExpense(TWO_MONTH_LEDGER, 'june-3'));

	expect(disk.listNames('2027-05')).toHaveLength(1);
});

test('a commit leaves every existing file unchanged', async () => {
	const disk = createTestDisk();
	const database = await disk.commitAll(ONE_MONTH_LEDGER);
	const previousFiles = Object.fromEntries(disk.contents);

	await database.commit(ONE_MONTH_LEDGER, TWO_MONTH_LEDGER);

	expect(Object.fromEntries(disk.contents)).toMatchObject(previousFiles);
});

test('a commit keeps the months that are not loaded', async () => {
	const disk = createTestDisk();
	const database = await disk.commitAll(TWO_MONTH_LEDGER);
	const unloaded = { head: TWO_MONTH_LEDGER.head, months: {} };

	await database.commit(unloaded, addExpense(unloaded, 'april', '2027-04-01'));

	expect(await disk.reopen()).toEqual(
		createIntactResult(addExpense(TWO_MONTH_LEDGER, 'april', '2027-04-01'))
	);
});

test.each([
	['transaction', addExpense(ONE_MONTH_LEDGER, 'a', '2027-06-31')],
	['head field', updateHead(ONE_MONTH_LEDGER, { periods: [] })],
])('a commit rejects an invalid %s', async (_description, invalidLedger) => {
	const database = await createTestDisk().commitAll(ONE_MONTH_LEDGER);

	await expect(database.commit(ONE_MONTH_LEDGER, invalidLedger)).rejects.toThrow(z.ZodError);
});

test('a first commit is refused over existing records', async () => {
	const disk = createTestDisk();
	await disk.commitAll(ONE_MONTH_LEDGER);

	await expect(disk.createDatabase().commit(undefined, EMPTY_LEDGER)).rejects.toThrow('"ready"');
	expect(await disk.reopen()).toEqual(createIntactResult(ONE_MONTH_LEDGER));
});

test('opening after a commit of 120 months reads only the latest three', async () => {
	const disk = createTestDisk();
	await disk.commitAll(createTenYearLedger());
	const readFile = jest.fn(disk.files.readFile);

	await disk.createDatabase({ readFile }).open();

	const expectedNames = ['head', '2027-06', '2027-05', '2027-04'].flatMap(disk.listNames);
	expect(readFile.mock.calls.flat()).toEqual(expectedNames);
});

test('a reader is unaffected by a later commit', async () => {
	const database = await createTestDisk().commitAll(ONE_MONTH_LEDGER);
	const reader = database.getReader();

	await database.commit(ONE_MONTH_LEDGER, TWO_MONTH_LEDGER);

	expect(await reader.readMonth('2027-06')).toEqual(ONE_MONTH_LEDGER.months['2027-06']);
});

test('a commit changes the commit id', async () => {
	const database = await createTestDisk().commitAll(ONE_MONTH_LEDGER);
	const previousId = database.getCommitId();

	await database.commit(ONE_MONTH_LEDGER, TWO_MONTH_LEDGER);

	expect(database.getCommitId()).not.toBe(previousId);
});

test('the commit id survives a restart', async () => {
	const disk = createTestDisk();
	const database = await disk.commitAll(ONE_MONTH_LEDGER);
	const reopened = disk.createDatabase();

	await reopened.open();

	expect(reopened.getCommitId()).toBe(database.getCommitId());
});
