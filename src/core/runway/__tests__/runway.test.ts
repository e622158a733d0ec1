import fc from 'fast-check';

import { CASH_ASSET, PortfolioScenario, RATES } from '../../../../test/portfolio-scenario';
import { addDays } from '../../calendar';
import { archiveAsset, setRunwayInclusion } from '../../portfolio/changes';
import {
	computeRunway,
	getOverspendRunways,
	getPastRunway,
	getRequiredDailySpend,
	getRunway,
	getRunwayInputs,
} from '../runway';

/** Holds 7000.00 and has spent 400.00 in ten complete days, with bills of 30.00 a day. */
function createTenDayScenario() {
	const scenario = new PortfolioScenario().saveAsset(CASH_ASSET).recordSnapshots();
	scenario.saveEntry(400_00);
	return scenario.openOn('2027-06-11');
}

function getInputs({ ledger }: PortfolioScenario) {
	return getRunwayInputs(ledger, RATES);
}

describe('getRunway', () => {
	test('divides the included value by everyday spending plus bills', () => {
		expect(getRunway(createTenDayScenario().ledger, RATES)).toEqual({
			status: 'ready',
			dayCount: 100,
			endDay: '2027-09-19',
		});
	});

	test.each([
		['2027-06-01', { status: 'notEnoughData', missingDayCount: 7 }],
		['2027-06-07', { status: 'notEnoughData', missingDayCount: 1 }],
		['2027-06-08', { status: 'ready' }],
	])('needs seven complete days: %s gives %j', (day, expected) => {
		const { ledger } = new PortfolioScenario().saveAsset(CASH_ASSET).openOn(day);
		expect(getRunway(ledger, RATES)).toMatchObject(expected);
	});

	test('has no assets when the only one is excluded', () => {
		const { ledger } = createTenDayScenario().applyChange((current) =>
			setRunwayInclusion(current, 'cash', false)
		);
		expect(getRunway(ledger, RATES)).toEqual({ status: 'noAssets' });
	});

	test('has no assets when the only one is archived', () => {
		const { ledger } = createTenDayScenario().applyChange((current) =>
			archiveAsset(current, 'cash')
		);
		expect(getRunway(ledger, RATES)).toEqual({ status: 'noAssets' });
	});

	test('includes a wallet until it is excluded', () => {
		const scenario = createTenDayScenario().addWallet();
		expect(getInputs(scenario).assetsMain).toBe(7500_00);
		scenario.applyChange((ledger) => setRunwayInclusion(ledger, 'wallet', false));
		expect(getInputs(scenario).assetsMain).toBe(7000_00);
	});

	test('is unlimited with no spending and no bills', () => {
		const { ledger } = new PortfolioScenario({ bills: undefined })
			.saveAsset(CASH_ASSET)
			.openOn('2027-06-11');
		expect(getRunway(ledger, RATES)).toEqual({ status: 'unlimited' });
	});

	test('is unlimited beyond a hundred years', () => {
		expect(computeRunway({ ...getInputs(createTenDayScenario()), assetsMain: 1e14 })).toEqual({
			status: 'unlimited',
		});
	});
});

describe('average spending', () => {
	test('leaves out today', () => {
		const scenario = createTenDayScenario();
		scenario.saveEntry(500_00);
		expect(getInputs(scenario).everyday).toEqual({ amount: 400_00, dayCount: 10 });
	});

	test('covers the last 30 complete days', () => {
		const scenario = createTenDayScenario().openOn('2027-06-21');
		expect(getInputs(scenario.openOn('2027-07-01')).everyday).toEqual({
			amount: 400_00,
			dayCount: 30,
		});
		expect(getInputs(scenario.openOn('2027-07-02')).everyday).toEqual({
			amount: 0,
			dayCount: 30,
		});
	});

	test('subtracts refunds', () => {
		const scenario = createTenDayScenario();
		scenario.saveEntry(100_00, { kind: 'refund', day: '2027-06-05' });
		expect(getInputs(scenario).everyday.amount).toBe(300_00);
	});

	test('includes wallet spending at the wallet rate', () => {
		const scenario = createTenDayScenario().addWallet();
		scenario.saveEntry(270_00, { currency: 'USD', walletId: 'wallet' });
		expect(getInputs(scenario.openOn('2027-06-12')).everyday.amount).toBe(600_00);
	});

	test('leaves out days that were not logged', () => {
		expect(getInputs(createTenDayScenario().openOn('2027-06-28')).everyday.dayCount).toBe(11);
	});

	test('leaves out the days of a damaged month', () => {
		const { ledger } = createTenDayScenario().openOn('2027-06-23').openOn('2027-07-04');
		expect(
			getRunwayInputs({ ...ledger, damagedMonths: ['2027-06'] }, RATES).everyday.dayCount
		).toBe(3);
	});

	test('counts one share of a spread expense, among the bills', () => {
		const scenario = createTenDayScenario();
		scenario.saveEntry(600_00, {
			day: '2027-06-05',
			spread: { periodCount: 6, startsNextPeriod: false },
		});
		expect(getInputs(scenario)).toMatchObject({
			everyday: { amount: 400_00 },
			bills: { amount: 1000_00, dayCount: 30 },
		});
	});
});

describe('getRequiredDailySpend', () => {
	const inputs = getInputs(createTenDayScenario());

	test('gives the daily total and what is left of it after bills', () => {
		expect(getRequiredDailySpend(inputs, addDays(inputs.day, 140))).toEqual({
			total: 50_00,
			afterBills: 20_00,
		});
	});

	test('is the largest daily amount that reaches the date', () => {
		fc.assert(
			fc.property(fc.nat(), fc.integer({ min: 1, max: 20_000 }), (assetsMain, dayCount) => {
				const { total } = getRequiredDailySpend(
					{ ...inputs, assetsMain },
					addDays(inputs.day, dayCount)
				);
				expect(total * dayCount).toBeLessThanOrEqual(assetsMain);
				expect((total + 1) * dayCount).toBeGreaterThan(assetsMain);
			})
		);
	});
});

describe('getPastRunway', () => {
	test('uses the spending and the snapshots of that day', () => {
		const scenario = createTenDayScenario();
		const expected = getRunway(scenario.ledger, RATES);
		scenario
			.openOn('2027-06-14')
			.saveAsset({ ...CASH_ASSET, manualValue: 1_00 })
			.recordSnapshots()
			.saveEntry(900_00);
		expect(getPastRunway(scenario.openOn('2027-06-18').ledger, '2027-06-11')).toEqual(expected);
	});

	test('has not enough data before the install date', () => {
		expect(getPastRunway(createTenDayScenario().ledger, '2027-05-28').status).toBe(
			'notEnoughData'
		);
	});
});

describe('getOverspendRunways', () => {
	test('compares today as spent with today capped at its fund', () => {
		const scenario = createTenDayScenario();
		scenario.saveEntry(370_00);
		// The fund is 85.00. Over 11 days, 770.00 averages 70.00 and 485.00 averages 44.09.
		expect(getOverspendRunways(scenario.ledger, RATES)).toMatchObject({
			actual: { dayCount: 70 },
			withinFund: { dayCount: 94 },
		});
	});

	test('gives equal results while today is within its fund', () => {
		const scenario = createTenDayScenario();
		scenario.saveEntry(20_00);
		const { actual, withinFund } = getOverspendRunways(scenario.ledger, RATES);
		expect(actual).toEqual(withinFund);
	});
});
