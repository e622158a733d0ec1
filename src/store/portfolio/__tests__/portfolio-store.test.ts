import { archiveAsset, saveAsset, type AssetInput } from '@/core/portfolio/changes';
import { listHoldings, sumHoldings } from '@/core/portfolio/holdings';
import { applyQuotes, listPriceSources } from '@/core/portfolio/quotes';
import { saveTransaction } from '@/core/transactions/save';
import type { PricesResult } from '@/services/market/market-service';

import { CASH_ASSET, RATES, STOCK_ASSET, STOCK_QUOTE } from '../../../../test/portfolio-scenario';
import { createTestServices, launchAppCore } from '../../../../test/test-services';
import { createPortfolioStore } from '../portfolio-store';

const fetchPrices = jest.fn<Promise<PricesResult>, [readonly string[]]>();

function createResult(price: number): PricesResult {
	return { quotes: [{ ...STOCK_QUOTE, price }], unknownSymbols: [] };
}

function createServices() {
	return createTestServices({ market: { fetchPrices, fetchRates: async () => RATES } });
}

async function launchPortfolio({ services = createServices(), isPremium = true } = {}) {
	const app = await launchAppCore(services);
	const setPremium = (premium: boolean) =>
		app.entitlement.setState({
			entitlement: { premium, source: 'purchase', checkedAt: RATES.asOf },
		});
	setPremium(isPremium);
	const portfolio = createPortfolioStore(app);
	await portfolio.start();
	await portfolio.refresh();
	const getLedger = () => app.ledger.getState().ledger!;

	return {
		...app,
		services,
		prices: portfolio.prices,
		setPremium,
		getTotal: () => sumHoldings(listHoldings(getLedger(), app.rates.getState().table)),
		getSnapshots: () => getLedger().months['2027-06']!.snapshots,
		listSources: () =>
			listPriceSources(
				getLedger().head.portfolio.assets,
				portfolio.prices.getState().statuses
			),
		async addAsset(input: AssetInput) {
			await app.ledger.applyChange((ledger) => saveAsset(ledger, input));
			await jest.runAllTimersAsync();
		},
		async refreshAt(dateTime: string) {
			services.setNow(dateTime);
			await portfolio.refresh();
		},
	};
}

/** Holds 10 shares, priced at 200 at 09:00. */
async function launchWithStock() {
	const app = await launchPortfolio();
	await app.addAsset(STOCK_ASSET);
	fetchPrices.mockClear();
	return app;
}

beforeEach(() => {
	jest.useFakeTimers();
	fetchPrices.mockReset().mockResolvedValue(createResult(200));
});

afterEach(() => {
	jest.clearAllTimers();
	jest.useRealTimers();
});

describe('refresh interval', () => {
	test('sends no request within 15 minutes', async () => {
		const app = await launchWithStock();
		await app.refreshAt('2027-06-01T09:14');
		expect(fetchPrices).not.toHaveBeenCalled();
	});

	test('applies the new price after 15 minutes', async () => {
		const app = await launchWithStock();
		fetchPrices.mockResolvedValue(createResult(210));
		await app.refreshAt('2027-06-01T09:15');
		expect(app.getTotal()).toBe(2100_00);
	});

	test('holds across a restart', async () => {
		const { services } = await launchWithStock();
		services.setNow('2027-06-01T09:10');
		await launchPortfolio({ services });
		expect(fetchPrices).not.toHaveBeenCalled();
	});

	test('counts a failed request', async () => {
		fetchPrices.mockRejectedValue(new Error('503'));
		const app = await launchWithStock();
		await app.refreshAt('2027-06-01T09:05');
		expect(fetchPrices).not.toHaveBeenCalled();
	});

	test('requests a new symbol at once, and only that symbol', async () => {
		const app = await launchWithStock();
		await app.addAsset({ ...STOCK_ASSET, id: 'coin', type: 'crypto', symbol: 'BTC' });
		expect(fetchPrices.mock.calls).toEqual([[['crypto:BTC']]]);
	});

	test('does not repeat a lookup when its asset is saved', async () => {
		const app = await launchPortfolio();
		const { quotes } = await app.prices.lookUpSymbol('stock:AAPL');
		await app.ledger.applyChange((ledger) =>
			applyQuotes(saveAsset(ledger, STOCK_ASSET), quotes)
		);
		await jest.runAllTimersAsync();
		expect(fetchPrices).toHaveBeenCalledTimes(1);
	});

	test('does not request an archived asset', async () => {
		const app = await launchWithStock();
		await app.ledger.applyChange((ledger) => archiveAsset(ledger, 'stock'));
		await app.refreshAt('2027-06-01T10:00');
		expect(fetchPrices).not.toHaveBeenCalled();
	});
});

describe('premium', () => {
	test('a free user sends no symbols', async () => {
		const app = await launchPortfolio({ isPremium: false });
		await app.prices.lookUpSymbol('stock:AAPL');
		await app.addAsset({ ...STOCK_ASSET, manualValue: 1500_00 });
		await app.refreshAt('2027-06-02T09:00');
		expect(fetchPrices).not.toHaveBeenCalled();
	});

	test('a purchase prices the assets that have a symbol', async () => {
		const app = await launchPortfolio({ isPremium: false });
		await app.addAsset({ ...STOCK_ASSET, manualValue: 1500_00 });
		app.setPremium(true);
		await jest.runAllTimersAsync();
		expect(app.getTotal()).toBe(2000_00);
	});

	test('a refund changes no figure', async () => {
		const app = await launchWithStock();
		fetchPrices.mockResolvedValue(createResult(999));
		app.setPremium(false);
		await app.refreshAt('2027-06-02T09:00');
		expect(app.getTotal()).toBe(2000_00);
	});
});

describe('price failures', () => {
	test.each<[string, () => Promise<PricesResult>]>([
		['times out', () => Promise.reject(new Error('timeout of 10000ms exceeded'))],
		['omits the symbol', async () => ({ quotes: [], unknownSymbols: [] })],
		[
			'no longer knows the symbol',
			async () => ({ quotes: [], unknownSymbols: ['stock:AAPL'] }),
		],
		['says 0', async () => createResult(0)],
		['says -1', async () => createResult(-1)],
	])(
		'10 shares at 200 stay 2000.00 with the stale time when the feed %s',
		async (_failure, respond) => {
			const app = await launchWithStock();
			fetchPrices.mockImplementation(respond);
			await app.refreshAt('2027-06-02T09:00');
			expect(app.getTotal()).toBe(2000_00);
			expect(app.getSnapshots()).toEqual({ stock: { '2027-06-01': 2000_00 } });
			expect(app.listSources()).toEqual([
				{ name: 'ExampleFeed', asOf: STOCK_QUOTE.asOf, isStale: true },
			]);
		}
	);

	test('a price with too many digits to store keeps the last good one', async () => {
		const app = await launchWithStock();
		fetchPrices.mockResolvedValue(createResult(1e-60));
		await app.refreshAt('2027-06-01T10:00');
		expect(app.getTotal()).toBe(2000_00);
	});

	test('a source is no longer stale once it answers again', async () => {
		const app = await launchWithStock();
		fetchPrices.mockRejectedValueOnce(new Error('503'));
		await app.refreshAt('2027-06-01T10:00');
		await app.refreshAt('2027-06-01T10:15');
		expect(app.listSources()).toMatchObject([{ isStale: false }]);
	});
});

describe('effects', () => {
	test('stores a foreign asset’s snapshot after fetching its rate', async () => {
		const app = await launchPortfolio({ isPremium: false });
		await app.addAsset({ ...CASH_ASSET, manualValue: 108_00, currency: 'USD' });
		expect(app.getSnapshots()).toEqual({ cash: { '2027-06-01': 100_00 } });
	});

	test('an expense causes no second commit and no request', async () => {
		const app = await launchWithStock();
		app.services.setNow('2027-06-01T12:00');
		const expense = {
			id: 'expense',
			kind: 'expense',
			amount: 5_00,
			currency: 'EUR',
			day: '2027-06-01',
			note: '',
		} as const;
		await app.ledger.applyChange((ledger, context) =>
			saveTransaction(ledger, expense, context)
		);
		const commitId = app.ledger.database.getCommitId();
		await jest.runAllTimersAsync();
		expect(app.ledger.database.getCommitId()).toBe(commitId);
		expect(fetchPrices).not.toHaveBeenCalled();
	});

	test('erasing the ledger erases the stored symbols', async () => {
		const app = await launchWithStock();
		await app.ledger.eraseLedger();
		expect(await app.services.keyValueStorage.getItem('evenday.prices')).not.toContain('AAPL');
	});
});
