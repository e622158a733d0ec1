/** Drive's multipart and resumable uploads. As on Drive, file names need not be unique. */
import { randomUUID } from 'node:crypto';

import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { consumeFault, type Account } from './accounts';
import { getRequestAccount, sendDriveError } from './drive-request';

const UPLOAD_PATH = '/upload/drive/v3/files';
const MAX_MULTIPART_BYTES = 5 * 1024 * 1024;
const CHUNK_ALIGNMENT_BYTES = 256 * 1024;

const metadataSchema = z.object({
	name: z.string(),
	parents: z.tuple([z.literal('appDataFolder')]),
});

type Upload = { name: string; content: Buffer };

function parseMultipartUpload(request: FastifyRequest): Upload {
	const boundary = /boundary=(.+)$/.exec(request.headers['content-type'] ?? '')?.[1];
	const [metadata = '', content = ''] = `\r\n${String(request.body)}`
		.split(`\r\n--${boundary}`)
		.slice(1, -1)
		.map((part) => part.slice(part.indexOf('\r\n\r\n') + '\r\n\r\n'.length));
	return { name: metadataSchema.parse(JSON.parse(metadata)).name, content: Buffer.from(content) };
}

function completeUpload(reply: FastifyReply, account: Account, upload: Upload): FastifyReply {
	const id = randomUUID();
	account.files.push({ id, ...upload });
	if (consumeFault(account, 'uploadResponseLost'))
		return sendDriveError(reply, 503, 'backendError');
	return reply.send({ id, name: upload.name });
}

function sendResumeIncomplete(reply: FastifyReply, { content }: Upload): FastifyReply {
	if (content.length > 0) reply.header('range', `bytes=0-${content.length - 1}`);
	return reply.code(308).send();
}

export async function driveUploadRoutes(app: FastifyInstance): Promise<void> {
	const sessions = new Map<string, Upload>();
	const routeOptions = { bodyLimit: MAX_MULTIPART_BYTES };

	app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
		done(null, body)
	);

	app.post<{ Querystring: { uploadType?: string } }>(
		UPLOAD_PATH,
		routeOptions,
		(request, reply) => {
			const account = getRequestAccount(request);
			const { uploadType } = request.query;
			if (account.fault === 'quotaExceeded')
				return sendDriveError(reply, 403, 'storageQuotaExceeded');
			if (uploadType === 'multipart') {
				return completeUpload(reply, account, parseMultipartUpload(request));
			}
			if (uploadType !== 'resumable') return sendDriveError(reply, 400, 'badRequest');

			const sessionId = randomUUID();
			const { name } = metadataSchema.parse(request.body);
			sessions.set(sessionId, { name, content: Buffer.alloc(0) });
			const location = `${request.protocol}://${request.host}${request.url}&upload_id=${sessionId}`;
			return reply.header('location', location).send();
		}
	);

	app.put<{ Querystring: { upload_id: string }; Body: Buffer }>(
		UPLOAD_PATH,
		routeOptions,
		(request, reply) => {
			const account = getRequestAccount(request);
			if (consumeFault(account, 'uploadSessionExpired'))
				sessions.delete(request.query.upload_id);
			const upload = sessions.get(request.query.upload_id);
			if (!upload) return sendDriveError(reply, 404, 'notFound');

			const range = /^bytes (?:\*|(\d+)-\d+)\/(\d+)$/.exec(
				request.headers['content-range'] ?? ''
			);
			if (!range) return sendDriveError(reply, 400, 'badContentRange');
			const [, offset, total] = range;
			if (upload.content.length === Number(total)) return { name: upload.name };
			if (offset === undefined) return sendResumeIncomplete(reply, upload);

			const chunk = request.body;
			const isLastChunk = Number(offset) + chunk.length === Number(total);
			const isAligned = isLastChunk || chunk.length % CHUNK_ALIGNMENT_BYTES === 0;
			if (Number(offset) !== upload.content.length || !isAligned) {
				return sendDriveError(reply, 400, 'badContentRange');
			}
			if (consumeFault(account, 'chunkTruncated')) {
				upload.content = Buffer.concat([
					upload.content,
					chunk.subarray(0, CHUNK_ALIGNMENT_BYTES),
				]);
				return sendDriveError(reply, 503, 'backendError');
			}
			upload.content = Buffer.concat([upload.content, chunk]);
			return isLastChunk
				? completeUpload(reply, account, upload)
				: sendResumeIncomplete(reply, upload);
		}
	);
}
