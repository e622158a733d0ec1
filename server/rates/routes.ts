import type { FastifyPluginAsync } from 'fastify';
import * as z from 'zod';

import { CURRENCIES } from '@/core/currencies';

import { sendError } from '../error-response';
import { createBackoff } from '../upstream/backoff';
import type { UpstreamSettings } from '../upstream/upstream-client';
import { createRateCache } from './rate-cache';
import { fetchRateTable } from './rate-source';

const querySchema = z.object({ base: z.enum(CURRENCIES) });

type RateRoutesOptions = { source: UpstreamSettings | undefined };

export const rateRoutes: FastifyPluginAsync<RateRoutesOptions> = async (server, { source }) => {
	const log = server.log.child({ source: 'rates' });
	if (!source) log.warn('Source is disabled: its URL is not set');
	const cache = source && createRateCache(() => fetchRateTable(source), createBackoff(log));

	server.get('/rates', async (request, reply) => {
		const query = querySchema.safeParse(request.query);
		if (!query.success) {
			return sendError(reply, 400, 'base must be an ISO 4217 currency code, such as EUR');
		}
		const { base } = query.data;
		const body = await cache?.getResponseBody(base);
		if (!body) return sendError(reply, 503, `No rates are available for base ${base}`);
		return reply.type('application/json; charset=utf-8').send(body);
	});
};
