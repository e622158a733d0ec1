import type { Day } from '../calendar';
import { convertMoney, sumAmounts, type Minor, type Money } from '../money';
import type { RecurringItem } from '../records/budget';
import type { Head } from '../records/head';
import { listUnpostedDueDays } from './schedule';

/** Returns the item's amount at its last known rate, or `undefined` while it has none. */
export function getItemAmountMain(head: Head, item: RecurringItem): Minor | undefined {
	if (item.rateToMain === undefined) return undefined;
	return convertMoney(item, item.rateToMain, head.settings.mainCurrency);
}

/** Sums the due dates through `lastDay` that have not been posted. Items with no rate are left out. */
export function sumUnpostedAmounts(head: Head, kind: RecurringItem['kind'], lastDay: Day): Minor {
	return sumAmounts(
		head.recurringItems.filter((item) => item.kind === kind && item.nextDueDay <= lastDay),
		(item) => listUnpostedDueDays(item, lastDay).length * (getItemAmountMain(head, item) ?? 0)
	);
}

/** Returns a posting or active item that the pool leaves out because it has no rate. */
export function findAmountWithoutRate(head: Head): (Money & { name: string }) | undefined {
	return (
		head.unratedPostings[0] ??
		head.recurringItems.find((item) => item.active && item.rateToMain === undefined)
	);
}
