const REFRESH_INTERVAL_MS = 15 * 60_000;

/** Rates and prices refresh at most every 15 minutes. A clock that moved back does not block them. */
export function isRefreshDue(lastRefreshMs: number | undefined, now: Date): boolean {
	return (
		lastRefreshMs === undefined ||
		Math.abs(now.getTime() - lastRefreshMs) >= REFRESH_INTERVAL_MS
	);
}
