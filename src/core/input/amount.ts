/** Reads a typed amount: `14,99` is 14.99 in any language, and `3.000` is 3000 in German only. */
import {
	convertToDecimal,
	convertToMinor,
	getCurrencyDecimals,
	type Currency,
	type Minor,
} from '../money';
import { evaluateArithmetic, normalizeOperators, type ArithmeticProblem } from './arithmetic';
import { MAX_NUMBER_TEXT_LENGTH, type NumberProblem, type ParseResult } from './number-text';

/** In major units. It limits what is typed, not totals or converted amounts. */
export const MAX_TYPED_AMOUNT = 10_000_000;

export type AmountProblem = NumberProblem | ArithmeticProblem;

export type AmountRules = {
	currency: Currency;
	/** The display locale's grouping mark. */
	groupingMark: string | undefined;
	/** A balance may be zero or negative; an amount may not. */
	isBalance?: boolean;
	/** An amount that the form filled in itself, which is exempt from `MAX_TYPED_AMOUNT`. */
	prefilledAmount?: Minor;
};

export function hasArithmetic(text: string): boolean {
	return /[\d.,]\s*[-+*/]/.test(normalizeOperators(text));
}

/** The result of arithmetic is rounded once, half away from zero. */
export function parseAmount(
	text: string,
	{ currency, groupingMark, isBalance, prefilledAmount }: AmountRules
): ParseResult<Minor, AmountProblem> {
	if (text.trim() === '') return { ok: false, problem: 'empty' };
	if (text.length > MAX_NUMBER_TEXT_LENGTH) return { ok: false, problem: 'malformed' };
	const result = evaluateArithmetic(text, {
		groupingMark,
		maxDecimalPlaces: getCurrencyDecimals(currency),
	});
	if (!result.ok) return result;
	if (!isBalance && result.value.lt(0)) return { ok: false, problem: 'negative' };
	const isPrefilled =
		prefilledAmount !== undefined &&
		result.value.eq(convertToDecimal(prefilledAmount, currency));
	if (!isPrefilled && result.value.abs().gt(MAX_TYPED_AMOUNT))
		return { ok: false, problem: 'tooLarge' };
	const amount = convertToMinor(result.value, currency);
	return !isBalance && amount === 0
		? { ok: false, problem: 'zero' }
		: { ok: true, value: amount };
}
