type SecureStorageKey = 'backupKey' | 'driveRefreshToken';

/** Small secrets that stay on this device. */
export type SecureStorage = {
	getItem(key: SecureStorageKey): Promise<string | null>;
	setItem(key: SecureStorageKey, value: string): Promise<void>;
	removeItem(key: SecureStorageKey): Promise<void>;
};
