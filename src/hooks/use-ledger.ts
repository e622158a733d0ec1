import { useNavigation } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { MonthsNotLoadedError, type Ledger } from '@/core/ledger/ledger';
import type { Head } from '@/core/records/head';
import { requireLedger } from '@/store/ledger/ledger-state';
import { subscribeToChanges } from '@/store/ledger/subscribe-to-changes';

import { useApp } from './use-app';

export type QueryState<Result> = {
	/** While months load, this is the previous result, or `undefined` on the first run. */
	data: Result | undefined;
	isLoading: boolean;
	hasFailed: boolean;
	retry: () => void;
};

/** An unfocused screen keeps its ledger until it is focused, so it never slows a save. */
function useFocusedLedger(): Ledger {
	const store = useApp().ledger;
	const navigation = useNavigation();
	const [ledger, setLedger] = useState(() => requireLedger(store.getState()));

	useEffect(() => {
		function updateLedger(): void {
			const latest = store.getState().ledger;
			if (!latest || !navigation.isFocused()) return;
			setLedger((current) => (current.head === latest.head ? current : latest));
		}
		updateLedger();
		const unsubscribeStore = subscribeToChanges(store, updateLedger);
		const unsubscribeFocus = navigation.addListener('focus', updateLedger);
		return () => {
			unsubscribeStore();
			unsubscribeFocus();
		};
	}, [store, navigation]);
	return ledger;
}

export function useHead(): Head {
	return useFocusedLedger().head;
}

function runIfLoaded<Result>(
	query: (ledger: Ledger) => Result,
	ledger: Ledger
): { data: Result } | undefined {
	try {
		return { data: query(ledger) };
	} catch (error) {
		if (error instanceof MonthsNotLoadedError) return undefined;
		throw error;
	}
}

/**
 * Runs a pure query after each change: during render if its months are loaded, otherwise after
 * loading them. `query` needs a stable identity (module scope or `useCallback`).
 */
export function useLedgerQuery<Result>(query: (ledger: Ledger) => Result): QueryState<Result> {
	const store = useApp().ledger;
	const ledger = useFocusedLedger();
	const run = useMemo(() => {
		const latest = store.getState().ledger;
		return {
			query,
			immediate: runIfLoaded(query, latest?.head === ledger.head ? latest : ledger),
		};
	}, [store, ledger, query]);
	const [deferred, setDeferred] = useState<{
		run: typeof run;
		result: { data: Result } | undefined;
	}>();
	const isLoading = !run.immediate && deferred?.run !== run;

	useEffect(() => {
		if (!isLoading) return undefined;
		let isCurrent = true;
		void store
			.readLedger(run.query)
			.then(
				(data) => ({ data }),
				() => undefined
			)
			.then((result) => isCurrent && setDeferred({ run, result }));
		return () => {
			isCurrent = false;
		};
	}, [store, run, isLoading]);

	const result = run.immediate ?? (isLoading ? undefined : deferred?.result);
	const [lastResult, setLastResult] = useState(result);
	if (result && result !== lastResult) setLastResult(result);

	return {
		data: (isLoading ? lastResult : result)?.data,
		isLoading,
		hasFailed: !isLoading && !result,
		retry: () => setDeferred(undefined),
	};
}
