import Coins from 'lucide-react-native/icons/coins';
import { useState, type ReactElement } from 'react';

import { CURRENCIES } from '@/core/currencies';
import type { Currency } from '@/core/money';
import { normalizeText } from '@/core/text';
import { getCurrencyName } from '@/i18n/currency-names';
import { useI18n } from '@/i18n/use-i18n';

import { Footnote } from '../ui/footnote';
import { ChoiceList } from './choice-list';
import { ExpandableRow } from './expandable-row';
import type { FieldProps } from './field';
import { SearchField } from './search-field';

const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP', 'BRL', 'CHF', 'JPY'];
const MAX_MATCH_COUNT = 30;

export type CurrencyPickerProps = FieldProps<Currency> & {
	/** Listed first. */
	usedCurrencies: readonly Currency[];
};

function searchCurrencies(
	query: string,
	suggested: readonly Currency[],
	locale: string
): Currency[] {
	const term = normalizeText(query.trim());
	if (term === '') return [...new Set(suggested)];
	const exactMatches = CURRENCIES.filter((code) => code === term.toUpperCase());
	return [...new Set([...exactMatches, ...suggested, ...CURRENCIES])]
		.filter((code) => normalizeText(`${code} ${getCurrencyName(code, locale)}`).includes(term))
		.slice(0, MAX_MATCH_COUNT);
}

export function CurrencyPicker({
	value,
	onChange,
	usedCurrencies,
}: CurrencyPickerProps): ReactElement {
	const { t, locale } = useI18n();
	const [query, setQuery] = useState('');
	const currencies = searchCurrencies(
		query,
		[...usedCurrencies, value, ...COMMON_CURRENCIES],
		locale
	);
	const options = currencies.map((code) => ({
		value: code,
		label: `${code} · ${getCurrencyName(code, locale)}`,
	}));
	return (
		<>
			<SearchField label={t('common.searchCurrencies')} value={query} onChange={setQuery} />
			{options.length > 0 ? (
				<ChoiceList
					label={t('common.currency')}
					options={options}
					value={value}
					onChange={onChange}
				/>
			) : (
				<Footnote>{t('common.noCurrencyMatch')}</Footnote>
			)}
		</>
	);
}

export function CurrencyRow({
	label,
	onChange,
	...picker
}: CurrencyPickerProps & { label: string }): ReactElement {
	return (
		<ExpandableRow
			icon={Coins}
			label={label}
			value={picker.value}
			renderPicker={(collapse) => (
				<CurrencyPicker
					{...picker}
					onChange={(currency) => {
						collapse();
						onChange(currency);
					}}
				/>
			)}
		/>
	);
}
