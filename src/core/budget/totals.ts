/** How a period went: each day against its fund, and the sums that History shows. */
import { getEarlierDay, listMonths } from '../calendar';
import { isMonthDamaged, listRecords, type Ledger } from '../ledger/ledger';
import { sumAmounts, type Minor } from '../money';
import type { Period, PeriodTotals } from '../records/budget';
import type { DayRecord } from '../records/month';
import { getNotLoggedDays } from './not-logged';
import {
	buildPeriodBudget,
	getFixedTotal,
	getIncomeTotal,
	getPartsThrough,
	getPool,
	getSpentOnDay,
	type PeriodBudget,
} from './pool';
import { getDayStatus, type DayStatus } from './status';

export type DayResult = DayRecord & { spent: Minor; status: DayStatus; isLogged: boolean };

/** Returns the period's days that have a fund, through today. */
export function listDayResults(ledger: Ledger, budget: PeriodBudget): DayResult[] {
	const { firstDay, lastDay } = budget.period;
	const range = { firstDay, lastDay: getEarlierDay(lastDay, ledger.head.currentDay) };
	const notLoggedDays = getNotLoggedDays(ledger, range);
	return listRecords(ledger, 'dayRecords', range).map((record) => {
		const spent = getSpentOnDay(budget, record.day);
		return {
			...record,
			spent,
			status: getDayStatus(record.fund, spent),
			isLogged: !notLoggedDays.has(record.day),
		};
	});
}

function sumCorrections(ledger: Ledger, period: Period): Minor {
	const corrections = listRecords(ledger, 'adjustments', period).filter(
		({ reason, day }) => reason === 'correction' && day <= ledger.head.currentDay
	);
	return sumAmounts(corrections, ({ amountMain }) => amountMain);
}

/** Day counts cover complete days only. A period with a damaged month keeps its stored totals. */
export function computePeriodTotals(ledger: Ledger, period: Period): PeriodTotals {
	const isDamaged = listMonths(period).some((month) => isMonthDamaged(ledger, month));
	if (isDamaged && period.totals) return period.totals;
	const budget = buildPeriodBudget(ledger, period);
	const { currentDay } = ledger.head;
	const parts = getPartsThrough(budget, currentDay);
	const days = listDayResults(ledger, budget).filter(({ day }) => day < currentDay);
	const loggedDays = days.filter(({ isLogged }) => isLogged);
	const overDayCount = loggedDays.filter(({ status }) => status === 'over').length;
	return {
		income: getIncomeTotal(parts),
		adjustments: parts.startingBalance + parts.adjustments,
		corrections: sumCorrections(ledger, period) || undefined,
		fixed: getFixedTotal(parts),
		savedToVault: parts.deposits,
		spent: parts.spent,
		leftover: getPool(parts),
		underDayCount: loggedDays.length - overDayCount,
		overDayCount,
		notLoggedDayCount: days.length - loggedDays.length,
	};
}

/** Reads no month for an ended period. */
export function getPeriodTotals(ledger: Ledger, period: Period): PeriodTotals {
	return period.totals ?? computePeriodTotals(ledger, period);
}
