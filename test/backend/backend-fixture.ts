/** Servers for backend tests. Each listens on loopback and is closed after the test. */
import { once } from 'node:events';
import { createServer as createHttpServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createMarketState } from '../../dev/backend/market/market-state';
import { startStandInServer } from '../../dev/backend/start-stand-in-server';
import { createServer } from '../../server/create-server';
import { type Environment, parseSettings } from '../../server/settings';

const closeCallbacks: (() => unknown)[] = [];

afterEach(async () => {
	jest.restoreAllMocks();
	await Promise.all(closeCallbacks.splice(0).map((close) => close()));
});

/** Moves `Date.now` forward and holds it there; timers keep running in real time. */
export function advanceClock(durationMs: number) {
	const time = Date.now() + durationMs;
	jest.spyOn(Date, 'now').mockReturnValue(time);
}

export async function startSources() {
	const market = createMarketState();
	const standIn = await startStandInServer(0, { state: market });
	closeCallbacks.push(standIn.close);
	return { market, origin: standIn.url };
}

/** Starts the real backend against fresh stand-in sources. */
export async function startBackend(environment: Environment = {}) {
	const { market, origin } = await startSources();
	const settings = parseSettings({
		RATES_URL: origin,
		CRYPTO_URL: origin,
		STOCKS_URL: origin,
		...environment,
	});
	const logLines: string[] = [];
	const server = await createServer(settings, { write: (line) => logLines.push(line) });
	closeCallbacks.push(() => server.close());
	return { server, market, logLines };
}

/** Starts a server for a response that no stand-in gives, and returns its origin. */
export async function startHttpServer(listener: RequestListener) {
	const server = createHttpServer(listener).listen(0, '127.0.0.1');
	closeCallbacks.push(() => server.close().closeAllConnections());
	await once(server, 'listening');
	return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
