import { createDateFormatter, type DateFormatter } from './date-format';
import { createNumberFormatter, type NumberFormatter } from './number-format';

export type Formatter = NumberFormatter & DateFormatter;

const formatters = new Map<string, Formatter>();

/** Cached, because constructing an `Intl` formatter is slow on phones. */
export function getFormatter(locale: string): Formatter {
	const formatter = formatters.get(locale) ?? {
		...createNumberFormatter(locale),
		...createDateFormatter(locale),
	};
	formatters.set(locale, formatter);
	return formatter;
}
