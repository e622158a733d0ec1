import { Scenario } from '../../../../test/scenario';
import { listPeriodsToClose } from '../../budget/periods';
import { deleteRecurringItem, setRecurringItemActive } from '../items';

function createScenario(dueDay, frequency = 'yearly', amount = 960_00) {
	return new Scenario({ bills: undefined }).saveItem('Insurance', {
		amount,
		schedule: { frequency, dueDay },
	});
}

function listFixedCosts(scenario, today) {
	return listPeriodsToClose(scenario.openOn(today).head).map(({ totals }) => totals!.fixed);
}

test('960.00 due in the twelfth period takes 80.00 from each, year after year', () => {
	expect(listFixedCosts(createScenario('2028-05-15'), '2029-06-01')).toEqual(
		Array(24).fill(80_00)
	);
});

test('960.00 due a whole year ahead takes 80.00 from each of the twelve periods before', () => {
	expect(listFixedCosts(createScenario('2028-06-01'), '2028-07-01')).toEqual([
		...Array(12).fill(80_00),
		0,
	]);
});

test('a quarterly bill’s shares add up to the cent', () => {
	expect(listFixedCosts(createScenario('2027-08-31', 'quarterly', 100_00), '2027-09-01')).toEqual(
		[33_34, 33_33, 33_33]
	);
});

test('the due period bears the posted amount minus the earlier shares', () => {
	const scenario = createScenario('2028-05-15').openOn('2028-05-20');
	scenario.saveEntry(1000_00, scenario.listPostings('Insurance')[0]);
	expect(listFixedCosts(scenario, '2028-06-01').at(-1)).toBe(120_00);
});

test('posting the bill does not move the pool', () => {
	const scenario = createScenario('2028-05-15');
	expect(scenario.openOn('2028-05-14').figures.pool).toBe(2920_00);
	expect(scenario.openOn('2028-05-16').figures.pool).toBe(2920_00);
});

test.each([
	['pausing', (ledger, id, context) => setRecurringItemActive(ledger, id, false, context)],
	['deleting', deleteRecurringItem],
])('%s the bill returns its shares', (_action, stopItem) => {
	const scenario = createScenario('2028-05-15').openOn('2027-09-10');
	scenario.applyChange((ledger, context) =>
		stopItem(ledger, scenario.getItem('Insurance').id, context)
	);
	expect(scenario.figures.balance).toBe(3000_00 + 3 * 80_00);
});

describe('after the date was years ahead', () => {
	const createRewoundScenario = () =>
		createScenario('2028-05-15').openOn('2030-02-01').openOn('2027-09-10');

	test('an edited bill keeps its shares', () => {
		const scenario = createRewoundScenario().saveItem('Insurance', {});
		expect(listFixedCosts(scenario, '2029-06-01')).toEqual(Array(24).fill(80_00));
	});

	test('a deleted bill returns its shares and takes no more', () => {
		const scenario = createRewoundScenario();
		const { id } = scenario.getItem('Insurance');
		scenario.applyChange((ledger) => deleteRecurringItem(ledger, id));
		expect(listFixedCosts(scenario, '2027-11-01')).toEqual([80_00, 80_00, 80_00, -240_00, 0]);
	});

	test('a new bill takes its shares', () => {
		const scenario = createRewoundScenario().saveItem('Water', {
			amount: 90_00,
			schedule: { frequency: 'quarterly', dueDay: '2027-11-20' },
		});
		expect(listFixedCosts(scenario, '2027-12-01').slice(3)).toEqual(Array(3).fill(110_00));
	});
});
