import type { Ledger } from '@/core/ledger/ledger';

import type { LedgerStore } from './ledger-store';

/**
 * Calls `listener` after each change and when a ledger becomes ready, but not when a month loads.
 * It runs on the save path, so it must only schedule its work.
 */
export function subscribeToChanges(
	store: LedgerStore,
	listener: (ledger: Ledger) => void
): () => void {
	return store.subscribe(({ status, ledger }, previous) => {
		if (status !== 'ready' || !ledger) return;
		if (previous.status !== 'ready' || ledger.head !== previous.ledger?.head) listener(ledger);
	});
}
