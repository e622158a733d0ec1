/**
 * Brings the ledger to a date. Missed days get the fund they would have had at their midnight:
 * a pool of 2100.00 left alone from 1 June has a fund of 84.00 on the 6th.
 */
import { addDays, getDayInMonth, getEarlierDay, listMonths, type Day } from '../calendar';
import {
	isMonthDamaged,
	requireMonths,
	updateHead,
	type ChangeContext,
	type Ledger,
} from '../ledger/ledger';
import type { Head } from '../records/head';
import { postDueItems } from '../recurring/postings';
import { freezeReserves } from '../recurring/reserves';
import { freezeFundedDays } from './funding';
import { truncateAbsences } from './not-logged';
import { getCurrentPeriod, getPeriodOfDay, savePeriod } from './periods';
import { buildPeriodBudget } from './pool';

/** Advances to `targetDay`, or to the end of the period that contains tomorrow if that is earlier. */
function advanceWithinPeriod(ledger: Ledger, targetDay: Day, context: ChangeContext): Ledger {
	const firstDay = addDays(ledger.head.currentDay, 1);
	const currentPeriod = getCurrentPeriod(ledger.head);
	let next = ledger;
	if (firstDay > currentPeriod.lastDay) {
		next = freezeReserves(next, currentPeriod);
		next = savePeriod(next, getPeriodOfDay(next.head, firstDay));
	}
	const lastDay = getEarlierDay(getPeriodOfDay(next.head, firstDay).lastDay, targetDay);
	next = postDueItems(updateHead(next, { currentDay: lastDay }), lastDay, context);

	const period = getCurrentPeriod(next.head);
	if (period.state === 'closed') return next;
	return freezeFundedDays(next, buildPeriodBudget(next, period), { firstDay, lastDay });
}

/** Nothing is deleted: the funds of later days are recomputed when they are reached again. */
function rewindToDay(ledger: Ledger, targetDay: Day): Ledger {
	const { head } = ledger;
	return updateHead(ledger, {
		currentDay: targetDay,
		lastOpenedDay: getEarlierDay(head.lastOpenedDay, targetDay),
		setupState: head.setupState === 'open' ? 'complete' : head.setupState,
		absences: truncateAbsences(head, targetDay),
		periods: head.periods.map((period) =>
			period.state === 'open' && period.lastDay >= targetDay
				? { ...period, totals: undefined }
				: period
		),
	});
}

export function isBeforeSetup(head: Head, day: Day): boolean {
	return day < head.settings.installDate;
}

/** Returns the later `day`, or the last day before a damaged month in which no fund can be frozen. */
export function getLastReachableDay(ledger: Ledger, day: Day): Day {
	const laterMonths = listMonths({ firstDay: ledger.head.currentDay, lastDay: day }).slice(1);
	requireMonths(ledger, laterMonths);
	const damagedMonth = laterMonths.find((month) => isMonthDamaged(ledger, month));
	return damagedMonth ? addDays(getDayInMonth(damagedMonth, 1), -1) : day;
}

/**
 * Returns the same ledger when it is already at `targetDay`. A date before onboarding has no
 * budget, so the ledger stays where it is until the clock is right again.
 */
export function advanceToDay(ledger: Ledger, targetDay: Day, context: ChangeContext): Ledger {
	const { head } = ledger;
	if (targetDay === head.currentDay || isBeforeSetup(head, targetDay)) return ledger;
	if (targetDay < head.currentDay) return rewindToDay(ledger, targetDay);

	requireMonths(
		ledger,
		listMonths({ firstDay: getCurrentPeriod(head).firstDay, lastDay: targetDay })
	);
	let next = ledger;
	while (next.head.currentDay < targetDay) next = advanceWithinPeriod(next, targetDay, context);
	return next;
}
