import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { DOCUMENT_MIME_TYPES, type DocumentFormat, type DocumentService } from './document-service';

const UNIFORM_TYPE_IDENTIFIERS: Record<DocumentFormat, string> = {
	json: 'public.json',
	csv: 'public.comma-separated-values-text',
};

/** On Android the share sheet closes before the receiving app has read the file. */
const TEMPORARY_FILE_LIFETIME_MS = 5 * 60_000;

function deleteIfPresent(entry: File | Directory): void {
	if (entry.exists) entry.delete();
}

function scheduleDeletion(file: File): void {
	setTimeout(() => deleteIfPresent(file), TEMPORARY_FILE_LIFETIME_MS);
}

/** Exports and the picker's copies hold financial records, so none stays in the cache. */
export function createDeviceDocumentService(): DocumentService {
	const temporaryDirectory = new Directory(Paths.cache, 'documents');
	// Removes the files of a process that ended before its deletion timers fired.
	deleteIfPresent(temporaryDirectory);

	return {
		async pickDocument() {
			// No MIME filter: Android's document providers label CSV and JSON files inconsistently.
			const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
			const asset = assets?.[0];
			if (!asset) return undefined;

			const file = new File(asset.uri);
			temporaryDirectory.create({ idempotent: true });
			await file.move(temporaryDirectory);
			scheduleDeletion(file);
			return {
				name: asset.name,
				byteCount: file.size,
				readBytes: () => file.bytes(),
				readText: () => file.text(),
			};
		},

		async shareDocument({ name, format, text }) {
			temporaryDirectory.create({ idempotent: true });
			const file = new File(temporaryDirectory, name);
			try {
				file.create({ overwrite: true });
				file.write(text);
				await shareAsync(file.uri, {
					mimeType: DOCUMENT_MIME_TYPES[format],
					UTI: UNIFORM_TYPE_IDENTIFIERS[format],
				});
			} finally {
				scheduleDeletion(file);
			}
		},
	};
}
