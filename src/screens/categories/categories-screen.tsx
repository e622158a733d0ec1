import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Band } from '@/components/ui/band';
import { IconButton } from '@/components/ui/button';
import { Footnote } from '@/components/ui/footnote';
import { IconDisc } from '@/components/ui/icon';
import { LinkRow } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { getCategoryIcon } from '@/constants/category-icons';
import { FREE_LIMITS } from '@/core/premium';
import type { Category } from '@/core/records/budget';
import { useAllowances } from '@/hooks/use-allowances';
import { useHead } from '@/hooks/use-ledger';
import { getCategoryName } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';

function CategoryRow({ category }: { category: Category }): ReactElement {
	const { t } = useI18n();
	const { id, icon, archived } = category;
	return (
		<LinkRow
			testID={archived ? 'archived-category-row' : 'category-row'}
			leading={<IconDisc icon={getCategoryIcon(icon)} tone={archived ? 'muted' : 'accent'} />}
			title={getCategoryName(category, t)}
			tone={archived ? 'muted' : 'ink'}
			onPress={() => router.navigate({ pathname: '/category', params: { id } })}
		/>
	);
}

export function CategoriesScreen(): ReactElement {
	const { t, formatInteger } = useI18n();
	const { categories } = useHead();
	const { isPremium } = useAllowances();
	const activeCategories = categories.filter(({ archived }) => !archived);
	const archivedCategories = categories.filter(({ archived }) => archived);
	return (
		<Screen
			title={t('categories.title')}
			actions={
				<IconButton
					icon={Plus}
					label={t('categories.add')}
					onPress={() => router.navigate('/category')}
				/>
			}
		>
			<Band
				label={t('categories.activeSection')}
				value={formatInteger(activeCategories.length)}
			/>
			{activeCategories.map((category) => (
				<CategoryRow key={category.id} category={category} />
			))}
			{!isPremium && (
				<Footnote>{t('categories.freeLimit', { limit: FREE_LIMITS.categories })}</Footnote>
			)}
			{archivedCategories.length > 0 && (
				<Band
					label={t('categories.archivedSection')}
					value={formatInteger(archivedCategories.length)}
				/>
			)}
			{archivedCategories.map((category) => (
				<CategoryRow key={category.id} category={category} />
			))}
		</Screen>
	);
}
