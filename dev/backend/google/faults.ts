/** The failures that can be switched on for one stand-in account. */
export const GOOGLE_FAULTS = [
	'none',
	'offline',
	'quotaExceeded',
	'rateLimited',
	'serverError',
	'consentDenied',
] as const;

/** Each of these affects one request and then resets to `none`. */
export const SINGLE_REQUEST_FAULTS = [
	'rateLimitedOnce',
	'uploadResponseLost',
	'chunkTruncated',
	'uploadSessionExpired',
] as const;

export type GoogleFault = (typeof GOOGLE_FAULTS | typeof SINGLE_REQUEST_FAULTS)[number];
