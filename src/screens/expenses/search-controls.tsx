import { memo, useCallback, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '@/components/forms/chip-group';
import type { FieldProps } from '@/components/forms/field';
import { SearchField } from '@/components/forms/search-field';
import type { Category } from '@/core/records/budget';
import { useI18n } from '@/i18n/use-i18n';

import { getCategoryOption } from '../categories/category-option';
import type { SearchInput } from './use-transaction-search';

/** Archived categories come last: their entries are still listed. */
const CategoryFilter = memo(function CategoryFilter({
	categories,
	...field
}: FieldProps<string | undefined> & { categories: readonly Category[] }): ReactElement {
	const { t } = useI18n();
	const options = [
		...categories.filter(({ archived }) => !archived),
		...categories.filter(({ archived }) => archived),
	].map((category) => getCategoryOption(category, t));
	return (
		<ChipGroup
			{...field}
			scrollable
			label={t('expenses.filter')}
			options={[{ value: undefined, label: t('expenses.allCategories') }, ...options]}
		/>
	);
});

type SearchControlsProps = {
	categories: readonly Category[];
	input: SearchInput;
	onChange: Dispatch<SetStateAction<SearchInput>>;
};

export function SearchControls({ categories, input, onChange }: SearchControlsProps): ReactElement {
	const { t } = useI18n();
	const changeCategory = useCallback(
		(categoryId: string | undefined) => onChange((current) => ({ ...current, categoryId })),
		[onChange]
	);
	return (
		<View className="pb-2">
			<SearchField
				label={t('expenses.search')}
				value={input.text}
				onChange={(text) => onChange((current) => ({ ...current, text }))}
			/>
			<View className="-mt-1">
				<CategoryFilter
					categories={categories}
					value={input.categoryId}
					onChange={changeCategory}
				/>
			</View>
		</View>
	);
}
