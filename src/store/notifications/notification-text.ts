import type { TodayFigures } from '@/core/budget/today';
import type { Currency } from '@/core/money';
import type { Morning } from '@/core/notifications/mornings';
import type { OverBudgetAlert } from '@/core/notifications/over-budget-alert';
import type { RunwayChange } from '@/core/notifications/runway-change';
import type { WeeklySummary } from '@/core/notifications/weekly-summary';
import type { Localizer } from '@/i18n/use-i18n';

type NotificationText = { title: string; body: string };

function getRunwayClause(
	{ runway, dayCountDifference }: RunwayChange,
	{ t, formatInteger }: Localizer
): string {
	if (runway.status !== 'ready') return t(`notifications.runway.${runway.status}`);
	const formatDays = (count: number): string =>
		t('runway.days', { count, days: formatInteger(count) });
	const days = formatDays(runway.dayCount);
	if (dayCountDifference === undefined) return t('notifications.runway.noBaseline', { days });
	if (dayCountDifference === 0) return t('notifications.runway.unchanged', { days });
	const direction = dayCountDifference > 0 ? 'longer' : 'shorter';
	const difference = formatDays(Math.abs(dayCountDifference));
	return t(`notifications.runway.${direction}`, { days, difference });
}

/** Uses the outlook's labels, so that a morning corrected by native code has the same wording. */
export function getMorningText(
	{ remaining, hasGapWarning }: Morning,
	currency: Currency,
	{ t, formatMoney }: Localizer
): NotificationText {
	const label = t(`surfaces.labels.${remaining < 0 ? 'overSentence' : 'leftSentence'}`);
	const sentence = label.replace('{amount}', () => formatMoney(Math.abs(remaining), currency));
	return {
		title: t('surfaces.labels.morningTitle'),
		body: hasGapWarning ? `${sentence} ${t('daily.gap.message')}` : sentence,
	};
}

function getDayCountSentence(
	{ underDayCount, overDayCount }: WeeklySummary,
	{ t }: Localizer
): string {
	if (overDayCount === 0) return t('notifications.weekly.allUnder', { count: underDayCount });
	if (underDayCount === 0) return t('notifications.weekly.allOver', { count: overDayCount });
	return t('notifications.weekly.mixed', { count: underDayCount, overDayCount });
}

export function getWeeklyText(summary: WeeklySummary, localizer: Localizer): NotificationText {
	const { t, formatDayRange } = localizer;
	return {
		title: t('notifications.weekly.title', { range: formatDayRange(summary.week) }),
		body: [
			getDayCountSentence(summary, localizer),
			getRunwayClause(summary.runwayChange, localizer),
		].join(' '),
	};
}

function getNextDaySentence(
	{ balance, isLastDay, next }: TodayFigures,
	currency: Currency,
	{ t, formatMoney }: Localizer
): string {
	if (balance < 0)
		return t('notifications.over.short', { amount: formatMoney(-balance, currency) });
	const amount = formatMoney(next.ifStopNow, currency);
	return t(isLastDay ? 'daily.note.monthEnds' : 'daily.note.tomorrowStarts', { amount });
}

export function getOverBudgetText(
	{ figures, runwayChange }: OverBudgetAlert,
	currency: Currency,
	localizer: Localizer
): NotificationText {
	const { t, formatMoney } = localizer;
	return {
		title: t('notifications.over.title', { amount: formatMoney(-figures.remaining, currency) }),
		body: [
			getNextDaySentence(figures, currency, localizer),
			getRunwayClause(runwayChange, localizer),
		].join(' '),
	};
}
