import { getMonthOfDay } from '../calendar';
import { getMonthRecords, updateMonth, type Ledger } from '../ledger/ledger';
import type { RatesResponse } from '../market/contract';
import type { MonthRecords } from '../records/month';
import { listHoldings } from './holdings';
import { getMonthValues, getSnapshotValues } from './snapshots';

/**
 * Stores today's value of each holding that changed or has no snapshot in this month yet.
 * A zero is stored only for a holding that was emptied or archived.
 */
export function recordSnapshots(ledger: Ledger, rates: RatesResponse | undefined): Ledger {
	const today = ledger.head.currentDay;
	const month = getMonthOfDay(today);
	const records = getMonthRecords(ledger, month);
	const monthValues = getMonthValues(records, today);
	const lastValues = getSnapshotValues(ledger, today);

	const changes: MonthRecords['snapshots'] = {};
	for (const { id, valueMain } of listHoldings(ledger, rates)) {
		if (valueMain === undefined) continue;
		const hasChanged = valueMain !== (lastValues.get(id) ?? 0);
		const isMissingFromMonth = valueMain > 0 && !monthValues.has(id);
		if (hasChanged || isMissingFromMonth) {
			changes[id] = { ...records.snapshots[id], [today]: valueMain };
		}
	}
	if (Object.keys(changes).length === 0) return ledger;
	return updateMonth(ledger, month, () => ({ snapshots: { ...records.snapshots, ...changes } }));
}
