/** Figures that the ledger derives and a document states. A restore ignores them. */
import { countsAgainstDay, getNetSpending } from '@/core/budget/pool';
import { getDayStatus } from '@/core/budget/status';
import { getPeriodTotals } from '@/core/budget/totals';
import type { Month } from '@/core/calendar';
import { MonthsNotLoadedError } from '@/core/ledger/ledger';
import { convertToDecimal, sumAmounts, type Currency } from '@/core/money';
import type { Period, PeriodTotals } from '@/core/records/budget';
import type { Head } from '@/core/records/head';
import type { Vault, Wallet } from '@/core/records/holdings';
import type { DayRecord, MonthRecords } from '@/core/records/month';
import { getVaultBalance } from '@/core/vault/movements';
import { getWalletBalance } from '@/core/wallets/balance';

import type { LedgerReader } from '../ledger-reader';
import { encodeAmounts } from './fields';

export function getWalletFigures(wallet: Wallet, head: Head): object {
	const { balance, costBasisMain } = getWalletBalance(head, wallet.id);
	return {
		balance: convertToDecimal(balance, wallet.currency),
		costBasisMain: convertToDecimal(costBasisMain, head.settings.mainCurrency),
	};
}

export function getVaultFigures(vault: Vault): object {
	return { balance: convertToDecimal(getVaultBalance(vault), vault.currency) };
}

export function getDayFigures(
	{ day, fund }: DayRecord,
	records: MonthRecords,
	mainCurrency: Currency
): object {
	const transactions = records.transactions.filter(
		(transaction) => transaction.day === day && countsAgainstDay(transaction)
	);
	const spent = sumAmounts(transactions, getNetSpending);
	return { spent: convertToDecimal(spent, mainCurrency), status: getDayStatus(fund, spent) };
}

/** Only a period that has not ended reads months. */
async function loadPeriodTotals(period: Period, reader: LedgerReader): Promise<PeriodTotals> {
	const months: Record<Month, MonthRecords> = {};
	while (true) {
		try {
			return getPeriodTotals({ head: reader.head, months }, period);
		} catch (error) {
			if (!(error instanceof MonthsNotLoadedError)) throw error;
			for (const month of error.months) months[month] = await reader.readMonth(month);
		}
	}
}

export async function loadPeriodFigures(period: Period, reader: LedgerReader): Promise<object> {
	const { income, fixed, savedToVault, leftover } = await loadPeriodTotals(period, reader);
	return encodeAmounts(
		{ income, fixed, savedToVault, leftover },
		['income', 'fixed', 'savedToVault', 'leftover'],
		reader.head.settings.mainCurrency
	);
}
