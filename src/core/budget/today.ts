/**
 * Today's figures, which every screen, notification and widget reads. With a pool of 2100.00,
 * 30 days left and 40.00 spent: fund 70.00, remaining 30.00, tomorrow 71.03 or 70.00.
 */
import { countDaysBetween } from '../calendar';
import type { Ledger } from '../ledger/ledger';
import { checkMinor, divideRoundingDown, type Minor } from '../money';
import type { DayRecord } from '../records/month';
import { findDayRecord } from './funds';
import {
	buildCurrentBudget,
	getPartsThrough,
	getPool,
	getSpentOnDay,
	type PeriodBudget,
} from './pool';
import { getDayStatus, type DayStatus } from './status';

export type TodayFigures = DayRecord & {
	budget: PeriodBudget;
	/** The period's first fund. */
	plan: Minor;
	spent: Minor;
	remaining: Minor;
	status: DayStatus;
	/** What the pool has gained since midnight, apart from today's spending. */
	pendingChange: Minor;
	/** The pool with everything dated through today counted. */
	balance: Minor;
	/** Includes today. Differs from the frozen `daysLeft` on the day of a pay-day change. */
	currentDaysLeft: number;
	isLastDay: boolean;
	/** Tomorrow's fund or, on the period's last day, the leftover. */
	next: { ifStopNow: Minor; ifAllUsed: Minor };
};

/** Returns `undefined` while no fund exists. */
export function getTodayFigures(ledger: Ledger): TodayFigures | undefined {
	const { head } = ledger;
	const budget = buildCurrentBudget(ledger);
	const { period } = budget;
	const record = findDayRecord(ledger, head.currentDay);
	if (!record || head.setupState === 'unfunded') return undefined;

	const spent = getSpentOnDay(budget, record.day);
	const remaining = checkMinor(record.fund - spent);
	const balance = getPool(getPartsThrough(budget, record.day));
	const daysAfterToday = countDaysBetween(record.day, period.lastDay);
	const divisor = Math.max(daysAfterToday, 1);
	return {
		...record,
		budget,
		plan: period.plan?.fund ?? record.fund,
		spent,
		remaining,
		status: getDayStatus(record.fund, spent),
		pendingChange: checkMinor(balance + spent - record.pool),
		balance,
		currentDaysLeft: daysAfterToday + 1,
		isLastDay: daysAfterToday === 0,
		next: {
			ifStopNow: divideRoundingDown(balance, divisor),
			ifAllUsed: divideRoundingDown(balance - Math.max(remaining, 0), divisor),
		},
	};
}
