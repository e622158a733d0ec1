import { unescapeSpreadsheetText } from './spreadsheet-text';

/** Removes a spreadsheet escape, control characters and the padding of fixed-width exports. */
export function cleanText(cell: string): string {
	return unescapeSpreadsheetText(cell)
		.replace(/[^!-~\u00a1-\uffff]+/g, ' ')
		.trim();
}

/** Never cuts between the halves of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
	if (text.length <= maxLength) return text;
	return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
