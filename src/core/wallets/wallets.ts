/** A wallet is archived and never deleted, because past entries and snapshots refer to it. */
import { getById, upsertById } from '../ledger/collections';
import { updateHead, type Ledger } from '../ledger/ledger';
import type { Head } from '../records/head';
import type { Wallet } from '../records/holdings';
import { RuleError } from '../rule-error';
import { validateName } from '../text';
import { getWalletBalance } from './balance';
import { listWalletMonths } from './records';

export type WalletInput = Omit<Wallet, 'archived'>;

export function isWalletCurrencyFixed(head: Head, walletId: string): boolean {
	return listWalletMonths(head, walletId).length > 0;
}

/** Adds the wallet, or edits the one with the same id. A wallet with records keeps its currency. */
export function saveWallet(ledger: Ledger, input: WalletInput): Ledger {
	const { head } = ledger;
	const existing = head.wallets.find(({ id }) => id === input.id);
	const otherNames = head.wallets.filter(({ id }) => id !== input.id).map(({ name }) => name);
	const keepsCurrency = existing && isWalletCurrencyFixed(head, existing.id);
	const wallet: Wallet = {
		id: input.id,
		name: validateName(input.name, otherNames),
		currency: keepsCurrency ? existing.currency : input.currency,
		archived: existing?.archived ?? false,
	};
	return updateHead(ledger, { wallets: upsertById(head.wallets, wallet) });
}

export function setWalletArchived(ledger: Ledger, walletId: string, archived: boolean): Ledger {
	const { head } = ledger;
	const wallet = getById(head.wallets, walletId);
	if (wallet.archived === archived) return ledger;
	if (archived && getWalletBalance(head, walletId).balance > 0)
		throw new RuleError('walletNotEmpty');
	return updateHead(ledger, { wallets: upsertById(head.wallets, { ...wallet, archived }) });
}
