/** A table gives foreign units per base unit: at 1.08 USD per EUR, 1 USD is 0.925926 EUR. */
import { Decimal, divideToRate, type Currency, type DecimalString } from '../money';
import type { RatesResponse } from './contract';

const ENTRY_RATE_SIGNIFICANT_DIGITS = 6;

function getUnitsPerBase(table: RatesResponse | undefined, currency: Currency): number | undefined {
	return currency === table?.base ? 1 : table?.rates[currency];
}

/** Returns units of `target` per unit of `source`, or `undefined` if the table lacks either. */
export function getExchangeRate(
	table: RatesResponse | undefined,
	source: Currency,
	target: Currency
): DecimalString | undefined {
	if (source === target) return '1';
	const sourceUnits = getUnitsPerBase(table, source);
	const targetUnits = getUnitsPerBase(table, target);
	return sourceUnits && targetUnits ? divideToRate(targetUnits, sourceUnits) : undefined;
}

export function roundRate(rate: DecimalString): DecimalString {
	return new Decimal(rate).prec(ENTRY_RATE_SIGNIFICANT_DIGITS).toFixed();
}

/** Returns the rate as a form shows it, so that an entry freezes exactly what the user saw. */
export function getEntryRate(
	table: RatesResponse | undefined,
	source: Currency,
	target: Currency
): DecimalString | undefined {
	const rate = getExchangeRate(table, source, target);
	return rate === undefined ? undefined : roundRate(rate);
}
