/** What the Portfolio tab shows. Net worth stays in the main currency; the list may use another. */
import { addDays } from '../calendar';
import type { Ledger } from '../ledger/ledger';
import type { RatesResponse } from '../market/contract';
import { getExchangeRate } from '../market/exchange-rates';
import { sumAmounts, type Currency, type Minor } from '../money';
import type { Head } from '../records/head';
import { listHoldings, type Holding } from './holdings';
import { getSnapshotValues } from './snapshots';
import { convertValue, createExactValue } from './valuation';
import { getValueHistory, type HistoryRange, type ValuePoint } from './value-history';

export const DEFAULT_TREND_OPTIONS: TrendOptions = { range: 'halfYear', focusedId: undefined };

export type ListedHolding = Holding & {
	displayValue: Minor | undefined;
	yesterdayValueMain: Minor | undefined;
};

export type PortfolioOverview = {
	holdings: ListedHolding[];
	/** The main currency while the chosen one has no rate. */
	displayCurrency: Currency;
	displayTotal: Minor;
};

export type TrendOptions = { range: HistoryRange; focusedId: string | undefined };
export type Trend = { points: ValuePoint[]; focusedHolding: Holding | undefined };

/** Whether the holding is part of today's net worth, and can therefore be focused. */
export function countsInNetWorth({ isArchived, isInNetWorth, valueMain }: Holding): boolean {
	return !isArchived && isInNetWorth && valueMain !== undefined;
}

function getDisplayCurrency(head: Head, rates: RatesResponse | undefined): Currency {
	const { mainCurrency } = head.settings;
	const { displayCurrency = mainCurrency } = head.portfolio;
	return getExchangeRate(rates, mainCurrency, displayCurrency) ? displayCurrency : mainCurrency;
}

export function getPortfolioOverview(
	ledger: Ledger,
	rates: RatesResponse | undefined
): PortfolioOverview {
	const { head } = ledger;
	const displayCurrency = getDisplayCurrency(head, rates);
	const yesterdayValues = getSnapshotValues(ledger, addDays(head.currentDay, -1));

	/** Converts from the holding's own currency where it can, so that the value rounds once. */
	function getDisplayValue({ value, valueMain }: Holding): Minor | undefined {
		if (valueMain === undefined) return undefined;
		const mainValue = createExactValue({
			amount: valueMain,
			currency: head.settings.mainCurrency,
		});
		return (
			(value && convertValue(value, displayCurrency, rates)) ??
			convertValue(mainValue, displayCurrency, rates)
		);
	}

	const holdings = listHoldings(ledger, rates)
		.filter(({ isArchived }) => !isArchived)
		.map((holding) => ({
			...holding,
			displayValue: getDisplayValue(holding),
			yesterdayValueMain: yesterdayValues.get(holding.id),
		}));
	const displayTotal = sumAmounts(
		holdings.filter(countsInNetWorth),
		({ displayValue }) => displayValue ?? 0
	);
	return { holdings, displayCurrency, displayTotal };
}

/** Returns the history of the focused holding or, if none counts any more, of net worth. */
export function getTrend(
	ledger: Ledger,
	rates: RatesResponse | undefined,
	{ range, focusedId }: TrendOptions
): Trend {
	const holdings = listHoldings(ledger, rates).filter(({ isInNetWorth }) => isInNetWorth);
	const focusedHolding = holdings.filter(countsInNetWorth).find(({ id }) => id === focusedId);
	const points = getValueHistory(ledger, focusedHolding ? [focusedHolding] : holdings, range);
	return { points, focusedHolding };
}
