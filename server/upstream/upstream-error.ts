/** A failed call to a source. `message` is logged, so it never quotes a URL, header or body. */
export class UpstreamError extends Error {
	constructor(
		message: string,
		/** The HTTP status, or the error code that the source sent in the body. */
		readonly errorCode?: number,
		readonly retryAfterMs?: number
	) {
		super(message);
		this.name = 'UpstreamError';
	}
}
