import { Scenario } from '../../../../test/scenario';
import {
	buildTestOutlook,
	createInboxEntry,
	PURCHASE,
} from '../../../../test/surfaces/outlook-fixtures';
import { updateHead } from '../../ledger/ledger';
import { computeDayFigure } from '../day-figure';
import { outlookSchema } from '../outlook';
import { getWidgetState } from '../widget-state';

describe('buildOutlook', () => {
	it('survives JSON and its own schema unchanged', () => {
		const outlook = buildTestOutlook(new Scenario().ledger);

		expect(outlookSchema.parse(JSON.parse(JSON.stringify(outlook)))).toEqual(outlook);
	});

	it('returns undefined while no fund exists', () => {
		expect(buildTestOutlook(new Scenario({ income: undefined }).ledger)).toBeUndefined();
	});

	it('continues into the next period with that period’s own pool', () => {
		const { days } = buildTestOutlook(new Scenario().openOn('2027-06-30').ledger);

		expect(days[1]).toEqual({
			day: '2027-07-01',
			periodFirstDay: '2027-07-01',
			pool: 2100_00,
			daysLeft: 31,
			fund: 67_74,
			spent: 0,
		});
	});

	it('lists the most recently used category first', () => {
		const scenario = new Scenario();
		const coffee = scenario.head.categories.find(({ preset }) => preset === 'coffee');
		scenario.saveEntry(3_20, { categoryId: coffee.id });

		expect(buildTestOutlook(scenario.ledger).categories[0]).toEqual({
			id: coffee.id,
			name: 'Coffee',
			symbol: 'cup.and.saucer',
		});
	});

	it('omits archived categories', () => {
		const { ledger, head } = new Scenario();
		const categories = head.categories.map((category) => ({
			...category,
			archived: category.preset !== 'other',
		}));

		expect(buildTestOutlook(updateHead(ledger, { categories })).categories).toMatchObject([
			{ name: 'Other' },
		]);
	});

	it('states the decimals and the amount limit of a zero-decimal currency', () => {
		const income = { name: 'Salary', amount: 300_000, currency: 'JPY' };

		expect(
			buildTestOutlook(new Scenario({ mainCurrency: 'JPY', income }).ledger)
		).toMatchObject({ currencyDecimals: 0, maxEntryAmount: 10_000_000 });
	});
});

describe('computeDayFigure', () => {
	it('shows 30.00 until midnight and 71.03 after it when 40.00 was spent in the app', () => {
		const scenario = new Scenario();
		scenario.saveEntry(40_00);
		const outlook = buildTestOutlook(scenario.ledger);

		expect(computeDayFigure(outlook, [], '2027-06-01').remaining).toBe(30_00);
		expect(computeDayFigure(outlook, [], '2027-06-02').remaining).toBe(71_03);
	});

	it('shows 71.03 after midnight, not 72.41, when Siri logged 40.00 with the app closed', () => {
		const outlook = buildTestOutlook(new Scenario().ledger);

		expect(computeDayFigure(outlook, [createInboxEntry()], '2027-06-02').remaining).toBe(71_03);
	});

	it('keeps the published day’s fund when an entry of an earlier day arrives', () => {
		const outlook = buildTestOutlook(new Scenario().openOn('2027-06-02').ledger);

		expect(computeDayFigure(outlook, [createInboxEntry()], '2027-06-02').remaining).toBe(72_41);
	});

	it('ignores an entry in another currency', () => {
		const outlook = buildTestOutlook(new Scenario().ledger);
		const inbox = [createInboxEntry({ currency: 'JPY' })];

		expect(computeDayFigure(outlook, inbox, '2027-06-01').remaining).toBe(70_00);
	});
});

describe('getWidgetState', () => {
	const { ledger } = new Scenario();

	it.each([
		['2027-06-14', 'figure'],
		['2027-06-15', 'locked'],
	])('during a trial from 1 June, on %s it is %s', (day, type) => {
		expect(getWidgetState(buildTestOutlook(ledger), [], day).type).toBe(type);
	});

	it.each([
		['2027-05-31', 'stale'],
		['2027-06-15', 'figure'],
		['2027-06-16', 'stale'],
	])('with premium and an outlook of 1 June, on %s it is %s', (day, type) => {
		expect(
			getWidgetState(buildTestOutlook(ledger, { entitlement: PURCHASE }), [], day).type
		).toBe(type);
	});

	it.each([
		['1.0.0', 'locked'],
		['0.9.0', 'figure'],
	])('after the trial, for an install of version %s it is %s', (appVersion, type) => {
		const outlook = buildTestOutlook(new Scenario({ appVersion }).openOn('2027-06-20').ledger);

		expect(getWidgetState(outlook, [], '2027-06-20').type).toBe(type);
	});
});
