/** The document form of the records in month files. An entity is a record in document form. */
import * as z from 'zod';

import type { Day } from '@/core/calendar';
import { convertToDecimal, negateAmount, type Currency, type Minor } from '@/core/money';
import { daySchema, idSchema } from '@/core/records/fields';
import {
	adjustmentSchema,
	dayRecordSchema,
	transactionSchema,
	walletMovementSchema,
	type Adjustment,
	type DayRecord,
	type MonthRecords,
	type Transaction,
	type WalletMovement,
} from '@/core/records/month';

import {
	acceptNull,
	amountSchema,
	decodeAmount,
	decodeAmounts,
	encodeAmounts,
	formatOccurredAt,
	occurredAtSchema,
	parseOccurredAt,
	signedAmountSchema,
} from './fields';

const transactionEntitySchema = transactionSchema.omit({ day: true, time: true }).extend({
	amount: amountSchema,
	amountMain: amountSchema,
	categoryId: acceptNull(idSchema),
	walletId: acceptNull(idSchema),
	recurringId: acceptNull(idSchema),
	occurredAt: occurredAtSchema,
	/** The time of day is unknown, and `occurredAt` states midnight. */
	allDay: z.literal(true).optional(),
});

export function encodeTransaction(transaction: Transaction, mainCurrency: Currency): object {
	const { day, time, ...fields } = transaction;
	return {
		...fields,
		amount: convertToDecimal(fields.amount, fields.currency),
		amountMain: convertToDecimal(fields.amountMain, mainCurrency),
		categoryId: fields.categoryId ?? null,
		walletId: fields.walletId ?? null,
		recurringId: fields.recurringId ?? null,
		occurredAt: formatOccurredAt(day, time),
		allDay: time === undefined ? true : undefined,
	};
}

export function decodeTransaction(json: unknown, mainCurrency: Currency): Transaction {
	const { occurredAt, allDay, ...fields } = transactionEntitySchema.parse(json);
	const { day, time } = parseOccurredAt(occurredAt);
	return {
		...fields,
		amount: decodeAmount(fields.amount, fields.currency),
		amountMain: decodeAmount(fields.amountMain, mainCurrency),
		day,
		time: allDay ? undefined : time,
	};
}

const dayRecordEntitySchema = dayRecordSchema
	.omit({ day: true, fund: true })
	.extend({ date: daySchema, fundFrozen: signedAmountSchema, pool: signedAmountSchema });

export function encodeDayRecord(record: DayRecord, mainCurrency: Currency): object {
	const { day, fund, ...fields } = encodeAmounts(record, ['fund', 'pool'], mainCurrency);
	return { date: day, fundFrozen: fund, ...fields };
}

export function decodeDayRecord(json: unknown, mainCurrency: Currency): DayRecord {
	const { date, fundFrozen, ...fields } = dayRecordEntitySchema.parse(json);
	return decodeAmounts(
		{ day: date, fund: fundFrozen, ...fields },
		['fund', 'pool'],
		mainCurrency
	);
}

const adjustmentEntitySchema = adjustmentSchema
	.omit({ day: true })
	.extend({ amountMain: signedAmountSchema, occurredAt: occurredAtSchema });

export function encodeAdjustment(adjustment: Adjustment, mainCurrency: Currency): object {
	const { day, ...fields } = encodeAmounts(adjustment, ['amountMain'], mainCurrency);
	return { ...fields, occurredAt: formatOccurredAt(day) };
}

export function decodeAdjustment(json: unknown, mainCurrency: Currency): Adjustment {
	const { occurredAt, ...fields } = adjustmentEntitySchema.parse(json);
	const { day } = parseOccurredAt(occurredAt);
	return decodeAmounts({ ...fields, day }, ['amountMain'], mainCurrency);
}

export type WalletCurrencies = {
	mainCurrency: Currency;
	getWalletCurrency(walletId: string): Currency;
};

const walletMovementEntitySchema = z.discriminatedUnion('type', [
	walletMovementSchema
		.omit({ day: true })
		.extend({ amount: amountSchema, costMain: amountSchema, occurredAt: occurredAtSchema }),
	z.object({ type: z.literal('spend') }),
]);

/** `received` is signed, so that a wallet's movements sum to its balance. */
export function encodeWalletMovement(
	movement: WalletMovement,
	{ mainCurrency, getWalletCurrency }: WalletCurrencies
): object {
	const { day, amount, ...fields } = encodeAmounts(movement, ['costMain'], mainCurrency);
	const currency = getWalletCurrency(fields.walletId);
	const received = fields.type === 'transferOut' ? negateAmount(amount) : amount;
	return {
		...fields,
		amount: convertToDecimal(amount, currency),
		sentMain: fields.type === 'transferIn' ? fields.costMain : null,
		received: convertToDecimal(received, currency),
		occurredAt: formatOccurredAt(day),
	};
}

/** The movement derived from a transaction paid from a wallet. It has the transaction's id. */
export function encodeWalletSpend(transaction: Transaction): object {
	const { id, walletId, kind, amount, currency, day, time } = transaction;
	return {
		id,
		walletId,
		type: 'spend',
		sentMain: null,
		received: convertToDecimal(kind === 'expense' ? negateAmount(amount) : amount, currency),
		occurredAt: formatOccurredAt(day, time),
	};
}

/** Returns `undefined` for a derived `spend` movement, which is restored with its transaction. */
export function decodeWalletMovement(
	json: unknown,
	{ mainCurrency, getWalletCurrency }: WalletCurrencies
): WalletMovement | undefined {
	const entity = walletMovementEntitySchema.parse(json);
	if (entity.type === 'spend') return undefined;
	const { occurredAt, ...fields } = entity;
	return {
		...fields,
		amount: decodeAmount(fields.amount, getWalletCurrency(fields.walletId)),
		costMain: decodeAmount(fields.costMain, mainCurrency),
		day: parseOccurredAt(occurredAt).day,
	};
}

const snapshotEntitySchema = z.object({
	date: daySchema,
	assetId: idSchema,
	valueMain: amountSchema,
});

export function encodeSnapshots(
	snapshots: MonthRecords['snapshots'],
	mainCurrency: Currency
): object[] {
	return Object.entries(snapshots).flatMap(([assetId, valueByDay]) =>
		Object.entries(valueByDay).map(([date, value]) => ({
			date,
			assetId,
			valueMain: convertToDecimal(value, mainCurrency),
		}))
	);
}

export function decodeSnapshot(
	json: unknown,
	mainCurrency: Currency
): { date: Day; assetId: string; valueMain: Minor } {
	return decodeAmounts(snapshotEntitySchema.parse(json), ['valueMain'], mainCurrency);
}
