import { CURRENCIES } from '../currencies';
import type { Currency } from '../money';

/** The currencies that each code, symbol or name can stand for, most common first. */
const CURRENCIES_BY_LABEL = new Map<string, Currency[]>([
	...CURRENCIES.map((code): [string, Currency[]] => [code, [code]]),
	...Object.entries({
		'€': ['EUR'],
		EURO: ['EUR'],
		EUROS: ['EUR'],
		'£': ['GBP', 'EGP', 'GIP'],
		$: ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'TWD', 'MXN', 'ARS', 'CLP', 'COP', 'UYU'],
		US$: ['USD'],
		R$: ['BRL'],
		A$: ['AUD'],
		C$: ['CAD'],
		CA$: ['CAD'],
		S$: ['SGD'],
		HK$: ['HKD'],
		NZ$: ['NZD'],
		'¥': ['JPY', 'CNY'],
		円: ['JPY'],
		'₹': ['INR'],
		'₩': ['KRW'],
		'₺': ['TRY'],
		'₽': ['RUB'],
		'₴': ['UAH'],
		'₪': ['ILS'],
		'₱': ['PHP'],
		'฿': ['THB'],
		'₫': ['VND'],
		FR: ['CHF'],
		KR: ['SEK', 'NOK', 'DKK', 'ISK'],
		KČ: ['CZK'],
		ZŁ: ['PLN'],
	}),
]);

function listCurrencies(label: string): Currency[] {
	return (
		CURRENCIES_BY_LABEL.get(label) ??
		CURRENCIES_BY_LABEL.get(label.normalize('NFKC').toUpperCase().replace(/\.$/, '')) ??
		[]
	);
}

export function isCurrencyLabel(label: string): boolean {
	return listCurrencies(label).length > 0;
}

/** A symbol that several currencies share, such as `$`, means `preferredCurrency` where it can. */
export function resolveCurrency(label: string, preferredCurrency: Currency): Currency | undefined {
	const currencies = listCurrencies(label);
	return currencies.includes(preferredCurrency) ? preferredCurrency : currencies[0];
}

/** Returns the currency label in a column name such as `Amount (EUR)` or `Betrag in €`. */
export function findCurrencyLabel(columnName: string): string | undefined {
	return columnName
		.split(/[\s_()[\]]+/)
		.slice(1)
		.find(isCurrencyLabel);
}
