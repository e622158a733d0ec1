export type DocumentFormat = 'json' | 'csv';

export const DOCUMENT_MIME_TYPES: Record<DocumentFormat, string> = {
	json: 'application/json',
	csv: 'text/csv',
};

/** A file that the user chose. Its size is known before any content is loaded into memory. */
export type PickedDocument = {
	name: string;
	byteCount: number;
	readBytes(): Promise<Uint8Array>;
	/** Decodes the content as UTF-8. */
	readText(): Promise<string>;
};

type SharedDocument = { name: string; format: DocumentFormat; text: string };

export type DocumentService = {
	/** Opens the system's file picker. Resolves to `undefined` when the user cancels. */
	pickDocument(): Promise<PickedDocument | undefined>;
	/** Opens the share sheet with `text` as a UTF-8 file. Resolves when the sheet closes. */
	shareDocument(document: SharedDocument): Promise<void>;
};
