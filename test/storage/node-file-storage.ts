import fs from 'node:fs';
import path from 'node:path';

import type { FileStorage } from '@/services/files/file-storage';

/** Real files. As on the device, reads are asynchronous and writes are synchronous and unflushed. */
export function createNodeFileStorage(directory: string): FileStorage {
	fs.mkdirSync(directory, { recursive: true });
	const getPath = (name: string) => path.join(directory, name);

	return {
		listFileNames: async () => fs.readdirSync(directory),
		readFile: async (name) =>
			fs.existsSync(getPath(name)) ? fs.promises.readFile(getPath(name), 'utf8') : undefined,
		getFileSize: async (name) => fs.statSync(getPath(name), { throwIfNoEntry: false })?.size,
		writeFile: async (name, text) => fs.writeFileSync(getPath(name), text),
		renameFile: async (name, newName) => fs.renameSync(getPath(name), getPath(newName)),
		deleteFile: async (name) => fs.rmSync(getPath(name), { force: true }),
	};
}
