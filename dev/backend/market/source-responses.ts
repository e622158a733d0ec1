/** Each source's response in its documented format, for the modes that produce JSON. */
import { getPublicationSeconds, type MarketState, type SourceMode } from './market-state';

export type SourceQuery = Record<string, string | undefined>;
type SourceResponse = { status: number; body: unknown };
type StockError = { status: 'error'; code: number; message: string };

const ERROR_MESSAGE = 'Simulated failure';
const ERROR_CODES: Partial<Record<SourceMode, number>> = {
	unauthorized: 401,
	throttled: 429,
	unavailable: 503,
};
const MAX_COINS_PER_REQUEST = 50;

function createErrorResponse(state: MarketState, code: number, body: unknown): SourceResponse {
	return { status: state.errorLocation === 'status' ? code : 200, body };
}

export function createRatesResponse(
	state: MarketState,
	{ base = 'EUR' }: SourceQuery
): SourceResponse {
	const unitsPerEuro = new Map(state.unitsPerEuro).set('EUR', 1);
	const baseUnits = unitsPerEuro.get(base);
	const errorCode = ERROR_CODES[state.modes.rates];
	if (errorCode || !baseUnits) {
		const status = errorCode ?? 422;
		return { status, body: { status, message: ERROR_MESSAGE } };
	}
	if (state.modes.rates === 'empty') return { status: 200, body: [] };

	const date = new Date(getPublicationSeconds(state) * 1000).toISOString().slice(0, 10);
	const body = [...unitsPerEuro].map(([quote, units]) => ({
		date,
		base,
		quote,
		// Like the real source, this leaves few significant digits for a base such as VND.
		rate: Number((units / baseUnits).toFixed(6)),
	}));
	return { status: 200, body };
}

export function createCryptoResponse(
	state: MarketState,
	{ symbols = '' }: SourceQuery
): SourceResponse {
	const tickers = symbols.split(',');
	const errorCode =
		tickers.length > MAX_COINS_PER_REQUEST ? 400 : ERROR_CODES[state.modes.crypto];
	if (errorCode) {
		const status = { error_code: errorCode, error_message: ERROR_MESSAGE };
		return createErrorResponse(state, errorCode, { status });
	}
	if (state.modes.crypto === 'empty') return { status: 200, body: {} };

	const body: Record<string, unknown> = {};
	for (const ticker of tickers) {
		const coin = state.coins.get(ticker.toUpperCase());
		if (!coin) continue;
		body[ticker.toLowerCase()] = {
			usd: coin.price,
			last_updated_at: getPublicationSeconds(state),
		};
	}
	return { status: 200, body };
}

function createStockError(code: number): StockError {
	return { status: 'error', code, message: ERROR_MESSAGE };
}

function getBareTicker(ticker: string): string {
	return ticker.split(':')[0] ?? ticker;
}

function createQuoteResponse(state: MarketState, ticker: string): SourceResponse {
	const listing = state.stocks.get(ticker);
	if (!listing) return createErrorResponse(state, 404, createStockError(404));
	if (listing.needsPaidPlan) return createErrorResponse(state, 403, createStockError(403));

	const quoteSeconds = getPublicationSeconds(state);
	const body = {
		symbol: getBareTicker(ticker),
		exchange: listing.exchange,
		currency: listing.currency,
		close: listing.price.toFixed(5),
		timestamp: quoteSeconds - 3600,
		last_quote_at: quoteSeconds,
	};
	return { status: 200, body };
}

export function createStockResponse(
	state: MarketState,
	{ symbol = '' }: SourceQuery
): SourceResponse {
	const tickers = symbol.split(',');
	const errorCode = ERROR_CODES[state.modes.stock];
	if (errorCode && (state.errorLocation !== 'entry' || tickers.length === 1)) {
		return createErrorResponse(state, errorCode, createStockError(errorCode));
	}
	if (state.modes.stock === 'empty') return { status: 200, body: {} };
	if (tickers.length === 1) return createQuoteResponse(state, symbol);

	const entries = tickers.map((ticker) => [
		state.keepsExchangeInKeys ? ticker : getBareTicker(ticker),
		errorCode && ticker === tickers.at(-1)
			? createStockError(errorCode)
			: createQuoteResponse(state, ticker).body,
	]);
	return { status: 200, body: Object.fromEntries(entries) };
}
