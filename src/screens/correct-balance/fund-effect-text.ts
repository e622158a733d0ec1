import type { TodayFigures } from '@/core/budget/today';
import type { Currency } from '@/core/money';
import type { Localizer } from '@/i18n/use-i18n';

/** States the figure that Daily's note shows after a change. */
export function getNextFundText(
	{ isLastDay, next }: TodayFigures,
	currency: Currency,
	{ t, formatMoney }: Localizer
): string {
	return isLastDay
		? t('daily.note.monthEnds', { amount: formatMoney(next.ifStopNow, currency) })
		: t('history.effect.tomorrow', { amount: formatMoney(next.ifAllUsed, currency) });
}

/** During set-up a change moves today's fund; afterwards it counts from tomorrow. */
export function getFundEffectText(
	{ before, after }: Record<'before' | 'after', TodayFigures | undefined>,
	currency: Currency,
	localizer: Localizer
): string | undefined {
	if (!after) return undefined;
	if (before?.fund === after.fund) return getNextFundText(after, currency, localizer);
	return localizer.t('history.effect.today', {
		amount: localizer.formatMoney(after.fund, currency),
	});
}
