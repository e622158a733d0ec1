/** The system chooses whether and when the task runs, so no figure may depend on it. */
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'evenday-refresh';
/** An install keeps the interval of its first registration until the task is unregistered. */
const MINIMUM_INTERVAL_MINUTES = 4 * 60;

/** Call at the entry's module scope: a background launch renders no component. */
export function defineBackgroundRefresh(refreshApp: () => Promise<void>): void {
	defineTask(TASK_NAME, () =>
		refreshApp().then(
			() => BackgroundTaskResult.Success,
			() => BackgroundTaskResult.Failed
		)
	);
}

/** Call after the first render. Does nothing if the task is already registered. */
export function registerBackgroundRefresh(): Promise<void> {
	return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
