import { FakeICloudContainer } from '../../../../test/cloud/fake-icloud-container';
import { createICloudStorage } from '../icloud-storage';

jest.useFakeTimers();

async function createCloudWithPlaceholder() {
	const container = new FakeICloudContainer();
	const cloud = createICloudStorage(container);
	await cloud.createFile('copy.json', '{"a":1}');
	container.evictFile('copy.json');
	return { container, cloud };
}

test('lists a placeholder under its plain name', async () => {
	const { cloud } = await createCloudWithPlaceholder();

	expect(await cloud.listFiles()).toEqual([{ id: 'copy.json', name: 'copy.json' }]);
});

test('downloads a placeholder although the first sync requests fail', async () => {
	const { container, cloud } = await createCloudWithPlaceholder();
	container.failingSyncCount = 5;

	const text = cloud.readFile('copy.json');
	await jest.runAllTimersAsync();

	expect(await text).toBe('{"a":1}');
});

test('downloads a listed file that has no local placeholder', async () => {
	const container = new FakeICloudContainer();
	jest.spyOn(container, 'readdir').mockResolvedValue(['copy.json']);
	jest.spyOn(container, 'triggerSync').mockImplementation(() =>
		container.writeFile('copy.json', '{"a":1}')
	);

	const text = createICloudStorage(container).readFile('copy.json');
	await jest.runAllTimersAsync();

	expect(await text).toBe('{"a":1}');
});

test('times out when a download never finishes', async () => {
	const { container, cloud } = await createCloudWithPlaceholder();
	container.isOnline = false;

	const failure = cloud.readFile('copy.json').catch((error) => error);
	await jest.runAllTimersAsync();

	expect(await failure).toMatchObject({ code: 'downloadPending' });
});

test('deletes a placeholder without downloading it', async () => {
	const { container, cloud } = await createCloudWithPlaceholder();
	container.isOnline = false;

	await cloud.deleteFile('copy.json');

	expect(await cloud.listFiles()).toEqual([]);
});

test('reports iCloud Drive being switched off as not connected', async () => {
	const { container, cloud } = await createCloudWithPlaceholder();
	container.isDriveEnabled = false;

	await expect(cloud.listFiles()).rejects.toMatchObject({ code: 'notConnected' });
});
