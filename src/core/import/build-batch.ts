/** Turns the selected rows into records, ahead of the change that saves them. */
import { getMonthOfDay, type Month } from '../calendar';
import { convertEntry } from '../conversion';
import { visitInChunks, type ProgressReporter } from '../csv/progress';
import type { ExportDetails, StatementEntry } from '../csv/statement';
import { appendToGroup } from '../groups';
import type { Currency, DecimalString } from '../money';
import type { Category } from '../records/budget';
import type { Head } from '../records/head';
import type { Transaction } from '../records/month';
import { createCategoryFinder } from './category-names';
import { getImportKey } from './match-entries';
import { isEntryHistoryOnly } from './plan-import';

export type ImportBatch = {
	/** The prefix of every id in the batch. */
	importId: string;
	transactionsByMonth: Map<Month, Transaction[]>;
	categories: Category[];
};

export type ImportSelection = {
	entries: readonly StatementEntry[];
	/** Must cover `listUnratedCurrencies`; a missing rate is refused with `rateRequired`. */
	ratesToMain: Partial<Record<Currency, DecimalString>>;
	newCategoryNames: readonly string[];
};

type BatchContext = {
	head: Head;
	importId: string;
	timestamp: string;
	getCategoryName: (category: Category) => string;
};

const NEW_CATEGORY_ICON = 'shapes';

function getExportedConversion(
	entry: StatementEntry,
	mainCurrency: Currency
): ExportDetails['conversion'] {
	const conversion = entry.exportDetails?.conversion;
	return conversion?.mainCurrency === mainCurrency ? conversion : undefined;
}

/** Returns the foreign currencies of the entries that do not bring their own rate. */
export function listUnratedCurrencies(
	entries: readonly StatementEntry[],
	mainCurrency: Currency
): Currency[] {
	const unrated = entries.filter(
		(entry) => entry.currency !== mainCurrency && !getExportedConversion(entry, mainCurrency)
	);
	return [...new Set(unrated.map(({ currency }) => currency))];
}

function valueEntry(
	entry: StatementEntry,
	typedRate: DecimalString | undefined,
	mainCurrency: Currency
): Pick<Transaction, 'rateToMain' | 'amountMain'> {
	const exported = getExportedConversion(entry, mainCurrency);
	const { amount, rate } = convertEntry(entry, exported?.rateToMain ?? typedRate, mainCurrency);
	// A change of main currency rounds twice. A larger difference means that the row was edited.
	const keepsExportedAmount =
		exported && rate !== '1' && Math.abs(exported.amountMain - amount) <= 1;
	return { rateToMain: rate, amountMain: keepsExportedAmount ? exported.amountMain : amount };
}

export async function buildImportBatch(
	{ entries, ratesToMain, newCategoryNames }: ImportSelection,
	{ head, importId, timestamp, getCategoryName }: BatchContext,
	reportProgress: ProgressReporter
): Promise<ImportBatch> {
	const categories = newCategoryNames.map((name, index) => ({
		id: `${importId}-category-${index}`,
		name,
		icon: NEW_CATEGORY_ICON,
		archived: false,
	}));
	const findCategory = createCategoryFinder([...head.categories, ...categories], getCategoryName);
	const transactionsByMonth = new Map<Month, Transaction[]>();

	await visitInChunks(entries, reportProgress, (entry) => {
		const category = findCategory(entry.categoryName);
		const { day, time, kind, amount, currency, note } = entry;
		const { rateToMain, amountMain } = valueEntry(
			entry,
			ratesToMain[currency],
			head.settings.mainCurrency
		);
		appendToGroup(transactionsByMonth, getMonthOfDay(day), {
			id: `${importId}-${entry.row.rowNumber}`,
			day,
			time,
			createdAt: timestamp,
			kind,
			amount,
			currency,
			rateToMain,
			amountMain,
			note: note || (category ? '' : entry.categoryName),
			categoryId: category?.id,
			spread: kind === 'refund' ? undefined : entry.exportDetails?.spread,
			historyOnly: isEntryHistoryOnly(head, entry) || undefined,
			importKey: getImportKey(entry),
		});
	});
	return { importId, transactionsByMonth, categories };
}
