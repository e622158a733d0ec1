import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

import { getFormatter, type Formatter } from './formatter';

/** Messages and formatting functions for one display locale. */
export type Localizer = Formatter & { t: TFunction; locale: string };

export function createLocalizer(t: TFunction, locale: string): Localizer {
	return { t, locale, ...getFormatter(locale) };
}

/** One `useTranslation` at the root fills this: a subscription in every list row slows scrolling. */
export const LocalizerContext = createContext<Localizer | undefined>(undefined);

export function useI18n(): Localizer {
	const localizer = use(LocalizerContext);
	if (!localizer) throw new Error('useI18n requires a LocalizerContext provider');
	return localizer;
}
