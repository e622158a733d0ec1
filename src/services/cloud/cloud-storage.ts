export type CloudProvider = 'iCloud' | 'googleDrive';

/** `id` is unique. `name` is not: a retried Drive upload can create a second file. */
export type CloudFile = { id: string; name: string };

export const CLOUD_ERROR_CODES = [
	'notConnected',
	'signInExpired',
	'signInFailed',
	'offline',
	'storageFull',
	'serviceUnavailable',
	'fileNotFound',
	'downloadPending',
] as const;

export type CloudErrorCode = (typeof CLOUD_ERROR_CODES)[number];

/** Has no `cause`, because an HTTP error would carry tokens and records. */
export class CloudError extends Error {
	readonly code: CloudErrorCode;

	constructor(code: CloudErrorCode) {
		super(`Cloud request failed with code ${code}`);
		this.code = code;
	}
}

export type CloudAccount = {
	/** Resolves to false when the user cancels or declines. */
	signIn(): Promise<boolean>;
	signOut(): Promise<void>;
};

/** The app's private directory in the user's own cloud. Failures reject with a `CloudError`. */
export type CloudStorage = {
	provider: CloudProvider;
	/** Absent when the operating system manages the account. */
	account?: CloudAccount;
	isConnected(): Promise<boolean>;
	listFiles(): Promise<CloudFile[]>;
	/** `name` must be unused. An interrupted upload leaves no partial file. */
	createFile(name: string, text: string): Promise<void>;
	readFile(id: string): Promise<string>;
	/** Succeeds when the file is already deleted. */
	deleteFile(id: string): Promise<void>;
};
