import { Scenario } from '../../../../test/scenario';
import { changePayDay } from '../pay-day';
import { correctBalance } from '../stated-balance';

test('starting on 14 January with 180.00 left until the 25th gives 16.36 for 11 days', () => {
	expect(new Scenario({ payDay: 25, balance: 180_00 }, '2027-01-14').figures).toMatchObject({
		daysLeft: 11,
		fund: 16_36,
	});
});

test('starting mid-period defaults to the remaining days’ share', () => {
	expect(new Scenario({}, '2027-06-21').figures).toMatchObject({ pool: 700_00, fund: 70_00 });
});

test('existing savings leave the budget alone', () => {
	expect(new Scenario({ savings: 5000_00 }).openOn('2027-06-02').figures.pool).toBe(2100_00);
});

test('correcting income during set-up recomputes the fund', () => {
	expect(new Scenario().saveItem('Salary', { amount: 3300_00 }).figures.fund).toBe(80_00);
});

test('the first expense ends set-up', () => {
	const scenario = new Scenario();
	scenario.saveEntry(1_00);
	expect(scenario.saveItem('Gym', { amount: 300_00 }).figures.fund).toBe(70_00);
});

test('the first midnight ends set-up', () => {
	expect(
		new Scenario().openOn('2027-06-02').saveItem('Gym', { amount: 300_00 }).figures.fund
	).toBe(72_41);
});

test('a prefilled starting balance follows a corrected income', () => {
	expect(
		new Scenario({}, '2027-06-21').saveItem('Salary', { amount: 3300_00 }).figures.pool
	).toBe(800_00);
});

test('a typed starting balance is preserved after a corrected income', () => {
	expect(
		new Scenario({ balance: 500_00 }, '2027-06-21').saveItem('Salary', { amount: 3300_00 })
			.figures.pool
	).toBe(500_00);
});

test('a typed starting balance is preserved also when it equals the prefilled share', () => {
	expect(
		new Scenario({ balance: 700_00 }, '2027-06-21').saveItem('Salary', { amount: 3300_00 })
			.figures.pool
	).toBe(700_00);
});

test('a typed starting balance includes a posting that set-up replaced', () => {
	const scenario = new Scenario({ balance: 500_00 }, '2027-06-21')
		.saveItem('Bills', { amount: 950_00 })
		.openOn('2027-06-22');
	scenario.saveEntry(800_00, scenario.listPostings('Bills')[0]);
	expect(scenario.figures.balance).toBe(500_00);
});

test('correcting the pay day during set-up recomputes the fund', () => {
	const scenario = new Scenario({ bills: undefined });
	expect(scenario.applyChange((ledger) => changePayDay(ledger, 11)).figures.fund).toBe(75_00);
});

describe('without income or a starting balance', () => {
	const createScenario = () =>
		new Scenario({ income: undefined, bills: undefined }).openOn('2027-06-11');

	test('no fund exists', () => {
		expect(createScenario().figures).toBeUndefined();
	});

	test('the first recurring income creates the fund at once, less what was spent', () => {
		const scenario = createScenario();
		scenario.saveEntry(200_00, { day: '2027-06-05' });
		expect(scenario.saveItem('Salary', { kind: 'income', amount: 2200_00 }).figures.fund).toBe(
			100_00
		);
	});

	test('the first one-off income creates the fund at once', () => {
		const scenario = createScenario();
		scenario.saveEntry(1000_00, { kind: 'income' });
		expect(scenario.figures).toMatchObject({ fund: 50_00, pendingChange: 0 });
	});

	test('a balance stated after the first one-off income replaces it in the fund', () => {
		const scenario = createScenario();
		scenario.saveEntry(1000_00, { kind: 'income' });
		scenario.applyChange((ledger, context) => correctBalance(ledger, 400_00, context));
		expect(scenario.figures.fund).toBe(20_00);
	});

	test('a stated balance creates the fund at once', () => {
		expect(
			createScenario().applyChange((ledger, context) =>
				correctBalance(ledger, 400_00, context)
			).figures.fund
		).toBe(20_00);
	});
});
