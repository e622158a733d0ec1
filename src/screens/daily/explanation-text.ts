import type { Explanation } from '@/core/budget/explanation';
import type { TodayFigures } from '@/core/budget/today';
import type { Currency, Minor } from '@/core/money';
import type { Localizer } from '@/i18n/use-i18n';

export function getExplanationText(
	explanation: Explanation,
	figures: TodayFigures,
	currency: Currency,
	{ t, formatMoney, formatDay }: Localizer
): string {
	const { remaining, isLastDay, next } = figures;
	const formatMain = (amount: Minor): string => formatMoney(amount, currency);
	const nextDayText = t(isLastDay ? 'daily.note.monthEnds' : 'daily.note.tomorrowStarts', {
		amount: formatMain(next.ifStopNow),
	});

	function getClosingText(): string {
		if (remaining === 0) return t('daily.note.closingEven');
		return t(remaining > 0 ? 'daily.note.closingUnder' : 'daily.note.closingOver', {
			amount: formatMain(Math.abs(remaining)),
		});
	}

	switch (explanation.type) {
		case 'short':
			return t('daily.note.short', {
				amount: formatMain(explanation.shortfall),
				date: formatDay(explanation.lastDay, 'short'),
			});
		case 'lowBalance':
			return t('daily.note.lowBalance', {
				amount: formatMain(figures.balance),
				date: formatDay(explanation.lastDay, 'short'),
			});
		case 'closing':
			return `${getClosingText()} ${nextDayText}`;
		case 'changedToday':
			return isLastDay
				? nextDayText
				: t('daily.note.fromTomorrow', { amount: formatMain(next.ifAllUsed) });
		case 'overToday':
			return nextDayText;
		case 'billSetAside':
			return t('daily.note.billSetAside', {
				name: explanation.name,
				amount: formatMain(explanation.amount),
			});
		case 'abovePlan':
		case 'belowPlan':
			return t(`daily.note.${explanation.type}.${explanation.cause}`, {
				amount: formatMain(explanation.difference),
			});
		case 'onPlan':
			return isLastDay ? nextDayText : t('daily.note.onPlan');
	}
}
