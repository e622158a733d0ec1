import { type BackendProcess, spawnBackend } from '../../dev/backend/spawn-backend';
import { startHttpServer } from '../../test/backend/backend-fixture';

let backend: BackendProcess | undefined;

afterEach(() => backend?.child.kill('SIGKILL'));

describe('the backend process', () => {
	it('exits with code 1 and names an invalid setting', async () => {
		await expect(spawnBackend({ RATES_URL: 'invalid' })).rejects.toThrow(/code 1:.*RATES_URL/s);
	});

	it('exits with code 1 when its port is in use', async () => {
		const { port } = new URL(await startHttpServer(jest.fn()));

		await expect(spawnBackend({ PORT: port })).rejects.toThrow(/code 1:.*EADDRINUSE/s);
	});

	it.each(['SIGINT', 'SIGTERM'] as const)('exits with code 0 on %s', async (signal) => {
		backend = await spawnBackend({});
		await fetch(`${backend.url}/health`);

		backend.child.kill(signal);

		expect(await backend.exitCode).toBe(0);
	});

	it('answers a request that is open during shutdown, then closes its connection', async () => {
		// This source never responds, so the request stays open until the upstream timeout.
		const origin = await startHttpServer(() => backend?.child.kill('SIGTERM'));
		backend = await spawnBackend({ RATES_URL: origin, UPSTREAM_TIMEOUT_MS: '1000' });

		const response = await fetch(`${backend.url}/rates?base=EUR`);

		expect(await response.text()).toContain('No rates are available');
		expect(response.headers.get('connection')).toBe('close');
		expect(await backend.exitCode).toBe(0);
	});
});
