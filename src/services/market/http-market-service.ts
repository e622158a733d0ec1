import axios, { type AxiosResponse } from 'axios';

import {
	MAX_SYMBOLS_PER_REQUEST,
	parseSymbol,
	pricesResponseSchema,
	ratesResponseSchema,
	UNKNOWN_SYMBOLS_HEADER,
} from '@/core/market/contract';

import type { MarketService, PricesResult } from './market-service';

/** Longer than the backend's upstream timeout, after which it answers with its last good data. */
const DEFAULT_TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 64 * 1024;

/** Without `backendUrl` every request rejects, as it does offline. */
export function createHttpMarketService(
	backendUrl: string | undefined,
	timeoutMs = DEFAULT_TIMEOUT_MS
): MarketService {
	const client = axios.create({
		baseURL: backendUrl,
		timeout: timeoutMs,
		maxContentLength: MAX_RESPONSE_BYTES,
		// The XMLHttpRequest adapter, the default on phones, ignores maxContentLength.
		adapter: 'fetch',
	});

	async function sendRequest(
		path: string,
		params: Record<string, string>
	): Promise<AxiosResponse<unknown>> {
		if (!backendUrl) throw new Error(`Cannot request ${path}: backendUrl is not set`);
		return client.get(path, { params });
	}

	async function fetchPriceBatch(symbols: string[]): Promise<PricesResult> {
		const response = await sendRequest('/prices', { symbols: symbols.join(',') });
		const headerSymbols = String(response.headers[UNKNOWN_SYMBOLS_HEADER] ?? '').split(',');
		return {
			quotes: pricesResponseSchema.parse(response.data),
			unknownSymbols: symbols.filter((symbol) => headerSymbols.includes(symbol)),
		};
	}

	return {
		async fetchRates(base) {
			const response = await sendRequest('/rates', { base });
			const rates = ratesResponseSchema.parse(response.data);
			if (rates.base !== base) {
				throw new Error(`Expected rates for base ${base}, received ${rates.base}`);
			}
			return rates;
		},

		async fetchPrices(symbols) {
			// The backend refuses a whole request that contains one malformed symbol.
			const unknownSymbols = symbols.filter((symbol) => !parseSymbol(symbol));
			const validSymbols = [...new Set(symbols)].filter((symbol) => parseSymbol(symbol));
			const result: PricesResult = { quotes: [], unknownSymbols };
			for (let start = 0; start < validSymbols.length; start += MAX_SYMBOLS_PER_REQUEST) {
				const batch = validSymbols.slice(start, start + MAX_SYMBOLS_PER_REQUEST);
				const batchResult = await fetchPriceBatch(batch);
				result.quotes.push(...batchResult.quotes);
				result.unknownSymbols.push(...batchResult.unknownSymbols);
			}
			return result;
		},
	};
}
