import { Scenario } from '../../../../test/scenario';
import { deleteTransaction } from '../../transactions/replace';

const THREE_PERIODS = { periodCount: 3, startsNextPeriod: false };

function listLeftoverChanges(scenario) {
	return scenario
		.openOn('2027-10-01')
		.head.periods.slice(0, 4)
		.map(({ totals }) => totals.leftover - 2100_00);
}

test('a purchase’s shares add up to the cent', () => {
	const scenario = new Scenario();
	scenario.saveEntry(100_00, { spread: THREE_PERIODS });
	expect(listLeftoverChanges(scenario)).toEqual([-33_34, -33_33, -33_33, 0]);
});

test('a spread purchase does not count against today', () => {
	const scenario = new Scenario();
	scenario.saveEntry(900_00, { spread: THREE_PERIODS });
	expect(scenario.figures).toMatchObject({ remaining: 70_00, pendingChange: -300_00 });
});

test('income can start in the next period', () => {
	const scenario = new Scenario();
	scenario.saveEntry(900_00, {
		kind: 'income',
		spread: { ...THREE_PERIODS, startsNextPeriod: true },
	});
	expect(listLeftoverChanges(scenario)).toEqual([0, 300_00, 300_00, 300_00]);
});

test('deleting a spread entry returns its shares in every period', () => {
	const scenario = new Scenario();
	const purchase = scenario.saveEntry(900_00, { spread: THREE_PERIODS });
	scenario.openOn('2027-09-05').applyChange((ledger) => deleteTransaction(ledger, purchase));
	expect(listLeftoverChanges(scenario)).toEqual([0, 0, 0, 0]);
});

test.each([1, 25])('a spread over %i periods is refused', (periodCount) => {
	expect(() =>
		new Scenario().saveEntry(1_00, { spread: { ...THREE_PERIODS, periodCount } })
	).toThrow('spreadInvalid');
});
