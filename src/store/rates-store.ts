import * as z from 'zod';

import { ratesResponseSchema } from '@/core/market/contract';
import { isRefreshDue } from '@/core/market/refresh-interval';
import type { Services } from '@/services/services';

import { createPersistedStore, type PersistedStore } from './persisted-store';

/** One base serves every pair, and the request then reveals nothing about the user. */
const BASE_CURRENCY = 'EUR';

const stateSchema = z.object({
	table: ratesResponseSchema.optional(),
	fetchedAtMs: z.number().optional(),
});

export type RatesStore = PersistedStore<z.infer<typeof stateSchema>> & {
	/** Does nothing while the table is fresh. Never rejects: a failure keeps the last good table. */
	refreshRates(): Promise<void>;
};

export function createRatesStore({ keyValueStorage, market, clock }: Services): RatesStore {
	const store = createPersistedStore({
		storage: keyValueStorage,
		name: 'rates',
		schema: stateSchema,
		initialState: {},
	});
	let pendingRequest: Promise<void> | undefined;

	async function fetchTable(): Promise<void> {
		const table = await market.fetchRates(BASE_CURRENCY).catch(() => undefined);
		pendingRequest = undefined;
		if (table) store.setState({ table, fetchedAtMs: clock.getNow().getTime() });
	}

	return {
		...store,
		async refreshRates() {
			if (isRefreshDue(store.getState().fetchedAtMs, clock.getNow()))
				pendingRequest ??= fetchTable();
			await pendingRequest;
		},
	};
}
