/** An import and its undo, each as one change that rewrites every affected month once. */
import { assertDayOpen } from '../budget/periods';
import { isInStatedBalance } from '../budget/stated-balance';
import {
	getMonthRecords,
	requireMonths,
	updateHead,
	updateMonth,
	type Ledger,
} from '../ledger/ledger';
import type { Transaction } from '../records/month';
import { deleteTransaction } from '../transactions/replace';
import type { ImportBatch } from './build-batch';

function isFromBatch({ id }: { id: string }, { importId }: ImportBatch): boolean {
	return id.startsWith(`${importId}-`);
}

function isCountedExpense({ kind, historyOnly }: Transaction): boolean {
	return kind === 'expense' && !historyOnly;
}

/** Applying the same batch again adds nothing. */
export function applyImport(ledger: Ledger, batch: ImportBatch): Ledger {
	requireMonths(ledger, [...batch.transactionsByMonth.keys()]);
	let next = ledger;
	for (const [month, imported] of batch.transactionsByMonth) {
		next = updateMonth(next, month, ({ transactions }) => ({
			transactions: transactions.filter((item) => !isFromBatch(item, batch)).concat(imported),
		}));
	}
	const { categories, setupState } = ledger.head;
	const endsSetup =
		setupState === 'open' &&
		[...batch.transactionsByMonth.values()].some((imported) => imported.some(isCountedExpense));
	return updateHead(next, {
		categories: categories.filter((item) => !isFromBatch(item, batch)).concat(batch.categories),
		setupState: endsSetup ? 'complete' : setupState,
	});
}

/** Only a change made since the import can refer to its categories, and such a month is loaded. */
function isCategoryUsed({ head, months }: Ledger, id: string): boolean {
	const collections = [
		head.recurringItems,
		head.unratedPostings,
		...Object.values(months).map(({ transactions }) => transactions),
	];
	return (
		head.lastCategoryId === id ||
		collections.some((records) => records.some(({ categoryId }) => categoryId === id))
	);
}

/** Removes the batch's transactions, and its categories unless something else now uses them. */
export function undoImport(ledger: Ledger, batch: ImportBatch): Ledger {
	const months = [...batch.transactionsByMonth.keys()];
	requireMonths(ledger, months);
	let next = ledger;
	for (const month of months) {
		for (const transaction of getMonthRecords(ledger, month).transactions) {
			if (transaction.historyOnly || !isFromBatch(transaction, batch)) continue;
			assertDayOpen(ledger.head, transaction.day);
			// A single deletion preserves a balance that was stated since the import.
			if (isInStatedBalance(ledger.head, transaction))
				next = deleteTransaction(next, transaction);
		}
		next = updateMonth(next, month, ({ transactions }) => ({
			transactions: transactions.filter((item) => !isFromBatch(item, batch)),
		}));
	}
	const categories = next.head.categories.filter(
		(category) => !isFromBatch(category, batch) || isCategoryUsed(next, category.id)
	);
	return updateHead(next, { categories });
}
