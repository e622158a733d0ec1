/** Freezes a transaction's main-currency amount. An edit keeps the rate that it was saved at. */
import { convertEntry } from '../conversion';
import { getById } from '../ledger/collections';
import { deriveRate, scaleAmount, type DecimalString, type Minor } from '../money';
import type { Head } from '../records/head';
import type { Transaction } from '../records/month';
import {
	createOverdraftError,
	getCostAtWalletRate,
	getWalletBalance,
	type WalletBalance,
} from '../wallets/balance';

type Entry = Pick<Transaction, 'kind' | 'amount' | 'currency' | 'walletId'> & {
	rateToMain?: DecimalString;
};
type Valuation = Pick<Transaction, 'currency' | 'rateToMain' | 'amountMain'>;

function getBalanceWithout(
	head: Head,
	walletId: string,
	existing: Transaction | undefined
): WalletBalance {
	const current = getWalletBalance(head, walletId);
	if (existing?.walletId !== walletId) return current;
	const sign = existing.kind === 'expense' ? 1 : -1;
	return {
		balance: current.balance + sign * existing.amount,
		costBasisMain: current.costBasisMain + sign * existing.amountMain,
	};
}

function getWalletCost(
	head: Head,
	entry: Entry,
	walletId: string,
	existing: Transaction | undefined
): Minor {
	const original =
		existing?.walletId === walletId && existing.kind === entry.kind ? existing : undefined;
	if (original?.amount === entry.amount) return original.amountMain;

	const wallet = getBalanceWithout(head, walletId, existing);
	const isExpense = entry.kind === 'expense';
	if (isExpense && entry.amount > wallet.balance)
		throw createOverdraftError(head, walletId, Math.max(wallet.balance, 0));
	if (isExpense && entry.amount === wallet.balance) return wallet.costBasisMain;
	if (original) return scaleAmount(original.amountMain, entry.amount, original.amount);
	// A refund into an empty wallet enters at the day's rate.
	return (
		getCostAtWalletRate(wallet, entry.amount) ??
		convertEntry(entry, entry.rateToMain, head.settings.mainCurrency).amount
	);
}

export function valueTransaction(
	head: Head,
	entry: Entry,
	existing: Transaction | undefined
): Valuation {
	const { mainCurrency } = head.settings;
	if (entry.walletId) {
		const { currency } = getById(head.wallets, entry.walletId);
		const amountMain = getWalletCost(head, { ...entry, currency }, entry.walletId, existing);
		const rateToMain = deriveRate(
			{ amount: entry.amount, currency },
			{ amount: amountMain, currency: mainCurrency }
		);
		return { currency, rateToMain, amountMain };
	}
	const { currency } = entry;
	const original = existing?.currency === currency ? existing : undefined;
	const rateToMain = entry.rateToMain ?? original?.rateToMain;
	if (
		original?.amount === entry.amount &&
		original.rateToMain === rateToMain &&
		!original.walletId
	) {
		return { currency, rateToMain: original.rateToMain, amountMain: original.amountMain };
	}
	const converted = convertEntry(entry, rateToMain, mainCurrency);
	return { currency, rateToMain: converted.rate, amountMain: converted.amount };
}
