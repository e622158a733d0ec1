/** Conversion of what a user entered. A missing rate is refused, never taken as one. */
import {
	convertMoney,
	convertToDecimal,
	Decimal,
	getCurrencyDecimals,
	type Currency,
	type DecimalString,
	type Minor,
	type Money,
} from './money';
import type { Head } from './records/head';
import { RuleError } from './rule-error';

/** Keeps the sum of many converted amounts within a safe integer. */
const MAX_CONVERTED_MINOR = 1e14;
const MAX_RECENT_CURRENCIES = 8;

export function convertEntry(
	money: Money,
	rate: DecimalString | undefined,
	targetCurrency: Currency
): { amount: Minor; rate: DecimalString } {
	if (money.currency === targetCurrency) return { amount: money.amount, rate: '1' };
	if (rate === undefined) throw new RuleError('rateRequired');
	const majorUnits = new Decimal(convertToDecimal(money.amount, money.currency)).times(rate);
	if (majorUnits.times(10 ** getCurrencyDecimals(targetCurrency)).gt(MAX_CONVERTED_MINOR)) {
		throw new RuleError('convertedAmountTooLarge');
	}
	return { amount: convertMoney(money, rate, targetCurrency), rate };
}

export function addRecentCurrency(head: Head, currency: Currency): Currency[] {
	const { recentCurrencies, settings } = head;
	if (currency === settings.mainCurrency || currency === recentCurrencies[0])
		return recentCurrencies;
	return [...new Set([currency, ...recentCurrencies])].slice(0, MAX_RECENT_CURRENCIES);
}

/** Returns the main currency, then every other currency in use, most recent first. */
export function listUsedCurrencies(head: Head): Currency[] {
	const { settings, portfolio } = head;
	const assets = portfolio.assets.filter((asset) => !asset.archivedOnDay);
	const records = [
		...head.wallets.filter((wallet) => !wallet.archived),
		...head.recurringItems,
		...head.unratedPostings,
		head.vault,
		...assets,
		...assets.flatMap((asset) => asset.lastQuote ?? []),
	];
	return [
		...new Set([
			settings.mainCurrency,
			...head.recentCurrencies,
			...records.map(({ currency }) => currency),
			portfolio.displayCurrency ?? settings.mainCurrency,
		]),
	];
}
