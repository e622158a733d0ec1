/** Selects the generation to open. A generation is a head file and the files it references. */
import type { Ledger } from '@/core/ledger/ledger';
import type { FileStorage } from '@/services/files/file-storage';

import { getErasedSequence, isHeadFile, parseFileNames, type StoredFile } from './file-names';
import { readHeadFile, type HeadFile } from './head-file';
import { readMonthFiles } from './month-file';

/** An upper bound on the time that the operating system takes to flush a written file. */
export const FLUSH_WINDOW_MS = 10 * 60 * 1000;

/** Further months are verified by size alone, so that opening after an import stays fast. */
const MAX_MONTHS_VERIFIED_BY_CONTENT = 3;

export type GenerationResult =
	| { status: 'ready'; headFile: HeadFile; months: Ledger['months'] }
	| { status: 'empty' | 'damaged' | 'newerVersion' | 'unreadable' };

/** Verifies the month files that may not have been flushed when the head was written. */
export async function verifyRecentMonths(
	files: FileStorage,
	headFile: HeadFile,
	headEpochMs: number
): Promise<{ isIntact: boolean; months: Ledger['months'] }> {
	const names = Object.values(headFile.monthFiles).map(({ name }) => name);
	const recentFiles = parseFileNames(names).filter(
		({ epochMs }) => Math.abs(headEpochMs - epochMs) < FLUSH_WINDOW_MS
	);
	const newestMonths = recentFiles
		.slice(0, MAX_MONTHS_VERIFIED_BY_CONTENT)
		.map(({ label }) => label);

	async function hasExpectedSize({ name, label }: StoredFile): Promise<boolean> {
		return (await files.getFileSize(name)) === headFile.monthFiles[label]?.length;
	}

	const [{ months, damagedMonths }, sizeMatches] = await Promise.all([
		readMonthFiles(files, headFile, newestMonths),
		Promise.all(recentFiles.slice(MAX_MONTHS_VERIFIED_BY_CONTENT).map(hasExpectedSize)),
	]);
	return { isIntact: damagedMonths.length === 0 && sizeMatches.every(Boolean), months };
}

/**
 * Returns the newest generation whose head validates and whose recent months are intact, or else
 * the newest whose head validates. `storedFiles` is ordered newest first.
 *
 * A head gets its final name only once it is complete, so an interrupted commit leaves no head.
 * Skipping a head therefore always drops an acknowledged commit, and sets `rolledBackTo`.
 */
export async function findGeneration(
	files: FileStorage,
	storedFiles: readonly StoredFile[]
): Promise<GenerationResult> {
	if (storedFiles.length === 0) return { status: 'empty' };
	const erasedSequence = getErasedSequence(storedFiles);
	const heads = storedFiles.filter((file) => isHeadFile(file) && file.sequence > erasedSequence);
	if (heads.length === 0 && erasedSequence > 0) return { status: 'empty' };

	let partlyDamagedGeneration: GenerationResult | undefined;
	for (const [index, { name, epochMs }] of heads.entries()) {
		const result = await readHeadFile(files, name);
		if (result.status === 'newerVersion') return result;
		if (result.status === 'damaged') continue;

		const { headFile } = result;
		if (index > 0) headFile.rolledBackTo ??= new Date(epochMs).toISOString();
		const { isIntact, months } = await verifyRecentMonths(files, headFile, epochMs);
		if (isIntact) return { status: 'ready', headFile, months };
		partlyDamagedGeneration ??= { status: 'ready', headFile, months };
	}
	return partlyDamagedGeneration ?? { status: 'damaged' };
}
