import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import type {
	LocalNotification,
	NotificationPermission,
	NotificationService,
} from './notification-service';

function convertPermission({
	status,
	granted,
	canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
	if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
	// Android reports the status `denied` before the first prompt too. Its `granted` is true when the
	// runtime permission is held but notifications are disabled, which no prompt can change.
	return canAskAgain && !granted ? 'requestable' : 'denied';
}

async function addRequest(
	{ id, title, body }: LocalNotification,
	trigger: Notifications.NotificationTriggerInput
): Promise<void> {
	await Notifications.scheduleNotificationAsync({
		identifier: id,
		content: { title, body, sound: true },
		trigger,
	});
}

export function createDeviceNotificationService(): NotificationService {
	Notifications.setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			// Android shows no banner in the foreground unless `shouldPlaySound` is true.
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});

	return {
		getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
		async requestPermission() {
			const options = { ios: { allowAlert: true, allowSound: true } };
			return convertPermission(await Notifications.requestPermissionsAsync(options));
		},
		openSystemSettings: openSettings,
		async setChannelName(kind, name) {
			const { DEFAULT, HIGH } = Notifications.AndroidImportance;
			const importance = kind === 'over' ? HIGH : DEFAULT;
			await Notifications.setNotificationChannelAsync(kind, { name, importance });
		},
		async listPendingIds() {
			const requests = await Notifications.getAllScheduledNotificationsAsync();
			return requests.map(({ identifier }) => identifier);
		},
		scheduleNotification: (notification) =>
			addRequest(notification, {
				type: Notifications.SchedulableTriggerInputTypes.DATE,
				date: notification.deliveryTimeMs,
				channelId: notification.kind,
			}),
		cancelNotification: Notifications.cancelScheduledNotificationAsync,
		presentNotification: (notification) =>
			addRequest(notification, { channelId: notification.kind }),
		dismissDeliveredNotifications: Notifications.dismissAllNotificationsAsync,
	};
}
