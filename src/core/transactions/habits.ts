/** A habit is an expense repeated with the same amount, category and note: "Flat white 3.20". */
import { addDays } from '../calendar';
import { listRecords, type Ledger } from '../ledger/ledger';
import type { Transaction } from '../records/month';

const HABIT_WINDOW_DAYS = 35;
const MIN_REPEAT_COUNT = 2;
const MAX_HABIT_COUNT = 3;

export type Habit = Pick<
	Transaction,
	'amount' | 'currency' | 'categoryId' | 'walletId' | 'note'
> & { key: string };

/** Returns the most frequent habits of the last five weeks; the more recent one wins a tie. */
export function listHabits(ledger: Ledger): Habit[] {
	const { currentDay, categories, wallets } = ledger.head;
	const archivedIds = new Set<string | undefined>(
		[...categories, ...wallets].filter(({ archived }) => archived).map(({ id }) => id)
	);
	const range = { firstDay: addDays(currentDay, -HABIT_WINDOW_DAYS), lastDay: currentDay };
	const candidates = new Map<string, { habit: Habit; repeatCount: number }>();

	for (const transaction of listRecords(ledger, 'transactions', range).reverse()) {
		const { kind, amount, currency, categoryId, walletId, note } = transaction;
		if (kind !== 'expense' || transaction.recurringId || transaction.spread) continue;
		if (archivedIds.has(categoryId) || archivedIds.has(walletId)) continue;
		const key = `${amount}|${currency}|${categoryId}|${walletId}|${note.toLowerCase()}`;
		const candidate = candidates.get(key);
		if (candidate) candidate.repeatCount += 1;
		else
			candidates.set(key, {
				habit: { key, amount, currency, categoryId, walletId, note },
				repeatCount: 1,
			});
	}
	return [...candidates.values()]
		.filter(({ repeatCount }) => repeatCount >= MIN_REPEAT_COUNT)
		.sort((left, right) => right.repeatCount - left.repeatCount)
		.slice(0, MAX_HABIT_COUNT)
		.map(({ habit }) => habit);
}
