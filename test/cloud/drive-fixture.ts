/** Runs the real Drive client against the real relay and the Google stand-in, over HTTP. */
import { createHash as mockCreateHash, randomUUID } from 'node:crypto';

import type { DriveSessionOptions } from '@/services/cloud/drive/drive-session';
import { createDriveStorage } from '@/services/cloud/drive/drive-storage';

import { createAccountClient } from '../../dev/backend/google/account-client';
import { startDevBackend, type DevBackend } from '../../dev/backend/start-dev-backend';
import { createMemorySecureStorage } from './memory-secure-storage';

jest.mock('expo-crypto', () => ({
	CryptoDigestAlgorithm: { SHA256: 'sha256' },
	CryptoEncoding: { BASE64: 'base64' },
	randomUUID: () => crypto.randomUUID(),
	digestStringAsync: async (algorithm: string, text: string, options: { encoding: 'base64' }) =>
		mockCreateHash(algorithm).update(text).digest(options.encoding),
}));

/** Starts the servers for the calling test file. Returns a factory of phones with new accounts. */
export function setUpDriveFixture() {
	let backend: DevBackend;
	beforeAll(async () => {
		backend = await startDevBackend({ backendPort: 0, standInPort: 0 });
	});
	afterAll(() => backend.close());

	return function createDriveFixture() {
		const googleUrl = `${backend.standInUrl}/google`;
		const google = createAccountClient(googleUrl, randomUUID());
		const secureStorage = createMemorySecureStorage();
		/** Each call simulates one launch of the app on the same phone. */
		const createCloud = (overrides: Partial<DriveSessionOptions> = {}) =>
			createDriveStorage({
				backendUrl: backend.backendUrl,
				driveUrl: googleUrl,
				secureStorage,
				openAuthSession: google.openAuthSession,
				...overrides,
			});
		return { google, createCloud, cloud: createCloud() };
	};
}
