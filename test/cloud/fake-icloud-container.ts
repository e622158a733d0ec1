import type { ICloudContainer } from '@/services/cloud/icloud-storage';

function createNativeError(code: string) {
	return Object.assign(new Error(code), { code });
}

/** Follows the results and error codes of react-native-cloud-storage's iOS module. */
export class FakeICloudContainer implements ICloudContainer {
	readonly files = new Map<string, string>();
	hasIdentity = true;
	isDriveEnabled = true;
	isDiskFull = false;
	isOnline = true;
	/** The count of upcoming `triggerSync` calls that reject. */
	failingSyncCount = 0;

	/** Replaces a file by its placeholder, as on a device that has not downloaded it. */
	evictFile(name: string) {
		this.renameFile(name, `.${name}.icloud`);
	}

	async isCloudAvailable() {
		return this.hasIdentity;
	}

	async exists(path: string) {
		return this.getFiles().has(path);
	}

	async readdir() {
		return [...this.getFiles().keys()];
	}

	async readFile(path: string) {
		const text = this.getFiles().get(path);
		if (text === undefined) throw createNativeError('ERR_FILE_NOT_FOUND');
		return text;
	}

	async writeFile(path: string, text: string) {
		if (this.isDiskFull) throw createNativeError('ERR_WRITE_ERROR');
		this.getFiles().set(path, text);
	}

	async unlink(path: string) {
		if (!this.getFiles().delete(path)) throw createNativeError('ERR_DELETE_ERROR');
	}

	async triggerSync(path: string) {
		if (this.failingSyncCount-- > 0) throw createNativeError('ERR_FILE_NOT_DOWNLOADABLE');
		if (this.isOnline) this.renameFile(`.${path}.icloud`, path);
	}

	private getFiles() {
		if (!this.isDriveEnabled) throw createNativeError('ERR_DIRECTORY_NOT_FOUND');
		return this.files;
	}

	private renameFile(oldPath: string, newPath: string) {
		const text = this.files.get(oldPath);
		if (text === undefined) return;
		this.files.delete(oldPath);
		this.files.set(newPath, text);
	}
}
