import {
	convertToDecimal,
	getCurrencyDecimals,
	type Currency,
	type DecimalString,
	type Minor,
} from '@/core/money';

type MoneyOptions = {
	/** Shows `+` before a positive amount. */
	signed?: boolean;
	/** Omits the decimals of a whole amount. */
	trimZeros?: boolean;
};

export type NumberFormatter = {
	decimalMark: string;
	groupingMark: string | undefined;
	formatMoney(amount: Minor, currency: Currency, options?: MoneyOptions): string;
	/** The amount without its currency. */
	formatAmount(amount: Minor, currency: Currency): string;
	/** The text that an amount field starts with: no grouping, so it reads back unchanged. */
	formatAmountInput(amount: Minor, currency: Currency): string;
	/** A rate or quantity with all its digits and no grouping. */
	formatDecimal(value: DecimalString): string;
	formatInteger(value: number): string;
	/** `0.092` is `9.2%`. */
	formatPercent(ratio: number, options?: { signed?: boolean }): string;
};

/** Lexend has no narrow no-break space. */
export function replaceNarrowSpaces(text: string): string {
	return text.replaceAll('\u202F', '\u00A0');
}

/** Hermes on iOS lacks `signDisplay`. */
function getSign(value: number, signed: boolean | undefined): string {
	if (value < 0) return '−';
	return signed && value > 0 ? '+' : '';
}

export function createNumberFormatter(locale: string): NumberFormatter {
	const formats = new Map<string, Intl.NumberFormat>();

	function formatMagnitude(value: number, options: Intl.NumberFormatOptions): string {
		const key = JSON.stringify(options);
		const format = formats.get(key) ?? new Intl.NumberFormat(locale, options);
		formats.set(key, format);
		return replaceNarrowSpaces(format.format(Math.abs(value)));
	}

	function formatMinor(
		amount: Minor,
		currency: Currency,
		style: 'currency' | 'decimal',
		options?: MoneyOptions
	): string {
		const majorUnits = Number(convertToDecimal(amount, currency));
		const digits =
			options?.trimZeros && Number.isInteger(majorUnits) ? 0 : getCurrencyDecimals(currency);
		const text = formatMagnitude(majorUnits, {
			style,
			currency,
			minimumFractionDigits: digits,
			maximumFractionDigits: digits,
		});
		return getSign(amount, options?.signed) + text;
	}

	const marks = formatMagnitude(1234567.8, {}).replace(/\d/g, '');
	const decimalMark = marks.slice(-1);
	const formatDecimal = (value: DecimalString): string => value.replace('.', decimalMark);

	return {
		decimalMark,
		groupingMark: marks.at(-2),
		formatMoney: (amount, currency, options) =>
			formatMinor(amount, currency, 'currency', options),
		formatAmount: (amount, currency) => formatMinor(amount, currency, 'decimal'),
		formatAmountInput: (amount, currency) => formatDecimal(convertToDecimal(amount, currency)),
		formatDecimal,
		formatInteger: (value) => getSign(value, false) + formatMagnitude(value, {}),
		formatPercent: (ratio, options) =>
			getSign(Math.round(ratio * 1000), options?.signed) +
			formatMagnitude(ratio, { style: 'percent', maximumFractionDigits: 1 }),
	};
}
