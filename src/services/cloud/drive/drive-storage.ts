import type { AxiosInstance } from 'axios';
import * as z from 'zod';

import { CloudError, type CloudFile, type CloudStorage } from '../cloud-storage';
import { convertToCloudError, hasHttpStatus } from './drive-errors';
import { createDriveHttp, TRANSFER_TIMEOUT_MS } from './drive-http';
import { createDriveSession, type DriveSessionOptions } from './drive-session';
import { uploadFile } from './drive-upload';

const FILES_PATH = '/drive/v3/files';

const filePageSchema = z.object({
	nextPageToken: z.string().optional(),
	files: z.array(z.object({ id: z.string(), name: z.string() })),
});

function getFilePath(id: string): string {
	return `${FILES_PATH}/${encodeURIComponent(id)}`;
}

async function listFiles(http: AxiosInstance): Promise<CloudFile[]> {
	const files: CloudFile[] = [];
	let pageToken: string | undefined;
	do {
		const { data } = await http.get(FILES_PATH, {
			params: {
				spaces: 'appDataFolder',
				fields: 'nextPageToken,files(id,name)',
				pageSize: 1000,
				pageToken,
			},
		});
		const page = filePageSchema.parse(data);
		files.push(...page.files);
		pageToken = page.nextPageToken;
	} while (pageToken);
	return files;
}

async function readFile(http: AxiosInstance, id: string): Promise<string> {
	try {
		const { data } = await http.get<string>(getFilePath(id), {
			params: { alt: 'media' },
			responseType: 'text',
			timeout: TRANSFER_TIMEOUT_MS,
		});
		return data;
	} catch (error) {
		throw hasHttpStatus(error, 404) ? new CloudError('fileNotFound') : error;
	}
}

async function deleteFile(http: AxiosInstance, id: string): Promise<void> {
	try {
		await http.delete(getFilePath(id));
	} catch (error) {
		if (!hasHttpStatus(error, 404)) throw error;
	}
}

function throwCloudError(error: unknown): never {
	throw convertToCloudError(error);
}

/** The app-data folder of the user's Google Drive. `driveUrl` is the API's base URL. */
export function createDriveStorage(
	options: DriveSessionOptions & { driveUrl: string }
): CloudStorage {
	const session = createDriveSession(options);
	const http = createDriveHttp(session, options.driveUrl);

	return {
		provider: 'googleDrive',
		account: session,
		isConnected: session.isSignedIn,
		listFiles: () => listFiles(http).catch(throwCloudError),
		createFile: (name, text) => uploadFile(http, name, text).catch(throwCloudError),
		readFile: (id) => readFile(http, id).catch(throwCloudError),
		deleteFile: (id) => deleteFile(http, id).catch(throwCloudError),
	};
}
