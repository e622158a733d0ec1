/** Searches month by month, latest first, so that a page of hits loads only the months it spans. */
import { getMonthOfDay, type Day, type Month } from '../calendar';
import { getMonthRecords, listMonthsWithTransactions, type Ledger } from '../ledger/ledger';
import type { Transaction } from '../records/month';
import type { SearchFilter } from './search-filter';
import { searchMonth } from './search-month';

/** The search stops after the first month that reaches either limit. */
export type SearchLimits = { minHitCount?: number; maxMonthCount?: number };

export type SearchResult = {
	/** Every hit of the searched months, latest first. */
	transactions: Transaction[];
	searchedMonthCount: number;
	/** Latest first. Empty once all visible history has been searched. */
	remainingMonths: Month[];
};

export function searchTransactions(
	ledger: Ledger,
	filter: SearchFilter,
	{ minHitCount = Infinity, maxMonthCount = Infinity }: SearchLimits = {}
): SearchResult {
	const months = listMonthsWithTransactions(ledger.head)
		.filter((month) => !filter.firstDay || month >= getMonthOfDay(filter.firstDay))
		.reverse();
	const transactions: Transaction[] = [];
	let searchedMonthCount = 0;
	for (const month of months) {
		if (transactions.length >= minHitCount || searchedMonthCount >= maxMonthCount) break;
		for (const hit of searchMonth(ledger, month, filter)) transactions.push(hit);
		searchedMonthCount += 1;
	}
	return { transactions, searchedMonthCount, remainingMonths: months.slice(searchedMonthCount) };
}

/** Reads no month other than that of `day`. */
export function hasTransactionsBefore(ledger: Ledger, day: Day): boolean {
	const month = getMonthOfDay(day);
	return (
		listMonthsWithTransactions(ledger.head).some((storedMonth) => storedMonth < month) ||
		getMonthRecords(ledger, month).transactions.some((transaction) => transaction.day < day)
	);
}
