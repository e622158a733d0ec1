/** The OAuth client that the stand-in accepts. */
export const CLIENT_ID = 'stand-in-client';
export const CLIENT_SECRET = 'stand-in-secret';

/** Returns the settings that point the relay at `publicUrl` to the stand-in at `googleUrl`. */
export function getRelayEnvironment(urls: {
	googleUrl: string;
	publicUrl: string;
}): Record<string, string> {
	return {
		GOOGLE_CLIENT_ID: CLIENT_ID,
		GOOGLE_CLIENT_SECRET: CLIENT_SECRET,
		PUBLIC_URL: urls.publicUrl,
		GOOGLE_AUTHORIZATION_URL: `${urls.googleUrl}/o/oauth2/v2/auth`,
		GOOGLE_TOKEN_URL: `${urls.googleUrl}/token`,
	};
}
