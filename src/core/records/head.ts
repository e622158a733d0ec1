/** Everything that is not in a month file. The head is always in memory. */
import * as z from 'zod';

import {
	categorySchema,
	periodSchema,
	recurringItemSchema,
	settingsSchema,
	unratedPostingSchema,
} from './budget';
import {
	countSchema,
	currencySchema,
	datedRecordFields,
	daySchema,
	idSchema,
	monthSchema,
	signedMinorSchema,
} from './fields';
import { portfolioSchema, vaultSchema, walletSchema } from './holdings';
import { spreadSchema, transactionSchema } from './month';

/** What other months need to know about a month. Derived from its records by `summarizeMonth`. */
const monthSummarySchema = z.object({
	transactionCount: countSchema,
	hasSnapshots: z.literal(true).optional(),
	/** The month's net change by wallet id. */
	wallets: z
		.record(idSchema, z.object({ balance: signedMinorSchema, costMain: signedMinorSchema }))
		.optional(),
	spreads: z
		.array(
			transactionSchema
				.pick({ day: true, kind: true, amountMain: true })
				.extend({ spread: spreadSchema })
		)
		.optional(),
});

export const headSchema = z.object({
	settings: settingsSchema,
	/** The day to which postings, periods and funds have been advanced. */
	currentDay: daySchema,
	/** The last day on which the app was in the foreground. */
	lastOpenedDay: daySchema,
	/** `unfunded`: no income or balance yet. `open`: today's fund still follows corrections. */
	setupState: z.enum(['unfunded', 'open', 'complete']),
	/** The latest starting balance or correction. `id` is that of its adjustment. */
	statedBalance: z
		.object({
			...datedRecordFields,
			/** Absent when onboarding's prefilled share was accepted. */
			typedAmountMain: signedMinorSchema.optional(),
		})
		.optional(),
	/** Runs of 14 or more days on which the app was not opened, oldest first. */
	absences: z.array(z.object({ firstDay: daySchema, lastDay: daySchema })),
	/** Foreign currencies, most recently used first. */
	recentCurrencies: z.array(currencySchema),
	lastCategoryId: idSchema.optional(),
	categories: z.array(categorySchema),
	recurringItems: z.array(recurringItemSchema),
	unratedPostings: z.array(unratedPostingSchema),
	/** Contiguous, oldest first. */
	periods: z.array(periodSchema).min(1),
	wallets: z.array(walletSchema),
	vault: vaultSchema,
	portfolio: portfolioSchema,
	/** Has a key for every month that has records. */
	monthSummaries: z.record(monthSchema, monthSummarySchema),
});

export type MonthSummary = z.infer<typeof monthSummarySchema>;
export type Head = z.infer<typeof headSchema>;
