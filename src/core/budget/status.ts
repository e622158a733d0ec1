/** With a fund of 70.00, 10.50 or less remaining is near, and less than zero is over. */
import type { Minor } from '../money';

export type DayStatus = 'under' | 'near' | 'over';

export const NEAR_THRESHOLD_PERCENT = 15;

export function getDayStatus(fund: Minor, spent: Minor): DayStatus {
	const remaining = fund - spent;
	if (remaining < 0) return 'over';
	return remaining * 100 <= fund * NEAR_THRESHOLD_PERCENT ? 'near' : 'under';
}
