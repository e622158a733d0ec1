import { CURRENCIES } from '@/core/currencies';
import { ratesResponseSchema } from '@/core/market/contract';
import { convertMoney, Decimal } from '@/core/money';

import { advanceClock, startBackend } from '../../../test/backend/backend-fixture';
import { RATES_TTL_MS } from '../rate-cache';

const FAILURE_MODES = ['unavailable', 'throttled', 'empty', 'malformed', 'hang'] as const;
const SHORT_TIMEOUT = { UPSTREAM_TIMEOUT_MS: '1000' };

describe('GET /rates', () => {
	it('returns the base, the publication date and the rates', async () => {
		const { server, market } = await startBackend();
		market.unitsPerEuro = new Map([['USD', 1.08]]);
		market.publicationTime = Date.parse('2025-01-10T15:00:00Z');

		const response = await server.inject('/rates?base=EUR');

		expect(response.json()).toEqual({
			base: 'EUR',
			asOf: '2025-01-10T00:00:00.000Z',
			rates: { USD: 1.08 },
		});
	});

	it('satisfies the contract for every currency', async () => {
		const { server } = await startBackend({ RATE_LIMIT_PER_MINUTE: '1000' });

		for (const base of CURRENCIES) {
			const response = await server.inject(`/rates?base=${base}`);
			const { rates } = ratesResponseSchema.parse(response.json());
			expect(Object.keys(rates)).toHaveLength(CURRENCIES.length - 1);
		}
	});

	it.each([
		{ base: 'VND', unitsPerEuro: 30_111, amount: 30_111_000_000 },
		{ base: 'COP', unitsPerEuro: 4482.37, amount: 448_237_000_000 },
	])('converts a million euros in $base to the cent', async ({ base, unitsPerEuro, amount }) => {
		const { server, market } = await startBackend();
		market.unitsPerEuro.set(base, unitsPerEuro);

		const response = await server.inject(`/rates?base=${base}`);

		const rate = new Decimal(response.json().rates.EUR).toFixed();
		expect(convertMoney({ amount, currency: base }, rate, 'EUR')).toBe(100_000_000);
	});

	it.each(['', '?base=', '?base=XXX', '?base=EURO', '?base=EUR&base=USD'])(
		'refuses the query %j without calling the source',
		async (query) => {
			const { server, market } = await startBackend();

			const response = await server.inject(`/rates${query}`);

			expect(response.statusCode).toBe(400);
			expect(market.requests.rates).toEqual([]);
		}
	);

	it.each([0, -1, NaN])('omits a currency whose rate is %d', async (rate) => {
		const { server, market } = await startBackend();
		market.unitsPerEuro = new Map([
			['USD', rate],
			['GBP', 0.85],
		]);

		const response = await server.inject('/rates?base=EUR');

		expect(response.json().rates).toEqual({ GBP: 0.85 });
	});

	it('answers 503 for a base that the source does not cover', async () => {
		const { server, market } = await startBackend();
		market.unitsPerEuro.delete('VND');

		expect((await server.inject('/rates?base=VND')).statusCode).toBe(503);
	});

	it('answers 503 when RATES_URL is not set', async () => {
		const { server } = await startBackend({ RATES_URL: undefined });

		expect((await server.inject('/rates?base=EUR')).statusCode).toBe(503);
	});

	it.each(FAILURE_MODES)('answers 503 with an empty cache in source mode %s', async (mode) => {
		const { server, market } = await startBackend(SHORT_TIMEOUT);
		market.modes.rates = mode;

		expect((await server.inject('/rates?base=EUR')).statusCode).toBe(503);
	});
});

describe('the rate cache', () => {
	it('makes one upstream call for concurrent requests in different bases', async () => {
		const { server, market } = await startBackend();

		await Promise.all(
			CURRENCIES.slice(0, 20).map((base) => server.inject(`/rates?base=${base}`))
		);

		expect(market.requests.rates).toHaveLength(1);
	});

	it.each([
		{ elapsedMs: RATES_TTL_MS - 60_000, expectedRate: 1.08 },
		{ elapsedMs: RATES_TTL_MS, expectedRate: 1.2 },
	])('serves $expectedRate after $elapsedMs ms', async ({ elapsedMs, expectedRate }) => {
		const { server, market } = await startBackend();
		await server.inject('/rates?base=EUR');
		market.unitsPerEuro.set('USD', 1.2);
		advanceClock(elapsedMs);

		expect((await server.inject('/rates?base=EUR')).json().rates.USD).toBe(expectedRate);
	});

	it.each(FAILURE_MODES)('keeps the last good rates and asOf in source mode %s', async (mode) => {
		const { server, market } = await startBackend(SHORT_TIMEOUT);
		const lastGoodResponse = await server.inject('/rates?base=EUR');
		market.modes.rates = mode;
		advanceClock(72 * RATES_TTL_MS);

		const response = await server.inject('/rates?base=EUR');

		expect(response.statusCode).toBe(200);
		expect(response.body).toBe(lastGoodResponse.body);
	});

	it('keeps the last good rate of a currency that becomes zero', async () => {
		const { server, market } = await startBackend();
		await server.inject('/rates?base=EUR');
		market.unitsPerEuro.set('USD', 0).set('GBP', 0.9);
		advanceClock(RATES_TTL_MS);

		const response = await server.inject('/rates?base=EUR');

		expect(response.json().rates).toMatchObject({ USD: 1.08, GBP: 0.9 });
	});

	it('does not call a throttled source during the backoff', async () => {
		const { server, market } = await startBackend();
		market.modes.rates = 'throttled';

		await server.inject('/rates?base=EUR');
		await server.inject('/rates?base=EUR');

		expect(market.requests.rates).toHaveLength(1);
	});

	it('recovers once the backoff has elapsed', async () => {
		const { server, market } = await startBackend();
		market.modes.rates = 'unavailable';
		await server.inject('/rates?base=EUR');
		market.modes.rates = 'healthy';
		advanceClock(1000);

		expect((await server.inject('/rates?base=EUR')).statusCode).toBe(200);
	});
});
