/** A holding is an asset, the vault or a wallet. Valuing one never changes its records. */
import type { Ledger } from '../ledger/ledger';
import type { RatesResponse } from '../market/contract';
import { divideToRate, sumAmounts, type Minor } from '../money';
import type { Head } from '../records/head';
import type { Asset, Wallet } from '../records/holdings';
import { getVaultBalance } from '../vault/movements';
import { getWalletBalance } from '../wallets/balance';
import { getSnapshotValues } from './snapshots';
import {
	convertValue,
	convertValueAtRate,
	createExactValue,
	getAssetValue,
	type ExactValue,
} from './valuation';

export const VAULT_HOLDING_ID = 'vault';

export type Inclusion = { isInNetWorth: boolean; isInRunway: boolean };

export type Holding = Inclusion & {
	id: string;
	type: Asset['type'] | 'vault' | 'wallet';
	/** Absent for the vault, whose name follows the app's language. */
	name?: string;
	asset?: Asset;
	isArchived: boolean;
	/** In the holding's own currency. `undefined` for an asset that has no price. */
	value: ExactValue | undefined;
	/** `undefined` leaves the holding out of totals and snapshots. */
	valueMain: Minor | undefined;
};

function getAutomaticInclusion({ portfolio }: Head, holdingId: string): Inclusion {
	return {
		isInNetWorth: !portfolio.excludedFromNetWorth.includes(holdingId),
		isInRunway: !portfolio.excludedFromRunway.includes(holdingId),
	};
}

function createAssetHolding(head: Head, asset: Asset, rates: RatesResponse | undefined): Holding {
	const value = getAssetValue(asset);
	const isArchived = asset.archivedOnDay !== undefined;
	return {
		id: asset.id,
		type: asset.type,
		name: asset.name,
		asset,
		isArchived,
		value,
		valueMain: isArchived ? 0 : value && convertValue(value, head.settings.mainCurrency, rates),
		isInNetWorth: true,
		isInRunway: asset.includeInRunway,
	};
}

/** Without a market rate, the vault counts at the rate of its last movement. */
function createVaultHolding(head: Head, rates: RatesResponse | undefined): Holding {
	const { vault, settings } = head;
	const value = createExactValue({ amount: getVaultBalance(vault), currency: vault.currency });
	const lastMovement = vault.movements.at(-1);
	const valueMain = lastMovement
		? (convertValue(value, settings.mainCurrency, rates) ??
			convertValueAtRate(value, settings.mainCurrency, divideToRate(1, lastMovement.rate)))
		: 0;
	return {
		id: VAULT_HOLDING_ID,
		type: 'vault',
		isArchived: !lastMovement,
		value,
		valueMain,
		...getAutomaticInclusion(head, VAULT_HOLDING_ID),
	};
}

/** Without a market rate, a wallet counts at what its money cost. */
function createWalletHolding(
	head: Head,
	wallet: Wallet,
	rates: RatesResponse | undefined
): Holding {
	const { balance, costBasisMain } = getWalletBalance(head, wallet.id);
	const value = createExactValue({ amount: balance, currency: wallet.currency });
	return {
		id: wallet.id,
		type: 'wallet',
		name: wallet.name,
		isArchived: wallet.archived,
		value,
		valueMain: convertValue(value, head.settings.mainCurrency, rates) ?? costBasisMain,
		...getAutomaticInclusion(head, wallet.id),
	};
}

/**
 * Values every holding as of today. Archived ones, and a vault with no movement, are worth zero.
 * An asset that lacks its price or rate keeps its last snapshot, if it has one.
 */
export function listHoldings(ledger: Ledger, rates: RatesResponse | undefined): Holding[] {
	const { head } = ledger;
	const holdings = [
		...head.portfolio.assets.map((asset) => createAssetHolding(head, asset, rates)),
		createVaultHolding(head, rates),
		...head.wallets.map((wallet) => createWalletHolding(head, wallet, rates)),
	];
	if (holdings.every(({ valueMain }) => valueMain !== undefined)) return holdings;
	const snapshotValues = getSnapshotValues(ledger, head.currentDay);
	return holdings.map((holding) => ({
		...holding,
		// A zero snapshot marks an earlier archiving, not a value.
		valueMain: holding.valueMain ?? (snapshotValues.get(holding.id) || undefined),
	}));
}

export function sumHoldings(holdings: readonly Holding[]): Minor {
	return sumAmounts(holdings, ({ valueMain }) => valueMain ?? 0);
}
