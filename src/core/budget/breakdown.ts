/** The signed lines that add up to today's pool: 3000.00 − 900.00 − 694.00 = 1406.00. */
import type { Ledger } from '../ledger/ledger';
import { checkMinor, type Minor } from '../money';
import { sumUnpostedAmounts } from '../recurring/item-amount';
import { getPartsThrough, PART_NAMES, PART_SIGNS, type PoolParts } from './pool';
import type { TodayFigures } from './today';
import { listDayResults, type DayResult } from './totals';

export type Breakdown = {
	/** They include today's changes, so they sum to the frozen pool plus `pendingChange`. */
	lines: { part: keyof PoolParts; amount: Minor }[];
	/** Recurring income that counts already but is due later in the period. */
	pendingIncome: Minor;
	days: DayResult[];
};

const ALWAYS_LISTED_PARTS: (keyof PoolParts)[] = ['recurringIncome', 'bills', 'spent'];

export function getBreakdown(ledger: Ledger, { budget, day, spent }: TodayFigures): Breakdown {
	const throughToday = getPartsThrough(budget, day);
	const parts = { ...throughToday, spent: throughToday.spent - spent };
	return {
		lines: PART_NAMES.filter(
			(part) => parts[part] !== 0 || ALWAYS_LISTED_PARTS.includes(part)
		).map((part) => ({
			part,
			amount: checkMinor(parts[part] * PART_SIGNS[part]),
		})),
		pendingIncome: sumUnpostedAmounts(ledger.head, 'income', budget.period.lastDay),
		days: listDayResults(ledger, budget),
	};
}
