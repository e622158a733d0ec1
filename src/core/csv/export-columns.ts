/** The header of an exported file. It is the same in every language, so any export imports back. */
export const EXPORT_COLUMNS = [
	'Date',
	'Time',
	'Type',
	'Amount',
	'Currency',
	'Category',
	'Note',
	'Main amount',
	'Main currency',
	'Rate',
	'Wallet',
	'Spread months',
	'Spread starts next month',
	'History only',
	'Evenday ID',
] as const;

export type ExportColumn = (typeof EXPORT_COLUMNS)[number];
