import { Buffer } from 'buffer';

import { detect } from 'chardet';
import { encodingExists, getDecoder } from 'iconv-lite';

import { CsvError } from './csv-error';
import type { ProgressReporter } from './progress';

const BYTES_PER_CHUNK = 32_768;

export async function decodeText(
	bytes: Uint8Array,
	reportProgress: ProgressReporter
): Promise<string> {
	// Detection reads the first chunk only. Later chunks may go beyond ASCII, a subset of UTF-8.
	const encoding = detect(bytes.subarray(0, BYTES_PER_CHUNK))?.replace('ASCII', 'UTF-8');
	if (!encoding || !encodingExists(encoding)) throw new CsvError('encodingUnsupported');

	const decoder = getDecoder(encoding);
	const parts: string[] = [];
	for (let start = 0; start < bytes.length; start += BYTES_PER_CHUNK) {
		parts.push(decoder.write(Buffer.from(bytes.subarray(start, start + BYTES_PER_CHUNK))));
		await reportProgress(start / bytes.length);
	}
	parts.push(decoder.end() ?? '');
	return parts.join('');
}
