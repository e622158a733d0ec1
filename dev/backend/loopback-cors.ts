import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { UNKNOWN_SYMBOLS_HEADER } from '@/core/market/contract';

/** Only the browser preview needs CORS; phones do not, so the shipped server has none. */
export async function allowLoopbackOrigins(server: FastifyInstance): Promise<void> {
	await server.register(cors, {
		origin: /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/,
		methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
		exposedHeaders: [UNKNOWN_SYMBOLS_HEADER, 'location', 'range'],
	});
}
