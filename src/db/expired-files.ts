/**
 * Generations expire by age, not by count: in a power cut a deletion can reach the disk before
 * newer data does, so a generation is kept until a later one has certainly been flushed.
 */
import type { FileStorage } from '@/services/files/file-storage';

import { getErasedSequence, isHeadFile, listStoredFiles, type StoredFile } from './file-names';
import { FLUSH_WINDOW_MS, verifyRecentMonths } from './find-generation';
import { readHeadFile, type HeadFile } from './head-file';

function listMonthFileNames(headFile: HeadFile): string[] {
	return Object.values(headFile.monthFiles).map(({ name }) => name);
}

async function listReferencedNames(files: FileStorage, headFile: HeadFile): Promise<string[]> {
	const names = listMonthFileNames(headFile);
	if (!headFile.safetyCopy) return names;
	const { fileName } = headFile.safetyCopy;
	const result = await readHeadFile(files, fileName);
	const safetyCopyNames = result.status === 'valid' ? listMonthFileNames(result.headFile) : [];
	return [...names, fileName, ...safetyCopyNames];
}

/** The generation before the newest flushed one is kept too, as a fallback for later damage. */
async function findOldestRetainedGeneration(
	files: FileStorage,
	flushedHeads: readonly StoredFile[]
): Promise<{ sequence: number; headFile: HeadFile } | undefined> {
	for (const { name, sequence, epochMs } of flushedHeads.slice(1)) {
		const result = await readHeadFile(files, name);
		if (result.status !== 'valid') continue;
		const { isIntact } = await verifyRecentMonths(files, result.headFile, epochMs);
		if (isIntact) return { sequence, headFile: result.headFile };
	}
	return undefined;
}

/** Returns heads first, so that a partial deletion leaves no head without its months. */
export async function listExpiredFiles(
	files: FileStorage,
	currentHeadFile: HeadFile,
	now: Date
): Promise<StoredFile[]> {
	const { preservedSequence = 0 } = currentHeadFile;
	const storedFiles = await listStoredFiles(files);
	const candidates = storedFiles.filter(({ sequence }) => sequence > preservedSequence);
	const flushedHeads = candidates.filter(
		(file) => isHeadFile(file) && now.getTime() - file.epochMs >= FLUSH_WINDOW_MS
	);
	const oldestRetained = await findOldestRetainedGeneration(files, flushedHeads);
	if (!oldestRetained) return [];

	const referencedNames = new Set([
		...(await listReferencedNames(files, oldestRetained.headFile)),
		...(await listReferencedNames(files, currentHeadFile)),
	]);
	const expiredFiles = candidates.filter(
		({ name, sequence }) => sequence < oldestRetained.sequence && !referencedNames.has(name)
	);
	return [
		...expiredFiles.filter(isHeadFile),
		...expiredFiles.filter((file) => !isHeadFile(file)),
	];
}

/** Returns the files that an interrupted erase did not delete. */
export function listErasedFiles(storedFiles: readonly StoredFile[]): StoredFile[] {
	const erasedSequence = getErasedSequence(storedFiles);
	return storedFiles.filter(({ sequence }) => sequence < erasedSequence);
}
