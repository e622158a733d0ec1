/** A plain running balance of all the user's money. It uses none of the app's code. */

const DAY_MS = 86_400_000;
const INTERVAL_DAYS = { weekly: 7, fortnightly: 14 };
const INTERVAL_MONTHS = { monthly: 1, quarterly: 3, yearly: 12 };

export function shiftDay(day: string, dayCount: number) {
	return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

function isDueOn({ frequency, dueDay, dayOfMonth }, day: string) {
	if (dueDay && day < dueDay) return false;
	if (frequency in INTERVAL_DAYS)
		return (Date.parse(day) - Date.parse(dueDay)) % (INTERVAL_DAYS[frequency] * DAY_MS) === 0;
	const date = new Date(day);
	const anchor = new Date(dueDay ?? day);
	const monthLength = new Date(
		Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0)
	).getUTCDate();
	const isDueMonth =
		(date.getUTCMonth() - anchor.getUTCMonth()) % INTERVAL_MONTHS[frequency] === 0;
	return (
		isDueMonth && date.getUTCDate() === Math.min(dayOfMonth ?? anchor.getUTCDate(), monthLength)
	);
}

export class CashModel {
	/** Budget and vault together. */
	balance = 0;
	/** Recurring items by name, each with a signed amount. */
	items = new Map();
	/** Logged entries, each with what it currently contributes to the balance. */
	entries = [];
	/** Entries dated before this day are already in the balance. */
	statedDay = '';

	getAmountDueOn(day: string) {
		const dueItems = [...this.items.values()].filter(
			(item) => item.active && isDueOn(item.schedule, day)
		);
		return dueItems.reduce((total, item) => total + item.amount, 0);
	}
}
