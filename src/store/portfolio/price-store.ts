import { Mutex } from 'async-mutex';
import * as z from 'zod';

import { isRefreshDue } from '@/core/market/refresh-interval';
import {
	applyQuotes,
	getSymbolStatus,
	listMarketSymbols,
	SYMBOL_STATUSES,
	type SymbolStatus,
	type SymbolStatuses,
} from '@/core/portfolio/quotes';
import { getAllowances } from '@/core/premium';
import type { Asset } from '@/core/records/holdings';
import type { PricesResult } from '@/services/market/market-service';

import type { AppCore } from '../app-core';
import { createPersistedStore, type PersistedStore } from '../persisted-store';

const stateSchema = z.object({
	/** When all symbols were last requested, whatever the outcome. */
	refreshedAtMs: z.number().optional(),
	statuses: z.record(z.string(), z.enum(SYMBOL_STATUSES)),
});

const INITIAL_STATE = { refreshedAtMs: undefined, statuses: {} };
const EMPTY_RESULT: PricesResult = { quotes: [], unknownSymbols: [] };

/** Without premium, no method sends a request. */
export type PriceStore = PersistedStore<z.infer<typeof stateSchema>> & {
	/** Requests all symbols at most every 15 minutes, and new symbols at once. */
	refreshPrices(): Promise<void>;
	/** Checks a symbol before its asset is saved. Never rejects: a failure gives an empty result. */
	lookUpSymbol(symbol: string): Promise<PricesResult>;
	clearState(): void;
};

function getResultStatus({ quotes, unknownSymbols }: PricesResult, symbol: string): SymbolStatus {
	if (quotes.some((quote) => quote.symbol === symbol && quote.price > 0)) return 'priced';
	return unknownSymbols.includes(symbol) ? 'unknown' : 'unavailable';
}

/** A symbol whose request gave no price waits for the next full refresh. */
function needsFirstPrice(asset: Asset, statuses: SymbolStatuses): boolean {
	const status = getSymbolStatus(asset, statuses);
	return status === undefined || (status === 'priced' && !asset.lastQuote);
}

export function createPriceStore({ services, ledger, entitlement }: AppCore): PriceStore {
	const store = createPersistedStore({
		storage: services.keyValueStorage,
		name: 'prices',
		schema: stateSchema,
		initialState: INITIAL_STATE,
	});
	const refreshMutex = new Mutex();
	let hydration: Promise<void> | undefined;

	/** Shared, because a link to Portfolio can ask for prices before the features have started. */
	function hydrate(): Promise<void> {
		hydration ??= store.hydrate();
		return hydration;
	}

	function canFetchPrices(): boolean {
		const head = ledger.getState().ledger?.head;
		return head
			? getAllowances(head, entitlement.getState().entitlement).canFetchPrices
			: false;
	}

	function requestPrices(symbols: string[]): Promise<PricesResult> {
		return services.market.fetchPrices(symbols).catch(() => EMPTY_RESULT);
	}

	function recordStatuses(
		symbols: string[],
		result: PricesResult,
		retained: SymbolStatuses
	): void {
		const entries = symbols.map((symbol) => [symbol, getResultStatus(result, symbol)] as const);
		store.setState({ statuses: { ...retained, ...Object.fromEntries(entries) } });
	}

	async function refreshPrices(): Promise<void> {
		await hydrate();
		if (!canFetchPrices()) return;
		const assets = ledger.getState().ledger?.head.portfolio.assets ?? [];
		const { refreshedAtMs, statuses } = store.getState();
		const now = services.clock.getNow();
		const isFullRefresh = isRefreshDue(refreshedAtMs, now);
		const symbols = listMarketSymbols(
			assets.filter((asset) => isFullRefresh || needsFirstPrice(asset, statuses))
		);
		if (symbols.length === 0) return;

		if (isFullRefresh) store.setState({ refreshedAtMs: now.getTime() });
		const result = await requestPrices(symbols);
		if (ledger.getState().status !== 'ready') return;
		recordStatuses(symbols, result, isFullRefresh ? {} : store.getState().statuses);
		await ledger.applyChange((current) => applyQuotes(current, result.quotes));
	}

	async function lookUpSymbol(symbol: string): Promise<PricesResult> {
		if (!canFetchPrices()) return EMPTY_RESULT;
		const result = await requestPrices([symbol]);
		const { refreshedAtMs, statuses } = store.getState();
		recordStatuses([symbol], result, statuses);
		// The first lookup starts the interval; otherwise saving the asset would request it again.
		if (refreshedAtMs === undefined) {
			store.setState({ refreshedAtMs: services.clock.getNow().getTime() });
		}
		return result;
	}

	return {
		...store,
		hydrate,
		lookUpSymbol,
		refreshPrices: () => refreshMutex.runExclusive(refreshPrices),
		clearState: () => store.setState(INITIAL_STATE),
	};
}
