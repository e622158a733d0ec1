import * as z from 'zod';

import { MAX_SYMBOLS_PER_REQUEST, parseSymbol, type SymbolType } from '@/core/market/contract';

/**
 * A symbol without a type is a coin if it is listed here, and a stock otherwise. Trying one source
 * after the other would price `BTC` as an ETF, or `AAPL` as a token during an outage.
 */
const MAJOR_COINS = new Set(
	'ADA AVAX BCH BNB BTC DOGE DOT ETH LINK LTC SHIB SOL TRX USDC USDT XLM XMR XRP'.split(' ')
);

/** `symbol` is the text as it was requested. */
export type RequestedSymbol = { symbol: string; type: SymbolType; ticker: string };

const symbolSchema = z.string().transform((symbol, context): RequestedSymbol => {
	const parsed = parseSymbol(symbol);
	if (!parsed) {
		context.addIssue('each symbol must match [type:]ticker[:exchange], such as stock:VOD:LSE');
		return z.NEVER;
	}
	const defaultType = MAJOR_COINS.has(parsed.ticker) ? 'crypto' : 'stock';
	return { symbol, type: parsed.type ?? defaultType, ticker: parsed.ticker };
});

export const symbolsQuerySchema = z.object({
	symbols: z
		.string('symbols must be one comma-separated list')
		.transform((list) => list.split(','))
		.refine(
			(symbols) => symbols.length <= MAX_SYMBOLS_PER_REQUEST,
			`symbols must have at most ${MAX_SYMBOLS_PER_REQUEST} entries`
		)
		.transform((symbols) => [...new Set(symbols)])
		.pipe(z.array(symbolSchema)),
});
