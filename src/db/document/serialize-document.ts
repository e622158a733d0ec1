import { getPeriodStartDay } from '@/core/budget/periods';
import type { Month } from '@/core/calendar';
/** Writes the one document that serves as backup and export. See docs/data-format.md. */
import { getById } from '@/core/ledger/collections';
import { listStoredMonths } from '@/core/ledger/ledger';
import type { Currency } from '@/core/money';
import type { Head, MonthSummary } from '@/core/records/head';
import type { MonthRecords } from '@/core/records/month';

import { FORMAT_VERSION } from '../format-version';
import type { LedgerReader } from '../ledger-reader';
import { createTimeSlicer } from '../time-slicer';
import {
	encodeBudgetState,
	encodeCategory,
	encodePeriod,
	encodeRecurringItem,
	encodeUnratedPosting,
} from './budget-entities';
import {
	getDayFigures,
	getVaultFigures,
	getWalletFigures,
	loadPeriodFigures,
} from './derived-figures';
import { DOCUMENT_FORMAT, preferencesSchema, type DocumentContext } from './document-context';
import {
	encodeAsset,
	encodePortfolioPrefs,
	encodeVault,
	encodeVaultMovement,
} from './holding-entities';
import {
	encodeAdjustment,
	encodeDayRecord,
	encodeSnapshots,
	encodeTransaction,
	encodeWalletMovement,
	encodeWalletSpend,
	type WalletCurrencies,
} from './month-entities';

const MONTH_COLLECTIONS = [
	'transactions',
	'walletMovements',
	'adjustments',
	'dayRecords',
	'snapshots',
] as const;

/** One month's part of each collection: JSON array elements without the brackets. */
type MonthFragments = Record<(typeof MONTH_COLLECTIONS)[number], string>;

/** A month's summary is replaced whenever its records change, so it identifies their version. */
const fragmentCache = new WeakMap<
	MonthSummary,
	{ mainCurrency: Currency; fragments: MonthFragments }
>();

function serializeElements(entities: readonly object[]): string {
	return JSON.stringify(entities).slice(1, -1);
}

function serializeMonth(records: MonthRecords, head: Head): MonthFragments {
	const { transactions, walletMovements, adjustments, dayRecords, snapshots } = records;
	const { mainCurrency } = head.settings;
	const currencies: WalletCurrencies = {
		mainCurrency,
		getWalletCurrency: (walletId) => getById(head.wallets, walletId).currency,
	};
	return {
		transactions: serializeElements(
			transactions.map((transaction) => encodeTransaction(transaction, mainCurrency))
		),
		walletMovements: serializeElements([
			...walletMovements.map((movement) => encodeWalletMovement(movement, currencies)),
			...transactions.filter(({ walletId }) => walletId).map(encodeWalletSpend),
		]),
		adjustments: serializeElements(
			adjustments.map((adjustment) => encodeAdjustment(adjustment, mainCurrency))
		),
		dayRecords: serializeElements(
			dayRecords.map((record) => ({
				...encodeDayRecord(record, mainCurrency),
				...getDayFigures(record, records, mainCurrency),
			}))
		),
		snapshots: serializeElements(encodeSnapshots(snapshots, mainCurrency)),
	};
}

async function getMonthFragments(reader: LedgerReader, month: Month): Promise<MonthFragments> {
	const { mainCurrency } = reader.head.settings;
	const summary = reader.head.monthSummaries[month];
	const cached = summary && fragmentCache.get(summary);
	if (cached?.mainCurrency === mainCurrency) return cached.fragments;

	const fragments = serializeMonth(await reader.readMonth(month), reader.head);
	if (summary) fragmentCache.set(summary, { mainCurrency, fragments });
	return fragments;
}

async function encodeHead(reader: LedgerReader, context: DocumentContext): Promise<object> {
	const { head } = reader;
	const { mainCurrency, payDay } = head.settings;
	const vaultCurrencies = { mainCurrency, vaultCurrency: head.vault.currency };
	const { premium, source = null, trialEndsAt = null, checkedAt = null } = context.entitlement;
	return {
		format: DOCUMENT_FORMAT,
		formatVersion: FORMAT_VERSION,
		createdAt: context.createdAt,
		settings: {
			...head.settings,
			periodStartDay: getPeriodStartDay(payDay),
			...preferencesSchema.parse(context.preferences),
		},
		entitlement: { premium, source, trialEndsAt, checkedAt },
		portfolioPrefs: encodePortfolioPrefs(head.portfolio, mainCurrency),
		budgetState: encodeBudgetState(head),
		categories: head.categories.map((category) => encodeCategory(category, context)),
		recurring: head.recurringItems.map((item) => encodeRecurringItem(item, head)),
		unratedPostings: head.unratedPostings.map(encodeUnratedPosting),
		periods: await Promise.all(
			head.periods.map(async (period) => ({
				...encodePeriod(period, mainCurrency),
				...(await loadPeriodFigures(period, reader)),
			}))
		),
		wallets: head.wallets.map((wallet) => ({ ...wallet, ...getWalletFigures(wallet, head) })),
		vault: { ...encodeVault(head.vault), ...getVaultFigures(head.vault) },
		vaultMovements: head.vault.movements.map((movement) =>
			encodeVaultMovement(movement, vaultCurrencies)
		),
		assets: head.portfolio.assets.map(encodeAsset),
	};
}

/** Reads and encodes only the months that changed since the last call. */
export async function serializeDocument(
	reader: LedgerReader,
	context: DocumentContext
): Promise<string> {
	const yieldIfDue = context.yieldIfDue ?? createTimeSlicer();
	const months: MonthFragments[] = [];
	for (const month of listStoredMonths(reader.head)) {
		months.push(await getMonthFragments(reader, month));
		await yieldIfDue();
	}

	// The parts are joined once, because every intermediate join would copy megabytes of text.
	const headText = JSON.stringify(await encodeHead(reader, context));
	const parts = [headText.slice(0, -'}'.length)];
	for (const collection of MONTH_COLLECTIONS) {
		const fragments = months.map((month) => month[collection]).filter(Boolean);
		const elements = fragments.flatMap((fragment, index) =>
			index > 0 ? [',', fragment] : fragment
		);
		parts.push(`,"${collection}":[`, ...elements, ']');
	}
	return [...parts, '}'].join('');
}
