/** The Log sheet's fields, and their conversion from and to a transaction. */
import type { Day } from '@/core/calendar';
import type { LogLink } from '@/core/input/log-link';
import type { Currency, DecimalString, Minor } from '@/core/money';
import type { Head } from '@/core/records/head';
import type { Transaction } from '@/core/records/month';
import type { TransactionInput } from '@/core/transactions/save';
import { getWalletBalance } from '@/core/wallets/balance';
import type { Formatter } from '@/i18n/formatter';

export const NOT_SPREAD = 1;

export type EntryValues = {
	/** Created when the form opens, so that a repeated save adds once. */
	id: string;
	kind: Transaction['kind'];
	amount: string;
	currency: Currency;
	rate: string | null;
	categoryId: string | null;
	note: string;
	/** Null means today, also if the sheet stays open past midnight. */
	day: Day | null;
	walletId: string | null;
	spreadCount: number;
	startsNextPeriod: boolean;
};

export function getNewEntryValues(
	id: string,
	head: Head,
	link: LogLink,
	formatter: Formatter
): EntryValues {
	const currency = head.settings.mainCurrency;
	const categories = head.categories.filter(({ archived }) => !archived);
	const category =
		link.category ??
		categories.find((candidate) => candidate.id === head.lastCategoryId) ??
		categories[0];
	return {
		id,
		kind: 'expense',
		amount: link.amount === undefined ? '' : formatter.formatAmountInput(link.amount, currency),
		currency,
		rate: null,
		categoryId: category?.id ?? null,
		note: link.note ?? '',
		day: null,
		walletId: null,
		spreadCount: NOT_SPREAD,
		startsNextPeriod: false,
	};
}

export function getStoredEntryValues(transaction: Transaction, formatter: Formatter): EntryValues {
	const { id, kind, currency, note, day, spread } = transaction;
	return {
		id,
		kind,
		currency,
		note,
		day,
		amount: formatter.formatAmountInput(transaction.amount, currency),
		rate: null,
		categoryId: transaction.categoryId ?? null,
		walletId: transaction.walletId ?? null,
		spreadCount: spread?.periodCount ?? NOT_SPREAD,
		startsNextPeriod: spread?.startsNextPeriod ?? false,
	};
}

export function canSpread(values: EntryValues, stored: Transaction | undefined): boolean {
	return values.kind !== 'refund' && !values.walletId && !stored?.recurringId;
}

/** A wallet supplies its own rate, except for a new refund into an empty one. */
export function needsRate(
	head: Head,
	values: EntryValues,
	stored: Transaction | undefined
): boolean {
	if (values.currency === head.settings.mainCurrency) return false;
	if (!values.walletId) return true;
	const isStoredRefund = stored?.kind === 'refund' && stored.walletId === values.walletId;
	return (
		values.kind === 'refund' &&
		!isStoredRefund &&
		getWalletBalance(head, values.walletId).balance === 0
	);
}

export type EntryDraft = Omit<TransactionInput, 'day'> & { day: Day | null };

export function createEntryDraft(
	values: EntryValues,
	parsed: { amount: Minor; rateToMain: DecimalString | undefined },
	stored: Transaction | undefined
): EntryDraft {
	const { id, kind, currency, note, day, spreadCount, startsNextPeriod } = values;
	const isSpread = canSpread(values, stored) && spreadCount !== NOT_SPREAD;
	return {
		id,
		kind,
		currency,
		note,
		day,
		...parsed,
		categoryId: kind === 'income' ? undefined : (values.categoryId ?? undefined),
		walletId: values.walletId ?? undefined,
		spread: isSpread ? { periodCount: spreadCount, startsNextPeriod } : undefined,
		previousDay: stored?.day,
	};
}
