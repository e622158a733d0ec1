import { UNKNOWN_SYMBOLS_HEADER } from '@/core/market/contract';
import { createHttpMarketService } from '@/services/market/http-market-service';
import type { MarketService } from '@/services/market/market-service';

import { type ControlClient, createControlClient } from '../control-client';
import { type DevBackend, startDevBackend } from '../start-dev-backend';

let backend: DevBackend;
let control: ControlClient;
let service: MarketService;

beforeEach(async () => {
	backend = await startDevBackend({ backendPort: 0, standInPort: 0 });
	control = createControlClient(backend.standInUrl);
	service = createHttpMarketService(backend.backendUrl);
});
afterEach(() => backend.close());

describe('the control API, with warm caches', () => {
	beforeEach(() => Promise.all([service.fetchRates('EUR'), service.fetchPrices(['stock:AAPL'])]));

	it('shows a new rate at once', async () => {
		await control.setRate('USD', 1.25);

		expect((await service.fetchRates('EUR')).rates.USD).toBe(1.25);
	});

	it.each(['stock:AAPL', 'stock:NEW', 'crypto:NEW'])(
		'shows a new price for %s at once',
		async (symbol) => {
			await control.setPrice(symbol, 12.5);

			expect((await service.fetchPrices([symbol])).quotes).toMatchObject([{ price: 12.5 }]);
		}
	);

	it('shows a new publication time at once', async () => {
		const asOf = '2027-06-01T09:00:00.000Z';

		await control.setPublicationTime(asOf);

		expect((await service.fetchPrices(['stock:AAPL'])).quotes).toMatchObject([{ asOf }]);
	});

	it('shows an outage at once', async () => {
		await control.setMode('unavailable');

		await expect(service.fetchRates('EUR')).rejects.toMatchObject({ status: 503 });
	});

	it('reports the current mode', async () => {
		await control.setMode('hang');

		expect(await control.getMode()).toBe('hang');
	});

	it('refuses a symbol without a type', async () => {
		await expect(control.setPrice('AAPL', 1)).rejects.toMatchObject({ status: 400 });
	});
});

describe('CORS', () => {
	async function fetchHeaders(origin: string) {
		return (await fetch(`${backend.backendUrl}/prices?symbols=AAPL`, { headers: { origin } }))
			.headers;
	}

	it('exposes the unknown-symbols header to a loopback origin', async () => {
		const headers = await fetchHeaders('http://localhost:8081');

		expect(headers.get('access-control-allow-origin')).toBe('http://localhost:8081');
		expect(headers.get('access-control-expose-headers')).toContain(UNKNOWN_SYMBOLS_HEADER);
	});

	it('allows no other origin', async () => {
		const headers = await fetchHeaders('http://localhost.example.com');

		expect(headers.has('access-control-allow-origin')).toBe(false);
	});
});
