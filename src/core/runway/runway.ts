/** How long the included holdings last: 7000.00 at 70.00 a day is 100 days. */
import { getTodayFigures } from '../budget/today';
import { addDays, countDaysBetween, getLaterDay, type Day } from '../calendar';
import type { Ledger } from '../ledger/ledger';
import type { RatesResponse } from '../market/contract';
import { divideRoundingDown, sumAmounts, type Minor } from '../money';
import { listHoldings, sumHoldings, type Holding } from '../portfolio/holdings';
import { getSnapshotValues } from '../portfolio/snapshots';
import {
	getBillsTotal,
	getDailyAmount,
	getEverydayTotal,
	type SpendingTotal,
} from './average-spending';

export const MIN_LOGGED_DAYS = 7;
/** A hundred years. */
const MAX_RUNWAY_DAYS = 36_525;

export type Runway =
	| { status: 'notEnoughData'; missingDayCount: number }
	| { status: 'noAssets' }
	/** Nothing is spent, or the money lasts longer than `MAX_RUNWAY_DAYS`. */
	| { status: 'unlimited' }
	| { status: 'ready'; dayCount: number; endDay: Day };

export type RunwayInputs = {
	day: Day;
	assetsMain: Minor;
	everyday: SpendingTotal;
	bills: SpendingTotal;
};

/** Sums the rounded parts, so that the figures on screen add up. Needs at least one logged day. */
export function getAverageSpending({ everyday, bills }: RunwayInputs): Minor {
	return getDailyAmount(everyday) + getDailyAmount(bills);
}

export function computeRunway(inputs: RunwayInputs): Runway {
	const missingDayCount = MIN_LOGGED_DAYS - inputs.everyday.dayCount;
	if (missingDayCount > 0) return { status: 'notEnoughData', missingDayCount };
	if (inputs.assetsMain === 0) return { status: 'noAssets' };
	const average = getAverageSpending(inputs);
	const dayCount = average > 0 ? divideRoundingDown(inputs.assetsMain, average) : Infinity;
	if (dayCount > MAX_RUNWAY_DAYS) return { status: 'unlimited' };
	return { status: 'ready', dayCount, endDay: addDays(inputs.day, dayCount) };
}

/** Returns the most that may be spent a day to reach `targetDay`, which must be after `day`. */
export function getRequiredDailySpend(
	{ assetsMain, day, bills }: RunwayInputs,
	targetDay: Day
): { total: Minor; afterBills: Minor } {
	const total = divideRoundingDown(assetsMain, countDaysBetween(day, targetDay));
	return { total, afterBills: total - getDailyAmount(bills) };
}

function listIncludedHoldings(ledger: Ledger, rates: RatesResponse | undefined): Holding[] {
	return listHoldings(ledger, rates).filter(({ isInRunway }) => isInRunway);
}

export function getRunwayInputs(ledger: Ledger, rates: RatesResponse | undefined): RunwayInputs {
	const day = ledger.head.currentDay;
	return {
		day,
		everyday: getEverydayTotal(ledger, addDays(day, -1)),
		bills: getBillsTotal(ledger, day),
		assetsMain: sumHoldings(listIncludedHoldings(ledger, rates)),
	};
}

export function getRunway(ledger: Ledger, rates: RatesResponse | undefined): Runway {
	return computeRunway(getRunwayInputs(ledger, rates));
}

/** Returns the runway as of the earlier `day`, from the snapshots of the holdings now included. */
export function getPastRunway(ledger: Ledger, day: Day): Runway {
	const values = getSnapshotValues(ledger, day);
	const holdings = listIncludedHoldings(ledger, undefined);
	return computeRunway({
		day,
		everyday: getEverydayTotal(ledger, addDays(day, -1)),
		bills: getBillsTotal(ledger, getLaterDay(day, ledger.head.settings.installDate)),
		assetsMain: sumAmounts(holdings, ({ id }) => values.get(id) ?? 0),
	});
}

/**
 * The average covers complete days, so today's overspending has not moved `getRunway` yet. Both
 * results count today as complete: once as it was spent, and once capped at its fund.
 */
export function getOverspendRunways(
	ledger: Ledger,
	rates: RatesResponse | undefined
): { actual: Runway; withinFund: Runway } {
	const inputs = getRunwayInputs(ledger, rates);
	const everyday = getEverydayTotal(ledger, inputs.day);
	const figures = getTodayFigures(ledger);
	const overspend = figures ? Math.max(figures.spent - Math.max(figures.fund, 0), 0) : 0;
	return {
		actual: computeRunway({ ...inputs, everyday }),
		withinFund: computeRunway({
			...inputs,
			everyday: { ...everyday, amount: everyday.amount - overspend },
		}),
	};
}
