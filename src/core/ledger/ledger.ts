/**
 * The immutable in-memory view of the records: the head and the months loaded so far.
 * Reading a stored month that is not loaded throws, so a figure is never built on partial data.
 * The store catches that error, loads the months and runs the function again.
 */
import { listMonths, type DayRange, type LocalTime, type Month } from '../calendar';
import type { Head } from '../records/head';
import type { MonthRecords } from '../records/month';
import { RuleError } from '../rule-error';
import { summarizeMonth } from './month-summary';

export type Ledger = {
	readonly head: Head;
	readonly months: Readonly<Record<Month, MonthRecords>>;
	/** Months whose file is damaged. They read as empty and refuse changes. */
	readonly damagedMonths?: readonly Month[];
};

/** The impure inputs of a change, read once by the store. */
export type ChangeContext = LocalTime & { createId: () => string };

/** Must be pure: the store runs it again after loading missing months. */
export type LedgerChange = (ledger: Ledger, context: ChangeContext) => Ledger;

export class MonthsNotLoadedError extends Error {
	readonly months: Month[];

	constructor(months: Month[]) {
		super(`Months are not loaded: ${months.join(', ')}`);
		this.months = months;
	}
}

export const EMPTY_MONTH: MonthRecords = {
	transactions: [],
	dayRecords: [],
	adjustments: [],
	walletMovements: [],
	snapshots: {},
};

/** Returns every month that has records, oldest first. */
export function listStoredMonths(head: Head): Month[] {
	return Object.keys(head.monthSummaries).sort();
}

/** Oldest first. */
export function listMonthsWithTransactions(head: Head): Month[] {
	return listStoredMonths(head).filter((month) => head.monthSummaries[month]?.transactionCount);
}

export function isMonthDamaged(ledger: Ledger, month: Month): boolean {
	return ledger.damagedMonths?.includes(month) ?? false;
}

/** Call before a loop over months, so that the missing ones load in one batch. */
export function requireMonths(ledger: Ledger, months: readonly Month[]): void {
	const missingMonths = months.filter(
		(month) =>
			!ledger.months[month] &&
			ledger.head.monthSummaries[month] &&
			!isMonthDamaged(ledger, month)
	);
	if (missingMonths.length > 0) throw new MonthsNotLoadedError(missingMonths);
}

export function getMonthRecords(ledger: Ledger, month: Month): MonthRecords {
	requireMonths(ledger, [month]);
	return ledger.months[month] ?? EMPTY_MONTH;
}

type DatedCollection = Exclude<keyof MonthRecords, 'snapshots'>;

/** Returns the records of `collection` dated within `range`, month by month in stored order. */
export function listRecords<Collection extends DatedCollection>(
	ledger: Ledger,
	collection: Collection,
	range: DayRange
): MonthRecords[Collection][number][] {
	const months = listMonths(range);
	requireMonths(ledger, months);
	const records: MonthRecords[Collection][number][] = [];
	for (const month of months) {
		for (const record of getMonthRecords(ledger, month)[collection]) {
			if (record.day >= range.firstDay && record.day <= range.lastDay) records.push(record);
		}
	}
	return records;
}

export function updateHead(ledger: Ledger, changes: Partial<Head>): Ledger {
	return { ...ledger, head: { ...ledger.head, ...changes } };
}

/** The only way to change a month: it keeps the month's summary in the head up to date. */
export function updateMonth(
	ledger: Ledger,
	month: Month,
	getChanges: (records: MonthRecords) => Partial<MonthRecords>
): Ledger {
	if (isMonthDamaged(ledger, month)) throw new RuleError('monthDamaged');
	const previous = getMonthRecords(ledger, month);
	const records = { ...previous, ...getChanges(previous) };
	const monthSummaries = { ...ledger.head.monthSummaries, [month]: summarizeMonth(records) };
	return {
		...ledger,
		head: { ...ledger.head, monthSummaries },
		months: { ...ledger.months, [month]: records },
	};
}
