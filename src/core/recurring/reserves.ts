/**
 * A quarterly or yearly bill is set aside in equal shares: 960.00 due in twelve periods takes
 * 80.00 from each. The due period gets the earlier shares back and bears the posted amount.
 */
import { countPeriodsThrough, getPeriodOfDay, savePeriod } from '../budget/periods';
import type { Day } from '../calendar';
import { getById, upsertById } from '../ledger/collections';
import { updateHead, type Ledger } from '../ledger/ledger';
import { getEqualShare, sumAmounts, type Minor } from '../money';
import type { Period, RecurringItem } from '../records/budget';
import type { Head } from '../records/head';
import { getItemAmountMain } from './item-amount';
import { INTERVALS, isPostedSince } from './schedule';

export function isReservedBill(item: Pick<RecurringItem, 'kind' | 'frequency'>): boolean {
	return (
		item.kind === 'expense' && (item.frequency === 'quarterly' || item.frequency === 'yearly')
	);
}

/** Returns what the unended `period` sets aside for `item`, or `undefined` if it takes no share. */
export function getReserveShare(
	head: Head,
	period: Period,
	item: RecurringItem
): Minor | undefined {
	if (!item.active || !isReservedBill(item)) return undefined;
	const amountMain = getItemAmountMain(head, item);
	const isPostedInPeriod = isPostedSince(item, period.firstDay);
	if (amountMain === undefined || isPostedInPeriod || item.nextDueDay <= period.lastDay) {
		return undefined;
	}
	const reserve = item.reserve ?? { amountMain: 0, periodCount: 0 };
	const periodsLeft = countPeriodsThrough(head, period, item.nextDueDay);
	// A bill added one whole interval before its due date spans 13 periods but takes 12 shares.
	const spansExtraPeriod =
		reserve.periodCount + periodsLeft === INTERVALS[item.frequency].length + 1;
	const sharesLeft = spansExtraPeriod ? periodsLeft - 1 : periodsLeft;
	return getEqualShare(amountMain - reserve.amountMain, sharesLeft, 0);
}

export function getPeriodReserves(
	head: Head,
	period: Period
): { reserved: Minor; released: Minor } {
	const itemsStillDue = head.recurringItems.filter(
		(item) =>
			item.active && item.nextDueDay >= period.firstDay && item.nextDueDay <= period.lastDay
	);
	return {
		reserved:
			period.reservedMain ??
			sumAmounts(head.recurringItems, (item) => getReserveShare(head, period, item) ?? 0),
		released:
			(period.releasedMain ?? 0) +
			sumAmounts(itemsStillDue, (item) => item.reserve?.amountMain ?? 0),
	};
}

/** Stores the shares of a period that is ending. Does nothing if it has ended before. */
export function freezeReserves(ledger: Ledger, period: Period): Ledger {
	if (period.reservedMain !== undefined) return ledger;
	const { head } = ledger;
	const recurringItems = head.recurringItems.map((item) => {
		const share = getReserveShare(head, period, item);
		if (share === undefined) return item;
		const amountMain = (item.reserve?.amountMain ?? 0) + share;
		return {
			...item,
			reserve: { amountMain, periodCount: (item.reserve?.periodCount ?? 0) + 1 },
		};
	});
	const reservedMain = getPeriodReserves(head, period).reserved;
	return savePeriod(updateHead(ledger, { recurringItems }), { ...period, reservedMain });
}

/** Returns the item's reserve to the period of `day`. */
export function releaseReserve(ledger: Ledger, itemId: string, day: Day): Ledger {
	const { reserve, ...item } = getById(ledger.head.recurringItems, itemId);
	if (!reserve) return ledger;
	const period = getPeriodOfDay(ledger.head, day);
	const recurringItems = upsertById<RecurringItem>(ledger.head.recurringItems, item);
	const releasedMain = (period.releasedMain ?? 0) + reserve.amountMain;
	return savePeriod(updateHead(ledger, { recurringItems }), { ...period, releasedMain });
}
