import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useState } from 'react';

import type { SuggestedRate } from '@/components/forms/rate-field';
import { closeScreen } from '@/components/ui/close-screen';
import { getEntryRate } from '@/core/market/exchange-rates';
import type { Currency, DecimalString } from '@/core/money';
import type { Head } from '@/core/records/head';
import type { Transaction } from '@/core/records/month';
import type { Habit } from '@/core/transactions/habits';
import { deleteTransaction, restoreTransaction } from '@/core/transactions/replace';
import { saveTransaction } from '@/core/transactions/save';
import { useApp } from '@/hooks/use-app';
import { useAppForm, type AppForm } from '@/hooks/use-app-form';
import { useMarketRate } from '@/hooks/use-market-rate';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import { useI18n } from '@/i18n/use-i18n';
import { requireLedger } from '@/store/ledger/ledger-state';

import {
	createEntryDraft,
	needsRate,
	NOT_SPREAD,
	type EntryDraft,
	type EntryValues,
} from './entry-values';

export type EntryForm = AppForm<EntryValues> & {
	suggestedRate: SuggestedRate | undefined;
	changeKind: (kind: Transaction['kind']) => void;
	changeCurrency: (currency: Currency) => void;
	changeWallet: (walletId: string | null) => void;
	logHabit: (habit: Habit) => void;
	deleteEntry: (transaction: Transaction) => void;
};

export function useEntryForm(
	head: Head,
	defaultValues: EntryValues,
	stored: Transaction | undefined
): EntryForm {
	const app = useApp();
	const { t, formatMoney, formatAmountInput } = useI18n();
	const saveAndClose = useSaveAndClose();
	const { applyChange } = app.ledger;
	const { mainCurrency } = head.settings;

	function getSuggestedRate(currency: Currency): DecimalString | undefined {
		return stored?.currency === currency
			? stored.rateToMain
			: getEntryRate(app.rates.getState().table, currency, mainCurrency);
	}

	async function saveEntry(draft: EntryDraft): Promise<void> {
		await applyChange((ledger, context) =>
			saveTransaction(ledger, { ...draft, day: draft.day ?? ledger.head.currentDay }, context)
		);
		const key = {
			id: draft.id,
			day: draft.day ?? requireLedger(app.ledger.getState()).head.currentDay,
		};
		closeScreen();
		void notificationAsync(NotificationFeedbackType.Success);
		app.toasts.showToast({
			message: stored
				? t('log.saved')
				: t('log.added', { amount: formatMoney(draft.amount, draft.currency) }),
			onUndo: () =>
				applyChange((ledger) =>
					stored
						? restoreTransaction(ledger, stored, key)
						: deleteTransaction(ledger, key)
				),
		});
	}

	function removeEntry(transaction: Transaction): Promise<void> {
		return saveAndClose({
			change: (ledger) => deleteTransaction(ledger, transaction),
			undoChange: (ledger) => restoreTransaction(ledger, transaction),
			message: t('log.deleted', {
				amount: formatMoney(transaction.amount, transaction.currency),
			}),
		});
	}

	const form = useAppForm<EntryValues, EntryDraft>({
		defaultValues,
		onSubmit: saveEntry,
		parseValues(values, reader) {
			const amount = reader.readAmount('amount', values.currency);
			const rateToMain = needsRate(head, values, stored)
				? reader.readRate('rate', getSuggestedRate(values.currency))
				: undefined;
			return createEntryDraft(values, { amount, rateToMain }, stored);
		},
	});
	const { values, setValue } = form;
	// The currency to return to when a wallet is deselected.
	const [budgetCurrency, setBudgetCurrency] = useState(defaultValues.currency);
	const marketRate = useMarketRate(values.currency, mainCurrency);

	/** A wallet and its currency always change together. */
	function setSource(currency: Currency, walletId: string | null): void {
		setValue('currency', currency);
		setValue('walletId', walletId);
		if (currency !== values.currency) setValue('rate', null);
	}

	return {
		...form,
		suggestedRate:
			stored?.currency === values.currency ? { rate: stored.rateToMain } : marketRate,
		changeCurrency(currency) {
			setBudgetCurrency(currency);
			setSource(currency, currency === values.currency ? values.walletId : null);
		},
		changeWallet: (walletId) =>
			setSource(
				head.wallets.find(({ id }) => id === walletId)?.currency ?? budgetCurrency,
				walletId
			),
		deleteEntry: (transaction) => form.runAction(() => removeEntry(transaction)),
		changeKind(kind) {
			setValue('kind', kind);
			if (kind === 'income') setValue('walletId', null);
		},
		logHabit(habit) {
			// The form is filled in first, so that a refusal shows beside its field.
			setSource(habit.currency, habit.walletId ?? null);
			setValue('amount', formatAmountInput(habit.amount, habit.currency));
			setValue('categoryId', habit.categoryId ?? null);
			setValue('note', habit.note);
			setValue('spreadCount', NOT_SPREAD);
			form.submit();
		},
	};
}
