import { getTodayFigures } from '@/core/budget/today';

import { MemorySurfaceService } from '../../../../test/surfaces/memory-surface-service';
import { createInboxEntry } from '../../../../test/surfaces/outlook-fixtures';
import { createTestServices, launchAppCore } from '../../../../test/test-services';

let surfaces;
let services;

beforeEach(async () => {
	jest.spyOn(console, 'warn').mockImplementation(() => {});
	surfaces = new MemorySurfaceService();
	services = createTestServices({ surfaces });
	await launchAppCore(services);
});

afterEach(() => jest.restoreAllMocks());

async function launchAndGetFigures() {
	const app = await launchAppCore(services);
	return app.ledger.readLedger(getTodayFigures);
}

it('counts an entry of 23:58, delivered twice next morning, once and before the new fund', async () => {
	const entry = createInboxEntry();
	services.setNow('2027-06-02T08:00');
	surfaces.addEntry(entry);
	await launchAppCore(services);
	surfaces.addEntry(entry);

	expect(await launchAndGetFigures()).toMatchObject({ fund: 71_03, spent: 0, balance: 2060_00 });
});

it('removes an entry from the inbox once it is saved', async () => {
	surfaces.addEntry(createInboxEntry());
	await launchAppCore(services);

	expect(surfaces.inbox).toEqual([]);
});

it('saves an entry at the next launch after a failed save', async () => {
	surfaces.addEntry(createInboxEntry());
	const writeFile = jest
		.spyOn(services.files, 'writeFile')
		.mockRejectedValue(new Error('ENOSPC'));
	await launchAppCore(services);
	writeFile.mockRestore();

	expect(await launchAndGetFigures()).toMatchObject({ spent: 40_00 });
});

it('does not double an entry whose removal failed', async () => {
	surfaces.addEntry(createInboxEntry());
	jest.spyOn(surfaces, 'removeInboxEntries').mockRejectedValueOnce(new Error('EIO'));
	await launchAppCore(services);

	expect(await launchAndGetFigures()).toMatchObject({ spent: 40_00 });
});

it('discards an invalid file and saves the entry beside it', async () => {
	surfaces.inbox.push({ id: 'truncated', json: '{"id":' });
	surfaces.addEntry(createInboxEntry());

	expect(await launchAndGetFigures()).toMatchObject({ spent: 40_00 });
	expect(surfaces.inbox).toEqual([]);
});

it('stores an entry that has no rate in the ledger', async () => {
	surfaces.addEntry(createInboxEntry({ currency: 'USD' }));
	await launchAppCore(services);

	const app = await launchAppCore(services);

	expect(app.ledger.getState().ledger.head.unratedPostings).toMatchObject([{ currency: 'USD' }]);
	expect(surfaces.inbox).toEqual([]);
});

it('opens the ledger when the inbox cannot be read', async () => {
	jest.spyOn(surfaces, 'readInbox').mockRejectedValue(new Error('EACCES'));

	expect(await launchAndGetFigures()).toMatchObject({ remaining: 70_00 });
});
