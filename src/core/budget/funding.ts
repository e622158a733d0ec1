/**
 * A period has no fund until money enters it or a balance is typed. That first funding counts at
 * once: 620.00 of one-off income on 1 July gives a fund and a plan of 20.00 on the same day.
 */
import { addDays, isDayInRange, listDays, type Day, type DayRange } from '../calendar';
import { updateHead, type Ledger } from '../ledger/ledger';
import type { Head } from '../records/head';
import { findDayRecord, freezeFunds, hasPlanBefore } from './funds';
import { getCurrentPeriod } from './periods';
import {
	buildPeriodBudget,
	getIncomeTotal,
	getPartsBefore,
	getPartsThrough,
	type PeriodBudget,
	type PoolParts,
} from './pool';

function isFundedThrough({ statedBalance }: Head, budget: PeriodBudget, day: Day): boolean {
	const hasTypedBalance =
		statedBalance?.typedAmountMain !== undefined &&
		isDayInRange(statedBalance.day, { firstDay: budget.period.firstDay, lastDay: day });
	const parts = getPartsThrough(budget, day);
	return hasTypedBalance || getIncomeTotal(parts) > 0 || parts.adjustments > 0;
}

function getFirstFundParts(head: Head, budget: PeriodBudget, day: Day): PoolParts {
	const atMidnight = getPartsBefore(budget, day);
	if (isFundedThrough(head, budget, addDays(day, -1))) return atMidnight;
	const { extraIncome, spreadIncome, adjustments } = getPartsThrough(budget, day);
	return { ...atMidnight, extraIncome, spreadIncome, adjustments };
}

/** Freezes a fund for each day of `range` from the period's first funding on. */
export function freezeFundedDays(ledger: Ledger, budget: PeriodBudget, range: DayRange): Ledger {
	const { head } = ledger;
	const { period } = budget;
	const afterSetup = updateHead(ledger, { setupState: 'complete' });
	if (hasPlanBefore(period, range.firstDay))
		return freezeFunds(afterSetup, period, range, (day) => getPartsBefore(budget, day));

	const firstFundedDay = listDays(range).find((day) => isFundedThrough(head, budget, day));
	const isSetupPending = !firstFundedDay && head.setupState === 'unfunded';
	return freezeFunds(isSetupPending ? ledger : afterSetup, period, range, (day) => {
		if (!firstFundedDay || day < firstFundedDay) return undefined;
		return day === firstFundedDay
			? getFirstFundParts(head, budget, day)
			: getPartsBefore(budget, day);
	});
}

/** Creates today's fund when a change funds the period, and removes it when a change undoes that. */
export function refreshFirstFund(ledger: Ledger): Ledger {
	const { head } = ledger;
	const { currentDay } = head;
	const period = getCurrentPeriod(head);
	if (period.state === 'closed' || hasPlanBefore(period, currentDay)) return ledger;

	const budget = buildPeriodBudget(ledger, period);
	const hasFund = findDayRecord(ledger, currentDay) !== undefined;
	if (hasFund === isFundedThrough(head, budget, currentDay)) return ledger;
	return freezeFundedDays(ledger, budget, { firstDay: currentDay, lastDay: currentDay });
}
