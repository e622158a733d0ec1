/** The document form of wallets, the vault and assets. Decoding ignores the derived fields. */
import * as z from 'zod';

import { convertToDecimal, type Currency } from '@/core/money';
import { decimalSchema } from '@/core/records/fields';
import {
	assetSchema,
	portfolioSchema,
	vaultMovementSchema,
	vaultSchema,
	type Asset,
	type Portfolio,
	type Vault,
	type VaultMovement,
} from '@/core/records/holdings';

import {
	acceptNull,
	amountSchema,
	decodeAmount,
	decodeAmounts,
	encodeAmounts,
	formatOccurredAt,
	occurredAtSchema,
	parseOccurredAt,
} from './fields';

const vaultEntitySchema = vaultSchema.omit({ movements: true }).extend({
	goal: vaultSchema.shape.goal.unwrap().extend({ amount: amountSchema }).optional(),
});

export function encodeVault(vault: Vault): object {
	const { movements, ...fields } = vault;
	const goal = vault.goal && encodeAmounts(vault.goal, ['amount'], vault.currency);
	return {
		...fields,
		goal,
		goalAmount: goal?.amount ?? null,
		targetDate: goal?.targetDate ?? null,
	};
}

export function decodeVault(json: unknown): Omit<Vault, 'movements'> {
	const vault = vaultEntitySchema.parse(json);
	return { ...vault, goal: vault.goal && decodeAmounts(vault.goal, ['amount'], vault.currency) };
}

type VaultCurrencies = { mainCurrency: Currency; vaultCurrency: Currency };

const vaultMovementEntitySchema = vaultMovementSchema
	.omit({ day: true })
	.extend({ amountVault: amountSchema, amountMain: amountSchema, occurredAt: occurredAtSchema });

export function encodeVaultMovement(
	{ day, ...fields }: VaultMovement,
	{ mainCurrency, vaultCurrency }: VaultCurrencies
): object {
	return {
		...fields,
		amountVault: convertToDecimal(fields.amountVault, vaultCurrency),
		amountMain: convertToDecimal(fields.amountMain, mainCurrency),
		occurredAt: formatOccurredAt(day),
	};
}

export function decodeVaultMovement(
	json: unknown,
	{ mainCurrency, vaultCurrency }: VaultCurrencies
): VaultMovement {
	const { occurredAt, ...fields } = vaultMovementEntitySchema.parse(json);
	return {
		...fields,
		amountVault: decodeAmount(fields.amountVault, vaultCurrency),
		amountMain: decodeAmount(fields.amountMain, mainCurrency),
		day: parseOccurredAt(occurredAt).day,
	};
}

const assetEntitySchema = assetSchema.extend({
	symbol: acceptNull(assetSchema.shape.symbol),
	quantity: acceptNull(decimalSchema),
	manualValue: acceptNull(amountSchema),
});

export function encodeAsset(asset: Asset): object {
	const fields = encodeAmounts(asset, ['manualValue'], asset.currency);
	return {
		...fields,
		symbol: fields.symbol ?? null,
		quantity: fields.quantity ?? null,
		manualValue: fields.manualValue ?? null,
		lastPrice: fields.lastQuote?.price ?? null,
		lastPriceAt: fields.lastQuote?.asOf ?? null,
	};
}

export function decodeAsset(json: unknown): Asset {
	const asset = assetEntitySchema.parse(json);
	return decodeAmounts(asset, ['manualValue'], asset.currency);
}

const portfolioPrefsEntitySchema = portfolioSchema
	.omit({ assets: true })
	.extend({ followsMainCurrency: z.boolean() });

export function encodePortfolioPrefs(portfolio: Portfolio, mainCurrency: Currency): object {
	const { assets, displayCurrency, ...fields } = portfolio;
	return {
		displayCurrency: displayCurrency ?? mainCurrency,
		followsMainCurrency: displayCurrency === undefined,
		...fields,
	};
}

export function decodePortfolioPrefs(json: unknown): Omit<Portfolio, 'assets'> {
	const { followsMainCurrency, displayCurrency, ...fields } =
		portfolioPrefsEntitySchema.parse(json);
	return followsMainCurrency ? fields : { ...fields, displayCurrency };
}
