import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileStorage } from '@/services/files/file-storage';

export type FillableFileStorage = FileStorage & { disk: StoreApi<{ isFull: boolean }> };

/** Adds a switch that fails every write, as a full disk does. */
export function createFillableFileStorage(files: FileStorage): FillableFileStorage {
	const disk = createStore(() => ({ isFull: false }));
	return {
		...files,
		disk,
		async writeFile(name, text) {
			if (disk.getState().isFull) throw new Error(`ENOSPC: cannot write ${name}`);
			await files.writeFile(name, text);
		},
	};
}
