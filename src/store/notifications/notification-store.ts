import type { AppCore, Feature } from '../app-core';

export type NotificationStore = Feature;

export function createNotificationStore(_app: AppCore): NotificationStore {
	return { async start() {}, async refresh() {} };
}
