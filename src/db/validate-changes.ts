import type { Ledger } from '@/core/ledger/ledger';
import { headSchema } from '@/core/records/head';
import { monthRecordsSchema } from '@/core/records/month';

import { createTimeSlicer } from './time-slicer';

const headChangesSchema = headSchema.partial();
const monthChangesSchema = monthRecordsSchema.partial();

/** Returns the fields of `next` whose identity differs from that in `previous`. */
export function pickChangedFields<Value>(
	previous: Readonly<Record<string, Value>> | undefined,
	next: Readonly<Record<string, Value>>
): Record<string, Value> {
	return Object.fromEntries(
		Object.entries(next).filter(([key, value]) => value !== previous?.[key])
	);
}

/**
 * Rejects with a `ZodError` when a changed record violates its schema. Saving such a record would
 * produce a head that does not open or a backup that does not restore.
 */
export async function validateChanges(previous: Ledger | undefined, next: Ledger): Promise<void> {
	headChangesSchema.parse({
		...pickChangedFields<unknown>(previous?.head, next.head),
		monthSummaries: pickChangedFields(previous?.head.monthSummaries, next.head.monthSummaries),
	});

	const yieldIfDue = createTimeSlicer();
	for (const [month, records] of Object.entries(
		pickChangedFields(previous?.months, next.months)
	)) {
		await yieldIfDue();
		const previousRecords = previous?.months[month];
		monthChangesSchema.parse({
			...pickChangedFields<unknown>(previousRecords, records),
			transactions: records.transactions.filter(
				(transaction, index) => transaction !== previousRecords?.transactions[index]
			),
		});
	}
}
