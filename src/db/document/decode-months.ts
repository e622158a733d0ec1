import { getMonthOfDay, type Day, type Month } from '@/core/calendar';
import { VAULT_HOLDING_ID } from '@/core/portfolio/holdings';
import type { Head } from '@/core/records/head';
import type { MonthRecords } from '@/core/records/month';

import { DocumentError } from './document-error';
import { createReferenceResolver, createUniquenessCheck, type EntityReader } from './entity-reader';
import {
	decodeAdjustment,
	decodeDayRecord,
	decodeSnapshot,
	decodeTransaction,
	decodeWalletMovement,
	type WalletCurrencies,
} from './month-entities';

/** Groups the dated entities by month, in document order, and checks their references to `head`. */
export async function decodeMonths(
	{ readEach }: EntityReader,
	head: Head
): Promise<Record<Month, MonthRecords>> {
	const { mainCurrency } = head.settings;
	const holdings = [...head.portfolio.assets, ...head.wallets, { id: VAULT_HOLDING_ID }];
	const resolveCategory = createReferenceResolver('categoryId', head.categories);
	const resolveWallet = createReferenceResolver('walletId', head.wallets);
	const resolveHolding = createReferenceResolver('assetId', holdings);
	const months: Record<Month, MonthRecords> = {};

	function getRecords(day: Day): MonthRecords {
		return (months[getMonthOfDay(day)] ??= {
			transactions: [],
			dayRecords: [],
			adjustments: [],
			walletMovements: [],
			snapshots: {},
		});
	}

	const checkTransactionId = createUniquenessCheck('id');
	await readEach('transactions', (json) => {
		const transaction = decodeTransaction(json, mainCurrency);
		checkTransactionId(transaction.id);
		if (transaction.categoryId) resolveCategory(transaction.categoryId);
		if (transaction.walletId) resolveWallet(transaction.walletId);
		getRecords(transaction.day).transactions.push(transaction);
	});

	const checkMovementId = createUniquenessCheck('id');
	const currencies: WalletCurrencies = {
		mainCurrency,
		getWalletCurrency: (walletId) => resolveWallet(walletId).currency,
	};
	await readEach('walletMovements', (json) => {
		const movement = decodeWalletMovement(json, currencies);
		if (!movement) return;
		checkMovementId(movement.id);
		getRecords(movement.day).walletMovements.push(movement);
	});

	const checkAdjustmentId = createUniquenessCheck('id');
	await readEach('adjustments', (json) => {
		const adjustment = decodeAdjustment(json, mainCurrency);
		checkAdjustmentId(adjustment.id);
		getRecords(adjustment.day).adjustments.push(adjustment);
	});

	const checkDate = createUniquenessCheck('date');
	await readEach('dayRecords', (json) => {
		const dayRecord = decodeDayRecord(json, mainCurrency);
		checkDate(dayRecord.day);
		getRecords(dayRecord.day).dayRecords.push(dayRecord);
	});
	for (const { dayRecords } of Object.values(months)) {
		dayRecords.sort((left, right) => (left.day < right.day ? -1 : 1));
	}

	await readEach('snapshots', (json) => {
		const { date, assetId, valueMain } = decodeSnapshot(json, mainCurrency);
		resolveHolding(assetId);
		const valueByDay = (getRecords(date).snapshots[assetId] ??= {});
		if (date in valueByDay) throw new DocumentError('duplicateId', 'date');
		valueByDay[date] = valueMain;
	});

	return months;
}
