/** Google's authorization code flow with PKCE, through the backend's relay. */
import axios from 'axios';
import * as Crypto from 'expo-crypto';

import {
	callbackQuerySchema,
	RELAY_PATHS,
	SIGN_IN_APP_LINK,
	tokensSchema,
	type AuthorizeQuery,
	type RefreshRequest,
	type TokenRequest,
} from '@/core/backup/relay-contract';

import type { SecureStorage } from '../../secure-storage/secure-storage';
import { CloudError, type CloudAccount } from '../cloud-storage';
import { convertToCloudError } from './drive-errors';

const RELAY_TIMEOUT_MS = 15_000;

/** Opens `url` in the system browser. Resolves to the redirect to `appLink`, if one happens. */
export type OpenAuthSession = (url: string, appLink: string) => Promise<string | undefined>;

export type DriveSessionOptions = {
	/** The backend's origin. Sign-in fails in a build that has none. */
	backendUrl: string | undefined;
	secureStorage: SecureStorage;
	openAuthSession: OpenAuthSession;
};

export type DriveSession = CloudAccount & {
	isSignedIn(): Promise<boolean>;
	getAccessToken(): Promise<string>;
	/** Makes the next `getAccessToken` call refresh. */
	invalidateAccessToken(): void;
};

async function createCodeChallenge(codeVerifier: string): Promise<string> {
	const digest = await Crypto.digestStringAsync(
		Crypto.CryptoDigestAlgorithm.SHA256,
		codeVerifier,
		{
			encoding: Crypto.CryptoEncoding.BASE64,
		}
	);
	return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export function createDriveSession(options: DriveSessionOptions): DriveSession {
	const { backendUrl, secureStorage, openAuthSession } = options;
	const relay = axios.create({ baseURL: backendUrl, timeout: RELAY_TIMEOUT_MS });
	let accessToken: string | undefined;

	async function requestAccessToken(
		path: string,
		body: TokenRequest | RefreshRequest
	): Promise<string> {
		try {
			const tokens = tokensSchema.parse((await relay.post(path, body)).data);
			if (tokens.refreshToken)
				await secureStorage.setItem('driveRefreshToken', tokens.refreshToken);
			return tokens.accessToken;
		} catch (error) {
			throw convertToCloudError(error);
		}
	}

	return {
		isSignedIn: async () => (await secureStorage.getItem('driveRefreshToken')) !== null,

		async signIn() {
			if (!backendUrl) throw new CloudError('signInFailed');

			const codeVerifier = Crypto.randomUUID() + Crypto.randomUUID() + Crypto.randomUUID();
			const params: AuthorizeQuery = {
				state: Crypto.randomUUID(),
				codeChallenge: await createCodeChallenge(codeVerifier),
			};
			const authorizeUrl = relay.getUri({ url: RELAY_PATHS.authorize, params });
			const redirectUrl = await openAuthSession(authorizeUrl, SIGN_IN_APP_LINK).catch(() => {
				throw new CloudError('signInFailed');
			});
			if (!redirectUrl) return false;

			const { data: callback } = callbackQuerySchema.safeParse(
				Object.fromEntries(new URL(redirectUrl).searchParams)
			);
			if (callback?.state !== params.state) throw new CloudError('signInFailed');
			if ('error' in callback) {
				if (callback.error === 'access_denied') return false;
				throw new CloudError('signInFailed');
			}
			accessToken = await requestAccessToken(RELAY_PATHS.token, {
				code: callback.code,
				codeVerifier,
			});
			return true;
		},

		// The grant is not revoked at Google, since that would sign out the user's other phones.
		async signOut() {
			await secureStorage.removeItem('driveRefreshToken');
			accessToken = undefined;
		},

		async getAccessToken() {
			if (accessToken) return accessToken;
			const refreshToken = await secureStorage.getItem('driveRefreshToken');
			if (!refreshToken) throw new CloudError('notConnected');
			accessToken = await requestAccessToken(RELAY_PATHS.refresh, { refreshToken });
			return accessToken;
		},

		invalidateAccessToken() {
			accessToken = undefined;
		},
	};
}
