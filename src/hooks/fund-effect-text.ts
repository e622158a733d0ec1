import type { Minor } from '@/core/money';
import type { Localizer } from '@/i18n/use-i18n';

import type { ChangePreview } from './use-change-preview';

/** Describes a previewed change with the figure that Daily will show once it is saved. */
export function getFundEffectText(
	preview: ChangePreview | undefined,
	{ t, formatMoney }: Localizer
): string | undefined {
	if (!preview?.figures) return undefined;
	const { balance, fund, isLastDay, next } = preview.figures;
	const { setupState, settings } = preview.ledger.head;
	const formatMain = (amount: Minor): string => formatMoney(amount, settings.mainCurrency);

	if (balance < 0) return t('recurring.effect.shortfall', { amount: formatMain(-balance) });
	if (setupState === 'open') return t('recurring.effect.today', { amount: formatMain(fund) });
	// A balance below today's frozen fund leaves no daily figure to state.
	if (isLastDay || next.ifAllUsed < 0)
		return t('recurring.effect.leftover', { amount: formatMain(balance) });
	return t('recurring.effect.tomorrow', { amount: formatMain(next.ifAllUsed) });
}
