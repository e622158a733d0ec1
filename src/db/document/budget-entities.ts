/** The document form of the records that define the budget. Decoding ignores the derived fields. */
import * as z from 'zod';

import { getPeriodOfDay } from '@/core/budget/periods';
import type { Currency } from '@/core/money';
import {
	categorySchema,
	periodSchema,
	periodTotalsSchema,
	recurringItemSchema,
	unratedPostingSchema,
	type Category,
	type Period,
	type RecurringItem,
	type UnratedPosting,
} from '@/core/records/budget';
import { idSchema, nameSchema, timestampSchema } from '@/core/records/fields';
import { headSchema, type Head } from '@/core/records/head';

import type { DocumentContext } from './document-context';
import {
	acceptNull,
	amountSchema,
	decodeAmounts,
	encodeAmounts,
	signedAmountSchema,
} from './fields';

const categoryEntitySchema = categorySchema.extend({
	name: nameSchema,
	lastUsedAt: acceptNull(timestampSchema),
	/** `name` is the translation of a ready-made category that was never renamed. */
	followsLanguage: z.boolean(),
});

export function encodeCategory(category: Category, context: DocumentContext): object {
	const { name, preset, lastUsedAt = null } = category;
	return name === undefined && preset
		? { ...category, lastUsedAt, name: context.getPresetName(preset), followsLanguage: true }
		: { ...category, lastUsedAt, followsLanguage: false };
}

export function decodeCategory(json: unknown): Category {
	const { followsLanguage, name, ...fields } = categoryEntitySchema.parse(json);
	return followsLanguage && fields.preset ? fields : { ...fields, name };
}

const recurringEntitySchema = recurringItemSchema.extend({
	amount: amountSchema,
	categoryId: acceptNull(idSchema),
	reserve: recurringItemSchema.shape.reserve
		.unwrap()
		.extend({ amountMain: signedAmountSchema })
		.optional(),
});

export function encodeRecurringItem(item: RecurringItem, head: Head): object {
	const { lastPostedDay, reserve } = item;
	return {
		...encodeAmounts(item, ['amount'], item.currency),
		categoryId: item.categoryId ?? null,
		reserve: reserve && encodeAmounts(reserve, ['amountMain'], head.settings.mainCurrency),
		lastAppliedPeriod: lastPostedDay ? getPeriodOfDay(head, lastPostedDay).id : null,
	};
}

export function decodeRecurringItem(json: unknown, mainCurrency: Currency): RecurringItem {
	const { reserve, ...item } = recurringEntitySchema.parse(json);
	return {
		...decodeAmounts(item, ['amount'], item.currency),
		reserve: reserve && decodeAmounts(reserve, ['amountMain'], mainCurrency),
	};
}

const unratedPostingEntitySchema = unratedPostingSchema.extend({ amount: amountSchema });

export function encodeUnratedPosting(posting: UnratedPosting): object {
	return encodeAmounts(posting, ['amount'], posting.currency);
}

export function decodeUnratedPosting(json: unknown): UnratedPosting {
	const posting = unratedPostingEntitySchema.parse(json);
	return decodeAmounts(posting, ['amount'], posting.currency);
}

const PERIOD_AMOUNT_KEYS = ['reservedMain', 'releasedMain'] as const;
const PLAN_AMOUNT_KEYS = ['fund', 'income', 'fixed', 'adjustments'] as const;
const TOTALS_AMOUNT_KEYS = [
	'income',
	'adjustments',
	'corrections',
	'fixed',
	'savedToVault',
	'spent',
	'leftover',
] as const;

const periodEntitySchema = periodSchema.extend({
	reservedMain: signedAmountSchema.optional(),
	releasedMain: signedAmountSchema.optional(),
	plan: periodSchema.shape.plan
		.unwrap()
		.extend({
			fund: signedAmountSchema,
			income: signedAmountSchema,
			fixed: signedAmountSchema,
			adjustments: signedAmountSchema.optional(),
		})
		.optional(),
	totals: periodTotalsSchema
		.extend({
			income: signedAmountSchema,
			adjustments: signedAmountSchema,
			corrections: signedAmountSchema.optional(),
			fixed: signedAmountSchema,
			savedToVault: signedAmountSchema,
			spent: signedAmountSchema,
			leftover: signedAmountSchema,
		})
		.optional(),
});

export function encodePeriod({ plan, totals, ...period }: Period, mainCurrency: Currency): object {
	return {
		...encodeAmounts(period, PERIOD_AMOUNT_KEYS, mainCurrency),
		plan: plan && encodeAmounts(plan, PLAN_AMOUNT_KEYS, mainCurrency),
		totals: totals && encodeAmounts(totals, TOTALS_AMOUNT_KEYS, mainCurrency),
	};
}

export function decodePeriod(json: unknown, mainCurrency: Currency): Period {
	const { plan, totals, ...period } = periodEntitySchema.parse(json);
	return {
		...decodeAmounts(period, PERIOD_AMOUNT_KEYS, mainCurrency),
		plan: plan && decodeAmounts(plan, PLAN_AMOUNT_KEYS, mainCurrency),
		totals: totals && decodeAmounts(totals, TOTALS_AMOUNT_KEYS, mainCurrency),
	};
}

/** The fields of the head that belong to no entity. */
const budgetStateSchema = headSchema.omit({
	settings: true,
	categories: true,
	recurringItems: true,
	unratedPostings: true,
	periods: true,
	wallets: true,
	vault: true,
	portfolio: true,
	monthSummaries: true,
});

const budgetStateEntitySchema = budgetStateSchema.extend({
	statedBalance: headSchema.shape.statedBalance
		.unwrap()
		.extend({ typedAmountMain: signedAmountSchema.optional() })
		.optional(),
});

export function encodeBudgetState(head: Head): object {
	const { statedBalance, ...state } = budgetStateSchema.parse(head);
	const { mainCurrency } = head.settings;
	return {
		...state,
		statedBalance:
			statedBalance && encodeAmounts(statedBalance, ['typedAmountMain'], mainCurrency),
	};
}

export function decodeBudgetState(
	json: unknown,
	mainCurrency: Currency
): z.infer<typeof budgetStateSchema> {
	const { statedBalance, ...state } = budgetStateEntitySchema.parse(json);
	return {
		...state,
		statedBalance:
			statedBalance && decodeAmounts(statedBalance, ['typedAmountMain'], mainCurrency),
	};
}
