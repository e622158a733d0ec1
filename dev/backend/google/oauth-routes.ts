/** Google's authorization and token endpoints. Consent is given without showing a page. */
import { createHash, randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import type { Account, Accounts } from './accounts';
import { CLIENT_ID, CLIENT_SECRET } from './client';

const SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

const authorizationQuerySchema = z.object({
	client_id: z.literal(CLIENT_ID),
	redirect_uri: z.url(),
	response_type: z.literal('code'),
	scope: z.literal(SCOPE),
	state: z.string(),
	code_challenge: z.string(),
	code_challenge_method: z.literal('S256'),
	access_type: z.literal('offline'),
	prompt: z.literal('consent'),
});

type Authorization = { account: Account; codeChallenge: string; redirectUri: string };

function issueToken(tokens: Set<string>): string {
	const token = randomUUID();
	tokens.add(token);
	return token;
}

export async function oauthRoutes(
	app: FastifyInstance,
	{ accounts }: { accounts: Accounts }
): Promise<void> {
	const authorizationsByCode = new Map<string, Authorization>();

	app.addContentTypeParser(
		'application/x-www-form-urlencoded',
		{ parseAs: 'string' },
		(_request, body, done) => done(null, new URLSearchParams(body.toString()))
	);

	app.get('/o/oauth2/v2/auth', (request, reply) => {
		const { data: query } = authorizationQuerySchema.safeParse(request.query);
		if (!query) return reply.code(400).send({ error: 'invalid_request' });

		const account = accounts.getByName(String(request.headers['x-signed-in-account']));
		const target = new URL(query.redirect_uri);
		target.searchParams.set('state', query.state);
		if (account.fault === 'consentDenied') {
			target.searchParams.set('error', 'access_denied');
		} else {
			const code = `4/${randomUUID()}`;
			authorizationsByCode.set(code, {
				account,
				codeChallenge: query.code_challenge,
				redirectUri: query.redirect_uri,
			});
			target.searchParams.set('code', code);
			target.searchParams.set('scope', SCOPE);
		}
		return reply.redirect(target.href);
	});

	/** A code is valid once, with its own redirect URI and PKCE verifier. */
	function redeemCode(form: URLSearchParams): Account | undefined {
		const code = form.get('code') ?? '';
		const authorization = authorizationsByCode.get(code);
		authorizationsByCode.delete(code);
		const codeChallenge = createHash('sha256')
			.update(form.get('code_verifier') ?? '')
			.digest('base64url');
		const isValid =
			authorization?.codeChallenge === codeChallenge &&
			authorization.redirectUri === form.get('redirect_uri');
		return isValid ? authorization.account : undefined;
	}

	app.post<{ Body: URLSearchParams }>('/token', ({ body: form }, reply) => {
		if (form.get('client_id') !== CLIENT_ID || form.get('client_secret') !== CLIENT_SECRET) {
			return reply.code(401).send({ error: 'invalid_client' });
		}
		const isCodeGrant = form.get('grant_type') === 'authorization_code';
		const account = isCodeGrant
			? redeemCode(form)
			: accounts.findByToken('refreshTokens', form.get('refresh_token') ?? '');
		if (!account) return reply.code(400).send({ error: 'invalid_grant' });

		return {
			access_token: issueToken(account.accessTokens),
			refresh_token: isCodeGrant ? issueToken(account.refreshTokens) : undefined,
			expires_in: 3599,
			scope: SCOPE,
			token_type: 'Bearer',
		};
	});
}
