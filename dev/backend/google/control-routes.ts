/** Routes that Google does not have: fault switches, and a stand-in for the system browser. */
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import type { Accounts } from './accounts';
import { GOOGLE_FAULTS, SINGLE_REQUEST_FAULTS } from './faults';

const MAX_REDIRECT_COUNT = 3;

const loopbackUrlSchema = z.url({ protocol: /^http$/, hostname: /^(localhost|127\.0\.0\.1)$/ });
const authSessionSchema = z.object({ url: z.string(), appLink: z.string() });
const faultSchema = z.object({ fault: z.enum([...GOOGLE_FAULTS, ...SINGLE_REQUEST_FAULTS]) });

type AccountRoute = { Params: { name: string } };

/** A web page cannot observe a redirect to a custom scheme, so the redirects are followed here. */
async function followRedirects(
	startUrl: string,
	appLink: string,
	accountName: string
): Promise<string> {
	let url = startUrl;
	for (let count = 0; count < MAX_REDIRECT_COUNT; count++) {
		const response = await fetch(loopbackUrlSchema.parse(url), {
			redirect: 'manual',
			headers: { 'x-signed-in-account': accountName },
		});
		url = response.headers.get('location') ?? '';
		if (url.startsWith(appLink)) return url;
	}
	throw new Error(`Sign-in did not reach ${appLink} within ${MAX_REDIRECT_COUNT} redirects`);
}

export async function controlRoutes(
	app: FastifyInstance,
	{ accounts }: { accounts: Accounts }
): Promise<void> {
	app.get<AccountRoute>('/accounts/:name', (request) => {
		const { fault, files } = accounts.getByName(request.params.name);
		return { fault, fileNames: files.map(({ name }) => name) };
	});

	app.put<AccountRoute>('/accounts/:name/fault', (request, reply) => {
		accounts.getByName(request.params.name).fault = faultSchema.parse(request.body).fault;
		return reply.code(204).send();
	});

	app.delete<AccountRoute>('/accounts/:name/access-tokens', (request, reply) => {
		accounts.getByName(request.params.name).accessTokens.clear();
		return reply.code(204).send();
	});

	app.delete<AccountRoute>('/accounts/:name/grants', (request, reply) => {
		const account = accounts.getByName(request.params.name);
		account.accessTokens.clear();
		account.refreshTokens.clear();
		return reply.code(204).send();
	});

	app.post<AccountRoute>('/accounts/:name/auth-sessions', async (request) => {
		const { url, appLink } = authSessionSchema.parse(request.body);
		return { url: await followRedirects(url, appLink, request.params.name) };
	});
}
