export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export type NotificationService = {
	getPermission(): Promise<NotificationPermission>;
};
