/** Undoes `deleteRecurringItem` exactly: the item, its reserve and the postings that went with it. */
import { getCurrentPeriod, savePeriod } from '../budget/periods';
import { getById } from '../ledger/collections';
import { listRecords, updateHead, type ChangeContext, type Ledger } from '../ledger/ledger';
import type { RecurringItem, UnratedPosting } from '../records/budget';
import type { Transaction } from '../records/month';
import { deleteRecurringItem } from './items';
import { appendPosting, postDueItems } from './postings';
import { rewindReserves } from './rewind-reserves';

type DeletionSnapshot = {
	item: RecurringItem;
	postings: Transaction[];
	unratedPostings: UnratedPosting[];
};

/** Returns what deleting the item would remove from `stored`. */
export function createDeletionSnapshot(stored: Ledger, itemId: string): DeletionSnapshot {
	const ledger = rewindReserves(stored, getById(stored.head.recurringItems, itemId));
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
	for (const posting of postings) next = appendPosting(next, posting);
	if (item.reserve) {
		const period = getCurrentPeriod(head);
		const releasedMain = (period.releasedMain ?? 0) - item.reserve.amountMain;
		next = savePeriod(next, { ...period, releasedMain });
	}
	// Midnight may have passed since the deletion.
	return postDueItems(next, head.currentDay, context);
}
