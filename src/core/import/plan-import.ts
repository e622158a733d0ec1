/** What importing a statement would do: which rows are new, already recorded or history only. */
import { isDayClosed } from '../budget/periods';
import { isHistoryOnlyDay } from '../budget/stated-balance';
import { addDays, getEarlierDay, getLaterDay, isDayInRange, type DayRange } from '../calendar';
import { scaleProgress, visitInChunks, type ProgressReporter } from '../csv/progress';
import type { SkippedRow, Statement, StatementEntry } from '../csv/statement';
import { getEntryDayRange } from '../input/dates';
import type { Ledger } from '../ledger/ledger';
import type { Head } from '../records/head';
import { findBillParts, type CombinedBill } from './combined-bill';
import { listMatchCandidates, type MatchCandidate } from './match-candidates';
import { matchEntries } from './match-entries';

export type ImportRow = {
	entry: StatementEntry;
	match?: MatchCandidate | CombinedBill;
	/** The combined bill that may already cover this counted row. */
	possibleBill?: CombinedBill;
};

export const ROW_GROUPS = ['counted', 'historyOnly', 'matched'] as const;

export type RowGroup = (typeof ROW_GROUPS)[number];
export type GroupedRows = Record<RowGroup, ImportRow[]>;
export type ImportPlan = { groups: GroupedRows; skippedRows: SkippedRow[] };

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
export function isEntryHistoryOnly(head: Head, { day, exportDetails }: StatementEntry): boolean {
	return exportDetails?.isOutsidePool || isHistoryOnlyDay(head, day) || isDayClosed(head, day);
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
		scaleProgress(reportProgress, 0.1, 0.8)
	);
	const matchedCandidates = new Set(matches.values());
	const billParts = await findBillParts(
		head,
		{
			entries: entries.filter((entry) => !matches.has(entry)),
			candidates: candidates.filter((candidate) => !matchedCandidates.has(candidate)),
		},
		scaleProgress(reportProgress, 0.8, 0.9)
	);

	const groups: GroupedRows = { counted: [], historyOnly: [], matched: [] };
	await visitInChunks(entries, scaleProgress(reportProgress, 0.9, 1), (entry) => {
		const billPart = billParts.get(entry);
		const match = billPart?.isProbable ? billPart.bill : matches.get(entry);
		if (match) groups.matched.push({ entry, match });
		else if (isEntryHistoryOnly(head, entry)) groups.historyOnly.push({ entry });
		else groups.counted.push({ entry, possibleBill: billPart?.bill });
	});
	return { groups, skippedRows: statement.skippedRows.concat(outOfRangeRows) };
}

export function countPlannedRows({ groups }: ImportPlan): number {
	return ROW_GROUPS.reduce((total, group) => total + groups[group].length, 0);
}

/** A row starts selected unless it has a match. `toggledRows` are those that the user reversed. */
export function isRowSelected(row: ImportRow, toggledRows: ReadonlySet<ImportRow>): boolean {
	const isProposed = row.match === undefined;
	return toggledRows.has(row) ? !isProposed : isProposed;
}

export function listSelectedEntries(
	rows: readonly ImportRow[],
	toggledRows: ReadonlySet<ImportRow>
): StatementEntry[] {
	return rows.filter((row) => isRowSelected(row, toggledRows)).map(({ entry }) => entry);
}
