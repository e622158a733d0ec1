import * as z from 'zod';

import { entitlementSchema } from '@/core/premium';
import type { Services } from '@/services/services';

import { reportBackgroundError } from './background-error';
import { createPersistedStore, type PersistedStore } from './persisted-store';

const stateSchema = z.object({ entitlement: entitlementSchema.optional() });

/** A copy of the purchase service's entitlement, which holds while the service is unreachable. */
export type EntitlementStore = PersistedStore<z.infer<typeof stateSchema>> & {
	/** Asks the purchase service again. Never rejects. */
	refreshEntitlement(): Promise<void>;
};

export function createEntitlementStore({ keyValueStorage, purchases }: Services): EntitlementStore {
	const store = createPersistedStore({
		storage: keyValueStorage,
		name: 'entitlement',
		schema: stateSchema,
		initialState: {},
	});
	return {
		...store,
		async hydrate() {
			// Without a purchase service, even a stored copy grants nothing.
			if (!purchases) return;
			await store.hydrate();
			purchases.onChange((entitlement) => store.setState({ entitlement }));
		},
		async refreshEntitlement() {
			await purchases
				?.getEntitlement()
				.then((entitlement) => store.setState({ entitlement }), reportBackgroundError);
		},
	};
}
