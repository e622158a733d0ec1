import {
	createBackedUpPhone,
	createPhoneServices,
	launchPhone,
} from '../../../../test/cloud/backup-phone';
import { createMemorySecureStorage } from '../../../../test/cloud/memory-secure-storage';
import { BASE_ONBOARDING } from '../../../../test/scenario';

jest.useFakeTimers();

let phone: Awaited<ReturnType<typeof createBackedUpPhone>>;
let createFile: jest.SpyInstance;

beforeEach(async () => {
	jest.clearAllTimers();
	phone = await createBackedUpPhone();
	createFile = jest.spyOn(phone.services.cloud, 'createFile');
});

describe('scheduling', () => {
	test('a burst of changes shares one copy, which holds the last change', async () => {
		for (const note of ['a', 'b', 'last-change']) await phone.addExpense(note);

		await jest.runAllTimersAsync();

		expect(createFile.mock.calls).toEqual([
			[expect.any(String), expect.stringContaining('last-change')],
		]);
	});

	test('a change is saved while an upload hangs', async () => {
		createFile.mockReturnValue(new Promise(() => {}));
		await phone.addExpense('second');
		await jest.runAllTimersAsync();

		await phone.addExpense('third');

		expect(await phone.listNotes()).toEqual(['first', 'second', 'third']);
	});

	test('a change during an upload gets its own copy', async () => {
		createFile.mockImplementationOnce(() => phone.addExpense('during-upload'));
		await phone.addExpense('second');

		await jest.runAllTimersAsync();

		expect(createFile).toHaveBeenLastCalledWith(
			expect.any(String),
			expect.stringContaining('during-upload')
		);
	});

	test('leaving the foreground flushes the pending copy without a timer', async () => {
		await phone.addExpense('second');

		phone.services.setForeground(false);
		await jest.advanceTimersByTimeAsync(0);

		expect(createFile).toHaveBeenCalledTimes(1);
	});

	test('a copy missed by a killed process is written at the next launch', async () => {
		await phone.addExpense('second');
		jest.clearAllTimers();

		await (await launchPhone(phone.services)).backup.refresh();

		expect(createFile).toHaveBeenCalledTimes(1);
	});

	test('a launch without changes writes no copy', async () => {
		await (await launchPhone(phone.services)).backup.refresh();

		expect(createFile).not.toHaveBeenCalled();
	});

	test('a change made while backups are off is copied only once they are on', async () => {
		phone.preferences.setState({ backupEnabled: false });
		await phone.addExpense('second');
		await jest.runAllTimersAsync();
		expect(createFile).not.toHaveBeenCalled();

		phone.preferences.setState({ backupEnabled: true });
		await jest.runAllTimersAsync();

		expect(createFile).toHaveBeenCalledTimes(1);
	});

	test('keeping the phone data writes a copy although nothing changed', async () => {
		await phone.backup.keepPhoneData();

		expect(createFile).toHaveBeenCalledTimes(1);
	});
});

describe('after a failed upload', () => {
	beforeEach(async () => {
		phone.services.container.isDiskFull = true;
		await phone.addExpense('second');
		await jest.runAllTimersAsync();
	});

	test('the previous copy remains', async () => {
		expect(await phone.backup.listCopies()).toMatchObject([{ sequenceNumber: 1 }]);
	});

	test('the pause keeps its first day across restarts', async () => {
		phone.services.setNow('2027-06-04T09:00');
		const { backup } = await launchPhone(phone.services);

		await backup.refresh();

		expect(backup.getState().pause).toEqual({ reason: 'storageFull', sinceDay: '2027-06-01' });
	});

	test('the next change retries and ends the pause', async () => {
		phone.services.container.isDiskFull = false;

		await phone.addExpense('third');
		await jest.runAllTimersAsync();

		expect(phone.backup.getState().pause).toBeUndefined();
		expect(await phone.backup.listCopies()).toMatchObject([{ sequenceNumber: 2 }]);
	});
});

describe('backup keys', () => {
	async function countBackupKeys() {
		return new Set((await phone.backup.listCopies()).map((copy) => copy.backupKey)).size;
	}

	test('a restart keeps the key', async () => {
		await (await launchPhone(phone.services)).backup.keepPhoneData();

		expect(await countBackupKeys()).toBe(1);
	});

	test('starting fresh after erasing all data leaves the earlier copy', async () => {
		await phone.ledger.eraseLedger();
		await phone.ledger.setUpLedger(BASE_ONBOARDING);
		await jest.runAllTimersAsync();

		expect(await countBackupKeys()).toBe(2);
	});

	test('a reinstall does not reuse the key that the keychain retained', async () => {
		const { container, secureStorage } = phone.services;

		await createBackedUpPhone({ ...createPhoneServices(container), secureStorage });

		expect(await countBackupKeys()).toBe(2);
	});

	test('a phone set up by device transfer gets its own key', async () => {
		const clone = await launchPhone({
			...phone.services,
			secureStorage: createMemorySecureStorage(),
		});

		await clone.backup.keepPhoneData();

		expect(await countBackupKeys()).toBe(2);
	});

	test('a restore and its undo each leave the earlier copies', async () => {
		await phone.backup.restoreDocument(await phone.readLatestCopy());
		await jest.runAllTimersAsync();
		await phone.backup.restoreSafetyCopy();
		await jest.runAllTimersAsync();

		expect(await countBackupKeys()).toBe(3);
	});

	test('deleting the copies of one key leaves those of another', async () => {
		const secondPhone = await createBackedUpPhone(
			createPhoneServices(phone.services.container)
		);

		await phone.backup.deleteCopiesOfKey(secondPhone.backup.getState().backupKey!);

		expect(await phone.backup.listCopies()).toMatchObject([
			{ backupKey: phone.backup.getState().backupKey },
		]);
	});
});

test('a pending copy is not written after all copies are deleted', async () => {
	await phone.addExpense('second');

	await phone.backup.deleteAllCopies();
	await jest.runAllTimersAsync();

	expect(await phone.backup.listCopies()).toEqual([]);
});
