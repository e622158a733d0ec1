import type { Period } from '@/core/records/budget';
import { capitalizeFirst } from '@/i18n/date-format';
import type { Localizer } from '@/i18n/use-i18n';

export function getCloseLabel(period: Period, { t, formatMonth }: Localizer): string {
	return t('daily.closeMonth.action', { month: formatMonth(period.id, 'name') });
}

export function getClosedMessage(period: Period, { t, formatMonth }: Localizer): string {
	return capitalizeFirst(t('history.close.done', { month: formatMonth(period.id, 'name') }));
}
