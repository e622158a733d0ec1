/** Native code finds pending morning notifications by this identifier to correct their figure. */
import type { Day } from '../calendar';

export const MORNING_TIME = '08:00';

export function getMorningNotificationId(day: Day): string {
	return `morning-${day}`;
}
