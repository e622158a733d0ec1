import type { Month } from '../calendar';
import { getMonthRecords, type Ledger } from '../ledger/ledger';
import { sortByCreation } from '../ledger/record-order';
import type { Minor } from '../money';
import type { Wallet } from '../records/holdings';
import type { MonthRecords, Transaction } from '../records/month';
import { getWalletChange, listWalletRecords, type WalletRecord } from '../wallets/records';
import type { Converter } from './converter';

/** The converted cost of each wallet record. */
type WalletCosts = ReadonlyMap<WalletRecord, Minor>;

/**
 * Converts the running cost basis and gives each record the difference. Rounding errors then do
 * not accumulate, so the cost is zero at every point at which the wallet was empty.
 */
function convertWalletCosts(
	ledger: Ledger,
	wallet: Wallet,
	converter: Converter
): [WalletRecord, Minor][] {
	const records = sortByCreation(listWalletRecords(ledger, wallet.id).reverse());
	if (wallet.currency === converter.currency)
		return records.map((record) => [record, record.amount]);

	let costBasis = 0;
	let convertedCostBasis = 0;
	return records.map((record) => {
		const previousCostBasis = convertedCostBasis;
		costBasis += getWalletChange(record).costBasisMain;
		convertedCostBasis = converter.convertAmount(costBasis);
		return [record, Math.abs(convertedCostBasis - previousCostBasis)];
	});
}

function getWalletCost(walletCosts: WalletCosts, record: WalletRecord): Minor {
	const cost = walletCosts.get(record);
	if (cost === undefined)
		throw new Error(`Record ${record.id} has the unknown walletId ${record.walletId}`);
	return cost;
}

function convertTransaction(
	transaction: Transaction,
	walletCosts: WalletCosts,
	converter: Converter
): Transaction {
	if (transaction.currency === converter.currency) {
		return { ...transaction, rateToMain: '1', amountMain: transaction.amount };
	}
	return {
		...transaction,
		rateToMain: converter.convertRateToMain(transaction.rateToMain),
		amountMain: transaction.walletId
			? getWalletCost(walletCosts, transaction)
			: converter.convertAmount(transaction.amountMain),
	};
}

function mapValues<Value>(
	record: Record<string, Value>,
	mapValue: (value: Value) => Value
): Record<string, Value> {
	return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, mapValue(value)]));
}

function convertMonth(
	records: MonthRecords,
	walletCosts: WalletCosts,
	converter: Converter
): MonthRecords {
	const { convertAmount } = converter;
	return {
		transactions: records.transactions.map((transaction) =>
			convertTransaction(transaction, walletCosts, converter)
		),
		dayRecords: records.dayRecords.map((record) => ({
			...record,
			fund: convertAmount(record.fund),
			pool: convertAmount(record.pool),
		})),
		adjustments: records.adjustments.map((adjustment) => ({
			...adjustment,
			amountMain: convertAmount(adjustment.amountMain),
		})),
		walletMovements: records.walletMovements.map((movement) => ({
			...movement,
			costMain: getWalletCost(walletCosts, movement),
		})),
		snapshots: mapValues(records.snapshots, (valuesByDay) =>
			mapValues(valuesByDay, convertAmount)
		),
	};
}

/** Returns the converted records of `months`. Also reads the other months of the wallets they name. */
export function convertMonths(
	ledger: Ledger,
	months: readonly Month[],
	converter: Converter
): Map<Month, MonthRecords> {
	const { wallets, monthSummaries } = ledger.head;
	const walletCosts = new Map(
		wallets
			.filter(({ id }) => months.some((month) => monthSummaries[month]?.wallets?.[id]))
			.flatMap((wallet) => convertWalletCosts(ledger, wallet, converter))
	);
	return new Map(
		months.map((month) => [
			month,
			convertMonth(getMonthRecords(ledger, month), walletCosts, converter),
		])
	);
}
