/** Tells amounts from balances and reference numbers in a table without usable column names. */
import { convertToMinor, type Minor } from '../money';
import { parseAmountCell } from './amount-cell';
import { isWrittenDate } from './date-cell';
import { getCell, type ColumnMapping, type CsvTable } from './table';

/** One column's cells in consecutive rows, with their signed values in hundredths. */
type NumericColumn = { index: number; cells: string[]; values: Minor[] };

const SAMPLE_ROW_COUNT = 60;
const MAX_COMPARED_COLUMNS = 12;

/** Returns 0 for an empty cell and for a number too long to be an amount. */
function parseSignedValue(text: string): Minor {
	const cell = parseAmountCell(text);
	if (!cell || Number(cell.values['.']) >= 1e12) return 0;
	return convertToMinor(cell.values['.'], 'EUR') * (cell.sign === '-' ? -1 : 1);
}

/** True if `balance` mostly moves by the row's amount, whether the file is oldest or newest first. */
function isRunningBalance(balance: NumericColumn, columns: readonly NumericColumn[]): boolean {
	const others = columns.filter((column) => column !== balance);
	const steps = balance.values
		.slice(1)
		.map((value, index) => Math.abs(value - (balance.values[index] ?? 0)));
	return [0, 1].some((rowOffset) => {
		const explainedSteps = steps.filter(
			(step, index) =>
				step > 0 &&
				others.some(({ values }) => Math.abs(values[index + rowOffset] ?? 0) === step)
		);
		return explainedSteps.length > steps.length / 2;
	});
}

/** True if each row has a value in exactly one of the two columns. */
function isDebitCreditPair(left: NumericColumn, right: NumericColumn): boolean {
	return (
		left.values.some(Boolean) &&
		right.values.some(Boolean) &&
		left.values.every((value, index) => (value === 0) !== (right.values[index] === 0))
	);
}

function scoreAmountColumn(column: NumericColumn, columns: readonly NumericColumn[]): number {
	const { cells, values } = column;
	const hasFractions = cells.some((cell) => /[.,]\d\d\b|[.,][1-9]\b/.test(cell));
	const hasNegatives = values.some((value) => value < 0);
	const filledShare = values.filter(Boolean).length / Math.max(values.length, 1);
	const balancePenalty = isRunningBalance(column, columns) ? 2.5 : 0;
	return (hasFractions ? 3 : 0) + (hasNegatives ? 2 : 0) + 2 * filledShare - balancePenalty;
}

export function proposeAmountsByContent(
	table: CsvTable,
	numericIndexes: readonly number[]
): ColumnMapping {
	const rows = table.rows
		.slice(0, SAMPLE_ROW_COUNT)
		.filter((row) => row.cells.some(isWrittenDate));
	const columns = numericIndexes.slice(0, MAX_COMPARED_COLUMNS).map((index) => {
		const cells = rows.map((row) => getCell(row, index));
		return { index, cells, values: cells.map(parseSignedValue) };
	});

	for (const left of columns) {
		const right = columns.find(({ index }) => index === left.index + 1);
		if (right && isDebitCreditPair(left, right))
			return { debit: left.index, credit: right.index };
	}
	const scores = columns.map((column) => scoreAmountColumn(column, columns));
	return { amount: columns[scores.indexOf(Math.max(...scores))]?.index };
}
