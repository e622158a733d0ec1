/** Reads the columns that only the app's own export has. A malformed cell is ignored. */
import { convertToMinor } from '../money';
import { currencySchema, decimalSchema, idSchema } from '../records/fields';
import { spreadSchema } from '../records/month';
import type { ExportColumn } from './export-columns';
import { unescapeSpreadsheetText } from './spreadsheet-text';
import type { ExportDetails } from './statement';
import { getCell, type CsvRow } from './table';

const MAIN_AMOUNT_PATTERN = /^-?(\d{1,13}(?:\.\d{1,2})?)$/;

export function readExportDetails(
	header: readonly string[],
	row: CsvRow
): ExportDetails | undefined {
	function getText(column: ExportColumn): string {
		return unescapeSpreadsheetText(getCell(row, header.indexOf(column)));
	}

	function readConversion(): ExportDetails['conversion'] {
		const mainCurrency = currencySchema.safeParse(getText('Main currency')).data;
		const rateToMain = decimalSchema.safeParse(getText('Rate').replace(',', '.')).data;
		const majorUnits = MAIN_AMOUNT_PATTERN.exec(getText('Main amount').replace(',', '.'))?.[1];
		if (!mainCurrency || !rateToMain || !/[1-9]/.test(rateToMain) || !majorUnits)
			return undefined;
		return { mainCurrency, rateToMain, amountMain: convertToMinor(majorUnits, mainCurrency) };
	}

	function readSpread(): ExportDetails['spread'] {
		const periodCount = Number(getText('Spread months'));
		if (periodCount === 0) return undefined;
		const startsNextPeriod = getText('Spread starts next month') !== '';
		return spreadSchema.safeParse({ periodCount, startsNextPeriod }).data;
	}

	const id = getText('Evenday ID');
	if (id === '' || !idSchema.safeParse(id).success) return undefined;
	const isOutsidePool = getText('History only') !== '' || getText('Wallet') !== '';
	return { id, conversion: readConversion(), spread: readSpread(), isOutsidePool };
}
