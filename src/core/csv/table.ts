/** `rowNumber` counts from 1 and includes blank rows, as in a spreadsheet. Cells are trimmed. */
export type CsvRow = { rowNumber: number; cells: string[] };

export type CsvTable = {
	/** Empty when the file has no header. */
	header: string[];
	rows: CsvRow[];
};

export type ColumnRole =
	| 'date'
	| 'time'
	| 'amount'
	| 'debit'
	| 'credit'
	| 'direction'
	| 'note'
	| 'memo'
	| 'category'
	| 'currency'
	| 'status';

/** The column index of each role. `amount` and the pair `debit`, `credit` are alternatives. */
export type ColumnMapping = Partial<Record<ColumnRole, number>>;

/** A column's name and the non-empty cells among its sampled rows. */
export type ColumnSample = { index: number; name: string; cells: string[] };

const SAMPLE_ROW_COUNT = 100;

export function getCell(row: CsvRow, columnIndex: number | undefined): string {
	return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

/** Samples evenly over the table, because a file may open with a long run of pending rows. */
export function sampleColumns({ header, rows }: CsvTable): ColumnSample[] {
	const stride = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
	const sample = rows.filter((_, index) => index % stride === 0);
	const length = Math.max(header.length, ...sample.map((row) => row.cells.length));
	return Array.from({ length }, (_, index) => ({
		index,
		name: header[index] ?? '',
		cells: sample.map((row) => getCell(row, index)).filter(Boolean),
	}));
}

/** Sets one role's column, and clears the roles that are its alternatives. */
export function assignColumn(
	columns: ColumnMapping,
	role: ColumnRole,
	columnIndex: number | undefined
): ColumnMapping {
	const assigned = { ...columns, [role]: columnIndex };
	if (columnIndex === undefined) return assigned;
	if (role === 'amount') return { ...assigned, debit: undefined, credit: undefined };
	if (role === 'debit' || role === 'credit') return { ...assigned, amount: undefined };
	return assigned;
}
