import type { RequestListener } from 'node:http';

import { startHttpServer } from '../../../test/backend/backend-fixture';
import { sendUpstreamRequest } from '../upstream-client';

async function sendRequestTo(listener: RequestListener, timeoutMs = 5000) {
	const origin = await startHttpServer(listener);
	return sendUpstreamRequest({ origin, timeoutMs }, { path: '/', params: {} });
}

describe('sendUpstreamRequest', () => {
	it('times out a response that keeps sending bytes', async () => {
		const pendingResponse = sendRequestTo((_request, response) => {
			const interval = setInterval(() => response.write(' '), 10);
			response.on('close', () => clearInterval(interval));
		}, 200);

		await expect(pendingResponse).rejects.toThrow('Timed out after 200 ms');
	});

	it('rejects a body over one megabyte', async () => {
		const pendingResponse = sendRequestTo((_request, response) =>
			response.end(' '.repeat(2 ** 20 + 1))
		);

		await expect(pendingResponse).rejects.toThrow('ERR_BAD_RESPONSE');
	});

	it('names the code of a connection error', async () => {
		await expect(sendRequestTo((request) => request.socket.destroy())).rejects.toThrow(
			'ECONNRESET'
		);
	});

	it('does not follow a redirect', async () => {
		const { status } = await sendRequestTo((_request, response) =>
			response.writeHead(302, { location: '/other' }).end()
		);

		expect(status).toBe(302);
	});

	it.each([
		['120', 120_000],
		['later', 0],
	])('reads Retry-After %j as %d ms', async (header, expectedMs) => {
		const { retryAfterMs } = await sendRequestTo((_request, response) =>
			response.writeHead(429, { 'retry-after': header }).end()
		);

		expect(retryAfterMs).toBe(expectedMs);
	});
});
