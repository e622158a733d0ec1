import type { DeviceLocale } from '@/services/locale/locale';

export const LANGUAGES = ['en', 'pt', 'de', 'fr', 'it', 'nl'] as const;

export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_NAMES: Record<Language, string> = {
	en: 'English',
	pt: 'Português',
	de: 'Deutsch',
	fr: 'Français',
	it: 'Italiano',
	nl: 'Nederlands',
};

export function isLanguage(code: string | null): code is Language {
	return LANGUAGES.some((language) => language === code);
}

export function getDefaultLanguage(locales: readonly DeviceLocale[]): Language {
	return locales.map(({ languageCode }) => languageCode).find(isLanguage) ?? 'en';
}

/** Numbers and dates follow the app's language as it is written in the phone's region. */
export function getDisplayLocale(language: Language, locales: readonly DeviceLocale[]): string {
	const regionCode = locales[0]?.regionCode;
	return regionCode ? `${language}-${regionCode}` : language;
}
