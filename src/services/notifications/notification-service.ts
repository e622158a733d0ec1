import type { NotificationKind } from '@/core/notifications/notification-kind';

/** `requestable`: the system prompt can still be shown. `denied`: only system settings can grant it. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export type LocalNotification = { id: string; kind: NotificationKind; title: string; body: string };

export type ScheduledNotification = LocalNotification & { deliveryTimeMs: number };

export type NotificationService = {
	getPermission(): Promise<NotificationPermission>;
	requestPermission(): Promise<NotificationPermission>;
	openSystemSettings(): Promise<void>;
	/** Creates or renames the Android channel of `kind`. Call it before `requestPermission`. */
	setChannelName(kind: NotificationKind, name: string): Promise<void>;
	listPendingIds(): Promise<string[]>;
	/** Replaces a pending notification with the same `id`. `deliveryTimeMs` must be in the future. */
	scheduleNotification(notification: ScheduledNotification): Promise<void>;
	cancelNotification(id: string): Promise<void>;
	/** Delivers immediately, also while the app is in the foreground. */
	presentNotification(notification: LocalNotification): Promise<void>;
	dismissDeliveredNotifications(): Promise<void>;
};
