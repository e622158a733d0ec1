/** The HTTP contract of `/rates` and `/prices`, shared by the backend and the app's client. */
import * as z from 'zod';

import { currencySchema, timestampSchema } from '../records/fields';

export const MAX_SYMBOLS_PER_REQUEST = 100;

/**
 * The `/prices` response header that lists, comma-separated, the requested symbols that their
 * source does not know. A symbol in neither the body nor this header has no price right now.
 */
export const UNKNOWN_SYMBOLS_HEADER = 'unknown-symbols';

export const sourceNameSchema = z.string().min(1).max(80);

export const ratesResponseSchema = z.object({
	base: currencySchema,
	/** When the source published the rates, not when the backend fetched them. */
	asOf: timestampSchema,
	/** Units of each other currency per unit of `base`. */
	rates: z
		.record(currencySchema, z.number().positive())
		.refine((rates) => Object.keys(rates).length > 0, 'rates must not be empty'),
});

const priceQuoteSchema = z.object({
	/** The symbol exactly as it was requested. */
	symbol: z.string(),
	/** Major units of `currency` per share or coin. */
	price: z.number().positive(),
	currency: currencySchema,
	asOf: timestampSchema,
	source: sourceNameSchema,
});

export const pricesResponseSchema = z.array(priceQuoteSchema).max(MAX_SYMBOLS_PER_REQUEST);

export type RatesResponse = z.infer<typeof ratesResponseSchema>;
export type PriceQuote = z.infer<typeof priceQuoteSchema>;
export type SymbolType = 'stock' | 'crypto';

/** `ticker` is upper case and includes a stock's exchange, as in `VOD:LSE`. */
export type ParsedSymbol = { type: SymbolType | undefined; ticker: string };

export const SYMBOL_TYPES: readonly SymbolType[] = ['stock', 'crypto'];
const CRYPTO_TICKER_PATTERN = /^[a-z\d][a-z\d.-]{0,19}$/i;
const STOCK_TICKER_PATTERN = /^[a-z\d][a-z\d.-]{0,19}(:[a-z\d]{1,11})?$/i;

/** Returns the symbol to request: `crypto:BTC`, `stock:AAPL` or `stock:VOD:LSE`. */
export function formatSymbol(type: SymbolType, ticker: string): string {
	return `${type}:${ticker}`;
}

/** Parses `[type:]ticker[:exchange]` in any letter case; returns undefined if it is malformed. */
export function parseSymbol(symbol: string): ParsedSymbol | undefined {
	const type = SYMBOL_TYPES.find((candidate) => symbol.toLowerCase().startsWith(`${candidate}:`));
	const ticker = type ? symbol.slice(type.length + 1) : symbol;
	const pattern = type === 'crypto' ? CRYPTO_TICKER_PATTERN : STOCK_TICKER_PATTERN;
	return pattern.test(ticker) ? { type, ticker: ticker.toUpperCase() } : undefined;
}
