/**
 * A new pay day stretches or shrinks the running period: changed from the 1st to the 3rd on
 * 2 June, the period ends on 2 July and keeps its one salary.
 */
import { addDays, addMonths, getDayInMonth, getMonthOfDay, type Day } from '../calendar';
import { validateDayOfMonth } from '../input/dates';
import { getById, upsertById } from '../ledger/collections';
import { updateHead, type Ledger } from '../ledger/ledger';
import { sumAmounts } from '../money';
import type { Period, RecurringItem } from '../records/budget';
import type { Head } from '../records/head';
import { revertPostings } from '../recurring/postings';
import { RuleError } from '../rule-error';
import { getCurrentPeriod, getPeriodStart } from './periods';

/** Returns the day on which the first period with `payDay` would start. */
function getNextPeriodStart(head: Head, payDay: number): Day {
	let month = addMonths(getCurrentPeriod(head).id, 1);
	while (getPeriodStart(month, payDay) <= head.currentDay) month = addMonths(month, 1);
	return getPeriodStart(month, payDay);
}

function isSalary(head: Head, item: RecurringItem): boolean {
	return (
		item.kind === 'income' &&
		item.frequency === 'monthly' &&
		item.dayOfMonth === head.settings.payDay
	);
}

/** Periods lie ahead only after the date has moved back. Their reserves merge into `current`. */
function dropLaterPeriods(head: Head, current: Period): Period[] {
	const earlier = head.periods.filter(({ id }) => id < current.id);
	const later = head.periods.filter(({ id }) => id > current.id);
	if (later.length === 0) return [...earlier, current];
	const merged = [current, ...later];
	return [
		...earlier,
		{
			...current,
			reservedMain: sumAmounts(merged, (period) => period.reservedMain ?? 0),
			releasedMain: sumAmounts(merged, (period) => period.releasedMain ?? 0),
		},
	];
}

export function changePayDay(ledger: Ledger, payDay: number): Ledger {
	const { head } = ledger;
	validateDayOfMonth(payDay);
	if (payDay === head.settings.payDay) return ledger;
	const period = getCurrentPeriod(head);
	if (period.state === 'closed') throw new RuleError('periodClosed');

	const nextStart = getNextPeriodStart(head, payDay);
	let next = ledger;
	for (const { id } of head.recurringItems.filter((item) => isSalary(head, item))) {
		next = revertPostings(next, id, addDays(head.currentDay, 1));
		const salary = getById(next.head.recurringItems, id);
		// With a pay day after the 28th, the running period's own salary may still be due.
		const isStillDue = salary.active && salary.nextDueDay <= period.lastDay;
		const nextDueDay = isStillDue
			? salary.nextDueDay
			: getDayInMonth(getMonthOfDay(nextStart), payDay);
		next = updateHead(next, {
			recurringItems: upsertById(next.head.recurringItems, {
				...salary,
				dayOfMonth: payDay,
				nextDueDay,
			}),
		});
	}
	return updateHead(next, {
		settings: { ...head.settings, payDay },
		periods: dropLaterPeriods(head, { ...period, lastDay: addDays(nextStart, -1) }),
	});
}
