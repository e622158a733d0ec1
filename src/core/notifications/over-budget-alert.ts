/** With a pool of 2100.00 over 30 days, spending 80.00 is 10.00 over and leaves 69.65 for tomorrow. */
import { getTodayFigures, type TodayFigures } from '../budget/today';
import type { Ledger } from '../ledger/ledger';
import type { RatesResponse } from '../market/contract';
import { getOverspendRunways } from '../runway/runway';
import { compareRunways, type RunwayChange } from './runway-change';

export type OverBudgetAlert = { figures: TodayFigures; runwayChange: RunwayChange };

/** Returns `undefined` unless today's spending exceeds the fund. */
export function findOverBudgetAlert(
	ledger: Ledger,
	rates: RatesResponse | undefined
): OverBudgetAlert | undefined {
	const figures = getTodayFigures(ledger);
	// A negative fund has the status `over` from midnight, before anything is spent.
	if (figures?.status !== 'over' || figures.spent <= 0) return undefined;
	const { actual, withinFund } = getOverspendRunways(ledger, rates);
	return { figures, runwayChange: compareRunways(actual, withinFund) };
}
