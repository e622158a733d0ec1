/** The adapter for Twelve Data's `/quote` format. */
import * as z from 'zod';

import { CURRENCIES } from '@/core/currencies';
import { type Currency, Decimal } from '@/core/money';

import {
	createBodyError,
	parseSuccessBody,
	sendUpstreamRequest,
	type UpstreamResponse,
} from '../upstream/upstream-client';
import {
	type PriceBatch,
	type PriceLookup,
	type PriceSource,
	type PriceSourceSettings,
	unixTimeSchema,
} from './price-source';

/** The ticker does not exist, or the operator's plan does not cover it. */
const UNKNOWN_TICKER_CODES = [400, 403, 404];
/** An invalid key or exhausted credits: every further call would fail too. */
const ACCOUNT_ERROR_CODES = [401, 429];

/** Codes for a hundredth of a currency. Letter case matters: `GBp` is pence, `GBP` is pounds. */
const CURRENCY_BY_SUBUNIT = new Map<string, Currency>([
	['GBp', 'GBP'],
	['GBX', 'GBP'],
	['ILA', 'ILS'],
	['ZAc', 'ZAR'],
]);

const errorSchema = z.object({ status: z.literal('error'), code: z.number() });
const objectBodySchema = z.record(z.string(), z.unknown());
const quoteSchema = z.object({
	currency: z.string(),
	close: z.string().regex(/^\d{1,15}(\.\d{1,20})?$/),
	timestamp: unixTimeSchema.nullish(),
	last_quote_at: unixTimeSchema.nullish(),
});

function removeExchange(ticker: string): string {
	return ticker.replace(/:.*/, '');
}

function getErrorCode(entry: unknown): number | undefined {
	return errorSchema.safeParse(entry).data?.code;
}

/** Returns each ticker's quote or error object: the whole body for one ticker, else its value. */
function extractEntries(response: UpstreamResponse, tickers: readonly string[]): unknown[] {
	const errorCode = getErrorCode(response.body);
	if (errorCode !== undefined) {
		if (tickers.length === 1 && UNKNOWN_TICKER_CODES.includes(errorCode))
			return [response.body];
		throw createBodyError(response, errorCode);
	}
	const body = parseSuccessBody(response, objectBodySchema);
	if (tickers.length === 1) return [body];
	// The source does not document whether a key keeps its exchange suffix.
	return tickers.map((ticker) => body[ticker] ?? body[removeExchange(ticker)]);
}

function parseQuote(entry: unknown, source: string): PriceLookup {
	const { data } = quoteSchema.safeParse(entry);
	if (!data) return { status: 'unavailable' };

	const parentCurrency = CURRENCY_BY_SUBUNIT.get(data.currency);
	const currency = parentCurrency ?? data.currency.toUpperCase();
	const price = new Decimal(data.close).div(parentCurrency ? 100 : 1).toNumber();
	// `timestamp` is only the opening time of the day's bar.
	const asOf = data.last_quote_at ?? data.timestamp;
	if (price === 0 || !asOf || !CURRENCIES.includes(currency)) return { status: 'unavailable' };
	return { status: 'priced', quote: { price, currency, asOf, source } };
}

export function createStockSource(settings: PriceSourceSettings): PriceSource {
	return {
		// Under a key without its exchange, `VOD` and `VOD:LSE` could receive each other's price.
		canJoinBatch: (ticker, tickers) =>
			!tickers.map(removeExchange).includes(removeExchange(ticker)),

		async fetchBatch(tickers) {
			const response = await sendUpstreamRequest(settings, {
				path: '/quote',
				params: { symbol: tickers.join(',') },
				headers: { authorization: settings.apiKey && `apikey ${settings.apiKey}` },
			});
			const entries = extractEntries(response, tickers);

			const batch: PriceBatch = { lookups: new Map() };
			for (const [index, ticker] of tickers.entries()) {
				const errorCode = getErrorCode(entries[index]);
				if (errorCode === undefined) {
					batch.lookups.set(ticker, parseQuote(entries[index], settings.name));
				} else if (ACCOUNT_ERROR_CODES.includes(errorCode)) {
					batch.error = createBodyError(response, errorCode);
				} else {
					const isUnknown = UNKNOWN_TICKER_CODES.includes(errorCode);
					batch.lookups.set(ticker, { status: isUnknown ? 'unknown' : 'unavailable' });
				}
			}
			return batch;
		},
	};
}
