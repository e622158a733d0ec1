/** Immutable operations on arrays of records that have an `id`. */
import { RuleError } from '../rule-error';

type Identified = { id: string };

export function getById<Item extends Identified>(items: readonly Item[], id: string): Item {
	const item = items.find((candidate) => candidate.id === id);
	if (!item) throw new RuleError('recordNotFound');
	return item;
}

/** Replaces the item that has the same id, or appends it. A repeated save therefore adds once. */
export function upsertById<Item extends Identified>(items: readonly Item[], item: Item): Item[] {
	return items.some(({ id }) => id === item.id)
		? items.map((existing) => (existing.id === item.id ? item : existing))
		: [...items, item];
}

export function removeById<Item extends Identified>(items: readonly Item[], id: string): Item[] {
	return items.filter((item) => item.id !== id);
}
