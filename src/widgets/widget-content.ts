/** The text of the Android widget, composed from the outlook alone. */
import type { DayStatus } from '@/core/budget/status';
import type { Minor } from '@/core/money';
import type { Outlook, OutlookLabels } from '@/core/outlook/outlook';
import type { WidgetState } from '@/core/outlook/widget-state';
import { getFormatter } from '@/i18n/formatter';

export const APP_LINKS = {
	today: 'evenday://',
	log: 'evenday://log',
	premium: 'evenday://premium',
};

export const STATUS_LABEL_NAMES = {
	under: 'leftToday',
	near: 'nearLimit',
	over: 'overToday',
} as const satisfies Record<DayStatus, keyof OutlookLabels>;

export type NoticeContent = { type: 'notice'; title: string; message: string; link: string };

export type FigureContent = {
	type: 'figure';
	status: DayStatus;
	title: string;
	amount: string;
	/** From 0 to 1. */
	spentRatio: number;
	/** Today's spending, then tomorrow's fund if it is published. */
	details: string[];
	spokenSummary: string;
	logLabel: string;
};

export type WidgetContent = NoticeContent | FigureContent;

export function getWidgetContent(outlook: Outlook, state: WidgetState): WidgetContent {
	const { labels, locale, currency } = outlook;
	if (state.type === 'locked') {
		return {
			type: 'notice',
			title: labels.lockedTitle,
			message: labels.lockedMessage,
			link: APP_LINKS.premium,
		};
	}
	if (state.type === 'stale') {
		return {
			type: 'notice',
			title: labels.staleTitle,
			message: labels.staleMessage,
			link: APP_LINKS.today,
		};
	}

	const formatMoney = (amount: Minor): string =>
		getFormatter(locale).formatMoney(amount, currency);
	const fillLabel = (label: string, amounts: Record<string, Minor>): string =>
		Object.entries(amounts).reduce(
			// A replacement function, because `$` is special in a replacement string.
			(text, [name, amount]) => text.replace(`{${name}}`, () => formatMoney(amount)),
			label
		);

	const { status, fund, spent, remaining } = state.today;
	const title = labels[STATUS_LABEL_NAMES[status]];
	const amount = formatMoney(remaining);
	const details = [fillLabel(labels.spentOfFund, { spent, fund })];
	if (state.tomorrow) details.push(fillLabel(labels.tomorrow, { amount: state.tomorrow.fund }));
	return {
		type: 'figure',
		status,
		title,
		amount,
		spentRatio: fund > 0 ? Math.min(Math.max(spent / fund, 0), 1) : 1,
		details,
		spokenSummary: [`${title}: ${amount}`, ...details].join('. '),
		logLabel: labels.logExpense,
	};
}
