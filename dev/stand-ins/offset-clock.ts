import type { Clock } from '@/services/clock/clock';

export const CLOCK_OFFSET_KEY = 'evenday-dev.clockOffset';

export type OffsetClock = Clock & { setNow(date: Date): void };

/** The system clock plus an offset that survives a reload. */
export function createOffsetClock(): OffsetClock {
	let offsetMs = Number(localStorage.getItem(CLOCK_OFFSET_KEY));
	return {
		getNow: () => new Date(Date.now() + offsetMs),
		setNow(date) {
			offsetMs = date.getTime() - Date.now();
			localStorage.setItem(CLOCK_OFFSET_KEY, String(offsetMs));
		},
	};
}
