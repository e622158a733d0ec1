import { writeTransactionsCsv } from '@/core/csv/write-transactions';
import { listStoredMonths } from '@/core/ledger/ledger';
import { getAllowances } from '@/core/premium';
import type { MonthRecords } from '@/core/records/month';
import { isTransactionVisible } from '@/core/transactions/order';
import type { LedgerReader } from '@/db/ledger-reader';
import { getCategoryName } from '@/i18n/labels';
import type { DocumentFormat } from '@/services/documents/document-service';

import type { AppCore } from '../app-core';
import { createLedgerDocument, getCommittedReader } from './ledger-document';

async function createCsv(app: AppCore, { head, readMonth }: LedgerReader): Promise<string> {
	const { t, decimalMark } = app.getLocalizer();
	const months: MonthRecords[] = [];
	for (const month of listStoredMonths(head)) months.push(await readMonth(month));
	return writeTransactionsCsv(
		months
			.flatMap((records) => records.transactions)
			.filter((transaction) => isTransactionVisible(transaction, head.currentDay)),
		{ head, decimalMark, getCategoryName: (category) => getCategoryName(category, t) }
	);
}

/** Hands every record (JSON) or every entry (CSV) to the share sheet. */
export async function exportRecords(app: AppCore, format: DocumentFormat): Promise<void> {
	const { clock, documents } = app.services;
	const reader = getCommittedReader(app);
	if (!getAllowances(reader.head, app.entitlement.getState().entitlement).canExport) {
		throw new Error('Export requires the premium entitlement');
	}
	const text =
		format === 'json'
			? await createLedgerDocument(app, reader, clock.getNow())
			: await createCsv(app, reader);
	await documents.shareDocument({
		name: `evenday-${reader.head.currentDay}.${format}`,
		format,
		text,
	});
}
