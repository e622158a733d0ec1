import { useMemo } from 'react';

import { getFieldRate } from '@/components/forms/rate-field';
import { isHistoryOnlyDay } from '@/core/budget/stated-balance';
import type { TodayFigures } from '@/core/budget/today';
import { hasArithmetic, parseAmount } from '@/core/input/amount';
import type { LedgerChange } from '@/core/ledger/ledger';
import { getEqualShare, type Minor } from '@/core/money';
import type { Head } from '@/core/records/head';
import type { Transaction } from '@/core/records/month';
import { findTransaction } from '@/core/transactions/replace';
import { saveTransaction } from '@/core/transactions/save';
import { useChangePreview } from '@/hooks/use-change-preview';
import { useI18n } from '@/i18n/use-i18n';

import { createEntryDraft } from './entry-values';
import type { EntryForm } from './use-entry-form';

/** Returns the line under the amount: its result, its conversion and what it leaves. */
export function useEntryPreview(
	head: Head,
	{ values, suggestedRate }: EntryForm,
	stored: Transaction | undefined
): string {
	const { t, formatMoney, formatNearbyDay, groupingMark } = useI18n();
	const { mainCurrency } = head.settings;
	const { id, currency } = values;
	const day = values.day ?? head.currentDay;
	const parsed = parseAmount(values.amount, { currency, groupingMark });
	const amount = parsed.ok ? parsed.value : undefined;
	const rateToMain = getFieldRate(values.rate, suggestedRate);

	const change = useMemo((): LedgerChange => {
		if (amount === undefined) return (ledger) => ledger;
		const input = { ...createEntryDraft(values, { amount, rateToMain }, stored), day };
		return (ledger, context) => saveTransaction(ledger, input, context);
	}, [values, amount, rateToMain, stored, day]);
	const preview = useChangePreview(change);

	const formatMain = (value: Minor): string => formatMoney(value, mainCurrency);

	function getEffectText(
		transaction: Transaction | undefined,
		figures: TodayFigures | undefined
	): string | undefined {
		if (values.walletId) return t('log.preview.wallet');
		const isHistoryOnly = transaction
			? transaction.historyOnly
			: !stored && isHistoryOnlyDay(head, day);
		if (isHistoryOnly) return t('log.preview.historyOnly');
		if (day > head.currentDay)
			return t('log.preview.future', { date: formatNearbyDay(day, head.currentDay) });
		if (!figures) return undefined;
		const remaining = formatMain(figures.remaining);
		if (!transaction) return t('log.preview.current', { amount: remaining });
		return t(figures.isLastDay ? 'log.preview.leftover' : 'log.preview.tomorrow', {
			remaining,
			next: formatMain(figures.next.ifStopNow),
		});
	}

	const hasEntry = amount !== undefined && preview !== undefined;
	const transaction = hasEntry ? findTransaction(preview.ledger, { id, day }) : undefined;
	const results = [
		amount !== undefined &&
			hasArithmetic(values.amount) &&
			`= ${formatMoney(amount, currency)}`,
		transaction && currency !== mainCurrency && `= ${formatMain(transaction.amountMain)}`,
	];
	const share =
		transaction?.spread &&
		getEqualShare(transaction.amountMain, transaction.spread.periodCount, 0);
	return [
		results.filter(Boolean).join(' '),
		share && t('log.preview.share', { amount: formatMain(share) }),
		getEffectText(transaction, preview?.figures),
	]
		.filter(Boolean)
		.join(' · ');
}
