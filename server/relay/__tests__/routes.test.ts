import { createHash } from 'node:crypto';

import Fastify from 'fastify';

import { RELAY_PATHS } from '@/core/backup/relay-contract';

import { CLIENT_SECRET, getRelayEnvironment } from '../../../dev/backend/google/client';
import { googleRoutes } from '../../../dev/backend/google/routes';
import { relayRoutes } from '../routes';
import { parseRelaySettings } from '../settings';

const state = 'state-0123456789abcdef';
const codeVerifier = 'v'.repeat(43);
const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');

const google = Fastify().register(googleRoutes);
beforeAll(() => google.listen({ host: '127.0.0.1', port: 0 }));
afterAll(() => google.close());

function createRelay(overrides: Record<string, string> = {}) {
	const settings = parseRelaySettings({
		...getRelayEnvironment({
			googleUrl: google.listeningOrigin,
			publicUrl: 'https://backend.test',
		}),
		...overrides,
	});
	const logLines: string[] = [];
	const relay = Fastify({
		logger: { level: 'trace', stream: { write: (line) => logLines.push(line) } },
	});
	void relay.register(relayRoutes, { settings });

	return {
		logLines,
		get: (url: string, query: Record<string, string>) => relay.inject({ url, query }),
		post: (url: string, body: object) => relay.inject({ method: 'POST', url, body }),
	};
}

async function signIn(relay: ReturnType<typeof createRelay>) {
	const authorization = await relay.get(RELAY_PATHS.authorize, { state, codeChallenge });
	const consent = await google.inject(authorization.headers.location!);
	const callbackQuery = Object.fromEntries(new URL(consent.headers.location!).searchParams);
	const callback = await relay.get(RELAY_PATHS.callback, callbackQuery);
	const code = new URL(callback.headers.location!).searchParams.get('code');
	return relay.post(RELAY_PATHS.token, { code, codeVerifier });
}

test('a sign-in returns both tokens in an uncacheable response', async () => {
	const response = await signIn(createRelay());

	expect(response.json()).toEqual({
		accessToken: expect.any(String),
		refreshToken: expect.any(String),
	});
	expect(response.headers['cache-control']).toBe('no-store');
});

test('a different relay process can refresh, since no state is kept', async () => {
	const { refreshToken } = (await signIn(createRelay())).json();

	const response = await createRelay().post(RELAY_PATHS.refresh, { refreshToken });

	expect(response.json()).toEqual({ accessToken: expect.any(String) });
});

test('a sign-in writes no log line', async () => {
	const relay = createRelay();

	await signIn(relay);

	expect(relay.logLines).toEqual([]);
});

test('the authorization URL omits the client secret', async () => {
	const response = await createRelay().get(RELAY_PATHS.authorize, { state, codeChallenge });

	expect(response.headers.location).not.toContain(CLIENT_SECRET);
});

test('the callback forwards only the encoded code and state, to the fixed app link', async () => {
	const query = { state, code: 'a&b=c\r\n', redirect_uri: 'https://other.test' };

	const response = await createRelay().get(RELAY_PATHS.callback, query);

	expect(response.headers.location).toBe(
		`evenday://drive-sign-in?state=${state}&code=a%26b%3Dc%0D%0A`
	);
});

test.each([RELAY_PATHS.authorize, RELAY_PATHS.callback])(
	'%s answers 400 to an incomplete query',
	async (path) => {
		expect((await createRelay().get(path, { state })).statusCode).toBe(400);
	}
);

test.each([
	['a missing verifier', RELAY_PATHS.token, { code: 'a' }, 400],
	['an unknown code', RELAY_PATHS.token, { code: 'a', codeVerifier }, 401],
	['an unknown refresh token', RELAY_PATHS.refresh, { refreshToken: 'a' }, 401],
	['an oversized body', RELAY_PATHS.refresh, { refreshToken: 'a'.repeat(5000) }, 413],
])('refuses %s', async (_description, path, body, expectedStatus) => {
	expect((await createRelay().post(path, body)).statusCode).toBe(expectedStatus);
});

test('a rejected client secret gives 502 and a log line without credentials', async () => {
	const relay = createRelay({ GOOGLE_CLIENT_SECRET: 'confidential-secret' });

	const response = await relay.post(RELAY_PATHS.refresh, { refreshToken: 'confidential-token' });

	expect(response.statusCode).toBe(502);
	expect(relay.logLines).toEqual([expect.not.stringContaining('confidential')]);
});

describe('without a Google client', () => {
	const withoutClient = { GOOGLE_CLIENT_ID: '', GOOGLE_CLIENT_SECRET: '' };

	test('authorization returns to the app with an error', async () => {
		const response = await createRelay(withoutClient).get(RELAY_PATHS.authorize, {
			state,
			codeChallenge,
		});

		expect(response.headers.location).toBe(
			`evenday://drive-sign-in?state=${state}&error=not_configured`
		);
	});

	test('a refresh gives 503', async () => {
		const response = await createRelay(withoutClient).post(RELAY_PATHS.refresh, {
			refreshToken: 'a',
		});

		expect(response.statusCode).toBe(503);
	});
});

test.each(['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET', 'PUBLIC_URL'])(
	'incomplete settings name the missing %s',
	(name) => {
		expect(() => createRelay({ [name]: '' })).toThrow(name);
	}
);
