/** Both requests update `store` before they resolve, so that a waiting draft sees the purchase. */
import type { PurchaseService } from '@/services/purchases/purchase-service';
import type { EntitlementStore } from '@/store/entitlement-store';

export type PurchaseOutcome = 'unlocked' | 'cancelled' | 'unconfirmed' | 'nothingToRestore';

export async function purchasePremium(
	purchases: PurchaseService,
	store: EntitlementStore
): Promise<PurchaseOutcome> {
	if ((await purchases.purchase()) === 'cancelled') return 'cancelled';
	await store.refreshEntitlement();
	return store.getState().entitlement?.premium ? 'unlocked' : 'unconfirmed';
}

export async function restorePremium(
	purchases: PurchaseService,
	store: EntitlementStore
): Promise<PurchaseOutcome> {
	const entitlement = await purchases.restore();
	store.setState({ entitlement });
	return entitlement.premium ? 'unlocked' : 'nothingToRestore';
}
