import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FormFooter } from '@/components/forms/form-footer';
import { TextField } from '@/components/forms/text-field';
import { MissingRecordSheet } from '@/components/missing-record-sheet';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import type { Category } from '@/core/records/budget';
import { useHead } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

import { IconPicker } from './icon-picker';
import { useCategoryForm } from './use-category-form';

function CategoryForm({ stored }: { stored: Category | undefined }): ReactElement {
	const { t } = useI18n();
	const form = useCategoryForm(stored);
	const followsLanguage = stored !== undefined && stored.name === undefined;
	const editLabel = t(stored?.archived ? 'categories.bringBack' : 'common.save');
	return (
		<Sheet
			title={t(stored ? 'common.category' : 'categories.new')}
			isDirty={form.isDirty}
			footer={
				<FormFooter
					testID="category-save"
					label={stored ? editLabel : t('common.add')}
					error={form.submitError}
					onPress={form.submit}
				/>
			}
		>
			<TextField
				{...form.getFieldProps('name')}
				label={t('common.name')}
				hint={followsLanguage ? t('categories.followsLanguage') : undefined}
				autoFocus={!stored}
			/>
			<IconPicker {...form.getFieldProps('icon')} />
			{stored && !stored.archived && (
				<View className="mt-2 border-t border-rule">
					<Row
						icon={Archive}
						title={t('categories.archive')}
						subtitle={t('categories.archiveHint')}
						onPress={() => form.archiveCategory(stored)}
					/>
				</View>
			)}
		</Sheet>
	);
}

/** Without an `id` the sheet adds a category. */
export function CategorySheet({ id }: { id: string | undefined }): ReactElement {
	const { t } = useI18n();
	const { categories } = useHead();
	const [stored] = useState(() => categories.find((category) => category.id === id));
	if (stored || id === undefined) return <CategoryForm stored={stored} />;
	return <MissingRecordSheet title={t('common.category')} />;
}
