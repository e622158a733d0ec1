/** The sign-in protocol between the app and the backend's backup relay. */
import * as z from 'zod';

/** The only app link to which the relay redirects. */
export const SIGN_IN_APP_LINK = 'evenday://drive-sign-in';

export const RELAY_PATHS = {
	authorize: '/relay/google/authorize',
	callback: '/relay/google/callback',
	token: '/relay/google/token',
	refresh: '/relay/google/refresh',
} as const;

const stateSchema = z.string().regex(/^[\w-]{16,128}$/);
const credentialSchema = z.string().min(1).max(2048);

export const authorizeQuerySchema = z.object({
	state: stateSchema,
	/** The unpadded base64url SHA-256 digest of the verifier (RFC 7636, S256). */
	codeChallenge: z.string().regex(/^[\w-]{43}$/),
});

export const callbackQuerySchema = z.union([
	z.object({ state: stateSchema, error: z.string().regex(/^\w{1,64}$/) }),
	z.object({ state: stateSchema, code: credentialSchema }),
]);

export const tokenRequestSchema = z.object({
	code: credentialSchema,
	codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});

export const refreshRequestSchema = z.object({ refreshToken: credentialSchema });

export const tokensSchema = z.object({
	accessToken: credentialSchema,
	/** Absent when a refresh leaves the refresh token unchanged. */
	refreshToken: credentialSchema.optional(),
});

export type AuthorizeQuery = z.infer<typeof authorizeQuerySchema>;
export type CallbackQuery = z.infer<typeof callbackQuerySchema>;
export type TokenRequest = z.infer<typeof tokenRequestSchema>;
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;
export type Tokens = z.infer<typeof tokensSchema>;
