/**
 * A snapshot is stored on the days on which a value changed, and later days carry it forward.
 * The first snapshots of a month cover every holding, so any day's values are in one month file.
 */
import { getMonthOfDay, type Day, type Month } from '../calendar';
import { getMonthRecords, listStoredMonths, type Ledger } from '../ledger/ledger';
import type { Minor } from '../money';
import type { Head } from '../records/head';
import type { MonthRecords } from '../records/month';

/** Main-currency values by holding id. */
export type HoldingValues = Map<string, Minor>;

/** Oldest first. */
export function listSnapshotMonths(head: Head): Month[] {
	return listStoredMonths(head).filter((month) => head.monthSummaries[month]?.hasSnapshots);
}

/** Returns each holding's last snapshot in `records` that is dated through `day`. */
export function getMonthValues({ snapshots }: MonthRecords, day: Day): HoldingValues {
	const values: HoldingValues = new Map();
	for (const [holdingId, valuesByDay] of Object.entries(snapshots)) {
		let latestDay = '';
		for (const [snapshotDay, value] of Object.entries(valuesByDay)) {
			if (snapshotDay > day || snapshotDay < latestDay) continue;
			latestDay = snapshotDay;
			values.set(holdingId, value);
		}
	}
	return values;
}

/** Returns the values that stood at the end of `day`. */
export function getSnapshotValues(ledger: Ledger, day: Day): HoldingValues {
	const months = listSnapshotMonths(ledger.head).filter((month) => month <= getMonthOfDay(day));
	for (const month of months.reverse()) {
		const values = getMonthValues(getMonthRecords(ledger, month), day);
		if (values.size > 0) return values;
	}
	return new Map();
}
