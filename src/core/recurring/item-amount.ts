import { convertMoney, type Minor } from '../money';
import type { RecurringItem } from '../records/budget';
import type { Head } from '../records/head';

/** Returns the item's amount at its last known rate, or `undefined` while it has none. */
export function getItemAmountMain(head: Head, item: RecurringItem): Minor | undefined {
	if (item.rateToMain === undefined) return undefined;
	return convertMoney(item, item.rateToMain, head.settings.mainCurrency);
}
