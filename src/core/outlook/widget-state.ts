import { addDays, type Day } from '../calendar';
import { computeDayFigure, type DayFigure } from './day-figure';
import type { InboxEntry } from './inbox-entry';
import type { Outlook } from './outlook';

export type WidgetState =
	| { type: 'locked' }
	| { type: 'stale' }
	| { type: 'figure'; today: DayFigure; tomorrow: DayFigure | undefined };

export function getWidgetState(
	outlook: Outlook,
	inbox: readonly InboxEntry[],
	day: Day
): WidgetState {
	const { widgetsLockedFromDay } = outlook;
	if (widgetsLockedFromDay && day >= widgetsLockedFromDay) return { type: 'locked' };
	const today = computeDayFigure(outlook, inbox, day);
	if (!today) return { type: 'stale' };
	return { type: 'figure', today, tomorrow: computeDayFigure(outlook, inbox, addDays(day, 1)) };
}
