/**
 * Amounts as banks and spreadsheets write them: `-1.234,56`, `(12.50)`, `£ 8.20 CR`, `1.25E+01`.
 * Only a lone mark before exactly three digits, as in `3.000`, needs the file's decimal mark.
 */
import { normalizeNumberText } from '../input/number-text';
import { isCurrencyLabel } from './currency-cell';
import { parseDirectionWord, type Direction } from './keywords';

export type DecimalMark = '.' | ',';

export type AmountCell = {
	text: string;
	/** The unsigned value in major units, by the file's decimal mark. */
	values: Record<DecimalMark, string>;
	/** The decimal mark that the cell proves. Absent when the cell has no mark. */
	evidence: DecimalMark | 'ambiguous' | undefined;
	sign: '+' | '-' | undefined;
	/** From a marker such as `CR`. */
	direction: Direction | undefined;
	currencyLabel: string | undefined;
};

const MAX_AMOUNT_LENGTH = 48;
const PARTS_PATTERN = /^((?:\D*[a-z]\.)?\D*?)([.,]?\d(?:[\d.,' ]*\d)?)(e[+-]?\d{1,2})?(\D*)$/i;
const AFFIX_TOKEN_PATTERN = /[-+()]|[^-+()\s]+/g;

function normalizeAmountText(text: string): string {
	return text
		.normalize('NFKC')
		.replace(/[\u2010-\u2015\u2212]/g, '-')
		.replace(/\u2019/g, "'")
		// A leading apostrophe is a spreadsheet's text marker; `12,-` is a whole amount.
		.replace(/^'|[.,]--?(?=\D*$)/g, '');
}

function parseNumber(
	digits: string,
	exponent: string
): Pick<AmountCell, 'values' | 'evidence'> | undefined {
	// A mantissa is never grouped.
	const withDot = normalizeNumberText(digits, exponent ? undefined : ',');
	const withComma = normalizeNumberText(digits, exponent ? undefined : '.');
	if (!withDot || !withComma) return undefined;
	const values = { '.': withDot + exponent, ',': withComma + exponent };
	if (withDot !== withComma) return { values, evidence: 'ambiguous' };
	if (!/[.,]/.test(digits)) return { values, evidence: undefined };
	const isLastMarkDot = digits.lastIndexOf('.') > digits.lastIndexOf(',');
	const hasFraction = withDot.includes('.');
	return { values, evidence: isLastMarkDot === hasFraction ? '.' : ',' };
}

export function parseAmountCell(text: string): AmountCell | undefined {
	if (text === '' || text.length > MAX_AMOUNT_LENGTH) return undefined;
	const match = PARTS_PATTERN.exec(normalizeAmountText(text));
	if (!match) return undefined;
	const [, prefix = '', digits = '', exponent = '', suffix = ''] = match;
	const number = parseNumber(digits, exponent);
	if (!number) return undefined;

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
	return { text, ...number, sign, direction, currencyLabel };
}

export function isZeroAmount(cell: AmountCell): boolean {
	return /^[0.]+(e|$)/i.test(cell.values['.']);
}
