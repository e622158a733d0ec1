import { saveTransaction } from '@/core/transactions/save';

import { MemorySurfaceService } from '../../../../test/surfaces/memory-surface-service';
import { createInboxEntry, PURCHASE } from '../../../../test/surfaces/outlook-fixtures';
import { createTestServices, launchAppCore } from '../../../../test/test-services';
import { createSurfaceEffects } from '../surface-effects';

let surfaces;
let services;
let app;
let effects;

beforeEach(async () => {
	surfaces = new MemorySurfaceService();
	services = createTestServices({ surfaces });
	app = await launchAppCore(services);
	effects = createSurfaceEffects(app);
	await effects.start();
	await effects.refresh();
	jest.useFakeTimers();
});

afterEach(() => {
	jest.useRealTimers();
	jest.restoreAllMocks();
});

function saveExpense(amount) {
	const input = {
		id: services.createId(),
		kind: 'expense',
		amount,
		currency: 'EUR',
		day: '2027-06-01',
		note: '',
	};
	return app.ledger.applyChange((ledger, context) => saveTransaction(ledger, input, context));
}

const listPublishedSpending = () => surfaces.publications.map(({ days }) => days[0].spent);

it('publishes nothing on the save path', async () => {
	await saveExpense(40_00);
	await jest.advanceTimersByTimeAsync(0);

	expect(listPublishedSpending()).toEqual([0]);
});

it('publishes once after a burst of changes', async () => {
	await saveExpense(40_00);
	await saveExpense(5_00);
	await jest.runAllTimersAsync();

	expect(listPublishedSpending()).toEqual([0, 45_00]);
});

it('publishes a pending change as soon as the app leaves the foreground', async () => {
	await saveExpense(40_00);
	services.setForeground(false);
	await jest.advanceTimersByTimeAsync(0);

	expect(listPublishedSpending()).toEqual([0, 40_00]);
});

it('saves and publishes an entry that arrives in the background without a delay', async () => {
	services.setForeground(false);
	surfaces.addEntry(createInboxEntry());
	surfaces.notifyListeners();
	await jest.advanceTimersByTimeAsync(0);

	expect(listPublishedSpending()).toEqual([0, 40_00]);
});

it('republishes an unchanged outlook after draining a repeated entry', async () => {
	const entry = createInboxEntry();
	for (let deliveryCount = 0; deliveryCount < 2; deliveryCount++) {
		surfaces.addEntry(entry);
		surfaces.notifyListeners();
		await jest.runAllTimersAsync();
	}

	expect(listPublishedSpending()).toEqual([0, 40_00, 40_00]);
});

it('does not publish an unchanged outlook again', async () => {
	await effects.refresh();

	expect(surfaces.publications).toHaveLength(1);
});

it('does not publish an entry that could not be saved and is still in the inbox', async () => {
	jest.spyOn(console, 'warn').mockImplementation(() => {});
	jest.spyOn(services.files, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
	surfaces.addEntry(createInboxEntry());
	await app.ledger.catchUp();
	await effects.refresh();

	expect(listPublishedSpending()).toEqual([0]);
});

it('retries a failed publication at the next refresh', async () => {
	jest.spyOn(console, 'warn').mockImplementation(() => {});
	jest.spyOn(surfaces, 'publishOutlook').mockRejectedValueOnce(new Error('EIO'));
	await saveExpense(40_00);
	await jest.runAllTimersAsync();
	await effects.refresh();

	expect(listPublishedSpending()).toEqual([0, 40_00]);
});

it('publishes the labels of a new language', async () => {
	app.preferences.setState({ language: 'de' });
	await jest.runAllTimersAsync();

	expect(surfaces.outlook).toMatchObject({
		locale: 'de-IE',
		labels: { leftToday: 'Heute übrig' },
	});
});

it('removes the trial’s end after a purchase', async () => {
	app.entitlement.setState({ entitlement: PURCHASE });
	await jest.runAllTimersAsync();

	expect(surfaces.outlook.widgetsLockedFromDay).toBeUndefined();
});

it('restores the trial’s end after a refund', async () => {
	app.entitlement.setState({ entitlement: PURCHASE });
	await jest.runAllTimersAsync();
	app.entitlement.setState({ entitlement: { ...PURCHASE, premium: false, source: 'trial' } });
	await jest.runAllTimersAsync();

	expect(surfaces.outlook.widgetsLockedFromDay).toBe('2027-06-15');
});

it('clears the outlook when the ledger is erased', async () => {
	await app.ledger.eraseLedger();
	await jest.runAllTimersAsync();

	expect(surfaces.outlook).toBeUndefined();
});
