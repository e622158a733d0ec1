import { getLaterDay, type Day } from '../calendar';
import { getMonthRecords, listMonthsWithTransactions, type Ledger } from '../ledger/ledger';
import type { Head } from '../records/head';

/** What a restore conflict shows of each side. `lastDay` is the date of the latest entry. */
export type EntrySummary = { entryCount: number; lastDay?: Day };

export function countEntries(head: Head): number {
	return Object.values(head.monthSummaries).reduce(
		(total, summary) => total + summary.transactionCount,
		0
	);
}

/** Reads only the latest month that has entries. */
export function summarizeEntries(ledger: Ledger): EntrySummary {
	const { head } = ledger;
	const lastMonth = listMonthsWithTransactions(head).at(-1);
	const days = lastMonth
		? getMonthRecords(ledger, lastMonth).transactions.map(({ day }) => day)
		: [];
	return {
		entryCount: countEntries(head),
		lastDay: days.length > 0 ? days.reduce(getLaterDay) : undefined,
	};
}
