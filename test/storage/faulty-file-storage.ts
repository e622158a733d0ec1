import type { FileStorage } from '@/services/files/file-storage';

import { createMemoryFileStorage } from './memory-file-storage';

export type Fault = {
	/** Counts writes, renames and deletions, from 0. */
	operationIndex: number;
	/** How much of the failing operation takes effect. Only a write can be partial. */
	effect: 'none' | 'partial' | 'complete';
	/** After a crash, every later operation fails without effect. */
	isCrash: boolean;
};

export function createFaultyFileStorage(files: FileStorage, fault: Fault) {
	let operationCount = 0;

	async function runOperation(run: () => Promise<void>, runPartially?: () => Promise<void>) {
		const index = operationCount++;
		if (index > fault.operationIndex && fault.isCrash)
			throw new Error('The process has crashed');
		if (index !== fault.operationIndex) return run();
		if (fault.effect === 'partial') await runPartially?.();
		if (fault.effect === 'complete') await run();
		throw new Error(`Injected fault at operation ${index}`);
	}

	const faultyFiles: FileStorage = {
		...files,
		writeFile: (name, text) =>
			runOperation(
				() => files.writeFile(name, text),
				() => files.writeFile(name, text.slice(0, text.length / 2))
			),
		renameFile: (name, newName) => runOperation(() => files.renameFile(name, newName)),
		deleteFile: (name) => runOperation(() => files.deleteFile(name)),
	};
	return { files: faultyFiles, getOperationCount: () => operationCount };
}

/** A write past `disk.capacityBytes` stores the part that fits and rejects, as on a full disk. */
export function createLimitedFileStorage(
	contents: Map<string, string>,
	disk: { capacityBytes: number }
): FileStorage {
	return {
		...createMemoryFileStorage(contents),
		async writeFile(name, text) {
			const freeBytes = Math.max(0, disk.capacityBytes - countBytes(contents));
			contents.set(name, text.slice(0, freeBytes));
			if (text.length > freeBytes) throw new Error('ENOSPC');
		},
	};
}

export function countBytes(contents: Map<string, string>) {
	return [...contents.values()].join('').length;
}
