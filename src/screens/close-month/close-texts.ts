import type { Currency } from '@/core/money';
import type { Period } from '@/core/records/budget';
import { capitalizeFirst } from '@/i18n/date-format';
import type { Localizer } from '@/i18n/use-i18n';

export function getCloseLabel(period: Period, { t, formatMonth }: Localizer): string {
	return t('daily.closeMonth.action', { month: formatMonth(period.id, 'name') });
}

/** The leftover of a period with days that were not logged is unknown, so it is not stated. */
export function getLeftoverMessage(
	period: Period,
	currency: Currency,
	{ t, formatMoney }: Localizer
): string {
	const { leftover = 0, notLoggedDayCount = 0 } = period.totals ?? {};
	if (notLoggedDayCount > 0) return t('history.close.notLogged', { count: notLoggedDayCount });
	return t(leftover < 0 ? 'daily.closeMonth.deficit' : 'daily.closeMonth.surplus', {
		amount: formatMoney(Math.abs(leftover), currency),
	});
}

export function getClosedMessage(period: Period, { t, formatMonth }: Localizer): string {
	return capitalizeFirst(t('history.close.done', { month: formatMonth(period.id, 'name') }));
}
