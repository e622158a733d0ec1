import type { Entitlement } from '@/core/premium';

/** The app stores' billing, which a publisher supplies. Methods reject when the store fails. */
export type PurchaseService = {
	purchase(): Promise<'purchased' | 'cancelled'>;
	/** Asks the store for earlier purchases and resolves to the resulting entitlement. */
	restore(): Promise<Entitlement>;
	getEntitlement(): Promise<Entitlement>;
	/** Reports purchases, restores and refunds. Returns the unsubscribe function. */
	onChange(listener: (entitlement: Entitlement) => void): () => void;
};
