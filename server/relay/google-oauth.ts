import axios from 'axios';
import * as z from 'zod';

import type {
	AuthorizeQuery,
	RefreshRequest,
	TokenRequest,
	Tokens,
} from '@/core/backup/relay-contract';

import type { RelaySettings } from './settings';

const DRIVE_APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const TOKEN_TIMEOUT_MS = 10_000;
const MAX_TOKEN_RESPONSE_BYTES = 64 * 1024;

const grantedSchema = z.object({
	access_token: z.string().min(1),
	refresh_token: z.string().min(1).optional(),
});
const invalidGrantSchema = z.object({ error: z.literal('invalid_grant') });

export type GrantResult =
	| { outcome: 'granted'; tokens: Tokens }
	| { outcome: 'invalidGrant' }
	| { outcome: 'upstreamFailure'; upstreamStatus: number | undefined };

export function buildAuthorizationUrl(settings: RelaySettings, query: AuthorizeQuery): string {
	const parameters = new URLSearchParams({
		client_id: settings.clientId,
		redirect_uri: settings.redirectUri,
		response_type: 'code',
		scope: DRIVE_APP_DATA_SCOPE,
		state: query.state,
		code_challenge: query.codeChallenge,
		code_challenge_method: 'S256',
		// Google returns a refresh token on every sign-in only when both are set.
		access_type: 'offline',
		prompt: 'consent',
	});
	return `${settings.authorizationUrl}?${parameters.toString()}`;
}

/** Never throws: an axios error holds the request body, which must not reach a logger. */
async function requestGrant(
	settings: RelaySettings,
	grant: Record<string, string>
): Promise<GrantResult> {
	const form = new URLSearchParams({
		...grant,
		client_id: settings.clientId,
		client_secret: settings.clientSecret,
	});
	const response = await axios
		.post<unknown>(settings.tokenUrl, form, {
			signal: AbortSignal.timeout(TOKEN_TIMEOUT_MS),
			maxContentLength: MAX_TOKEN_RESPONSE_BYTES,
			maxRedirects: 0,
			validateStatus: null,
		})
		.catch(() => undefined);

	const granted = grantedSchema.safeParse(response?.data);
	if (granted.success) {
		const { access_token: accessToken, refresh_token: refreshToken } = granted.data;
		return { outcome: 'granted', tokens: { accessToken, refreshToken } };
	}
	if (invalidGrantSchema.safeParse(response?.data).success) return { outcome: 'invalidGrant' };
	return { outcome: 'upstreamFailure', upstreamStatus: response?.status };
}

export function exchangeCode(settings: RelaySettings, request: TokenRequest): Promise<GrantResult> {
	return requestGrant(settings, {
		grant_type: 'authorization_code',
		code: request.code,
		code_verifier: request.codeVerifier,
		redirect_uri: settings.redirectUri,
	});
}

export function refreshTokens(
	settings: RelaySettings,
	request: RefreshRequest
): Promise<GrantResult> {
	return requestGrant(settings, {
		grant_type: 'refresh_token',
		refresh_token: request.refreshToken,
	});
}
