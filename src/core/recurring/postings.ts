/** A posting records that a due date has passed. It replaces the amount that the pool expected. */
import { getCurrentPeriod, getWritableDay, isDayClosed } from '../budget/periods';
import { isBeforeTypedBalance } from '../budget/stated-balance';
import { getMonthOfDay, listMonths, type Day } from '../calendar';
import { getById, removeById, upsertById } from '../ledger/collections';
import {
	listRecords,
	updateHead,
	updateMonth,
	type ChangeContext,
	type Ledger,
} from '../ledger/ledger';
import { convertMoney, type Currency, type DecimalString } from '../money';
import type { UnratedPosting } from '../records/budget';
import type { Head } from '../records/head';
import type { Transaction } from '../records/month';
import { releaseReserve } from './reserves';
import { listUnpostedDueDays, shiftDueDay } from './schedule';

export function appendPosting(ledger: Ledger, posting: Transaction): Ledger {
	return updateMonth(ledger, getMonthOfDay(posting.day), ({ transactions }) => ({
		transactions: [...transactions, posting],
	}));
}

/** A starting balance includes the postings made during set-up, so they take its timestamp. */
function getPostingTimestamp(head: Head, day: Day, context: ChangeContext): string {
	const { setupState, statedBalance } = head;
	const isInStartingBalance = setupState === 'open' && statedBalance && day <= statedBalance.day;
	return isInStartingBalance ? statedBalance.createdAt : context.timestamp;
}

function insertPosting(
	ledger: Ledger,
	{ name, ...posting }: UnratedPosting & Pick<Transaction, 'historyOnly'>,
	rateToMain: DecimalString,
	context: ChangeContext
): Ledger {
	return appendPosting(ledger, {
		...posting,
		note: name,
		rateToMain,
		amountMain: convertMoney(posting, rateToMain, ledger.head.settings.mainCurrency),
		createdAt: getPostingTimestamp(ledger.head, posting.day, context),
	});
}

function postDueDay(ledger: Ledger, itemId: string, day: Day, context: ChangeContext): Ledger {
	const released = releaseReserve(ledger, itemId, day);
	const { recurringItems, unratedPostings } = released.head;
	const item = getById(recurringItems, itemId);
	const advancedItem = { ...item, lastPostedDay: day, nextDueDay: shiftDueDay(item, day, 1) };
	const advanced = updateHead(released, {
		recurringItems: upsertById(recurringItems, advancedItem),
	});

	const { kind, name, amount, currency, categoryId } = item;
	const posting = {
		id: context.createId(),
		recurringId: itemId,
		day,
		kind,
		name,
		amount,
		currency,
		categoryId,
	};
	return item.rateToMain === undefined
		? updateHead(advanced, { unratedPostings: [...unratedPostings, posting] })
		: insertPosting(advanced, posting, item.rateToMain, context);
}

/** Posts every unposted due date through `lastDay`, once. */
export function postDueItems(ledger: Ledger, lastDay: Day, context: ChangeContext): Ledger {
	let next = ledger;
	for (const item of ledger.head.recurringItems) {
		for (const day of listUnpostedDueDays(item, lastDay)) {
			next = postDueDay(next, item.id, day, context);
		}
	}
	return next;
}

/** Like any entry, a new item's postings are history only when they precede a typed balance. */
export function markHistoryOnlyPostings(ledger: Ledger, itemId: string): Ledger {
	const { head } = ledger;
	let next = ledger;
	for (const posting of listRecords(ledger, 'transactions', getCurrentPeriod(head))) {
		if (posting.recurringId === itemId && isBeforeTypedBalance(head, posting.day)) {
			next = updateMonth(next, getMonthOfDay(posting.day), ({ transactions }) => ({
				transactions: upsertById(transactions, { ...posting, historyOnly: true }),
			}));
		}
	}
	return next;
}

/** Turns the item's postings from `fromDay` on back into unposted due dates. */
export function revertPostings(ledger: Ledger, itemId: string, fromDay: Day): Ledger {
	const item = getById(ledger.head.recurringItems, itemId);
	if (!item.lastPostedDay || item.lastPostedDay < fromDay) return ledger;

	const range = { firstDay: fromDay, lastDay: item.lastPostedDay };
	const postings = listRecords(ledger, 'transactions', range).filter(
		({ recurringId }) => recurringId === itemId
	);
	const unrated = ledger.head.unratedPostings.filter(
		({ recurringId, day }) => recurringId === itemId && day >= fromDay
	);
	const [nextDueDay] = [...postings, ...unrated].map(({ day }) => day).sort();
	if (!nextDueDay) return ledger;

	let next = updateHead(ledger, {
		recurringItems: upsertById(ledger.head.recurringItems, {
			...item,
			nextDueDay,
			lastPostedDay: shiftDueDay(item, nextDueDay, -1),
		}),
		unratedPostings: ledger.head.unratedPostings.filter(
			(posting) => !unrated.includes(posting)
		),
	});
	for (const month of listMonths(range)) {
		next = updateMonth(next, month, ({ transactions }) => ({
			transactions: transactions.filter((transaction) => !postings.includes(transaction)),
		}));
	}
	return next;
}

function resolveUnratedPosting(
	ledger: Ledger,
	posting: UnratedPosting,
	rateToMain: DecimalString,
	context: ChangeContext
): Ledger {
	const { head } = ledger;
	const next = updateHead(ledger, {
		unratedPostings: removeById(head.unratedPostings, posting.id),
	});
	if (isBeforeTypedBalance(head, posting.day)) {
		return insertPosting(next, { ...posting, historyOnly: true }, rateToMain, context);
	}
	const day = isDayClosed(head, posting.day) ? getWritableDay(head) : posting.day;
	return insertPosting(next, { ...posting, day }, rateToMain, context);
}

/**
 * Gives foreign recurring items their latest rate and posts the due dates that waited for one.
 * Returns the same ledger when nothing changes.
 */
export function applyRecurringRates(
	ledger: Ledger,
	getRateToMain: (currency: Currency) => DecimalString | undefined,
	context: ChangeContext
): Ledger {
	let next = ledger;
	for (const item of ledger.head.recurringItems) {
		if (item.currency === ledger.head.settings.mainCurrency) continue;
		const rateToMain = getRateToMain(item.currency);
		if (rateToMain === undefined || rateToMain === item.rateToMain) continue;
		next = updateHead(next, {
			recurringItems: upsertById(next.head.recurringItems, { ...item, rateToMain }),
		});
	}
	for (const posting of ledger.head.unratedPostings) {
		const rateToMain = getRateToMain(posting.currency);
		if (rateToMain !== undefined)
			next = resolveUnratedPosting(next, posting, rateToMain, context);
	}
	return next;
}
