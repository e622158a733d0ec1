import { startHttpServer, startSources } from '../../../test/backend/backend-fixture';
import { createStockSource } from '../stock-source';

function createSource(origin: string, apiKey?: string) {
	return createStockSource({ origin, timeoutMs: 5000, name: 'Stocks', apiKey });
}

describe('the stock adapter', () => {
	it('reads the flat response for one ticker', async () => {
		const { market, origin } = await startSources();
		market.publicationTime = Date.parse('2025-01-10T09:15:00Z');

		const { lookups } = await createSource(origin).fetchBatch(['AAPL']);

		expect(lookups.get('AAPL')).toEqual({
			status: 'priced',
			quote: {
				price: 200,
				currency: 'USD',
				asOf: '2025-01-10T09:15:00.000Z',
				source: 'Stocks',
			},
		});
	});

	it.each([true, false])('reads a batch with keepsExchangeInKeys %s', async (keepsExchange) => {
		const { market, origin } = await startSources();
		market.keepsExchangeInKeys = keepsExchange;

		const { lookups } = await createSource(origin).fetchBatch(['AAPL', 'SAP:XETR']);

		expect(Object.fromEntries(lookups)).toMatchObject({
			AAPL: { quote: { price: 200 } },
			'SAP:XETR': { quote: { price: 232.1 } },
		});
	});

	it('uses timestamp when last_quote_at is absent', async () => {
		const body = JSON.stringify({ currency: 'USD', close: '200.00', timestamp: 1_736_467_200 });
		const origin = await startHttpServer((_request, response) => response.end(body));

		const { lookups } = await createSource(origin).fetchBatch(['AAPL']);

		expect(lookups.get('AAPL')).toMatchObject({ quote: { asOf: '2025-01-10T00:00:00.000Z' } });
	});

	it.each([
		['GBp', 0.811, 'GBP'],
		['GBX', 0.811, 'GBP'],
		['ZAc', 0.811, 'ZAR'],
		['ILA', 0.811, 'ILS'],
		['GBP', 81.1, 'GBP'],
		['USD', 81.1, 'USD'],
	])('reads 81.10 %s as %d %s', async (listingCurrency, price, currency) => {
		const { market, origin } = await startSources();
		market.stocks.set('VOD:LSE', { exchange: 'LSE', currency: listingCurrency, price: 81.1 });

		const { lookups } = await createSource(origin).fetchBatch(['VOD:LSE']);

		expect(lookups.get('VOD:LSE')).toMatchObject({ quote: { price, currency } });
	});

	it.each([
		[0, 'USD'],
		[-1, 'USD'],
		[NaN, 'USD'],
		[200, ''],
	])('reports a price of %d in currency %j as unavailable', async (price, currency) => {
		const { market, origin } = await startSources();
		market.stocks.set('AAPL', { exchange: 'NASDAQ', currency, price });

		const { lookups } = await createSource(origin).fetchBatch(['AAPL']);

		expect(lookups.get('AAPL')).toEqual({ status: 'unavailable' });
	});

	describe.each(['status', 'body'] as const)('with the error in the %s', (location) => {
		it.each(['NOPE', 'PETR4:BVMF'])(
			'reports the uncovered ticker %s as unknown',
			async (ticker) => {
				const { market, origin } = await startSources();
				market.errorLocation = location;

				const { lookups } = await createSource(origin).fetchBatch([ticker]);

				expect(lookups.get(ticker)).toEqual({ status: 'unknown' });
			}
		);

		it.each([
			['throttled', 429],
			['unauthorized', 401],
			['unavailable', 503],
		] as const)('rejects in mode %s', async (mode, errorCode) => {
			const { market, origin } = await startSources();
			market.modes.stock = mode;
			market.errorLocation = location;

			await expect(createSource(origin).fetchBatch(['AAPL'])).rejects.toMatchObject({
				errorCode,
			});
		});
	});

	it('prices the rest of a batch that has an unknown ticker', async () => {
		const { origin } = await startSources();

		const { lookups } = await createSource(origin).fetchBatch(['NOPE', 'AAPL']);

		expect(Object.fromEntries(lookups)).toMatchObject({
			NOPE: { status: 'unknown' },
			AAPL: { status: 'priced' },
		});
	});

	it('returns the prices and the error of a partly throttled batch', async () => {
		const { market, origin } = await startSources();
		market.modes.stock = 'throttled';
		market.errorLocation = 'entry';

		const { lookups, error } = await createSource(origin).fetchBatch(['AAPL', 'MSFT']);

		expect([...lookups.keys()]).toEqual(['AAPL']);
		expect(error?.errorCode).toBe(429);
	});

	it('rejects a plain HTTP 404 instead of reporting the ticker as unknown', async () => {
		const origin = await startHttpServer((_request, response) => response.writeHead(404).end());

		await expect(createSource(origin).fetchBatch(['AAPL'])).rejects.toThrow('HTTP 404');
	});

	it('rejects a body that is not JSON', async () => {
		const { market, origin } = await startSources();
		market.modes.stock = 'malformed';

		await expect(createSource(origin).fetchBatch(['AAPL'])).rejects.toThrow('Malformed');
	});

	it('sends the key in the Authorization header', async () => {
		const { market, origin } = await startSources();

		await createSource(origin, 'stock-key').fetchBatch(['AAPL']);

		expect(market.requests.stock[0]!.headers.authorization).toBe('apikey stock-key');
	});
});
