import { RepairUnavailableError } from '@/core/backup/damaged-months';
import { MAX_DOCUMENT_BYTES } from '@/db/document/parse-document';
import { isHeadFile, listStoredFiles } from '@/db/file-names';

import { damageOldestMonth } from '../../../../dev/stand-ins/damage-records';
import {
	createBackedUpPhone,
	createPhoneServices,
	launchPhone,
} from '../../../../test/cloud/backup-phone';

jest.useFakeTimers();

let phone: Awaited<ReturnType<typeof createBackedUpPhone>>;

beforeEach(async () => {
	phone = await createBackedUpPhone();
});

function launchSecondPhone() {
	return launchPhone(createPhoneServices(phone.services.container));
}

describe('restore', () => {
	test('every record returns on another phone with an empty secure store', async () => {
		const secondPhone = await launchSecondPhone();

		await secondPhone.backup.restoreDocument(await secondPhone.readLatestCopy());

		expect(secondPhone.ledger.getState().ledger).toEqual(phone.ledger.getState().ledger);
	});

	test('a new install takes the preferences but keeps backups on', async () => {
		const secondPhone = await launchSecondPhone();
		const document = await secondPhone.readLatestCopy();
		const preferences = {
			...document.preferences,
			language: 'de',
			notifyMorning: true,
			backupEnabled: false,
		};

		await secondPhone.backup.restoreDocument({ ...document, preferences });

		expect(secondPhone.preferences.getState()).toEqual({ ...preferences, backupEnabled: true });
	});

	test('can be undone after a restart', async () => {
		await phone.addExpense('second');
		await phone.backup.restoreDocument(await phone.readLatestCopy());
		const restartedPhone = await launchPhone(phone.services);
		expect(await restartedPhone.listNotes()).toEqual(['first']);

		await restartedPhone.backup.restoreSafetyCopy();

		expect(await restartedPhone.listNotes()).toEqual(['first', 'second']);
	});

	test('changes nothing when the disk is full', async () => {
		await phone.addExpense('second');
		jest.spyOn(phone.services.files, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

		await expect(phone.backup.restoreDocument(await phone.readLatestCopy())).rejects.toThrow(
			'ENOSPC'
		);

		expect(await (await launchPhone(phone.services)).listNotes()).toEqual(['first', 'second']);
	});
});

describe('files', () => {
	test('an oversized file is refused without being read', async () => {
		const readText = jest.fn();
		phone.services.documents.pickDocument.mockResolvedValue({
			byteCount: MAX_DOCUMENT_BYTES + 1,
			readText,
		});

		await expect(phone.backup.readPickedFile()).rejects.toMatchObject({ refusal: 'tooLarge' });
		expect(readText).not.toHaveBeenCalled();
	});

	test('export is refused without premium', async () => {
		await expect(phone.backup.exportRecords('json')).rejects.toThrow('premium');
	});

	test('restoring a premium export grants no purchase', async () => {
		phone.entitlement.setState({
			entitlement: { premium: true, source: 'purchase', checkedAt: '2027-06-01T00:00:00Z' },
		});
		await phone.backup.exportRecords('json');
		const [{ text }] = phone.services.documents.shareDocument.mock.lastCall;
		const secondPhone = await launchPhone();
		secondPhone.services.documents.pickDocument.mockResolvedValue({
			byteCount: text.length,
			readText: async () => text,
		});

		await secondPhone.backup.restoreDocument((await secondPhone.backup.readPickedFile())!);

		expect(await secondPhone.listNotes()).toEqual(['first']);
		expect(secondPhone.entitlement.getState().entitlement).toBeUndefined();
	});
});

describe('a damaged old month', () => {
	beforeEach(async () => {
		for (const dateTime of ['2027-08-01T09:00', '2027-08-02T09:00']) {
			phone.services.setNow(dateTime);
			await phone.ledger.catchUp();
		}
		await damageOldestMonth(phone.services.files);
		phone = await launchPhone(phone.services);
		await phone.addExpense('after-damage');
		await phone.backup.backUpNow();
	});

	test('is detected by the backup', () => {
		expect(phone.ledger.getState().ledger?.damagedMonths).toEqual(['2027-06']);
	});

	test('pauses backups, so that the good copy is not replaced', async () => {
		await phone.backup.keepPhoneData();

		expect(phone.backup.getState().pause?.reason).toBe('recordsDamaged');
		expect(await phone.backup.listCopies()).toMatchObject([{ sequenceNumber: 1 }]);
	});

	test('is repaired on disk without losing later entries', async () => {
		await phone.backup.repairFromBackup();

		expect(await (await launchPhone(phone.services)).listNotes()).toEqual([
			'first',
			'after-damage',
		]);
	});

	test('is not repaired from a copy that lacks one of its entries', async () => {
		const { files } = phone.services.container;
		for (const [name, text] of files) {
			const document = JSON.parse(text);
			files.set(
				name,
				JSON.stringify({ ...document, transactions: document.transactions.slice(1) })
			);
		}

		await expect(phone.backup.repairFromBackup()).rejects.toBeInstanceOf(
			RepairUnavailableError
		);
	});

	test('can be given up, which resumes backups beside the good copy', async () => {
		await phone.backup.acceptDataLoss();
		await phone.backup.backUpNow();

		expect(await phone.backup.listCopies()).toMatchObject([
			{ sequenceNumber: 1 },
			{ sequenceNumber: 1 },
		]);
	});
});

test('records that were rolled back do not replace the copy that holds the lost change', async () => {
	const newestHead = (await listStoredFiles(phone.services.files)).find(isHeadFile)!;
	await phone.services.files.writeFile(newestHead.name, '\0');
	const restartedPhone = await launchPhone(phone.services);
	expect(await restartedPhone.listNotes()).toEqual([]);

	await restartedPhone.backup.refresh();
	await restartedPhone.backup.restoreDocument(await restartedPhone.readLatestCopy());

	expect(await restartedPhone.listNotes()).toEqual(['first']);
});

describe('conflict with the copies of a retired key', () => {
	async function isConflictResolved({ backup }: typeof phone) {
		const copies = await backup.listCopies();
		const { conflictResolvedAtMs = 0 } = backup.getState();
		return copies.every(({ createdAtMs }) => createdAtMs <= conflictResolvedAtMs);
	}

	test('is resolved by erasing', async () => {
		await phone.ledger.eraseLedger();

		expect(await isConflictResolved(phone)).toBe(true);
	});

	test('is resolved by erasing after the clock moved back', async () => {
		phone.services.setNow('2027-05-10T09:00');
		await phone.ledger.eraseLedger();

		expect(await isConflictResolved(phone)).toBe(true);
	});

	test('is resolved by going back to the safety copy', async () => {
		await phone.backup.restoreDocument(await phone.readLatestCopy());
		phone.services.setNow('2027-06-01T20:00');
		await phone.backup.backUpNow();
		await phone.backup.restoreSafetyCopy();

		expect(await isConflictResolved(phone)).toBe(true);
	});

	test('stays open on a new install', async () => {
		expect(await isConflictResolved(await launchSecondPhone())).toBe(false);
	});
});
