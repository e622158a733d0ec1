import type { FastifyBaseLogger } from 'fastify';

import { UpstreamError } from './upstream-error';

const FAILURE_DELAY_MS = 1000;
/** Sources count their quotas per minute. */
const THROTTLE_DELAY_MS = 60_000;
const MAX_DELAY_MS = 5 * 60_000;
const MAX_RETRY_AFTER_MS = 60 * 60_000;

export type Backoff = {
	isActive(): boolean;
	recordSuccess(): void;
	/** Logs an `UpstreamError` and delays the next call. Rethrows any other error. */
	recordFailure(error: unknown): void;
};

/** The delay doubles with each consecutive failure and is never shorter than `Retry-After`. */
export function createBackoff(log: Pick<FastifyBaseLogger, 'warn'>): Backoff {
	let failureCount = 0;
	let retryTime = 0;

	function isActive(): boolean {
		return Date.now() < retryTime;
	}

	return {
		isActive,

		recordSuccess() {
			failureCount = 0;
		},

		recordFailure(error) {
			if (!(error instanceof UpstreamError)) throw error;
			// Concurrent calls that fail together count as one failure.
			if (!isActive()) failureCount += 1;
			const initialDelayMs = error.errorCode === 429 ? THROTTLE_DELAY_MS : FAILURE_DELAY_MS;
			const delayMs = Math.max(
				Math.min(initialDelayMs * 2 ** (failureCount - 1), MAX_DELAY_MS),
				Math.min(error.retryAfterMs ?? 0, MAX_RETRY_AFTER_MS)
			);
			retryTime = Math.max(retryTime, Date.now() + delayMs);
			log.warn({ reason: error.message, delayMs }, 'Upstream request failed');
		},
	};
}
