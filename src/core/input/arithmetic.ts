/** Exact arithmetic with the usual precedence: `12.50+3` is 15.5 and `10/3*3` is 10. */
import type { Big } from 'big.js';

import { Decimal } from '../money';
import { countDecimalPlaces, normalizeNumberText, type ParseResult } from './number-text';

export type ArithmeticProblem = 'malformed' | 'tooPrecise' | 'divisionByZero';

type NumberRules = { groupingMark: string | undefined; maxDecimalPlaces: number };
type Fraction = { numerator: Big; denominator: Big };

export function normalizeOperators(text: string): string {
	return text.replace(/[−–]/g, '-').replace(/[×x]/g, '*').replace(/÷/g, '/');
}

/** A lone number is an amount. The factors of a product may be finer, as in `40*1.859`. */
function evaluateProduct(
	text: string,
	rules: NumberRules
): ParseResult<Fraction, ArithmeticProblem> {
	const factors = `*${text}`.split(/(?=[*/])/);
	const product = { numerator: new Decimal(1), denominator: new Decimal(1) };
	for (const factor of factors) {
		const number = normalizeNumberText(factor.slice(1).trim(), rules.groupingMark);
		if (number === undefined) return { ok: false, problem: 'malformed' };
		if (factors.length === 1 && countDecimalPlaces(number) > rules.maxDecimalPlaces) {
			return { ok: false, problem: 'tooPrecise' };
		}
		if (factor.startsWith('*')) product.numerator = product.numerator.times(number);
		else product.denominator = product.denominator.times(number);
	}
	return product.denominator.eq(0)
		? { ok: false, problem: 'divisionByZero' }
		: { ok: true, value: product };
}

/** Sums fractions and divides once, at the end. A trailing operator is ignored. */
export function evaluateArithmetic(
	text: string,
	rules: NumberRules
): ParseResult<Big, ArithmeticProblem> {
	const expression = normalizeOperators(text)
		.trim()
		.replace(/[-+*/]$/, '');
	const signedExpression = /^[-+]/.test(expression) ? expression : `+${expression}`;
	let numerator = new Decimal(0);
	let denominator = new Decimal(1);
	for (const term of signedExpression.split(/(?=[-+])/)) {
		const product = evaluateProduct(term.slice(1), rules);
		if (!product.ok) return product;
		const addend = product.value.numerator
			.times(denominator)
			.times(term.startsWith('-') ? -1 : 1);
		numerator = numerator.times(product.value.denominator).plus(addend);
		denominator = denominator.times(product.value.denominator);
	}
	return { ok: true, value: numerator.div(denominator) };
}

/** An operator replaces one that ends the text, and cannot start it. */
export function appendOperator(text: string, operator: string): string {
	const operand = text.trim().replace(/[-+*/−×÷]$/, '');
	return operand === '' ? '' : operand + operator;
}
