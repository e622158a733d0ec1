import fc from 'fast-check';

import {
	CASH_ASSET,
	PortfolioScenario,
	RATES,
	STOCK_ASSET,
} from '../../../../test/portfolio-scenario';
import { addDays, listDays } from '../../calendar';
import type { Ledger } from '../../ledger/ledger';
import { archiveAsset, setNetWorthInclusion, unarchiveAsset } from '../changes';
import { getTrend, type TrendOptions } from '../overview';
import { recordSnapshots } from '../record-snapshots';

function getPoints(ledger: Ledger, options: Partial<TrendOptions> = {}) {
	return getTrend(ledger, RATES, { range: 'all', focusedId: undefined, ...options }).points;
}

function getAmounts({ ledger }: PortfolioScenario, options?: Partial<TrendOptions>) {
	return getPoints(ledger, options).map(({ amount }) => amount);
}

function createCashScenario() {
	return new PortfolioScenario().saveAsset(CASH_ASSET).recordSnapshots();
}

describe('recordSnapshots', () => {
	test('returns the same ledger when no value changed', () => {
		const { ledger } = createCashScenario().openOn('2027-06-02');
		expect(recordSnapshots(ledger, RATES)).toBe(ledger);
	});

	test('keeps the last value of a day', () => {
		const scenario = createCashScenario()
			.saveAsset({ ...CASH_ASSET, manualValue: 10_00 })
			.recordSnapshots();
		expect(scenario.getSnapshots('cash')).toEqual({ '2027-06-01': 10_00 });
	});

	test('repeats an unchanged value once in a new month', () => {
		const scenario = createCashScenario()
			.openOn('2027-07-04')
			.recordSnapshots()
			.openOn('2027-07-05')
			.recordSnapshots();
		expect(scenario.getSnapshots('cash')).toEqual({
			'2027-06-01': 7000_00,
			'2027-07-04': 7000_00,
		});
	});

	test.each([
		['price', STOCK_ASSET],
		['rate', { ...CASH_ASSET, currency: 'CHF' }],
	])('stores nothing for an asset that has no %s', (_missingInput, asset) => {
		expect(
			new PortfolioScenario().saveAsset(asset).recordSnapshots().getSnapshots(asset.id)
		).toEqual({});
	});

	test('stores nothing for a vault that was never used', () => {
		expect(createCashScenario().getSnapshots('vault')).toEqual({});
	});
});

describe('getTrend', () => {
	test('carries each value forward to the next change', () => {
		const changeArbitrary = fc.record({
			dayCount: fc.integer({ min: 1, max: 70 }),
			manualValue: fc.integer({ min: 1, max: 3 }),
		});
		fc.assert(
			fc.property(fc.array(changeArbitrary, { minLength: 1, maxLength: 5 }), (changes) => {
				const scenario = new PortfolioScenario();
				const expected = new Map<string, number>();
				for (const { dayCount, manualValue } of changes) {
					const range = {
						firstDay: scenario.today,
						lastDay: addDays(scenario.today, dayCount),
					};
					scenario
						.saveAsset({ ...CASH_ASSET, manualValue })
						.recordSnapshots()
						.openOn(range.lastDay);
					for (const day of listDays(range)) expected.set(day, manualValue);
				}
				const monthAmounts = getAmounts(scenario, { range: 'month' });
				expect(getAmounts(scenario)).toEqual([...expected.values()]);
				expect(monthAmounts).toEqual(
					[...expected.values()].slice(-Math.max(monthAmounts.length, 29))
				);
			}),
			{ numRuns: 30 }
		);
	});

	test('ends on the current value before its snapshot is stored', () => {
		const scenario = createCashScenario()
			.openOn('2027-06-02')
			.saveAsset({ ...CASH_ASSET, manualValue: 10_00 });
		expect(getAmounts(scenario)).toEqual([7000_00, 10_00]);
	});

	test('starts a focused holding at its own first snapshot', () => {
		const scenario = createCashScenario()
			.openOn('2027-06-05')
			.addWallet()
			.recordSnapshots()
			.openOn('2027-06-06');
		expect(getAmounts(scenario, { focusedId: 'wallet' })).toEqual([500_00, 500_00]);
	});

	test('keeps the history of an archived asset', () => {
		const scenario = createCashScenario()
			.openOn('2027-06-03')
			.applyChange((ledger) => archiveAsset(ledger, 'cash'));
		expect(getAmounts(scenario.recordSnapshots().openOn('2027-06-04'))).toEqual([
			7000_00, 7000_00, 0, 0,
		]);
	});

	test('counts an unarchived asset again from that day', () => {
		const scenario = createCashScenario()
			.openOn('2027-06-02')
			.applyChange((ledger) => archiveAsset(ledger, 'cash'));
		scenario
			.recordSnapshots()
			.openOn('2027-06-04')
			.applyChange((ledger) => unarchiveAsset(ledger, 'cash'));
		expect(getAmounts(scenario)).toEqual([7000_00, 0, 0, 7000_00]);
	});

	test('leaves an excluded holding out of every day', () => {
		const scenario = createCashScenario().addWallet().recordSnapshots().openOn('2027-06-02');
		scenario.applyChange((ledger) => setNetWorthInclusion(ledger, 'wallet', false));
		expect(getAmounts(scenario)).toEqual([7000_00, 7000_00]);
	});

	test.each([
		['month', '2029-02-28'],
		['quarter', '2028-12-31'],
		['halfYear', '2028-09-30'],
		['year', '2028-03-31'],
		['all', '2027-06-01'],
	] as const)('starts the range "%s" on %s', (range, expectedDay) => {
		const { ledger } = createCashScenario().openOn('2029-03-31');
		expect(getPoints(ledger, { range })[0]).toEqual({ day: expectedDay, amount: 7000_00 });
	});

	test('reads only the months in its range', () => {
		const { ledger } = createCashScenario()
			.openOn('2027-07-01')
			.recordSnapshots()
			.openOn('2027-08-15');
		const { '2027-06': _unloadedMonth, ...months } = ledger.months;
		expect(getPoints({ ...ledger, months }, { range: 'month' })).toHaveLength(32);
	});
});
