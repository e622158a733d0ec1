/** The exports of other apps that need more than column names to be read. */
import { CsvError } from './csv-error';
import { normalizeKeyword } from './keywords';
import { mapInChunks, type ProgressReporter } from './progress';
import { getCell, type CsvRow, type CsvTable } from './table';

const DIME_HEADER = 'Date,Note,Amount,Category,Type';
const DIME_CATEGORY_INDEX = 3;

/** The transaction type by the types of the source and target entities. The rest are transfers. */
const TYPES_BY_ENTITY_PAIR = new Map([
	['account category', 'expense'],
	['category account', 'refund'],
	['income account', 'income'],
	['account income', 'expense'],
]);

/** Buckwheat exports expenses only, as positive amounts. */
export function isExpenseOnlyLayout(header: readonly string[]): boolean {
	return header.some((name) => normalizeKeyword(name).replace(' ', '') === 'committime');
}

/** Actual starts the note of each part of a split transaction with `(SPLIT 1 OF 2)`. */
export function removeSplitLabel(note: string): string {
	return note.replace(/^\(SPLIT \d+ OF \d+\)/, '');
}

/** Dime quotes nothing, so a comma in a category name splits it over several cells. */
export function joinSplitCategories(table: CsvTable): CsvTable {
	if (table.header.join() !== DIME_HEADER) return table;
	const rows = table.rows.map((row) => {
		if (row.cells.length <= table.header.length) return row;
		const category = row.cells.slice(DIME_CATEGORY_INDEX, -1).join(', ');
		const cells = [
			...row.cells.slice(0, DIME_CATEGORY_INDEX),
			category,
			...row.cells.slice(-1),
		];
		return { ...row, cells };
	});
	return { ...table, rows };
}

function findSectionTitle(rows: readonly CsvRow[], title: string): number {
	return rows.findIndex(
		({ cells }) => cells[0]?.startsWith('#') && cells[0].toUpperCase() === title
	);
}

/** True for a file of several tables whose transactions refer to a table of entities. */
export function isSectionedLayout(rows: readonly CsvRow[]): boolean {
	return findSectionTitle(rows, '# ENTITIES') !== -1;
}

function getSection(rows: readonly CsvRow[], title: string): CsvTable {
	const titleIndex = findSectionTitle(rows, title);
	const headerRow = rows.find(
		(row, index) => index > titleIndex && row.cells.some((cell) => /^id$/i.test(cell))
	);
	if (titleIndex === -1 || !headerRow) throw new CsvError('noTable');
	const body = rows.slice(rows.indexOf(headerRow) + 1);
	const endIndex = body.findIndex((row) => getCell(row, 0).startsWith('# '));
	const header = headerRow.cells.map((name) => name.toLowerCase());
	return { header, rows: endIndex === -1 ? body : body.slice(0, endIndex) };
}

function getNamedCell({ header }: CsvTable, row: CsvRow | undefined, name: string): string {
	return row ? getCell(row, header.indexOf(name)) : '';
}

/** Joins each transaction to its two entities, which give its type and category. */
export async function flattenSections(
	fileRows: readonly CsvRow[],
	reportProgress: ProgressReporter
): Promise<CsvTable> {
	const entities = getSection(fileRows, '# ENTITIES');
	const transactions = getSection(fileRows, '# TRANSACTIONS');
	if (transactions.rows.length === 0) throw new CsvError('noRows');
	const entitiesById = new Map(
		entities.rows.map((row) => [getNamedCell(entities, row, 'id'), row])
	);
	const copiedNames = ['timestamp', 'amount', 'currency', 'note'];

	const rows = await mapInChunks(transactions.rows, reportProgress, (row) => {
		const endpoints = ['from_entity_id', 'to_entity_id'].map((name) =>
			entitiesById.get(getNamedCell(transactions, row, name))
		);
		const types = endpoints.map((entity) => getNamedCell(entities, entity, 'type'));
		const counterpart = endpoints[types[0] === 'account' ? 1 : 0];
		const cells = [
			...copiedNames.map((name) => getNamedCell(transactions, row, name)),
			TYPES_BY_ENTITY_PAIR.get(types.join(' ')) ?? 'transfer',
			getNamedCell(entities, counterpart, 'name'),
			getNamedCell(transactions, row, 'is_confirmed') === 'false' ? 'pending' : '',
		];
		return { rowNumber: row.rowNumber, cells };
	});
	return { header: [...copiedNames, 'type', 'category', 'status'], rows };
}
