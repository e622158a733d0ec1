import 'intl-pluralrules';
import { createInstance, type i18n, type PostProcessorModule } from 'i18next';

import { de } from './locales/de';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { nl } from './locales/nl';
import { pt } from './locales/pt';

declare module 'i18next' {
	interface CustomTypeOptions {
		resources: { translation: typeof en };
	}
}

export const MESSAGES = { en, pt, de, fr, it, nl };

/** A value that ends in a dot, such as `70,00 kr.`, also ends its sentence. */
const singleFullStop: PostProcessorModule = {
	type: 'postProcessor',
	name: 'singleFullStop',
	process: (text) => text.replace(/([^.])\.\.(?=\s|$)/g, '$1.'),
};

/** `locale` is a display locale such as `de-CH`; its messages are those of its language. */
export function createI18n(locale: string): i18n {
	const instance = createInstance().use(singleFullStop);
	void instance.init({
		lng: locale,
		fallbackLng: 'en',
		load: 'languageOnly',
		resources: Object.fromEntries(
			Object.entries(MESSAGES).map(([language, translation]) => [language, { translation }])
		),
		initAsync: false,
		postProcess: singleFullStop.name,
		// Messages are rendered as text, never as markup.
		interpolation: { escapeValue: false },
	});
	return instance;
}
