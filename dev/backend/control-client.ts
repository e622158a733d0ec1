/** Controls the stand-in market sources. Imports nothing from Node, so the dev panel can use it. */
import axios from 'axios';

export const MARKET_MODES = ['healthy', 'unavailable', 'hang'] as const;
export type MarketMode = (typeof MARKET_MODES)[number];

/** When a setter resolves, the backend's caches are empty and its next response shows the change. */
export type ControlClient = {
	getMode(): Promise<MarketMode>;
	setMode(mode: MarketMode): Promise<void>;
	setRate(currency: string, unitsPerEuro: number): Promise<void>;
	/** `symbol` has its type, as in `stock:AAPL`. `price` is in the listing's unit, such as pence. */
	setPrice(symbol: string, price: number): Promise<void>;
	/** Dates every rate and price at the ISO `timestamp` instead of the current time. */
	setPublicationTime(timestamp: string): Promise<void>;
};

export function createControlClient(standInUrl: string): ControlClient {
	const client = axios.create({ baseURL: `${standInUrl}/control`, timeout: 10_000 });
	return {
		getMode: async () => (await client.get<{ mode: MarketMode }>('/mode')).data.mode,
		setMode: (mode) => client.put('/mode', { mode }),
		setRate: (currency, unitsPerEuro) => client.put('/rate', { currency, unitsPerEuro }),
		setPrice: (symbol, price) => client.put('/price', { symbol, price }),
		setPublicationTime: (timestamp) => client.put('/publication-time', { timestamp }),
	};
}
