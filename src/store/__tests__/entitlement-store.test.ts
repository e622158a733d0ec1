import { createTestServices, launchAppCore } from '../../../test/test-services';

const PURCHASED = { premium: true, source: 'purchase', checkedAt: '2027-06-01T09:00:00.000Z' };

let purchases;
let services;
let app;

beforeEach(async () => {
	purchases = { getEntitlement: jest.fn().mockResolvedValue(PURCHASED), onChange: jest.fn() };
	services = createTestServices({ purchases });
	app = await launchAppCore(services);
	await app.entitlement.refreshEntitlement();
});

test('the stored copy holds at launch, before the service answers', async () => {
	expect((await launchAppCore(services)).entitlement.getState().entitlement).toEqual(PURCHASED);
});

test('a build without a purchase service grants nothing, whatever is stored', async () => {
	const relaunched = await launchAppCore({ ...services, purchases: undefined });
	expect(relaunched.entitlement.getState().entitlement).toBeUndefined();
});

test('a refund removes premium and leaves the ledger untouched', () => {
	const { ledger } = app.ledger.getState();
	const [reportChange] = purchases.onChange.mock.lastCall;
	reportChange({ ...PURCHASED, premium: false });
	expect(app.entitlement.getState().entitlement.premium).toBe(false);
	expect(app.ledger.getState().ledger).toBe(ledger);
});
