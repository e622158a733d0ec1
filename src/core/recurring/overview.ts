/** What the recurring items mean for the running period: 3000.00 in and 900.00 out leave 2100.00. */
import { getCurrentPeriod, getPeriodOfDay } from '../budget/periods';
import { buildPeriodBudget, PART_SIGNS } from '../budget/pool';
import { addDays, type Day } from '../calendar';
import type { Ledger } from '../ledger/ledger';
import { checkMinor, sumAmounts, type Minor } from '../money';
import type { Period, RecurringItem } from '../records/budget';
import type { Head } from '../records/head';
import { getItemAmountMain } from './item-amount';
import { getReserveShare, isReservedBill } from './reserves';
import { getDueDayFrom, sortByDueDay } from './schedule';

const RECURRING_PARTS = ['recurringIncome', 'bills', 'reserved', 'released'] as const;

type RecurringOverview = {
	period: Period;
	/** Signed as in the pool. The reserve lines are left out when they are zero. */
	lines: { part: (typeof RECURRING_PARTS)[number]; amount: Minor }[];
	total: Minor;
};

export type ReservePlan = {
	/**
	 * `amountMain` is the share of this period or, if the bill has just been posted, of the next.
	 * In the period in which the bill is `due`, it is the part that was not set aside.
	 */
	type: 'thisPeriod' | 'nextPeriod' | 'due';
	amountMain: Minor;
	/** What ended periods have set aside. */
	reservedMain: Minor;
};

export function getRecurringOverview(ledger: Ledger): RecurringOverview {
	const period = getCurrentPeriod(ledger.head);
	const { opening } = buildPeriodBudget(ledger, period);
	const lines = RECURRING_PARTS.map((part) => ({
		part,
		amount: checkMinor(PART_SIGNS[part] * opening[part]),
	})).filter(
		({ part, amount }) => amount !== 0 || part === 'recurringIncome' || part === 'bills'
	);
	return { period, lines, total: sumAmounts(lines, ({ amount }) => amount) };
}

/** Returns `undefined` unless `item` is an active quarterly or yearly bill that has a rate. */
export function getReservePlan(head: Head, item: RecurringItem): ReservePlan | undefined {
	const billMain = getItemAmountMain(head, item);
	if (!item.active || !isReservedBill(item) || billMain === undefined) return undefined;
	const period = getCurrentPeriod(head);
	const reservedMain = item.reserve?.amountMain ?? 0;
	if (item.nextDueDay <= period.lastDay) {
		return { type: 'due', amountMain: Math.max(billMain - reservedMain, 0), reservedMain };
	}
	const share = getReserveShare(head, period, item);
	if (share !== undefined) return { type: 'thisPeriod', amountMain: share, reservedMain };
	const nextPeriod = getPeriodOfDay(head, addDays(period.lastDay, 1));
	const nextShare = getReserveShare(head, nextPeriod, item);
	return nextShare === undefined
		? undefined
		: { type: 'nextPeriod', amountMain: nextShare, reservedMain };
}

/** After the date has moved back, the next due date may already have a posting. */
function getUpcomingDueDay(item: RecurringItem, today: Day): Day {
	const isPostedAhead = item.lastPostedDay !== undefined && item.lastPostedDay > today;
	return isPostedAhead
		? getDueDayFrom(item, item.nextDueDay, addDays(today, 1))
		: item.nextDueDay;
}

/** Each group is ordered by next due date. */
export function groupRecurringItems(
	head: Head
): Record<'income' | 'bills' | 'paused', RecurringItem[]> {
	const items = sortByDueDay(
		head.recurringItems.map((item) => ({
			...item,
			nextDueDay: getUpcomingDueDay(item, head.currentDay),
		}))
	);
	return {
		income: items.filter(({ active, kind }) => active && kind === 'income'),
		bills: items.filter(({ active, kind }) => active && kind === 'expense'),
		paused: items.filter(({ active }) => !active),
	};
}
