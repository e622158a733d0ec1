import { Scenario } from '../../../../test/scenario';
import { getCurrentPeriod } from '../../budget/periods';
import type { CategoryPreset } from '../../records/budget';
import { getMonthDetail } from '../month-detail';

function getCategoryId({ head }: Scenario, preset: CategoryPreset) {
	return head.categories.find((category) => category.preset === preset)!.id;
}

function getRunningMonthDetail({ ledger, head }: Scenario) {
	return getMonthDetail(ledger, getCurrentPeriod(head), head.periods.at(-2));
}

test('categories of both months are listed, largest first', () => {
	const scenario = new Scenario();
	const coffeeId = getCategoryId(scenario, 'coffee');
	const groceriesId = getCategoryId(scenario, 'groceries');
	const healthId = getCategoryId(scenario, 'health');
	scenario.saveEntry(30_00, { categoryId: coffeeId });
	scenario.saveEntry(45_00, { categoryId: healthId });
	scenario.openOn('2027-07-01');
	scenario.saveEntry(10_00, { categoryId: coffeeId });
	scenario.saveEntry(80_00, { categoryId: groceriesId });

	expect(getRunningMonthDetail(scenario).categories).toEqual([
		{ categoryId: groceriesId, amount: 80_00, previousAmount: 0 },
		{ categoryId: coffeeId, amount: 10_00, previousAmount: 30_00 },
		{ categoryId: healthId, amount: 0, previousAmount: 45_00 },
	]);
});

test('a refund lowers the spending of its category', () => {
	const scenario = new Scenario();
	const categoryId = getCategoryId(scenario, 'shopping');
	scenario.saveEntry(120_00, { categoryId });
	scenario.saveEntry(20_00, { categoryId, kind: 'refund' });

	expect(getRunningMonthDetail(scenario).categories).toMatchObject([{ amount: 100_00 }]);
});

test('income, posted bills and future entries are not category spending', () => {
	const scenario = new Scenario();
	scenario.saveEntry(50_00, { kind: 'income' });
	scenario.saveEntry(20_00, { day: '2027-06-20' });

	expect(getRunningMonthDetail(scenario).categories).toEqual([]);
});

test('a posting that lies ahead after the date moves back is not listed', () => {
	const scenario = new Scenario()
		.saveItem('Gym', { schedule: { frequency: 'monthly', dayOfMonth: 5 } })
		.openOn('2027-06-05')
		.openOn('2027-06-04');

	const notes = getRunningMonthDetail(scenario).transactions.map(({ note }) => note);

	expect(notes.sort()).toEqual(['Bills', 'Salary']);
});

test('a damaged month file is reported', () => {
	const { head } = new Scenario();
	const ledger = { head, months: {}, damagedMonths: ['2027-06'] };

	expect(getMonthDetail(ledger, getCurrentPeriod(head), undefined).isDamaged).toBe(true);
});
