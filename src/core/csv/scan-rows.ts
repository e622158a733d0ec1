/** The first pass over a table: parses each row independently of the file's format. */
import { isZeroAmount, parseAmountCell, type AmountCell } from './amount-cell';
import { parseDateCell, type DateCell } from './date-cell';
import {
	isTotalLabel,
	isUnsettledLabel,
	parseDirectionWord,
	type Direction,
	type DirectionWord,
} from './keywords';
import { visitInChunks, type ProgressReporter } from './progress';
import type { SkippedRow, SkipReason } from './statement';
import { getCell, type ColumnMapping, type CsvRow, type CsvTable } from './table';

export type ScannedRow = {
	row: CsvRow;
	date: DateCell;
	amount: AmountCell;
	directionWord: DirectionWord | undefined;
	/** The direction that the amount's column, its suffix or the direction column states. */
	marker: Direction | undefined;
	/** The rows that follow without a date or an amount and continue the description. */
	continuationRows: CsvRow[];
};

type MarkedAmount = Pick<ScannedRow, 'amount' | 'marker'>;

const MAX_CONTINUATION_ROWS = 10;
const AMOUNT_SOURCES = [
	{ role: 'amount', marker: undefined },
	{ role: 'debit', marker: 'out' },
	{ role: 'credit', marker: 'in' },
] as const;
const MARKERS_BY_WORD = { out: 'out', in: 'in', refund: 'in', transfer: undefined } as const;

/** True if an unquoted comma has cut the amount in two, as in `2027-06-02,Shop,-12,50`. */
function isAmountSplit(row: CsvRow, columnIndex: number, headerLength: number): boolean {
	const hasExtraCells = headerLength > 0 && row.cells.slice(headerLength).some(Boolean);
	return hasExtraCells && /^\d/.test(getCell(row, columnIndex + 1));
}

function scanAmount(
	row: CsvRow,
	columns: ColumnMapping,
	headerLength: number
): MarkedAmount | SkipReason {
	const amounts: MarkedAmount[] = [];
	for (const { role, marker } of AMOUNT_SOURCES) {
		const columnIndex = columns[role];
		const text = getCell(row, columnIndex);
		if (columnIndex === undefined || /^[-–—]*$/.test(text)) continue;
		const amount = parseAmountCell(text);
		if (!amount || isAmountSplit(row, columnIndex, headerLength)) return 'amountInvalid';
		amounts.push({ amount, marker: marker ?? amount.direction });
	}
	if (amounts.length === 0) return 'amountMissing';
	const nonZeroAmounts = amounts.filter(({ amount }) => !isZeroAmount(amount));
	return nonZeroAmounts.length > 1 ? 'directionUnknown' : (nonZeroAmounts[0] ?? 'amountZero');
}

function scanRow(
	row: CsvRow,
	columns: ColumnMapping,
	headerLength: number
): ScannedRow | SkipReason {
	const dateText = getCell(row, columns.date);
	const date = parseDateCell(dateText);
	if (isUnsettledLabel(getCell(row, columns.status))) return 'unsettled';
	if (!date) {
		if (isUnsettledLabel(dateText)) return 'unsettled';
		if (row.cells.some(isTotalLabel)) return 'balance';
		return dateText === '' ? 'dateMissing' : 'dateInvalid';
	}
	const directionWord = parseDirectionWord(getCell(row, columns.direction));
	const markedAmount = scanAmount(row, columns, headerLength);
	if (typeof markedAmount === 'string') {
		return directionWord === 'transfer' ? 'transfer' : markedAmount;
	}
	const marker = markedAmount.marker ?? (directionWord && MARKERS_BY_WORD[directionWord]);
	return { row, date, amount: markedAmount.amount, directionWord, marker, continuationRows: [] };
}

function isContinuation(row: CsvRow, previous: ScannedRow, columns: ColumnMapping): boolean {
	const continuationCount = previous.continuationRows.length;
	return (
		continuationCount < MAX_CONTINUATION_ROWS &&
		row.rowNumber === previous.row.rowNumber + continuationCount + 1 &&
		row.cells.every((cell, index) => !cell || index === columns.note || index === columns.memo)
	);
}

export async function scanRows(
	table: CsvTable,
	columns: ColumnMapping,
	reportProgress: ProgressReporter
): Promise<{ scannedRows: ScannedRow[]; skippedRows: SkippedRow[] }> {
	const scannedRows: ScannedRow[] = [];
	const skippedRows: SkippedRow[] = [];
	await visitInChunks(table.rows, reportProgress, (row) => {
		const previous = scannedRows.at(-1);
		if (previous && isContinuation(row, previous, columns)) {
			previous.continuationRows.push(row);
			return;
		}
		const result = scanRow(row, columns, table.header.length);
		if (typeof result === 'string') skippedRows.push({ row, reason: result });
		else scannedRows.push(result);
	});
	return { scannedRows, skippedRows };
}
