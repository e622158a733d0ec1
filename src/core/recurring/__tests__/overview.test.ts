import { Scenario } from '../../../../test/scenario';
import { setRecurringItemActive } from '../items';
import { getRecurringOverview, getReservePlan, groupRecurringItems } from '../overview';

function createInsuranceScenario(dueDay = '2028-05-15') {
	return new Scenario().saveItem('Insurance', {
		amount: 960_00,
		schedule: { frequency: 'yearly', dueDay },
	});
}

function getInsurancePlan(scenario: Scenario) {
	return getReservePlan(scenario.head, scenario.getItem('Insurance'));
}

function pauseItem(scenario: Scenario, name: string) {
	const { id } = scenario.getItem(name);
	return scenario.applyChange((ledger, context) =>
		setRecurringItemActive(ledger, id, false, context)
	);
}

describe('getRecurringOverview', () => {
	it('counts a weekly bill once for each due date in the period', () => {
		const { ledger } = new Scenario().saveItem('Cleaner', {
			amount: 40_00,
			schedule: { frequency: 'weekly', dueDay: '2027-06-01' },
		});
		expect(getRecurringOverview(ledger).lines).toEqual([
			{ part: 'recurringIncome', amount: 3000_00 },
			{ part: 'bills', amount: -1100_00 },
		]);
	});

	it.each(['2027-06-01', '2028-05-01', '2028-05-20'])(
		'takes one share of a yearly bill from the total on %s',
		(day) => {
			const { ledger } = createInsuranceScenario().openOn(day);
			expect(getRecurringOverview(ledger).total).toBe(2020_00);
		}
	);
});

describe('getReservePlan', () => {
	it('gives the running share and what ended periods have set aside', () => {
		const scenario = createInsuranceScenario().openOn('2027-09-01');
		expect(getInsurancePlan(scenario)).toEqual({
			type: 'thisPeriod',
			amountMain: 80_00,
			reservedMain: 240_00,
		});
	});

	it('gives the uncovered part in the period in which the bill is due', () => {
		const scenario = createInsuranceScenario().openOn('2028-05-01');
		expect(getInsurancePlan(scenario)).toEqual({
			type: 'due',
			amountMain: 80_00,
			reservedMain: 880_00,
		});
	});

	it('gives the share of the next period once the bill has posted', () => {
		const scenario = createInsuranceScenario('2027-06-01');
		expect(getInsurancePlan(scenario)).toEqual({
			type: 'nextPeriod',
			amountMain: 80_00,
			reservedMain: 0,
		});
	});

	it('gives no plan for a paused bill', () => {
		expect(getInsurancePlan(pauseItem(createInsuranceScenario(), 'Insurance'))).toBeUndefined();
	});
});

describe('groupRecurringItems', () => {
	it('orders bills by next due date', () => {
		const { head } = createInsuranceScenario().saveItem('Phone', {
			schedule: { frequency: 'monthly', dayOfMonth: 20 },
		});
		expect(groupRecurringItems(head).bills.map(({ name }) => name)).toEqual([
			'Phone',
			'Bills',
			'Insurance',
		]);
	});

	it('lists a paused item apart', () => {
		const { head } = pauseItem(new Scenario(), 'Bills');
		expect(groupRecurringItems(head)).toMatchObject({ bills: [], paused: [{ name: 'Bills' }] });
	});
});

test('the next due date follows today after the date was years ahead', () => {
	const { head } = new Scenario().openOn('2030-02-10').openOn('2027-06-10');
	expect(groupRecurringItems(head).bills[0]!.nextDueDay).toBe('2027-07-01');
});
