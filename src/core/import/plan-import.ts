/** What importing a statement would do: which rows are new, already recorded or history only. */
import { isDayClosed } from '../budget/periods';
import { isHistoryOnlyDay } from '../budget/stated-balance';
import {
	addDays,
	getEarlierDay,
	getLaterDay,
	isDayInRange,
	type Day,
	type DayRange,
} from '../calendar';
import { mapInChunks, scaleProgress, type ProgressReporter } from '../csv/progress';
import type { SkippedRow, Statement, StatementEntry } from '../csv/statement';
import { getEntryDayRange } from '../input/dates';
import type { Ledger } from '../ledger/ledger';
import type { Head } from '../records/head';
import { listMatchCandidates, type MatchCandidate } from './match-candidates';
import { matchEntries } from './match-entries';

export type ImportRow = {
	entry: StatementEntry;
	/** A row with a match starts unselected. */
	match: MatchCandidate | undefined;
	isHistoryOnly: boolean;
};

export type ImportPlan = { rows: ImportRow[]; skippedRows: SkippedRow[] };

/** An entry whose date was moved further than this beyond the file's dates is not matched. */
const SEARCH_MARGIN_DAYS = 45;

/** Returns the days whose records `planImport` reads. */
export function getSearchRange(head: Head, { entries }: Statement): DayRange {
	const days = entries.length > 0 ? entries.map(({ day }) => day) : [head.currentDay];
	return {
		firstDay: addDays(days.reduce(getEarlierDay), -SEARCH_MARGIN_DAYS),
		lastDay: addDays(days.reduce(getLaterDay), SEARCH_MARGIN_DAYS),
	};
}

/** True before set-up, before the latest stated balance and within a closed period. */
function isSettledDay(head: Head, day: Day): boolean {
	return isHistoryOnlyDay(head, day) || isDayClosed(head, day);
}

export async function planImport(
	ledger: Ledger,
	statement: Statement,
	reportProgress: ProgressReporter
): Promise<ImportPlan> {
	const { head } = ledger;
	const allowedRange = getEntryDayRange(head.currentDay);
	const entries = statement.entries.filter(({ day }) => isDayInRange(day, allowedRange));
	const outOfRangeRows = statement.entries
		.filter(({ day }) => !isDayInRange(day, allowedRange))
		.map(({ row }): SkippedRow => ({ row, reason: 'dateOutOfRange' }));

	const candidates = await listMatchCandidates(
		ledger,
		getSearchRange(head, statement),
		scaleProgress(reportProgress, 0, 0.1)
	);
	const matches = await matchEntries(
		entries,
		candidates,
		head.settings.mainCurrency,
		scaleProgress(reportProgress, 0.1, 0.9)
	);
	const rows = await mapInChunks(entries, scaleProgress(reportProgress, 0.9, 1), (entry) => ({
		entry,
		match: matches.get(entry),
		isHistoryOnly: entry.exportDetails?.isOutsidePool === true || isSettledDay(head, entry.day),
	}));
	return { rows, skippedRows: statement.skippedRows.concat(outOfRangeRows) };
}

/** `toggledRows` are the rows whose proposed selection the user has reversed. */
export function isRowSelected(row: ImportRow, toggledRows: ReadonlySet<ImportRow>): boolean {
	const isProposed = row.match === undefined;
	return toggledRows.has(row) ? !isProposed : isProposed;
}
