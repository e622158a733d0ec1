import Papa from 'papaparse';

import { CsvError, MAX_ROW_COUNT } from './csv-error';
import type { ProgressReporter } from './progress';
import type { CsvRow } from './table';

const CHARACTERS_PER_CHUNK = 65_536;
const MAX_COLUMN_COUNT = 200;
/** The first wins a tie, so the comma, which is also a decimal mark, comes last. */
const DELIMITERS = ['\t', ';', '|', ','];

/** Unifies line ends and removes the padding before an opening quote, which Papa Parse keeps. */
function normalizeWhitespace(text: string): string {
	return text.replace(/\r\n?/g, '\n').replace(/([,;]) (?="[^"])/g, '$1');
}

/** Returns the non-blank rows of a chunk that follows `rowOffset` earlier rows. */
function collectRows({ data, errors }: Papa.ParseResult<string[]>, rowOffset: number): CsvRow[] {
	// A misplaced quote makes one cell of the lines after it, which would hide their transactions.
	for (const { type, row = 0 } of errors) {
		if (type === 'Quotes' && data[row]?.some((cell) => cell.trim().includes('\n'))) {
			throw new CsvError('quoteUnclosed', rowOffset + row + 1);
		}
	}
	return data.flatMap((rawCells, index) => {
		const rowNumber = rowOffset + index + 1;
		if (rawCells.length > MAX_COLUMN_COUNT) throw new CsvError('rowTooLong', rowNumber);
		const cells = rawCells.map((cell) => cell.trim());
		return cells.some(Boolean) ? [{ rowNumber, cells }] : [];
	});
}

/** Papa Parse takes the delimiter from `tableLine`, because title rows would mislead it. */
export function parseRows(
	text: string,
	tableLine: string,
	reportProgress: ProgressReporter
): Promise<CsvRow[]> {
	const input = normalizeWhitespace(text);
	const rows: CsvRow[] = [];
	let rowCount = 0;
	let characterCount = 0;

	async function receiveChunk(result: Papa.ParseResult<string[]>): Promise<void> {
		characterCount += CHARACTERS_PER_CHUNK;
		const isLastChunk = characterCount >= input.length;
		if (result.data.length === 0 && !isLastChunk)
			throw new CsvError('rowTooLong', rowCount + 1);
		for (const row of collectRows(result, rowCount)) rows.push(row);
		rowCount += result.data.length;
		// The header and the empty row after the final line end do not count toward the limit.
		if (rowCount - 2 > MAX_ROW_COUNT) throw new CsvError('tooManyRows');
		await reportProgress(isLastChunk ? 1 : characterCount / input.length);
	}

	return new Promise((resolve, reject) => {
		Papa.parse<string[]>(input, {
			delimiter: Papa.parse(tableLine, { delimitersToGuess: DELIMITERS }).meta.delimiter,
			newline: '\n',
			chunkSize: CHARACTERS_PER_CHUNK,
			chunk: (result: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
				parser.pause();
				receiveChunk(result)
					.then(() => parser.resume())
					.catch(reject);
			},
			complete: () => resolve(rows),
		});
	});
}
