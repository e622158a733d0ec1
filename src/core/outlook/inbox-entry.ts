/** An expense logged outside the app. InboxEntry.swift encodes the same fields. */
import * as z from 'zod';

import { MAX_TYPED_AMOUNT } from '../input/amount';
import { convertToMinor, type Currency, type Minor } from '../money';
import { currencySchema, datedRecordFields, idSchema, timeSchema } from '../records/fields';

export function getMaxEntryAmount(currency: Currency): Minor {
	return convertToMinor(MAX_TYPED_AMOUNT, currency);
}

export const inboxEntrySchema = z
	.object({
		// `id` becomes the transaction's id, so a repeated delivery adds nothing.
		...datedRecordFields,
		time: timeSchema,
		amount: z.int().min(1),
		currency: currencySchema,
		categoryId: idSchema,
	})
	.refine(({ amount, currency }) => amount <= getMaxEntryAmount(currency));

export type InboxEntry = z.infer<typeof inboxEntrySchema>;

/** Returns `undefined` if `json` is not a valid entry. */
export function parseInboxEntry(json: string): InboxEntry | undefined {
	try {
		return inboxEntrySchema.parse(JSON.parse(json));
	} catch {
		return undefined;
	}
}
