/** Field types that a document writes differently from the ledger. */
import * as z from 'zod';

import type { Day } from '@/core/calendar';
import {
	convertToDecimal,
	Decimal,
	getCurrencyDecimals,
	checkMinor,
	type Currency,
	type DecimalString,
	type Minor,
} from '@/core/money';

export const amountSchema = z.string().regex(/^\d{1,16}(\.\d{1,2})?$/);
export const signedAmountSchema = z.string().regex(/^-?\d{1,16}(\.\d{1,2})?$/);

/** Local wall-clock time without an offset, in whole minutes: `2027-06-01T08:30:00`. */
export const occurredAtSchema = z.iso.datetime({ local: true, precision: 0 }).endsWith(':00');

/** A document writes an absent data-model field as `null`, so that every field name appears. */
export function acceptNull<Value>(
	schema: z.ZodType<Value>
): z.ZodOptional<z.ZodType<Value | undefined>> {
	return schema
		.nullable()
		.transform((value) => value ?? undefined)
		.optional();
}

export function formatOccurredAt(day: Day, time: string = '00:00'): string {
	return `${day}T${time}:00`;
}

export function parseOccurredAt(occurredAt: string): { day: Day; time: string } {
	return { day: occurredAt.slice(0, 10), time: occurredAt.slice(11, 16) };
}

/** Never rounds: throws a `RangeError` when `amount` is too precise or too large for `currency`. */
export function decodeAmount(amount: DecimalString, currency: Currency): Minor {
	return checkMinor(new Decimal(amount).times(10 ** getCurrencyDecimals(currency)).toNumber());
}

/** `Source` with the type of each field in `Keys` replaced by `Value`. Optional fields stay so. */
type WithFieldType<Source, Keys extends keyof Source, Value> = {
	[Key in keyof Source]: Key extends Keys ? Value : Source[Key];
};

function mapFields<Keys extends string, From, To, Source extends Partial<Record<Keys, From>>>(
	source: Source,
	keys: readonly Keys[],
	convert: (value: From) => To
): WithFieldType<Source, Keys, To> {
	const result: Record<string, unknown> = { ...source };
	for (const key of keys) {
		const value: From | undefined = source[key];
		if (value !== undefined) result[key] = convert(value);
	}
	return result as WithFieldType<Source, Keys, To>;
}

/** Converts the fields in `keys` from minor units to decimals: 1250 EUR becomes `12.50`. */
export function encodeAmounts<Keys extends string, Source extends Partial<Record<Keys, Minor>>>(
	record: Source,
	keys: readonly Keys[],
	currency: Currency
): WithFieldType<Source, Keys, DecimalString> {
	return mapFields(record, keys, (amount: Minor) => convertToDecimal(amount, currency));
}

export function decodeAmounts<
	Keys extends string,
	Source extends Partial<Record<Keys, DecimalString>>,
>(entity: Source, keys: readonly Keys[], currency: Currency): WithFieldType<Source, Keys, Minor> {
	return mapFields(entity, keys, (amount: DecimalString) => decodeAmount(amount, currency));
}
