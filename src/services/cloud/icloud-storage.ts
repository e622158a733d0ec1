import type { CloudStorage as NativeCloudStorage } from 'react-native-cloud-storage';

import { CloudError, type CloudErrorCode, type CloudStorage } from './cloud-storage';

export type ICloudContainer = Pick<
	NativeCloudStorage,
	'isCloudAvailable' | 'exists' | 'readdir' | 'readFile' | 'writeFile' | 'unlink' | 'triggerSync'
>;

const DOWNLOAD_POLL_INTERVAL_MS = 500;
const MAX_DOWNLOAD_POLL_COUNT = 120;

const ERROR_CODES: Record<string, CloudErrorCode> = {
	// The container has no URL while iCloud Drive is switched off for the app.
	ERR_DIRECTORY_NOT_FOUND: 'notConnected',
	// Writes go to the local replica, so this is the device's storage.
	ERR_WRITE_ERROR: 'storageFull',
};

/** A file that has not been downloaded is listed as `.name.icloud`. */
function getPlaceholderName(name: string): string {
	return `.${name}.icloud`;
}

function getPlainName(listedName: string): string {
	return listedName.replace(/^\.(.+)\.icloud$/, '$1');
}

export function createICloudStorage(container: ICloudContainer): CloudStorage {
	async function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
		try {
			if (!(await container.isCloudAvailable())) throw new CloudError('notConnected');
			return await operation();
		} catch (error) {
			if (error instanceof CloudError) throw error;
			const nativeCode = error instanceof Error && 'code' in error ? String(error.code) : '';
			throw new CloudError(ERROR_CODES[nativeCode] ?? 'serviceUnavailable');
		}
	}

	async function listFileNames(): Promise<string[]> {
		return [...new Set((await container.readdir('/')).map(getPlainName))];
	}

	async function waitForDownload(name: string): Promise<void> {
		for (let pollCount = 0; pollCount < MAX_DOWNLOAD_POLL_COUNT; pollCount++) {
			if (await container.exists(name)) return;
			if (!(await listFileNames()).includes(name)) throw new CloudError('fileNotFound');

			// Either spelling can be refused just after a reinstall, so every poll requests both.
			await Promise.allSettled(
				[name, getPlaceholderName(name)].map((path) => container.triggerSync(path))
			);
			await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_POLL_INTERVAL_MS));
		}
		throw new CloudError('downloadPending');
	}

	return {
		provider: 'iCloud',
		isConnected: () => container.isCloudAvailable(),
		listFiles: () =>
			runOperation(async () => (await listFileNames()).map((name) => ({ id: name, name }))),
		createFile: (name, text) => runOperation(() => container.writeFile(name, text)),
		readFile: (name) =>
			runOperation(async () => {
				await waitForDownload(name);
				return container.readFile(name);
			}),
		deleteFile: (name) =>
			runOperation(async () => {
				for (const path of [name, getPlaceholderName(name)]) {
					if (await container.exists(path)) await container.unlink(path);
				}
			}),
	};
}
