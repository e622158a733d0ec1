/** The asset form's fields, and their conversion from and to an asset. */
import type { TFunction } from 'i18next';

import { formatSymbol, parseSymbol, type SymbolType } from '@/core/market/contract';
import type { Currency } from '@/core/money';
import type { AssetInput } from '@/core/portfolio/changes';
import { getMarketSymbol } from '@/core/portfolio/quotes';
import { getAssetValue, roundValue } from '@/core/portfolio/valuation';
import type { Asset } from '@/core/records/holdings';
import type { FieldReader } from '@/hooks/field-reader';
import type { Localizer } from '@/i18n/use-i18n';

export type AssetValues = Pick<Asset, 'type' | 'name' | 'currency' | 'includeInRunway'> & {
	symbol: string;
	quantity: string;
	amount: string;
	prefersLivePrice: boolean;
};

export type AssetDraft = Omit<AssetInput, 'id'>;

export function getDefaultValues(
	asset: Asset | undefined,
	mainCurrency: Currency,
	{ formatAmountInput, formatDecimal }: Localizer
): AssetValues {
	const value = asset && getAssetValue(asset);
	const money = value && roundValue(value);
	return {
		type: asset?.type ?? 'cash',
		name: asset?.name ?? '',
		symbol: asset?.symbol ?? '',
		quantity: formatDecimal(asset?.quantity ?? ''),
		amount: money ? formatAmountInput(money.amount, money.currency) : '',
		currency: money?.currency ?? mainCurrency,
		includeInRunway: asset?.includeInRunway ?? true,
		prefersLivePrice: !asset || getMarketSymbol(asset) !== undefined,
	};
}

export function usesLivePrice(values: AssetValues, canFetchPrices: boolean): boolean {
	return canFetchPrices && values.type !== 'cash' && values.prefersLivePrice;
}

/**
 * A free user's symbol is kept for a later purchase. With premium, a typed value drops the symbol,
 * whose price would otherwise replace that value.
 */
export function hasSymbolField(values: AssetValues, canFetchPrices: boolean): boolean {
	return values.type !== 'cash' && (values.prefersLivePrice || !canFetchPrices);
}

/** A stock or coin with no name is named after its symbol. */
function readName(values: AssetValues, reader: FieldReader<AssetValues>, t: TFunction): string {
	const defaultName = values.type === 'cash' ? '' : values.symbol.trim().toUpperCase();
	return values.name.trim() || defaultName || reader.rejectField('name', t('errors.nameBlank'));
}

function readSymbol(
	type: SymbolType,
	text: string,
	reader: FieldReader<AssetValues>,
	t: TFunction
): string {
	return (
		parseSymbol(formatSymbol(type, text))?.ticker ??
		reader.rejectField('symbol', t(`portfolio.form.symbolInvalid.${type}`))
	);
}

export function parseAssetValues(
	values: AssetValues,
	reader: FieldReader<AssetValues>,
	{ canFetchPrices, t }: { canFetchPrices: boolean; t: TFunction }
): AssetDraft {
	const { type, currency, includeInRunway } = values;
	const name = readName(values, reader, t);
	const isLive = usesLivePrice(values, canFetchPrices);
	const manualValue = isLive ? undefined : reader.readAmount('amount', currency);
	const draft = { type, name, currency, includeInRunway, manualValue };
	if (type === 'cash') return draft;

	// With a typed value, the symbol and the quantity are optional.
	const symbolText = hasSymbolField(values, canFetchPrices) ? values.symbol.trim() : '';
	const symbol = isLive || symbolText ? readSymbol(type, symbolText, reader, t) : undefined;
	const quantity = isLive || values.quantity.trim() ? reader.readQuantity('quantity') : undefined;
	return { ...draft, symbol, quantity };
}
