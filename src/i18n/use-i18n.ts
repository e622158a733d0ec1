import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getFormatter, type Formatter } from './formatter';

/** Messages and formatting functions for the current display locale. */
export type Localizer = Formatter & { t: TFunction; locale: string };

export function useI18n(): Localizer {
	const { t, i18n } = useTranslation();
	return { t, locale: i18n.language, ...getFormatter(i18n.language) };
}
