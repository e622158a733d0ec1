import * as z from 'zod';

import type { PriceQuote } from '@/core/market/contract';

import type { UpstreamSettings } from '../upstream/upstream-client';
import type { UpstreamError } from '../upstream/upstream-error';

export type PriceSourceSettings = UpstreamSettings & { name: string; apiKey: string | undefined };

export type PriceLookup =
	| { status: 'priced'; quote: Omit<PriceQuote, 'symbol'> }
	/** The source does not cover the ticker. */
	| { status: 'unknown' }
	/** The source is down or off, or its price is missing, zero or malformed. */
	| { status: 'unavailable' };

export type PriceBatch = {
	lookups: Map<string, PriceLookup>;
	/** Set if the source refused part of the batch; those tickers are not in `lookups`. */
	error?: UpstreamError;
};

export type PriceSource = {
	/** Whether one upstream call can request `ticker` together with `tickers`. */
	canJoinBatch(ticker: string, tickers: readonly string[]): boolean;
	/** Makes one upstream call, and throws an `UpstreamError` if it fails as a whole. */
	fetchBatch(tickers: readonly string[]): Promise<PriceBatch>;
};

const MAX_UNIX_SECONDS = Date.UTC(2100, 0) / 1000;

/** Converts Unix seconds, which both sources use, to an ISO timestamp. */
export const unixTimeSchema = z
	.number()
	.positive()
	.max(MAX_UNIX_SECONDS)
	.transform((seconds) => new Date(seconds * 1000).toISOString());
