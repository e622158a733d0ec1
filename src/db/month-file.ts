import type { Month } from '@/core/calendar';
import type { MonthRecords } from '@/core/records/month';
import type { FileStorage } from '@/services/files/file-storage';

import type { HeadFile, MonthFileReference } from './head-file';
import { parseJson } from './json';

export type LoadedMonths = { months: Record<Month, MonthRecords>; damagedMonths: Month[] };

/**
 * Returns `undefined` for a missing, truncated or zero-filled file. The records were validated
 * when they were committed, so the schema, which costs several times the parse, is not run again.
 */
async function readMonthFile(
	files: FileStorage,
	{ name, length }: MonthFileReference
): Promise<MonthRecords | undefined> {
	const text = await files.readFile(name);
	if (text?.length !== length) return undefined;
	return parseJson(text) as MonthRecords | undefined;
}

/** Ignores a month that has no records. Rejects on a read error, which is not damage. */
export async function readMonthFiles(
	files: FileStorage,
	{ head, monthFiles }: HeadFile,
	requestedMonths: readonly Month[]
): Promise<LoadedMonths> {
	const months: Record<Month, MonthRecords> = {};
	await Promise.all(
		requestedMonths.map(async (month) => {
			const reference = monthFiles[month];
			const records = reference && (await readMonthFile(files, reference));
			if (records) months[month] = records;
		})
	);
	const damagedMonths = requestedMonths.filter(
		(month) => head.monthSummaries[month] && !months[month]
	);
	return { months, damagedMonths };
}
