/** A value rounds once: 10 shares at 200 USD, at 1.08 USD per EUR, are 1851.85 EUR. */
import type { RatesResponse } from '../market/contract';
import { getExchangeRate } from '../market/exchange-rates';
import {
	convertToDecimal,
	convertToMinor,
	Decimal,
	type Currency,
	type DecimalString,
	type Minor,
	type Money,
} from '../money';
import type { Asset } from '../records/holdings';

/** Keeps the sum of many holdings within a safe integer of minor units. */
const MAX_MAJOR_UNITS = 1e12;

/** An unrounded value. */
export type ExactValue = { majorUnits: DecimalString; currency: Currency };

export function createExactValue({ amount, currency }: Money): ExactValue {
	return { majorUnits: convertToDecimal(amount, currency), currency };
}

/** Uses the last good price, or else the manual value. `undefined` if the asset has neither. */
export function getAssetValue(
	asset: Pick<Asset, 'lastQuote' | 'quantity' | 'manualValue' | 'currency'>
): ExactValue | undefined {
	const { lastQuote, quantity, manualValue, currency } = asset;
	if (lastQuote && quantity) {
		const majorUnits = new Decimal(lastQuote.price).times(quantity).toFixed();
		return { majorUnits, currency: lastQuote.currency };
	}
	return manualValue === undefined
		? undefined
		: createExactValue({ amount: manualValue, currency });
}

/** Returns `undefined` if the result exceeds `MAX_MAJOR_UNITS`. */
export function convertValueAtRate(
	value: ExactValue,
	targetCurrency: Currency,
	rate: DecimalString
): Minor | undefined {
	const majorUnits = new Decimal(value.majorUnits).times(rate);
	return majorUnits.gt(MAX_MAJOR_UNITS) ? undefined : convertToMinor(majorUnits, targetCurrency);
}

/** Returns `undefined` if `rates` lacks the rate or the result exceeds `MAX_MAJOR_UNITS`. */
export function convertValue(
	value: ExactValue,
	targetCurrency: Currency,
	rates: RatesResponse | undefined
): Minor | undefined {
	const rate = getExchangeRate(rates, value.currency, targetCurrency);
	return rate === undefined ? undefined : convertValueAtRate(value, targetCurrency, rate);
}

/** Rounds `value` in its own currency. `undefined` if it exceeds `MAX_MAJOR_UNITS`. */
export function roundValue(value: ExactValue): Money | undefined {
	const amount = convertValue(value, value.currency, undefined);
	return amount === undefined ? undefined : { amount, currency: value.currency };
}
