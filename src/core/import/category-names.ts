/** Maps a file's category names onto the user's categories. */
import type { StatementEntry } from '../csv/statement';
import type { Category, CategoryPreset } from '../records/budget';
import { normalizeText } from '../text';

/** What banks and other apps call each preset, normalised, in the six languages. */
const PRESET_PATTERNS: Record<CategoryPreset, RegExp> = {
	groceries:
		/^(grocer(y|ies)|supermarkets?|(super)?mercado|lebensmittel|supermarkt|courses|supermarche|spesa|alimentari|supermercato|boodschappen)$/,
	transport: /^(transport(s|e|ation)?|transit|verkehr|mobilitat|trasporti|vervoer)$/,
	coffee: /^(coffee( shops)?|cafe|kaffee|caffe|koffie)$/,
	eatingOut:
		/^(eating[ _]out|dining( out)?|restaurante?s?|comer fora|essen gehen|ristorant[ei]|uit eten)$/,
	shopping: /^(shopping|compras|einkaufe|achats|acquisti|winkelen)$/,
	leisure: /^(leisure|entertainment|lazer|freizeit|loisirs|svago|tempo libero|vrije tijd)$/,
	health: /^(health(care)?|medical|saude|gesundheit|sante|salute|gezondheid)$/,
	other: /^(others?|general|misc(ellaneous)?|outros|sonstiges|autres?|divers|altro|overige?)$/,
};

export type CategoryFinder = (name: string) => Category | undefined;

/** A category's own name wins over a synonym of a preset. Case and accents are ignored. */
export function createCategoryFinder(
	categories: readonly Category[],
	getCategoryName: (category: Category) => string
): CategoryFinder {
	const categoriesByName = new Map(
		categories.map((category) => [normalizeText(getCategoryName(category)), category])
	);
	return (name) => {
		if (name === '') return undefined;
		const normalizedName = normalizeText(name);
		return (
			categoriesByName.get(normalizedName) ??
			categories.find(
				(category) =>
					!category.name &&
					category.preset &&
					PRESET_PATTERNS[category.preset].test(normalizedName)
			)
		);
	};
}

/** Returns the expense categories that the user lacks, most used first, one spelling each. */
export function listMissingCategoryNames(
	entries: readonly StatementEntry[],
	findCategory: CategoryFinder
): string[] {
	const countsByName = new Map<string, number>();
	for (const { kind, categoryName } of entries) {
		if (kind === 'expense' && categoryName !== '') {
			countsByName.set(categoryName, (countsByName.get(categoryName) ?? 0) + 1);
		}
	}
	const spellings = new Map<string, string>();
	for (const [name] of [...countsByName].sort(([, left], [, right]) => right - left)) {
		const normalizedName = normalizeText(name);
		if (!spellings.has(normalizedName) && !findCategory(name))
			spellings.set(normalizedName, name);
	}
	return [...spellings.values()];
}
