/**
 * The process that kill-test.ts kills. It adds entries with the ids 0, 1, 2 and so on to the
 * directory in its first argument, and prints the entry count on opening and after each commit.
 */
import fs from 'node:fs';

import { getMonthRecords, updateMonth, type Ledger } from '@/core/ledger/ledger';
import { createLedgerDatabase } from '@/db/ledger-database';

import { createNodeFileStorage } from '../test/storage/node-file-storage';
import { openFully } from '../test/storage/test-disk';
import { addExpense, EMPTY_LEDGER, listTransactionIds } from '../test/storage/test-ledgers';

/** The clock follows the entry count, so that generations expire during the test. */
const CLOCK_MS_PER_ENTRY = 120_000;
const ENTRIES_PER_REPLACEMENT = 10;
const NOTE = 'Café 寿司 🍣';

/** Also moves the previous entry from June to May, so that a partial commit would double it. */
function addEntry(ledger: Ledger, id: string): Ledger {
	const [previousEntry] = getMonthRecords(ledger, '2027-06').transactions;
	const emptied = updateMonth(ledger, '2027-06', () => ({ transactions: [] }));
	const added = addExpense(emptied, id, '2027-06-01', NOTE);
	return previousEntry ? addExpense(added, previousEntry.id, '2027-05-01', NOTE) : added;
}

async function writeUntilKilled(directory: string | undefined): Promise<void> {
	if (!directory) throw new Error('Usage: kill-test-writer.ts DIRECTORY');
	let entryCount = 0;
	const database = createLedgerDatabase({
		files: createNodeFileStorage(directory),
		getNow: () => new Date(entryCount * CLOCK_MS_PER_ENTRY),
	});
	let ledger: Ledger | undefined = (await openFully(database)).ledger;
	entryCount = listTransactionIds(ledger ?? EMPTY_LEDGER).length;

	while (true) {
		fs.writeSync(process.stdout.fd, `${entryCount}\n`);
		await database.removeExpiredFiles();
		const next = addEntry(ledger ?? EMPTY_LEDGER, String(entryCount));
		entryCount += 1;
		if (entryCount % ENTRIES_PER_REPLACEMENT === 0) await database.replaceLedger(next);
		else await database.commit(ledger, next);
		ledger = next;
	}
}

void writeUntilKilled(process.argv[2]);
