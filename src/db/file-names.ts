/**
 * A file is named for the commit that wrote it, `<sequence>-<epoch ms>-<label>.json`, as in
 * `00000042-1811836800000-head.json`. Order and age are therefore known from the listing alone.
 */
import type { FileStorage } from '@/services/files/file-storage';

export type CommitStamp = { sequence: number; epochMs: number };
export type StoredFile = CommitStamp & { name: string; label: string };

/** The label of a month file is its month, `YYYY-MM`. */
export const FILE_LABELS = {
	head: 'head',
	/** A head that is still being written. It is never read. */
	pendingHead: 'pending',
	/** The head from before the last replacement. */
	safetyCopy: 'safety',
	/** An empty file that marks every file with a lower sequence as erased. */
	tombstone: 'tombstone',
} as const;

const FILE_NAME_PATTERN = /^(\d+)-(\d+)-([a-z]+|\d{4}-\d{2})\.json$/;

export function formatFileName({ sequence, epochMs }: CommitStamp, label: string): string {
	return `${String(sequence).padStart(8, '0')}-${epochMs}-${label}.json`;
}

function parseFileName(name: string): StoredFile | undefined {
	const [, sequence, epochMs, label] = FILE_NAME_PATTERN.exec(name) ?? [];
	if (!label) return undefined;
	return { name, label, sequence: Number(sequence), epochMs: Number(epochMs) };
}

/** Returns the newest file first, and omits names that the database did not create. */
export function parseFileNames(names: readonly string[]): StoredFile[] {
	return names
		.flatMap((name) => parseFileName(name) ?? [])
		.sort((left, right) => right.sequence - left.sequence || (left.name < right.name ? 1 : -1));
}

/** Returns the newest file first. */
export async function listStoredFiles(files: FileStorage): Promise<StoredFile[]> {
	return parseFileNames(await files.listFileNames());
}

export function isHeadFile(file: StoredFile): boolean {
	return file.label === FILE_LABELS.head;
}

/** Returns the newest tombstone's sequence, or 0 without one. */
export function getErasedSequence(storedFiles: readonly StoredFile[]): number {
	return storedFiles.find(({ label }) => label === FILE_LABELS.tombstone)?.sequence ?? 0;
}
