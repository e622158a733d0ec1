import type { PriceQuote, RatesResponse } from '@/core/market/contract';
import type { Currency } from '@/core/money';

/** A requested symbol in neither list has no price right now: its source is down or off. */
export type PricesResult = { quotes: PriceQuote[]; unknownSymbols: string[] };

/** Both methods reject on a timeout, an error status or an invalid response. */
export type MarketService = {
	fetchRates(base: Currency): Promise<RatesResponse>;
	/** `symbols` come from `formatSymbol`; the result repeats each one as it was passed. */
	fetchPrices(symbols: readonly string[]): Promise<PricesResult>;
};
