/**
 * Dates as banks, apps and spreadsheets write them. Only three short numbers, as in `06/10/27`,
 * need the file's date order. An instant with a zone becomes the device's local date and time.
 */
import { addDays, getLocalTime, isValidDay, type Day } from '../calendar';
import { normalizeText } from '../text';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];
type LocalDate = { day: Day; time: string | undefined };
type DateFields = [string, string, string];

export type DateCell = {
	text: string;
	/** The three numbers in written order. */
	fields: DateFields;
	/** Present when the notation itself fixes the order. */
	order: DateOrder | undefined;
	time: string | undefined;
	/** `Z` or `±HH:mm`. */
	zone: string | undefined;
};

const MAX_DATE_LENGTH = 48;
const FIRST_SUPPORTED_DAY = '1970-01-01';
const LAST_SUPPORTED_DAY = '2099-12-31';
const SPREADSHEET_EPOCH = '1899-12-30';

const MONTH_NAME_PATTERNS = [
	/^(jan(uary?|uari|eiro|v|vier)?|gen(naio)?)$/,
	/^(feb(r|ruary?|ruari|braio)?|fev(r|rier|ereiro)?)$/,
	/^(mar(ch|co|s|z|zo)?|maerz|mrz|maart|mrt)$/,
	/^(apr(ile?)?|abr(il)?|avr(il)?)$/,
	/^(may|maio?|mag(gio)?|mei)$/,
	/^(jun(e|i|ho)?|juin|giu(gno)?)$/,
	/^(jul(y|i|ho)?|juil(let)?|lug(lio)?)$/,
	/^(aug(ust|ustus)?|ago(sto)?|aout?)$/,
	/^(sep(t|tember|tembre)?|set(embro|tembre)?)$/,
	/^(o[ck]t(ober|obre)?|out(ubro)?|ott(obre)?)$/,
	/^nov(ember|embre|embro)?$/,
	/^(de[cz](ember|embre|embro)?|dic(embre)?)$/,
];

const TIME_PATTERN =
	/(?:^|t|[\s,]+)(\d{1,2})[:h]([0-5]\d)(?::\d{2}(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt)?(?:([+-](?:0\d|1[0-4])):?([0-5]\d)?)?$/;
const FIELDS_PATTERN =
	/^(?:[a-z-]{2,13}[.,]{0,2} )?(\d{1,4}|[a-z]{3,9})[-/., ]{1,2}(\d{1,2}|[a-z]{3,9})[-/., ]{1,2}(\d{1,4})\.?$/;
const COMPACT_PATTERN = /^((?:19|20)\d{2})(\d{2})(\d{2})(?:\.0+)?$|^(\d{1,2})([a-z]{3})(\d{2,4})$/;
/** Ordinal suffixes and the connectives of long dates: `1st`, `10 de junho de 2027 às 13:05`. */
const FILLER_PATTERN = /(\d)(?:st|nd|rd|th|er)\b| (?:de|of|at|um|as?|alle|om)(?= )|^'/g;

function padNumber(value: string | number): string {
	return String(value).padStart(2, '0');
}

function normalizeDateText(text: string): string {
	return normalizeText(text.normalize('NFKC'))
		.replace(/[\u2010-\u2015\u2212]/g, '-')
		.replace(FILLER_PATTERN, '$1');
}

function splitTime(text: string): Pick<DateCell, 'time' | 'zone'> & { dateText: string } {
	const match = TIME_PATTERN.exec(text);
	if (!match || Number(match[1]) > 23)
		return { dateText: text, time: undefined, zone: undefined };
	const [, hourText, minute, meridiem, zoneName, offsetHours, offsetMinutes = '00'] = match;
	const hour = meridiem
		? (Number(hourText) % 12) + (meridiem === 'p' ? 12 : 0)
		: Number(hourText);
	return {
		dateText: text.slice(0, match.index),
		time: `${padNumber(hour)}:${minute}`,
		zone: offsetHours ? `${offsetHours}:${offsetMinutes}` : zoneName && 'Z',
	};
}

function parseMonthName(name: string): string {
	return String(MONTH_NAME_PATTERNS.findIndex((pattern) => pattern.test(name)) + 1);
}

function parseFields(dateText: string): Pick<DateCell, 'fields' | 'order'> | undefined {
	const match = FIELDS_PATTERN.exec(dateText) ?? COMPACT_PATTERN.exec(dateText);
	if (!match) return undefined;
	const [first = '', second = '', third = ''] = match.slice(1).filter(Boolean);
	if (/^\D/.test(first))
		return { fields: [parseMonthName(first), second, third], order: 'monthFirst' };
	const hasMonthName = /^\D/.test(second);
	const fields: DateFields = [first, hasMonthName ? parseMonthName(second) : second, third];
	if (first.length === 4) return { fields, order: 'yearFirst' };
	return { fields, order: hasMonthName ? 'dayFirst' : undefined };
}

/** Rewrites a spreadsheet serial number, or Unix seconds or milliseconds, in ISO 8601. */
function expandSerialDate(text: string): string {
	if (/^[3-6]\d{4}([.,]\d+)?$/.test(text)) return addDays(SPREADSHEET_EPOCH, parseInt(text, 10));
	if (/^[12]\d{9}(\d{3})?$/.test(text))
		return new Date(Number(text.padEnd(13, '0'))).toISOString();
	return text;
}

export function parseDateCell(text: string): DateCell | undefined {
	if (text.length > MAX_DATE_LENGTH) return undefined;
	const { dateText, time, zone } = splitTime(normalizeDateText(expandSerialDate(text)));
	const date = parseFields(dateText);
	return date && { text, fields: date.fields, order: date.order, time, zone };
}

/** Returns the `HH:mm` of a cell that holds a time only. */
export function parseTimeCell(text: string): string | undefined {
	if (text === '' || text.length > MAX_DATE_LENGTH) return undefined;
	const { dateText, time } = splitTime(normalizeDateText(text));
	return dateText === '' ? time : undefined;
}

function sortFields([first, second, third]: DateFields, order: DateOrder): DateFields {
	if (order === 'yearFirst') return [first, second, third];
	return order === 'dayFirst' ? [third, second, first] : [third, first, second];
}

function expandYear(year: string): string {
	if (year.length !== 2) return year;
	return `${year < '70' ? '20' : '19'}${year}`;
}

/** Returns `undefined` if the date does not exist in the given order. */
export function resolveDate(cell: DateCell, fileOrder: DateOrder): LocalDate | undefined {
	const [year, month, dayOfMonth] = sortFields(cell.fields, cell.order ?? fileOrder);
	const day = `${expandYear(year)}-${padNumber(month)}-${padNumber(dayOfMonth)}`;
	if (day < FIRST_SUPPORTED_DAY || day > LAST_SUPPORTED_DAY || !isValidDay(day)) return undefined;
	if (!cell.zone) return { day, time: cell.time };
	const { today, time } = getLocalTime(new Date(`${day}T${cell.time}:00${cell.zone}`));
	return { day: today, time };
}

/** Returns the order that the cell proves, `ambiguous`, or `undefined` if the order is irrelevant. */
export function getOrderEvidence(cell: DateCell): DateOrder | 'ambiguous' | undefined {
	const first = Number(cell.fields[0]);
	const second = Number(cell.fields[1]);
	if (cell.order || first === second || Math.min(first, second) > 12) return undefined;
	if (first > 12) return 'dayFirst';
	if (second > 12) return 'monthFirst';
	return 'ambiguous';
}

/** Excludes serial numbers, which are dates only in a column that is known to hold dates. */
export function isWrittenDate(text: string): boolean {
	const cell = expandSerialDate(text) === text ? parseDateCell(text) : undefined;
	return cell !== undefined && DATE_ORDERS.some((order) => resolveDate(cell, order));
}
