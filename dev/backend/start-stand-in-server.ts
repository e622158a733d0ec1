import Fastify from 'fastify';

import { LOOPBACK_HOST } from './addresses';
import { googleRoutes } from './google/routes';
import { allowLoopbackOrigins } from './loopback-cors';
import { type ControlOptions, controlRoutes } from './market/control-routes';
import { sourceRoutes } from './market/source-routes';

export type StandInServer = { url: string; close(): Promise<void> };

/** Serves every stand-in for an outside service, and the control API, on one loopback port. */
export async function startStandInServer(
	port: number,
	options: ControlOptions
): Promise<StandInServer> {
	// A request in `hang` mode never completes, so `close` must not wait for it.
	const server = Fastify({ forceCloseConnections: true });
	await allowLoopbackOrigins(server);
	await server.register(sourceRoutes, { state: options.state });
	await server.register(controlRoutes, { ...options, prefix: '/control' });
	await server.register(googleRoutes, { prefix: '/google' });
	const url = await server.listen({ host: LOOPBACK_HOST, port });
	return { url, close: () => server.close() };
}
