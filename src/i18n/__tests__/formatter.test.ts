import fc from 'fast-check';

import { parseAmount } from '@/core/input/amount';

import { TIME_ZONES } from '../../../test/calendar-arbitraries';
import { createDateFormatter } from '../date-format';
import { getFormatter } from '../formatter';

test.each([
	['en-IE', -1234_50, 'EUR', '−€1,234.50'],
	['de-DE', 1234_50, 'EUR', '1.234,50\u00A0€'],
	['fr-FR', 1234_50, 'EUR', '1\u00A0234,50\u00A0€'],
	['pt-BR', 1234_50, 'BRL', 'R$\u00A01.234,50'],
	['en-US', 1500, 'JPY', '¥1,500'],
	['en-US', -0, 'USD', '$0.00'],
])('%s formats %d %s as %s', (locale, amount, currency, expected) => {
	expect(getFormatter(locale).formatMoney(amount, currency)).toBe(expected);
});

test.each(['en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'it-IT', 'nl-NL', 'pt-PT'])(
	'an amount formatted for %s reads back unchanged',
	(locale) => {
		const formatter = getFormatter(locale);
		fc.assert(
			fc.property(
				fc.integer({ min: 1, max: 1e7 }),
				fc.constantFrom('EUR', 'JPY'),
				fc.constantFrom('formatAmount', 'formatAmountInput'),
				(amount, currency, method) => {
					const rules = { currency, groupingMark: formatter.groupingMark };
					expect(parseAmount(formatter[method](amount, currency), rules)).toEqual({
						ok: true,
						value: amount,
					});
				}
			)
		);
	}
);

test.each(TIME_ZONES)('a stored date reads the same in %s', (timeZone) => {
	setTimeZone(timeZone);
	expect(createDateFormatter('de-DE').formatDay('2027-06-12', 'long')).toBe('Samstag, 12. Juni');
});

test.each([
	['2027-01-01', '1er janv.'],
	['2027-01-21', '21 janv.'],
])('French writes %s as "%s"', (day, expected) => {
	expect(getFormatter('fr-FR').formatDay(day, 'short')).toBe(expected);
});
