import { addDays, type Day } from '../calendar';
import { sortByDayDescending } from '../ledger/record-order';
import { sumAmounts, type Minor } from '../money';
import type { Vault } from '../records/holdings';
import { getSignedVaultAmount } from './movements';

export type BalancePoint = { day: Day; amount: Minor };

/**
 * Returns the balance after each day with a movement and after today, oldest first. The series
 * starts one day earlier, at the first day's existing savings, so that a first deposit is a rise.
 */
export function listBalancePoints(vault: Vault, today: Day): BalancePoint[] {
	const movements = sortByDayDescending(vault.movements).reverse();
	const firstDay = movements[0]?.day;
	if (firstDay === undefined) return [];

	const openings = movements.filter(({ type, day }) => type === 'opening' && day === firstDay);
	const balanceByDay = new Map([
		[addDays(firstDay, -1), sumAmounts(openings, getSignedVaultAmount)],
	]);
	let balance = 0;
	for (const movement of movements) {
		balance += getSignedVaultAmount(movement);
		balanceByDay.set(movement.day, balance);
	}
	if (movements.every(({ day }) => day < today)) balanceByDay.set(today, balance);
	return [...balanceByDay].map(([day, amount]) => ({ day, amount }));
}
