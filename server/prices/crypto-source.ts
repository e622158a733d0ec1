/** The adapter for CoinGecko's `/simple/price` format. */
import * as z from 'zod';

import {
	createBodyError,
	parseSuccessBody,
	sendUpstreamRequest,
} from '../upstream/upstream-client';
import {
	type PriceLookup,
	type PriceSource,
	type PriceSourceSettings,
	unixTimeSchema,
} from './price-source';

/** The source's limit for a lookup by ticker. */
const MAX_BATCH_SIZE = 50;

const errorBodySchema = z.object({ status: z.object({ error_code: z.number() }) });
const successBodySchema = z.record(z.string(), z.looseObject({}).nullable());
const entrySchema = z.object({ usd: z.number().positive(), last_updated_at: unixTimeSchema });

/** Paid plans have their own host and their own key header. */
export function getApiKeyHeaderName(origin: string): string {
	const isPaidPlan = new URL(origin).hostname.startsWith('pro-api.');
	return isPaidPlan ? 'x-cg-pro-api-key' : 'x-cg-demo-api-key';
}

function parseEntry(entry: unknown, source: string): PriceLookup {
	if (entry === undefined) return { status: 'unknown' };
	const { data } = entrySchema.safeParse(entry);
	if (!data) return { status: 'unavailable' };
	return {
		status: 'priced',
		quote: { price: data.usd, currency: 'USD', asOf: data.last_updated_at, source },
	};
}

export function createCryptoSource(settings: PriceSourceSettings): PriceSource {
	return {
		canJoinBatch: (_ticker, tickers) => tickers.length < MAX_BATCH_SIZE,

		async fetchBatch(tickers) {
			const response = await sendUpstreamRequest(settings, {
				path: '/api/v3/simple/price',
				params: {
					symbols: tickers.join(',').toLowerCase(),
					vs_currencies: 'usd',
					include_last_updated_at: 'true',
					precision: 'full',
				},
				headers: { [getApiKeyHeaderName(settings.origin)]: settings.apiKey },
			});
			const errorBody = errorBodySchema.safeParse(response.body).data;
			if (errorBody) throw createBodyError(response, errorBody.status.error_code);

			const entries = new Map(Object.entries(parseSuccessBody(response, successBodySchema)));
			const lookups = new Map<string, PriceLookup>();
			for (const ticker of tickers) {
				lookups.set(ticker, parseEntry(entries.get(ticker.toLowerCase()), settings.name));
			}
			return { lookups };
		},
	};
}
