import { flattenSections, isSectionedLayout, joinSplitCategories } from './app-layouts';
import { checkFileSize } from './csv-error';
import { decodeText } from './decode-text';
import { findTable, findTableLine } from './find-table';
import { parseRows } from './parse-rows';
import { scaleProgress, type ProgressReporter } from './progress';
import type { CsvTable } from './table';

/** Returns the table of transactions in a file, or throws a `CsvError`. */
export async function readTable(
	bytes: Uint8Array,
	reportProgress: ProgressReporter
): Promise<CsvTable> {
	checkFileSize(bytes.length);
	const text = await decodeText(bytes, scaleProgress(reportProgress, 0, 0.4));
	const rows = await parseRows(
		text,
		findTableLine(text),
		scaleProgress(reportProgress, 0.4, 0.9)
	);
	return isSectionedLayout(rows)
		? flattenSections(rows, scaleProgress(reportProgress, 0.9, 1))
		: joinSplitCategories(findTable(rows));
}
