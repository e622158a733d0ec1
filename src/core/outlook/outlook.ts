/**
 * The document that the app publishes for widgets, Siri and the watch: today's figures and those of
 * the coming days if nothing else is logged. Outlook.swift decodes the same fields.
 */
import * as z from 'zod';

import {
	countSchema,
	currencySchema,
	daySchema,
	idSchema,
	minorSchema,
	signedMinorSchema,
	timeSchema,
} from '../records/fields';

/** A surface ignores an outlook of any other version. */
export const OUTLOOK_VERSION = 1;

const outlookDaySchema = z.object({
	day: daySchema,
	periodFirstDay: daySchema,
	fund: signedMinorSchema,
	/** The pool at the day's midnight. */
	pool: signedMinorSchema,
	/** Includes the day itself. */
	daysLeft: z.int().min(1),
	spent: signedMinorSchema,
});

const outlookCategorySchema = z.object({
	id: idSchema,
	name: z.string(),
	/** An SF Symbols name. */
	symbol: z.string(),
});

/** Text in the app's language. Surfaces replace the `{placeholders}`. */
const outlookLabelsSchema = z.object({
	leftToday: z.string(),
	nearLimit: z.string(),
	overToday: z.string(),
	/** `{spent}`, `{fund}` */
	spentOfFund: z.string(),
	/** `{amount}` */
	tomorrow: z.string(),
	/** `{amount}` */
	leftSentence: z.string(),
	/** `{amount}` */
	overSentence: z.string(),
	/** `{amount}`, `{category}` */
	loggedSentence: z.string(),
	amountRefused: z.string(),
	saveFailed: z.string(),
	logExpense: z.string(),
	next: z.string(),
	deleteDigit: z.string(),
	waitingForPhone: z.string(),
	lockedTitle: z.string(),
	lockedMessage: z.string(),
	staleTitle: z.string(),
	staleMessage: z.string(),
	morningTitle: z.string(),
});

export const outlookSchema = z.object({
	version: z.literal(OUTLOOK_VERSION),
	/** The BCP 47 tag with which the app formats amounts. */
	locale: z.string(),
	currency: currencySchema,
	currencyDecimals: countSchema,
	maxEntryAmount: minorSchema,
	/** A day is near its limit when at most this percentage of its fund remains. */
	nearPercent: countSchema,
	/** The local time of the notifications with the identifier `morning-YYYY-MM-DD`. */
	morningTime: timeSchema,
	/** Consecutive days. The first is the day of publication, whose fund is frozen. */
	days: z.array(outlookDaySchema).min(1),
	/** The active categories, most recently used first. */
	categories: z.array(outlookCategorySchema),
	labels: outlookLabelsSchema,
	/** The day on which the widget trial ends. Absent with premium and for a legacy install. */
	widgetsLockedFromDay: daySchema.optional(),
});

export type OutlookDay = z.infer<typeof outlookDaySchema>;
export type OutlookCategory = z.infer<typeof outlookCategorySchema>;
export type OutlookLabels = z.infer<typeof outlookLabelsSchema>;
export type Outlook = z.infer<typeof outlookSchema>;
