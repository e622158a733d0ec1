/** Turns what the Log sheet or a quick entry supplies into a stored transaction. */
import { getPeriodOfDay } from '../budget/periods';
import { isHistoryOnlyDay, isInStatedBalance } from '../budget/stated-balance';
import { isDayInRange, type Day } from '../calendar';
import { addRecentCurrency } from '../conversion';
import { validateEntryDay } from '../input/dates';
import { getById, upsertById } from '../ledger/collections';
import { updateHead, type ChangeContext, type Ledger } from '../ledger/ledger';
import type { DecimalString } from '../money';
import type { Head } from '../records/head';
import { spreadSchema, type Spread, type Transaction } from '../records/month';
import { RuleError } from '../rule-error';
import { validateNote } from '../text';
import { findTransaction, replaceTransaction } from './replace';
import { valueTransaction } from './valuation';

export type TransactionInput = Pick<
	Transaction,
	| 'id'
	| 'kind'
	| 'amount'
	| 'currency'
	| 'day'
	| 'note'
	| 'time'
	| 'categoryId'
	| 'walletId'
	| 'spread'
> & {
	/** Required for a new entry in a foreign currency, unless a funded wallet supplies the rate. */
	rateToMain?: DecimalString;
	/** The stored date of the transaction being edited. */
	previousDay?: Day;
};

function validateSpread({ spread, kind, walletId }: TransactionInput): Spread | undefined {
	if (!spread) return undefined;
	if (kind === 'refund' || walletId || !spreadSchema.safeParse(spread).success)
		throw new RuleError('spreadInvalid');
	return { ...spread, startsNextPeriod: kind === 'income' && spread.startsNextPeriod };
}

/** A posting keeps its kind and its period, so that each period bears its own bills. */
function restrictToPosting(
	head: Head,
	input: TransactionInput,
	posting: Transaction
): TransactionInput {
	if (
		input.day > head.currentDay ||
		!isDayInRange(input.day, getPeriodOfDay(head, posting.day))
	) {
		throw new RuleError('postingOutsidePeriod');
	}
	return { ...input, kind: posting.kind, walletId: undefined, spread: undefined };
}

function isHistoryOnly(
	head: Head,
	transaction: Transaction,
	existing: Transaction | undefined
): boolean {
	if (transaction.recurringId) return existing?.historyOnly === true;
	if (transaction.walletId || !isHistoryOnlyDay(head, transaction.day)) return false;
	const staysCounted =
		existing &&
		!existing.historyOnly &&
		transaction.day >= head.settings.installDate &&
		isInStatedBalance(head, transaction);
	return !staysCounted;
}

function buildTransaction(
	head: Head,
	input: TransactionInput,
	existing: Transaction | undefined,
	context: ChangeContext
): Transaction {
	const { id, kind, amount, day } = input;
	const walletId = kind === 'income' ? undefined : input.walletId;
	const currentTime = day === context.today ? context.time : undefined;
	const transaction: Transaction = {
		id,
		kind,
		amount,
		day,
		walletId,
		...valueTransaction(head, { ...input, walletId }, existing),
		categoryId: input.categoryId && getById(head.categories, input.categoryId).id,
		note: validateNote(input.note),
		spread: validateSpread({ ...input, walletId }),
		time: input.time ?? (existing ? existing.time : currentTime),
		createdAt: existing?.createdAt ?? context.timestamp,
		recurringId: existing?.recurringId,
		importKey: existing?.importKey,
	};
	return isHistoryOnly(head, transaction, existing)
		? { ...transaction, historyOnly: true }
		: transaction;
}

/** Remembers the category and currency for the next entry. The first expense ends set-up. */
function recordUsage(ledger: Ledger, transaction: Transaction): Ledger {
	const { head } = ledger;
	const { categoryId, kind, currency, createdAt } = transaction;
	const category = categoryId
		? { ...getById(head.categories, categoryId), lastUsedAt: createdAt }
		: undefined;
	return updateHead(ledger, {
		categories: category ? upsertById(head.categories, category) : head.categories,
		lastCategoryId: categoryId ?? head.lastCategoryId,
		recentCurrencies: addRecentCurrency(head, currency),
		setupState: kind === 'expense' && head.setupState === 'open' ? 'complete' : head.setupState,
	});
}

/** Adds the transaction, or edits the one with the same id. */
export function saveTransaction(
	ledger: Ledger,
	input: TransactionInput,
	context: ChangeContext
): Ledger {
	const { head } = ledger;
	validateEntryDay(input.day, context.today);
	const existing =
		findTransaction(ledger, { id: input.id, day: input.previousDay ?? input.day }) ??
		findTransaction(ledger, input);
	const allowedInput = existing?.recurringId ? restrictToPosting(head, input, existing) : input;
	const transaction = buildTransaction(head, allowedInput, existing, context);
	const next = replaceTransaction(ledger, existing, transaction);
	return existing ? next : recordUsage(next, transaction);
}
