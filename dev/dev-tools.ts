import { getLocalTime } from '@/core/calendar';
import type { App } from '@/store/app';

import type { DevServices } from './dev-services';
import { createSampleLedger, type SampleOptions } from './samples/sample-ledger';

/** What the dev panel, browser tests and benchmarks control. */
export type DevTools = {
	app: App;
	services: DevServices;
	moveClock(date: Date): Promise<void>;
	loadSample(options: SampleOptions): Promise<void>;
	/** Deletes what uninstalling would. The clock, the store account and the cloud remain. */
	wipeAppData(): Promise<void>;
};

declare global {
	var evendayDev: DevTools;
}

const KEYS_OUTSIDE_APP_PREFIX = 'evenday-dev.';

export function createDevTools(app: App, services: DevServices): DevTools {
	return {
		app,
		services,
		async moveClock(date) {
			// Real time would have let the pending reschedule run first.
			await app.notifications.refresh();
			services.clock.setNow(date);
			app.localTime.setState(getLocalTime(date));
			await app.refreshAll();
		},
		async loadSample(options) {
			await app.ledger.replaceLedger(
				createSampleLedger(getLocalTime(services.clock.getNow()), options)
			);
			await app.refreshAll();
		},
		async wipeAppData() {
			// Uninstalling starts with leaving the foreground, which flushes a pending backup.
			await app.backup.backUpNow();
			await app.ledger.eraseLedger();
			for (const key of Object.keys(localStorage)) {
				if (!key.startsWith(KEYS_OUTSIDE_APP_PREFIX)) localStorage.removeItem(key);
			}
		},
	};
}
