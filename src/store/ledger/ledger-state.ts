/** The published ledger, and the loading of its months by need. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getCurrentPeriod } from '@/core/budget/periods';
import { listMonths, type Month } from '@/core/calendar';
import { MonthsNotLoadedError, type Ledger } from '@/core/ledger/ledger';
import type { LedgerDatabase, OpenResult } from '@/db/ledger-database';

export type LedgerState = {
	status: 'loading' | OpenResult['status'];
	/** `ledger.head` has a new identity after every change, and keeps it when a month loads. */
	ledger: Ledger | undefined;
	/** What is on disk. It lags `ledger` only while a new day could not be saved. */
	savedLedger: Ledger | undefined;
	/** Changes saved after this instant were lost to damaged files. */
	rolledBackTo: string | undefined;
};

export const NO_LEDGER = { ledger: undefined, savedLedger: undefined, rolledBackTo: undefined };

export function createLedgerState(): StoreApi<LedgerState> {
	return createStore<LedgerState>(() => ({ ...NO_LEDGER, status: 'loading' }));
}

export function requireLedger({ ledger, status }: LedgerState): Ledger {
	if (!ledger) throw new Error(`No ledger is open; status is "${status}"`);
	return ledger;
}

async function loadMonths(
	store: StoreApi<LedgerState>,
	database: LedgerDatabase,
	months: Month[]
): Promise<void> {
	const loaded = await database.loadMonths(months);
	const { savedLedger } = store.getState();
	const ledger = requireLedger(store.getState());

	// Today's figure cannot be trusted without every month of the running period.
	const isCurrentMonth = (month: Month): boolean =>
		listMonths(getCurrentPeriod(ledger.head)).includes(month);
	if (loaded.damagedMonths.some(isCurrentMonth)) {
		store.setState({ ...NO_LEDGER, status: 'damaged' });
		throw new Error(
			`Months of the running period are damaged: ${loaded.damagedMonths.join(', ')}`
		);
	}
	const addLoadedMonths = (target: Ledger): Ledger => ({
		head: target.head,
		months: { ...target.months, ...loaded.months },
		damagedMonths: [...(target.damagedMonths ?? []), ...loaded.damagedMonths],
	});
	store.setState({
		ledger: addLoadedMonths(ledger),
		savedLedger: savedLedger && addLoadedMonths(savedLedger),
	});
}

/** Runs the pure `operation`, and runs it again after loading any months that it lacks. */
export async function runWithMonths<Result>(
	store: StoreApi<LedgerState>,
	database: LedgerDatabase,
	operation: (ledger: Ledger) => Result | Promise<Result>
): Promise<Result> {
	for (;;) {
		try {
			return await operation(requireLedger(store.getState()));
		} catch (error) {
			if (!(error instanceof MonthsNotLoadedError)) throw error;
			await loadMonths(store, database, error.months);
		}
	}
}
