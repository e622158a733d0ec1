import { useMemo } from 'react';

import { getFieldRate } from '@/components/forms/rate-field';
import { hasArithmetic, parseAmount } from '@/core/input/amount';
import type { Head } from '@/core/records/head';
import { getItemAmountMain } from '@/core/recurring/item-amount';
import { getReservePlan, type ReservePlan } from '@/core/recurring/overview';
import { useChangePreview } from '@/hooks/use-change-preview';
import { useFundEffectText } from '@/hooks/use-fund-effect-text';
import { useI18n } from '@/i18n/use-i18n';

import { createItemDraft, createSaveChange, isStartUndecided } from './item-values';
import type { ItemForm } from './use-item-form';

type ItemPreview = {
	/** The line under the amount: its result, its conversion and its effect on the fund. */
	amountHint?: string;
	reservePlan?: ReservePlan;
};

export function useItemPreview(
	head: Head,
	{ values, suggestedRate }: ItemForm,
	storedName: string | undefined
): ItemPreview {
	const localizer = useI18n();
	const { formatMoney, groupingMark } = localizer;
	const { mainCurrency } = head.settings;
	const { currency } = values;
	const parsed = parseAmount(values.amount, { currency, groupingMark });
	const amount = parsed.ok ? parsed.value : undefined;
	const rateToMain = getFieldRate(values.rate, suggestedRate);

	const change = useMemo(() => {
		if (amount === undefined) return undefined;
		// The figures must show while the name is still blank or invalid.
		const name = storedName ?? values.id;
		return createSaveChange(createItemDraft({ ...values, name }, { amount, rateToMain }, head));
	}, [values, amount, rateToMain, storedName, head]);
	const preview = useChangePreview(change);
	const effectText = useFundEffectText(preview);
	const item = preview?.ledger.head.recurringItems.find(({ id }) => id === values.id);
	if (!preview || !item) return {};

	const amountMain = getItemAmountMain(head, item);
	const results = [
		hasArithmetic(values.amount) && `= ${formatMoney(item.amount, currency)}`,
		currency !== mainCurrency &&
			amountMain !== undefined &&
			`= ${formatMoney(amountMain, mainCurrency)}`,
	];
	const isComplete = amountMain !== undefined && !isStartUndecided(values, head);
	return {
		amountHint: [results.filter(Boolean).join(' '), isComplete && effectText]
			.filter(Boolean)
			.join(' · '),
		reservePlan: isComplete ? getReservePlan(preview.ledger.head, item) : undefined,
	};
}
