import type { TFunction } from 'i18next';

import type { Option } from '@/components/forms/choice-list';
import { getCategoryIcon } from '@/constants/category-icons';
import type { Category } from '@/core/records/budget';
import { getCategoryName } from '@/i18n/labels';

export function getCategoryOption(category: Category, t: TFunction): Option<string> {
	return {
		value: category.id,
		label: getCategoryName(category, t),
		icon: getCategoryIcon(category.icon),
	};
}
