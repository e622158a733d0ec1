/**
 * The coming days' figures, read from a copy of the ledger that is advanced like the real one:
 * with a pool of 2100.00 and 40.00 spent on 1 June, the 2nd has 71.03 and the 3rd has 73.57.
 */
import { advanceToDay, getLastReachableDay } from '../budget/advance';
import { buildPeriodBudget, getSpentOnDay } from '../budget/pool';
import { getTodayFigures } from '../budget/today';
import { addDays, intersectRanges, type Day } from '../calendar';
import { listRecords, type ChangeContext, type Ledger } from '../ledger/ledger';
import type { OutlookDay } from './outlook';

/** After a longer absence the days count as not logged, so a projected figure would mislead. */
const DAYS_AHEAD = 14;

/** The copy is never saved, so the ids and times of its postings do not matter. */
function createProjectionContext(day: Day): ChangeContext {
	return {
		today: day,
		time: '00:00',
		timestamp: `${day}T00:00:00.000Z`,
		createId: () => 'projected',
	};
}

/** Returns the current day and the days after it, up to the first day that has no fund. */
export function projectDays(ledger: Ledger): OutlookDay[] {
	if (!getTodayFigures(ledger)) return [];
	const { currentDay } = ledger.head;
	const lastDay = getLastReachableDay(ledger, addDays(currentDay, DAYS_AHEAD));
	const range = { firstDay: currentDay, lastDay };
	const projected = advanceToDay(ledger, lastDay, createProjectionContext(lastDay));

	const fundedDays = projected.head.periods.flatMap((period) => {
		const records = listRecords(projected, 'dayRecords', intersectRanges(range, period));
		if (records.length === 0) return [];
		const budget = buildPeriodBudget(projected, period);
		return records.map((record) => ({
			...record,
			periodFirstDay: period.firstDay,
			spent: getSpentOnDay(budget, record.day),
		}));
	});
	return fundedDays.filter(({ day }, index) => day === addDays(currentDay, index));
}
