import { setUpDriveFixture } from '../../../../test/cloud/drive-fixture';

const createDriveFixture = setUpDriveFixture();

async function createSignedInFixture() {
	const fixture = createDriveFixture();
	await fixture.cloud.account!.signIn();
	return fixture;
}

function replaceQueryParameter(url: string, name: string, value: string) {
	const parsedUrl = new URL(url);
	parsedUrl.searchParams.set(name, value);
	return parsedUrl.href;
}

describe('sign-in', () => {
	test('resolves to false when the user closes the browser', async () => {
		const cloud = createDriveFixture().createCloud({ openAuthSession: async () => undefined });

		expect(await cloud.account!.signIn()).toBe(false);
	});

	test('resolves to false when the user declines consent', async () => {
		const { cloud, google } = createDriveFixture();
		await google.setFault('consentDenied');

		expect(await cloud.account!.signIn()).toBe(false);
	});

	test('rejects a redirect with a different state', async () => {
		const { createCloud, google } = createDriveFixture();
		const cloud = createCloud({
			openAuthSession: (url, appLink) =>
				google.openAuthSession(
					replaceQueryParameter(url, 'state', 'x'.repeat(32)),
					appLink
				),
		});

		await expect(cloud.account!.signIn()).rejects.toMatchObject({ code: 'signInFailed' });
	});

	test('cannot redeem a code issued for a different PKCE challenge', async () => {
		const { createCloud, google } = createDriveFixture();
		const cloud = createCloud({
			openAuthSession: (url, appLink) =>
				google.openAuthSession(
					replaceQueryParameter(url, 'codeChallenge', 'x'.repeat(43)),
					appLink
				),
		});

		await expect(cloud.account!.signIn()).rejects.toMatchObject({ code: 'signInExpired' });
	});

	test('fails in a build without a backend address', async () => {
		const cloud = createDriveFixture().createCloud({ backendUrl: undefined });

		await expect(cloud.account!.signIn()).rejects.toMatchObject({ code: 'signInFailed' });
	});
});

describe('tokens', () => {
	test('the refresh token survives a refresh and a restart', async () => {
		const { createCloud } = await createSignedInFixture();
		await createCloud().listFiles();

		expect(await createCloud().listFiles()).toEqual([]);
	});

	test('an expired access token is refreshed and the upload is repeated', async () => {
		const { cloud, google } = await createSignedInFixture();
		await google.expireAccessTokens();

		await cloud.createFile('copy.json', '{}');

		expect((await google.getState()).fileNames).toEqual(['copy.json']);
	});

	test('a revoked grant is reported as an expired sign-in', async () => {
		const { cloud, google } = await createSignedInFixture();
		await google.revokeGrants();

		await expect(cloud.listFiles()).rejects.toMatchObject({ code: 'signInExpired' });
	});
});

describe('failures', () => {
	test('a throttled download succeeds after a backoff', async () => {
		const { cloud, google } = await createSignedInFixture();
		await cloud.createFile('copy.json', '{}');
		const [file] = await cloud.listFiles();
		await google.setFault('rateLimitedOnce');

		expect(await cloud.readFile(file!.id)).toBe('{}');
	});

	test.each([
		['rateLimited', 'serviceUnavailable'],
		['serverError', 'serviceUnavailable'],
		['offline', 'offline'],
	] as const)('the persistent fault %s is reported as %s', async (fault, code) => {
		const { cloud, google } = await createSignedInFixture();
		await google.setFault(fault);

		await expect(cloud.listFiles()).rejects.toMatchObject({ code });
	});

	test('the duplicate of a retried upload can be deleted by its id', async () => {
		const { cloud, google } = await createSignedInFixture();
		await google.setFault('uploadResponseLost');
		await cloud.createFile('copy.json', '{}');
		const [original, duplicate] = await cloud.listFiles();

		await cloud.deleteFile(duplicate!.id);

		expect(await cloud.listFiles()).toEqual([original]);
	});

	test.each(['chunkTruncated', 'uploadSessionExpired', 'uploadResponseLost'] as const)(
		'a resumable upload stores one intact file after the fault %s',
		async (fault) => {
			const { cloud, google } = await createSignedInFixture();
			const text = Array.from({ length: 800_000 }, (_, index) => index).join();
			await google.setFault(fault);

			await cloud.createFile('copy.json', text);

			const files = await cloud.listFiles();
			expect(await google.getState()).toEqual({ fault: 'none', fileNames: ['copy.json'] });
			expect((await cloud.readFile(files[0]!.id)) === text).toBe(true);
		}
	);
});
