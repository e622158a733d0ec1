/** Locates the transactions below any title rows and account details. */
import { parseAmountCell } from './amount-cell';
import { CsvError } from './csv-error';
import { isWrittenDate } from './date-cell';
import { scoreHeader } from './header-names';
import type { CsvRow, CsvTable } from './table';

/** The table must start within these bounds. */
const MAX_PREAMBLE_ROWS = 60;
const MAX_PREAMBLE_LENGTH = 16_384;

const DATE_LIKE_PATTERN = /\d[-/. ]\w{1,9}[-/. ]\d\d|\d{8}/;

/** Returns one unparsed line of the table: its header, or else a line with a date. */
export function findTableLine(text: string): string {
	const lines = text.slice(0, MAX_PREAMBLE_LENGTH).split(/[\r\n]+/, MAX_PREAMBLE_ROWS);
	const datedLines = lines.filter((line) => DATE_LIKE_PATTERN.test(line));
	const headerLine = findBestHeader(
		lines.filter((line) => !datedLines.includes(line)),
		(line) => line.split(/[^\w À-ÿ]+/)
	);
	return headerLine ?? datedLines[Math.floor(datedLines.length / 2)] ?? lines[0] ?? '';
}

function findBestHeader<Candidate>(
	candidates: readonly Candidate[],
	getNames: (candidate: Candidate) => string[]
): Candidate | undefined {
	const scores = candidates
		.map((candidate) => getNames(candidate).filter(Boolean))
		.map((names) => (names.length > 1 ? scoreHeader(names) : 0));
	const bestScore = Math.max(0, ...scores);
	return bestScore > 0 ? candidates[scores.indexOf(bestScore)] : undefined;
}

function isTransactionRow({ cells }: CsvRow): boolean {
	const dateIndex = cells.findIndex(isWrittenDate);
	return (
		dateIndex !== -1 &&
		cells.some((cell, index) => index !== dateIndex && parseAmountCell(cell))
	);
}

function isTextRow({ cells }: CsvRow): boolean {
	return !cells.some((cell) => isWrittenDate(cell) || parseAmountCell(cell));
}

function countFilledCells({ cells }: CsvRow): number {
	return cells.filter(Boolean).length;
}

/** Finds a header whose names are unknown: a full row of text right above the first transaction. */
function findHeaderByPosition(rows: readonly CsvRow[]): CsvRow | undefined {
	const firstIndex = rows.findIndex(isTransactionRow);
	const firstRow = rows[firstIndex];
	if (!firstRow) throw new CsvError('noTable');
	const candidate = rows[firstIndex - 1];
	if (!candidate || !isTextRow(candidate)) return undefined;
	return countFilledCells(candidate) >= countFilledCells(firstRow) ? candidate : undefined;
}

export function findTable(rows: CsvRow[]): CsvTable {
	if (rows.length === 0) throw new CsvError('noRows');
	const leadingRows = rows.slice(0, MAX_PREAMBLE_ROWS);
	const headerRow =
		findBestHeader(leadingRows.filter(isTextRow), (row) => row.cells) ??
		findHeaderByPosition(leadingRows);
	if (!headerRow) return { header: [], rows };

	const dataRows = rows.slice(rows.indexOf(headerRow) + 1);
	if (dataRows.length === 0) throw new CsvError('noRows');
	return { header: headerRow.cells, rows: dataRows };
}
