/** For work that no screen awaits and that the next change or launch retries. */
export function reportBackgroundError(error: unknown): void {
	console.warn('Background operation failed:', error);
}
