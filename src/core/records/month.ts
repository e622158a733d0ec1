/** The dated records of one calendar month, stored as one file. */
import * as z from 'zod';

import {
	currencySchema,
	datedRecordFields,
	daySchema,
	decimalSchema,
	idSchema,
	minorSchema,
	noteSchema,
	signedMinorSchema,
	timeSchema,
} from './fields';

const MIN_SPREAD_PERIODS = 2;
export const MAX_SPREAD_PERIODS = 24;

export const spreadSchema = z.object({
	periodCount: z.int().min(MIN_SPREAD_PERIODS).max(MAX_SPREAD_PERIODS),
	startsNextPeriod: z.boolean(),
});

export const transactionSchema = z.object({
	...datedRecordFields,
	kind: z.enum(['expense', 'income', 'refund']),
	amount: minorSchema,
	currency: currencySchema,
	rateToMain: decimalSchema,
	/** Frozen at entry. For a wallet transaction this is its share of the cost basis. */
	amountMain: minorSchema,
	note: noteSchema,
	/** Absent for postings and for imported rows that state no time. */
	time: timeSchema.optional(),
	categoryId: idSchema.optional(),
	walletId: idSchema.optional(),
	/** Present on a posting. The recurring item may have been deleted since. */
	recurringId: idSchema.optional(),
	spread: spreadSchema.optional(),
	/** Listed and searchable, but outside the pool: a stated balance already includes it. */
	historyOnly: z.literal(true).optional(),
	/** Identifies the source row of an import, so that a repeated import adds nothing. */
	importKey: z.string().max(64).optional(),
});

/** The figures frozen at the day's midnight. Spending and status are derived. */
export const dayRecordSchema = z.object({
	day: daySchema,
	fund: signedMinorSchema,
	pool: signedMinorSchema,
	daysLeft: z.int().min(1),
});

export const adjustmentSchema = z.object({
	...datedRecordFields,
	reason: z.enum(['startingBalance', 'correction', 'carriedLeftover']),
	amountMain: signedMinorSchema,
});

/** Wallet spending is not repeated here: it is a transaction with a `walletId`. */
export const walletMovementSchema = z.object({
	...datedRecordFields,
	walletId: idSchema,
	type: z.enum(['transferIn', 'extra', 'transferOut']),
	/** In the wallet's currency. */
	amount: minorSchema,
	costMain: minorSchema,
	/** A transfer from or to the budget counts as an adjustment of the pool. */
	affectsBudget: z.boolean(),
	note: noteSchema,
});

export const monthRecordsSchema = z.object({
	/** In insertion order. */
	transactions: z.array(transactionSchema),
	/** In date order. */
	dayRecords: z.array(dayRecordSchema),
	adjustments: z.array(adjustmentSchema),
	walletMovements: z.array(walletMovementSchema),
	/** Main-currency value by holding id (an asset id, a wallet id or `vault`), then by day. */
	snapshots: z.record(idSchema, z.record(daySchema, minorSchema)),
});

export type Spread = z.infer<typeof spreadSchema>;
export type Transaction = z.infer<typeof transactionSchema>;
export type DayRecord = z.infer<typeof dayRecordSchema>;
export type Adjustment = z.infer<typeof adjustmentSchema>;
export type WalletMovement = z.infer<typeof walletMovementSchema>;
export type MonthRecords = z.infer<typeof monthRecordsSchema>;
