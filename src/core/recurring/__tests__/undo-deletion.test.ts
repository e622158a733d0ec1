import fc from 'fast-check';

import { Scenario } from '../../../../test/scenario';
import { addDays } from '../../calendar';
import type { LedgerChange } from '../../ledger/ledger';
import { FREQUENCIES } from '../../records/budget';
import { deleteRecurringItem } from '../items';
import { createDeletionSnapshot, restoreRecurringItem } from '../undo-deletion';

/** Returns the change that undoes the deletion. */
function deleteItem(scenario: Scenario, name: string): LedgerChange {
	const { id } = scenario.getItem(name);
	const snapshot = createDeletionSnapshot(scenario.ledger, id);
	scenario.applyChange((ledger) => deleteRecurringItem(ledger, id));
	return (ledger, context) => restoreRecurringItem(ledger, snapshot, context);
}

function getBudgetState({ head, figures, transactions }: Scenario) {
	return {
		items: new Set(head.recurringItems),
		unratedPostings: new Set(head.unratedPostings),
		transactions: new Set(transactions),
		parts: figures.budget.opening,
		fund: figures.fund,
	};
}

it('restores items, postings and figures exactly, during set-up and after it', () => {
	const cases = fc.record({
		startDay: fc.constantFrom('2027-06-01', '2027-06-14'),
		frequency: fc.constantFrom(...FREQUENCIES),
		amount: fc.integer({ min: 1, max: 2000_00 }),
		currency: fc.constantFrom('EUR', 'USD'),
		dueDayOffset: fc.integer({ min: -10, max: 360 }),
		elapsedDayCount: fc.oneof(fc.constant(0), fc.nat(200)),
		deletedName: fc.constantFrom('Item', 'Salary'),
	});
	fc.assert(
		fc.property(cases, ({ startDay, frequency, amount, currency, ...steps }) => {
			const dueDay = addDays(startDay, steps.dueDayOffset);
			const schedule =
				frequency === 'monthly' ? { frequency, dayOfMonth: 10 } : { frequency, dueDay };
			const scenario = new Scenario({}, startDay)
				.saveItem('Item', { amount, currency, schedule })
				.openOn(addDays(startDay, steps.elapsedDayCount));
			const expected = getBudgetState(scenario);

			scenario.applyChange(deleteItem(scenario, steps.deletedName));
			expect(getBudgetState(scenario)).toEqual(expected);
		})
	);
});

it('restores postings that lie ahead after the date has moved back', () => {
	const scenario = new Scenario().openOn('2027-07-02').openOn('2027-06-29');
	const expected = getBudgetState(scenario);
	scenario.applyChange(deleteItem(scenario, 'Bills'));
	expect(getBudgetState(scenario)).toEqual(expected);
});

it('posts a due date that passed between the deletion and its undo', () => {
	const scenario = new Scenario().openOn('2027-06-30');
	const undoDeletion = deleteItem(scenario, 'Bills');
	scenario.openOn('2027-07-01').applyChange(undoDeletion);
	expect(scenario.listPostings('Bills').map(({ day }) => day)).toEqual([
		'2027-06-01',
		'2027-07-01',
	]);
});

it('changes nothing when the undo is repeated', () => {
	const scenario = new Scenario();
	const undoDeletion = deleteItem(scenario, 'Bills');
	const { ledger } = scenario.applyChange(undoDeletion);
	expect(scenario.applyChange(undoDeletion).ledger).toBe(ledger);
});
