import { useMemo, useState } from 'react';

import { getFieldRate, type SuggestedRate } from '@/components/forms/rate-field';
import { getWritableDay } from '@/core/budget/periods';
import type { LedgerChange } from '@/core/ledger/ledger';
import type { Head } from '@/core/records/head';
import type { Wallet } from '@/core/records/holdings';
import type { WalletMovement } from '@/core/records/month';
import { getWalletBalance } from '@/core/wallets/balance';
import {
	deleteWalletMovement,
	findWalletMovement,
	restoreWalletMovement,
	saveWalletMovement,
	type WalletMovementInput,
} from '@/core/wallets/movements';
import { useAmountParser } from '@/hooks/use-amount-parser';
import { useApp } from '@/hooks/use-app';
import { useAppForm, type AppForm } from '@/hooks/use-app-form';
import { useChangePreview, type ChangePreview } from '@/hooks/use-change-preview';
import { useMarketRate } from '@/hooks/use-market-rate';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import { useI18n } from '@/i18n/use-i18n';

type MovementValues = {
	/** In the wallet's currency. */
	amount: string;
	sentMain: string;
	rate: string | null;
	affectsBudget: boolean;
	note: string;
};

export type MovementFormOptions = {
	head: Head;
	wallet: Wallet;
	type: WalletMovement['type'];
	/** The movement being edited. */
	stored?: WalletMovement;
};

type WalletMovementForm = AppForm<MovementValues> & {
	hasSentField: boolean;
	hasRateField: boolean;
	marketRate: SuggestedRate | undefined;
	/** What saving would give; `undefined` while the input would be refused. */
	preview: ChangePreview | undefined;
	previewMovement: WalletMovement | undefined;
	deleteMovement: (movement: WalletMovement) => void;
};

export function useMovementForm({
	head,
	wallet,
	type,
	stored,
}: MovementFormOptions): WalletMovementForm {
	const { t, formatMoney, formatAmountInput } = useI18n();
	const saveAndClose = useSaveAndClose();
	const [newId] = useState(useApp().services.createId);
	const { id: walletId, currency } = wallet;
	const { mainCurrency } = head.settings;
	const id = stored?.id ?? newId;
	const day = stored?.day ?? getWritableDay(head);
	const fixedFields = useMemo(() => ({ id, day, walletId, type }), [id, day, walletId, type]);

	const { balance } = getWalletBalance(head, walletId);
	const isForeign = currency !== mainCurrency;
	const hasSentField = isForeign && type === 'transferIn';
	const hasRateField = isForeign && type === 'extra' && !stored && balance === 0;
	const marketRate = useMarketRate(currency, mainCurrency);

	const prefilledAmount = stored?.amount ?? (type === 'transferOut' ? balance : undefined);
	const parseWalletAmount = useAmountParser(prefilledAmount);
	const parseSentAmount = useAmountParser(stored?.costMain);

	function saveMovement(input: WalletMovementInput): Promise<void> {
		const amount = formatMoney(input.amount, currency);
		const addedMessage = t(type === 'transferOut' ? 'wallets.movedOut' : 'log.added', {
			amount,
		});
		return saveAndClose({
			change: (ledger, context) => saveWalletMovement(ledger, input, context),
			undoChange: (ledger) =>
				stored
					? restoreWalletMovement(ledger, stored)
					: deleteWalletMovement(ledger, input),
			message: stored ? t('vault.changesSaved') : addedMessage,
		});
	}

	function removeMovement(movement: WalletMovement): Promise<void> {
		return saveAndClose({
			change: (ledger) => deleteWalletMovement(ledger, movement),
			undoChange: (ledger) => restoreWalletMovement(ledger, movement),
			message: t('log.deleted', { amount: formatMoney(movement.amount, currency) }),
		});
	}

	const form = useAppForm<MovementValues, WalletMovementInput>({
		defaultValues: {
			amount: stored ? formatAmountInput(stored.amount, currency) : '',
			sentMain: stored ? formatAmountInput(stored.costMain, mainCurrency) : '',
			rate: null,
			affectsBudget: stored?.affectsBudget ?? false,
			note: stored?.note ?? '',
		},
		parseValues: ({ amount, sentMain, affectsBudget, note }, reader) => ({
			...fixedFields,
			affectsBudget,
			note,
			amount: parseWalletAmount(amount, currency) ?? reader.readAmount('amount', currency),
			sentMain: hasSentField
				? (parseSentAmount(sentMain, mainCurrency) ??
					reader.readAmount('sentMain', mainCurrency))
				: undefined,
			rateToMain: hasRateField ? reader.readRate('rate', marketRate?.rate) : undefined,
		}),
		onSubmit: saveMovement,
	});

	const { values } = form;
	const rateToMain = getFieldRate(values.rate, marketRate);
	const amount = parseWalletAmount(values.amount, currency);
	const sentMain = parseSentAmount(values.sentMain, mainCurrency);
	const change = useMemo((): LedgerChange | undefined => {
		if (amount === undefined) return undefined;
		const input = { ...fixedFields, ...values, amount, sentMain, rateToMain };
		return (ledger, context) => saveWalletMovement(ledger, input, context);
	}, [fixedFields, values, amount, sentMain, rateToMain]);
	const preview = useChangePreview(change);

	return {
		...form,
		hasSentField,
		hasRateField,
		marketRate,
		preview,
		previewMovement: preview && findWalletMovement(preview.ledger, fixedFields),
		deleteMovement: (movement) => form.runAction(() => removeMovement(movement)),
	};
}
