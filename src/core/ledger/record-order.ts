import type { Day } from '../calendar';

type DatedRecord = { day: Day; createdAt: string };

/** Returns a copy in order of creation. Records created at the same instant keep their order. */
export function sortByCreation<Item extends DatedRecord>(records: readonly Item[]): Item[] {
	return [...records].sort(
		(left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt)
	);
}

/** Returns a copy ordered by day, then creation, latest first. */
export function sortByDayDescending<Item extends DatedRecord>(records: readonly Item[]): Item[] {
	return sortByCreation(records)
		.sort((left, right) => Date.parse(left.day) - Date.parse(right.day))
		.reverse();
}
