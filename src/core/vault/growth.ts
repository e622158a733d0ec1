import { addDays, countDaysBetween, getEarlierDay, getLaterDay, type Day } from '../calendar';
import { sumAmounts, type Minor } from '../money';
import type { Vault } from '../records/holdings';
import { getSignedVaultAmount } from './movements';

const MAX_INTERVAL_COUNT = 20;

type BalancePoint = { day: Day; amount: Minor };

/**
 * Samples the balance on evenly spaced days through today, oldest first. The series starts the
 * day before the first movement; existing savings entered on the first day count from the start.
 */
export function listBalancePoints({ movements }: Vault, today: Day): BalancePoint[] {
	if (movements.length === 0) return [];
	const days = movements.map(({ day }) => day);
	const firstMovementDay = days.reduce(getEarlierDay);
	const startDay = addDays(firstMovementDay, -1);
	const dayCount = countDaysBetween(startDay, days.reduce(getLaterDay, today));
	const intervalCount = Math.min(dayCount, MAX_INTERVAL_COUNT);

	function getBalanceOn(sampleDay: Day): Minor {
		const counted = movements.filter(
			({ type, day }) => day <= sampleDay || (type === 'opening' && day === firstMovementDay)
		);
		return sumAmounts(counted, getSignedVaultAmount);
	}

	return Array.from({ length: intervalCount + 1 }, (_, index) => {
		const day = addDays(startDay, Math.round((dayCount * index) / intervalCount));
		return { day, amount: getBalanceOn(day) };
	});
}
