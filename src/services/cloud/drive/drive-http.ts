import axios, { type AxiosInstance } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

import { hasHttpStatus, isTransientError } from './drive-errors';
import type { DriveSession } from './drive-session';

const REQUEST_TIMEOUT_MS = 20_000;
/** For requests that carry file content. */
export const TRANSFER_TIMEOUT_MS = 5 * 60_000;

const MAX_RETRY_COUNT = 3;
/** Gives delays of about 0.5, 1 and 2 seconds. */
const RETRY_DELAY_FACTOR_MS = 250;
/** Caps a Retry-After header: a longer wait is left to the next backup attempt. */
const MAX_RETRY_DELAY_MS = 10_000;

/** Returns a client that authorizes requests, refreshes the token and backs off when throttled. */
export function createDriveHttp(session: DriveSession, driveUrl: string): AxiosInstance {
	const http = axios.create({ baseURL: driveUrl, timeout: REQUEST_TIMEOUT_MS });

	http.interceptors.request.use(async (config) => {
		config.headers.Authorization = `Bearer ${await session.getAccessToken()}`;
		return config;
	});

	axiosRetry(http, {
		retries: MAX_RETRY_COUNT,
		shouldResetTimeout: true,
		retryCondition: (error) => isTransientError(error) || hasHttpStatus(error, 401),
		retryDelay: (retryCount, error) =>
			Math.min(
				exponentialDelay(retryCount, error, RETRY_DELAY_FACTOR_MS),
				MAX_RETRY_DELAY_MS
			),
		onRetry: (_retryCount, error) => {
			if (hasHttpStatus(error, 401)) session.invalidateAccessToken();
		},
	});

	return http;
}
