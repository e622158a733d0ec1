/** Money held outside the budget: wallets, the vault and assets. Balances are derived. */
import * as z from 'zod';

import {
	currencySchema,
	datedRecordFields,
	daySchema,
	decimalSchema,
	idSchema,
	minorSchema,
	monthSchema,
	nameSchema,
	noteSchema,
	timestampSchema,
} from './fields';

export const walletSchema = z.object({
	id: idSchema,
	name: nameSchema,
	currency: currencySchema,
	archived: z.boolean(),
});

export const vaultMovementSchema = z.object({
	...datedRecordFields,
	type: z.enum(['opening', 'deposit', 'withdraw']),
	amountVault: minorSchema,
	amountMain: minorSchema,
	/** Vault currency per unit of main currency. */
	rate: decimalSchema,
	note: noteSchema,
	/** Present when closing that period made the movement, which then charges no pool. */
	closedPeriodId: monthSchema.optional(),
});

export const vaultSchema = z.object({
	currency: currencySchema,
	goal: z
		.object({
			amount: minorSchema,
			targetDate: daySchema.optional(),
			setOnDay: daySchema,
			setAt: timestampSchema,
		})
		.optional(),
	/** In insertion order. */
	movements: z.array(vaultMovementSchema),
});

export const assetSchema = z.object({
	id: idSchema,
	type: z.enum(['cash', 'stock', 'crypto']),
	name: nameSchema,
	symbol: z.string().max(32).optional(),
	quantity: decimalSchema.optional(),
	/** The holding's total, in `currency`. */
	manualValue: minorSchema.optional(),
	currency: currencySchema,
	includeInRunway: z.boolean(),
	/** The last good price. */
	lastQuote: z
		.object({
			price: decimalSchema,
			currency: currencySchema,
			asOf: timestampSchema,
			source: z.string().max(80),
		})
		.optional(),
	archivedOnDay: daySchema.optional(),
});

export const portfolioSchema = z.object({
	assets: z.array(assetSchema),
	/** Absent while the portfolio follows the main currency. */
	displayCurrency: currencySchema.optional(),
	/** Automatic rows (a wallet id or `vault`) that are switched off. */
	excludedFromNetWorth: z.array(idSchema),
	excludedFromRunway: z.array(idSchema),
});

export type Wallet = z.infer<typeof walletSchema>;
export type VaultMovement = z.infer<typeof vaultMovementSchema>;
export type Vault = z.infer<typeof vaultSchema>;
export type Asset = z.infer<typeof assetSchema>;
export type Portfolio = z.infer<typeof portfolioSchema>;
