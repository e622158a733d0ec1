/** An expense logged outside the app. InboxEntry.swift encodes the same fields. */
import * as z from 'zod';

import { currencySchema, datedRecordFields, idSchema, timeSchema } from '../records/fields';

export const inboxEntrySchema = z.object({
	// `id` becomes the transaction's id, so a repeated delivery adds nothing.
	...datedRecordFields,
	time: timeSchema,
	amount: z.int().min(1),
	currency: currencySchema,
	categoryId: idSchema,
});

export type InboxEntry = z.infer<typeof inboxEntrySchema>;
