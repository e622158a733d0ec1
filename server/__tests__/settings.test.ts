import { readFileSync } from 'node:fs';

import { parse } from 'dotenv';

import { parseSettings } from '../settings';

describe('parseSettings', () => {
	it('defaults to loopback, no trusted proxy and no outside service', () => {
		expect(parseSettings({})).toMatchObject({
			host: '127.0.0.1',
			trustedProxies: [],
			rateSource: undefined,
			priceSources: { crypto: undefined, stock: undefined },
			relay: undefined,
		});
	});

	it('reads .env.example as the defaults', () => {
		expect(parseSettings(parse(readFileSync('.env.example')))).toEqual(parseSettings({}));
	});

	it('reads a price source', () => {
		const settings = parseSettings({ STOCKS_URL: 'https://example.com/', STOCKS_KEY: 'key' });

		expect(settings.priceSources.stock).toEqual({
			origin: 'https://example.com',
			apiKey: 'key',
			name: 'Twelve Data',
			timeoutMs: 5000,
		});
	});

	it('reads a list of trusted proxies', () => {
		const settings = parseSettings({ TRUSTED_PROXIES: 'loopback, 10.0.0.0/8,::1' });

		expect(settings.trustedProxies).toEqual(['loopback', '10.0.0.0/8', '::1']);
	});

	it.each([
		['PORT', 'http'],
		['PORT', '65536'],
		['HOST', 'http://localhost'],
		['RATES_URL', 'example.com'],
		['RATES_URL', 'ftp://example.com'],
		['RATES_URL', 'https://example.com/v2'],
		['CRYPTO_URL', 'https://example.com?key=value'],
		['STOCKS_URL', 'https://user:password@example.com'],
		['STOCKS_NAME', 'x'.repeat(81)],
		['TRUSTED_PROXIES', 'true'],
		['RATE_LIMIT_PER_MINUTE', '0'],
		['UPSTREAM_TIMEOUT_MS', '60000'],
		['LOG_LEVEL', 'verbose'],
	])('refuses %s=%s by name', (name, value) => {
		expect(() => parseSettings({ [name]: value })).toThrow(name);
	});

	it('does not quote an invalid key', () => {
		expect(() => parseSettings({ STOCKS_KEY: 'apikey secret' })).toThrow(
			expect.objectContaining({ message: expect.not.stringContaining('secret') })
		);
	});
});
