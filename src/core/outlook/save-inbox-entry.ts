/**
 * Saves an entry made outside the app, once, on the day it was made: 40.00 logged at 23:58 and
 * delivered twice the next morning is one expense of the day before.
 */
import { getCurrentPeriod, getWritableDay, isDayClosed } from '../budget/periods';
import { getEarlierDay, getLaterDay, isDayInRange, type Day } from '../calendar';
import { getEntryDayRange } from '../input/dates';
import { listRecords, updateHead, type ChangeContext, type Ledger } from '../ledger/ledger';
import type { Currency, DecimalString } from '../money';
import type { Head } from '../records/head';
import { saveTransaction } from '../transactions/save';
import type { InboxEntry } from './inbox-entry';

/** An entry whose own day cannot be written takes today's date, so that it is not lost. */
function getTransactionDay(head: Head, entry: InboxEntry, today: Day): Day {
	const isWritable =
		isDayInRange(entry.day, getEntryDayRange(today)) && !isDayClosed(head, entry.day);
	return isWritable ? entry.day : getLaterDay(today, getWritableDay(head));
}

/** An earlier delivery may have been saved on any day from the entry's own to `day`. */
function isSaved(ledger: Ledger, entry: InboxEntry, day: Day): boolean {
	const firstDay = getEarlierDay(entry.day, day);
	const range = { firstDay, lastDay: getLaterDay(day, ledger.head.currentDay) };
	const records = [...listRecords(ledger, 'transactions', range), ...ledger.head.unratedPostings];
	return records.some(({ id }) => id === entry.id);
}

/**
 * An entry is foreign only if the main currency has changed since it was made. That change gave
 * a rate to the recurring items and transactions in the former currency.
 */
function findRateToMain(ledger: Ledger, currency: Currency): DecimalString | undefined {
	const { head } = ledger;
	if (currency === head.settings.mainCurrency) return undefined;
	const transactions = listRecords(ledger, 'transactions', getCurrentPeriod(head));
	return [...head.recurringItems, ...transactions].find((record) => record.currency === currency)
		?.rateToMain;
}

export function saveInboxEntry(ledger: Ledger, entry: InboxEntry, context: ChangeContext): Ledger {
	const { head } = ledger;
	const day = getTransactionDay(head, entry, context.today);
	if (isSaved(ledger, entry, day)) return ledger;

	const { id, amount, currency } = entry;
	const rateToMain = findRateToMain(ledger, currency);
	const time = day === entry.day ? entry.time : undefined;
	// A restore may have replaced the categories since the entry was made.
	const categoryId = head.categories.find((category) => category.id === entry.categoryId)?.id;
	const expense = { id, kind: 'expense', amount, currency, day, time, categoryId } as const;
	if (currency !== head.settings.mainCurrency && rateToMain === undefined) {
		const unratedPostings = [...head.unratedPostings, { ...expense, name: '' }];
		return updateHead(ledger, { unratedPostings });
	}
	return saveTransaction(
		ledger,
		{ ...expense, rateToMain, note: '' },
		// The time of creation decides whether a stated balance already includes the entry.
		{ ...context, timestamp: entry.createdAt }
	);
}
