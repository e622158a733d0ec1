/** What a user may add or view. A limit never changes a figure or deletes a record. */
import * as z from 'zod';

import { findPeriodIndex, getCurrentPeriod } from './budget/periods';
import {
	addDays,
	addMonths,
	countDaysBetween,
	getDayInMonth,
	getDayOfMonth,
	getLocalTime,
	type Day,
} from './calendar';
import { timestampSchema } from './records/fields';
import type { Head } from './records/head';

export const FREE_LIMITS = { historyMonths: 3, recurringItems: 3, categories: 10 } as const;
export const WIDGET_TRIAL_DAYS = 14;
/** Installs of an earlier major version keep widgets for free. */
const FIRST_MAJOR_VERSION_WITH_PREMIUM_WIDGETS = 1;

export const entitlementSchema = z.object({
	/** True only for a purchase: a trial or a legacy install unlocks widgets alone. */
	premium: z.boolean(),
	source: z.enum(['purchase', 'legacy', 'trial']),
	/** Replaces the trial that runs from the install date. */
	trialEndsAt: timestampSchema.optional(),
	checkedAt: timestampSchema,
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export type WidgetAccess =
	| { type: 'premium' | 'legacy' | 'locked' }
	/** `endDay` is the first day on which widgets are locked. */
	| { type: 'trial'; endDay: Day; daysLeft: number };

export type Allowances = {
	isPremium: boolean;
	/** The earliest day that History and Expenses show; `undefined` when there is no limit. */
	historyFirstDay: Day | undefined;
	canAddRecurringItem: boolean;
	canAddCategory: boolean;
	canFetchPrices: boolean;
	canExport: boolean;
	widgets: WidgetAccess;
};

/** Returns the first day of the period two before the running one. */
function getFreeHistoryFirstDay(head: Head): Day {
	const earlierPeriodCount = FREE_LIMITS.historyMonths - 1;
	const stored = head.periods[findPeriodIndex(head, head.currentDay) - earlierPeriodCount];
	const { id, firstDay } = getCurrentPeriod(head);
	return (
		stored?.firstDay ??
		getDayInMonth(addMonths(id, -earlierPeriodCount), getDayOfMonth(firstDay))
	);
}

function getWidgetAccess(head: Head, entitlement: Entitlement | undefined): WidgetAccess {
	const { firstInstallVersion, installDate } = head.settings;
	if (entitlement?.premium) return { type: 'premium' };
	const isLegacyInstall =
		Number.parseInt(firstInstallVersion, 10) < FIRST_MAJOR_VERSION_WITH_PREMIUM_WIDGETS;
	if (isLegacyInstall || entitlement?.source === 'legacy') return { type: 'legacy' };
	const endDay = entitlement?.trialEndsAt
		? getLocalTime(new Date(entitlement.trialEndsAt)).today
		: addDays(installDate, WIDGET_TRIAL_DAYS);
	const daysLeft = countDaysBetween(head.currentDay, endDay);
	return daysLeft > 0 ? { type: 'trial', endDay, daysLeft } : { type: 'locked' };
}

export function getAllowances(head: Head, entitlement: Entitlement | undefined): Allowances {
	const isPremium = entitlement?.premium === true;
	const activeCategoryCount = head.categories.filter(({ archived }) => !archived).length;
	return {
		isPremium,
		historyFirstDay: isPremium ? undefined : getFreeHistoryFirstDay(head),
		canAddRecurringItem: isPremium || head.recurringItems.length < FREE_LIMITS.recurringItems,
		canAddCategory: isPremium || activeCategoryCount < FREE_LIMITS.categories,
		canFetchPrices: isPremium,
		canExport: isPremium,
		widgets: getWidgetAccess(head, entitlement),
	};
}
