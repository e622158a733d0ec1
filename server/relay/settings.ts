import * as z from 'zod';

import { RELAY_PATHS } from '@/core/backup/relay-contract';

export type RelaySettings = {
	clientId: string;
	clientSecret: string;
	/** Must be registered on the Google client. */
	redirectUri: string;
	authorizationUrl: string;
	tokenUrl: string;
};

const httpUrlSchema = z.url({ protocol: /^https?$/ });

const environmentSchema = z.object({
	GOOGLE_CLIENT_ID: z.string(),
	GOOGLE_CLIENT_SECRET: z.string(),
	PUBLIC_URL: httpUrlSchema,
	GOOGLE_AUTHORIZATION_URL: httpUrlSchema.default('https://accounts.google.com/o/oauth2/v2/auth'),
	GOOGLE_TOKEN_URL: httpUrlSchema.default('https://oauth2.googleapis.com/token'),
});

/** Returns `undefined` when no Google client is set. Throws on incomplete or invalid settings. */
export function parseRelaySettings(
	environment: Record<string, string | undefined>
): RelaySettings | undefined {
	if (!environment.GOOGLE_CLIENT_ID && !environment.GOOGLE_CLIENT_SECRET) return undefined;

	const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
	const { data, error } = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
	if (error) throw new Error(`Invalid backup relay settings:\n${z.prettifyError(error)}`);

	return {
		clientId: data.GOOGLE_CLIENT_ID,
		clientSecret: data.GOOGLE_CLIENT_SECRET,
		redirectUri: new URL(RELAY_PATHS.callback, data.PUBLIC_URL).href,
		authorizationUrl: data.GOOGLE_AUTHORIZATION_URL,
		tokenUrl: data.GOOGLE_TOKEN_URL,
	};
}
