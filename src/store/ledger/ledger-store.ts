/** The one write path: read the clock once, run the pure change, save, then publish. */
import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';

import { recordAppOpened } from '@/core/budget/not-logged';
import { createLedger, type OnboardingInput } from '@/core/budget/onboarding';
import { runChange } from '@/core/budget/run-change';
import { getTodayFigures } from '@/core/budget/today';
import { getLocalTime } from '@/core/calendar';
import type { ChangeContext, Ledger, LedgerChange } from '@/core/ledger/ledger';
import { RuleError } from '@/core/rule-error';
import { createLedgerDatabase, type LedgerDatabase } from '@/db/ledger-database';
import type { Services } from '@/services/services';

import { reportBackgroundError } from '../background-error';
import { createLedgerState, NO_LEDGER, runWithMonths, type LedgerState } from './ledger-state';

/** Entries made outside the app. `apply` runs before the ledger advances to a new day. */
export type InboxBatch = { apply: LedgerChange; onSaved(): Promise<void> };

export type LedgerStore = StoreApi<LedgerState> & {
	/** For reading only: every write goes through this store. */
	database: LedgerDatabase;
	/** Never rejects; the outcome is the state's `status`. */
	openLedger(): Promise<void>;
	setUpLedger(input: OnboardingInput): Promise<void>;
	/** Resolves once the change is on disk. On rejection nothing has changed. */
	applyChange(change: LedgerChange): Promise<void>;
	/** Drains the inbox and advances to today. Does nothing unless the status is `ready`. */
	catchUp(): Promise<void>;
	/** Runs a pure query, loading the months that it reads. */
	readLedger<Result>(query: (ledger: Ledger) => Result): Promise<Result>;
	/** Replaces every record after a safety copy, with a fully loaded ledger or a change that returns one. */
	replaceLedger(replacement: Ledger | LedgerChange): Promise<void>;
	restoreSafetyCopy(): Promise<void>;
	acknowledgeRollback(): Promise<void>;
	eraseLedger(): Promise<void>;
	removeExpiredFiles(): Promise<void>;
};

type LedgerServices = Pick<Services, 'files' | 'clock' | 'createId' | 'lifecycle'>;

export function createChangeContext({
	clock,
	createId,
}: Pick<Services, 'clock' | 'createId'>): ChangeContext {
	return { ...getLocalTime(clock.getNow()), createId };
}

export function createLedgerStore(
	services: LedgerServices,
	readInbox: () => Promise<InboxBatch | undefined>
): LedgerStore {
	const store = createLedgerState();
	const database = createLedgerDatabase({ files: services.files, getNow: services.clock.getNow });
	const mutex = new Mutex();

	function wrapWithMutex<Args extends unknown[], Result>(
		operation: (...args: Args) => Promise<Result>
	): (...args: Args) => Promise<Result> {
		return (...args) => mutex.runExclusive(() => operation(...args));
	}

	function readLedger<Result>(query: (ledger: Ledger) => Result): Promise<Result> {
		return runWithMonths(store, database, query);
	}

	async function saveLedger(ledger: Ledger): Promise<void> {
		const { savedLedger } = store.getState();
		if (ledger.head === savedLedger?.head) return;
		await database.commit(savedLedger, ledger);
		store.setState({ ledger, savedLedger: ledger });
	}

	async function advanceLedger(context: ChangeContext): Promise<void> {
		const inbox = await readInbox().catch(reportBackgroundError);
		const change: LedgerChange = services.lifecycle.isForeground()
			? recordAppOpened
			: (ledger) => ledger;
		const ledger = await readLedger((current) =>
			runChange(current, change, context, inbox?.apply)
		).catch((error: unknown) => {
			// The date has reached a month that was damaged while it lay ahead.
			if (error instanceof RuleError && error.code === 'monthDamaged')
				store.setState({ ...NO_LEDGER, status: 'damaged' });
			throw error;
		});
		try {
			await saveLedger(ledger);
			await inbox?.onSaved();
		} catch (error) {
			// A full disk must not leave yesterday's figure on screen. The next save includes this day.
			store.setState({ ledger });
			reportBackgroundError(error);
		}
	}

	async function publishLedger(ledger: Ledger, rolledBackTo?: string): Promise<void> {
		store.setState({ ledger, savedLedger: ledger, rolledBackTo });
		await advanceLedger(createChangeContext(services));
		// Loads the running period, so that the first screen renders its figure at once.
		await readLedger(getTodayFigures);
		store.setState({ status: 'ready' });
	}

	async function openLedger(): Promise<void> {
		const result = await database.open();
		if (result.status !== 'ready')
			return store.setState({ ...NO_LEDGER, status: result.status });
		try {
			await publishLedger(result.ledger, result.rolledBackTo);
		} catch (error) {
			if (store.getState().status === 'damaged') return;
			store.setState({ ...NO_LEDGER, status: 'unreadable' });
			reportBackgroundError(error);
		}
	}

	async function applyChange(change: LedgerChange): Promise<void> {
		const context = createChangeContext(services);
		if (context.today !== store.getState().ledger?.head.currentDay)
			await advanceLedger(context);
		await saveLedger(await readLedger((ledger) => runChange(ledger, change, context)));
	}

	async function replaceLedger(replacement: Ledger | LedgerChange): Promise<void> {
		const context = createChangeContext(services);
		const ledger =
			typeof replacement === 'function'
				? await readLedger((current) => replacement(current, context))
				: replacement;
		await database.replaceLedger(ledger);
		await publishLedger(ledger);
	}

	return {
		...store,
		database,
		openLedger: wrapWithMutex(openLedger),
		applyChange: wrapWithMutex(applyChange),
		readLedger: wrapWithMutex(readLedger),
		replaceLedger: wrapWithMutex(replaceLedger),
		removeExpiredFiles: wrapWithMutex(database.removeExpiredFiles),
		setUpLedger: wrapWithMutex(async (input) => {
			const ledger = createLedger(input, createChangeContext(services));
			await database.commit(undefined, ledger);
			await publishLedger(ledger);
		}),
		catchUp: wrapWithMutex(async () => {
			if (store.getState().status === 'ready')
				await advanceLedger(createChangeContext(services));
		}),
		restoreSafetyCopy: wrapWithMutex(async () =>
			publishLedger(await database.restoreSafetyCopy())
		),
		acknowledgeRollback: wrapWithMutex(async () => {
			await database.acknowledgeRollback();
			store.setState({ rolledBackTo: undefined });
		}),
		eraseLedger: wrapWithMutex(async () => {
			await database.eraseAll();
			store.setState({ ...NO_LEDGER, status: 'empty' });
		}),
	};
}
