import {
	formatCopyFileName,
	getNextSequenceNumber,
	parseCopies,
	type BackupCopy,
} from '@/core/backup/backup-copy';
import { countEntries } from '@/core/backup/entry-summary';
import { selectExpiredCopies } from '@/core/backup/retention';
import type { ParsedDocument } from '@/db/document/parse-document';
import type { LedgerReader } from '@/db/ledger-reader';
import type { CloudStorage } from '@/services/cloud/cloud-storage';

import type { AppCore } from '../app-core';
import { reportBackgroundError } from '../background-error';
import { checkDocumentSize, createLedgerDocument, readLedgerDocument } from './ledger-document';

export async function listCopies(cloud: CloudStorage): Promise<BackupCopy[]> {
	return parseCopies(await cloud.listFiles());
}

export async function deleteCopies(
	cloud: CloudStorage,
	copies: readonly BackupCopy[]
): Promise<void> {
	for (const { fileId } of copies) await cloud.deleteFile(fileId);
}

/** Stores a new copy, and only then deletes the key's expired copies. Returns its creation time. */
export async function uploadCopy(
	app: AppCore,
	reader: LedgerReader,
	backupKey: string
): Promise<Date> {
	const { cloud, clock } = app.services;
	// Listing comes first, so that no document is assembled while the cloud is unreachable.
	const existingCopies = await listCopies(cloud);
	const createdAt = clock.getNow();
	const text = await createLedgerDocument(app, reader, createdAt);
	const metadata = {
		backupKey,
		sequenceNumber: getNextSequenceNumber(existingCopies, backupKey),
		createdAtMs: createdAt.getTime(),
		entryCount: countEntries(reader.head),
		byteCount: new TextEncoder().encode(text).length,
	};
	// A copy that a restore would refuse must not replace one that it accepts.
	checkDocumentSize(metadata.byteCount);

	await cloud.createFile(formatCopyFileName(metadata), text);
	await deleteCopies(cloud, selectExpiredCopies(existingCopies, metadata)).catch(
		reportBackgroundError
	);
	return createdAt;
}

export function downloadCopy(
	cloud: CloudStorage,
	{ fileId, byteCount }: BackupCopy
): Promise<ParsedDocument> {
	return readLedgerDocument({ byteCount, readText: () => cloud.readFile(fileId) });
}
