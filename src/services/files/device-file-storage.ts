import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from './file-storage';

/** Stores files in `directoryName` under the app's private document directory. */
export function createDeviceFileStorage(directoryName: string): FileStorage {
	let createdDirectory: Directory | undefined;

	function getDirectory(): Directory {
		if (!createdDirectory) {
			const directory = new Directory(Paths.document, directoryName);
			directory.create({ idempotent: true, intermediates: true });
			createdDirectory = directory;
		}
		return createdDirectory;
	}

	function getFile(name: string): File {
		return new File(getDirectory(), name);
	}

	return {
		async listFileNames() {
			// `info` is one native call, whereas `list` creates a native object for every file.
			const { files } = getDirectory().info();
			if (!files) throw new Error(`Directory "${directoryName}" cannot be listed`);
			return files;
		},
		async readFile(name) {
			const file = getFile(name);
			return file.exists ? file.text() : undefined;
		},
		async getFileSize(name) {
			const file = getFile(name);
			return file.exists ? file.info().size : undefined;
		},
		async writeFile(name, text) {
			getFile(name).write(text);
		},
		async renameFile(name, newName) {
			getFile(name).rename(newName);
		},
		async deleteFile(name) {
			const file = getFile(name);
			if (file.exists) file.delete();
		},
	};
}
