import { LRUCache } from 'lru-cache';

import type { Backoff } from '../upstream/backoff';
import type { PriceLookup, PriceSource } from './price-source';

export const PRICE_TTL_MS = 15 * 60_000;
export const MAX_CACHED_TICKERS = 10_000;

/** Expired entries stay until they are evicted, to be served while the source is down. */
type CacheEntry = { lookup: PriceLookup; fetchTime: number };

export type PriceCache = {
	/** Fetches those of `tickers` that are missing or expired, unless the source is backing off. */
	refreshTickers(tickers: readonly string[]): Promise<void>;
	getLookup(ticker: string): PriceLookup;
};

function splitIntoBatches(tickers: readonly string[], source: PriceSource): string[][] {
	const batches: string[][] = [];
	for (const ticker of tickers) {
		const batch = batches.find((candidate) => source.canJoinBatch(ticker, candidate));
		if (batch) batch.push(ticker);
		else batches.push([ticker]);
	}
	return batches;
}

/** Unknown and unpriced tickers are cached too, since the source charges for every lookup. */
export function createPriceCache(source: PriceSource, backoff: Backoff): PriceCache {
	const entries = new LRUCache<string, CacheEntry>({ max: MAX_CACHED_TICKERS });
	const pendingFetches = new Map<string, Promise<void>>();

	function needsFetch(ticker: string): boolean {
		const entry = entries.get(ticker);
		const isFresh = entry !== undefined && Date.now() - entry.fetchTime < PRICE_TTL_MS;
		return !isFresh && !pendingFetches.has(ticker) && !backoff.isActive();
	}

	function getLookup(ticker: string): PriceLookup {
		return entries.get(ticker)?.lookup ?? { status: 'unavailable' };
	}

	function storeLookup(ticker: string, latest: PriceLookup): void {
		const previous = getLookup(ticker);
		const keepsLastGoodPrice = previous.status === 'priced' && latest.status !== 'priced';
		entries.set(ticker, {
			lookup: keepsLastGoodPrice ? previous : latest,
			fetchTime: Date.now(),
		});
	}

	async function refreshBatch(tickers: readonly string[]): Promise<void> {
		try {
			const { lookups, error } = await source.fetchBatch(tickers);
			for (const [ticker, lookup] of lookups) storeLookup(ticker, lookup);
			if (error) backoff.recordFailure(error);
			else backoff.recordSuccess();
		} catch (error) {
			backoff.recordFailure(error);
		} finally {
			for (const ticker of tickers) pendingFetches.delete(ticker);
		}
	}

	async function refreshTickers(tickers: readonly string[]): Promise<void> {
		for (const batch of splitIntoBatches([...new Set(tickers)].filter(needsFetch), source)) {
			const pendingFetch = refreshBatch(batch);
			for (const ticker of batch) pendingFetches.set(ticker, pendingFetch);
		}
		await Promise.all(tickers.flatMap((ticker) => pendingFetches.get(ticker) ?? []));
	}

	return { refreshTickers, getLookup };
}
