/** Proposes a column for each role: by name where the content agrees, otherwise by content. */
import { parseAmountCell } from './amount-cell';
import { isExpenseOnlyLayout } from './app-layouts';
import { isCurrencyLabel } from './currency-cell';
import { isWrittenDate, parseDateCell, parseTimeCell } from './date-cell';
import { isNameExcluded, rankColumnName } from './header-names';
import { parseDirectionWord } from './keywords';
import { proposeAmountsByContent } from './propose-amounts';
import {
	sampleColumns,
	type ColumnMapping,
	type ColumnRole,
	type ColumnSample,
	type CsvTable,
} from './table';

/** Returns the share of a column's non-empty cells that `parseCell` accepts, from 0 to 1. */
function measureShare({ cells }: ColumnSample, parseCell: (cell: string) => unknown): number {
	return cells.length === 0 ? 0 : cells.filter(parseCell).length / cells.length;
}

/** Returns the columns whose name fits `role`, best fit first. */
function listNamedColumns(columns: readonly ColumnSample[], role: ColumnRole): ColumnSample[] {
	return columns
		.flatMap((column) => {
			const rank = rankColumnName(column.name, role);
			return rank === undefined ? [] : [{ column, rank }];
		})
		.sort((left, right) => left.rank - right.rank || left.column.index - right.column.index)
		.map(({ column }) => column);
}

function hasDates(column: ColumnSample): boolean {
	return measureShare(column, isWrittenDate) >= 0.25;
}

function hasAmounts(column: ColumnSample): boolean {
	return measureShare(column, parseAmountCell) >= 0.5;
}

function hasCurrencies(column: ColumnSample): boolean {
	return measureShare(column, isCurrencyLabel) >= 0.9;
}

function findDateColumn(columns: readonly ColumnSample[]): ColumnSample | undefined {
	const namedColumns = listNamedColumns(columns, 'date');
	return (
		namedColumns.find(({ cells }) => cells.some(parseDateCell)) ??
		columns.find((column) => hasDates(column) && !isNameExcluded(column.name, 'date')) ??
		namedColumns[0]
	);
}

function proposeAmountsByName(columns: readonly ColumnSample[]): ColumnMapping | undefined {
	// One column of a debit and credit pair may be empty, or filled with dashes.
	const candidates = columns.filter(
		(column) =>
			column.cells.some(parseAmountCell) || !column.cells.some((cell) => /\w/.test(cell))
	);
	const debits = listNamedColumns(candidates, 'debit');
	const credits = listNamedColumns(candidates, 'credit');
	const debit = debits.find((column) => !credits.includes(column));
	const credit = credits.find((column) => !debits.includes(column));
	if (debit && credit && [debit, credit].some(({ cells }) => cells.length > 0)) {
		return { debit: debit.index, credit: credit.index };
	}

	const amount = [...listNamedColumns(candidates, 'amount'), ...debits].find(
		(column) => column !== debit && column !== credit
	);
	if (amount) return { amount: amount.index };
	if (debit || credit) return { debit: debit?.index, credit: credit?.index };
	// A named column takes precedence over other numeric columns even if no cell parses.
	const [unreadable] = listNamedColumns(columns, 'amount');
	return unreadable && { amount: unreadable.index };
}

function findDirectionColumn(columns: readonly ColumnSample[]): ColumnSample | undefined {
	const candidates = columns.filter(
		(column) =>
			measureShare(column, parseDirectionWord) >= 0.6 &&
			!isNameExcluded(column.name, 'direction')
	);
	// Without a fitting name, booleans or one repeated letter are more likely some other flag.
	const isSelfEvident = ({ cells }: ColumnSample): boolean =>
		!cells.some((cell) => /^(true|false)$/i.test(cell)) &&
		(new Set(cells.map(parseDirectionWord)).size > 1 ||
			cells.every((cell) => /^(cr|dr|af|bij|debit|credit)$/i.test(cell)));
	return listNamedColumns(candidates, 'direction')[0] ?? candidates.find(isSelfEvident);
}

function findCurrencyColumn(columns: readonly ColumnSample[]): ColumnSample | undefined {
	// "Valuta" is the currency in Italian and Dutch, but the value date in German.
	return (
		listNamedColumns(columns, 'currency').find(
			({ cells }) => cells.length > 0 && !cells.some((cell) => /^\d/.test(cell))
		) ??
		columns.find((column) => hasCurrencies(column) && !isNameExcluded(column.name, 'currency'))
	);
}

/** Descriptions vary from row to row and consist of letters, unlike codes and account numbers. */
function findDescriptionColumn(columns: readonly ColumnSample[]): ColumnSample | undefined {
	const letterCounts = columns.map((column) =>
		hasAmounts(column) || hasDates(column) || isNameExcluded(column.name, 'note')
			? 0
			: [...new Set(column.cells)].join(' ').replace(/\d|\s/g, '').length
	);
	const highestCount = Math.max(0, ...letterCounts);
	return highestCount > 0 ? columns[letterCounts.indexOf(highestCount)] : undefined;
}

export function proposeColumns(table: CsvTable): ColumnMapping {
	const columns = sampleColumns(table);
	const mapping: ColumnMapping = { date: findDateColumn(columns)?.index };

	function listUnassigned(): ColumnSample[] {
		const assignedIndexes = Object.values(mapping);
		return columns.filter(({ index }) => !assignedIndexes.includes(index));
	}

	function listNumericIndexes(): number[] {
		return listUnassigned()
			.filter((column) => hasAmounts(column) && !hasDates(column))
			.filter(({ name }) => !isNameExcluded(name, 'amount'))
			.map(({ index }) => index);
	}

	const amounts =
		proposeAmountsByName(listUnassigned()) ??
		proposeAmountsByContent(table, listNumericIndexes());
	Object.assign(mapping, isExpenseOnlyLayout(table.header) ? { debit: amounts.amount } : amounts);
	mapping.category = listNamedColumns(listUnassigned(), 'category')[0]?.index;
	mapping.direction = findDirectionColumn(listUnassigned())?.index;
	for (const role of ['status', 'note', 'memo'] as const) {
		mapping[role] = listNamedColumns(listUnassigned(), role)[0]?.index;
	}
	mapping.currency = findCurrencyColumn(listUnassigned())?.index;
	mapping.time = listNamedColumns(listUnassigned(), 'time').find(({ cells }) =>
		cells.every(parseTimeCell)
	)?.index;
	if (mapping.note !== undefined) return mapping;
	const note = mapping.memo ?? findDescriptionColumn(listUnassigned())?.index;
	return { ...mapping, note, memo: undefined };
}
