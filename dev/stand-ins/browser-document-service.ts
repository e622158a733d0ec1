import { DOCUMENT_MIME_TYPES, type DocumentService } from '@/services/documents/document-service';

function chooseFile(): Promise<File | undefined> {
	return new Promise((resolve) => {
		const input = document.createElement('input');
		input.type = 'file';
		input.addEventListener('change', () => resolve(input.files?.[0]));
		input.addEventListener('cancel', () => resolve(undefined));
		input.click();
	});
}

/** Uses the browser's file chooser as the picker and a download as the share sheet. */
export function createBrowserDocumentService(): DocumentService {
	return {
		async pickDocument() {
			const file = await chooseFile();
			if (!file) return undefined;
			return {
				name: file.name,
				byteCount: file.size,
				readBytes: async () => new Uint8Array(await file.arrayBuffer()),
				readText: () => file.text(),
			};
		},

		async shareDocument({ name, format, text }) {
			const link = document.createElement('a');
			link.href = URL.createObjectURL(
				new Blob([text], { type: DOCUMENT_MIME_TYPES[format] })
			);
			link.download = name;
			link.click();
			URL.revokeObjectURL(link.href);
		},
	};
}
