import { useState, type ReactElement } from 'react';

import { ChipGroup } from '@/components/forms/chip-group';
import type { FieldProps } from '@/components/forms/field';
import type { Category } from '@/core/records/budget';
import { useI18n } from '@/i18n/use-i18n';

import { getCategoryOption } from '../categories/category-option';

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
	].map((category) => getCategoryOption(category, t));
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
