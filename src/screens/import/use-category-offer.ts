import { useMemo, useState } from 'react';

import type { StatementEntry } from '@/core/csv/statement';
import { createCategoryFinder, listMissingCategoryNames } from '@/core/import/category-names';
import { FREE_LIMITS } from '@/core/premium';
import { useAllowances } from '@/hooks/use-allowances';
import { useHead } from '@/hooks/use-ledger';
import { getCategoryName } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';

export type CategoryOffer = {
	/** The file's categories that the user lacks, up to the category limit. */
	names: string[];
	/** The number of missing categories beyond `names`. */
	excessCount: number;
	isAccepted: boolean;
	setAccepted: (isAccepted: boolean) => void;
};

/** A column with more distinct values than this is unlikely to hold categories. */
const MAX_NEW_CATEGORIES = 50;

/** The offer starts accepted only if every missing category fits. */
export function useCategoryOffer(entries: readonly StatementEntry[]): CategoryOffer {
	const { t } = useI18n();
	const { categories } = useHead();
	const { isPremium } = useAllowances();
	const [choice, setAccepted] = useState<boolean>();
	const missingNames = useMemo(() => {
		const findCategory = createCategoryFinder(categories, (category) =>
			getCategoryName(category, t)
		);
		return listMissingCategoryNames(entries, findCategory);
	}, [entries, categories, t]);

	const activeCount = categories.filter(({ archived }) => !archived).length;
	const capacity = isPremium
		? MAX_NEW_CATEGORIES
		: Math.max(0, FREE_LIMITS.categories - activeCount);
	const names = missingNames.slice(0, capacity);
	const excessCount = missingNames.length - names.length;
	return { names, excessCount, isAccepted: choice ?? excessCount === 0, setAccepted };
}
