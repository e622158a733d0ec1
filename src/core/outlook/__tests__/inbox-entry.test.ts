import { Scenario } from '../../../../test/scenario';
import { createInboxEntry } from '../../../../test/surfaces/outlook-fixtures';
import { closePeriod } from '../../budget/close';
import { correctBalance } from '../../budget/stated-balance';
import { findAmountWithoutRate } from '../../recurring/item-amount';
import { applyRecurringRates } from '../../recurring/postings';
import { parseInboxEntry } from '../inbox-entry';
import { saveInboxEntry } from '../save-inbox-entry';

/** Returns the stored transactions that have the entry's id. */
function deliverEntry(scenario, entry) {
	scenario.applyChange((ledger, context) => saveInboxEntry(ledger, entry, context));
	return scenario.transactions.filter(({ id }) => id === entry.id);
}

function createScenarioWithJuneClosed() {
	return new Scenario()
		.openOn('2027-07-02')
		.applyChange((ledger, context) =>
			closePeriod(ledger, { periodId: '2027-06', destination: 'none' }, context)
		);
}

describe('parseInboxEntry', () => {
	it('accepts a valid entry', () => {
		const entry = createInboxEntry();

		expect(parseInboxEntry(JSON.stringify(entry))).toEqual(entry);
	});

	it.each(['', '{"id":', 'null', '[]'])('rejects the text %j', (json) => {
		expect(parseInboxEntry(json)).toBeUndefined();
	});

	it.each([
		{ amount: 0 },
		{ amount: -1 },
		{ amount: 12.5 },
		{ amount: 10_000_000_01 },
		{ day: '2027-02-30' },
		{ currency: 'euro' },
		{ id: '' },
	])('rejects an entry with %j', (fields) => {
		expect(
			parseInboxEntry(JSON.stringify({ ...createInboxEntry(), ...fields }))
		).toBeUndefined();
	});
});

describe('saveInboxEntry', () => {
	it('saves an expense with the entry’s own day, time and category', () => {
		const scenario = new Scenario().openOn('2027-06-03');
		const categoryId = scenario.head.categories[2].id;

		expect(deliverEntry(scenario, createInboxEntry({ categoryId }))).toMatchObject([
			{ kind: 'expense', amountMain: 40_00, day: '2027-06-01', time: '23:58', categoryId },
		]);
	});

	it('saves an entry whose category no longer exists without one', () => {
		const [transaction] = deliverEntry(
			new Scenario(),
			createInboxEntry({ categoryId: 'removed' })
		);

		expect(transaction.categoryId).toBeUndefined();
	});

	it('keeps the user’s edit when the entry is delivered again', () => {
		const scenario = new Scenario();
		const entry = createInboxEntry();
		deliverEntry(scenario, entry);
		scenario.saveEntry(45_00, { id: entry.id });

		expect(deliverEntry(scenario, entry)).toMatchObject([{ amount: 45_00 }]);
	});

	it('gives today’s date to an entry of a closed period', () => {
		expect(deliverEntry(createScenarioWithJuneClosed(), createInboxEntry())).toMatchObject([
			{ day: '2027-07-02' },
		]);
	});

	it('saves such a late entry once when it is delivered again in a later month', () => {
		const scenario = createScenarioWithJuneClosed();
		const entry = createInboxEntry();
		deliverEntry(scenario, entry);

		expect(deliverEntry(scenario.openOn('2027-08-03'), entry)).toHaveLength(1);
	});

	it.each(['1970-01-01', '2099-01-01'])(
		'gives today’s date to an entry dated %s by a wrong clock',
		(day) => {
			expect(deliverEntry(new Scenario(), createInboxEntry({ day }))).toMatchObject([
				{ day: '2027-06-01' },
			]);
		}
	);

	it('leaves a balance unchanged that was stated after the entry was made', () => {
		const scenario = new Scenario().openOn('2027-06-11');
		scenario.applyChange((ledger, context) => correctBalance(ledger, 1400_00, context));
		deliverEntry(
			scenario,
			createInboxEntry({ day: '2027-06-11', createdAt: '2027-06-11T06:00:00Z' })
		);

		expect(scenario.figures.balance).toBe(1400_00);
	});

	it('converts an entry in a former main currency at the ledger’s rate', () => {
		const income = { name: 'Salary', amount: 3000_00, currency: 'USD', rateToMain: '0.9' };

		expect(
			deliverEntry(new Scenario({ income }), createInboxEntry({ currency: 'USD' }))
		).toMatchObject([{ amountMain: 36_00 }]);
	});
});

describe('saveInboxEntry with no rate for the entry’s currency', () => {
	const entry = createInboxEntry({ currency: 'USD' });

	it('reports the entry as needing a rate', () => {
		const scenario = new Scenario();
		deliverEntry(scenario, entry);

		expect(findAmountWithoutRate(scenario.head)).toMatchObject({
			amount: 40_00,
			currency: 'USD',
		});
	});

	it('stores a repeated delivery once', () => {
		const scenario = new Scenario();
		deliverEntry(scenario, entry);
		deliverEntry(scenario, entry);

		expect(scenario.head.unratedPostings).toHaveLength(1);
	});

	it('counts the entry as spending once it has a rate', () => {
		const scenario = new Scenario();
		deliverEntry(scenario, entry);
		scenario.applyChange((ledger, context) =>
			applyRecurringRates(ledger, () => '0.9', context)
		);

		expect(scenario.figures.spent).toBe(36_00);
	});
});
