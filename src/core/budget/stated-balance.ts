/**
 * A balance that the user states already includes all earlier spending: after a correction to
 * 1400.00 on the 11th, adding, editing or deleting an entry of the 4th leaves the pool at 1400.00.
 */
import { getMonthOfDay, type Day } from '../calendar';
import { getById, upsertById } from '../ledger/collections';
import {
	getMonthRecords,
	updateHead,
	updateMonth,
	type ChangeContext,
	type Ledger,
} from '../ledger/ledger';
import { checkMinor, type Minor } from '../money';
import type { Head } from '../records/head';
import type { Adjustment } from '../records/month';
import { RuleError } from '../rule-error';
import { findDayRecord } from './funds';
import { assertDayOpen, listPeriodsToClose } from './periods';
import { buildCurrentBudget, getPartsThrough, getPool } from './pool';

export function saveAdjustment(ledger: Ledger, adjustment: Adjustment): Ledger {
	return updateMonth(ledger, getMonthOfDay(adjustment.day), ({ adjustments }) => ({
		adjustments: upsertById(adjustments, adjustment),
	}));
}

/** Returns what is left to spend until pay day, with bills set aside and today's entries counted. */
export function getCurrentBalance(ledger: Ledger): Minor {
	const budget = buildCurrentBudget(ledger);
	return getPool(getPartsThrough(budget, ledger.head.currentDay));
}

/** During set-up or without a fund, `balance` is a starting balance and sets today's fund at once. */
export function correctBalance(ledger: Ledger, balance: Minor, context: ChangeContext): Ledger {
	const { head } = ledger;
	assertDayOpen(head, head.currentDay);
	if (listPeriodsToClose(head).length > 0) throw new RuleError('earlierPeriodOpen');
	const record = { id: context.createId(), day: head.currentDay, createdAt: context.timestamp };
	const isFundFrozen =
		head.setupState === 'complete' && findDayRecord(ledger, head.currentDay) !== undefined;
	const next = saveAdjustment(ledger, {
		...record,
		reason: isFundFrozen ? 'correction' : 'startingBalance',
		amountMain: checkMinor(balance - getCurrentBalance(ledger)),
	});
	return updateHead(next, { statedBalance: { ...record, typedAmountMain: balance } });
}

/** Whether an entry added now and dated `day` would be history only. */
export function isHistoryOnlyDay(head: Head, day: Day): boolean {
	return day < (head.statedBalance?.day ?? head.settings.installDate) && day < head.currentDay;
}

/** Whether a balance that the user typed already includes the payments due on `day`. */
export function isBeforeTypedBalance({ statedBalance }: Head, day: Day): boolean {
	return statedBalance?.typedAmountMain !== undefined && day < statedBalance.day;
}

/** Whether the record was already in the pool when the user typed the latest balance. */
export function isInStatedBalance(head: Head, record: { day: Day; createdAt: string }): boolean {
	const { statedBalance } = head;
	if (statedBalance?.typedAmountMain === undefined) return false;
	return record.day <= statedBalance.day && record.createdAt < statedBalance.createdAt;
}

/** Cancels `poolChange` in the stated balance's adjustment, so that the balance is preserved. */
export function offsetStatedBalance(ledger: Ledger, poolChange: Minor): Ledger {
	const { statedBalance } = ledger.head;
	if (poolChange === 0 || !statedBalance) return ledger;
	const { adjustments } = getMonthRecords(ledger, getMonthOfDay(statedBalance.day));
	const adjustment = getById(adjustments, statedBalance.id);
	return saveAdjustment(ledger, {
		...adjustment,
		amountMain: checkMinor(adjustment.amountMain - poolChange),
	});
}

/** Offsets the replacement of `previous` by `next`, as far as the stated balance includes them. */
export function offsetReplacedRecord<Item extends { day: Day; createdAt: string }>(
	ledger: Ledger,
	{ previous, next }: { previous: Item | undefined; next: Item | undefined },
	getPoolEffect: (record: Item) => Minor
): Ledger {
	const getIncludedEffect = (record: Item | undefined): Minor =>
		record && isInStatedBalance(ledger.head, record) ? getPoolEffect(record) : 0;
	return offsetStatedBalance(ledger, getIncludedEffect(next) - getIncludedEffect(previous));
}
