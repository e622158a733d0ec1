import { listStoredMonths, type Ledger } from '@/core/ledger/ledger';
import { createLedgerDatabase, type LedgerDatabase } from '@/db/ledger-database';
import type { FileStorage } from '@/services/files/file-storage';

import { createMemoryFileStorage } from './memory-file-storage';

export const HOUR_MS = 3_600_000;

export const DAMAGE_TYPES = {
	emptied: () => '',
	truncated: (text: string) => text.slice(0, text.length / 2),
	'zero-filled': (text: string) => '\0'.repeat(text.length),
	'partly zero-filled': (text: string) => text.replace('"EUR"', '"\0\0\0"'),
};

/** Opens `database` and loads every month. */
export async function openFully(database: LedgerDatabase) {
	const result = await database.open();
	if (result.status !== 'ready') return { status: result.status };
	const { head } = result.ledger;
	const { months, damagedMonths } = await database.loadMonths(listStoredMonths(head));
	return {
		status: result.status,
		ledger: { head, months },
		damagedMonths,
		rolledBackTo: result.rolledBackTo,
	};
}

/** What `openFully` returns for `ledger` when nothing is damaged or lost. */
export function createIntactResult(ledger?: Ledger) {
	return ledger ? { status: 'ready', ledger, damagedMonths: [] } : { status: 'empty' };
}

/** An in-memory directory and a manual clock. */
export function createTestDisk(contents = new Map<string, string>()) {
	const files = createMemoryFileStorage(contents);
	let epochMs = Date.UTC(2027, 5, 1);

	function getNow() {
		return new Date(epochMs);
	}

	function createDatabase(overrides: Partial<FileStorage> = {}) {
		return createLedgerDatabase({ files: { ...files, ...overrides }, getNow });
	}

	/** Returns the oldest file first. */
	function listNames(label: string) {
		return [...contents.keys()].filter((name) => name.endsWith(`-${label}.json`)).sort();
	}

	return {
		contents,
		files,
		getNow,
		createDatabase,
		listNames,
		advanceClock(durationMs: number) {
			epochMs += durationMs;
		},
		/** Returns what the next launch finds. */
		reopen: () => openFully(createDatabase()),
		/** Commits `ledgers` in order to the empty directory, and returns the open database. */
		async commitAll(...ledgers: Ledger[]) {
			const database = createDatabase();
			for (const [index, ledger] of ledgers.entries()) {
				await database.commit(ledgers[index - 1], ledger);
			}
			return database;
		},
		damageNewestFile(
			label: string,
			applyDamage: (text: string) => string = DAMAGE_TYPES.truncated
		) {
			const name = listNames(label).at(-1);
			if (!name) throw new Error(`No file has the label "${label}"`);
			contents.set(name, applyDamage(contents.get(name) ?? ''));
		},
	};
}
