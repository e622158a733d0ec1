import { useMemo } from 'react';

import { getFieldRate } from '@/components/forms/rate-field';
import { hasArithmetic, parseAmount } from '@/core/input/amount';
import type { Minor } from '@/core/money';
import type { Head } from '@/core/records/head';
import { getItemAmountMain } from '@/core/recurring/item-amount';
import { getReservePlan, type ReservePlan } from '@/core/recurring/overview';
import { useChangePreview, type ChangePreview } from '@/hooks/use-change-preview';
import { useI18n, type Localizer } from '@/i18n/use-i18n';

import { createItemDraft, createSaveChange, isStartUndecided } from './item-values';
import type { ItemForm } from './use-item-form';

type ItemPreview = {
	/** The line under the amount: its result, its conversion and its effect on the fund. */
	amountHint?: string;
	reservePlan?: ReservePlan;
};

function getEffectText(
	{ ledger, figures }: ChangePreview,
	{ t, formatMoney }: Localizer
): string | undefined {
	if (!figures) return undefined;
	const { setupState, settings } = ledger.head;
	const formatMain = (amount: Minor): string => formatMoney(amount, settings.mainCurrency);
	if (figures.balance < 0) {
		return t('recurring.effect.shortfall', { amount: formatMain(-figures.balance) });
	}
	if (setupState === 'open') {
		return t('recurring.effect.today', { amount: formatMain(figures.fund) });
	}
	return figures.isLastDay
		? t('recurring.effect.leftover', { amount: formatMain(figures.balance) })
		: t('recurring.effect.tomorrow', { amount: formatMain(figures.next.ifAllUsed) });
}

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
		amountHint: [
			results.filter(Boolean).join(' '),
			isComplete && getEffectText(preview, localizer),
		]
			.filter(Boolean)
			.join(' · '),
		reservePlan: isComplete ? getReservePlan(preview.ledger.head, item) : undefined,
	};
}
