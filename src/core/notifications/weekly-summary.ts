/**
 * Monday's summary of the seven complete days before it. Its text is fixed when it is scheduled,
 * so it is read from a copy of the ledger that is opened on that Monday with no further entries.
 */
import { advanceToDay, getLastReachableDay } from '../budget/advance';
import { recordAppOpened } from '../budget/not-logged';
import { buildPeriodBudget } from '../budget/pool';
import { listDayResults, type DayResult } from '../budget/totals';
import { addDays, getWeekday, isDayInRange, listDays, type Day, type DayRange } from '../calendar';
import type { ChangeContext, Ledger } from '../ledger/ledger';
import type { RatesResponse } from '../market/contract';
import { getPastRunway, getRunway } from '../runway/runway';
import { compareRunways, type RunwayChange } from './runway-change';

export const WEEKLY_SUMMARY_TIME = '09:00';

const MONDAY = 1;
const DAYS_PER_WEEK = 7;

export type WeeklySummary = {
	deliveryDay: Day;
	week: DayRange;
	/** Includes the days that ended near their limit. */
	underDayCount: number;
	overDayCount: number;
	runwayChange: RunwayChange;
};

/** Native code finds a pending summary by the prefix of this identifier. */
export function getWeeklyNotificationId(deliveryDay: Day): string {
	return `weekly-${deliveryDay}`;
}

function listLoggedDays(ledger: Ledger, week: DayRange): DayResult[] {
	return ledger.head.periods
		.filter((period) => period.firstDay <= week.lastDay && period.lastDay >= week.firstDay)
		.flatMap((period) => listDayResults(ledger, buildPeriodBudget(ledger, period)))
		.filter(({ day, isLogged }) => isLogged && isDayInRange(day, week));
}

/** Returns `undefined` if none of the seven days before the current day is logged. */
function summarizePastWeek(
	ledger: Ledger,
	rates: RatesResponse | undefined
): WeeklySummary | undefined {
	const { currentDay } = ledger.head;
	const week = {
		firstDay: addDays(currentDay, -DAYS_PER_WEEK),
		lastDay: addDays(currentDay, -1),
	};
	const loggedDays = listLoggedDays(ledger, week);
	if (loggedDays.length === 0) return undefined;
	const overDayCount = loggedDays.filter(({ status }) => status === 'over').length;
	return {
		deliveryDay: currentDay,
		week,
		underDayCount: loggedDays.length - overDayCount,
		overDayCount,
		runwayChange: compareRunways(
			getRunway(ledger, rates),
			getPastRunway(ledger, week.firstDay)
		),
	};
}

/** Returns next Monday's summary, preceded by the current day's if that is a Monday. */
export function projectWeeklySummaries(
	ledger: Ledger,
	rates: RatesResponse | undefined,
	context: ChangeContext
): WeeklySummary[] {
	const { currentDay } = ledger.head;
	const lastDay = getLastReachableDay(ledger, addDays(currentDay, DAYS_PER_WEEK));
	return listDays({ firstDay: currentDay, lastDay })
		.filter((day) => getWeekday(day) === MONDAY)
		.map((day) => recordAppOpened(advanceToDay(ledger, day, context)))
		.flatMap((projected) => summarizePastWeek(projected, rates) ?? []);
}
