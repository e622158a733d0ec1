import { launchWithNotifications } from '../../../../test/notifications/launch-notifications';
import { MemoryNotificationService } from '../../../../test/notifications/memory-notification-service';
import { createTestServices } from '../../../../test/test-services';

const IOS_PENDING_LIMIT = 64;

let center;
let services;
let app;

beforeEach(async () => {
	center = new MemoryNotificationService();
	services = createTestServices({ notifications: center });
	app = await launchWithNotifications(services);
	jest.useFakeTimers();
});

afterEach(() => {
	jest.useRealTimers();
	jest.restoreAllMocks();
	setTimeZone('UTC');
});

async function setKindEnabled(kind, isEnabled) {
	await app.notifications.setKindEnabled(kind, isEnabled);
	await jest.runAllTimersAsync();
}

async function refreshAt(dateTime) {
	services.setNow(dateTime);
	await app.ledger.catchUp();
	await app.notifications.refresh();
}

const getTomorrowBody = () => center.pending.get('morning-2027-06-02')?.body;

it('schedules nothing by default', () => {
	expect(center.pending.size).toBe(0);
});

it('names the channels in a new language', () => {
	app.preferences.setState({ language: 'de' });

	expect(center.channelNames.weekly).toBe('Bilanz der Woche');
});

describe('with mornings and the weekly summary enabled', () => {
	beforeEach(async () => {
		await setKindEnabled('morning', true);
		await setKindEnabled('weekly', true);
	});

	it('schedules tomorrow’s figure for 08:00', () => {
		expect(center.pending.get('morning-2027-06-02')).toMatchObject({
			deliveryTimeMs: Date.parse('2027-06-02T08:00'),
			title: 'Good morning',
			body: '€72.41 left today.',
		});
	});

	it('schedules the summary for Monday at 09:00', () => {
		expect(center.pending.get('weekly-2027-06-07')).toMatchObject({
			deliveryTimeMs: Date.parse('2027-06-07T09:00'),
			title: 'Your week: 31 May – 6 Jun',
			body: '6 days under budget, none over. Runway: not enough data yet.',
		});
	});

	it.each([
		['07:59', true],
		['08:00', false],
	])('at %s, today’s morning is pending: %s', async (time, expected) => {
		await refreshAt(`2027-06-02T${time}`);

		expect(center.pending.has('morning-2027-06-02')).toBe(expected);
	});

	it('retains an overdue morning during a background refresh', async () => {
		services.setForeground(false);
		await refreshAt('2027-06-02T08:10');

		expect(center.pending.has('morning-2027-06-02')).toBe(true);
	});

	it('keeps the local delivery time across a daylight saving change', async () => {
		setTimeZone('Europe/Berlin');
		await refreshAt('2027-10-29T12:00');

		const deliveryTimes = ['2027-10-30', '2027-10-31'].map(
			(day) => center.pending.get(`morning-${day}`).deliveryTimeMs
		);
		expect(deliveryTimes).toEqual([
			Date.parse('2027-10-30T06:00Z'),
			Date.parse('2027-10-31T07:00Z'),
		]);
	});

	it('stays within the iOS limit early on a Monday, when the schedule is longest', async () => {
		await refreshAt('2027-06-07T06:00');

		expect(center.pending.size).toBeLessThanOrEqual(IOS_PENDING_LIMIT);
	});

	it('does not reschedule on the save path', async () => {
		await app.saveExpense(40_00);
		await jest.advanceTimersByTimeAsync(0);

		expect(getTomorrowBody()).toBe('€72.41 left today.');
	});

	it('reschedules after a change', async () => {
		await app.saveExpense(40_00);
		await jest.runAllTimersAsync();

		expect(getTomorrowBody()).toBe('€71.03 left today.');
	});

	it('reschedules without a delay when the app leaves the foreground', async () => {
		await app.saveExpense(40_00);
		services.setForeground(false);
		await jest.advanceTimersByTimeAsync(0);

		expect(getTomorrowBody()).toBe('€71.03 left today.');
	});

	it('reschedules without a delay after a change in the background', async () => {
		services.setForeground(false);
		await app.saveExpense(40_00);
		await jest.advanceTimersByTimeAsync(0);

		expect(getTomorrowBody()).toBe('€71.03 left today.');
	});

	it('reschedules in a new language', async () => {
		app.preferences.setState({ language: 'de' });
		await jest.runAllTimersAsync();

		expect(getTomorrowBody()).toBe('Heute noch 72,41\u00A0€.');
	});

	it('retries a failed request at the next refresh', async () => {
		jest.spyOn(console, 'warn').mockImplementation(() => {});
		jest.spyOn(center, 'scheduleNotification').mockRejectedValueOnce(new Error('Rejected'));
		await app.saveExpense(40_00);
		await jest.runAllTimersAsync();
		await app.notifications.refresh();

		expect(getTomorrowBody()).toBe('€71.03 left today.');
	});

	it('cancels only the kind that is disabled', async () => {
		await setKindEnabled('morning', false);

		expect(await center.listPendingIds()).toEqual(['weekly-2027-06-07']);
	});

	it('cancels the schedule when the ledger is erased', async () => {
		await app.ledger.eraseLedger();
		await jest.runAllTimersAsync();

		expect(center.pending.size).toBe(0);
	});

	it('retains the schedule while the ledger is unreadable', async () => {
		app.ledger.setState({ status: 'unreadable', ledger: undefined });
		await jest.runAllTimersAsync();

		expect(getTomorrowBody()).toBe('€72.41 left today.');
	});

	it('cancels the schedule when the permission is revoked', async () => {
		center.permission = 'denied';
		await app.notifications.refresh();

		expect(center.pending.size).toBe(0);
	});
});

describe('before the first permission prompt', () => {
	beforeEach(() => {
		center.permission = 'requestable';
	});

	it('does not prompt for a preference that a restore enabled', async () => {
		app.preferences.setState({ notifyMorning: true });
		await app.notifications.refresh();

		expect(center.promptCount).toBe(0);
	});

	it('prompts only for the first kind that is enabled', async () => {
		await setKindEnabled('morning', true);
		await setKindEnabled('weekly', true);

		expect(center.promptCount).toBe(1);
	});

	it('schedules nothing if the prompt is refused', async () => {
		center.promptResult = 'denied';
		await setKindEnabled('morning', true);

		expect(center.pending.size).toBe(0);
	});

	it('schedules at the next refresh if the permission is granted after a refusal', async () => {
		center.promptResult = 'denied';
		await setKindEnabled('morning', true);
		center.permission = 'granted';
		await app.notifications.refresh();

		expect(getTomorrowBody()).toBe('€72.41 left today.');
	});
});
