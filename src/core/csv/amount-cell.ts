/**
 * Amounts as banks and spreadsheets write them: `-1.234,56`, `(12.50)`, `£ 8.20 CR`, `1.25E+01`.
 * Only a lone mark before exactly three digits, as in `3.000`, needs the file's decimal mark.
 */
import { isCurrencyLabel } from './currency-cell';
import { parseDirectionWord, type Direction } from './keywords';

export type DecimalMark = '.' | ',';

export type AmountCell = {
	text: string;
	/** The unsigned value under each decimal mark for which the digits are well formed. */
	values: Record<DecimalMark, string | undefined>;
	sign: '+' | '-' | undefined;
	/** From a marker such as `CR`. */
	direction: Direction | undefined;
	currencyLabel: string | undefined;
};

const MAX_AMOUNT_LENGTH = 48;
const PARTS_PATTERN = /^((?:\D*[a-z]\.)?\D*?)([.,]?\d(?:[\d.,' ]*\d)?)(e[+-]?\d{1,2})?(\D*)$/i;
const AFFIX_TOKEN_PATTERN = /[-+()]|[^-+()\s]+/g;
/** Groups of two digits before the last group are the Indian numbering system. */
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
	'.': /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{2,3})*[,' ]\d{3})(?:\.(\d+))?$/,
	',': /^(\d*|[1-9]\d{0,2}(?:[.' ]\d{2,3})*[.' ]\d{3})(?:,(\d+))?$/,
};

function normalizeAmountText(text: string): string {
	return text
		.normalize('NFKC')
		.replace(/[\u2010-\u2015\u2212]/g, '-')
		.replace(/\u2019/g, "'")
		// A leading apostrophe is a spreadsheet's text marker; `12,-` is a whole amount.
		.replace(/^'|[.,]--?(?=\D*$)/g, '');
}

function parseNumber(digits: string, exponent: string, mark: DecimalMark): string | undefined {
	const match = NUMBER_PATTERNS[mark].exec(digits);
	if (!match) return undefined;
	const [, integer = '', fraction = '0'] = match;
	return `${integer.replace(/\D/g, '') || '0'}.${fraction}${exponent}`;
}

export function parseAmountCell(text: string): AmountCell | undefined {
	if (text === '' || text.length > MAX_AMOUNT_LENGTH) return undefined;
	const match = PARTS_PATTERN.exec(normalizeAmountText(text));
	if (!match) return undefined;
	const [, prefix = '', digits = '', exponent = '', suffix = ''] = match;
	const values = {
		'.': parseNumber(digits, exponent, '.'),
		',': parseNumber(digits, exponent, ','),
	};
	if (!values['.'] && !values[',']) return undefined;

	let sign: AmountCell['sign'];
	let direction: Direction | undefined;
	let currencyLabel: string | undefined;
	for (const token of `${prefix} ${suffix}`.match(AFFIX_TOKEN_PATTERN) ?? []) {
		if (token === '-' || token === '+') {
			if (sign) return undefined;
			sign = token;
		} else if (isCurrencyLabel(token)) {
			currencyLabel = token;
		} else if (token !== '(' && token !== ')') {
			const word = parseDirectionWord(token);
			if (word !== 'out' && word !== 'in') return undefined;
			direction = word;
		}
	}
	if (prefix.includes('(') && suffix.includes(')')) sign = '-';
	return { text, values, sign, direction, currencyLabel };
}

/** Returns the decimal mark that the cell proves, `ambiguous`, or `undefined` if it has no mark. */
export function getDecimalEvidence({ values }: AmountCell): DecimalMark | 'ambiguous' | undefined {
	if (values['.'] === values[',']) return undefined;
	if (values['.'] && values[',']) return 'ambiguous';
	return values['.'] ? '.' : ',';
}

/** Returns the unsigned value in major units. */
export function resolveAmount({ values }: AmountCell, decimalMark: DecimalMark): string {
	return values[decimalMark] ?? values['.'] ?? values[','] ?? '0';
}

export function isZeroAmount(cell: AmountCell): boolean {
	return /^[0.]+(e|$)/i.test(resolveAmount(cell, '.'));
}
