/** A wallet's records are its movements and the transactions paid from or refunded to it. */
import type { Month } from '../calendar';
import { getMonthRecords, listStoredMonths, requireMonths, type Ledger } from '../ledger/ledger';
import { sortByDayDescending } from '../ledger/record-order';
import { negateAmount, sumAmounts } from '../money';
import type { Head } from '../records/head';
import type { Transaction, WalletMovement } from '../records/month';
import type { WalletBalance } from './balance';

export type WalletRecord = WalletMovement | Transaction;

export function isWalletMovement(record: WalletRecord): record is WalletMovement {
	return 'costMain' in record;
}

/** Returns what the record adds to its wallet; both amounts are negative for money that leaves. */
export function getWalletChange(record: WalletRecord): WalletBalance {
	const isOutgoing = isWalletMovement(record)
		? record.type === 'transferOut'
		: record.kind === 'expense';
	const cost = isWalletMovement(record) ? record.costMain : record.amountMain;
	return isOutgoing
		? { balance: negateAmount(record.amount), costBasisMain: negateAmount(cost) }
		: { balance: record.amount, costBasisMain: cost };
}

/** Returns the months whose summary names the wallet, latest first. */
export function listWalletMonths(head: Head, walletId: string): Month[] {
	return listStoredMonths(head)
		.filter((month) => head.monthSummaries[month]?.wallets?.[walletId])
		.reverse();
}

/** Returns the records of the wallet's latest `monthCount` months (default: all), latest first. */
export function listWalletRecords(
	ledger: Ledger,
	walletId: string,
	monthCount?: number
): WalletRecord[] {
	const months = listWalletMonths(ledger.head, walletId).slice(0, monthCount);
	requireMonths(ledger, months);
	return months.flatMap((month) => {
		const { walletMovements, transactions } = getMonthRecords(ledger, month);
		return sortByDayDescending(
			[...walletMovements, ...transactions].filter((record) => record.walletId === walletId)
		);
	});
}

/** Whether another record was valued at a wallet rate that included the incoming `movement`. */
export function hasDependentRecords(ledger: Ledger, movement: WalletMovement): boolean {
	const records = listWalletRecords(ledger, movement.walletId).filter(
		({ id }) => id !== movement.id
	);
	const earlier = records.filter(({ createdAt }) => createdAt < movement.createdAt);
	const later = records.filter(({ createdAt }) => createdAt >= movement.createdAt);
	if (later.some((record) => !isWalletMovement(record) || record.type !== 'transferIn'))
		return true;
	// An earlier expense may have been edited since to spend this money.
	return sumAmounts(earlier, (record) => getWalletChange(record).balance) < 0;
}
