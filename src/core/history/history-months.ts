/**
 * A period as History lists it: a budget of 2100.00 with 1700.00 spent has saved 400.00, whether
 * that went to the vault during the period or was left over at its end.
 */
import { createPeriodContaining } from '../budget/periods';
import { getPeriodTotals } from '../budget/totals';
import { addMonths, getDayInMonth, getDayOfMonth, type Day, type Month } from '../calendar';
import { getMonthRecords, listStoredMonths, type Ledger } from '../ledger/ledger';
import type { Minor } from '../money';
import type { Period, PeriodTotals } from '../records/budget';
import type { Head } from '../records/head';

export type MonthTotals = Omit<PeriodTotals, 'corrections'> & {
	/** A net downward correction. It counts in `spent` instead of `adjustments`. */
	notLoggedSpent: Minor;
	/** Income and adjustments, less bills. */
	budget: Minor;
	/**
	 * Vault deposits plus, once the period has ended, its signed leftover. `undefined` while days
	 * that were not logged leave that leftover unknown.
	 */
	saved: Minor | undefined;
};

export type HistoryMonth = {
	period: Period;
	state: 'running' | 'ended' | 'closed' | 'beforeSetup';
	/** `undefined` before set-up, where there are entries but no budget. */
	totals: MonthTotals | undefined;
};

/** Returns the periods before the first stored one that may hold imported or back-dated entries. */
function listPeriodsBeforeSetup(ledger: Ledger): Period[] {
	const { head } = ledger;
	const [firstPeriod] = head.periods;
	if (!firstPeriod) return [];
	const startDay = getDayOfMonth(firstPeriod.firstDay);

	// The calendar month of set-up is the only one whose summary also counts later entries.
	const hasEarlierEntries = (month: Month): boolean =>
		month === firstPeriod.id
			? startDay > 1 &&
				getMonthRecords(ledger, month).transactions.some(
					({ day }) => day < firstPeriod.firstDay
				)
			: Boolean(head.monthSummaries[month]?.transactionCount);

	const periodIds = listStoredMonths(head)
		.filter((month) => month <= firstPeriod.id && hasEarlierEntries(month))
		.flatMap((month) => (startDay > 1 ? [addMonths(month, -1), month] : [month]))
		.filter((id) => id < firstPeriod.id);
	return [...new Set(periodIds)].map((id) =>
		createPeriodContaining(getDayInMonth(id, startDay), startDay)
	);
}

function getMonthState(head: Head, period: Period): HistoryMonth['state'] {
	if (period.state === 'closed') return 'closed';
	return period.lastDay < head.currentDay ? 'ended' : 'running';
}

function getSavedAmount(totals: PeriodTotals, state: HistoryMonth['state']): Minor | undefined {
	if (state === 'running') return totals.savedToVault;
	if (state === 'ended' && totals.notLoggedDayCount > 0) return undefined;
	return totals.savedToVault + totals.leftover;
}

function summarizePeriod(ledger: Ledger, period: Period): HistoryMonth {
	const state = getMonthState(ledger.head, period);
	const { corrections = 0, ...totals } = getPeriodTotals(ledger, period);
	const notLoggedSpent = Math.max(-corrections, 0);
	const adjustments = totals.adjustments + notLoggedSpent;
	return {
		period,
		state,
		totals: {
			...totals,
			adjustments,
			notLoggedSpent,
			spent: totals.spent + notLoggedSpent,
			budget: totals.income + adjustments - totals.fixed,
			saved: getSavedAmount(totals, state),
		},
	};
}

/** Returns the months that reach `historyFirstDay`, latest first. Ended periods come from the head. */
export function listHistoryMonths(
	ledger: Ledger,
	historyFirstDay: Day | undefined
): HistoryMonth[] {
	const { periods, currentDay } = ledger.head;
	const monthsBeforeSetup = listPeriodsBeforeSetup(ledger).map((period): HistoryMonth => ({
		period,
		state: 'beforeSetup',
		totals: undefined,
	}));
	const budgetedMonths = periods
		.filter(({ firstDay }) => firstDay <= currentDay)
		.map((period) => summarizePeriod(ledger, period));
	return [...monthsBeforeSetup, ...budgetedMonths]
		.filter(({ period }) => historyFirstDay === undefined || period.lastDay >= historyFirstDay)
		.reverse();
}

export type History = { months: HistoryMonth[]; lockedMonthCount: number };

export function getHistory(ledger: Ledger, historyFirstDay: Day | undefined): History {
	const months = listHistoryMonths(ledger, historyFirstDay);
	const allMonths = historyFirstDay === undefined ? months : listHistoryMonths(ledger, undefined);
	return { months, lockedMonthCount: allMonths.length - months.length };
}
