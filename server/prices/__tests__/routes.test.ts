import { MAX_SYMBOLS_PER_REQUEST, UNKNOWN_SYMBOLS_HEADER } from '@/core/market/contract';

import { startBackend } from '../../../test/backend/backend-fixture';

function createCoinList(symbolCount: number) {
	return Array.from({ length: symbolCount }, (_, index) => `crypto:C${index}`).join(',');
}

describe('GET /prices', () => {
	it('prices AAPL as a stock and BTC as a coin', async () => {
		const { server, market } = await startBackend({
			STOCKS_NAME: 'Stocks',
			CRYPTO_NAME: 'Coins',
		});
		const asOf = '2025-01-10T09:15:00.000Z';
		market.publicationTime = Date.parse(asOf);

		const response = await server.inject('/prices?symbols=AAPL,BTC');

		expect(response.json()).toEqual([
			{ symbol: 'AAPL', price: 200, currency: 'USD', asOf, source: 'Stocks' },
			{ symbol: 'BTC', price: 64210.5, currency: 'USD', asOf, source: 'Coins' },
		]);
	});

	it('distinguishes a stock from a coin with the same ticker', async () => {
		const { server } = await startBackend();

		const response = await server.inject('/prices?symbols=stock:BTC,crypto:BTC');

		expect(response.json()).toMatchObject([{ price: 28.45 }, { price: 64210.5 }]);
	});

	it('distinguishes two listings of a ticker when batch keys omit the exchange', async () => {
		const { server, market } = await startBackend();
		market.keepsExchangeInKeys = false;

		const response = await server.inject('/prices?symbols=stock:VOD,stock:VOD:LSE');

		expect(response.json()).toMatchObject([
			{ price: 10.4, currency: 'USD' },
			{ price: 2.5, currency: 'GBP' },
		]);
	});

	it('repeats each distinct symbol as it was requested', async () => {
		const { server } = await startBackend();

		const response = await server.inject('/prices?symbols=aapl,stock:AAPL,aapl');

		expect(response.json()).toMatchObject([{ symbol: 'aapl' }, { symbol: 'stock:AAPL' }]);
	});

	it('lists unknown symbols in a header and prices the rest', async () => {
		const { server } = await startBackend();

		const response = await server.inject('/prices?symbols=stock:NOPE,AAPL,crypto:nope');

		expect(response.json()).toMatchObject([{ symbol: 'AAPL' }]);
		expect(response.headers[UNKNOWN_SYMBOLS_HEADER]).toBe('stock:NOPE,crypto:nope');
	});

	it('makes one call to each source', async () => {
		const { server, market } = await startBackend();

		await server.inject('/prices?symbols=AAPL,BTC,VOD:LSE,ETH');

		expect(market.requests).toMatchObject({
			stock: [{ query: { symbol: 'AAPL,VOD:LSE' } }],
			crypto: [{ query: { symbols: 'btc,eth' } }],
		});
	});

	it('splits 100 coins into two calls', async () => {
		const { server, market } = await startBackend();

		const response = await server.inject(`/prices?symbols=${createCoinList(100)}`);

		expect(response.headers[UNKNOWN_SYMBOLS_HEADER]).toBe(createCoinList(100));
		expect(market.requests.crypto).toHaveLength(2);
	});

	it.each(['unavailable', 'throttled', 'unauthorized', 'empty', 'malformed', 'hang'] as const)(
		'omits only the stocks in stock source mode %s',
		async (mode) => {
			const { server, market } = await startBackend({ UPSTREAM_TIMEOUT_MS: '1000' });
			market.modes.stock = mode;

			const response = await server.inject('/prices?symbols=AAPL,BTC');

			expect(response.json()).toMatchObject([{ symbol: 'BTC' }]);
			expect(response.headers).not.toHaveProperty(UNKNOWN_SYMBOLS_HEADER);
		}
	);

	it('does not price BTC as a stock when the crypto source is off', async () => {
		const { server } = await startBackend({ CRYPTO_URL: undefined });

		const response = await server.inject('/prices?symbols=AAPL,BTC');

		expect(response.json()).toMatchObject([{ symbol: 'AAPL' }]);
	});

	it('answers 503 when it has an answer for no symbol', async () => {
		const { server, market } = await startBackend();
		market.modes.stock = 'unavailable';

		expect((await server.inject('/prices?symbols=AAPL')).statusCode).toBe(503);
	});

	it.each([
		['no symbols parameter', '', 'one comma-separated list'],
		['a repeated parameter', 'symbols=AAPL&symbols=BTC', 'one comma-separated list'],
		['an empty symbol', 'symbols=AAPL,', 'each symbol must match'],
		['a malformed symbol', 'symbols=AAPL,A%0D%0AB', 'each symbol must match'],
		[
			'too many symbols',
			`symbols=${createCoinList(MAX_SYMBOLS_PER_REQUEST + 1)}`,
			'at most 100',
		],
	])('refuses %s without calling a source', async (_name, query, message) => {
		const { server, market } = await startBackend();

		const response = await server.inject(`/prices?${query}`);

		expect(response.statusCode).toBe(400);
		expect(response.json().message).toContain(message);
		expect(market.requests).toMatchObject({ stock: [], crypto: [] });
	});
});
