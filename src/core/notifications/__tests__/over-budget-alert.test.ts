import { Scenario } from '../../../../test/scenario';
import { findOverBudgetAlert } from '../over-budget-alert';

const findAlert = (scenario) => findOverBudgetAlert(scenario.ledger, undefined);

it('has no alert when exactly the fund is spent', () => {
	const scenario = new Scenario();
	scenario.saveEntry(70_00);

	expect(findAlert(scenario)).toBeUndefined();
});

it('has an alert one cent over the fund', () => {
	const scenario = new Scenario();
	scenario.saveEntry(70_01);

	expect(findAlert(scenario).figures.remaining).toBe(-1);
});

it('has no alert for a negative fund with nothing spent today', () => {
	const scenario = new Scenario();
	scenario.saveEntry(2500_00);
	scenario.openOn('2027-06-02');

	expect(findAlert(scenario)).toBeUndefined();
});

it('has no alert while no fund exists', () => {
	expect(findAlert(new Scenario({ income: undefined, bills: undefined }))).toBeUndefined();
});

it('compares the runway with that of a day within its fund', () => {
	const scenario = new Scenario({ savings: 8000_00 }).openOn('2027-06-10');
	scenario.saveEntry(200_00);

	// The fund is 100. Actual: 8000 ÷ (200 ÷ 10 + 30) = 160 days. Within the fund: 200 days.
	expect(findAlert(scenario).runwayChange).toMatchObject({
		runway: { dayCount: 160 },
		dayCountDifference: -40,
	});
});
