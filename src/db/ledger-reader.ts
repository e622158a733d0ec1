import type { Month } from '@/core/calendar';
import { getMonthRecords, type Ledger } from '@/core/ledger/ledger';
import type { Head } from '@/core/records/head';
import type { MonthRecords } from '@/core/records/month';

/** One version of the ledger, read month by month. Later changes do not affect it. */
export type LedgerReader = { head: Head; readMonth(month: Month): Promise<MonthRecords> };

/** `ledger` must be fully loaded. */
export function createLedgerReader(ledger: Ledger): LedgerReader {
	return { head: ledger.head, readMonth: async (month) => getMonthRecords(ledger, month) };
}
