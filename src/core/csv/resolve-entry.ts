/** The second pass over a table: one scanned row, read in the file's format. */
import { convertToMinor, Decimal, getCurrencyDecimals } from '../money';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../records/fields';
import { removeSplitLabel } from './app-layouts';
import { resolveCurrency } from './currency-cell';
import { parseTimeCell, resolveDate } from './date-cell';
import { readExportDetails } from './export-details';
import type { SignUsage } from './infer-format';
import { isBalanceLabel } from './keywords';
import type { ScannedRow } from './scan-rows';
import { unescapeSpreadsheetText } from './spreadsheet-text';
import type { SkipReason, StatementEntry, StatementSettings } from './statement';
import { getCell, type ColumnMapping } from './table';
import { cleanText, truncateText } from './text-cell';

type FileContext = { header: string[]; settings: StatementSettings; signUsage: SignUsage };

/** At most this many digits of minor units keep the total of the largest file a safe integer. */
const MAX_AMOUNT_DIGITS = 10;

function joinNote({ row, continuationRows }: ScannedRow, columns: ColumnMapping): string {
	const parts = [row, ...continuationRows]
		.flatMap((source) => [getCell(source, columns.note), getCell(source, columns.memo)])
		.map((cell) => cleanText(removeSplitLabel(cell)))
		.filter(Boolean);
	return [...new Set(parts)].join(' · ');
}

function resolveKind(
	{ row, amount, marker, directionWord }: ScannedRow,
	{ settings, signUsage }: FileContext
): StatementEntry['kind'] | undefined {
	const isNegative = amount.sign === '-';
	if (marker) {
		const isReversal = isNegative !== signUsage.isUsuallyNegative[marker];
		if (marker === 'out') return isReversal ? 'refund' : 'expense';
		if (directionWord === 'refund') return 'refund';
		return isReversal ? 'expense' : 'income';
	}
	if (!signUsage.hasNegatives) {
		if (amount.sign === '+') return 'income';
		if (getCell(row, settings.columns.direction) !== '') return undefined;
	}
	return isNegative === (settings.sign === 'in') ? 'expense' : 'income';
}

export function resolveEntry(scanned: ScannedRow, file: FileContext): StatementEntry | SkipReason {
	const { row } = scanned;
	const { columns, dateOrder, decimalMark, currency: fileCurrency } = file.settings;
	const exportDetails = readExportDetails(file.header, row);
	if (!exportDetails && isBalanceLabel(getCell(row, columns.note))) return 'balance';

	const date = resolveDate(scanned.date, dateOrder);
	if (!date) return 'dateInvalid';

	const kind = resolveKind(scanned, file);
	if (!kind) return scanned.directionWord === 'transfer' ? 'transfer' : 'directionUnknown';

	const currencyLabel = getCell(row, columns.currency) || scanned.amount.currencyLabel;
	const currency = currencyLabel ? resolveCurrency(currencyLabel, fileCurrency) : fileCurrency;
	if (!currency) return 'currencyUnknown';

	const majorUnits = new Decimal(scanned.amount.values[decimalMark]);
	if (majorUnits.gt(`1e${MAX_AMOUNT_DIGITS - getCurrencyDecimals(currency)}`))
		return 'amountTooLarge';
	const amount = convertToMinor(majorUnits, currency);
	if (amount === 0) return 'amountZero';

	// An exported note comes back exactly as it was typed.
	const note = exportDetails
		? unescapeSpreadsheetText(getCell(row, columns.note))
		: joinNote(scanned, columns);
	return {
		row,
		day: date.day,
		time: date.time ?? parseTimeCell(getCell(row, columns.time)),
		kind,
		amount,
		currency,
		note: truncateText(note, MAX_NOTE_LENGTH),
		categoryName: truncateText(cleanText(getCell(row, columns.category)), MAX_NAME_LENGTH),
		exportDetails,
	};
}
