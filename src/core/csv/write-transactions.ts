import Papa from 'papaparse';

import { convertToDecimal, negateAmount, type DecimalString } from '../money';
import type { Category } from '../records/budget';
import type { Head } from '../records/head';
import type { Transaction } from '../records/month';
import { sortLatestFirst } from '../transactions/order';
import { EXPORT_COLUMNS, type ExportColumn } from './export-columns';
import { escapeSpreadsheetText } from './spreadsheet-text';

type CsvExportOptions = {
	head: Pick<Head, 'settings' | 'categories' | 'wallets'>;
	getCategoryName: (category: Category) => string;
	/** The locale's mark. Where it is a comma, spreadsheets expect semicolons between cells. */
	decimalMark: string;
};

/** Without it, Excel reads UTF-8 as the system code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Returns the text of a CSV file, oldest transaction first. Save it as UTF-8. */
export function writeTransactionsCsv(
	transactions: readonly Transaction[],
	{ head, getCategoryName, decimalMark }: CsvExportOptions
): string {
	const { mainCurrency } = head.settings;
	const usesDecimalComma = decimalMark === ',';
	const categoryNames = new Map(head.categories.map((item) => [item.id, getCategoryName(item)]));
	const walletNames = new Map(head.wallets.map(({ id, name }) => [id, name]));

	function formatDecimal(value: DecimalString): string {
		return usesDecimalComma ? value.replace('.', ',') : value;
	}

	function formatRow(transaction: Transaction): Record<ExportColumn, string> {
		const { kind, currency, spread, categoryId = '', walletId = '' } = transaction;
		const applySign = kind === 'expense' ? negateAmount : Math.abs;
		return {
			Date: transaction.day,
			Time: transaction.time ?? '',
			Type: kind,
			Amount: formatDecimal(convertToDecimal(applySign(transaction.amount), currency)),
			Currency: currency,
			Category: escapeSpreadsheetText(categoryNames.get(categoryId) ?? ''),
			Note: escapeSpreadsheetText(transaction.note),
			'Main amount': formatDecimal(
				convertToDecimal(applySign(transaction.amountMain), mainCurrency)
			),
			'Main currency': mainCurrency,
			Rate: formatDecimal(transaction.rateToMain),
			Wallet: escapeSpreadsheetText(walletNames.get(walletId) ?? ''),
			'Spread months': spread ? String(spread.periodCount) : '',
			'Spread starts next month': spread?.startsNextPeriod ? 'yes' : '',
			'History only': transaction.historyOnly ? 'yes' : '',
			'Evenday ID': escapeSpreadsheetText(transaction.id),
		};
	}

	const data = sortLatestFirst(transactions).reverse().map(formatRow);
	const delimiter = usesDecimalComma ? ';' : ',';
	return BYTE_ORDER_MARK + Papa.unparse({ fields: [...EXPORT_COLUMNS], data }, { delimiter });
}
