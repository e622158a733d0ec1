/**
 * Every word of a query must match an entry's note, category or amount. An amount matches by the
 * digits typed: `12` finds 12.00 to 12.99, `12,5` finds 12.50 to 12.59, and `12.50` only itself.
 */
import type { Day } from '../calendar';
import { normalizeNumberText } from '../input/number-text';
import { normalizeText } from '../text';

export type SearchCriteria = {
	text: string;
	/** Every category, with the name that the user sees. */
	categories: readonly { id: string; name: string }[];
	categoryId?: string;
	/** The first day of visible history. */
	firstDay?: Day;
};

/** Inclusive bounds in hundredths of a major unit, whatever the currency. */
export type AmountRange = { min: number; max: number };

export type SearchTerm = {
	/** Without case and accents. */
	text: string;
	/** The categories whose name contains `text`. */
	categoryIds: ReadonlySet<string | undefined>;
	amountRange: AmountRange | undefined;
};

export type SearchFilter = Pick<SearchCriteria, 'categoryId' | 'firstDay'> & {
	terms: SearchTerm[];
};

const SIGNS_AND_CURRENCY_SYMBOLS = /^[-−+]|r?\$|[€£¥]/g;

function parseAmountRange(text: string): AmountRange | undefined {
	const numberText = text.replace(SIGNS_AND_CURRENCY_SYMBOLS, '').trim();
	// No amount has three decimals, so a mark before three digits is grouping in every locale.
	const decimal = normalizeNumberText(numberText, numberText.at(-4));
	if (decimal === undefined) return undefined;
	const [integer = '', fraction = ''] = decimal.split('.');
	if (fraction.length > 2) return undefined;
	return {
		min: Number(integer + fraction.padEnd(2, '0')),
		max: Number(integer + fraction.padEnd(2, '9')),
	};
}

/** An amount that contains spaces, such as `1 234,56 €`, is one word. */
function splitWords(text: string): string[] {
	if (text === '') return [];
	return parseAmountRange(text) ? [text] : text.split(/\s+/);
}

export function createSearchFilter(criteria: SearchCriteria): SearchFilter {
	const { categories, categoryId, firstDay } = criteria;
	const terms = splitWords(normalizeText(criteria.text).trim()).map((text) => ({
		text,
		categoryIds: new Set(
			categories.filter(({ name }) => normalizeText(name).includes(text)).map(({ id }) => id)
		),
		amountRange: parseAmountRange(text),
	}));
	return { terms, categoryId, firstDay };
}
