import fc from 'fast-check';

import { moveVaultMoney, setGoal, setVaultCurrency } from '../../../../test/holdings';
import { Scenario } from '../../../../test/scenario';
import { addDays } from '../../calendar';
import { getCatchUpDeposit, getGoalProgress } from '../goal';

const getProgress = ({ head }: Scenario) => getGoalProgress(head.vault, head.currentDay)!;

/** 1000.00 in 100 days, of which 10 have passed. */
const createGoalScenario = () =>
	setGoal(new Scenario(), 1000_00, '2027-09-09').openOn('2027-06-11');

describe('status', () => {
	test('the daily need rounds up: 2600.00 in 293 days is 8.88', () => {
		const scenario = new Scenario({ savings: 3400_00 }).openOn('2027-06-12');
		setGoal(scenario, 6000_00, '2028-03-31');
		expect(getProgress(scenario).status).toMatchObject({ dailyNeed: 8_88 });
	});

	test('an average equal to the need is on track', () => {
		const scenario = createGoalScenario();
		moveVaultMoney(scenario, 100_00);
		expect(getProgress(scenario).status).toEqual({ type: 'onTrack', dailyNeed: 10_00 });
	});

	test('a withdrawal lowers the average', () => {
		const scenario = createGoalScenario();
		moveVaultMoney(scenario, 100_00);
		moveVaultMoney(scenario, 1, { type: 'withdraw' });
		expect(getProgress(scenario).status).toMatchObject({ type: 'behind', catchUpAmount: 1 });
	});

	test('existing savings do not raise the average', () => {
		const scenario = createGoalScenario();
		moveVaultMoney(scenario, 900_00, { type: 'opening' });
		expect(getProgress(scenario).status.type).toBe('behind');
	});

	test('deposits made before the goal do not raise the average', () => {
		const scenario = new Scenario();
		moveVaultMoney(scenario, 900_00);
		expect(getProgress(setGoal(scenario, 1000_00, '2027-09-09')).status.type).toBe('behind');
	});

	test('on the target date, the need is the whole shortfall', () => {
		expect(getProgress(createGoalScenario().openOn('2027-09-09')).status).toMatchObject({
			dailyNeed: 1000_00,
		});
	});

	test('on the target date, catching up takes the whole shortfall', () => {
		expect(getProgress(createGoalScenario().openOn('2027-09-09')).status).toMatchObject({
			catchUpAmount: 1000_00,
		});
	});

	test('after the target date, it reports the shortfall', () => {
		expect(getProgress(createGoalScenario().openOn('2027-09-10'))).toMatchObject({
			status: { type: 'pastTarget' },
			shortfall: 1000_00,
		});
	});

	test('a met goal stays met after its target date', () => {
		const scenario = createGoalScenario();
		moveVaultMoney(scenario, 1200_00);
		expect(getProgress(scenario.openOn('2027-09-10'))).toMatchObject({
			status: { type: 'met' },
			shortfall: 0,
		});
	});

	test('a goal without a date has no daily need', () => {
		expect(getProgress(setGoal(new Scenario(), 1000_00)).status).toEqual({ type: 'noDate' });
	});

	test('the catch-up deposit always ends being behind, at any rate', () => {
		const goalArbitrary = fc.record({
			amount: fc.integer({ min: 1, max: 10_000_000 }),
			elapsedDays: fc.integer({ min: 0, max: 20 }),
			daysLeft: fc.integer({ min: 1, max: 3000 }),
			currency: fc.constantFrom('USD', 'JPY'),
			rate: fc.constantFrom('1', '1.08', '0.3271', '162.35'),
		});
		fc.assert(
			fc.property(goalArbitrary, ({ amount, elapsedDays, daysLeft, currency, rate }) => {
				const scenario = setVaultCurrency(new Scenario(), currency);
				const today = addDays(scenario.today, elapsedDays);
				setGoal(scenario, amount, addDays(today, daysLeft)).openOn(today);
				moveVaultMoney(scenario, getCatchUpDeposit(scenario.head, rate)!, { rate });
				expect(getProgress(scenario).status.type).toMatch(/onTrack|met/);
			})
		);
	});
});

test('milestones are at 25, 50, 75 and 100%', () => {
	const scenario = setGoal(new Scenario({ savings: 3000_00 }), 6000_00);
	expect(getProgress(scenario).milestones).toEqual([
		{ percent: 25, amount: 1500_00, isReached: true },
		{ percent: 50, amount: 3000_00, isReached: true },
		{ percent: 75, amount: 4500_00, isReached: false },
		{ percent: 100, amount: 6000_00, isReached: false },
	]);
});

describe('projected finish', () => {
	test('at 20.00 a day, 800.00 takes 40 days', () => {
		const scenario = createGoalScenario();
		moveVaultMoney(scenario, 200_00);
		expect(getProgress(scenario).projectedDay).toBe('2027-07-21');
	});

	test('is absent without net saving', () => {
		expect(getProgress(createGoalScenario()).projectedDay).toBeUndefined();
	});

	test('is absent beyond 100 years', () => {
		const scenario = createGoalScenario();
		moveVaultMoney(scenario, 1);
		expect(getProgress(scenario).projectedDay).toBeUndefined();
	});
});

describe('setting a goal', () => {
	test.each([
		['2027-06-01', 'targetDatePast'],
		['2026-12-31', 'targetDatePast'],
		['2028-02-30', 'dateInvalid'],
	])('refuses the target date %s with %s', (targetDate, code) => {
		expect(() => setGoal(new Scenario(), 1000_00, targetDate)).toThrow(code);
	});

	test('editing an unmet goal keeps its start', () => {
		const scenario = setGoal(createGoalScenario(), 2000_00, '2028-01-01');
		expect(getProgress(scenario).goal.setOnDay).toBe('2027-06-01');
	});

	test('the goal after a met one starts today', () => {
		const scenario = createGoalScenario();
		moveVaultMoney(scenario, 1000_00);
		expect(getProgress(setGoal(scenario, 2000_00)).goal.setOnDay).toBe('2027-06-11');
	});
});
