import fc from 'fast-check';

import { parseAmount } from '../amount';
import { appendOperator } from '../arithmetic';
import { parseDecimal } from '../number-text';

const ENGLISH = { currency: 'EUR', groupingMark: ',' };
const GERMAN = { currency: 'EUR', groupingMark: '.' };
const PROBLEMS = [
	'empty',
	'malformed',
	'negative',
	'zero',
	'tooLarge',
	'tooPrecise',
	'divisionByZero',
];

const textArbitrary = fc.oneof(
	fc.string({ unit: 'binary' }),
	fc.string({ unit: fc.constantFrom(..."00112359.,' +-*/×÷−e".split('')), maxLength: 80 })
);

describe.each([ENGLISH, GERMAN])('with grouping mark $groupingMark', (rules) => {
	test.each([
		['14,99', 14_99],
		['12.50', 12_50],
		['.5', 50],
		['7,', 7_00],
		[' 8 ', 8_00],
		['1.234,56', 1234_56],
		['1,234.56', 1234_56],
		['1 234,56', 1234_56],
		['1\u202F234,56', 1234_56],
		["1'234.56", 1234_56],
		['1,23,456.00', 123_456_00],
		['10.000.000', 10_000_000_00],
		['12.50+3', 15_50],
		['48/4', 12_00],
		['0.1+0.2', 30],
		['2+3×4', 14_00],
		['20−5÷2', 17_50],
		['10/3*3', 10_00],
		['20/3', 6_67],
		['0.01/3*1.5', 1],
		['12+', 12_00],
	])('"%s" is %i', (text, value) => {
		expect(parseAmount(text, rules)).toEqual({ ok: true, value });
	});

	test.each([
		['', 'empty'],
		['0', 'zero'],
		['5-5', 'zero'],
		['-5', 'negative'],
		['3-5', 'negative'],
		['10000000.01', 'tooLarge'],
		['1.2345', 'tooPrecise'],
		['0.125', 'tooPrecise'],
		['1234,567', 'tooPrecise'],
		['4/0', 'divisionByZero'],
		['abc', 'malformed'],
		['1e3', 'malformed'],
		['1.2.3', 'malformed'],
		['1 2', 'malformed'],
		['.', 'malformed'],
		['2**3', 'malformed'],
		['1+'.repeat(40), 'malformed'],
	])('"%s" is refused as %s', (text, problem) => {
		expect(parseAmount(text, rules)).toEqual({ ok: false, problem });
	});
});

test('3.000 is 3000 in German', () => {
	expect(parseAmount('3.000', GERMAN)).toEqual({ ok: true, value: 3000_00 });
});

test('3.000 is refused in English', () => {
	expect(parseAmount('3.000', ENGLISH)).toEqual({ ok: false, problem: 'tooPrecise' });
});

test('a zero-decimal currency refuses decimals', () => {
	expect(parseAmount('1500.5', { ...ENGLISH, currency: 'JPY' })).toEqual({
		ok: false,
		problem: 'tooPrecise',
	});
});

test.each([
	['0', 0],
	['-20', -20_00],
])('the balance "%s" is %i', (text, value) => {
	expect(parseAmount(text, { ...ENGLISH, isBalance: true })).toEqual({ ok: true, value });
});

test.each([
	['0,925', '0.925'],
	['1.234', '1.234'],
	['26,150.5', '26150.5'],
	['0.00000001', '0.00000001'],
])('the rate "%s" is %s', (text, value) => {
	expect(parseDecimal(text)).toEqual({ ok: true, value });
});

test.each([
	['', ''],
	['12', '12×'],
	['12+', '12×'],
])('× after "%s" gives "%s"', (text, expected) => {
	expect(appendOperator(text, '×')).toBe(expected);
});

test('any text gives an amount within the limit or a named refusal', () => {
	fc.assert(
		fc.property(textArbitrary, fc.constantFrom(ENGLISH, GERMAN), (text, rules) => {
			const result = parseAmount(text, rules);
			expect(
				result.ok
					? Number.isInteger(result.value) && result.value > 0 && result.value <= 1e9
					: PROBLEMS.includes(result.problem)
			).toBe(true);
		}),
		{ numRuns: 3000 }
	);
});

test('any text gives a plain decimal or a named refusal', () => {
	fc.assert(
		fc.property(textArbitrary, (text) => {
			const result = parseDecimal(text);
			expect(
				result.ok ? /^\d+(\.\d+)?$/.test(result.value) : PROBLEMS.includes(result.problem)
			).toBe(true);
		}),
		{ numRuns: 3000 }
	);
});

describe('with a prefilled amount above the limit', () => {
	const rules = { currency: 'JPY', groupingMark: ',', prefilledAmount: 16_000_000 };

	test('that amount is accepted', () => {
		expect(parseAmount('16000000', rules)).toEqual({ ok: true, value: 16_000_000 });
	});

	test('any other amount above the limit is refused', () => {
		expect(parseAmount('15000000', rules)).toEqual({ ok: false, problem: 'tooLarge' });
	});
});
