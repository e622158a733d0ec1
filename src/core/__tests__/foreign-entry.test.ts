import { Scenario } from '../../../test/scenario';
import { parseAmount } from '../input/amount';
import { applyRecurringRates } from '../recurring/postings';

test('100 USD at a typed 0.925 stays 92.50 EUR after later rates and a note edit', () => {
	const scenario = new Scenario();
	const { id } = scenario.saveEntry(100_00, { currency: 'USD', rateToMain: '0.925' });
	scenario.applyChange((ledger, context) => applyRecurringRates(ledger, () => '0.5', context));
	expect(scenario.saveEntry(100_00, { id, currency: 'USD', note: 'Taxi' })).toMatchObject({
		amountMain: 92_50,
		rateToMain: '0.925',
	});
});

test('a foreign entry without a rate is refused', () => {
	expect(() => new Scenario().saveEntry(100_00, { currency: 'USD' })).toThrow('rateRequired');
});

test('1500 JPY at 0.0062 is 9.30 EUR', () => {
	const entry = new Scenario().saveEntry(1500, { currency: 'JPY', rateToMain: '0.0062' });
	expect(entry.amountMain).toBe(9_30);
});

test('1500.5 JPY is refused', () => {
	expect(parseAmount('1500.5', { currency: 'JPY', groupingMark: ',' })).toEqual({
		ok: false,
		problem: 'tooPrecise',
	});
});
