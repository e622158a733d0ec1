import { useState } from 'react';

import type { SuggestedRate } from '@/components/forms/rate-field';
import { closeScreen } from '@/components/ui/close-screen';
import type { Currency, DecimalString } from '@/core/money';
import type { RecurringItem } from '@/core/records/budget';
import type { Head } from '@/core/records/head';
import { deleteRecurringItem } from '@/core/recurring/items';
import { createDeletionSnapshot, restoreRecurringItem } from '@/core/recurring/undo-deletion';
import type { FieldReader } from '@/hooks/field-reader';
import { useAllowances } from '@/hooks/use-allowances';
import { useApp } from '@/hooks/use-app';
import { useAppForm, type AppForm } from '@/hooks/use-app-form';
import { useMarketRate } from '@/hooks/use-market-rate';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import { useI18n } from '@/i18n/use-i18n';
import { createChangeContext } from '@/store/ledger/ledger-store';

import {
	createItemDraft,
	createSaveChange,
	getNewItemValues,
	getStoredItemValues,
	isStartUndecided,
	type ItemDraft,
	type ItemValues,
} from './item-values';

export type ItemForm = AppForm<ItemValues> & {
	suggestedRate: SuggestedRate | undefined;
	changeCurrency: (currency: Currency) => void;
	deleteItem: (item: RecurringItem) => void;
};

/** An edit keeps the item's rate, which is shown with its date while it is the market's. */
function getSuggestedRate(
	stored: RecurringItem | undefined,
	currency: Currency,
	marketRate: SuggestedRate | undefined
): SuggestedRate | undefined {
	const storedRate = stored?.currency === currency ? stored.rateToMain : undefined;
	return storedRate === undefined || storedRate === marketRate?.rate
		? marketRate
		: { rate: storedRate };
}

export function useItemForm(
	head: Head,
	stored: RecurringItem | undefined,
	defaultKind: RecurringItem['kind']
): ItemForm {
	const localizer = useI18n();
	const { t } = localizer;
	const { ledger: store, services, toasts } = useApp();
	const { canAddRecurringItem } = useAllowances();
	const requirePremium = usePremiumGate();
	const saveAndClose = useSaveAndClose();
	const { mainCurrency } = head.settings;
	const [defaultValues] = useState(() =>
		stored
			? getStoredItemValues(stored, localizer)
			: getNewItemValues(services.createId(), defaultKind, head)
	);

	const form = useAppForm({ defaultValues, parseValues, onSubmit: submitDraft });
	const { currency } = form.values;
	const suggestedRate = getSuggestedRate(stored, currency, useMarketRate(currency, mainCurrency));

	/** With no rate known, a blank field is accepted: the item then waits on Daily. */
	function readRate(
		values: ItemValues,
		reader: FieldReader<ItemValues>
	): DecimalString | undefined {
		const isUnknown = !suggestedRate && !values.rate?.trim();
		if (values.currency === mainCurrency || isUnknown) return undefined;
		return reader.readRate('rate', suggestedRate?.rate);
	}

	function parseValues(values: ItemValues, reader: FieldReader<ItemValues>): ItemDraft {
		const amount = reader.readAmount('amount', values.currency);
		if (isStartUndecided(values, head)) {
			reader.rejectField('includesPassedDueDays', t('recurring.start.required'));
		}
		return createItemDraft(values, { amount, rateToMain: readRate(values, reader) }, head);
	}

	async function saveDraft(draft: ItemDraft): Promise<void> {
		await store.applyChange(createSaveChange(draft));
		closeScreen();
		toasts.showToast({ message: t('recurring.saved', { name: draft.name.trim() }) });
	}

	async function submitDraft(draft: ItemDraft): Promise<void> {
		if (stored || canAddRecurringItem) return saveDraft(draft);
		// A dry run, so that nobody is asked to pay for a draft that would be refused.
		const change = createSaveChange(draft);
		await store.readLedger((ledger) => change(ledger, createChangeContext(services)));
		requirePremium('recurringItems', () => form.runAction(() => saveDraft(draft)));
	}

	async function deleteItem({ id, name }: RecurringItem): Promise<void> {
		// The snapshot must describe the item after any due date that has just passed.
		await store.catchUp();
		const snapshot = await store.readLedger((ledger) => createDeletionSnapshot(ledger, id));
		await saveAndClose({
			change: (ledger) => deleteRecurringItem(ledger, id),
			undoChange: (ledger, context) => restoreRecurringItem(ledger, snapshot, context),
			message: t('recurring.deleted', { name }),
		});
	}

	return {
		...form,
		suggestedRate,
		deleteItem: (item) => form.runAction(() => deleteItem(item)),
		changeCurrency(selected) {
			form.setValue('currency', selected);
			if (selected !== currency) form.setValue('rate', null);
		},
	};
}
