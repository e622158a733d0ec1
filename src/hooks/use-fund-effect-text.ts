import { getTodayFigures } from '@/core/budget/today';
import { negateAmount, type Minor } from '@/core/money';
import { useI18n } from '@/i18n/use-i18n';

import type { ChangePreview } from './use-change-preview';
import { useLedgerQuery } from './use-ledger';

/** Describes what a previewed change does to the fund or, on the last day, to the leftover. */
export function useFundEffectText(preview: ChangePreview | undefined): string | undefined {
	const { t, formatMoney } = useI18n();
	const current = useLedgerQuery(getTodayFigures).data;
	if (!preview?.figures) return undefined;

	const { balance, fund, next, isLastDay } = preview.figures;
	const formatMain = (amount: Minor): string =>
		formatMoney(amount, preview.ledger.head.settings.mainCurrency);
	const isUnchanged = balance === current?.balance && next.ifAllUsed === current.next.ifAllUsed;
	if (isUnchanged) return t('common.effect.none');
	if (balance < 0) return t('common.effect.short', { amount: formatMain(negateAmount(balance)) });
	// Only set-up and a period's first income set today's fund.
	if (fund !== current?.fund) return t('common.effect.today', { amount: formatMain(fund) });
	if (isLastDay || next.ifAllUsed < 0) {
		return t('common.effect.leftover', {
			next: formatMain(balance),
			current: formatMain(current.balance),
		});
	}
	// Daily's note states the same figure once the change is saved.
	return t('common.effect.tomorrow', {
		next: formatMain(next.ifAllUsed),
		current: formatMain(current.next.ifAllUsed),
	});
}
