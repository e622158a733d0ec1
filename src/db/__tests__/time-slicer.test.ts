import { createTimeSlicer } from '../time-slicer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('does not yield within a time slice', () => {
	const yieldIfDue = createTimeSlicer();

	void yieldIfDue();

	expect(jest.getTimerCount()).toBe(0);
});

test('yields to the event loop once a time slice has elapsed', () => {
	const yieldIfDue = createTimeSlicer();
	jest.advanceTimersByTime(16);

	void yieldIfDue();

	expect(jest.getTimerCount()).toBe(1);
});
