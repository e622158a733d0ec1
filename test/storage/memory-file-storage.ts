import type { FileStorage } from '@/services/files/file-storage';

/** `contents` maps file names to text. A test can keep the map to inspect or damage the files. */
export function createMemoryFileStorage(contents = new Map<string, string>()): FileStorage {
	return {
		listFileNames: async () => [...contents.keys()],
		readFile: async (name) => contents.get(name),
		async getFileSize(name) {
			const text = contents.get(name);
			return text === undefined ? undefined : Buffer.byteLength(text);
		},
		async writeFile(name, text) {
			contents.set(name, text);
		},
		async renameFile(name, newName) {
			const text = contents.get(name);
			if (text === undefined) throw new Error(`File "${name}" does not exist`);
			contents.set(newName, text);
			contents.delete(name);
		},
		async deleteFile(name) {
			contents.delete(name);
		},
	};
}
