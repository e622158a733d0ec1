/** The preview's counterpart of PendingNotifications.swift, which runs while the app is closed. */
import { getLocalTime } from '@/core/calendar';
import { computeDayFigure, type DayFigure } from '@/core/outlook/day-figure';
import type { InboxEntry } from '@/core/outlook/inbox-entry';
import type { Outlook } from '@/core/outlook/outlook';
import { getFormatter } from '@/i18n/formatter';
import type { ScheduledNotification } from '@/services/notifications/notification-service';

function describeRemaining(
	{ labels, locale, currency }: Outlook,
	figure: DayFigure | undefined
): string {
	if (!figure) return labels.staleMessage;
	const label = figure.remaining < 0 ? labels.overSentence : labels.leftSentence;
	const amount = getFormatter(locale).formatMoney(Math.abs(figure.remaining), currency);
	return label.replace('{amount}', () => amount);
}

/** Returns the mornings with `entries` counted. The weekly summary cannot be corrected and is removed. */
export function correctPendingNotifications(
	pending: readonly ScheduledNotification[],
	outlook: Outlook,
	entries: readonly InboxEntry[]
): ScheduledNotification[] {
	return pending
		.filter(({ kind }) => kind === 'morning')
		.map((morning) => {
			const { today: day } = getLocalTime(new Date(morning.deliveryTimeMs));
			const figure = computeDayFigure(outlook, entries, day);
			return { ...morning, body: describeRemaining(outlook, figure) };
		});
}
