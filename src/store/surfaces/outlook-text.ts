import { getCategorySymbol } from '@/constants/category-symbols';
import type { Currency } from '@/core/money';
import type { OutlookText } from '@/core/outlook/build-outlook';
import { getMaxEntryAmount } from '@/core/outlook/inbox-entry';
import { getCategoryName } from '@/i18n/labels';
import type { Localizer } from '@/i18n/use-i18n';

export function getOutlookText(
	{ t, locale, formatMoney }: Localizer,
	currency: Currency
): OutlookText {
	const amountRefused = t('surfaces.amountRefused', {
		min: formatMoney(1, currency),
		max: formatMoney(getMaxEntryAmount(currency), currency, { trimZeros: true }),
	});
	return {
		locale,
		labels: { ...t('surfaces.labels', { returnObjects: true }), amountRefused },
		describeCategory: (category) => ({
			id: category.id,
			name: getCategoryName(category, t),
			symbol: getCategorySymbol(category.icon),
		}),
	};
}
