import { startHttpServer, startSources } from '../../../test/backend/backend-fixture';
import { UpstreamError } from '../../upstream/upstream-error';
import { createCryptoSource, getApiKeyHeaderName } from '../crypto-source';

function createSource(origin: string, apiKey?: string) {
	return createCryptoSource({ origin, timeoutMs: 5000, name: 'Coins', apiKey });
}

describe('the crypto adapter', () => {
	it('reads the price and its time', async () => {
		const { market, origin } = await startSources();
		market.publicationTime = Date.parse('2025-01-10T09:15:00Z');

		const { lookups } = await createSource(origin).fetchBatch(['BTC']);

		expect(lookups.get('BTC')).toEqual({
			status: 'priced',
			quote: {
				price: 64210.5,
				currency: 'USD',
				asOf: '2025-01-10T09:15:00.000Z',
				source: 'Coins',
			},
		});
	});

	it.each(['NOPE', 'CONSTRUCTOR'])('reports the omitted ticker %s as unknown', async (ticker) => {
		const { origin } = await startSources();

		const { lookups } = await createSource(origin).fetchBatch([ticker, 'BTC']);

		expect(Object.fromEntries(lookups)).toMatchObject({
			[ticker]: { status: 'unknown' },
			BTC: { status: 'priced' },
		});
	});

	it.each([0, -1, NaN])('reports a price of %d as unavailable', async (price) => {
		const { market, origin } = await startSources();
		market.coins.set('BTC', { price });

		const { lookups } = await createSource(origin).fetchBatch(['BTC']);

		expect(lookups.get('BTC')).toEqual({ status: 'unavailable' });
	});

	it.each([
		['throttled', 'status', 429],
		['throttled', 'body', 429],
		['unauthorized', 'status', 401],
		['unavailable', 'status', 503],
	] as const)(
		'rejects in mode %s with the error in the %s',
		async (mode, location, errorCode) => {
			const { market, origin } = await startSources();
			market.modes.crypto = mode;
			market.errorLocation = location;

			await expect(createSource(origin).fetchBatch(['BTC'])).rejects.toMatchObject({
				errorCode,
			});
		}
	);

	it.each(['', '<h1>Down</h1>', '[]', '{"error":"invalid request"}'])(
		'rejects the body %j instead of reporting every coin as unknown',
		async (body) => {
			const origin = await startHttpServer((_request, response) => response.end(body));

			await expect(createSource(origin).fetchBatch(['BTC'])).rejects.toThrow(UpstreamError);
		}
	);

	it.each(['demo-key', undefined])('sends the key header as %s', async (apiKey) => {
		const { market, origin } = await startSources();

		await createSource(origin, apiKey).fetchBatch(['BTC']);

		expect(market.requests.crypto[0]!.headers['x-cg-demo-api-key']).toBe(apiKey);
	});

	it('selects the paid key header for a paid host', () => {
		expect(getApiKeyHeaderName('https://pro-api.example.com')).toBe('x-cg-pro-api-key');
	});
});
