import { createI18n } from '../create-i18n';

// In these languages a multiple of 1,000,000 has the plural category "many", and i18next falls
// back to English when a message has no `_many` form.
test.each([
	['pt', '1000000 unidades'],
	['fr', '1000000 unités'],
	['it', '1000000 unità'],
])('in %s, a quantity of one million coins is "%s"', (language, expected) => {
	const options = { count: 1_000_000, quantity: '1000000' };
	expect(createI18n(language).t('portfolio.coins', options)).toBe(expected);
});
