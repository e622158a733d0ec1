import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Account } from './accounts';

/** Returns the account that owns the request's bearer token. */
export function getRequestAccount(request: FastifyRequest): Account {
	return request.getDecorator<Account>('account');
}

export function sendDriveError(reply: FastifyReply, code: number, reason: string): FastifyReply {
	return reply.code(code).send({ error: { code, message: reason, errors: [{ reason }] } });
}
