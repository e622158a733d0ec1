import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Sends an error in the shape that Fastify uses for its own. */
export function sendError(reply: FastifyReply, statusCode: number, message: string): FastifyReply {
	return reply.code(statusCode).send({ statusCode, error: STATUS_CODES[statusCode], message });
}

/** Passes on a client error's message; an internal error is logged and its message withheld. */
export function handleError(
	error: FastifyError,
	request: FastifyRequest,
	reply: FastifyReply
): FastifyReply {
	const { statusCode = 500 } = error;
	if (statusCode < 500) return sendError(reply, statusCode, error.message);
	request.log.error({ err: error }, 'Request failed');
	return sendError(reply, statusCode, 'The request could not be processed');
}
