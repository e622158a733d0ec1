import type { Clock } from '@/services/clock/clock';
import type { NotificationService } from '@/services/notifications/notification-service';

export type BrowserNotificationService = NotificationService;

export function createBrowserNotificationService(_clock: Clock): BrowserNotificationService {
	return { getPermission: async () => 'undetermined' };
}
