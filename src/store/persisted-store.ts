import type * as z from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/key-value/key-value-storage';

import { reportBackgroundError } from './background-error';

/** Call `hydrate` before the first `setState`, which would overwrite the stored state. */
export type PersistedStore<State> = StoreApi<State> & { hydrate: () => Promise<void> };

type PersistedStoreOptions<State> = {
	storage: KeyValueStorage;
	name: string;
	/** Stored state that fails this schema is replaced by `initialState`. */
	schema: z.ZodType<State>;
	initialState: State;
};

/** For preferences and caches. Records belong in the ledger. */
export function createPersistedStore<State>({
	storage,
	name,
	schema,
	initialState,
}: PersistedStoreOptions<State>): PersistedStore<State> {
	const store = createStore<State>()(
		persist(() => initialState, {
			name: `evenday.${name}`,
			storage: createJSONStorage(() => ({
				getItem: (key) => storage.getItem(key),
				setItem: (key, value) => storage.setItem(key, value).catch(reportBackgroundError),
				removeItem: (key) => storage.removeItem(key),
			})),
			merge: (stored, current) => schema.safeParse(stored).data ?? current,
			skipHydration: true,
		})
	);
	return { ...store, hydrate: async () => store.persist.rehydrate() };
}
