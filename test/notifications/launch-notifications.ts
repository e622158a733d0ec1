import { saveTransaction } from '@/core/transactions/save';
import type { Services } from '@/services/services';
import { createNotificationStore } from '@/store/notifications/notification-store';

import { launchAppCore } from '../test-services';

/** Launches the base budget with its notification store. Reusing `services` simulates a restart. */
export async function launchWithNotifications(services: Services) {
	const app = await launchAppCore(services);
	const notifications = createNotificationStore(app);
	await notifications.start();
	await notifications.refresh();

	function saveExpense(amount: number) {
		const input = { id: services.createId(), amount, currency: 'EUR', note: '' };
		return app.ledger.applyChange((ledger, context) =>
			saveTransaction(ledger, { ...input, kind: 'expense', day: context.today }, context)
		);
	}

	return { ...app, notifications, saveExpense };
}
