/** The undated records that define the budget. */
import * as z from 'zod';

import {
	countSchema,
	currencySchema,
	dayOfMonthSchema,
	daySchema,
	decimalSchema,
	idSchema,
	MAX_NAME_LENGTH,
	minorSchema,
	monthSchema,
	nameSchema,
	signedMinorSchema,
	timeSchema,
	timestampSchema,
} from './fields';

export const CATEGORY_PRESETS = [
	'groceries',
	'transport',
	'coffee',
	'eatingOut',
	'shopping',
	'leisure',
	'health',
	'other',
] as const;

export const FREQUENCIES = ['weekly', 'fortnightly', 'monthly', 'quarterly', 'yearly'] as const;

export const settingsSchema = z.object({
	mainCurrency: currencySchema,
	/** Periods start on this day, or on the 28th when it is later. */
	payDay: dayOfMonthSchema,
	firstInstallVersion: z.string().max(32),
	/** The day of onboarding. */
	installDate: daySchema,
});

export const categorySchema = z.object({
	id: idSchema,
	preset: z.enum(CATEGORY_PRESETS).optional(),
	/** Absent on a preset that was never renamed, which follows the app's language. */
	name: nameSchema.optional(),
	/** A lucide icon name. */
	icon: z.string().max(40),
	archived: z.boolean(),
	lastUsedAt: timestampSchema.optional(),
});

const recurringAmountFields = {
	id: idSchema,
	kind: z.enum(['expense', 'income']),
	name: nameSchema,
	amount: minorSchema,
	currency: currencySchema,
	categoryId: idSchema.optional(),
};

export const recurringItemSchema = z.object({
	...recurringAmountFields,
	/** The last known rate. Absent while none is known. */
	rateToMain: decimalSchema.optional(),
	frequency: z.enum(FREQUENCIES),
	/** Ignored by weekly and fortnightly items. */
	dayOfMonth: dayOfMonthSchema,
	active: z.boolean(),
	/** Onboarding's one line for all bills, until it is renamed. */
	isCombined: z.literal(true).optional(),
	/** The first due date that has not been posted. */
	nextDueDay: daySchema,
	lastPostedDay: daySchema.optional(),
	/** What ended periods have set aside for a quarterly or yearly bill. */
	reserve: z.object({ amountMain: signedMinorSchema, periodCount: countSchema }).optional(),
});

/** A due date that passed while its item had no rate, or an inbox entry that has none. */
export const unratedPostingSchema = z.object({
	...recurringAmountFields,
	/** An inbox entry has an empty `name`, a `time` and no `recurringId`. */
	name: z.string().max(MAX_NAME_LENGTH),
	recurringId: idSchema.optional(),
	day: daySchema,
	time: timeSchema.optional(),
});

/** `leftover = income + adjustments − fixed − savedToVault − spent`. */
export const periodTotalsSchema = z.object({
	income: signedMinorSchema,
	adjustments: signedMinorSchema,
	/** The part of `adjustments` that corrected a balance or the leftover. Absent when zero. */
	corrections: signedMinorSchema.optional(),
	fixed: signedMinorSchema,
	savedToVault: signedMinorSchema,
	spent: signedMinorSchema,
	leftover: signedMinorSchema,
	underDayCount: countSchema,
	overDayCount: countSchema,
	notLoggedDayCount: countSchema,
});

export const periodSchema = z.object({
	/** The month in which the period starts. */
	id: monthSchema,
	firstDay: daySchema,
	lastDay: daySchema,
	state: z.enum(['open', 'closed']),
	/** The period's first fund, with the sums that it was built on. */
	plan: z
		.object({
			day: daySchema,
			fund: signedMinorSchema,
			income: signedMinorSchema,
			fixed: signedMinorSchema,
			/** Absent when zero. */
			adjustments: signedMinorSchema.optional(),
		})
		.optional(),
	/** Shares set aside for later bills. Fixed when the period ends, derived until then. */
	reservedMain: signedMinorSchema.optional(),
	/** Earlier periods' shares that returned here when their bill posted, paused or was deleted. */
	releasedMain: signedMinorSchema.optional(),
	/** Present once the period has ended, so that History reads no month file. */
	totals: periodTotalsSchema.optional(),
	leftoverDestination: z.enum(['vault', 'carry', 'none']).optional(),
});

export type CategoryPreset = (typeof CATEGORY_PRESETS)[number];
export type Category = z.infer<typeof categorySchema>;
export type Frequency = (typeof FREQUENCIES)[number];
export type RecurringItem = z.infer<typeof recurringItemSchema>;
export type UnratedPosting = z.infer<typeof unratedPostingSchema>;
export type PeriodTotals = z.infer<typeof periodTotalsSchema>;
export type Period = z.infer<typeof periodSchema>;
