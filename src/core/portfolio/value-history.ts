import {
	addDays,
	addMonths,
	getDayInMonth,
	getDayOfMonth,
	getMonthOfDay,
	listDays,
	listMonths,
	type Day,
} from '../calendar';
import { getMonthRecords, requireMonths, type Ledger } from '../ledger/ledger';
import { sumAmounts, type Minor } from '../money';
import type { Head } from '../records/head';
import { sumHoldings, type Holding } from './holdings';
import { getSnapshotValues, listSnapshotMonths } from './snapshots';

export const HISTORY_RANGES = ['month', 'quarter', 'halfYear', 'year', 'all'] as const;
const RANGE_MONTH_COUNTS = { month: 1, quarter: 3, halfYear: 6, year: 12 };

export type HistoryRange = (typeof HISTORY_RANGES)[number];
export type ValuePoint = { day: Day; amount: Minor };

function getRangeStart(head: Head, range: HistoryRange): Day {
	const currentMonth = getMonthOfDay(head.currentDay);
	if (range === 'all') return getDayInMonth(listSnapshotMonths(head)[0] ?? currentMonth, 1);
	const firstMonth = addMonths(currentMonth, -RANGE_MONTH_COUNTS[range]);
	return getDayInMonth(firstMonth, getDayOfMonth(head.currentDay));
}

/**
 * Returns the total of `holdings` for each day of `range` from their first snapshot on. The last
 * point is today's current total, whether or not its snapshots have been stored yet.
 */
export function getValueHistory(
	ledger: Ledger,
	holdings: readonly Holding[],
	range: HistoryRange
): ValuePoint[] {
	const today = ledger.head.currentDay;
	const pastRange = { firstDay: getRangeStart(ledger.head, range), lastDay: addDays(today, -1) };
	requireMonths(ledger, listMonths(pastRange));

	const values = getSnapshotValues(ledger, pastRange.firstDay);
	const points: ValuePoint[] = [];
	for (const day of listDays(pastRange)) {
		const { snapshots } = getMonthRecords(ledger, getMonthOfDay(day));
		for (const { id } of holdings) {
			const value = snapshots[id]?.[day];
			if (value !== undefined) values.set(id, value);
		}
		if (holdings.some(({ id }) => values.has(id))) {
			points.push({ day, amount: sumAmounts(holdings, ({ id }) => values.get(id) ?? 0) });
		}
	}
	return [...points, { day: today, amount: sumHoldings(holdings) }];
}
