/** Undo restores the safety copy, which would discard anything saved after the currency change. */
import type { Ledger } from '../ledger/ledger';
import type { Head } from '../records/head';

/** Head fields that derive from the months or that the app fetches again. */
const RECOVERABLE_FIELDS = new Set(['monthSummaries', 'lastQuote', 'rateToMain']);
const DATED_COLLECTIONS = ['transactions', 'dayRecords', 'adjustments', 'walletMovements'] as const;

function serializeHead(head: Head): string {
	return JSON.stringify(head, (key, value: unknown) =>
		RECOVERABLE_FIELDS.has(key) ? undefined : value
	);
}

/** Whether `current` differs from the `converted` ledger only in rates, prices and snapshots. */
export function canUndoMainCurrency(converted: Ledger, current: Ledger): boolean {
	const hasSameRecords = Object.entries(current.months).every(([month, records]) =>
		DATED_COLLECTIONS.every((name) => records[name] === converted.months[month]?.[name])
	);
	return hasSameRecords && serializeHead(current.head) === serializeHead(converted.head);
}
