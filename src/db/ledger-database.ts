/** The ledger on disk. docs/data-format.md describes the files and the recovery rules. */
import type { Month } from '@/core/calendar';
import { EMPTY_MONTH, type Ledger } from '@/core/ledger/ledger';
import { RuleError } from '@/core/rule-error';
import type { FileStorage } from '@/services/files/file-storage';

import { listErasedFiles, listExpiredFiles } from './expired-files';
import {
	FILE_LABELS,
	formatFileName,
	listStoredFiles,
	type CommitStamp,
	type StoredFile,
} from './file-names';
import { findGeneration, type GenerationResult } from './find-generation';
import { FORMAT_VERSION } from './format-version';
import { createHeadFile, readHeadFile, type HeadFile } from './head-file';
import type { LedgerReader } from './ledger-reader';
import { readMonthFiles, type LoadedMonths } from './month-file';
import { createTimeSlicer } from './time-slicer';
import { pickChangedFields, validateChanges } from './validate-changes';
import { writeGeneration, type GenerationDraft } from './write-generation';

const MAX_DELETIONS_PER_CALL = 200;

export type OpenResult =
	/** With `rolledBackTo`, changes saved after that instant were lost: tell the user. */
	| { status: 'ready'; ledger: Ledger; rolledBackTo?: string }
	| { status: 'empty' }
	| { status: 'damaged' }
	| { status: 'newerVersion' }
	/** An I/O error. The records may be intact, so `open` can be called again. */
	| { status: 'unreadable' };

/** The caller runs `open` and the writing methods one at a time. Reads may overlap them. */
export type LedgerDatabase = {
	/** Writes nothing. `ledger.months` holds only the months that had to be verified. */
	open(): Promise<OpenResult>;
	/** Rejects on a read error. */
	loadMonths(months: readonly Month[]): Promise<LoadedMonths>;
	/** Reads the last commit. A damaged month rejects with the rule error `monthDamaged`. */
	getReader(): LedgerReader;
	/** Identifies the last commit, also across restarts. */
	getCommitId(): string;
	/** Saves the months whose identity differs. `previous` is `undefined` only while empty. */
	commit(previous: Ledger | undefined, next: Ledger): Promise<void>;
	/** Replaces all records with the fully loaded `next`, and keeps them as the safety copy. */
	replaceLedger(next: Ledger): Promise<void>;
	getSafetyCopy(): Promise<{ createdAt: string } | undefined>;
	/** Swaps the records with the safety copy. The returned ledger has no month loaded. */
	restoreSafetyCopy(): Promise<Ledger>;
	/** Stops `open` from reporting `rolledBackTo`. */
	acknowledgeRollback(): Promise<void>;
	eraseAll(): Promise<void>;
	/** Deletes a bounded number of superseded files. Call it when the app is idle. */
	removeExpiredFiles(): Promise<void>;
};

type LedgerDatabaseOptions = { files: FileStorage; getNow: () => Date };

export function createLedgerDatabase({ files, getNow }: LedgerDatabaseOptions): LedgerDatabase {
	let currentHeadFile: HeadFile | undefined;
	let lastSequence = 0;

	function requireHeadFile(): HeadFile {
		if (!currentHeadFile) throw new Error('The database has no open ledger');
		return currentHeadFile;
	}

	/** A failed commit consumes its sequence too, so no file name is ever written twice. */
	function createCommitStamp(): CommitStamp {
		lastSequence += 1;
		return { sequence: lastSequence, epochMs: Math.max(0, getNow().getTime()) };
	}

	async function scanDirectory(): Promise<StoredFile[]> {
		const storedFiles = await listStoredFiles(files);
		lastSequence = Math.max(lastSequence, storedFiles[0]?.sequence ?? 0);
		return storedFiles;
	}

	async function saveGeneration(draft: GenerationDraft): Promise<void> {
		currentHeadFile = await writeGeneration(files, createCommitStamp(), draft);
	}

	async function deleteFiles(storedFiles: readonly StoredFile[]): Promise<void> {
		const yieldIfDue = createTimeSlicer();
		for (const { name } of storedFiles) {
			await yieldIfDue();
			await files.deleteFile(name);
		}
	}

	/** The tombstone takes effect before the first deletion. Returns its file name. */
	async function eraseFiles(): Promise<string> {
		const storedFiles = await scanDirectory();
		const tombstoneName = formatFileName(createCommitStamp(), FILE_LABELS.tombstone);
		await files.writeFile(tombstoneName, '');
		currentHeadFile = undefined;
		await deleteFiles(storedFiles);
		return tombstoneName;
	}

	/** The tombstone makes an interrupted first commit open as empty instead of damaged. */
	async function saveFirstGeneration(ledger: Ledger): Promise<void> {
		const tombstoneName = await eraseFiles();
		await saveGeneration({ headFile: createHeadFile(ledger), changedMonths: ledger.months });
		// The commit has succeeded. A tombstone that cannot be deleted now expires later.
		await files.deleteFile(tombstoneName).catch(() => undefined);
	}

	async function open(): Promise<OpenResult> {
		let result: GenerationResult;
		try {
			result = await findGeneration(files, await scanDirectory());
		} catch {
			result = { status: 'unreadable' };
		}
		currentHeadFile = result.status === 'ready' ? result.headFile : undefined;
		if (result.status !== 'ready') return { status: result.status };
		const { head, rolledBackTo } = result.headFile;
		return { status: 'ready', ledger: { head, months: result.months }, rolledBackTo };
	}

	async function getStatus(): Promise<OpenResult['status']> {
		return currentHeadFile ? 'ready' : (await open()).status;
	}

	return {
		open,

		async loadMonths(months) {
			return readMonthFiles(files, requireHeadFile(), months);
		},

		getReader() {
			const headFile = requireHeadFile();
			return {
				head: headFile.head,
				async readMonth(month) {
					const { months, damagedMonths } = await readMonthFiles(files, headFile, [
						month,
					]);
					if (damagedMonths.length > 0) throw new RuleError('monthDamaged');
					return months[month] ?? EMPTY_MONTH;
				},
			};
		},

		getCommitId: () => requireHeadFile().name,

		async commit(previous, next) {
			await validateChanges(previous, next);
			if (previous) {
				return saveGeneration({
					headFile: { ...requireHeadFile(), head: next.head },
					changedMonths: pickChangedFields(previous.months, next.months),
				});
			}
			const status = await getStatus();
			if (status !== 'empty') {
				throw new Error(`A first commit requires status "empty", but it is "${status}"`);
			}
			return saveFirstGeneration(next);
		},

		async replaceLedger(next) {
			await validateChanges(undefined, next);
			const status = await getStatus();
			if (status === 'newerVersion') {
				throw new Error(`The stored format version is newer than ${FORMAT_VERSION}`);
			}
			if (status === 'empty') return saveFirstGeneration(next);
			// Without a listing, the new head's sequence could be lower than an existing one.
			if (status === 'unreadable') await scanDirectory();
			const preservedSequence = currentHeadFile
				? currentHeadFile.preservedSequence
				: lastSequence;
			return saveGeneration({
				headFile: { ...createHeadFile(next), preservedSequence },
				changedMonths: next.months,
				replacedHeadFile: currentHeadFile,
			});
		},

		async getSafetyCopy() {
			const safetyCopy = currentHeadFile?.safetyCopy;
			return safetyCopy && { createdAt: safetyCopy.createdAt };
		},

		async restoreSafetyCopy() {
			const replacedHeadFile = requireHeadFile();
			const fileName = replacedHeadFile.safetyCopy?.fileName;
			if (!fileName) throw new Error('The database has no safety copy');
			const result = await readHeadFile(files, fileName);
			if (result.status !== 'valid') throw new Error(`Safety copy ${fileName} is damaged`);
			const { head, monthFiles } = result.headFile;
			await saveGeneration({
				headFile: { ...replacedHeadFile, head, monthFiles },
				replacedHeadFile,
			});
			return { head, months: {} };
		},

		async acknowledgeRollback() {
			await saveGeneration({ headFile: { ...requireHeadFile(), rolledBackTo: undefined } });
		},

		async eraseAll() {
			await eraseFiles();
		},

		async removeExpiredFiles() {
			const expiredFiles = currentHeadFile
				? await listExpiredFiles(files, currentHeadFile, getNow())
				: listErasedFiles(await scanDirectory());
			await deleteFiles(expiredFiles.slice(0, MAX_DELETIONS_PER_CALL));
		},
	};
}
