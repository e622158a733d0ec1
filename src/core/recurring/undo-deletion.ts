/** Undoes `deleteRecurringItem` exactly: the item, its reserve and the postings that went with it. */
import { getCurrentPeriod, savePeriod } from '../budget/periods';
import { getMonthOfDay } from '../calendar';
import { getById } from '../ledger/collections';
import {
	listRecords,
	updateHead,
	updateMonth,
	type ChangeContext,
	type Ledger,
} from '../ledger/ledger';
import type { RecurringItem, UnratedPosting } from '../records/budget';
import type { Transaction } from '../records/month';
import { deleteRecurringItem } from './items';
import { postDueItems } from './postings';

type DeletionSnapshot = {
	item: RecurringItem;
	postings: Transaction[];
	unratedPostings: UnratedPosting[];
};

/** Returns what deleting the item would remove from `ledger`. */
export function createDeletionSnapshot(ledger: Ledger, itemId: string): DeletionSnapshot {
	const { head } = ledger;
	const item = getById(head.recurringItems, itemId);
	const deleted = deleteRecurringItem(ledger, itemId);
	const range = {
		firstDay: getCurrentPeriod(head).firstDay,
		lastDay: item.lastPostedDay ?? head.currentDay,
	};
	const keptTransactions = new Set(listRecords(deleted, 'transactions', range));
	return {
		item,
		postings: listRecords(ledger, 'transactions', range).filter(
			(transaction) => !keptTransactions.has(transaction)
		),
		unratedPostings: head.unratedPostings.filter(
			(posting) => !deleted.head.unratedPostings.includes(posting)
		),
	};
}

export function restoreRecurringItem(
	ledger: Ledger,
	{ item, postings, unratedPostings }: DeletionSnapshot,
	context: ChangeContext
): Ledger {
	const { head } = ledger;
	if (head.recurringItems.some(({ id }) => id === item.id)) return ledger;
	let next = updateHead(ledger, {
		recurringItems: [...head.recurringItems, item],
		unratedPostings: [...head.unratedPostings, ...unratedPostings],
	});
	for (const posting of postings) {
		next = updateMonth(next, getMonthOfDay(posting.day), ({ transactions }) => ({
			transactions: [...transactions, posting],
		}));
	}
	if (item.reserve) {
		const period = getCurrentPeriod(head);
		const releasedMain = (period.releasedMain ?? 0) - item.reserve.amountMain;
		next = savePeriod(next, { ...period, releasedMain });
	}
	// Midnight may have passed since the deletion.
	return postDueItems(next, head.currentDay, context);
}
