/** Notes repeat, so a month's index lets a search compare each distinct one only once. */
import type { Transaction } from '../records/month';
import { normalizeText } from '../text';
import { sortLatestFirst } from '../transactions/order';

/** `sortIndex` is 0 for the month's latest transaction. */
export type IndexRow = { transaction: Transaction; sortIndex: number };

/** The transactions that share a note and a category. `note` has no case or accents. */
type IndexGroup = { note: string; categoryId: string | undefined; rows: IndexRow[] };

/** A change replaces the month's array, so a cached index is never stale. */
const indexCache = new WeakMap<readonly Transaction[], IndexGroup[]>();

function buildMonthIndex(transactions: readonly Transaction[]): IndexGroup[] {
	const groups = new Map<string, IndexGroup>();
	for (const [sortIndex, transaction] of sortLatestFirst(transactions).entries()) {
		const { note, categoryId } = transaction;
		const key = `${categoryId}\n${note}`;
		const row = { transaction, sortIndex };
		const group = groups.get(key);
		if (group) group.rows.push(row);
		else groups.set(key, { note: normalizeText(note), categoryId, rows: [row] });
	}
	return [...groups.values()];
}

export function getMonthIndex(transactions: readonly Transaction[]): readonly IndexGroup[] {
	let index = indexCache.get(transactions);
	if (!index) {
		index = buildMonthIndex(transactions);
		indexCache.set(transactions, index);
	}
	return index;
}
