import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { createServer } from '../../server/create-server';
import { parseSettings } from '../../server/settings';
import { LOOPBACK_HOST } from './addresses';
import { getRelayEnvironment } from './google/client';
import { allowLoopbackOrigins } from './loopback-cors';
import { createMarketState } from './market/market-state';
import { startStandInServer } from './start-stand-in-server';

/** Port 0 selects any free port. */
type DevBackendPorts = { backendPort: number; standInPort: number };

export type DevBackend = { backendUrl: string; standInUrl: string; close(): Promise<void> };

async function createBackend(backendUrl: string, standInUrl: string): Promise<FastifyInstance> {
	const backend = await createServer(
		parseSettings({
			LOG_LEVEL: 'error',
			UPSTREAM_TIMEOUT_MS: '2000',
			RATE_LIMIT_PER_MINUTE: '10000',
			RATES_URL: standInUrl,
			CRYPTO_URL: standInUrl,
			CRYPTO_NAME: 'ExampleCoins',
			STOCKS_URL: standInUrl,
			STOCKS_NAME: 'ExampleFeed',
			...getRelayEnvironment({ googleUrl: `${standInUrl}/google`, publicUrl: backendUrl }),
		})
	);
	await allowLoopbackOrigins(backend);
	await backend.ready();
	return backend;
}

/**
 * Runs the real backend against the stand-ins. Each control change replaces the backend with a
 * new instance, whose caches are empty; the listener stays open, so no connection is dropped.
 */
export async function startDevBackend({
	backendPort,
	standInPort,
}: DevBackendPorts): Promise<DevBackend> {
	const listener = createHttpServer().listen(backendPort, LOOPBACK_HOST);
	await once(listener, 'listening');
	const backendUrl = `http://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`;

	let backend: FastifyInstance | undefined;
	listener.on('request', (request, response) => {
		if (backend) backend.routing(request, response);
		else response.writeHead(503).end();
	});

	async function replaceBackend(): Promise<void> {
		const previousBackend = backend;
		backend = await createBackend(backendUrl, standIn.url);
		await previousBackend?.close();
	}

	const state = createMarketState();
	const standIn = await startStandInServer(standInPort, { state, onChange: replaceBackend });
	await replaceBackend();

	return {
		backendUrl,
		standInUrl: standIn.url,
		async close() {
			listener.close().closeAllConnections();
			await Promise.all([once(listener, 'close'), standIn.close(), backend?.close()]);
		},
	};
}
