import type { FastifyPluginAsync } from 'fastify';

import type { MarketState } from './market-state';
import {
	createCryptoResponse,
	createRatesResponse,
	createStockResponse,
	type SourceQuery,
} from './source-responses';

const SOURCES = [
	{ name: 'rates', path: '/v2/rates', createResponse: createRatesResponse },
	{ name: 'crypto', path: '/api/v3/simple/price', createResponse: createCryptoResponse },
	{ name: 'stock', path: '/quote', createResponse: createStockResponse },
] as const;

export const sourceRoutes: FastifyPluginAsync<{ state: MarketState }> = async (
	server,
	{ state }
) => {
	for (const { name, path, createResponse } of SOURCES) {
		server.get<{ Querystring: SourceQuery }>(path, ({ query, headers }, reply) => {
			state.requests[name].push({ query, headers });
			if (state.modes[name] === 'hang') {
				reply.hijack();
			} else if (state.modes[name] === 'malformed') {
				reply.type('text/html').send('<h1>Down for maintenance</h1>');
			} else {
				const { status, body } = createResponse(state, query);
				reply.code(status).send(body);
			}
		});
	}
};
