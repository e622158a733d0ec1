/** A category is archived and never deleted, because entries refer to it. */
import { getById, removeById, upsertById } from '../ledger/collections';
import { updateHead, type Ledger } from '../ledger/ledger';
import type { Category } from '../records/budget';
import { RuleError } from '../rule-error';
import { validateName } from '../text';

export type CategoryInput = { id: string; name: string; icon: string };

type GetCategoryName = (category: Category) => string;

/** A preset that is given its ready-made name again follows the language again. */
function getStoredName(
	category: Category,
	name: string,
	getName: GetCategoryName
): string | undefined {
	const isPresetName = category.preset && name === getName({ ...category, name: undefined });
	return isPresetName ? undefined : name;
}

/** Adds the category, or edits the one with the same id. `getName` gives the displayed name. */
export function saveCategory(
	ledger: Ledger,
	{ id, name, icon }: CategoryInput,
	getName: GetCategoryName
): Ledger {
	const { categories } = ledger.head;
	const existing = categories.find((candidate) => candidate.id === id);
	const category: Category = { archived: false, ...existing, id, icon };
	// An unchanged name is not validated: a new language can make it equal a preset's.
	if (!existing || name !== getName(existing)) {
		const otherNames = removeById(categories, id).map(getName);
		category.name = getStoredName(category, validateName(name, otherNames), getName);
	}
	return updateHead(ledger, { categories: upsertById(categories, category) });
}

export function setCategoryArchived(ledger: Ledger, id: string, archived: boolean): Ledger {
	const category = getById(ledger.head.categories, id);
	if (category.archived === archived) return ledger;
	const categories = upsertById(ledger.head.categories, { ...category, archived });
	if (categories.every((candidate) => candidate.archived)) throw new RuleError('lastCategory');
	return updateHead(ledger, { categories });
}
