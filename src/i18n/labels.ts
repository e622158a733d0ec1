/** Text for records and refusals that several screens and surfaces share. */
import type { TFunction } from 'i18next';

import { countDaysBetween, isSameYear, type Day } from '@/core/calendar';
import type { Category } from '@/core/records/budget';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/core/records/fields';
import { RuleError } from '@/core/rule-error';

import type { Localizer } from './use-i18n';

/** A ready-made category follows the app's language until it is renamed. */
export function getCategoryName(category: Category, t: TFunction): string {
	return category.name ?? t(`common.presets.${category.preset ?? 'other'}`);
}

export function getRelativeDayLabel(day: Day, today: Day, { t, formatDay }: Localizer): string {
	const dayOffset = countDaysBetween(today, day);
	if (dayOffset === 0) return t('common.today');
	if (dayOffset === -1) return t('common.yesterday');
	if (dayOffset === 1) return t('common.tomorrow');
	return formatDay(day, isSameYear(day, today) ? 'weekdayShort' : 'medium');
}

/** Returns the message for a rejected change: the rule that refused it, or a failed save. */
export function getChangeErrorMessage(error: unknown, { t, formatMoney }: Localizer): string {
	if (!(error instanceof RuleError)) return t('errors.saveFailed');
	const available = error.available
		? formatMoney(error.available.amount, error.available.currency)
		: '';
	return t(`errors.${error.code}`, {
		available,
		maxNameLength: MAX_NAME_LENGTH,
		maxNoteLength: MAX_NOTE_LENGTH,
	});
}
