import type { CloudStorage } from '@/services/cloud/cloud-storage';
import { createDriveStorage } from '@/services/cloud/drive/drive-storage';
import type { SecureStorage } from '@/services/secure-storage/secure-storage';

import { DEV_BACKEND_URL, DEV_STAND_IN_URL } from '../backend/addresses';
import { createAccountClient } from '../backend/google/account-client';

const GOOGLE_URL = `${DEV_STAND_IN_URL}/google`;

export const googleAccount = createAccountClient(GOOGLE_URL);

/** The real Drive client, addressed to the real relay and the Google stand-in. */
export function createBrowserCloudStorage(secureStorage: SecureStorage): CloudStorage {
	return createDriveStorage({
		backendUrl: DEV_BACKEND_URL,
		driveUrl: GOOGLE_URL,
		secureStorage,
		openAuthSession: googleAccount.openAuthSession,
	});
}
