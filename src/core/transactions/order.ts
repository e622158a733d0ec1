import type { Day } from '../calendar';
import type { Transaction } from '../records/month';

/** A posting that lies ahead, after the date has moved back, stays hidden until its date. */
export function isTransactionVisible(transaction: Transaction, today: Day): boolean {
	return !transaction.recurringId || transaction.day <= today;
}

function compareDescending(left: string, right: string): number {
	if (left === right) return 0;
	return left < right ? 1 : -1;
}

/** Returns a copy ordered by day, then time, then insertion, latest first. */
export function sortLatestFirst(transactions: readonly Transaction[]): Transaction[] {
	return [...transactions]
		.reverse()
		.sort(
			(left, right) =>
				compareDescending(left.day, right.day) ||
				compareDescending(left.time ?? '', right.time ?? '')
		);
}
