/** The records that a bank row may duplicate, and that must not be counted a second time. */
import type { Day, DayRange } from '../calendar';
import { mapInChunks, type ProgressReporter } from '../csv/progress';
import { listRecords, type Ledger } from '../ledger/ledger';
import type { Currency, Minor } from '../money';
import type { Head } from '../records/head';
import type { Transaction } from '../records/month';
import { getItemAmountMain } from '../recurring/item-amount';
import { listUnpostedDueDays } from '../recurring/schedule';

/** Each type has a label under `matches` in the `import` translations. */
export type MatchType = 'imported' | 'entry' | 'recurring' | 'vault' | 'wallet';

export type MatchCandidate = {
	type: MatchType;
	day: Day;
	/** The direction as the bank account sees it: a vault deposit is money out. */
	isOutgoing: boolean;
	amount: Minor;
	currency: Currency;
	/** Absent while no rate is known. */
	amountMain: Minor | undefined;
	note: string;
	transactionId?: string;
	recurringId?: string;
	importKey?: string;
};

function getMatchType({ recurringId, importKey }: Transaction): MatchType {
	if (recurringId) return 'recurring';
	return importKey ? 'imported' : 'entry';
}

function createTransactionCandidate(transaction: Transaction): MatchCandidate {
	const { id, kind, day, amount, currency, amountMain, note, recurringId, importKey } =
		transaction;
	return {
		type: getMatchType(transaction),
		day,
		isOutgoing: kind === 'expense',
		amount,
		currency,
		amountMain,
		note,
		transactionId: id,
		recurringId,
		importKey,
	};
}

function listDueCandidates(head: Head, lastDay: Day): MatchCandidate[] {
	const dueItems = head.recurringItems.flatMap((item) => {
		const amountMain = getItemAmountMain(head, item);
		return listUnpostedDueDays(item, lastDay).map((day) => ({
			...item,
			day,
			amountMain,
			recurringId: item.id,
		}));
	});
	const unrated = head.unratedPostings.map((posting) => ({ ...posting, amountMain: undefined }));
	return [...dueItems, ...unrated].map(
		({ kind, day, amount, currency, amountMain, name, recurringId }) => ({
			type: 'recurring',
			day,
			isOutgoing: kind === 'expense',
			amount,
			currency,
			amountMain,
			note: name,
			recurringId,
		})
	);
}

function listVaultCandidates({ vault }: Head): MatchCandidate[] {
	return vault.movements
		.filter(({ type }) => type !== 'opening')
		.map(({ type, day, amountVault, amountMain, note }) => ({
			type: 'vault',
			day,
			isOutgoing: type === 'deposit',
			amount: amountVault,
			currency: vault.currency,
			amountMain,
			note,
		}));
}

function listWalletCandidates(ledger: Ledger, range: DayRange): MatchCandidate[] {
	return listRecords(ledger, 'walletMovements', range)
		.filter(({ type }) => type !== 'extra')
		.map(({ type, day, costMain, note }) => ({
			type: 'wallet',
			day,
			isOutgoing: type === 'transferIn',
			amount: costMain,
			currency: ledger.head.settings.mainCurrency,
			amountMain: costMain,
			note,
		}));
}

export async function listMatchCandidates(
	ledger: Ledger,
	range: DayRange,
	reportProgress: ProgressReporter
): Promise<MatchCandidate[]> {
	const transactions = listRecords(ledger, 'transactions', range);
	const candidates = await mapInChunks(transactions, reportProgress, createTransactionCandidate);
	return candidates.concat(
		listDueCandidates(ledger.head, range.lastDay),
		listVaultCandidates(ledger.head),
		listWalletCandidates(ledger, range)
	);
}
