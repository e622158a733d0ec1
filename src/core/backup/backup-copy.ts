/**
 * A backup copy describes itself in its file name, so a list of copies needs no download:
 * `evenday_<backup key>_17_1812795600000_412_98304.json` is that key's 17th copy, with its creation
 * time in Unix milliseconds, 412 entries and 98,304 bytes. A file is never overwritten.
 */
export type CopyMetadata = {
	/** Identifies the install that wrote the copy. */
	backupKey: string;
	/** Orders the copies of one key, also when the clock has moved back. */
	sequenceNumber: number;
	createdAtMs: number;
	entryCount: number;
	byteCount: number;
};

export type BackupCopy = CopyMetadata & { fileId: string };

const FILE_NAME_PATTERN =
	/^evenday_([\da-z-]{1,64})_(\d{1,15})_(\d{1,14})_(\d{1,15})_(\d{1,15})\.json$/i;

export function formatCopyFileName(metadata: CopyMetadata): string {
	const { backupKey, sequenceNumber, createdAtMs, entryCount, byteCount } = metadata;
	return `evenday_${backupKey}_${sequenceNumber}_${createdAtMs}_${entryCount}_${byteCount}.json`;
}

/** Ignores files that are not backup copies. */
export function parseCopies(files: readonly { id: string; name: string }[]): BackupCopy[] {
	return files.flatMap(({ id, name }) => {
		const [, backupKey, sequenceNumber, createdAtMs, entryCount, byteCount] =
			FILE_NAME_PATTERN.exec(name) ?? [];
		if (!backupKey) return [];
		return {
			fileId: id,
			backupKey,
			sequenceNumber: Number(sequenceNumber),
			createdAtMs: Number(createdAtMs),
			entryCount: Number(entryCount),
			byteCount: Number(byteCount),
		};
	});
}

/** Returns the copies written under `backupKey`, latest first, without duplicate uploads. */
export function listCopiesOfKey(
	copies: readonly BackupCopy[],
	backupKey: string | undefined
): BackupCopy[] {
	const copiesByName = new Map(
		copies
			.filter((copy) => copy.backupKey === backupKey)
			.map((copy) => [formatCopyFileName(copy), copy])
	);
	return [...copiesByName.values()].sort(
		(left, right) =>
			right.sequenceNumber - left.sequenceNumber || right.createdAtMs - left.createdAtMs
	);
}

export function getNextSequenceNumber(copies: readonly BackupCopy[], backupKey: string): number {
	return (listCopiesOfKey(copies, backupKey)[0]?.sequenceNumber ?? 0) + 1;
}

export type CopyGroup = { backupKey: string; latestCopy: BackupCopy; olderCopies: BackupCopy[] };

/** Returns one group per backup key, the most recently written first. */
export function groupCopiesByKey(copies: readonly BackupCopy[]): CopyGroup[] {
	return [...new Set(copies.map((copy) => copy.backupKey))]
		.flatMap((backupKey) => {
			const [latestCopy, ...olderCopies] = listCopiesOfKey(copies, backupKey);
			return latestCopy ? { backupKey, latestCopy, olderCopies } : [];
		})
		.sort((left, right) => right.latestCopy.createdAtMs - left.latestCopy.createdAtMs);
}
