import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';

import { handleError, sendError } from './error-response';
import { logSerializers, RedactingLogController } from './logging';
import { priceRoutes } from './prices/routes';
import { rateRoutes } from './rates/routes';
import { relayRoutes } from './relay/routes';
import type { Settings } from './settings';

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 15_000;
const MAX_TRACKED_CLIENTS = 50_000;

type LogStream = { write(line: string): void };

/** Otherwise a connection that is busy when `close` starts would stay open for its keep-alive. */
function closeConnectionsOnShutdown(server: FastifyInstance): void {
	let isClosing = false;
	server.addHook('preClose', async () => {
		isClosing = true;
	});
	server.addHook('onSend', (_request, reply, _payload, done) => {
		if (isClosing) reply.header('connection', 'close');
		done();
	});
}

/** Returns a server with empty caches that is not yet listening. Logs go to stdout by default. */
export async function createServer(
	settings: Settings,
	logStream?: LogStream
): Promise<FastifyInstance> {
	const server = Fastify({
		logger: { level: settings.logLevel, serializers: logSerializers, stream: logStream },
		logController: new RedactingLogController(),
		// X-Forwarded-For identifies the client only if the request came through a listed proxy.
		trustProxy: settings.trustedProxies.length > 0 ? settings.trustedProxies : false,
		bodyLimit: MAX_BODY_BYTES,
		requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
	});
	closeConnectionsOnShutdown(server);
	server.setErrorHandler(handleError);

	await server.register(rateLimit, {
		max: settings.rateLimitPerMinute,
		timeWindow: '1 minute',
		cache: MAX_TRACKED_CLIENTS,
		// The app does not read these headers, so only a 429 response includes them.
		addHeadersOnExceeding: {
			'x-ratelimit-limit': false,
			'x-ratelimit-remaining': false,
			'x-ratelimit-reset': false,
		},
	});
	server.setNotFoundHandler({ preHandler: server.rateLimit() }, (_request, reply) =>
		sendError(reply, 404, 'Route not found')
	);

	server.get('/health', { config: { rateLimit: false } }, async () => ({ status: 'ok' }));
	await server.register(rateRoutes, { source: settings.rateSource });
	await server.register(priceRoutes, { sources: settings.priceSources });
	await server.register(relayRoutes, { settings: settings.relay });
	return server;
}
