/** A category's spending is net of refunds: 120.00 spent and 20.00 refunded is 100.00. */
import { getNetSpending } from '../budget/pool';
import { getEarlierDay, type DayRange } from '../calendar';
import { listRecords, type Ledger } from '../ledger/ledger';
import type { Minor } from '../money';

/** `undefined` for entries without a category. */
type CategoryId = string | undefined;

export type CategorySpending = { categoryId: CategoryId; amount: Minor; previousAmount: Minor };

/** Counts wallet, spread and history-only entries in full, and neither bills nor future entries. */
function sumByCategory(ledger: Ledger, { firstDay, lastDay }: DayRange): Map<CategoryId, Minor> {
	const range = { firstDay, lastDay: getEarlierDay(lastDay, ledger.head.currentDay) };
	const amounts = new Map<CategoryId, Minor>();
	for (const transaction of listRecords(ledger, 'transactions', range)) {
		const { categoryId, kind, recurringId } = transaction;
		if (kind === 'income' || recurringId) continue;
		amounts.set(categoryId, (amounts.get(categoryId) ?? 0) + getNetSpending(transaction));
	}
	return amounts;
}

/** Returns the categories used in either range, largest first. */
export function listCategorySpending(
	ledger: Ledger,
	range: DayRange,
	previousRange: DayRange | undefined
): CategorySpending[] {
	const amounts = sumByCategory(ledger, range);
	const previousAmounts = previousRange
		? sumByCategory(ledger, previousRange)
		: new Map<CategoryId, Minor>();
	return [...new Set([...amounts.keys(), ...previousAmounts.keys()])]
		.map((categoryId) => ({
			categoryId,
			amount: amounts.get(categoryId) ?? 0,
			previousAmount: previousAmounts.get(categoryId) ?? 0,
		}))
		.sort(
			(left, right) =>
				right.amount - left.amount || right.previousAmount - left.previousAmount
		);
}
