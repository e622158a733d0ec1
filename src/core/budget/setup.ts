/**
 * Set-up lasts until the first expense or the first midnight. Until then today's fund follows
 * corrections: income changed from 3000.00 to 3300.00 turns 70.00 into 80.00 at once.
 */
import { countDays, isDayInRange, type Day } from '../calendar';
import { updateHead, type Ledger } from '../ledger/ledger';
import { divideRoundingDown, type Minor } from '../money';
import { findDayRecord, freezeFunds } from './funds';
import {
	buildCurrentBudget,
	getIncomeTotal,
	getPartsBefore,
	getPartsThrough,
	getPool,
	type PeriodBudget,
	type PoolParts,
} from './pool';
import { offsetStatedBalance } from './stated-balance';

function getUnadjustedPool({ opening }: PeriodBudget): Minor {
	return getPool(opening) - opening.startingBalance;
}

/** Returns the share of the period's income less bills that falls on the days from `day` on. */
function getRemainingDaysShare(budget: PeriodBudget, day: Day): Minor {
	const daysLeft = countDays({ firstDay: day, lastDay: budget.period.lastDay });
	return divideRoundingDown(getUnadjustedPool(budget) * daysLeft, countDays(budget.period));
}

/** A typed starting balance is preserved; a prefilled one follows income and bills. */
function updateStartingBalance(previous: Ledger, ledger: Ledger): Ledger {
	const { statedBalance } = ledger.head;
	const budget = buildCurrentBudget(ledger);
	if (!statedBalance || !isDayInRange(statedBalance.day, budget.period)) return ledger;
	const excess =
		statedBalance.typedAmountMain === undefined
			? getPool(budget.opening) - getRemainingDaysShare(budget, statedBalance.day)
			: getUnadjustedPool(budget) - getUnadjustedPool(buildCurrentBudget(previous));
	return offsetStatedBalance(ledger, excess);
}

/** Returns the parts behind today's fund, or `undefined` while there is no income or balance. */
function getSetupParts({ head }: Ledger, budget: PeriodBudget): PoolParts | undefined {
	const parts = getPartsBefore(budget, head.currentDay);
	if (parts.recurringIncome > 0) return parts;
	// Without recurring income, today's one-off income counts at once.
	const { extraIncome, spreadIncome } = getPartsThrough(budget, head.currentDay);
	const partsWithIncome = { ...parts, extraIncome, spreadIncome };
	const hasTypedBalance = head.statedBalance?.typedAmountMain !== undefined;
	return hasTypedBalance || getIncomeTotal(partsWithIncome) > 0 ? partsWithIncome : undefined;
}

/** Applies the set-up rules to the change from `previous` to `ledger`, which share a current day. */
export function refreshSetupFund(previous: Ledger, ledger: Ledger): Ledger {
	if (ledger.head.setupState === 'complete') return ledger;
	const next = updateStartingBalance(previous, ledger);
	const budget = buildCurrentBudget(next);
	const parts = getSetupParts(next, budget);
	if (!parts) return updateHead(next, { setupState: 'unfunded' });

	const { currentDay, setupState } = next.head;
	const record = findDayRecord(next, currentDay);
	const daysLeft = countDays({ firstDay: currentDay, lastDay: budget.period.lastDay });
	const isUpToDate = record?.pool === getPool(parts) && record.daysLeft === daysLeft;
	if (setupState === 'open' && isUpToDate) return next;
	const today = { firstDay: currentDay, lastDay: currentDay };
	return freezeFunds(updateHead(next, { setupState: 'open' }), budget.period, today, () => parts);
}
