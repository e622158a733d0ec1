/** What the stand-in sources serve. All rates and prices are invented. */
import type { IncomingHttpHeaders } from 'node:http';

import type { Currency } from '@/core/money';

import type { MarketMode } from '../control-client';
import sampleRates from './sample-rates.json';

type SourceName = 'rates' | 'crypto' | 'stock';
export type SourceMode = MarketMode | 'throttled' | 'unauthorized' | 'empty' | 'malformed';

type StockListing = { exchange: string; currency: string; price: number; needsPaidPlan?: boolean };

export type MarketState = {
	modes: Record<SourceName, SourceMode>;
	/** Where a price source reports an error: HTTP status, body under 200, or last batch entry. */
	errorLocation: 'status' | 'body' | 'entry';
	/** Whether the keys of a stock batch keep their exchange, as in `VOD:LSE`. */
	keepsExchangeInKeys: boolean;
	/** The time of every rate and price, in Unix milliseconds; the current time if undefined. */
	publicationTime: number | undefined;
	unitsPerEuro: Map<Currency, number>;
	coins: Map<string, { price: number }>;
	stocks: Map<string, StockListing>;
	requests: Record<SourceName, { query: unknown; headers: IncomingHttpHeaders }[]>;
};

export function createMarketState(): MarketState {
	return {
		modes: { rates: 'healthy', crypto: 'healthy', stock: 'healthy' },
		errorLocation: 'status',
		keepsExchangeInKeys: true,
		publicationTime: undefined,
		unitsPerEuro: new Map(Object.entries(sampleRates)),
		coins: new Map([
			['ADA', { price: 0.4512 }],
			['BTC', { price: 64210.5 }],
			['DOGE', { price: 0.1234 }],
			['ETH', { price: 3200 }],
			['SHIB', { price: 0.00001234 }],
			['SOL', { price: 145.25 }],
			['USDC', { price: 0.9999 }],
			['XRP', { price: 2.15 }],
		]),
		stocks: new Map<string, StockListing>([
			['AAPL', { exchange: 'NASDAQ', currency: 'USD', price: 200 }],
			['ASML:EURONEXT', { exchange: 'Euronext', currency: 'EUR', price: 680.4 }],
			// An ETF that shares its ticker with the coin.
			['BTC', { exchange: 'NYSE', currency: 'USD', price: 28.45 }],
			['MSFT', { exchange: 'NASDAQ', currency: 'USD', price: 425.5 }],
			['NVDA', { exchange: 'NASDAQ', currency: 'USD', price: 138.25 }],
			[
				'PETR4:BVMF',
				{ exchange: 'Bovespa', currency: 'BRL', price: 36.9, needsPaidPlan: true },
			],
			['SAP:XETR', { exchange: 'XETR', currency: 'EUR', price: 232.1 }],
			['SPY', { exchange: 'NYSE', currency: 'USD', price: 590.12 }],
			['TSLA', { exchange: 'NASDAQ', currency: 'USD', price: 310.8 }],
			['VOD', { exchange: 'NASDAQ', currency: 'USD', price: 10.4 }],
			['VOD:LSE', { exchange: 'LSE', currency: 'GBp', price: 250 }],
			['VOO', { exchange: 'NYSE', currency: 'USD', price: 542.3 }],
			['VWCE:XETR', { exchange: 'XETR', currency: 'EUR', price: 132.5 }],
		]),
		requests: { rates: [], crypto: [], stock: [] },
	};
}

export function getPublicationSeconds(state: MarketState): number {
	return Math.floor((state.publicationTime ?? Date.now()) / 1000);
}
