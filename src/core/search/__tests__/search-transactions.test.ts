import fc from 'fast-check';

import { Scenario } from '../../../../test/scenario';
import type { Ledger } from '../../ledger/ledger';
import { convertToDecimal } from '../../money';
import { createSearchFilter, type SearchCriteria } from '../search-filter';
import {
	hasTransactionsBefore,
	searchTransactions,
	type SearchLimits,
} from '../search-transactions';

function createScenario(today = '2027-06-01') {
	return new Scenario({ income: undefined, bills: undefined }, today);
}

function getCategoryId(scenario: Scenario, preset: string) {
	return scenario.head.categories.find((category) => category.preset === preset)!.id;
}

function runSearch(ledger: Ledger, criteria: Partial<SearchCriteria>, limits?: SearchLimits) {
	const categories = ledger.head.categories.map(({ id, preset }) => ({ id, name: preset! }));
	return searchTransactions(
		ledger,
		createSearchFilter({ text: '', categories, ...criteria }),
		limits
	);
}

function findNotes({ ledger }: Scenario, criteria: Partial<SearchCriteria>) {
	return runSearch(ledger, criteria).transactions.map(({ note }) => note);
}

describe('matching', () => {
	const scenario = createScenario();
	const coffeeId = getCategoryId(scenario, 'coffee');
	scenario.saveEntry(3_20, { note: 'Café au lait', categoryId: coffeeId });
	scenario.saveEntry(12_50, { note: 'Market', categoryId: getCategoryId(scenario, 'groceries') });
	scenario.saveEntry(12_05, { note: 'Market stall', categoryId: coffeeId });
	scenario.saveEntry(1234_56, { note: 'Sofa (50%)' });
	scenario.saveEntry(1500, { note: 'Ramen', currency: 'JPY', rateToMain: '0.0062' });

	it.each([
		['a note without its case and accents', 'CAFE', ['Café au lait']],
		['a note with accents that it lacks', 'râmen', ['Ramen']],
		['a category name', 'grocer', ['Market']],
		['words in any order', ' lait  café ', ['Café au lait']],
		['a note together with a category', 'market coffee', ['Market stall']],
		['a note together with an amount', 'market 12.50', ['Market']],
		['an amount with a decimal point', '3.20', ['Café au lait']],
		['an amount with a decimal comma', '3,20', ['Café au lait']],
		['a whole number with any decimals', '12', ['Market stall', 'Market']],
		['an amount that ends in its mark', '12,', ['Market stall', 'Market']],
		['an amount with one decimal', '12.5', ['Market']],
		['an amount with its symbol', '€3.20', ['Café au lait']],
		['an amount grouped with a space', '1 234,56 €', ['Sofa (50%)']],
		['an amount grouped with a dot', '1.234', ['Sofa (50%)']],
		['a foreign amount', '1500', ['Ramen']],
		['a converted amount', '9.30', ['Ramen']],
		['digits in a note', '50', ['Sofa (50%)']],
		['punctuation literally', '(50%', ['Sofa (50%)']],
		['nothing for a regular expression', '.*', []],
	])('matches %s', (_title, text, expectedNotes) => {
		expect(findNotes(scenario, { text })).toEqual(expectedNotes);
	});

	it('applies the category filter to the hits', () => {
		expect(findNotes(scenario, { text: 'market', categoryId: coffeeId })).toEqual([
			'Market stall',
		]);
	});
});

it('finds any amount by its digits with either decimal mark', () => {
	const amounts = fc.integer({ min: 1, max: 10_000_000_00 });
	fc.assert(
		fc.property(amounts, fc.constantFrom('.', ','), (amount, mark) => {
			const scenario = createScenario();
			scenario.saveEntry(amount, { note: 'Match' });
			scenario.saveEntry(amount + 1, { note: 'One cent more' });
			const text = convertToDecimal(amount, 'EUR').replace('.', mark);
			expect(findNotes(scenario, { text })).toEqual(['Match']);
		})
	);
});

it('finds an edited note after its month was indexed', () => {
	const scenario = createScenario();
	const { id, day } = scenario.saveEntry(5_00, { note: 'Taxi' });
	findNotes(scenario, { text: 'taxi' });
	scenario.saveEntry(5_00, { id, previousDay: day, note: 'Tram' });
	expect(findNotes(scenario, { text: 'tram' })).toEqual(['Tram']);
});

describe('visibility', () => {
	it('lists a future-dated entry first', () => {
		const scenario = createScenario();
		scenario.saveEntry(5_00, { note: 'Future', day: '2027-09-03' });
		scenario.saveEntry(5_00, { note: 'Today' });
		expect(findNotes(scenario, {})).toEqual(['Future', 'Today']);
	});

	it('hides a posting that lies ahead after the date has moved back', () => {
		const scenario = new Scenario().openOn('2027-07-01').openOn('2027-06-30');
		expect(findNotes(scenario, { text: 'salary' })).toEqual(['Salary']);
	});

	it('hides entries before firstDay', () => {
		const scenario = createScenario('2027-06-20');
		scenario.saveEntry(5_00, { note: 'Hidden', day: '2027-06-14' });
		scenario.saveEntry(5_00, { note: 'Visible', day: '2027-06-15' });
		expect(findNotes(scenario, { firstDay: '2027-06-15' })).toEqual(['Visible']);
	});

	it.each([
		['2027-05-14', false],
		['2027-05-15', true],
		['2027-06-01', true],
	])('reports whether an entry of 14 May lies before %s', (day, expected) => {
		const scenario = createScenario();
		scenario.saveEntry(5_00, { day: '2027-05-14' });
		expect(hasTransactionsBefore(scenario.ledger, day)).toBe(expected);
	});
});

describe('limits', () => {
	const scenario = createScenario();
	for (const day of ['2027-04-10', '2027-05-10', '2027-06-01', '2027-06-01']) {
		scenario.saveEntry(5_00, { note: 'Taxi', day });
	}
	// Reading April or May from this ledger throws.
	const juneLedger = {
		head: scenario.head,
		months: { '2027-06': scenario.ledger.months['2027-06']! },
	};

	it('reads no further month once minHitCount is reached', () => {
		const result = runSearch(juneLedger, { text: 'taxi' }, { minHitCount: 2 });
		expect(result.remainingMonths).toEqual(['2027-05', '2027-04']);
	});

	it('reads no more than maxMonthCount months when nothing matches', () => {
		const result = runSearch(juneLedger, { text: 'zebra' }, { maxMonthCount: 1 });
		expect(result.remainingMonths).toEqual(['2027-05', '2027-04']);
	});

	it('returns whole months, so that no day total is partial', () => {
		expect(runSearch(juneLedger, {}, { minHitCount: 1 }).transactions).toHaveLength(2);
	});
});
