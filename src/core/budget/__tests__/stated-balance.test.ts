import { Scenario } from '../../../../test/scenario';
import { deleteTransaction, restoreTransaction } from '../../transactions/replace';
import { correctBalance, getCurrentBalance } from '../stated-balance';

const correctTo1400 = (ledger, context) => correctBalance(ledger, 1400_00, context);

describe('after a correction to 1400.00 on the 11th', () => {
	let scenario;
	let earlierExpense;

	beforeEach(() => {
		scenario = new Scenario();
		earlierExpense = scenario.saveEntry(50_00);
		scenario.openOn('2027-06-11').applyChange(correctTo1400);
	});

	test('the fund changes at the next midnight', () => {
		expect(scenario.figures.fund).toBe(102_50);
		expect(scenario.openOn('2027-06-12').figures.pool).toBe(1400_00);
	});

	test('an entry dated the 4th is history only', () => {
		expect(scenario.saveEntry(700_00, { day: '2027-06-04' }).historyOnly).toBe(true);
		expect(getCurrentBalance(scenario.ledger)).toBe(1400_00);
	});

	test('an entry made later that day counts', () => {
		scenario.saveEntry(10_00);
		expect(getCurrentBalance(scenario.ledger)).toBe(1390_00);
	});

	test('editing an earlier entry keeps the balance', () => {
		scenario.saveEntry(80_00, earlierExpense);
		expect(getCurrentBalance(scenario.ledger)).toBe(1400_00);
	});

	test('editing an earlier posting keeps the balance', () => {
		scenario.saveEntry(950_00, scenario.listPostings('Bills')[0]);
		expect(getCurrentBalance(scenario.ledger)).toBe(1400_00);
	});

	test('deleting an earlier entry, and undoing that, keep the balance', () => {
		scenario.applyChange((ledger) => deleteTransaction(ledger, earlierExpense));
		expect(getCurrentBalance(scenario.ledger)).toBe(1400_00);
		scenario.applyChange((ledger) => restoreTransaction(ledger, earlierExpense));
		expect(getCurrentBalance(scenario.ledger)).toBe(1400_00);
	});

	test('a new bill that was due on the 5th is history only', () => {
		scenario.saveItem('Gym', { schedule: { frequency: 'monthly', dayOfMonth: 5 } });
		expect(getCurrentBalance(scenario.ledger)).toBe(1400_00);
	});

	test('a new weekly bill counts from the 11th on', () => {
		scenario.saveItem('Cleaner', { schedule: { frequency: 'weekly', dueDay: '2027-06-04' } });
		expect(getCurrentBalance(scenario.ledger)).toBe(1400_00 - 3 * 100_00);
	});

	test('spreading an earlier entry returns the shares that later periods now bear', () => {
		const spread = { periodCount: 5, startsNextPeriod: false };
		scenario.saveEntry(50_00, { ...earlierExpense, spread });
		expect(getCurrentBalance(scenario.ledger)).toBe(1440_00);
	});

	test('a history-only entry moved to today counts', () => {
		const entry = scenario.saveEntry(30_00, { day: '2027-06-04' });
		scenario.saveEntry(30_00, { id: entry.id, previousDay: entry.day });
		expect(getCurrentBalance(scenario.ledger)).toBe(1370_00);
	});
});

test('an entry dated before onboarding is history only', () => {
	expect(new Scenario().saveEntry(10_00, { day: '2027-05-31' }).historyOnly).toBe(true);
});

test('a correction waits until ended periods are closed', () => {
	expect(() => new Scenario().openOn('2027-07-02').applyChange(correctTo1400)).toThrow(
		'earlierPeriodOpen'
	);
});
