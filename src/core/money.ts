/**
 * Amounts are integers of minor units; rates, prices and quantities are decimal strings.
 * A conversion rounds once, half away from zero: 1500 JPY at 0.0062 is 930 euro cents.
 */
import BigConstructor, { type Big, type BigSource } from 'big.js';

/** A safe integer of minor units: cents, or whole units of a zero-decimal currency. */
export type Minor = number;
/** An ISO 4217 code. */
export type Currency = string;
/** A plain decimal with a dot and no exponent, such as `0.925`. */
export type DecimalString = string;
export type Money = { amount: Minor; currency: Currency };

/** A private constructor, so that its division precision affects no other user of big.js. */
export const Decimal = BigConstructor();
Decimal.DP = 40;

const RATE_SIGNIFICANT_DIGITS = 18;

const ZERO_DECIMAL_CURRENCIES = new Set(
	'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ')
);

export function getCurrencyDecimals(currency: Currency): 0 | 2 {
	return ZERO_DECIMAL_CURRENCIES.has(currency) ? 0 : 2;
}

/** Rejects fractions and unsafe integers, and removes the sign from zero. */
export function checkMinor(value: number): Minor {
	if (!Number.isSafeInteger(value)) {
		throw new RangeError(`Amount ${value} is not a safe integer of minor units`);
	}
	return value === 0 ? 0 : value;
}

export function negateAmount(amount: Minor): Minor {
	return checkMinor(-amount);
}

export function sumAmounts<Item>(items: readonly Item[], getAmount: (item: Item) => Minor): Minor {
	return checkMinor(items.reduce((total, item) => total + getAmount(item), 0));
}

/** Integer division toward negative infinity. */
export function divideRoundingDown(amount: Minor, divisor: number): Minor {
	const remainder = ((amount % divisor) + divisor) % divisor;
	return checkMinor((amount - remainder) / divisor);
}

/** Returns one of `shareCount` shares that sum to `amount`; the first shares take the remainder. */
export function getEqualShare(amount: Minor, shareCount: number, shareIndex: number): Minor {
	const share = divideRoundingDown(amount, shareCount);
	return shareIndex < amount - share * shareCount ? share + 1 : share;
}

function roundToInteger(value: Big): Minor {
	return checkMinor(Number(value.toFixed(0, Decimal.roundHalfUp)));
}

/** Returns `amount × numerator ÷ denominator`, rounded half away from zero. */
export function scaleAmount(amount: Minor, numerator: number, denominator: number): Minor {
	return roundToInteger(new Decimal(amount).times(numerator).div(denominator));
}

/** Converts major units to minor units, rounding half away from zero. */
export function convertToMinor(majorUnits: BigSource, currency: Currency): Minor {
	return roundToInteger(new Decimal(majorUnits).times(10 ** getCurrencyDecimals(currency)));
}

/** Converts minor units to major units: 1250 EUR is `12.50`, 1250 JPY is `1250`. */
export function convertToDecimal(amount: Minor, currency: Currency): DecimalString {
	const decimals = getCurrencyDecimals(currency);
	return new Decimal(`${amount}e-${decimals}`).toFixed(decimals);
}

/** `rate` is major units of `targetCurrency` per major unit of `money.currency`. */
export function convertMoney(money: Money, rate: DecimalString, targetCurrency: Currency): Minor {
	const majorUnits = new Decimal(convertToDecimal(money.amount, money.currency));
	return convertToMinor(majorUnits.times(rate), targetCurrency);
}

/** Returns `dividend ÷ divisor` with enough digits to convert any safe amount exactly. */
export function divideToRate(dividend: BigSource, divisor: BigSource): DecimalString {
	return new Decimal(dividend).div(divisor).prec(RATE_SIGNIFICANT_DIGITS).toFixed();
}

/** Returns the rate at which `source` converts to `target`. */
export function deriveRate(source: Money, target: Money): DecimalString {
	return divideToRate(
		convertToDecimal(target.amount, target.currency),
		convertToDecimal(source.amount, source.currency)
	);
}
