/**
 * A wallet's money counts at the rate that the user really got: with 100.00 sent and 500.00
 * received, spending 250.00 counts as 50.00, and an emptied wallet has no cost left.
 */
import { getById } from '../ledger/collections';
import { deriveRate, scaleAmount, type DecimalString, type Minor } from '../money';
import type { Head } from '../records/head';
import { RuleError } from '../rule-error';

export type WalletBalance = { balance: Minor; costBasisMain: Minor };

export function getWalletBalance(head: Head, walletId: string): WalletBalance {
	const total = { balance: 0, costBasisMain: 0 };
	for (const summary of Object.values(head.monthSummaries)) {
		const change = summary.wallets?.[walletId];
		total.balance += change?.balance ?? 0;
		total.costBasisMain += change?.costMain ?? 0;
	}
	return total;
}

/** Returns main currency per unit of the wallet's currency, or `undefined` for an empty wallet. */
export function getWalletRate(head: Head, walletId: string): DecimalString | undefined {
	const { balance, costBasisMain } = getWalletBalance(head, walletId);
	if (balance === 0) return undefined;
	return deriveRate(
		{ amount: balance, currency: getById(head.wallets, walletId).currency },
		{ amount: costBasisMain, currency: head.settings.mainCurrency }
	);
}

/** Returns what `amount` costs at the wallet's average rate, or `undefined` for an empty wallet. */
export function getCostAtWalletRate(wallet: WalletBalance, amount: Minor): Minor | undefined {
	return wallet.balance > 0
		? scaleAmount(wallet.costBasisMain, amount, wallet.balance)
		: undefined;
}

/** Ignores a difference in cost of one minor unit, which rounding can cause. */
export function hasWalletRateChanged(previous: Head, next: Head, walletId: string): boolean {
	const { balance, costBasisMain } = getWalletBalance(next, walletId);
	const expectedCost = getCostAtWalletRate(getWalletBalance(previous, walletId), balance);
	return expectedCost === undefined ? balance > 0 : Math.abs(costBasisMain - expectedCost) > 1;
}

export function createOverdraftError(head: Head, walletId: string, available: Minor): RuleError {
	return new RuleError('walletOverdrawn', {
		amount: available,
		currency: getById(head.wallets, walletId).currency,
	});
}

/** Refuses the change from `previous` to `next` if it leaves the wallet in an impossible state. */
export function assertWalletChangeValid(previous: Head, next: Head, walletId: string): void {
	const { balance, costBasisMain } = getWalletBalance(next, walletId);
	if (balance < 0)
		throw createOverdraftError(
			previous,
			walletId,
			getWalletBalance(previous, walletId).balance
		);
	if (costBasisMain < 0 || (balance === 0 && costBasisMain !== 0))
		throw new RuleError('walletFundsSpent');
	if (balance > 0 && getById(next.wallets, walletId).archived)
		throw new RuleError('walletArchived');
}
