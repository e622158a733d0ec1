import type { Currency } from '../money';
import { findCurrencyLabel, resolveCurrency } from './currency-cell';
import { inferFormat } from './infer-format';
import { scaleProgress, visitInChunks, type ProgressReporter } from './progress';
import { proposeColumns } from './propose-columns';
import { resolveEntry } from './resolve-entry';
import { scanRows } from './scan-rows';
import type { Statement, StatementEntry, StatementSettings } from './statement';
import type { ColumnMapping, CsvTable } from './table';

type ReadOptions = {
	mainCurrency: Currency;
	/** The user's answers and corrections. An answered question is not asked again. */
	overrides: Partial<StatementSettings>;
};

function proposeCurrency(
	table: CsvTable,
	columns: ColumnMapping,
	mainCurrency: Currency
): Currency {
	const amountIndex = columns.amount ?? columns.debit ?? columns.credit ?? -1;
	const label = findCurrencyLabel(table.header[amountIndex] ?? '');
	return resolveCurrency(label ?? '', mainCurrency) ?? mainCurrency;
}

/** Turns every row of `table` into an entry, a part of an entry's note or a skipped row. */
export async function readStatement(
	table: CsvTable,
	{ mainCurrency, overrides }: ReadOptions,
	reportProgress: ProgressReporter
): Promise<Statement> {
	const columns = overrides.columns ?? proposeColumns(table);
	const scan = await scanRows(table, columns, scaleProgress(reportProgress, 0, 0.45));
	const inferred = await inferFormat(scan.scannedRows, scaleProgress(reportProgress, 0.45, 0.5));
	const currency = proposeCurrency(table, columns, mainCurrency);
	const settings = { ...inferred.format, columns, currency, ...overrides };

	const file = { header: table.header, settings, signUsage: inferred.signUsage };
	const entries: StatementEntry[] = [];
	const { scannedRows, skippedRows } = scan;
	await visitInChunks(scannedRows, scaleProgress(reportProgress, 0.5, 1), (scanned) => {
		const result = resolveEntry(scanned, file);
		if (typeof result === 'string') skippedRows.push({ row: scanned.row, reason: result });
		else entries.push(result);
	});

	return {
		settings,
		questions: inferred.questions.filter(({ topic }) => overrides[topic] === undefined),
		entries,
		skippedRows: skippedRows.sort((left, right) => left.row.rowNumber - right.row.rowNumber),
	};
}
