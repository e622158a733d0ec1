/** A phone for tests of the backup store: the real stores over in-memory services. */
import { groupCopiesByKey } from '@/core/backup/backup-copy';
import { getMonthRecords, listStoredMonths } from '@/core/ledger/ledger';
import { saveTransaction } from '@/core/transactions/save';
import { createICloudStorage } from '@/services/cloud/icloud-storage';
import type { DocumentService } from '@/services/documents/document-service';
import { createAppCore } from '@/store/app-core';
import { createBackupStore } from '@/store/backup/backup-store';

import { BASE_ONBOARDING } from '../scenario';
import { createTestServices } from '../test-services';
import { FakeICloudContainer } from './fake-icloud-container';
import { createMemorySecureStorage } from './memory-secure-storage';

/** Phones that share `container` share one cloud account. */
export function createPhoneServices(container = new FakeICloudContainer()) {
	const documents = {
		pickDocument: jest.fn(),
		shareDocument: jest.fn(),
	} satisfies DocumentService;
	const services = createTestServices({
		cloud: createICloudStorage(container),
		secureStorage: createMemorySecureStorage(),
	});
	return { ...services, documents, container };
}

export async function launchPhone(services = createPhoneServices()) {
	const app = createAppCore(services);
	const backup = createBackupStore(app);
	await app.loadState();
	await backup.start();

	return {
		...app,
		services,
		backup,
		addExpense: (note: string) =>
			app.ledger.applyChange((ledger, context) =>
				saveTransaction(
					ledger,
					{
						id: note,
						kind: 'expense',
						amount: 5_00,
						currency: 'EUR',
						day: context.today,
						note,
					},
					context
				)
			),
		/** Returns the notes of the expenses added by `addExpense`. */
		listNotes: () =>
			app.ledger.readLedger((ledger) =>
				listStoredMonths(ledger.head)
					.flatMap((month) => getMonthRecords(ledger, month).transactions)
					.filter(({ recurringId }) => !recurringId)
					.map(({ note }) => note)
			),
		async readLatestCopy() {
			const [group] = groupCopiesByKey(await backup.listCopies());
			return backup.readCopy(group!.latestCopy);
		},
	};
}

/** Returns an onboarded phone with the one expense `first`, and one copy in its cloud. */
export async function createBackedUpPhone(services = createPhoneServices()) {
	const phone = await launchPhone(services);
	await phone.ledger.setUpLedger(BASE_ONBOARDING);
	await phone.addExpense('first');
	await phone.backup.backUpNow();
	return phone;
}
