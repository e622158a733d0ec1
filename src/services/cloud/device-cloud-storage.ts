import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { SecureStorage } from '../secure-storage/secure-storage';
import type { CloudStorage } from './cloud-storage';
import { DeviceICloudContainer } from './device-icloud-container';
import { createDriveStorage } from './drive/drive-storage';
import { createICloudStorage } from './icloud-storage';

const DRIVE_URL = 'https://www.googleapis.com';

async function openAuthSession(url: string, appLink: string): Promise<string | undefined> {
	const result = await openAuthSessionAsync(url, appLink);
	return result.type === 'success' ? result.url : undefined;
}

/** Returns iCloud on iOS and Google Drive on Android. */
export function createDeviceCloudStorage(options: {
	backendUrl: string | undefined;
	secureStorage: SecureStorage;
}): CloudStorage {
	if (Platform.OS === 'ios') return createICloudStorage(new DeviceICloudContainer());
	return createDriveStorage({ ...options, openAuthSession, driveUrl: DRIVE_URL });
}
