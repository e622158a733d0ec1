import type { Month } from '@/core/calendar';
import type { Head } from '@/core/records/head';
import type { MonthRecords } from '@/core/records/month';

/** One version of the ledger, read month by month. Later changes do not affect it. */
export type LedgerReader = { head: Head; readMonth(month: Month): Promise<MonthRecords> };
