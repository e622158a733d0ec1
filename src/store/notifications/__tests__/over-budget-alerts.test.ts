import { listRecords } from '@/core/ledger/ledger';
import { deleteTransaction } from '@/core/transactions/replace';

import { launchWithNotifications } from '../../../../test/notifications/launch-notifications';
import { MemoryNotificationService } from '../../../../test/notifications/memory-notification-service';
import { BASE_ONBOARDING } from '../../../../test/scenario';
import { createTestServices } from '../../../../test/test-services';

let center;
let services;
let app;

beforeEach(async () => {
	center = new MemoryNotificationService();
	services = createTestServices({ notifications: center });
	app = await launchWithNotifications(services);
	jest.useFakeTimers();
	await app.notifications.setKindEnabled('over', true);
});

afterEach(() => {
	jest.useRealTimers();
	jest.restoreAllMocks();
});

async function exceedFund() {
	await app.saveExpense(100_00);
	await jest.runAllTimersAsync();
}

async function undoExpense() {
	await app.ledger.applyChange((ledger, { today }) => {
		const transactions = listRecords(ledger, 'transactions', {
			firstDay: today,
			lastDay: today,
		});
		return deleteTransaction(
			ledger,
			transactions.find(({ recurringId }) => !recurringId)
		);
	});
	await jest.runAllTimersAsync();
}

async function eraseLedger() {
	await app.ledger.eraseLedger();
	await jest.runAllTimersAsync();
}

const listDeliveredIds = () => center.delivered.map(({ id }) => id);

it('sends one alert for several expenses over the fund', async () => {
	await exceedFund();
	await exceedFund();

	expect(center.delivered).toMatchObject([{ title: '€30.00 over today’s fund' }]);
});

it('sends no second alert after an undo and a new expense', async () => {
	await exceedFund();
	await undoExpense();
	await exceedFund();

	expect(listDeliveredIds()).toEqual(['over-2027-06-01']);
});

it('sends no second alert after a restart', async () => {
	await exceedFund();
	await launchWithNotifications(services);

	expect(listDeliveredIds()).toEqual(['over-2027-06-01']);
});

it('sends one alert per date when the date moves back and forward', async () => {
	for (const day of ['2027-06-01', '2027-06-02', '2027-06-01', '2027-06-02']) {
		services.setNow(`${day}T12:00`);
		await exceedFund();
	}

	expect(listDeliveredIds()).toEqual(['over-2027-06-01', 'over-2027-06-02']);
});

it('sends no alert about the previous day after midnight', async () => {
	await app.saveExpense(100_00);
	services.setNow('2027-06-02T00:00');
	await jest.runAllTimersAsync();

	expect(center.delivered).toEqual([]);
});

it('sends no alert while disabled', async () => {
	await app.notifications.setKindEnabled('over', false);
	await exceedFund();

	expect(center.delivered).toEqual([]);
});

it('sends no alert while the permission is denied', async () => {
	center.permission = 'denied';
	await exceedFund();

	expect(center.delivered).toEqual([]);
});

it('retries a failed alert at the next refresh', async () => {
	jest.spyOn(console, 'warn').mockImplementation(() => {});
	jest.spyOn(center, 'presentNotification').mockRejectedValueOnce(new Error('Rejected'));
	await exceedFund();
	await app.notifications.refresh();

	expect(listDeliveredIds()).toEqual(['over-2027-06-01']);
});

it('dismisses a delivered alert when the ledger is erased', async () => {
	await exceedFund();
	await eraseLedger();

	expect(center.delivered).toEqual([]);
});

it('sends an alert for a new ledger on the day of an erase', async () => {
	await exceedFund();
	await eraseLedger();
	await app.ledger.setUpLedger(BASE_ONBOARDING);
	await exceedFund();

	expect(listDeliveredIds()).toEqual(['over-2027-06-01']);
});
