import { Scenario } from '../../../../test/scenario';
import { saveVaultMovement } from '../../vault/movements';
import { explainToday } from '../explanation';
import { changePayDay } from '../pay-day';
import { correctBalance } from '../stated-balance';

function getExplanation(scenario, isEvening = false) {
	return explainToday(scenario.ledger, scenario.figures, isEvening);
}

function createDayOnPlan() {
	const scenario = new Scenario();
	scenario.saveEntry(70_00);
	return scenario;
}

const depositToVault = (ledger, context) =>
	saveVaultMovement(ledger, { id: 'deposit', type: 'deposit', amount: 58_00, note: '' }, context);

test.each([
	['belowPlan', 'spending', (scenario) => scenario.saveEntry(58_00)],
	['abovePlan', 'spending', (scenario) => scenario.saveEntry(58_00, { kind: 'refund' })],
	['abovePlan', 'income', (scenario) => scenario.saveEntry(58_00, { kind: 'income' })],
	['belowPlan', 'bills', (scenario) => scenario.saveItem('Gym', { amount: 58_00 })],
	['belowPlan', 'deposit', (scenario) => scenario.applyChange(depositToVault)],
	[
		'belowPlan',
		'adjustment',
		(scenario) =>
			scenario.applyChange((ledger, context) => correctBalance(ledger, 1972_00, context)),
	],
])('the next day is %s because of %s', (type, cause, applyCause) => {
	const scenario = createDayOnPlan();
	applyCause(scenario);
	expect(getExplanation(scenario.openOn('2027-06-02'))).toEqual({
		type,
		cause,
		difference: 2_00,
	});
});

test('the largest of several causes is named', () => {
	const scenario = createDayOnPlan()
		.saveItem('Gym', { amount: 100_00 })
		.applyChange(depositToVault);
	expect(getExplanation(scenario.openOn('2027-06-02'))).toMatchObject({ cause: 'bills' });
});

test('a fund equal to the plan needs no cause', () => {
	expect(getExplanation(createDayOnPlan().openOn('2027-06-02'))).toEqual({ type: 'onPlan' });
});

test('a bill larger than the fund is named as set aside on its due day', () => {
	expect(getExplanation(new Scenario())).toEqual({
		type: 'billSetAside',
		name: 'Bills',
		amount: 900_00,
	});
});

test('a change made today shows from tomorrow', () => {
	expect(getExplanation(createDayOnPlan().applyChange(depositToVault))).toEqual({
		type: 'changedToday',
	});
});

test('the evening shows how the day is closing', () => {
	expect(getExplanation(createDayOnPlan(), true)).toEqual({ type: 'closing' });
});

test('a negative pool says how much is short until when', () => {
	const scenario = new Scenario();
	scenario.saveEntry(2200_00);
	expect(getExplanation(scenario.openOn('2027-06-02'))).toEqual({
		type: 'short',
		shortfall: 100_00,
		lastDay: '2027-06-30',
	});
});

test('a change that leaves less than today’s fund says so', () => {
	const scenario = new Scenario().openOn('2027-06-02').saveItem('Car', { amount: 2080_00 });
	expect(getExplanation(scenario)).toEqual({ type: 'lowBalance', lastDay: '2027-06-30' });
});

test('days that were not logged are not named as lower spending', () => {
	expect(getExplanation(createDayOnPlan().openOn('2027-06-20'))).toMatchObject({
		type: 'abovePlan',
		cause: 'notLogged',
	});
});

test('a balance stated after days that were not logged confirms lower spending', () => {
	const scenario = createDayOnPlan()
		.openOn('2027-06-20')
		.applyChange((ledger, context) => correctBalance(ledger, 900_00, context));
	expect(getExplanation(scenario.openOn('2027-06-21'))).toMatchObject({
		type: 'abovePlan',
		cause: 'spending',
	});
});

test.each([
	['belowPlan', 20],
	['abovePlan', 10],
])('the fund is %s because of pay day moving from 15 to %d', (type, payDay) => {
	const scenario = new Scenario({ payDay: 15 }, '2027-06-15');
	scenario.saveEntry(70_00);
	scenario.applyChange((ledger) => changePayDay(ledger, payDay));
	expect(getExplanation(scenario.openOn('2027-06-16'))).toMatchObject({ type, cause: 'payDay' });
});

test('a new bill that outweighs a pay-day change is named', () => {
	const scenario = createDayOnPlan()
		.applyChange((ledger) => changePayDay(ledger, 2))
		.saveItem('Car', { amount: 1000_00, schedule: { frequency: 'monthly', dayOfMonth: 20 } });
	expect(getExplanation(scenario.openOn('2027-06-02'))).toMatchObject({ cause: 'bills' });
});
