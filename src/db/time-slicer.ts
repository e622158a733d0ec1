const TIME_SLICE_MS = 12;

/**
 * Returns a function to await between the steps of a long task. It yields to the event loop only
 * once a time slice has elapsed, because a timer costs up to a frame on a phone.
 */
export function createTimeSlicer(): () => Promise<void> {
	let sliceStartTime = performance.now();
	return async () => {
		if (performance.now() - sliceStartTime < TIME_SLICE_MS) return;
		await new Promise((resolve) => setTimeout(resolve, 0));
		sliceStartTime = performance.now();
	};
}
