import axios, { isAxiosError } from 'axios';
import * as z from 'zod';

import { UpstreamError } from './upstream-error';

const MAX_RESPONSE_BYTES = 1024 * 1024;

const retryAfterSecondsSchema = z.coerce.number().min(0).catch(0);

export type UpstreamSettings = { origin: string; timeoutMs: number };
export type UpstreamResponse = { status: number; body: unknown; retryAfterMs: number };

type UpstreamRequest = {
	path: string;
	params: Record<string, string>;
	headers?: Record<string, string | undefined>;
};

/** Resolves for every HTTP status, because sources describe their errors in the body. */
export async function sendUpstreamRequest(
	{ origin, timeoutMs }: UpstreamSettings,
	{ path, params, headers }: UpstreamRequest
): Promise<UpstreamResponse> {
	// Unlike a socket timeout, a signal also ends a response that arrives a byte at a time.
	const signal = AbortSignal.timeout(timeoutMs);
	try {
		const response = await axios.get<unknown>(`${origin}${path}`, {
			params,
			headers,
			signal,
			maxContentLength: MAX_RESPONSE_BYTES,
			// A redirect would send the API key to an address that the operator did not set.
			maxRedirects: 0,
			validateStatus: null,
		});
		const retryAfterMs = retryAfterSecondsSchema.parse(response.headers['retry-after']) * 1000;
		return { status: response.status, body: response.data, retryAfterMs };
	} catch (error) {
		if (signal.aborted) throw new UpstreamError(`Timed out after ${timeoutMs} ms`);
		if (isAxiosError(error)) throw new UpstreamError(`Request failed with ${error.code}`);
		throw error;
	}
}

/** Returns the error for an `errorCode` that the source sent in the body of `response`. */
export function createBodyError(response: UpstreamResponse, errorCode: number): UpstreamError {
	const message = `Error code ${errorCode} under HTTP ${response.status}`;
	return new UpstreamError(message, errorCode, response.retryAfterMs);
}

/** Throws unless the status is 200 and the body matches `schema`. */
export function parseSuccessBody<Body>(response: UpstreamResponse, schema: z.ZodType<Body>): Body {
	if (response.status !== 200) {
		throw new UpstreamError(`HTTP ${response.status}`, response.status, response.retryAfterMs);
	}
	const result = schema.safeParse(response.body);
	if (!result.success) throw new UpstreamError('Malformed response body');
	return result.data;
}
