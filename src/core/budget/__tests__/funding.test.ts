import { Scenario } from '../../../../test/scenario';
import { projectMornings } from '../../notifications/mornings';
import { projectDays } from '../../outlook/project-days';
import { deleteTransaction } from '../../transactions/replace';
import { closePeriod } from '../close';
import { explainToday } from '../explanation';
import { correctBalance } from '../stated-balance';

/** June has 900.00 of one-off income and no recurring item. */
function createJune() {
	const scenario = new Scenario({ income: undefined, bills: undefined });
	scenario.saveEntry(900_00, { kind: 'income' });
	return scenario;
}

const createJuly = () => createJune().openOn('2027-07-01');

function carryJune(scenario, actualLeftover) {
	return scenario.applyChange((ledger, context) =>
		closePeriod(ledger, { periodId: '2027-06', destination: 'carry', actualLeftover }, context)
	);
}

test('a period without income, carried surplus or stated balance has no fund', () => {
	expect(createJuly().figures).toBeUndefined();
});

test.each([
	['one-off income', (scenario) => scenario.saveEntry(620_00, { kind: 'income' })],
	[
		'recurring income',
		(scenario) => scenario.saveItem('Pay', { kind: 'income', amount: 620_00 }),
	],
	['a carried surplus', (scenario) => carryJune(scenario, 620_00)],
	[
		'a stated balance',
		(scenario) =>
			carryJune(scenario, 0).applyChange((ledger, context) =>
				correctBalance(ledger, 620_00, context)
			),
	],
])('%s sets the first fund and the plan at once', (_name, addFunding) => {
	const scenario = createJuly();
	addFunding(scenario);
	expect(scenario.figures).toMatchObject({ fund: 20_00, plan: 20_00, pendingChange: 0 });
});

test('a carried deficit waits for the first income', () => {
	const scenario = carryJune(createJuly(), -310_00);
	scenario.saveEntry(620_00, { kind: 'income' });
	expect(scenario.figures).toMatchObject({ fund: 10_00, plan: 10_00 });
});

test('a second income on the same day leaves the fund alone', () => {
	const scenario = carryJune(createJuly(), 620_00);
	scenario.saveEntry(300_00, { kind: 'income' });
	expect(scenario.figures).toMatchObject({ fund: 20_00, pendingChange: 300_00 });
});

test('deleting the only income on its day removes the fund', () => {
	const scenario = createJuly();
	const income = scenario.saveEntry(620_00, { kind: 'income' });
	scenario.applyChange((ledger) => deleteTransaction(ledger, income));
	expect(scenario.figures).toBeUndefined();
});

test('a surplus that set the plan does not explain a later difference', () => {
	const { ledger, figures } = carryJune(createJuly(), 620_00).openOn('2027-07-02');
	expect(explainToday(ledger, figures, false)).toMatchObject({ cause: 'spending' });
});

test('editing a bill in an unfunded period keeps its past posting', () => {
	const scenario = createJune().saveItem('Rent', { amount: 500_00 }).openOn('2027-07-05');
	scenario.saveItem('Rent', { amount: 600_00 });
	expect(scenario.listPostings('Rent')).toMatchObject([{ amount: 500_00 }, { amount: 500_00 }]);
});

test('the fund returns when the date moves back into a funded period', () => {
	expect(createJuly().openOn('2027-06-30').figures.fund).toBe(900_00);
});

test('no morning is projected for an unfunded period', () => {
	const { ledger } = createJune().openOn('2027-06-25');
	expect(projectMornings(ledger).at(-1)?.day).toBe('2027-06-30');
});

describe('with income of 540.00 dated 5 July', () => {
	let scenario;
	let income;

	beforeEach(() => {
		scenario = createJune().openOn('2027-06-25');
		income = scenario.saveEntry(540_00, { kind: 'income', day: '2027-07-05' });
	});

	test.each(['2027-07-05', '2027-07-08'])('the plan is 20.00 when next opened on %s', (day) => {
		expect(scenario.openOn(day).figures.plan).toBe(20_00);
	});

	test('the projection ends before the first day without a fund', () => {
		expect(projectDays(scenario.ledger).at(-1)?.day).toBe('2027-06-30');
	});

	test('deleting it after the date moved back leaves later days without a fund', () => {
		scenario.openOn('2027-07-08').openOn('2027-07-02');
		scenario.applyChange((ledger) => deleteTransaction(ledger, income));
		expect(scenario.openOn('2027-07-07').figures).toBeUndefined();
	});
});
