import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/services/locale/locale';

const REGION_CURRENCIES: Record<string, string> = {
	AU: 'AUD',
	BR: 'BRL',
	CA: 'CAD',
	CH: 'CHF',
	GB: 'GBP',
	IN: 'INR',
	JP: 'JPY',
	US: 'USD',
};

/** A phone reports its region's currency; a browser does not. */
export function getBrowserLocales(): DeviceLocale[] {
	return getLocales().map((locale) => ({
		...locale,
		currencyCode: REGION_CURRENCIES[locale.regionCode ?? ''] ?? null,
	}));
}
