import { NEAR_THRESHOLD_PERCENT } from '../budget/status';
import type { Day } from '../calendar';
import type { Ledger } from '../ledger/ledger';
import { getCurrencyDecimals } from '../money';
import { getAllowances, type Entitlement } from '../premium';
import type { Category } from '../records/budget';
import type { Head } from '../records/head';
import { getMaxEntryAmount } from './inbox-entry';
import { MORNING_TIME } from './morning';
import { OUTLOOK_VERSION, type Outlook, type OutlookCategory, type OutlookLabels } from './outlook';
import { projectDays } from './project-days';

/** The parts of the outlook that depend on the app's language. */
export type OutlookText = {
	locale: string;
	labels: OutlookLabels;
	describeCategory: (category: Category) => OutlookCategory;
};

function listCategoriesByRecentUse(head: Head): Category[] {
	const getLastUseMs = ({ lastUsedAt }: Category): number =>
		lastUsedAt ? Date.parse(lastUsedAt) : 0;
	return head.categories
		.filter(({ archived }) => !archived)
		.sort((left, right) => getLastUseMs(right) - getLastUseMs(left));
}

function getWidgetLockDay(head: Head, entitlement: Entitlement | undefined): Day | undefined {
	const { widgets } = getAllowances(head, entitlement);
	if (widgets.type === 'trial') return widgets.endDay;
	return widgets.type === 'locked' ? head.currentDay : undefined;
}

/** Returns `undefined` while no fund exists. */
export function buildOutlook(
	ledger: Ledger,
	entitlement: Entitlement | undefined,
	text: OutlookText
): Outlook | undefined {
	const days = projectDays(ledger);
	if (days.length === 0) return undefined;
	const { head } = ledger;
	const currency = head.settings.mainCurrency;
	return {
		version: OUTLOOK_VERSION,
		locale: text.locale,
		currency,
		currencyDecimals: getCurrencyDecimals(currency),
		maxEntryAmount: getMaxEntryAmount(currency),
		nearPercent: NEAR_THRESHOLD_PERCENT,
		morningTime: MORNING_TIME,
		days,
		categories: listCategoriesByRecentUse(head).map(text.describeCategory),
		labels: text.labels,
		widgetsLockedFromDay: getWidgetLockDay(head, entitlement),
	};
}
