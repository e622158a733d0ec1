import type { Entitlement } from '@/core/premium';
import type { PurchaseService } from '@/services/purchases/purchase-service';
import { createEntitlementStore } from '@/store/entitlement-store';

import { createTestServices } from '../../../../test/test-services';
import { purchasePremium, restorePremium } from '../purchase-flow';

const CHECKED_AT = '2027-06-01T07:00:00.000Z';
const FREE: Entitlement = { premium: false, source: 'trial', checkedAt: CHECKED_AT };
const PREMIUM: Entitlement = { premium: true, source: 'purchase', checkedAt: CHECKED_AT };

/** The service never emits `onChange`, as when a store reports its transactions late. */
function createFixture(entitlement: Entitlement) {
	const purchases: PurchaseService = {
		purchase: async () => 'purchased',
		restore: async () => entitlement,
		getEntitlement: async () => entitlement,
		onChange: () => () => {},
	};
	return { purchases, store: createEntitlementStore(createTestServices({ purchases })) };
}

test.each([
	['purchasePremium', purchasePremium],
	['restorePremium', restorePremium],
])('%s updates the entitlement store before it resolves', async (_name, sendRequest) => {
	const { purchases, store } = createFixture(PREMIUM);

	expect(await sendRequest(purchases, store)).toBe('unlocked');
	expect(store.getState().entitlement).toEqual(PREMIUM);
});

test('a purchase without a premium entitlement is unconfirmed', async () => {
	const { purchases, store } = createFixture(FREE);

	expect(await purchasePremium(purchases, store)).toBe('unconfirmed');
});
