/** Keeps notifications consistent with the ledger, the preferences and the system permission. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { NOTIFICATION_KINDS, type NotificationKind } from '@/core/notifications/notification-kind';
import type { NotificationPermission } from '@/services/notifications/notification-service';

import type { AppCore, Feature } from '../app-core';
import { reportBackgroundError } from '../background-error';
import { createDeferredTask } from '../deferred-task';
import { createOverBudgetAlerts } from './over-budget-alerts';
import { buildSchedule, replaceSchedule } from './schedule';

/** Longer than the delay of portfolio snapshots, so that a change and its snapshot share one run. */
const SYNC_DELAY_MS = 600;

export const PREFERENCE_KEY_BY_KIND = {
	morning: 'notifyMorning',
	weekly: 'notifyWeekly',
	over: 'notifyOver',
} as const;

/** `permission` is `undefined` until the first refresh has read it. */
type NotificationState = { permission: NotificationPermission | undefined };

export type NotificationStore = Feature &
	StoreApi<NotificationState> & {
		/** Shows the system prompt, unless the permission is already granted or denied. */
		requestPermission(): Promise<void>;
		/** Stores the preference even if the permission is refused, so that a later grant applies it. */
		setKindEnabled(kind: NotificationKind, isEnabled: boolean): Promise<void>;
	};

export function createNotificationStore(app: AppCore): NotificationStore {
	const { notifications, lifecycle } = app.services;
	const store = createStore<NotificationState>(() => ({ permission: undefined }));
	const overBudgetAlerts = createOverBudgetAlerts(app);
	const syncTask = createDeferredTask(lifecycle, SYNC_DELAY_MS, syncNotifications);

	async function syncNotifications(): Promise<void> {
		const permission = await notifications.getPermission();
		store.setState({ permission });
		const { status } = app.ledger.getState();
		// A read error can be temporary, and the pending figures then remain correct.
		if (status === 'loading' || status === 'unreadable') return;
		if (status === 'empty') {
			overBudgetAlerts.clearAlertedDays();
			await notifications.dismissDeliveredNotifications();
		}
		const canNotify = status === 'ready' && permission === 'granted';
		if (canNotify) await overBudgetAlerts.sendAlertIfDue().catch(reportBackgroundError);
		await replaceSchedule(app.services, canNotify ? await buildSchedule(app) : []);
	}

	async function updateChannelNames(): Promise<void> {
		const { t } = app.getLocalizer();
		await Promise.all(
			NOTIFICATION_KINDS.map((kind) =>
				notifications.setChannelName(kind, t(`notifications.${kind}.name`))
			)
		);
	}

	async function requestPermission(): Promise<void> {
		if ((await notifications.getPermission()) !== 'requestable') return;
		store.setState({ permission: await notifications.requestPermission() });
		syncTask.scheduleRun();
	}

	async function setKindEnabled(kind: NotificationKind, isEnabled: boolean): Promise<void> {
		app.preferences.setState({ [PREFERENCE_KEY_BY_KIND[kind]]: isEnabled });
		if (isEnabled) await requestPermission();
	}

	async function startUpdates(): Promise<void> {
		await overBudgetAlerts.hydrate();
		app.ledger.subscribe(({ status, ledger }, previous) => {
			if (status !== previous.status || ledger?.head !== previous.ledger?.head) {
				syncTask.scheduleRun();
			}
		});
		app.preferences.subscribe(syncTask.scheduleRun);
		app.i18n.on(
			'languageChanged',
			() => void updateChannelNames().catch(reportBackgroundError)
		);
		await updateChannelNames();
	}

	return {
		...store,
		start: startUpdates,
		refresh: syncTask.runNow,
		requestPermission,
		setKindEnabled,
	};
}
