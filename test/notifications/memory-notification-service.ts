import type {
	LocalNotification,
	NotificationPermission,
	NotificationService,
	ScheduledNotification,
} from '@/services/notifications/notification-service';

/** Records calls. A pending notification is never delivered. */
export class MemoryNotificationService implements NotificationService {
	permission: NotificationPermission = 'granted';
	promptResult: NotificationPermission = 'granted';
	promptCount = 0;
	channelNames: Record<string, string> = {};
	pending = new Map<string, ScheduledNotification>();
	delivered: LocalNotification[] = [];

	async getPermission() {
		return this.permission;
	}

	async requestPermission() {
		this.promptCount += 1;
		this.permission = this.promptResult;
		return this.permission;
	}

	async openSystemSettings() {}

	async setChannelName(kind: string, name: string) {
		this.channelNames[kind] = name;
	}

	async listPendingIds() {
		return [...this.pending.keys()];
	}

	async scheduleNotification(notification: ScheduledNotification) {
		this.pending.set(notification.id, notification);
	}

	async cancelNotification(id: string) {
		this.pending.delete(id);
	}

	async presentNotification(notification: LocalNotification) {
		this.delivered.push(notification);
	}

	async dismissDeliveredNotifications() {
		this.delivered = [];
	}
}
