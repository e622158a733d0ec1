import { startBackend, startHttpServer } from '../../test/backend/backend-fixture';

const SECRET = 'SECRET';

function throwSensitiveError() {
	throw Object.assign(new TypeError(`Invalid token ${SECRET}`), { config: { token: SECRET } });
}

describe('the log', () => {
	it('has one line per request, with its route and status', async () => {
		const { server, logLines } = await startBackend();

		await server.inject('/rates?base=EUR');

		expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
			{ req: { method: 'GET', route: '/rates' }, res: { statusCode: 200 } },
		]);
	});

	it.each([
		[`/prices?symbols=${SECRET}`, 200],
		[`/rates?base=${SECRET}`, 400],
		[`/${SECRET}?token=${SECRET}`, 404],
	])('omits the URL, headers and client address of %s', async (url, statusCode) => {
		const { server, logLines } = await startBackend();

		await server.inject({
			url,
			headers: { authorization: SECRET },
			remoteAddress: '203.0.113.1',
		});

		expect(logLines.join()).toContain(`"statusCode":${statusCode}`);
		expect(logLines.join()).not.toMatch(/SECRET|203\.0\.113\.1/);
	});

	it('omits the key and the symbols when a source quotes them in an error', async () => {
		const origin = await startHttpServer((request, response) => {
			const message = `${request.url} ${request.headers.authorization}`;
			response.writeHead(401).end(JSON.stringify({ status: 'error', code: 401, message }));
		});
		const { server, logLines } = await startBackend({ STOCKS_URL: origin, STOCKS_KEY: SECRET });

		await server.inject(`/prices?symbols=${SECRET}`);

		expect(logLines.join()).toContain('Error code 401 under HTTP 401');
		expect(logLines.join()).not.toContain(SECRET);
	});

	it('has the type and stack of an internal error, without its message or properties', async () => {
		const { server, logLines } = await startBackend();
		server.get('/defect', throwSensitiveError);

		await server.inject(`/defect?token=${SECRET}`);

		expect(logLines.join()).toMatch(/TypeError.*throwSensitiveError/);
		expect(logLines.join()).not.toContain(SECRET);
	});

	it('omits the URL when a handler replies twice', async () => {
		const { server, logLines } = await startBackend();
		server.get('/defect', (_request, reply) => {
			reply.send('first').send('second');
		});

		await server.inject(`/defect?token=${SECRET}`);

		expect(logLines.join()).toContain('already sent');
		expect(logLines.join()).not.toContain(SECRET);
	});
});

describe('the response to an internal error', () => {
	it('omits the error message', async () => {
		const { server } = await startBackend();
		server.get('/defect', throwSensitiveError);

		const response = await server.inject('/defect');

		expect(response.statusCode).toBe(500);
		expect(response.body).not.toContain(SECRET);
	});
});
