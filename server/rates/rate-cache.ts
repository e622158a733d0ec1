import type { Currency } from '@/core/money';

import type { Backoff } from '../upstream/backoff';
import { deriveRatesResponse, mergeRateTables, type RateTable } from './rate-table';

export const RATES_TTL_MS = 60 * 60_000;

type CacheEntry = {
	table: RateTable;
	fetchTime: number;
	/** Serialised once per base, so that a cached request does no arithmetic. */
	bodies: Map<Currency, string>;
};

type RateCache = {
	/** Returns the `/rates` JSON for `base`, or undefined if no rate for it has been fetched. */
	getResponseBody(base: Currency): Promise<string | undefined>;
};

/** Concurrent requests share one upstream call, and a failed call keeps the last good table. */
export function createRateCache(fetchTable: () => Promise<RateTable>, backoff: Backoff): RateCache {
	let entry: CacheEntry | undefined;
	let pendingRefresh: Promise<void> | undefined;

	async function refreshTable(): Promise<void> {
		try {
			const latestTable = await fetchTable();
			const fetchTime = Date.now();
			const table = entry
				? mergeRateTables(entry.table, latestTable, fetchTime)
				: latestTable;
			entry = { table, fetchTime, bodies: new Map() };
			backoff.recordSuccess();
		} catch (error) {
			backoff.recordFailure(error);
		} finally {
			pendingRefresh = undefined;
		}
	}

	return {
		async getResponseBody(base) {
			const isFresh = entry !== undefined && Date.now() - entry.fetchTime < RATES_TTL_MS;
			if (!isFresh && !backoff.isActive()) {
				pendingRefresh ??= refreshTable();
				await pendingRefresh;
			}
			if (entry && !entry.bodies.has(base)) {
				const response = deriveRatesResponse(entry.table, base, entry.fetchTime);
				if (response) entry.bodies.set(base, JSON.stringify(response));
			}
			return entry?.bodies.get(base);
		},
	};
}
