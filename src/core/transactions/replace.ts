/** Adds, replaces or removes a transaction, and validates its period and wallet. */
import { assertDayOpen } from '../budget/periods';
import { getSpreadShare } from '../budget/spreads';
import { isInStatedBalance, offsetStatedBalance } from '../budget/stated-balance';
import { getMonthOfDay } from '../calendar';
import { removeById, upsertById } from '../ledger/collections';
import { getMonthRecords, updateMonth, type Ledger } from '../ledger/ledger';
import { negateAmount, type Minor } from '../money';
import type { Head } from '../records/head';
import type { Transaction } from '../records/month';
import { assertWalletChangeValid } from '../wallets/balance';

/** Locates a transaction: `day` names the month file that holds it. */
export type TransactionKey = Pick<Transaction, 'id' | 'day'>;

export function findTransaction(ledger: Ledger, key: TransactionKey): Transaction | undefined {
	return getMonthRecords(ledger, getMonthOfDay(key.day)).transactions.findLast(
		({ id }) => id === key.id
	);
}

function getPoolEffect({ kind, amountMain, spread, walletId, historyOnly }: Transaction): Minor {
	if (walletId || historyOnly) return 0;
	const amount = spread ? getSpreadShare(amountMain, spread, 0) : amountMain;
	return kind === 'expense' ? negateAmount(amount) : amount;
}

function isTransactionInStatedBalance(head: Head, transaction: Transaction): boolean {
	if (!transaction.recurringId) return isInStatedBalance(head, transaction);
	// A posting counts whatever its date. During set-up, `refreshSetupFund` offsets it instead.
	const { statedBalance, setupState } = head;
	if (statedBalance?.typedAmountMain === undefined || setupState !== 'complete') return false;
	return transaction.createdAt <= statedBalance.createdAt;
}

/** Returns the part of the transaction's pool effect that the latest typed balance includes. */
export function getStatedPoolEffect(head: Head, transaction: Transaction | undefined): Minor {
	return transaction && isTransactionInStatedBalance(head, transaction)
		? getPoolEffect(transaction)
		: 0;
}

/** A changed spread is not offset: it only moves the same amount between periods. */
function getStatedPoolChange(
	head: Head,
	previous: Transaction | undefined,
	next: Transaction | undefined
): Minor {
	const nextEffect = getStatedPoolEffect(head, next);
	const isAmountUnchanged =
		previous &&
		next &&
		getStatedPoolEffect(head, { ...previous, spread: next.spread }) === nextEffect;
	return isAmountUnchanged ? 0 : nextEffect - getStatedPoolEffect(head, previous);
}

export function replaceTransaction(
	ledger: Ledger,
	previous: Transaction | undefined,
	next: Transaction | undefined
): Ledger {
	let changed = ledger;
	if (previous && (!next || getMonthOfDay(next.day) !== getMonthOfDay(previous.day))) {
		changed = updateMonth(changed, getMonthOfDay(previous.day), ({ transactions }) => ({
			transactions: removeById(transactions, previous.id),
		}));
	}
	if (next) {
		changed = updateMonth(changed, getMonthOfDay(next.day), ({ transactions }) => ({
			transactions: upsertById(transactions, next),
		}));
	}
	for (const transaction of [previous, next]) {
		if (transaction) assertDayOpen(ledger.head, transaction.day);
		if (transaction?.walletId)
			assertWalletChangeValid(ledger.head, changed.head, transaction.walletId);
	}
	return offsetStatedBalance(changed, getStatedPoolChange(ledger.head, previous, next));
}

/** Deleting a transaction that is already gone changes nothing. */
export function deleteTransaction(ledger: Ledger, key: TransactionKey): Ledger {
	const transaction = findTransaction(ledger, key);
	return transaction ? replaceTransaction(ledger, transaction, undefined) : ledger;
}

/** Undoes a deletion or, given the edited transaction's key, an edit. */
export function restoreTransaction(
	ledger: Ledger,
	transaction: Transaction,
	editedKey: TransactionKey = transaction
): Ledger {
	return replaceTransaction(ledger, findTransaction(ledger, editedKey), transaction);
}
