import { type Backoff, createBackoff } from '../backoff';
import { UpstreamError } from '../upstream-error';

const FAILURE = new UpstreamError('HTTP 503', 503);

let backoff: Backoff;

beforeEach(() => {
	jest.useFakeTimers();
	backoff = createBackoff({ warn: jest.fn() });
});
afterEach(() => jest.useRealTimers());

/** Records `error`, then advances the clock until the backoff ends. */
function measureDelaySeconds(error: UpstreamError) {
	backoff.recordFailure(error);
	const startTime = Date.now();
	while (backoff.isActive()) jest.advanceTimersByTime(1000);
	return (Date.now() - startTime) / 1000;
}

describe('createBackoff', () => {
	it('doubles the delay after each throttled call, up to five minutes', () => {
		const error = new UpstreamError('HTTP 429', 429);

		const delays = Array.from({ length: 5 }, () => measureDelaySeconds(error));

		expect(delays).toEqual([60, 120, 240, 300, 300]);
	});

	it('resets the delay after a success', () => {
		measureDelaySeconds(FAILURE);
		backoff.recordSuccess();

		expect(measureDelaySeconds(FAILURE)).toBe(1);
	});

	it('counts concurrent failures once', () => {
		backoff.recordFailure(FAILURE);

		expect(measureDelaySeconds(FAILURE)).toBe(1);
	});

	it('waits as long as Retry-After specifies', () => {
		expect(measureDelaySeconds(new UpstreamError('HTTP 429', 429, 600_000))).toBe(600);
	});

	it('limits Retry-After to one hour', () => {
		expect(measureDelaySeconds(new UpstreamError('HTTP 429', 429, 86_400_000))).toBe(3600);
	});

	it('rethrows an error that did not come from the source', () => {
		expect(() => backoff.recordFailure(new TypeError('defect'))).toThrow(TypeError);
	});
});
