/** The result of reading a table. */
import type { Day } from '../calendar';
import type { Currency, DecimalString, Minor } from '../money';
import type { Spread, Transaction } from '../records/month';
import type { DecimalMark } from './amount-cell';
import type { DateOrder } from './date-cell';
import type { Direction } from './keywords';
import type { ColumnMapping, CsvRow } from './table';

export type StatementFormat = {
	dateOrder: DateOrder;
	decimalMark: DecimalMark;
	/** The direction of a positive amount that has no direction marker. */
	sign: Direction;
};

/** A part of the format that the file does not prove, with a row whose reading depends on it. */
export type Question = { topic: keyof StatementFormat; row: CsvRow; cellText: string };

export type StatementSettings = StatementFormat & {
	columns: ColumnMapping;
	/** The currency of rows that state none. */
	currency: Currency;
};

/** What the app's own export states beyond the columns that any file can have. */
export type ExportDetails = {
	id: string;
	conversion:
		| { mainCurrency: Currency; rateToMain: DecimalString; amountMain: Minor }
		| undefined;
	spread: Spread | undefined;
	/** The transaction was history only or paid from a wallet. */
	isOutsidePool: boolean;
};

export type StatementEntry = {
	row: CsvRow;
	day: Day;
	time: string | undefined;
	kind: Transaction['kind'];
	/** Positive. */
	amount: Minor;
	currency: Currency;
	note: string;
	categoryName: string;
	exportDetails: ExportDetails | undefined;
};

/** Each reason has a message under `skipReasons` in the `import` translations. */
export type SkipReason =
	| 'dateMissing'
	| 'dateInvalid'
	| 'dateOutOfRange'
	| 'amountMissing'
	| 'amountInvalid'
	| 'amountZero'
	| 'amountTooLarge'
	| 'currencyUnknown'
	| 'directionUnknown'
	| 'transfer'
	| 'unsettled'
	| 'balance';

export type SkippedRow = { row: CsvRow; reason: SkipReason };

export type Statement = {
	/** Where a question is open, its setting is a proposal. */
	settings: StatementSettings;
	questions: Question[];
	entries: StatementEntry[];
	skippedRows: SkippedRow[];
};

export type Totals = { currency: Currency; out: Minor; in: Minor };

/** Returns the money out and in for each currency, in order of first appearance. */
export function sumEntries(entries: readonly StatementEntry[]): Totals[] {
	const totalsByCurrency = new Map<Currency, Totals>();
	for (const { currency, kind, amount } of entries) {
		const totals = totalsByCurrency.get(currency) ?? { currency, out: 0, in: 0 };
		totals[kind === 'expense' ? 'out' : 'in'] += amount;
		totalsByCurrency.set(currency, totals);
	}
	return [...totalsByCurrency.values()];
}
