import { DocumentError } from '@/db/document/document-error';
import {
	MAX_DOCUMENT_BYTES,
	parseDocument,
	type ParsedDocument,
} from '@/db/document/parse-document';
import { serializeDocument } from '@/db/document/serialize-document';
import type { LedgerReader } from '@/db/ledger-reader';
import { createTimeSlicer } from '@/db/time-slicer';

import type { AppCore } from '../app-core';

/** Returns a reader of the last commit that takes loaded months from memory. */
export function getCommittedReader({ ledger }: AppCore): LedgerReader {
	const { head, readMonth } = ledger.database.getReader();
	const { savedLedger } = ledger.getState();
	const loadedMonths = savedLedger?.head === head ? savedLedger.months : {};
	return { head, readMonth: async (month) => loadedMonths[month] ?? readMonth(month) };
}

/** Returns the JSON text that serves as a backup copy and as an export. */
export function createLedgerDocument(
	app: AppCore,
	reader: LedgerReader,
	createdAt: Date
): Promise<string> {
	const { t } = app.getLocalizer();
	const yieldIfDue = createTimeSlicer();
	return serializeDocument(reader, {
		createdAt: createdAt.toISOString(),
		preferences: app.preferences.getState(),
		entitlement: app.entitlement.getState().entitlement ?? { premium: false },
		getPresetName: (preset) => t(`common.presets.${preset}`),
		// Android pauses timers in the background, where no frame needs the thread anyway.
		async yieldIfDue() {
			if (app.services.lifecycle.isForeground()) await yieldIfDue();
		},
	});
}

export function checkDocumentSize(byteCount: number): void {
	if (byteCount > MAX_DOCUMENT_BYTES) throw new DocumentError('tooLarge');
}

/** Rejects with a `DocumentError`. An oversized source is refused without being read. */
export async function readLedgerDocument(source: {
	byteCount: number;
	readText(): Promise<string>;
}): Promise<ParsedDocument> {
	checkDocumentSize(source.byteCount);
	const result = await parseDocument(await source.readText());
	if (!result.ok) throw new DocumentError(result.refusal, result.path);
	return result;
}
