import { createStore, type StoreApi } from 'zustand';

import type { ProgressReporter } from '@/core/csv/progress';
import { createTimeSlicer } from '@/db/time-slicer';

/** `percent` is present while a task runs. */
export type TaskRunner = StoreApi<{ percent: number | undefined }> & {
	/** Cancels any running task first. A cancelled task resolves without a result. */
	runTask(task: (reportProgress: ProgressReporter) => Promise<void>): Promise<void>;
	/** Stops the running task at its next progress report, and resolves once it has ended. */
	cancelTask(): Promise<void>;
};

class TaskCancelledError extends Error {}

/** Runs one chunked task at a time, yielding to the event loop so that the screen stays responsive. */
export function createTaskRunner(): TaskRunner {
	const store = createStore<{ percent: number | undefined }>(() => ({ percent: undefined }));
	let latestTaskNumber = 0;
	let latestTask: Promise<void> = Promise.resolve();

	async function cancelTask(): Promise<void> {
		latestTaskNumber++;
		await Promise.allSettled([latestTask]);
	}

	async function executeTask(
		task: (reportProgress: ProgressReporter) => Promise<void>
	): Promise<void> {
		const previousTaskEnd = cancelTask();
		const taskNumber = latestTaskNumber;
		const yieldIfDue = createTimeSlicer();

		async function reportProgress(fraction: number): Promise<void> {
			const percent = Math.floor(fraction * 100);
			if (percent !== store.getState().percent) store.setState({ percent });
			await yieldIfDue();
			if (taskNumber !== latestTaskNumber) throw new TaskCancelledError();
		}

		await previousTaskEnd;
		try {
			await reportProgress(0);
			await task(reportProgress);
		} catch (error) {
			if (!(error instanceof TaskCancelledError)) throw error;
		} finally {
			store.setState({ percent: undefined });
		}
	}

	return {
		...store,
		cancelTask,
		runTask(task) {
			latestTask = executeTask(task);
			return latestTask;
		},
	};
}
