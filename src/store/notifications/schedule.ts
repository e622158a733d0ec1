/** At most 15 mornings and 2 summaries are pending, well within the 64 that iOS retains. */
import { createLocalDate } from '@/core/calendar';
import type { Ledger } from '@/core/ledger/ledger';
import { projectMornings } from '@/core/notifications/mornings';
import {
	getWeeklyNotificationId,
	projectWeeklySummaries,
	WEEKLY_SUMMARY_TIME,
} from '@/core/notifications/weekly-summary';
import { getMorningNotificationId, MORNING_TIME } from '@/core/outlook/morning';
import type { ScheduledNotification } from '@/services/notifications/notification-service';
import type { Services } from '@/services/services';

import type { AppCore } from '../app-core';
import { createChangeContext } from '../ledger/ledger-store';
import { getMorningText, getWeeklyText } from './notification-text';

function buildMorningNotifications(app: AppCore, ledger: Ledger): ScheduledNotification[] {
	return projectMornings(ledger).map((morning) => ({
		id: getMorningNotificationId(morning.day),
		kind: 'morning',
		deliveryTimeMs: createLocalDate(morning.day, MORNING_TIME).getTime(),
		...getMorningText(morning, ledger.head.settings.mainCurrency, app.getLocalizer()),
	}));
}

function buildWeeklyNotifications(app: AppCore, ledger: Ledger): ScheduledNotification[] {
	const context = createChangeContext(app.services);
	return projectWeeklySummaries(ledger, app.rates.getState().table, context).map((summary) => ({
		id: getWeeklyNotificationId(summary.deliveryDay),
		kind: 'weekly',
		deliveryTimeMs: createLocalDate(summary.deliveryDay, WEEKLY_SUMMARY_TIME).getTime(),
		...getWeeklyText(summary, app.getLocalizer()),
	}));
}

/** Includes today's notifications even if their delivery time has passed. */
export function buildSchedule(app: AppCore): Promise<ScheduledNotification[]> {
	const { notifyMorning, notifyWeekly } = app.preferences.getState();
	return app.ledger.readLedger((ledger) => [
		...(notifyMorning ? buildMorningNotifications(app, ledger) : []),
		...(notifyWeekly ? buildWeeklyNotifications(app, ledger) : []),
	]);
}

/** Replaces by identifier, so that an interrupted call never leaves the schedule empty. */
export async function replaceSchedule(
	{ notifications, clock, lifecycle }: Services,
	schedule: readonly ScheduledNotification[]
): Promise<void> {
	const pendingIds = await notifications.listPendingIds();
	const nowMs = clock.getNow().getTime();
	const upcoming = schedule.filter(({ deliveryTimeMs }) => deliveryTimeMs > nowMs);
	// Android's inexact alarms fire late, so an overdue notification stays until the app is opened.
	const retained = lifecycle.isForeground() ? upcoming : schedule;
	const obsoleteIds = pendingIds.filter(
		(pendingId) => !retained.some(({ id }) => id === pendingId)
	);
	await Promise.all([
		...obsoleteIds.map((id) => notifications.cancelNotification(id)),
		...upcoming.map((notification) => notifications.scheduleNotification(notification)),
	]);
}
