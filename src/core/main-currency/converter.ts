/** Converts single figures from the old main currency to the new one. */
import { convertEntry } from '../conversion';
import {
	Decimal,
	divideToRate,
	negateAmount,
	type Currency,
	type DecimalString,
	type Minor,
} from '../money';
import { decimalSchema } from '../records/fields';
import { RuleError } from '../rule-error';

/** `rate` is units of the new main `currency` per unit of the old one. */
export type MainCurrencyInput = { currency: Currency; rate: DecimalString };

export type Converter = {
	/** The new main currency. */
	currency: Currency;
	convertAmount: (amount: Minor) => Minor;
	convertOptionalAmount: (amount: Minor | undefined) => Minor | undefined;
	/** For a rate in main currency per foreign unit. */
	convertRateToMain: (rate: DecimalString) => DecimalString;
	/** For a rate in foreign units per unit of main currency. */
	convertRateFromMain: (rate: DecimalString) => DecimalString;
};

function validateRate(original: DecimalString, converted: DecimalString): DecimalString {
	if (!decimalSchema.safeParse(converted).success) throw new RuleError('convertedAmountTooLarge');
	if (converted === '0' && original !== '0') throw new RuleError('convertedAmountZero');
	return converted;
}

export function createConverter(
	oldCurrency: Currency,
	{ currency, rate }: MainCurrencyInput
): Converter {
	if (currency === oldCurrency) throw new RuleError('currencyUnchanged');
	if (new Decimal(rate).lte(0)) throw new RuleError('convertedAmountZero');

	function convertAmount(amount: Minor): Minor {
		const magnitude = { amount: Math.abs(amount), currency: oldCurrency };
		const converted = convertEntry(magnitude, rate, currency).amount;
		return amount < 0 ? negateAmount(converted) : converted;
	}

	return {
		currency,
		convertAmount,
		convertOptionalAmount: (amount) =>
			amount === undefined ? undefined : convertAmount(amount),
		convertRateToMain: (original) =>
			validateRate(original, divideToRate(new Decimal(original).times(rate), 1)),
		convertRateFromMain: (original) => validateRate(original, divideToRate(original, rate)),
	};
}
