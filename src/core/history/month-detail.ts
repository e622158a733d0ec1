import { buildPeriodBudget } from '../budget/pool';
import { listDayResults, type DayResult } from '../budget/totals';
import { listMonths, type DayRange } from '../calendar';
import { isMonthDamaged, listRecords, requireMonths, type Ledger } from '../ledger/ledger';
import type { Period } from '../records/budget';
import type { Transaction } from '../records/month';
import { isTransactionVisible, sortLatestFirst } from '../transactions/order';
import { listCategorySpending, type CategorySpending } from './category-spending';

export type MonthDetail = {
	days: DayResult[];
	categories: CategorySpending[];
	/** Latest first. */
	transactions: Transaction[];
	/** A damaged month file reads as empty, so the lists are incomplete. */
	isDamaged: boolean;
};

export function getMonthDetail(
	ledger: Ledger,
	period: Period,
	previousPeriod: DayRange | undefined
): MonthDetail {
	const { firstDay } = previousPeriod ?? period;
	requireMonths(ledger, listMonths({ firstDay, lastDay: period.lastDay }));
	const transactions = listRecords(ledger, 'transactions', period).filter((transaction) =>
		isTransactionVisible(transaction, ledger.head.currentDay)
	);
	return {
		days: period.plan ? listDayResults(ledger, buildPeriodBudget(ledger, period)) : [],
		categories: listCategorySpending(ledger, period, previousPeriod),
		transactions: sortLatestFirst(transactions),
		isDamaged: listMonths(period).some((month) => isMonthDamaged(ledger, month)),
	};
}
