import { setUpDriveFixture } from '../../../../test/cloud/drive-fixture';
import { FakeICloudContainer } from '../../../../test/cloud/fake-icloud-container';
import type { CloudStorage } from '../cloud-storage';
import { createICloudStorage } from '../icloud-storage';

const createDriveFixture = setUpDriveFixture();

async function createDriveAdapter() {
	const { cloud, google } = createDriveFixture();
	await cloud.account!.signIn();
	return {
		cloud,
		signOut: () => cloud.account!.signOut(),
		exhaustStorage: () => google.setFault('quotaExceeded'),
	};
}

async function createICloudAdapter() {
	const container = new FakeICloudContainer();
	return {
		cloud: createICloudStorage(container),
		async signOut() {
			container.hasIdentity = false;
		},
		async exhaustStorage() {
			container.isDiskFull = true;
		},
	};
}

async function createAndFindFile(cloud: CloudStorage, name: string, text = '{}') {
	await cloud.createFile(name, text);
	return (await cloud.listFiles()).find((file) => file.name === name)!;
}

describe.each([
	['Google Drive', createDriveAdapter],
	['iCloud', createICloudAdapter],
])('%s', (_name, createAdapter) => {
	test('lists no files in a new account', async () => {
		const { cloud } = await createAdapter();

		expect(await cloud.listFiles()).toEqual([]);
	});

	test.each([
		['JSON with its own formatting', '{ "amount":  1.50 }\n'],
		['non-ASCII text', '{"note":"Café ☕ 東京 🧾"}'],
		['multipart delimiters', '\r\n--\r\n\r\nContent-Type: text/plain\r\n--'],
		['more than 5 MB of multi-byte text', 'a€🧾'.repeat(700_001)],
	])('reads back %s unchanged', async (_description, text) => {
		const { cloud } = await createAdapter();

		const { id } = await createAndFindFile(cloud, 'copy.json', text);

		// Compared as a boolean, because a failure diff of several megabytes would stall Jest.
		expect((await cloud.readFile(id)) === text).toBe(true);
	});

	test('lists every file', async () => {
		const { cloud } = await createAdapter();
		const names = Array.from({ length: 10 }, (_, index) => `copy-${index}.json`);
		for (const name of names) await cloud.createFile(name, '{}');

		const files = await cloud.listFiles();

		expect(files.map((file) => file.name).sort()).toEqual(names);
	});

	test('deletes only the given file', async () => {
		const { cloud } = await createAdapter();
		const deletedFile = await createAndFindFile(cloud, 'deleted.json');
		const retainedFile = await createAndFindFile(cloud, 'retained.json');

		await cloud.deleteFile(deletedFile.id);

		expect(await cloud.listFiles()).toEqual([retainedFile]);
	});

	test('accepts a repeated deletion', async () => {
		const { cloud } = await createAdapter();
		const { id } = await createAndFindFile(cloud, 'copy.json');
		await cloud.deleteFile(id);

		await expect(cloud.deleteFile(id)).resolves.toBeUndefined();
	});

	test('reports a missing file', async () => {
		const { cloud } = await createAdapter();

		await expect(cloud.readFile('missing')).rejects.toMatchObject({ code: 'fileNotFound' });
	});

	test('reports full storage and leaves no partial file', async () => {
		const { cloud, exhaustStorage } = await createAdapter();
		await exhaustStorage();

		await expect(cloud.createFile('copy.json', '{}')).rejects.toMatchObject({
			code: 'storageFull',
		});
		expect(await cloud.listFiles()).toEqual([]);
	});

	test('is connected until the user signs out', async () => {
		const { cloud, signOut } = await createAdapter();
		expect(await cloud.isConnected()).toBe(true);

		await signOut();

		expect(await cloud.isConnected()).toBe(false);
		await expect(cloud.listFiles()).rejects.toMatchObject({ code: 'notConnected' });
	});
});
