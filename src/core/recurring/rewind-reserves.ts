/**
 * After the date has moved back across a period's end, the running and later periods still hold
 * the shares that were stored when they ended. A change to a reserved bill invalidates those.
 */
import { getCurrentPeriod } from '../budget/periods';
import { addDays } from '../calendar';
import { upsertById } from '../ledger/collections';
import { updateHead, type Ledger } from '../ledger/ledger';
import { sumAmounts } from '../money';
import type { Period, RecurringItem } from '../records/budget';
import { getItemAmountMain } from './item-amount';
import { revertPostings } from './postings';
import { isReservedBill } from './reserves';
import { sortByDueDay } from './schedule';

/** Assigns what earlier periods still hold to the bills due first, and releases any excess. */
function reassignReserves(ledger: Ledger, current: Period): Ledger {
	const { head } = ledger;
	const releasedMain = current.releasedMain ?? 0;
	const heldMain = sumAmounts(
		head.periods.filter(({ id }) => id < current.id),
		(period) => (period.reservedMain ?? 0) - (period.releasedMain ?? 0)
	);

	let unassignedMain = heldMain - releasedMain;
	let { recurringItems } = head;
	for (const item of sortByDueDay(head.recurringItems.filter(isReservedBill))) {
		const billMain = item.active ? (getItemAmountMain(head, item) ?? 0) : 0;
		const amountMain = Math.min(billMain, unassignedMain);
		const reserve = amountMain === 0 ? undefined : { amountMain, periodCount: 0 };
		recurringItems = upsertById(recurringItems, { ...item, reserve });
		unassignedMain -= amountMain;
	}

	const periods = head.periods.map((period) =>
		period.id < current.id
			? period
			: {
					...period,
					reservedMain: undefined,
					releasedMain:
						period.id === current.id ? releasedMain + unassignedMain : undefined,
				}
	);
	return updateHead(ledger, { recurringItems, periods });
}

/** Makes the shares derived again, if they are stored and `changedItem` is a reserved bill. */
export function rewindReserves(
	ledger: Ledger,
	changedItem: Pick<RecurringItem, 'kind' | 'frequency'>
): Ledger {
	const period = getCurrentPeriod(ledger.head);
	if (period.reservedMain === undefined || !isReservedBill(changedItem)) return ledger;

	let next = ledger;
	for (const { id } of ledger.head.recurringItems.filter(isReservedBill)) {
		next = revertPostings(next, id, addDays(period.lastDay, 1));
	}
	return reassignReserves(next, period);
}
