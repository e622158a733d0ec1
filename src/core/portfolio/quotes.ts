/** A missing, zero or negative price keeps the last good one. */
import type { Ledger } from '../ledger/ledger';
import { formatSymbol, type PriceQuote } from '../market/contract';
import { Decimal } from '../money';
import { assetSchema, type Asset } from '../records/holdings';
import { updatePortfolio } from './changes';

export const SYMBOL_STATUSES = ['priced', 'unknown', 'unavailable'] as const;

/** The outcome of the latest request for a symbol. */
export type SymbolStatus = (typeof SYMBOL_STATUSES)[number];
export type SymbolStatuses = Readonly<Record<string, SymbolStatus>>;

/** `asOf` is that of the source's oldest price. */
export type PriceSource = { name: string; asOf: string; isStale: boolean };

/** Returns the symbol to request, or `undefined` for an asset that takes no market price. */
export function getMarketSymbol({
	type,
	symbol,
	quantity,
	archivedOnDay,
}: Asset): string | undefined {
	if (type === 'cash' || !symbol || !quantity || archivedOnDay) return undefined;
	return formatSymbol(type, symbol);
}

export function getSymbolStatus(asset: Asset, statuses: SymbolStatuses): SymbolStatus | undefined {
	const symbol = getMarketSymbol(asset);
	return symbol === undefined ? undefined : statuses[symbol];
}

export function listMarketSymbols(assets: readonly Asset[]): string[] {
	return [...new Set(assets.flatMap((asset) => getMarketSymbol(asset) ?? []))];
}

function applyQuote(asset: Asset, quote: PriceQuote | undefined): Asset {
	if (!quote || quote.price <= 0) return asset;
	const price = new Decimal(quote.price).toFixed();
	const isUnchanged = asset.lastQuote?.price === price && asset.lastQuote.asOf === quote.asOf;
	// The record's schema refuses a price with more digits than can be stored.
	const lastQuote = assetSchema.shape.lastQuote.safeParse({ ...quote, price }).data;
	return lastQuote && !isUnchanged ? { ...asset, lastQuote, manualValue: undefined } : asset;
}

export function applyQuotes(ledger: Ledger, quotes: readonly PriceQuote[]): Ledger {
	const previousAssets = ledger.head.portfolio.assets;
	const assets = previousAssets.map((asset) => {
		const quote = quotes.find(({ symbol }) => symbol === getMarketSymbol(asset));
		return applyQuote(asset, quote);
	});
	const hasChanged = assets.some((asset, index) => asset !== previousAssets[index]);
	return hasChanged ? updatePortfolio(ledger, { assets }) : ledger;
}

/** Lists the sources of the prices in use. One is stale if its latest request left a price out. */
export function listPriceSources(
	assets: readonly Asset[],
	statuses: SymbolStatuses
): PriceSource[] {
	const sources = new Map<string, PriceSource>();
	for (const asset of assets) {
		if (!asset.lastQuote || asset.archivedOnDay) continue;
		const { source: name, asOf } = asset.lastQuote;
		const source = sources.get(name) ?? { name, asOf, isStale: false };
		if (asOf < source.asOf) source.asOf = asOf;
		if (getSymbolStatus(asset, statuses) !== 'priced') source.isStale = true;
		sources.set(name, source);
	}
	return [...sources.values()];
}
