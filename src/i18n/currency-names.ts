import type { Currency } from '@/core/money';

import currencyNames from './currency-names.json';

const NAMES_BY_LANGUAGE: Record<string, Record<Currency, string>> = currencyNames;

/** The names come from a generated table, because Hermes lacks `Intl.DisplayNames`. */
export function getCurrencyName(currency: Currency, locale: string): string {
	return NAMES_BY_LANGUAGE[locale.slice(0, 2)]?.[currency] ?? currency;
}
