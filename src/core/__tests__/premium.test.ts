import { Scenario } from '../../../test/scenario';
import { getAllowances } from '../premium';

const checkedAt = '2027-06-01T10:00:00.000Z';
const PURCHASED = { premium: true, source: 'purchase', checkedAt } as const;

test('income counts toward the three free recurring items', () => {
	const scenario = new Scenario();
	expect(getAllowances(scenario.head, undefined).canAddRecurringItem).toBe(true);
	expect(getAllowances(scenario.saveItem('Gym', {}).head, undefined).canAddRecurringItem).toBe(
		false
	);
});

test.each([
	[9, true],
	[10, false],
])('with %i active categories, adding one is allowed: %s', (length, expected) => {
	const active = Array.from({ length }, (_, index) => ({
		id: `${index}`,
		icon: 'shapes',
		archived: false,
	}));
	const categories = [...active, { id: 'archived', icon: 'shapes', archived: true }];
	expect(getAllowances({ ...new Scenario().head, categories }, undefined).canAddCategory).toBe(
		expected
	);
});

test('free history covers the running period and the two before', () => {
	const { head } = new Scenario({ payDay: 25 }).openOn('2027-11-10');
	expect(getAllowances(head, undefined).historyFirstDay).toBe('2027-08-25');
});

test('a purchase lifts every limit', () => {
	expect(getAllowances(new Scenario().saveItem('Gym', {}).head, PURCHASED)).toEqual({
		isPremium: true,
		historyFirstDay: undefined,
		canAddRecurringItem: true,
		canAddCategory: true,
		canFetchPrices: true,
		canExport: true,
		widgets: { type: 'premium' },
	});
});

test.each([
	['2027-06-01', { type: 'trial', endDay: '2027-06-15', daysLeft: 14 }],
	['2027-06-14', { type: 'trial', endDay: '2027-06-15', daysLeft: 1 }],
	['2027-06-15', { type: 'locked' }],
])('after an install on 1 June, widgets on %s are %j', (day, expected) => {
	expect(getAllowances(new Scenario().openOn(day).head, undefined).widgets).toEqual(expected);
});

test('a legacy entitlement unlocks widgets only', () => {
	const allowances = getAllowances(new Scenario().head, {
		premium: false,
		source: 'legacy',
		checkedAt,
	});
	expect(allowances).toMatchObject({
		widgets: { type: 'legacy' },
		canExport: false,
		canFetchPrices: false,
	});
});

test('an install from before widgets became premium keeps them', () => {
	const { head } = new Scenario({ appVersion: '0.9.2' }).openOn('2027-09-01');
	expect(getAllowances(head, undefined).widgets).toEqual({ type: 'legacy' });
});
