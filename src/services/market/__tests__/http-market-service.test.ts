import { startBackend, startHttpServer } from '../../../../test/backend/backend-fixture';
import { createHttpMarketService } from '../http-market-service';

const AS_OF = '2025-01-10T09:15:00Z';
const RATES = { base: 'EUR', asOf: AS_OF, rates: { USD: 1.08 } };
const QUOTE = {
	symbol: 'BTC',
	price: 64210.5,
	currency: 'USD',
	asOf: AS_OF,
	source: 'ExampleFeed',
};

async function connectToBackend() {
	const { server, market } = await startBackend({ UPSTREAM_TIMEOUT_MS: '1000' });
	const backendUrl = await server.listen({ host: '127.0.0.1', port: 0 });
	return { market, service: createHttpMarketService(backendUrl) };
}

async function connectToFixedBody(body: unknown) {
	const origin = await startHttpServer((_request, response) =>
		response.end(JSON.stringify(body))
	);
	return createHttpMarketService(origin);
}

describe('against the real backend', () => {
	it('fetches rates', async () => {
		const { service } = await connectToBackend();

		expect(await service.fetchRates('EUR')).toMatchObject({
			base: 'EUR',
			rates: { USD: 1.08 },
		});
	});

	it('fetches prices', async () => {
		const { service } = await connectToBackend();

		const { quotes } = await service.fetchPrices(['stock:VOD:LSE', 'crypto:BTC']);

		expect(quotes).toMatchObject([
			{ symbol: 'stock:VOD:LSE', price: 2.5, currency: 'GBP' },
			{ symbol: 'crypto:BTC', price: 64210.5, currency: 'USD' },
		]);
	});

	it('distinguishes an unknown symbol from one whose source is down', async () => {
		const { service, market } = await connectToBackend();
		market.modes.crypto = 'unavailable';

		const result = await service.fetchPrices(['stock:NOPE', 'crypto:BTC']);

		expect(result).toEqual({ quotes: [], unknownSymbols: ['stock:NOPE'] });
	});

	it('reports a malformed symbol as unknown and prices the rest', async () => {
		const { service } = await connectToBackend();

		const result = await service.fetchPrices(['stock:A,B', 'stock:AAPL']);

		expect(result).toMatchObject({
			quotes: [{ symbol: 'stock:AAPL' }],
			unknownSymbols: ['stock:A,B'],
		});
	});

	it('splits more than 100 symbols across requests', async () => {
		const { service } = await connectToBackend();
		const unknownSymbols = Array.from({ length: 150 }, (_, index) => `stock:T${index}`);

		const result = await service.fetchPrices([...unknownSymbols, 'stock:AAPL']);

		expect(result).toMatchObject({ quotes: [{ symbol: 'stock:AAPL' }], unknownSymbols });
	});

	describe.each(['unavailable', 'hang'] as const)('in source mode %s', (mode) => {
		it('rejects fetchRates', async () => {
			const { service, market } = await connectToBackend();
			market.modes.rates = mode;

			await expect(service.fetchRates('EUR')).rejects.toMatchObject({ status: 503 });
		});

		it('rejects fetchPrices', async () => {
			const { service, market } = await connectToBackend();
			market.modes.stock = mode;

			await expect(service.fetchPrices(['stock:AAPL'])).rejects.toMatchObject({
				status: 503,
			});
		});
	});
});

describe('against a faulty backend', () => {
	it('times out when the backend hangs', async () => {
		const service = createHttpMarketService(await startHttpServer(jest.fn()), 100);

		await expect(service.fetchRates('EUR')).rejects.toThrow('timeout');
	});

	it.each([
		['a text body', 'Sign in to use this network', 'expected object'],
		['no rates', { ...RATES, rates: {} }, 'rates must not be empty'],
		['a zero rate', { ...RATES, rates: { USD: 0 } }, 'Too small'],
		['another base', { ...RATES, base: 'GBP' }, 'Expected rates for base EUR'],
		['an oversized body', { ...RATES, padding: ' '.repeat(70_000) }, 'maxContentLength'],
	])('rejects a rates response with %s', async (_name, body, message) => {
		const service = await connectToFixedBody(body);

		await expect(service.fetchRates('EUR')).rejects.toThrow(message);
	});

	it('rejects a zero price', async () => {
		const service = await connectToFixedBody([{ ...QUOTE, price: 0 }]);

		await expect(service.fetchPrices(['BTC'])).rejects.toThrow('Too small');
	});
});

describe('without a backend', () => {
	it.each([undefined, ''])('rejects when backendUrl is %j', async (backendUrl) => {
		await expect(createHttpMarketService(backendUrl).fetchRates('EUR')).rejects.toThrow(
			'backendUrl is not set'
		);
	});
});
