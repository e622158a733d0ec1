/** Sends the over-budget alert at most once per date, across restarts too. */
import * as z from 'zod';

import { getLocalTime } from '@/core/calendar';
import type { Ledger } from '@/core/ledger/ledger';
import { findOverBudgetAlert } from '@/core/notifications/over-budget-alert';
import { daySchema } from '@/core/records/fields';
import type { LocalNotification } from '@/services/notifications/notification-service';

import type { AppCore } from '../app-core';
import { createPersistedStore } from '../persisted-store';
import { getOverBudgetText } from './notification-text';

/** More than one, because travel can move the date back and forward again. */
const MAX_ALERTED_DAY_COUNT = 7;

type OverBudgetAlerts = {
	hydrate(): Promise<void>;
	/** Calls must not overlap. */
	sendAlertIfDue(): Promise<void>;
	clearAlertedDays(): void;
};

export function createOverBudgetAlerts(app: AppCore): OverBudgetAlerts {
	const { keyValueStorage, notifications, clock } = app.services;
	const store = createPersistedStore({
		storage: keyValueStorage,
		name: 'overBudgetAlerts',
		schema: z.object({ alertedDays: z.array(daySchema) }),
		initialState: { alertedDays: [] },
	});

	function buildNotification(ledger: Ledger): LocalNotification | undefined {
		const alert = findOverBudgetAlert(ledger, app.rates.getState().table);
		if (!alert) return undefined;
		return {
			id: `over-${alert.figures.day}`,
			kind: 'over',
			...getOverBudgetText(alert, ledger.head.settings.mainCurrency, app.getLocalizer()),
		};
	}

	async function sendAlertIfDue(): Promise<void> {
		const { today } = getLocalTime(clock.getNow());
		const { alertedDays } = store.getState();
		if (!app.preferences.getState().notifyOver || alertedDays.includes(today)) return;
		// Just after midnight the ledger can still be on the previous day.
		const notification = await app.ledger.readLedger((ledger) =>
			ledger.head.currentDay === today ? buildNotification(ledger) : undefined
		);
		if (!notification) return;
		await notifications.presentNotification(notification);
		store.setState({ alertedDays: [...alertedDays, today].slice(-MAX_ALERTED_DAY_COUNT) });
	}

	return {
		hydrate: store.hydrate,
		sendAlertIfDue,
		clearAlertedDays: () => store.setState({ alertedDays: [] }),
	};
}
