/**
 * Spending per logged day plus the period's bills per day: 400.00 over 10 logged days, with bills
 * of 900.00 in a 30-day period, is 40.00 + 30.00 = 70.00 a day.
 */
import { getNotLoggedDays } from '../budget/not-logged';
import { getPeriodOfDay } from '../budget/periods';
import { buildPeriodBudget, getFixedTotal, getNetSpending, getPartsThrough } from '../budget/pool';
import {
	addDays,
	countDays,
	getLaterDay,
	getMonthOfDay,
	listDays,
	type Day,
	type DayRange,
} from '../calendar';
import { isMonthDamaged, listRecords, type Ledger } from '../ledger/ledger';
import { scaleAmount, sumAmounts, type Minor } from '../money';

const WINDOW_DAYS = 30;

/** A total and the number of days that it covers. */
export type SpendingTotal = { amount: Minor; dayCount: number };

export function getDailyAmount({ amount, dayCount }: SpendingTotal): Minor {
	return scaleAmount(amount, 1, dayCount);
}

function getLoggedDays(ledger: Ledger, range: DayRange): Set<Day> {
	const notLoggedDays = getNotLoggedDays(ledger, range);
	return new Set(
		listDays(range).filter(
			(day) => !notLoggedDays.has(day) && !isMonthDamaged(ledger, getMonthOfDay(day))
		)
	);
}

/** Sums everyday and wallet spending, net of refunds, over the logged days of the 30 through `lastDay`. */
export function getEverydayTotal(ledger: Ledger, lastDay: Day): SpendingTotal {
	const firstDay = getLaterDay(
		addDays(lastDay, 1 - WINDOW_DAYS),
		ledger.head.settings.installDate
	);
	const range = { firstDay, lastDay };
	const transactions = listRecords(ledger, 'transactions', range);
	const loggedDays = getLoggedDays(ledger, range);
	// Postings and spread costs are part of the bills.
	const entries = transactions.filter(
		({ day, recurringId, spread }) => !recurringId && !spread && loggedDays.has(day)
	);
	return { amount: sumAmounts(entries, getNetSpending), dayCount: loggedDays.size };
}

/** Returns the fixed costs of the period that contains `day`: bills, reserves and spread costs. */
export function getBillsTotal(ledger: Ledger, day: Day): SpendingTotal {
	const period = getPeriodOfDay(ledger.head, day);
	const fixedTotal = getFixedTotal(getPartsThrough(buildPeriodBudget(ledger, period), day));
	// The reserve released by a deleted yearly bill can exceed the period's bills.
	return { amount: Math.max(fixedTotal, 0), dayCount: countDays(period) };
}
