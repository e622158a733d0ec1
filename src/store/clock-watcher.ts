import { getLocalTime } from '@/core/calendar';

import type { AppCore } from './app-core';

/** Polling also notices a changed time zone or date, which a timer set for midnight would miss. */
const POLL_INTERVAL_MS = 1000;

/** Keeps `localTime` current while the app is in the foreground, and reports each new date. */
export function watchClock({ services, localTime }: AppCore, onDayChange: () => void): void {
	setInterval(() => {
		if (!services.lifecycle.isForeground()) return;
		const previous = localTime.getState();
		const current = getLocalTime(services.clock.getNow());
		if (current.today !== previous.today || current.time !== previous.time)
			localTime.setState(current);
		if (current.today !== previous.today) onDayChange();
	}, POLL_INTERVAL_MS);
}
