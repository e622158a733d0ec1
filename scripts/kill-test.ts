/** Kills a writing process 200 times, and fails if an acknowledged entry is lost or doubled. */
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { isHeadFile, listStoredFiles } from '@/db/file-names';
import { createLedgerDatabase } from '@/db/ledger-database';
import type { FileStorage } from '@/services/files/file-storage';

import { createNodeFileStorage } from '../test/storage/node-file-storage';
import { openFully } from '../test/storage/test-disk';
import { listTransactionIds } from '../test/storage/test-ledgers';

const KILL_COUNT = 200;
const MAX_KILL_DELAY_MS = 100;
const WRITER_PATH = path.join(__dirname, 'kill-test-writer.ts');

/** Returns the last entry count that the writer acknowledged. */
async function runWriterUntilKilled(directory: string): Promise<number> {
	const writer = spawn(process.execPath, ['--import', 'tsx', WRITER_PATH, directory], {
		stdio: ['ignore', 'pipe', 'inherit'],
	});
	let acknowledgedCount = 0;
	createInterface({ input: writer.stdout })
		.once('line', () => setTimeout(() => writer.kill('SIGKILL'), randomInt(MAX_KILL_DELAY_MS)))
		.on('line', (line) => {
			acknowledgedCount = Number(line);
		});
	await once(writer, 'close');
	assert.equal(writer.signalCode, 'SIGKILL', 'The writer exited before it was killed');
	return acknowledgedCount;
}

async function verifyEntries(files: FileStorage, acknowledgedCount: number): Promise<void> {
	const result = await openFully(createLedgerDatabase({ files, getNow: () => new Date() }));
	if (result.status === 'empty' && acknowledgedCount === 0) return;
	assert.ok(result.ledger, `The records opened with status "${result.status}"`);
	assert.equal(result.rolledBackTo, undefined);
	assert.deepEqual(result.damagedMonths, []);

	const ids = listTransactionIds(result.ledger)
		.map(Number)
		.sort((left, right) => left - right);
	// A kill between a commit and its acknowledgement leaves one further entry.
	const expectedCount =
		ids.length > acknowledgedCount ? acknowledgedCount + 1 : acknowledgedCount;
	assert.deepEqual(
		ids,
		Array.from({ length: expectedCount }, (_, index) => index)
	);
}

async function hasInterruptedCommit(files: FileStorage): Promise<boolean> {
	const storedFiles = await listStoredFiles(files);
	return storedFiles[0]?.sequence !== storedFiles.find(isHeadFile)?.sequence;
}

async function runKillTest(): Promise<void> {
	const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'evenday-kill-test-'));
	console.log(`Writing to ${directory}, which is kept if the test fails.`);
	const files = createNodeFileStorage(directory);
	let acknowledgedCount = 0;
	let interruptedCommitCount = 0;
	for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
		acknowledgedCount = await runWriterUntilKilled(directory);
		await verifyEntries(files, acknowledgedCount);
		if (await hasInterruptedCommit(files)) interruptedCommitCount += 1;
	}
	fs.rmSync(directory, { recursive: true });
	console.log(`${KILL_COUNT} kills, of which ${interruptedCommitCount} left a partial commit.`);
	console.log(`${acknowledgedCount} acknowledged entries, none lost or doubled.`);
}

void runKillTest();
