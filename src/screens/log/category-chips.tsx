import { useState, type ReactElement } from 'react';

import { ChipGroup } from '@/components/forms/chip-group';
import type { FieldProps } from '@/components/forms/field';
import { getCategoryIcon } from '@/constants/category-icons';
import type { Category } from '@/core/records/budget';
import { getCategoryName } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';

/** The category that is selected on opening comes first, so that it is in view. */
export function CategoryChips({
	categories,
	value,
	onChange,
}: FieldProps<string | null> & { categories: Category[] }): ReactElement {
	const { t } = useI18n();
	const [initialId] = useState(value);
	const options = [
		...categories.filter(({ id }) => id === initialId),
		...categories.filter(({ id, archived }) => id !== initialId && !archived),
	].map((category) => ({
		value: category.id,
		label: getCategoryName(category, t),
		icon: getCategoryIcon(category.icon),
	}));
	return (
		<ChipGroup<string | null>
			scrollable
			label={t('common.category')}
			options={options}
			value={value}
			onChange={onChange}
		/>
	);
}
