import { createBackoff } from '../../upstream/backoff';
import { UpstreamError } from '../../upstream/upstream-error';
import { createPriceCache, MAX_CACHED_TICKERS, PRICE_TTL_MS } from '../price-cache';
import type { PriceBatch, PriceLookup } from '../price-source';

const PRICED: PriceLookup = {
	status: 'priced',
	quote: { price: 200, currency: 'USD', asOf: '2025-01-10T09:15:00.000Z', source: 'Stocks' },
};
const THROTTLE_ERROR = new UpstreamError('HTTP 429', 429);

function createCache() {
	const fetchBatch = jest.fn(async (tickers: readonly string[]): Promise<PriceBatch> => ({
		lookups: new Map(tickers.map((ticker) => [ticker, PRICED])),
	}));
	const source = { fetchBatch, canJoinBatch: () => true };
	return { fetchBatch, cache: createPriceCache(source, createBackoff({ warn: jest.fn() })) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the price cache', () => {
	it('fetches each ticker of overlapping concurrent requests once', async () => {
		const { cache, fetchBatch } = createCache();

		await Promise.all([
			cache.refreshTickers(['A', 'B', 'A']),
			cache.refreshTickers(['B', 'C']),
		]);

		expect(fetchBatch.mock.calls).toEqual([[['A', 'B']], [['C']]]);
	});

	it('expires each ticker on its own', async () => {
		const { cache, fetchBatch } = createCache();
		await cache.refreshTickers(['A']);
		jest.advanceTimersByTime(1);
		await cache.refreshTickers(['B']);
		jest.advanceTimersByTime(PRICE_TTL_MS - 1);

		await cache.refreshTickers(['A', 'B']);

		expect(fetchBatch).toHaveBeenLastCalledWith(['A']);
	});

	describe.each(['unknown', 'unavailable'] as const)('when a lookup is %s', (status) => {
		it('caches the lookup', async () => {
			const { cache, fetchBatch } = createCache();
			fetchBatch.mockResolvedValue({ lookups: new Map([['A', { status }]]) });

			await cache.refreshTickers(['A']);
			await cache.refreshTickers(['A']);

			expect(fetchBatch).toHaveBeenCalledTimes(1);
		});

		it('keeps the last good price', async () => {
			const { cache, fetchBatch } = createCache();
			await cache.refreshTickers(['A']);
			fetchBatch.mockResolvedValue({ lookups: new Map([['A', { status }]]) });
			jest.advanceTimersByTime(PRICE_TTL_MS);

			await cache.refreshTickers(['A']);

			expect(cache.getLookup('A')).toEqual(PRICED);
		});
	});

	it('keeps the last good price when the source fails', async () => {
		const { cache, fetchBatch } = createCache();
		await cache.refreshTickers(['A']);
		fetchBatch.mockRejectedValue(new UpstreamError('HTTP 503', 503));
		jest.advanceTimersByTime(PRICE_TTL_MS);

		await cache.refreshTickers(['A']);

		expect(cache.getLookup('A')).toEqual(PRICED);
	});

	it('fetches no other ticker after a partly throttled batch', async () => {
		const { cache, fetchBatch } = createCache();
		fetchBatch.mockResolvedValue({ lookups: new Map([['A', PRICED]]), error: THROTTLE_ERROR });

		await cache.refreshTickers(['A', 'B']);
		await cache.refreshTickers(['C']);

		expect(fetchBatch).toHaveBeenCalledTimes(1);
	});

	it('fetches a throttled ticker again after the backoff', async () => {
		const { cache, fetchBatch } = createCache();
		fetchBatch.mockRejectedValueOnce(THROTTLE_ERROR);
		await cache.refreshTickers(['A']);
		jest.advanceTimersByTime(60_000);

		await cache.refreshTickers(['A']);

		expect(cache.getLookup('A')).toEqual(PRICED);
	});

	it('evicts the least recently used ticker when it is full', async () => {
		const { cache } = createCache();
		await cache.refreshTickers(['A']);

		await cache.refreshTickers(
			Array.from({ length: MAX_CACHED_TICKERS }, (_, index) => `T${index}`)
		);

		expect(cache.getLookup('A')).toEqual({ status: 'unavailable' });
	});
});
