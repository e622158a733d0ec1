import { Scenario } from '../../../../test/scenario';
import { restoreTransaction } from '../replace';

test('saving the same id twice adds once', () => {
	const scenario = new Scenario();
	scenario.saveEntry(5_00, { id: 'entry' });
	scenario.saveEntry(5_00, { id: 'entry' });
	expect(scenario.figures.spent).toBe(5_00);
});

test('back-dating leaves that day’s fund as it was', () => {
	const scenario = new Scenario().openOn('2027-06-05');
	const { dayRecords } = scenario.ledger.months['2027-06']!;
	scenario.saveEntry(500_00, { day: '2027-06-02' });
	expect(scenario.ledger.months['2027-06']!.dayRecords).toEqual(dayRecords);
});

test('undoing a move to another month restores the one original entry', () => {
	const scenario = new Scenario().openOn('2027-07-02');
	const original = scenario.saveEntry(5_00);
	const moved = scenario.saveEntry(9_00, {
		id: original.id,
		previousDay: original.day,
		day: '2027-06-30',
	});
	scenario.applyChange((ledger) => restoreTransaction(ledger, original, moved));
	expect(scenario.transactions.filter(({ id }) => id === original.id)).toEqual([original]);
});

test('the category is remembered for the next entry', () => {
	const scenario = new Scenario();
	const categoryId = scenario.head.categories[3]!.id;
	scenario.saveEntry(5_00, { categoryId });
	expect(scenario.head.lastCategoryId).toBe(categoryId);
});

test.each([
	[{ currency: 'USD' }, 'rateRequired'],
	[{ currency: 'USD', rateToMain: '1000000000000' }, 'convertedAmountTooLarge'],
	[{ day: '2027-06-31' }, 'dateInvalid'],
	[{ day: '2031-01-01' }, 'dateTooFarAhead'],
	[{ categoryId: 'missing' }, 'recordNotFound'],
])('an entry with %j is refused as %s', (fields, code) => {
	expect(() => new Scenario().saveEntry(5_00, fields)).toThrow(code);
});
