import type { Day, Month } from '../calendar';
import { getMonthRecords, type Ledger } from '../ledger/ledger';
import { getCurrencyDecimals, type Currency, type Minor } from '../money';
import type { Head } from '../records/head';
import type { Transaction } from '../records/month';
import { isTransactionVisible } from '../transactions/order';
import { getMonthIndex, type IndexRow } from './month-index';
import type { AmountRange, SearchFilter, SearchTerm } from './search-filter';

type MonthSearch = { filter: SearchFilter; today: Day; hits: readonly Transaction[] };

/** A list repeats its search for every further page, so each month keeps its latest hits. */
const latestSearches = new WeakMap<readonly Transaction[], MonthSearch>();

function isAmountInRange(amount: Minor, currency: Currency, range: AmountRange): boolean {
	const hundredths = getCurrencyDecimals(currency) === 0 ? amount * 100 : amount;
	return hundredths >= range.min && hundredths <= range.max;
}

function matchesAmount(head: Head, transaction: Transaction, { amountRange }: SearchTerm): boolean {
	if (!amountRange) return false;
	return (
		isAmountInRange(transaction.amount, transaction.currency, amountRange) ||
		isAmountInRange(transaction.amountMain, head.settings.mainCurrency, amountRange)
	);
}

function findHits(
	head: Head,
	transactions: readonly Transaction[],
	filter: SearchFilter
): Transaction[] {
	const hits: IndexRow[] = [];
	for (const { note, categoryId, rows } of getMonthIndex(transactions)) {
		if (filter.categoryId && categoryId !== filter.categoryId) continue;
		// A term that matches neither the note nor the category can only match an amount.
		const unmatchedTerms = filter.terms.filter(
			({ text, categoryIds }) => !note.includes(text) && !categoryIds.has(categoryId)
		);
		if (unmatchedTerms.some(({ amountRange }) => !amountRange)) continue;
		for (const row of rows) {
			const { transaction } = row;
			if (filter.firstDay && transaction.day < filter.firstDay) continue;
			if (!isTransactionVisible(transaction, head.currentDay)) continue;
			if (unmatchedTerms.every((term) => matchesAmount(head, transaction, term)))
				hits.push(row);
		}
	}
	return hits
		.sort((left, right) => left.sortIndex - right.sortIndex)
		.map(({ transaction }) => transaction);
}

/** Returns the month's hits, latest first. */
export function searchMonth(
	ledger: Ledger,
	month: Month,
	filter: SearchFilter
): readonly Transaction[] {
	const { transactions } = getMonthRecords(ledger, month);
	const today = ledger.head.currentDay;
	const latest = latestSearches.get(transactions);
	if (latest?.filter === filter && latest.today === today) return latest.hits;
	const hits = findHits(ledger.head, transactions, filter);
	latestSearches.set(transactions, { filter, today, hits });
	return hits;
}
