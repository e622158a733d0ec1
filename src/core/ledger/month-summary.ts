import type { Minor } from '../money';
import type { MonthSummary } from '../records/head';
import type { MonthRecords } from '../records/month';

export function summarizeMonth(records: MonthRecords): MonthSummary {
	const summary: MonthSummary = { transactionCount: records.transactions.length };
	if (Object.keys(records.snapshots).length > 0) summary.hasSnapshots = true;

	function addToWallet(walletId: string, sign: 1 | -1, amount: Minor, costMain: Minor): void {
		summary.wallets ??= {};
		const total = summary.wallets[walletId] ?? { balance: 0, costMain: 0 };
		summary.wallets[walletId] = {
			balance: total.balance + sign * amount,
			costMain: total.costMain + sign * costMain,
		};
	}

	for (const { walletId, type, amount, costMain } of records.walletMovements) {
		addToWallet(walletId, type === 'transferOut' ? -1 : 1, amount, costMain);
	}
	for (const transaction of records.transactions) {
		const { walletId, kind, day, amount, amountMain, spread } = transaction;
		if (walletId) addToWallet(walletId, kind === 'expense' ? -1 : 1, amount, amountMain);
		if (spread && !transaction.historyOnly) {
			summary.spreads ??= [];
			summary.spreads.push({ day, kind, amountMain, spread });
		}
	}
	return summary;
}
