import fc from 'fast-check';

import {
	addWallet,
	closeJune,
	moveVaultMoney,
	moveWalletMoney,
	setVaultCurrency,
	WALLET_ID,
} from '../../../../test/holdings';
import { Scenario } from '../../../../test/scenario';
import {
	applyWalletOperation,
	emptyWallet,
	walletOperationsArbitrary,
} from '../../../../test/wallet-arbitrary';
import { correctBalance } from '../../budget/stated-balance';
import { computePeriodTotals } from '../../budget/totals';
import { EMPTY_MONTH, updateMonth } from '../../ledger/ledger';
import { convertMoney, divideToRate } from '../../money';
import { getWalletBalance } from '../../wallets/balance';
import { changeMainCurrency, previewMainCurrency } from '../change-main-currency';
import type { MainCurrencyInput } from '../converter';

const TO_USD = { currency: 'USD', rate: '1.08' };

/** Replaces the ledger as the store does, without `runChange`. */
function convertScenario(scenario: Scenario, input: MainCurrencyInput = TO_USD) {
	scenario.ledger = changeMainCurrency(scenario.ledger, input, scenario.createContext());
	return scenario;
}

describe("today's figure", () => {
	test.each([
		['USD', '1.08', 75_60],
		['JPY', '162', 11_340],
	])('70.00 EUR in %s at %s is %d minor units', (currency, rate, fund) => {
		expect(convertScenario(new Scenario(), { currency, rate }).figures.fund).toBe(fund);
	});

	test('a revalued entry reaches the fund tomorrow', () => {
		const scenario = new Scenario();
		scenario.saveEntry(100_00, { currency: 'USD', rateToMain: '0.7' });
		convertScenario(scenario.openOn('2027-06-02'));
		expect(scenario.figures).toMatchObject({ fund: 75_60, pendingChange: -24_40 });
	});

	test('a typed balance is preserved although it includes a revalued entry', () => {
		const scenario = new Scenario();
		scenario.saveEntry(100_00, { currency: 'USD', rateToMain: '0.7' });
		scenario.applyChange((ledger, context) => correctBalance(ledger, 1000_00, context));
		expect(convertScenario(scenario).figures.balance).toBe(1080_00);
	});

	test('the preview reads no month outside the running period', () => {
		const scenario = closeJune(new Scenario());
		const ledger = {
			head: scenario.head,
			months: { '2027-07': scenario.ledger.months['2027-07']! },
		};
		expect(previewMainCurrency(ledger, TO_USD, scenario.createContext())?.fund).toBe(73_16);
	});
});

describe('records in the new currency take their own amount', () => {
	test('an entry', () => {
		const scenario = new Scenario();
		scenario.saveEntry(100_00, { currency: 'USD', rateToMain: '0.9' });
		expect(convertScenario(scenario).transactions.at(-1)).toMatchObject({
			amountMain: 100_00,
			rateToMain: '1',
		});
	});

	test('a wallet', () => {
		const scenario = addWallet(new Scenario(), 'USD');
		moveWalletMoney(scenario, 105_00, { sentMain: 100_00 });
		scenario.saveEntry(5_00, { walletId: WALLET_ID });
		expect(getWalletBalance(convertScenario(scenario).head, WALLET_ID)).toEqual({
			balance: 100_00,
			costBasisMain: 100_00,
		});
	});

	test('a vault deposit', () => {
		const scenario = setVaultCurrency(new Scenario(), 'USD');
		moveVaultMoney(scenario, 100_00, { rate: '1.1' });
		expect(convertScenario(scenario).head.vault.movements).toMatchObject([
			{ amountVault: 110_00, amountMain: 110_00, rate: '1' },
		]);
	});

	test('a posting that had no rate', () => {
		const scenario = new Scenario().saveItem('Hosting', { amount: 12_00, currency: 'USD' });
		expect(convertScenario(scenario).listPostings('Hosting')).toMatchObject([
			{ amountMain: 12_00 },
		]);
	});
});

describe('currencies', () => {
	test('a recurring item keeps its currency and takes the rate', () => {
		expect(convertScenario(new Scenario()).getItem('Salary')).toMatchObject({
			amount: 3000_00,
			currency: 'EUR',
			rateToMain: '1.08',
		});
	});

	test('a vault with savings keeps its currency', () => {
		expect(convertScenario(new Scenario({ savings: 500_00 })).head.vault.currency).toBe('EUR');
	});

	test('an unused vault follows the main currency', () => {
		expect(convertScenario(new Scenario()).head.vault.currency).toBe('USD');
	});
});

test('the totals of a period whose records were discarded are converted, not erased', () => {
	const scenario = closeJune(new Scenario());
	scenario.ledger = updateMonth(scenario.ledger, '2027-06', () => EMPTY_MONTH);
	expect(convertScenario(scenario).head.periods[0]?.totals).toMatchObject({
		income: 3240_00,
		fixed: 972_00,
		leftover: 2268_00,
	});
});

describe('refusals', () => {
	test.each([
		['EUR', '1', 'currencyUnchanged'],
		['USD', '0', 'convertedAmountZero'],
		['USD', '0.00001', 'convertedAmountZero'],
		['USD', '999999999', 'convertedAmountTooLarge'],
	])('%s at %s is refused with %s', (currency, rate, code) => {
		expect(() => convertScenario(new Scenario(), { currency, rate })).toThrow(code);
	});

	test('a rate at which only the sum of the entries overflows', () => {
		const scenario = new Scenario();
		for (let index = 0; index < 100; index++) scenario.saveEntry(10_000_000_00);
		expect(() => convertScenario(scenario, { currency: 'USD', rate: '99999' })).toThrow(
			'convertedAmountTooLarge'
		);
	});

	test('a ledger with a damaged month', () => {
		const scenario = closeJune(new Scenario());
		scenario.ledger = { ...scenario.ledger, damagedMonths: ['2027-06'] };
		expect(() => convertScenario(scenario)).toThrow('monthDamaged');
	});
});

describe('properties', () => {
	const inputArbitrary = fc.record({
		currency: fc.constantFrom('USD', 'JPY'),
		rate: fc
			.integer({ min: 100_000, max: 200_000_000 })
			.map((units) => divideToRate(units, 1e6)),
	});
	const amountsArbitrary = fc.array(fc.integer({ min: 1, max: 200_00 }), {
		minLength: 1,
		maxLength: 6,
	});

	/** Spends `amounts` in a closed June and again on 1 July. Today is 2 July. */
	function createSpendingScenario(amounts: number[]) {
		const scenario = new Scenario();
		scenario.saveEntry(100_00, { spread: { periodCount: 3, startsNextPeriod: false } });
		for (const amount of amounts) scenario.saveEntry(amount);
		closeJune(scenario);
		for (const amount of amounts) scenario.saveEntry(amount);
		return scenario.openOn('2027-07-02');
	}

	test("a closed period's totals equal the sums of its records", () => {
		fc.assert(
			fc.property(amountsArbitrary, inputArbitrary, (amounts, input) => {
				const { ledger, head } = convertScenario(createSpendingScenario(amounts), input);
				const june = head.periods[0]!;
				expect(june.totals).toEqual(computePeriodTotals(ledger, june));
			})
		);
	});

	test('rounding never shows as a change from tomorrow', () => {
		fc.assert(
			fc.property(amountsArbitrary, inputArbitrary, (amounts, input) => {
				expect(
					convertScenario(createSpendingScenario(amounts), input).figures.pendingChange
				).toBe(0);
			})
		);
	});

	test('the preview equals the result', () => {
		fc.assert(
			fc.property(amountsArbitrary, inputArbitrary, (amounts, input) => {
				const scenario = createSpendingScenario(amounts);
				const preview = previewMainCurrency(
					scenario.ledger,
					input,
					scenario.createContext()
				);
				expect(preview).toEqual(convertScenario(scenario, input).figures);
			})
		);
	});

	test("a wallet's cost basis rounds once", () => {
		fc.assert(
			fc.property(walletOperationsArbitrary, inputArbitrary, (operations, input) => {
				const scenario = addWallet(new Scenario());
				for (const operation of operations) applyWalletOperation(scenario, operation);
				const cost = {
					amount: getWalletBalance(scenario.head, WALLET_ID).costBasisMain,
					currency: 'EUR',
				};
				const { head } = convertScenario(scenario, input);
				expect(getWalletBalance(head, WALLET_ID).costBasisMain).toBe(
					convertMoney(cost, input.rate, input.currency)
				);
			})
		);
	});

	test('an emptied wallet keeps a cost of zero', () => {
		fc.assert(
			fc.property(walletOperationsArbitrary, inputArbitrary, (operations, input) => {
				const scenario = addWallet(new Scenario());
				for (const operation of operations) applyWalletOperation(scenario, operation);
				emptyWallet(scenario.openOn('2027-07-01'));
				expect(getWalletBalance(convertScenario(scenario, input).head, WALLET_ID)).toEqual({
					balance: 0,
					costBasisMain: 0,
				});
			})
		);
	});
});
