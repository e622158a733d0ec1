import { useState } from 'react';

import { closeScreen } from '@/components/ui/close-screen';
import type { CategoryIconName } from '@/constants/category-icons';
import { saveCategory, setCategoryArchived, type CategoryInput } from '@/core/categories/changes';
import type { Ledger } from '@/core/ledger/ledger';
import type { Category } from '@/core/records/budget';
import { useAllowances } from '@/hooks/use-allowances';
import { useApp } from '@/hooks/use-app';
import { useAppForm, type AppForm } from '@/hooks/use-app-form';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import { getCategoryName } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';

const DEFAULT_ICON: CategoryIconName = 'shapes';

type CategoryForm = AppForm<CategoryInput> & { archiveCategory: (category: Category) => void };

/** Submitting the form of an archived category also brings it back. */
export function useCategoryForm(stored: Category | undefined): CategoryForm {
	const { t } = useI18n();
	const { ledger: store, services, toasts } = useApp();
	const { canAddCategory } = useAllowances();
	const requirePremium = usePremiumGate();
	const saveAndClose = useSaveAndClose();
	const [id] = useState(() => stored?.id ?? services.createId());

	function applyInput(ledger: Ledger, input: CategoryInput): Ledger {
		const saved = saveCategory(ledger, input, (category) => getCategoryName(category, t));
		return setCategoryArchived(saved, id, false);
	}

	async function saveInput(input: CategoryInput): Promise<void> {
		await store.applyChange((ledger) => applyInput(ledger, input));
		closeScreen();
		toasts.showToast({
			message: t(stored?.archived ? 'categories.broughtBack' : 'categories.saved', {
				name: input.name.trim(),
			}),
		});
	}

	function archiveCategory(category: Category): Promise<void> {
		return saveAndClose({
			change: (ledger) => setCategoryArchived(ledger, category.id, true),
			undoChange: (ledger) => setCategoryArchived(ledger, category.id, false),
			message: t('categories.archived', { name: getCategoryName(category, t) }),
		});
	}

	const form: AppForm<CategoryInput> = useAppForm<CategoryInput, CategoryInput>({
		defaultValues: {
			id,
			name: stored ? getCategoryName(stored, t) : '',
			icon: stored?.icon ?? DEFAULT_ICON,
		},
		parseValues: (values) => values,
		async onSubmit(input) {
			if (canAddCategory || (stored && !stored.archived)) return saveInput(input);
			// A dry run, so that nobody is asked to pay for a draft that would be refused.
			await store.readLedger((ledger) => applyInput(ledger, input));
			requirePremium('categories', () => form.runAction(() => saveInput(input)));
		},
	});

	return {
		...form,
		archiveCategory: (category) => form.runAction(() => archiveCategory(category)),
	};
}
