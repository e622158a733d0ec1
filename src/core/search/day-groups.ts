/** A day's total is that of its listed rows: 19.60 spent and 4.00 refunded is 15.60. */
import { getNetSpending } from '../budget/pool';
import type { Day } from '../calendar';
import { appendToGroup } from '../groups';
import { sumAmounts, type Minor } from '../money';
import type { Transaction } from '../records/month';

export type DayGroup = {
	day: Day;
	transactions: Transaction[];
	/** Expenses less refunds; `undefined` on a day that has only income. */
	netSpending: Minor | undefined;
};

/** Keeps the order of `transactions`. */
export function groupByDay(transactions: readonly Transaction[]): DayGroup[] {
	const transactionsByDay = new Map<Day, Transaction[]>();
	for (const transaction of transactions) {
		appendToGroup(transactionsByDay, transaction.day, transaction);
	}
	return [...transactionsByDay].map(([day, group]) => ({
		day,
		transactions: group,
		netSpending: group.every(({ kind }) => kind === 'income')
			? undefined
			: sumAmounts(group, getNetSpending),
	}));
}
