import { CURRENCIES } from '@/core/currencies';

import { createI18n, MESSAGES } from '../create-i18n';
import { getCurrencyName } from '../currency-names';
import { getDefaultLanguage, LANGUAGES } from '../languages';

function flattenMessages(messages, prefix = '') {
	return Object.entries(messages).flatMap(([key, value]) =>
		typeof value === 'string'
			? [[prefix + key, value]]
			: flattenMessages(value, `${prefix}${key}.`)
	);
}

function getPlaceholdersByKey(language) {
	return Object.fromEntries(
		flattenMessages(MESSAGES[language]).map(([key, text]) => [
			key,
			new Set(text.match(/{+\w+}+/g)),
		])
	);
}

describe.each(LANGUAGES)('%s', (language) => {
	const messages = flattenMessages(MESSAGES[language]);

	test('has the same keys and placeholders as English', () => {
		expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
	});

	test('has no blank message', () => {
		expect(messages.filter(([, text]) => text.trim() === '')).toEqual([]);
	});

	test('has a plural for every singular', () => {
		const keys = messages.map(([key]) => key);
		expect(keys).toEqual(
			expect.arrayContaining(keys.map((key) => key.replace(/_one$/, '_other')))
		);
	});

	test('uses no character that Lexend lacks', () => {
		expect(messages.filter(([, text]) => /[\u202F\u2190-\u21FF]/.test(text))).toEqual([]);
	});

	test('names every currency', () => {
		expect(CURRENCIES.filter((code) => getCurrencyName(code, language) === code)).toEqual([]);
	});
});

test('a display locale uses the messages of its language', () => {
	expect(createI18n('de-CH').t('daily.daysLeft', { count: 1 })).toBe('Noch 1 Tag');
});

test.each([
	['en', 22, '22nd'],
	['fr', 1, 'Le 1er'],
	['it', 8, 'Giorno 8'],
])('in %s, day %i of the month is "%s"', (language, count, expected) => {
	expect(createI18n(language).t('common.dayOfMonth', { count, ordinal: true })).toBe(expected);
});

test.each([
	[['sv', 'nl', 'en'], 'nl'],
	[['ja'], 'en'],
])('a phone set to %j starts in %s', (codes, expected) => {
	expect(getDefaultLanguage(codes.map((languageCode) => ({ languageCode })))).toBe(expected);
});

test('a value that ends in a dot ends its sentence with one dot', () => {
	expect(createI18n('en-DK').t('daily.note.tomorrowStarts', { amount: '70,00 kr.' })).toBe(
		'Tomorrow starts at 70,00 kr.'
	);
});
