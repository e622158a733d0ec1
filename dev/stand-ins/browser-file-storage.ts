import { createStore, delMany, get, keys, promisifyRequest, setMany } from 'idb-keyval';

import type { FileStorage } from '@/services/files/file-storage';

/** The size has its own key, so that reading it does not load the text. */
const FILE_ATTRIBUTES = ['text', 'size'] as const;

type FileKey = [name: string, attribute: (typeof FILE_ATTRIBUTES)[number]];

/** Stores the files in IndexedDB, so that the records survive a reload. */
export function createBrowserFileStorage(directoryName: string = 'records'): FileStorage {
	const store = createStore(`evenday-${directoryName}`, 'files');

	return {
		async listFileNames() {
			const fileKeys = await keys<FileKey>(store);
			return fileKeys.filter(([, attribute]) => attribute === 'text').map(([name]) => name);
		},
		readFile: (name) => get<string>([name, 'text'], store),
		getFileSize: (name) => get<number>([name, 'size'], store),
		writeFile: (name, text) =>
			setMany(
				[
					[[name, 'text'], text],
					[[name, 'size'], new TextEncoder().encode(text).length],
				],
				store
			),
		renameFile: (name, newName) =>
			store('readwrite', async (objectStore) => {
				for (const attribute of FILE_ATTRIBUTES) {
					const value: unknown = await promisifyRequest(
						objectStore.get([name, attribute])
					);
					objectStore.add(value, [newName, attribute]);
					objectStore.delete([name, attribute]);
				}
				await promisifyRequest(objectStore.transaction);
			}),
		deleteFile: (name) =>
			delMany(
				FILE_ATTRIBUTES.map((attribute) => [name, attribute]),
				store
			),
	};
}
