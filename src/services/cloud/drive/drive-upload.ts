import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { randomUUID } from 'expo-crypto';
import * as z from 'zod';

import { CloudError } from '../cloud-storage';
import { hasHttpStatus, isTransientError } from './drive-errors';
import { TRANSFER_TIMEOUT_MS } from './drive-http';

const UPLOAD_PATH = '/upload/drive/v3/files';
const MAX_MULTIPART_BYTES = 5_000_000;
/** Must be a multiple of 256 KiB. React Native base64-encodes a chunk on the JavaScript thread. */
const CHUNK_BYTES = 512 * 1024;
const MAX_STALLED_CHUNK_COUNT = 3;
const RESUME_INCOMPLETE = 308;

type Metadata = { name: string; mimeType: string; parents: string[] };
type UploadSession = { http: AxiosInstance; url: string; content: Uint8Array };

async function uploadMultipart(
	http: AxiosInstance,
	metadata: Metadata,
	text: string
): Promise<void> {
	const boundary = randomUUID();
	const parts = [JSON.stringify(metadata), text].map(
		(part) =>
			`--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n${part}\r\n`
	);
	await http.post(UPLOAD_PATH, `${parts.join('')}--${boundary}--`, {
		params: { uploadType: 'multipart' },
		headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
		timeout: TRANSFER_TIMEOUT_MS,
	});
}

/** Returns the count of bytes that Drive has stored after the request. */
async function sendSessionRequest(
	{ http, url, content }: UploadSession,
	byteRange: string,
	config: AxiosRequestConfig = {}
): Promise<number> {
	const response = await http.request({
		...config,
		method: 'PUT',
		url,
		headers: {
			'Content-Type': 'application/octet-stream',
			'Content-Range': `bytes ${byteRange}/${content.length}`,
		},
		validateStatus: (status) => [200, 201, RESUME_INCOMPLETE].includes(status),
	});
	if (response.status !== RESUME_INCOMPLETE) return content.length;
	const lastByteIndex = /^bytes=0-(\d+)$/.exec(String(response.headers.range))?.[1];
	return lastByteIndex === undefined ? 0 : Number(lastByteIndex) + 1;
}

/** Returns the next offset. After a transient failure Drive is queried for it. */
async function uploadChunk(session: UploadSession, offset: number): Promise<number> {
	// A copy, because axios sends a view's whole underlying buffer.
	const chunk = session.content.slice(offset, offset + CHUNK_BYTES);
	try {
		return await sendSessionRequest(session, `${offset}-${offset + chunk.length - 1}`, {
			data: chunk.buffer,
			timeout: TRANSFER_TIMEOUT_MS,
			'axios-retry': { retries: 0 },
		});
	} catch (error) {
		if (!isTransientError(error) && !hasHttpStatus(error, 401)) throw error;
		return sendSessionRequest(session, '*');
	}
}

async function uploadResumable(
	http: AxiosInstance,
	metadata: Metadata,
	content: Uint8Array
): Promise<void> {
	const { headers } = await http.post(UPLOAD_PATH, metadata, {
		params: { uploadType: 'resumable' },
	});
	const session = { http, url: z.string().parse(headers.location), content };

	let offset = 0;
	let stalledChunkCount = 0;
	while (offset < content.length) {
		const nextOffset = await uploadChunk(session, offset);
		if (nextOffset <= offset) stalledChunkCount++;
		if (stalledChunkCount > MAX_STALLED_CHUNK_COUNT) throw new CloudError('serviceUnavailable');
		offset = nextOffset;
	}
}

export async function uploadFile(http: AxiosInstance, name: string, text: string): Promise<void> {
	const metadata = { name, mimeType: 'application/json', parents: ['appDataFolder'] };
	const content = new TextEncoder().encode(text);
	if (content.length <= MAX_MULTIPART_BYTES) return uploadMultipart(http, metadata, text);

	try {
		await uploadResumable(http, metadata, content);
	} catch (error) {
		// A 404 means that the upload session expired and a new one must start from offset 0.
		if (!hasHttpStatus(error, 404)) throw error;
		await uploadResumable(http, metadata, content);
	}
}
