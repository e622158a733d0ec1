/**
 * The backup relay: the steps of Google's sign-in that need an HTTPS redirect or the client secret.
 * It keeps no state, and no record passes through it.
 */
import type { FastifyInstance, FastifyReply } from 'fastify';
import type * as z from 'zod';

import {
	authorizeQuerySchema,
	callbackQuerySchema,
	refreshRequestSchema,
	RELAY_PATHS,
	SIGN_IN_APP_LINK,
	tokenRequestSchema,
	type CallbackQuery,
} from '@/core/backup/relay-contract';

import {
	buildAuthorizationUrl,
	exchangeCode,
	refreshTokens,
	type GrantResult,
} from './google-oauth';
import type { RelaySettings } from './settings';

/** `warn` suppresses request logging, since the callback's URL holds the authorization code. */
const ROUTE_OPTIONS = { logLevel: 'warn', bodyLimit: 4096 } as const;

function redirectToApp(reply: FastifyReply, query: CallbackQuery): FastifyReply {
	return reply.redirect(`${SIGN_IN_APP_LINK}?${new URLSearchParams(query).toString()}`);
}

function sendInvalidRequest(reply: FastifyReply): FastifyReply {
	return reply.code(400).send({ error: 'invalid_request' });
}

export async function relayRoutes(
	app: FastifyInstance,
	{ settings }: { settings: RelaySettings | undefined }
): Promise<void> {
	app.addHook('onRequest', async (_request, reply) => {
		reply.headers({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' });
	});

	app.get(RELAY_PATHS.authorize, ROUTE_OPTIONS, (request, reply) => {
		const { data: query } = authorizeQuerySchema.safeParse(request.query);
		if (!query) return sendInvalidRequest(reply);
		if (!settings) return redirectToApp(reply, { state: query.state, error: 'not_configured' });
		return reply.redirect(buildAuthorizationUrl(settings, query));
	});

	app.get(RELAY_PATHS.callback, ROUTE_OPTIONS, (request, reply) => {
		const { data: query } = callbackQuerySchema.safeParse(request.query);
		return query ? redirectToApp(reply, query) : sendInvalidRequest(reply);
	});

	function addGrantRoute<Body>(
		path: string,
		bodySchema: z.ZodType<Body>,
		requestGrant: (settings: RelaySettings, body: Body) => Promise<GrantResult>
	): void {
		app.post(path, ROUTE_OPTIONS, async (request, reply) => {
			const { data: body } = bodySchema.safeParse(request.body);
			if (!body) return sendInvalidRequest(reply);
			if (!settings) return reply.code(503).send({ error: 'not_configured' });

			const result = await requestGrant(settings, body);
			switch (result.outcome) {
				case 'granted':
					return result.tokens;
				case 'invalidGrant':
					return reply.code(401).send({ error: 'invalid_grant' });
				case 'upstreamFailure':
					request.log.warn(
						{ upstreamStatus: result.upstreamStatus },
						'Token request failed'
					);
					return reply.code(502).send({ error: 'upstream_failure' });
			}
		});
	}

	addGrantRoute(RELAY_PATHS.token, tokenRequestSchema, exchangeCode);
	addGrantRoute(RELAY_PATHS.refresh, refreshRequestSchema, refreshTokens);
}
