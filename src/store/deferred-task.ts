/** Runs an effect off the save path, and before the system can suspend the app. */
import { Mutex } from 'async-mutex';

import type { Lifecycle } from '@/services/lifecycle/lifecycle';

import { reportBackgroundError } from './background-error';

type DeferredTask = {
	/** Calls made within `delayMs` share one run. */
	scheduleRun(): void;
	/** Replaces a scheduled run, and waits for one in progress. Never rejects. */
	runNow(): Promise<void>;
	waitUntilIdle(): Promise<void>;
};

export function createDeferredTask(
	lifecycle: Lifecycle,
	delayMs: number,
	task: () => Promise<void>
): DeferredTask {
	const mutex = new Mutex();
	let timer: ReturnType<typeof setTimeout> | undefined;

	function runNow(): Promise<void> {
		clearTimeout(timer);
		timer = undefined;
		return mutex.runExclusive(task).catch(reportBackgroundError);
	}

	function scheduleRun(): void {
		// In the background the system may suspend the app before a timer fires.
		if (lifecycle.isForeground()) timer ??= setTimeout(() => void runNow(), delayMs);
		else void runNow();
	}

	lifecycle.onChange((isForeground) => {
		if (!isForeground && timer) void runNow();
	});

	return { scheduleRun, runNow, waitUntilIdle: () => mutex.waitForUnlock() };
}
