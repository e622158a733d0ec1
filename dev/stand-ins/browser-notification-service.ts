/** The phone's notification center. It survives a reload and delivers by the dev clock. */
import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseInboxEntry } from '@/core/outlook/inbox-entry';
import type { Clock } from '@/services/clock/clock';
import type {
	NotificationPermission,
	NotificationService,
	ScheduledNotification,
} from '@/services/notifications/notification-service';

import { sharedStorage } from './browser-surface-service';
import { correctPendingNotifications } from './correct-pending-notifications';

const MAX_DELIVERED_COUNT = 30;

type NotificationCenterState = {
	permission: NotificationPermission;
	/** The result of the next permission prompt. */
	promptResult: 'granted' | 'denied';
	/** Soonest first. */
	pending: ScheduledNotification[];
	/** Oldest first. */
	delivered: ScheduledNotification[];
};

export type BrowserNotificationService = NotificationService & {
	store: StoreApi<NotificationCenterState>;
	deliverDueNotifications(): void;
	/** Simulates a change in system settings and the app's return to the foreground. */
	setPermission(permission: NotificationPermission): void;
};

export function createBrowserNotificationService(clock: Clock): BrowserNotificationService {
	const store = createStore(
		persist(
			(): NotificationCenterState => ({
				permission: 'requestable',
				promptResult: 'granted',
				pending: [],
				delivered: [],
			}),
			{ name: 'evenday.notificationCenter' }
		)
	);

	function deliverNotifications(notifications: ScheduledNotification[]): void {
		const { permission, delivered } = store.getState();
		if (permission !== 'granted') return;
		store.setState({ delivered: [...delivered, ...notifications].slice(-MAX_DELIVERED_COUNT) });
	}

	function deliverDueNotifications(): void {
		const { pending } = store.getState();
		const nowMs = clock.getNow().getTime();
		deliverNotifications(pending.filter(({ deliveryTimeMs }) => deliveryTimeMs <= nowMs));
		store.setState({ pending: pending.filter(({ deliveryTimeMs }) => deliveryTimeMs > nowMs) });
	}

	function listPendingExcept(id: string): ScheduledNotification[] {
		return store.getState().pending.filter((notification) => notification.id !== id);
	}

	function setPermission(permission: NotificationPermission): void {
		deliverDueNotifications();
		store.setState({ permission });
		document.dispatchEvent(new Event('visibilitychange'));
	}

	sharedStorage.subscribe(({ outlook, inbox }, previous) => {
		if (!outlook || inbox.length <= previous.inbox.length) return;
		const entries = inbox.flatMap(({ json }) => parseInboxEntry(json) ?? []);
		const pending = correctPendingNotifications(store.getState().pending, outlook, entries);
		store.setState({ pending });
	});

	return {
		store,
		deliverDueNotifications,
		setPermission,
		getPermission: async () => store.getState().permission,
		async requestPermission() {
			const { permission, promptResult } = store.getState();
			if (permission === 'requestable') store.setState({ permission: promptResult });
			return store.getState().permission;
		},
		async openSystemSettings() {
			const isAllowed = confirm('Stand-in for system settings: allow notifications?');
			setPermission(isAllowed ? 'granted' : 'denied');
		},
		async setChannelName() {},
		async listPendingIds() {
			deliverDueNotifications();
			return store.getState().pending.map(({ id }) => id);
		},
		async scheduleNotification(notification) {
			const pending = [...listPendingExcept(notification.id), notification].sort(
				(left, right) => left.deliveryTimeMs - right.deliveryTimeMs
			);
			store.setState({ pending });
		},
		async cancelNotification(id) {
			store.setState({ pending: listPendingExcept(id) });
		},
		async presentNotification(notification) {
			deliverNotifications([{ ...notification, deliveryTimeMs: clock.getNow().getTime() }]);
		},
		async dismissDeliveredNotifications() {
			store.setState({ delivered: [] });
		},
	};
}
