/**
 * Query strings hold a user's symbols and sign-in codes, and an error can quote a token. The log
 * therefore names the route pattern instead of the URL, and an error's stack but not its message.
 */
import { type FastifyError, type FastifyReply, type FastifyRequest, LogController } from 'fastify';

type SerializedError = { type: string; message: string; stack: string };

export const logSerializers = {
	req(request: FastifyRequest): { method: string; route: string | undefined } {
		return { method: request.method, route: request.routeOptions.url };
	},

	err(error: FastifyError): SerializedError {
		const stackFrames = error.stack?.match(/^ {4}at .*$/gm) ?? [];
		return {
			type: error.name,
			message: error.code ?? '[redacted]',
			stack: stackFrames.join('\n'),
		};
	},
};

/** Writes one line per request, and replaces each of Fastify's messages that quotes the URL. */
export class RedactingLogController extends LogController {
	constructor() {
		super({ disableRequestLogging: true });
	}

	override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
		const durationMs = Math.round(reply.elapsedTime);
		request.log.info({ req: request, res: reply, durationMs }, 'Request completed');
	}

	override replyAlreadySent(_error: Error, request: FastifyRequest): void {
		request.log.warn({ req: request }, 'Reply was already sent');
	}

	override headersAlreadySent(_error: Error, request: FastifyRequest): void {
		request.log.warn({ req: request }, 'Headers were already sent');
	}
}
