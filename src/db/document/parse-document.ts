/** Reads a backup or export. The text is untrusted, and nothing is saved here. */
import * as z from 'zod';

import { getEarlierDay, getLaterDay, type Day } from '@/core/calendar';
import type { Ledger } from '@/core/ledger/ledger';
import { summarizeMonth } from '@/core/ledger/month-summary';
import { timestampSchema } from '@/core/records/fields';

import { FORMAT_VERSION, hasNewerFormatVersion } from '../format-version';
import { decodeHead } from './decode-head';
import { decodeMonths } from './decode-months';
import { DOCUMENT_FORMAT, preferencesSchema, type DocumentPreferences } from './document-context';
import { DocumentError, type DocumentRefusal } from './document-error';
import { createEntityReader } from './entity-reader';
import { readJson } from './read-json';

/** About 300,000 entries. Check a file's size against it before reading the file. */
export const MAX_DOCUMENT_BYTES = 100_000_000;

/** `firstDay` and `lastDay` are the dates of the earliest and latest entry, if there is one. */
type DocumentSummary = {
	createdAt: string;
	entryCount: number;
	firstDay?: Day;
	lastDay?: Day;
};

export type ParsedDocument = {
	ledger: Ledger;
	preferences: DocumentPreferences;
	summary: DocumentSummary;
};

export type ParseDocumentResult =
	| ({ ok: true } & ParsedDocument)
	| { ok: false; refusal: DocumentRefusal; path?: string };

const envelopeSchema = z.looseObject({ format: z.literal(DOCUMENT_FORMAT) });

function summarizeDocument(months: Ledger['months'], createdAt: string): DocumentSummary {
	const days = Object.values(months).flatMap(({ transactions }) =>
		transactions.map(({ day }) => day)
	);
	if (days.length === 0) return { createdAt, entryCount: 0 };
	return {
		createdAt,
		entryCount: days.length,
		firstDay: days.reduce(getEarlierDay),
		lastDay: days.reduce(getLaterDay),
	};
}

async function decodeDocument(text: string): Promise<ParsedDocument> {
	if (text.length > MAX_DOCUMENT_BYTES) throw new DocumentError('tooLarge');
	const envelope = envelopeSchema.safeParse(await readJson(text));
	if (!envelope.success) throw new DocumentError('foreign');
	if (hasNewerFormatVersion(envelope.data)) throw new DocumentError('newerVersion');

	const reader = createEntityReader(envelope.data);
	reader.readOne('formatVersion', z.literal(FORMAT_VERSION).parse);
	const createdAt = reader.readOne('createdAt', timestampSchema.parse);
	const preferences = reader.readOne('settings', preferencesSchema.parse);
	const head = await decodeHead(reader);
	const months = await decodeMonths(reader, head);
	const monthSummaries = Object.fromEntries(
		Object.entries(months).map(([month, records]) => [month, summarizeMonth(records)])
	);
	return {
		ledger: { head: { ...head, monthSummaries }, months },
		preferences,
		summary: summarizeDocument(months, createdAt),
	};
}

/** Resolves to a fully loaded ledger or a named refusal. The entitlement is never read. */
export async function parseDocument(text: string): Promise<ParseDocumentResult> {
	try {
		return { ok: true, ...(await decodeDocument(text)) };
	} catch (error) {
		if (!(error instanceof DocumentError)) throw error;
		return { ok: false, refusal: error.refusal, path: error.path };
	}
}
