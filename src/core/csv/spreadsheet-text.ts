/** A leading apostrophe stops a spreadsheet from reading text as a formula, number or date. */

const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;
const VALUE_PATTERN = /^'*(?:[($€£]?[.,]?\d[\d\s.,:/%€)e+-]*|true|false)$/i;

function needsEscape(text: string): boolean {
	return FORMULA_PATTERN.test(text) || VALUE_PATTERN.test(text);
}

export function escapeSpreadsheetText(text: string): string {
	return needsEscape(text) ? `'${text}` : text;
}

/** The inverse of `escapeSpreadsheetText`. Any other leading apostrophe is part of the text. */
export function unescapeSpreadsheetText(cell: string): string {
	return cell.startsWith("'") && needsEscape(cell) ? cell.slice(1) : cell;
}
