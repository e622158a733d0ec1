import fc from 'fast-check';

import { moveVaultMoney } from '../../../../test/holdings';
import {
	CASH_ASSET,
	PortfolioScenario,
	RATES,
	STOCK_ASSET,
} from '../../../../test/portfolio-scenario';
import { updateHead } from '../../ledger/ledger';
import { saveVaultMovement } from '../../vault/movements';
import { setDisplayCurrency, setNetWorthInclusion } from '../changes';
import { listHoldings } from '../holdings';
import { DEFAULT_TREND_OPTIONS, getPortfolioOverview, getTrend } from '../overview';

function createPricedStock() {
	return new PortfolioScenario().saveAsset(STOCK_ASSET).applyQuote();
}

function createDollarVault() {
	const deposit = {
		id: 'deposit',
		type: 'deposit',
		amount: 90_00,
		rate: '1.2',
		note: '',
	} as const;
	return new PortfolioScenario().applyChange((ledger, context) =>
		saveVaultMovement(
			updateHead(ledger, { vault: { currency: 'USD', movements: [] } }),
			deposit,
			context
		)
	);
}

describe('asset value', () => {
	test('is quantity times price, converted to the main currency', () => {
		expect(
			createPricedStock().applyQuote({ price: 216, currency: 'USD' }).getValue('stock')
		).toBe(2000_00);
	});

	test('equals exact integer arithmetic, rounded once', () => {
		const thousandths = fc.bigInt({ min: 1n, max: 100_000_000n });
		fc.assert(
			fc.property(thousandths, thousandths, (quantity, price) => {
				const scenario = new PortfolioScenario()
					.saveAsset({ ...STOCK_ASSET, quantity: String(Number(quantity) / 1000) })
					.applyQuote({ price: Number(price) / 1000 });
				expect(scenario.getValue('stock')).toBe(
					Number((quantity * price + 5000n) / 10_000n)
				);
			})
		);
	});

	test('is the manual total, whatever the quantity', () => {
		const scenario = new PortfolioScenario().saveAsset({
			...STOCK_ASSET,
			manualValue: 1500_00,
		});
		expect(scenario.getValue('stock')).toBe(1500_00);
	});

	test('is undefined for an asset that was never priced', () => {
		expect(new PortfolioScenario().saveAsset(STOCK_ASSET).getValue('stock')).toBeUndefined();
	});

	test('is undefined without a rate or a snapshot', () => {
		const scenario = new PortfolioScenario().saveAsset({ ...CASH_ASSET, currency: 'CHF' });
		expect(scenario.getValue('cash')).toBeUndefined();
	});

	test('is the last snapshot while its rate is missing', () => {
		const scenario = new PortfolioScenario()
			.saveAsset({ ...CASH_ASSET, manualValue: 108_00, currency: 'USD' })
			.recordSnapshots();
		scenario.rates = undefined;
		expect(scenario.openOn('2027-07-03').getValue('cash')).toBe(100_00);
	});

	test('is undefined when it would overflow a safe integer', () => {
		const scenario = createPricedStock().saveAsset({
			...STOCK_ASSET,
			quantity: '1000000000000',
		});
		expect(scenario.getValue('stock')).toBeUndefined();
	});
});

describe('editing an asset', () => {
	test('keeps the last price when the quantity changes', () => {
		expect(
			createPricedStock()
				.saveAsset({ ...STOCK_ASSET, quantity: '12' })
				.getValue('stock')
		).toBe(2400_00);
	});

	test('drops the last price when the symbol changes', () => {
		expect(
			createPricedStock()
				.saveAsset({ ...STOCK_ASSET, symbol: 'MSFT' })
				.getValue('stock')
		).toBeUndefined();
	});

	test('replaces the last price with a typed value', () => {
		expect(
			createPricedStock()
				.saveAsset({ ...STOCK_ASSET, manualValue: 50_00 })
				.getValue('stock')
		).toBe(50_00);
	});

	test('keeps a typed value until the first price arrives', () => {
		const scenario = new PortfolioScenario().saveAsset({ ...STOCK_ASSET, manualValue: 50_00 });
		expect(scenario.saveAsset(STOCK_ASSET).getValue('stock')).toBe(50_00);
		expect(scenario.applyQuote().getValue('stock')).toBe(2000_00);
	});

	test('refuses a blank name', () => {
		expect(() => createPricedStock().saveAsset({ ...STOCK_ASSET, name: ' ' })).toThrow(
			'nameBlank'
		);
	});
});

describe('automatic holdings', () => {
	test('the vault counts at the market rate', () => {
		expect(createDollarVault().getValue('vault')).toBe(100_00);
	});

	test('the vault counts at the rate of its last movement without a market rate', () => {
		const scenario = createDollarVault();
		scenario.rates = undefined;
		expect(scenario.getValue('vault')).toBe(90_00);
	});

	test('a wallet counts at the market rate', () => {
		expect(new PortfolioScenario().addWallet().getValue('wallet')).toBe(500_00);
	});

	test('a wallet counts at its cost without a market rate', () => {
		const scenario = new PortfolioScenario().addWallet();
		scenario.rates = undefined;
		expect(scenario.getValue('wallet')).toBe(400_00);
	});

	test('a vault with no movement is not listed', () => {
		expect(getPortfolioOverview(new PortfolioScenario().ledger, RATES).holdings).toEqual([]);
	});

	test('an excluded holding is listed but left out of the total', () => {
		const { ledger } = new PortfolioScenario({ savings: 300_00 })
			.addWallet()
			.applyChange((current) => setNetWorthInclusion(current, 'vault', false));
		expect(getPortfolioOverview(ledger, RATES)).toMatchObject({
			holdings: [{ id: 'vault' }, { id: 'wallet' }],
			displayTotal: 500_00,
		});
	});
});

describe('display currency', () => {
	const { ledger } = new PortfolioScenario()
		.saveAsset({ ...CASH_ASSET, manualValue: 1001, currency: 'JPY' })
		.applyChange((current) => setDisplayCurrency(current, 'JPY'));

	test('lists an asset in that currency at its exact amount', () => {
		expect(getPortfolioOverview(ledger, RATES).displayTotal).toBe(1001);
	});

	test('leaves net worth in the main currency', () => {
		expect(getTrend(ledger, RATES, DEFAULT_TREND_OPTIONS).points.at(-1)?.amount).toBe(6_18);
	});

	test('falls back to the main currency without a rate', () => {
		expect(getPortfolioOverview(ledger, undefined).displayCurrency).toBe('EUR');
	});
});

test('a vault whose last rate gives an out-of-range value has none without market rates', () => {
	const scenario = createDollarVault();
	moveVaultMoney(scenario, 1, { type: 'withdraw', rate: '0.000000000001' });
	expect(listHoldings(scenario.ledger, undefined)).toMatchObject([
		{ type: 'vault', valueMain: undefined },
	]);
});
