import type { FastifyInstance } from 'fastify';

import { advanceClock, startBackend } from '../../test/backend/backend-fixture';

const PROXY = '10.0.0.1';
const CLIENT = '203.0.113.1';
const OTHER_CLIENT = '203.0.113.2';
const ONE_REQUEST = { RATE_LIMIT_PER_MINUTE: '1' };

function injectRequest(server: FastifyInstance, remoteAddress: string, forwardedFor?: string) {
	const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
	return server.inject({ url: '/rates?base=EUR', remoteAddress, headers });
}

describe('the rate limit', () => {
	it('answers 429 with Retry-After past the limit', async () => {
		const { server } = await startBackend(ONE_REQUEST);
		await injectRequest(server, CLIENT);

		const response = await injectRequest(server, CLIENT);

		expect(response.statusCode).toBe(429);
		expect(response.headers).toHaveProperty('retry-after');
	});

	it('resets after a minute', async () => {
		const { server } = await startBackend(ONE_REQUEST);
		await injectRequest(server, CLIENT);
		advanceClock(60_000);

		expect((await injectRequest(server, CLIENT)).statusCode).toBe(200);
	});

	it.each([
		['/prices?symbols=AAPL', 429],
		['/relay/google/callback', 429],
		['/missing', 429],
		['/health', 200],
	])('answers a second request for %s with %d', async (url, expectedStatus) => {
		const { server } = await startBackend(ONE_REQUEST);
		await server.inject(url);

		expect((await server.inject(url)).statusCode).toBe(expectedStatus);
	});

	it('counts an IPv6 /64 as one client', async () => {
		const { server } = await startBackend(ONE_REQUEST);
		await injectRequest(server, '2001:db8::1');

		expect((await injectRequest(server, '2001:db8::2')).statusCode).toBe(429);
	});

	it.each([undefined, PROXY])(
		'ignores X-Forwarded-For from a direct client with TRUSTED_PROXIES %s',
		async (trustedProxies) => {
			const { server } = await startBackend({
				...ONE_REQUEST,
				TRUSTED_PROXIES: trustedProxies,
			});
			await injectRequest(server, CLIENT);

			expect((await injectRequest(server, CLIENT, OTHER_CLIENT)).statusCode).toBe(429);
		}
	);

	it('counts the clients of a trusted proxy separately', async () => {
		const { server } = await startBackend({ ...ONE_REQUEST, TRUSTED_PROXIES: PROXY });
		await injectRequest(server, PROXY, CLIENT);

		expect((await injectRequest(server, PROXY, OTHER_CLIENT)).statusCode).toBe(200);
	});

	it('ignores an address that a client prepends behind a trusted proxy', async () => {
		const { server } = await startBackend({ ...ONE_REQUEST, TRUSTED_PROXIES: PROXY });
		await injectRequest(server, PROXY, CLIENT);

		const response = await injectRequest(server, PROXY, `${OTHER_CLIENT}, ${CLIENT}`);

		expect(response.statusCode).toBe(429);
	});
});
