/** Reads the parameters of `evenday://log?amount=12&category=groceries&note=Market`. */
import type { Minor } from '../money';
import type { Category } from '../records/budget';
import { MAX_NOTE_LENGTH } from '../records/fields';
import type { Head } from '../records/head';
import { normalizeText } from '../text';
import { parseAmount } from './amount';

const PARAMETER_NAMES = ['amount', 'category', 'note'] as const;

type ParameterName = (typeof PARAMETER_NAMES)[number];

export type LogLinkParameters = Partial<Record<ParameterName, string | string[]>>;

export type LogLink = {
	amount: Minor | undefined;
	category: Category | undefined;
	note: string | undefined;
	/** Parameters that were given but could not be used. */
	refusedParameters: ParameterName[];
};

/** `category` may be an id, a preset key or a displayed name. A lone mark in `amount` is decimal. */
export function parseLogLink(
	parameters: LogLinkParameters,
	head: Head,
	getCategoryName: (category: Category) => string
): LogLink {
	const getText = (name: ParameterName): string => ([parameters[name]].flat()[0] ?? '').trim();
	const amount = parseAmount(getText('amount'), {
		currency: head.settings.mainCurrency,
		groupingMark: undefined,
	});
	const categoryText = normalizeText(getText('category'));
	const activeCategories = head.categories.filter(({ archived }) => !archived);
	const values = {
		amount: amount.ok ? amount.value : undefined,
		category:
			activeCategories.find(
				(category) => normalizeText(getCategoryName(category)) === categoryText
			) ??
			activeCategories.find(
				({ id, preset }) =>
					id.toLowerCase() === categoryText || preset?.toLowerCase() === categoryText
			),
		note: getText('note').length <= MAX_NOTE_LENGTH ? getText('note') : undefined,
	};
	const refusedParameters = PARAMETER_NAMES.filter(
		(name) => getText(name) !== '' && values[name] === undefined
	);
	return { ...values, refusedParameters };
}
