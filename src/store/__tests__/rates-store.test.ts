import { createTestServices, launchAppCore } from '../../../test/test-services';
import { refreshRatesInUse } from '../rate-effects';

const TABLE = { base: 'EUR', asOf: '2027-06-01T00:00:00.000Z', rates: { USD: 1.08 } };

let fetchRates;
let services;
let app;

beforeEach(async () => {
	fetchRates = jest.fn().mockResolvedValue(TABLE);
	services = createTestServices({ market: { fetchRates } });
	app = await launchAppCore(services);
});

test('no request is made while only one currency is in use', async () => {
	await refreshRatesInUse(app);
	expect(fetchRates).not.toHaveBeenCalled();
});

test('simultaneous refreshes share one request', async () => {
	await Promise.all([app.rates.refreshRates(), app.rates.refreshRates()]);
	expect(fetchRates).toHaveBeenCalledTimes(1);
});

test.each([
	['09:14', 1],
	['09:15', 2],
])('a refresh at 09:00 and, after a restart, at %s makes %i requests', async (time, expected) => {
	await app.rates.refreshRates();
	services.setNow(`2027-06-01T${time}`);
	await (await launchAppCore(services)).rates.refreshRates();
	expect(fetchRates).toHaveBeenCalledTimes(expected);
});

test('a failed refresh keeps the last good table', async () => {
	await app.rates.refreshRates();
	fetchRates.mockRejectedValue(new Error('timeout'));
	services.setNow('2027-06-02T09:00');
	await app.rates.refreshRates();
	expect(app.rates.getState().table).toEqual(TABLE);
});
