import fc from 'fast-check';

import { Scenario } from '../../../../test/scenario';
import { parseLogLink } from '../log-link';

const { head } = new Scenario();
const coffee = head.categories.find(({ preset }) => preset === 'coffee')!;

function parseLink(parameters) {
	return parseLogLink(parameters, head, ({ preset }) => (preset === 'coffee' ? 'Café' : 'Autre'));
}

test('a link supplies amount, category and note', () => {
	expect(parseLink({ amount: '12,5', category: 'coffee', note: '<b>=1</b>' })).toEqual({
		amount: 12_50,
		category: coffee,
		note: '<b>=1</b>',
		refusedParameters: [],
	});
});

test.each([coffee.id, 'COFFEE', 'cafe'])('the category "%s" is found', (category) => {
	expect(parseLink({ category }).category).toBe(coffee);
});

test('a repeated parameter uses its first value', () => {
	expect(parseLink({ amount: ['3', '4'] }).amount).toBe(3_00);
});

test('unusable parameters are named', () => {
	expect(
		parseLink({ amount: '1.234', category: 'boats', note: 'x'.repeat(201) }).refusedParameters
	).toEqual(['amount', 'category', 'note']);
});

test('every given parameter is either read or named as refused', () => {
	const text = fc
		.oneof(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), fc.double().map(String))
		.filter((value) => value.trim() !== '');
	fc.assert(
		fc.property(fc.record({ amount: text, category: text, note: text }), (parameters) => {
			const link = parseLink(parameters);
			expect(link.refusedParameters).toEqual(
				Object.keys(parameters).filter((name) => link[name] === undefined)
			);
		}),
		{ numRuns: 500 }
	);
});
