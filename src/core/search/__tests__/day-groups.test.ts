import { Scenario } from '../../../../test/scenario';
import { groupByDay } from '../day-groups';

const scenario = new Scenario().openOn('2027-06-03');

it('makes one group a day, in the given order', () => {
	const days = ['2027-06-03', '2027-06-03', '2027-06-02'];
	const transactions = days.map((day) => scenario.saveEntry(5_00, { day }));
	expect(groupByDay(transactions)).toMatchObject([
		{ day: '2027-06-03', transactions: transactions.slice(0, 2) },
		{ day: '2027-06-02', transactions: transactions.slice(2) },
	]);
});

it('totals expenses less refunds, without income', () => {
	const [group] = groupByDay([
		scenario.saveEntry(19_60),
		scenario.saveEntry(4_00, { kind: 'refund' }),
		scenario.saveEntry(100_00, { kind: 'income' }),
	]);
	expect(group!.netSpending).toBe(15_60);
});

it('gives no total to a day that has only income', () => {
	const [group] = groupByDay([scenario.saveEntry(100_00, { kind: 'income' })]);
	expect(group!.netSpending).toBeUndefined();
});
