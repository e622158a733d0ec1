export const MAX_FILE_MEGABYTES = 50;
export const MAX_ROW_COUNT = 250_000;

const DESCRIPTIONS = {
	fileTooLarge: `The file exceeds ${MAX_FILE_MEGABYTES} MB`,
	tooManyRows: `The file exceeds ${MAX_ROW_COUNT} rows`,
	rowTooLong: 'A row exceeds the column or length limit',
	encodingUnsupported: 'The text encoding is not supported',
	quoteUnclosed: 'A quoted cell is not closed',
	noRows: 'The file has no data rows',
	noTable: 'No row has both a date and an amount',
};

/** Each code has a message under `refusals` in the `import` translations. */
export type CsvErrorCode = keyof typeof DESCRIPTIONS;

/** A file that the reader refuses as a whole. */
export class CsvError extends Error {
	readonly code: CsvErrorCode;
	readonly rowNumber: number | undefined;

	constructor(code: CsvErrorCode, rowNumber?: number) {
		super(DESCRIPTIONS[code] + (rowNumber === undefined ? '' : ` (row ${rowNumber})`));
		this.code = code;
		this.rowNumber = rowNumber;
	}
}

export function checkFileSize(byteCount: number): void {
	if (byteCount > MAX_FILE_MEGABYTES * 1_000_000) throw new CsvError('fileTooLarge');
}
