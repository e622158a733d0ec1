/** Files as format version 1 wrote them. They must keep opening, so never regenerate them. */
import fs from 'node:fs';
import path from 'node:path';

import { createLedgerDatabase } from '@/db/ledger-database';

import { createNodeFileStorage } from './node-file-storage';
import { openFully } from './test-disk';

const SAMPLE_DIRECTORY = path.join(__dirname, '../fixtures/format-v1');

export const SAMPLE_BACKUP_TEXT = fs.readFileSync(
	path.join(SAMPLE_DIRECTORY, 'backup.json'),
	'utf8'
);

export async function openSampleRecords() {
	const files = createNodeFileStorage(path.join(SAMPLE_DIRECTORY, 'records'));
	const result = await openFully(createLedgerDatabase({ files, getNow: () => new Date() }));
	if (!result.ledger) throw new Error(`The sample opened with status "${result.status}"`);
	return result;
}
