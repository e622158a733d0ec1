import dayjs from 'dayjs';
import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { WIDGET_TRIAL_DAYS, type Entitlement } from '@/core/premium';
import type { Clock } from '@/services/clock/clock';
import type { PurchaseService } from '@/services/purchases/purchase-service';

export const PURCHASE_OUTCOMES = ['success', 'cancel', 'failure'] as const;
export const PURCHASE_EVENTS = [
	'purchase',
	'purchaseElsewhere',
	'refund',
	'trial',
	'trialEnded',
	'legacy',
] as const;

type PurchaseState = {
	/** How the store answers the app's next purchase or restore. */
	outcome: (typeof PURCHASE_OUTCOMES)[number];
	isOwnedByAccount: boolean;
	grant: Omit<Entitlement, 'checkedAt'>;
};

export type LocalPurchaseService = PurchaseService & {
	store: StoreApi<PurchaseState>;
	/** `purchaseElsewhere` reaches this install only through a restore. */
	simulateEvent(event: (typeof PURCHASE_EVENTS)[number]): void;
};

const PURCHASED: PurchaseState['grant'] = { premium: true, source: 'purchase' };
const FREE: PurchaseState['grant'] = { premium: false, source: 'trial' };

export function createLocalPurchaseService(clock: Clock): LocalPurchaseService {
	const store = createStore(
		persist(
			(): PurchaseState => ({ outcome: 'success', isOwnedByAccount: false, grant: FREE }),
			{ name: 'evenday-dev.purchases' }
		)
	);
	const getEntitlement = (): Entitlement => ({
		...store.getState().grant,
		checkedAt: clock.getNow().toISOString(),
	});
	const createTrial = (dayCount: number): PurchaseState['grant'] => ({
		...FREE,
		trialEndsAt: dayjs(clock.getNow()).add(dayCount, 'day').toISOString(),
	});

	function assertStoreReachable(): void {
		if (store.getState().outcome === 'failure') throw new Error('Simulated store failure');
	}

	const simulateEvent: LocalPurchaseService['simulateEvent'] = (event) => {
		const grants = {
			purchase: PURCHASED,
			purchaseElsewhere: FREE,
			refund: FREE,
			trial: createTrial(WIDGET_TRIAL_DAYS),
			trialEnded: createTrial(0),
			legacy: { premium: false, source: 'legacy' } as const,
		};
		store.setState({
			grant: grants[event],
			isOwnedByAccount: event === 'purchase' || event === 'purchaseElsewhere',
		});
	};

	return {
		store,
		simulateEvent,
		getEntitlement: async () => getEntitlement(),
		onChange: (listener) => store.subscribe(() => listener(getEntitlement())),
		async purchase() {
			assertStoreReachable();
			if (store.getState().outcome === 'cancel') return 'cancelled';
			simulateEvent('purchase');
			return 'purchased';
		},
		async restore() {
			assertStoreReachable();
			if (store.getState().isOwnedByAccount) simulateEvent('purchase');
			return getEntitlement();
		},
	};
}
