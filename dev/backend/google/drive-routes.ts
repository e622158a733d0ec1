/** The part of Drive v3 that serves the app-data folder. */
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { consumeFault, type Accounts } from './accounts';
import { getRequestAccount, sendDriveError } from './drive-request';
import { driveUploadRoutes } from './drive-upload-routes';

/** Drive may return fewer files than `pageSize` asks for. */
const PAGE_SIZE = 3;

const listQuerySchema = z.object({
	spaces: z.literal('appDataFolder'),
	pageToken: z.coerce.number().int().default(0),
});

type FileRoute = { Params: { id: string }; Querystring: { alt?: string } };

export async function driveRoutes(
	app: FastifyInstance,
	{ accounts }: { accounts: Accounts }
): Promise<void> {
	app.decorateRequest('account');

	app.addHook('preHandler', async (request, reply) => {
		const accessToken = request.headers.authorization?.replace('Bearer ', '') ?? '';
		const account = accounts.findByToken('accessTokens', accessToken);
		if (!account) return sendDriveError(reply, 401, 'authError');
		if (account.fault === 'serverError') return sendDriveError(reply, 503, 'backendError');
		if (account.fault === 'rateLimited' || consumeFault(account, 'rateLimitedOnce')) {
			return sendDriveError(reply, 403, 'userRateLimitExceeded');
		}
		if (account.fault === 'offline') {
			request.socket.destroy();
			return reply.hijack();
		}
		request.setDecorator('account', account);
	});

	app.get('/drive/v3/files', (request, reply) => {
		const { data: query } = listQuerySchema.safeParse(request.query);
		if (!query) return sendDriveError(reply, 403, 'insufficientScopes');

		const { files } = getRequestAccount(request);
		const endIndex = query.pageToken + PAGE_SIZE;
		return {
			nextPageToken: endIndex < files.length ? String(endIndex) : undefined,
			files: files.slice(query.pageToken, endIndex).map(({ id, name }) => ({ id, name })),
		};
	});

	app.get<FileRoute>('/drive/v3/files/:id', (request, reply) => {
		const file = getRequestAccount(request).files.find(({ id }) => id === request.params.id);
		if (!file) return sendDriveError(reply, 404, 'notFound');
		if (request.query.alt !== 'media') return { id: file.id, name: file.name };
		return reply.type('application/json').send(file.content);
	});

	app.delete<FileRoute>('/drive/v3/files/:id', (request, reply) => {
		const { files } = getRequestAccount(request);
		const index = files.findIndex(({ id }) => id === request.params.id);
		if (index === -1) return sendDriveError(reply, 404, 'notFound');
		files.splice(index, 1);
		return reply.code(204).send();
	});

	await app.register(driveUploadRoutes);
}
