import { getTodayFigures } from '@/core/budget/today';
import { negateAmount, type Minor } from '@/core/money';
import { useI18n } from '@/i18n/use-i18n';

import type { ChangePreview } from './use-change-preview';
import { useLedgerQuery } from './use-ledger';

/** Describes what a previewed change does to tomorrow's fund or, on the last day, to the leftover. */
export function useBudgetEffectText(preview: ChangePreview | undefined): string | undefined {
	const { t, formatMoney } = useI18n();
	const current = useLedgerQuery(getTodayFigures).data;
	if (!current || !preview?.figures) return undefined;

	const { balance, next, isLastDay } = preview.figures;
	const formatMain = (amount: Minor): string =>
		formatMoney(amount, preview.ledger.head.settings.mainCurrency);
	if (balance === current.balance) return t('vault.effect.none');
	if (balance < 0) return t('vault.effect.short', { amount: formatMain(negateAmount(balance)) });
	if (isLastDay || next.ifAllUsed < 0) {
		return t('vault.effect.leftover', {
			next: formatMain(balance),
			current: formatMain(current.balance),
		});
	}
	// Daily's note states the same figure once the change is saved.
	return t('vault.effect.tomorrow', {
		next: formatMain(next.ifAllUsed),
		current: formatMain(current.next.ifAllUsed),
	});
}
