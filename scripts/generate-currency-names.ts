/** Writes the currency names of every language from the Unicode CLDR data in Node. */
import { writeFileSync } from 'node:fs';

import { CURRENCIES } from '@/core/currencies';
import { capitalizeFirst } from '@/i18n/date-format';
import { LANGUAGES } from '@/i18n/languages';

function getCurrencyNames(language: string): Record<string, string> {
	const displayNames = new Intl.DisplayNames(language, { type: 'currency' });
	return Object.fromEntries(
		CURRENCIES.map((code) => [code, capitalizeFirst(displayNames.of(code) ?? code)])
	);
}

const table = Object.fromEntries(
	LANGUAGES.map((language) => [language, getCurrencyNames(language)])
);
writeFileSync('src/i18n/currency-names.json', `${JSON.stringify(table, null, '\t')}\n`);
