import { getMonthRecords, type Ledger } from '@/core/ledger/ledger';
import type { DocumentContext } from '@/db/document/document-context';
import { serializeDocument } from '@/db/document/serialize-document';
import type { LedgerReader } from '@/db/ledger-reader';

export const DOCUMENT_CONTEXT: DocumentContext = {
	createdAt: '2027-06-10T18:00:00.000Z',
	preferences: {
		language: 'de',
		notifyMorning: true,
		notifyWeekly: false,
		notifyOver: true,
		backupEnabled: true,
	},
	entitlement: { premium: true, source: 'purchase', checkedAt: '2027-06-10T08:00:00.000Z' },
	getPresetName: (preset) => preset,
};

/** `ledger` must be fully loaded. */
export function createLedgerReader(ledger: Ledger): LedgerReader {
	return { head: ledger.head, readMonth: async (month) => getMonthRecords(ledger, month) };
}

export function serializeLedger(ledger: Ledger) {
	return serializeDocument(createLedgerReader(ledger), DOCUMENT_CONTEXT);
}
