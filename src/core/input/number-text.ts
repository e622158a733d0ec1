/** `1.234,56`, `1,234.56`, `1 234,56` and `1'234.56` are one number in every language. */
import { Decimal, type DecimalString } from '../money';

export type NumberProblem = 'empty' | 'malformed' | 'negative' | 'zero' | 'tooLarge' | 'tooPrecise';

export type ParseResult<Value, Problem = NumberProblem> =
	| { ok: true; value: Value }
	| { ok: false; problem: Problem };

export const MAX_NUMBER_TEXT_LENGTH = 64;
const MAX_DECIMAL_VALUE = '1e12';
const MAX_DECIMAL_PLACES = 30;

/** Groups of three with one separator throughout; Indian notation has inner groups of two. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\1)*\d{3}$/;

/**
 * Returns the number with a dot and its decimals as typed, or `undefined` if it is malformed.
 * A lone `groupingMark` before exactly three digits is grouping; any other lone mark is decimal.
 */
export function normalizeNumberText(
	text: string,
	groupingMark?: string
): DecimalString | undefined {
	const marks = text.match(/[.,]/g) ?? [];
	const isLoneDecimalMark = marks.length === 1 && marks[0] !== groupingMark;
	if (GROUPED_INTEGER.test(text) && !isLoneDecimalMark) return text.replace(/\D/g, '');
	if (/^\d+$/.test(text)) return text;

	const [, integerPart = '', decimalMark = '', fraction = ''] =
		/^(.*)([.,])(\d*)$/.exec(text) ?? [];
	if (integerPart + fraction === '' || integerPart.includes(decimalMark)) return undefined;
	if (!/^\d*$/.test(integerPart) && !GROUPED_INTEGER.test(integerPart)) return undefined;
	const integer = integerPart.replace(/\D/g, '') || '0';
	return fraction ? `${integer}.${fraction}` : integer;
}

export function countDecimalPlaces(value: DecimalString): number {
	return value.split('.')[1]?.length ?? 0;
}

/** Reads a positive rate or quantity, in which a lone mark is always decimal. */
export function parseDecimal(text: string): ParseResult<DecimalString> {
	const trimmed = text.trim();
	if (trimmed === '') return { ok: false, problem: 'empty' };
	if (trimmed.length > MAX_NUMBER_TEXT_LENGTH) return { ok: false, problem: 'malformed' };
	if (/^[-−–]/.test(trimmed)) return { ok: false, problem: 'negative' };
	const normalized = normalizeNumberText(trimmed);
	if (normalized === undefined) return { ok: false, problem: 'malformed' };
	const value = new Decimal(normalized);
	if (value.eq(0)) return { ok: false, problem: 'zero' };
	if (value.gt(MAX_DECIMAL_VALUE)) return { ok: false, problem: 'tooLarge' };
	if (countDecimalPlaces(normalized) > MAX_DECIMAL_PLACES)
		return { ok: false, problem: 'tooPrecise' };
	return { ok: true, value: value.toFixed() };
}
