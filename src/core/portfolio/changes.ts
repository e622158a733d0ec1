/** An asset is archived and never deleted, because snapshots refer to it. */
import { getById, upsertById } from '../ledger/collections';
import { updateHead, type Ledger } from '../ledger/ledger';
import type { Currency } from '../money';
import type { Asset, Portfolio } from '../records/holdings';
import { validateName } from '../text';

/** Without `manualValue`, the asset is valued from its `symbol` and `quantity`. */
export type AssetInput = Omit<Asset, 'lastQuote' | 'archivedOnDay'>;

export function updatePortfolio(ledger: Ledger, changes: Partial<Portfolio>): Ledger {
	return updateHead(ledger, { portfolio: { ...ledger.head.portfolio, ...changes } });
}

function updateAsset(ledger: Ledger, assetId: string, changes: Partial<Asset>): Ledger {
	const { assets } = ledger.head.portfolio;
	const asset = { ...getById(assets, assetId), ...changes };
	return updatePortfolio(ledger, { assets: upsertById(assets, asset) });
}

/** Returns the last quote or typed total of `existing`, if it still applies to `input`. */
function getRetainedValuation(existing: Asset | undefined, input: AssetInput): Partial<Asset> {
	const isSameInstrument = existing?.type === input.type && existing.symbol === input.symbol;
	if (!isSameInstrument || input.manualValue !== undefined) return {};
	const { lastQuote, manualValue, currency, quantity } = existing;
	if (lastQuote) return { lastQuote };
	return quantity === input.quantity ? { manualValue, currency } : {};
}

/** Adds the asset, or edits the one with the same id. */
export function saveAsset(ledger: Ledger, input: AssetInput): Ledger {
	const { assets } = ledger.head.portfolio;
	const existing = assets.find(({ id }) => id === input.id);
	const asset: Asset = {
		...input,
		...getRetainedValuation(existing, input),
		name: validateName(input.name),
		archivedOnDay: existing?.archivedOnDay,
	};
	return updatePortfolio(ledger, { assets: upsertById(assets, asset) });
}

export function archiveAsset(ledger: Ledger, assetId: string): Ledger {
	return updateAsset(ledger, assetId, { archivedOnDay: ledger.head.currentDay });
}

export function unarchiveAsset(ledger: Ledger, assetId: string): Ledger {
	return updateAsset(ledger, assetId, { archivedOnDay: undefined });
}

function updateExclusions(excludedIds: string[], holdingId: string, isIncluded: boolean): string[] {
	const otherIds = excludedIds.filter((id) => id !== holdingId);
	return isIncluded ? otherIds : [...otherIds, holdingId];
}

/** For the vault and wallets. An asset counts in net worth until it is archived. */
export function setNetWorthInclusion(
	ledger: Ledger,
	holdingId: string,
	isIncluded: boolean
): Ledger {
	const { excludedFromNetWorth } = ledger.head.portfolio;
	return updatePortfolio(ledger, {
		excludedFromNetWorth: updateExclusions(excludedFromNetWorth, holdingId, isIncluded),
	});
}

export function setRunwayInclusion(ledger: Ledger, holdingId: string, isIncluded: boolean): Ledger {
	const { assets, excludedFromRunway } = ledger.head.portfolio;
	if (assets.some(({ id }) => id === holdingId)) {
		return updateAsset(ledger, holdingId, { includeInRunway: isIncluded });
	}
	return updatePortfolio(ledger, {
		excludedFromRunway: updateExclusions(excludedFromRunway, holdingId, isIncluded),
	});
}

/** Choosing the main currency makes the portfolio follow it again. */
export function setDisplayCurrency(ledger: Ledger, currency: Currency): Ledger {
	const isMainCurrency = currency === ledger.head.settings.mainCurrency;
	return updatePortfolio(ledger, { displayCurrency: isMainCurrency ? undefined : currency });
}
