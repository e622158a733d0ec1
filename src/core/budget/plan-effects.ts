/**
 * Splits the gap between today's pool and the pool that the plan needs into causes: with a plan of
 * 70.00, a day of 40.00 adds 30.00 by spending, and a pay day two days later takes 140.00.
 */
import { addDays, countDaysBetween } from '../calendar';
import type { Ledger } from '../ledger/ledger';
import type { Minor } from '../money';
import type { Period } from '../records/budget';
import { findDayRecord } from './funds';
import { getNotLoggedDays } from './not-logged';
import {
	buildPeriodBudget,
	getFixedTotal,
	getIncomeTotal,
	getPartsBefore,
	type PeriodBudget,
} from './pool';
import { isBeforeTypedBalance } from './stated-balance';

type Plan = NonNullable<Period['plan']>;

export type PlanCause =
	| 'spending'
	| 'notLogged'
	| 'payDay'
	| 'bills'
	| 'income'
	| 'deposit'
	| 'adjustment';

/** Returns the signed days and fixed costs that pay-day changes since `plan` added to the period. */
function getPayDayChange(
	ledger: Ledger,
	{ period, opening }: PeriodBudget,
	plan: Plan
): { addedDayCount: number; addedFixed: Minor } {
	const record = findDayRecord(ledger, plan.day);
	const plannedLastDay = record ? addDays(plan.day, record.daysLeft - 1) : period.lastDay;
	if (plannedLastDay === period.lastDay) return { addedDayCount: 0, addedFixed: 0 };
	const plannedBudget = buildPeriodBudget(ledger, { ...period, lastDay: plannedLastDay });
	return {
		addedDayCount: countDaysBetween(plannedLastDay, period.lastDay),
		addedFixed: getFixedTotal(opening) - getFixedTotal(plannedBudget.opening),
	};
}

/** Counts the not-logged days since `plan` whose spending no typed balance includes. */
function countUncorrectedDays(ledger: Ledger, plan: Plan): number {
	const { head } = ledger;
	const days = getNotLoggedDays(ledger, { firstDay: plan.day, lastDay: head.currentDay });
	return [...days].filter((day) => !isBeforeTypedBalance(head, day)).length;
}

/** Returns each cause with its signed effect on the pool at today's midnight. */
export function listPlanEffects(
	ledger: Ledger,
	budget: PeriodBudget,
	plan: Plan
): [PlanCause, Minor][] {
	const { currentDay } = ledger.head;
	const { addedDayCount, addedFixed } = getPayDayChange(ledger, budget, plan);
	const atPlan = getPartsBefore(budget, plan.day);
	const atMidnight = getPartsBefore(budget, currentDay);
	const notLoggedDayCount = countUncorrectedDays(ledger, plan);
	const loggedDayCount = countDaysBetween(plan.day, currentDay) - notLoggedDayCount;
	return [
		['spending', plan.fund * loggedDayCount - (atMidnight.spent - atPlan.spent)],
		['notLogged', plan.fund * notLoggedDayCount],
		['payDay', -(addedFixed + plan.fund * addedDayCount)],
		['bills', plan.fixed + addedFixed - getFixedTotal(atMidnight)],
		['income', getIncomeTotal(atMidnight) - plan.income],
		['deposit', atPlan.deposits - atMidnight.deposits],
		['adjustment', atMidnight.adjustments - (plan.adjustments ?? 0)],
	];
}
