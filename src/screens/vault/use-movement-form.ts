import { useState } from 'react';

import type { SuggestedRate } from '@/components/forms/rate-field';
import type { Minor } from '@/core/money';
import type { Head } from '@/core/records/head';
import type { VaultMovement } from '@/core/records/holdings';
import {
	deleteVaultMovement,
	getTypedCurrency,
	restoreVaultMovement,
	saveVaultMovement,
	type VaultMovementInput,
} from '@/core/vault/movements';
import { useAmountParser } from '@/hooks/use-amount-parser';
import { useApp } from '@/hooks/use-app';
import { useAppForm, type AppForm } from '@/hooks/use-app-form';
import { useMarketRate } from '@/hooks/use-market-rate';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import { useI18n } from '@/i18n/use-i18n';

type MovementValues = Pick<VaultMovement, 'id' | 'type' | 'note'> & {
	amount: string;
	rate: string | null;
};

export type MovementFormOptions = {
	head: Head;
	initialType: VaultMovement['type'];
	initialAmount: Minor | undefined;
	/** The movement being edited. */
	stored?: VaultMovement;
};

export type VaultMovementForm = AppForm<MovementValues> & {
	/** `undefined` while the amount field would be refused. */
	amount: Minor | undefined;
	/** Only a new movement of a foreign vault takes a rate. */
	hasRateField: boolean;
	marketRate: SuggestedRate | undefined;
	deleteMovement: (movement: VaultMovement) => void;
};

export function useMovementForm({
	head,
	initialType,
	initialAmount,
	stored,
}: MovementFormOptions): VaultMovementForm {
	const { t, formatMoney, formatAmountInput } = useI18n();
	const saveAndClose = useSaveAndClose();
	const [newId] = useState(useApp().services.createId);
	const parseAmountText = useAmountParser(initialAmount);
	const marketRate = useMarketRate(head.settings.mainCurrency, head.vault.currency);
	const hasRateField = !stored && head.vault.currency !== head.settings.mainCurrency;

	function saveMovement(input: VaultMovementInput): Promise<void> {
		const amount = formatMoney(input.amount, getTypedCurrency(head, input.type));
		return saveAndClose({
			change: (ledger, context) => saveVaultMovement(ledger, input, context),
			undoChange: (ledger) =>
				stored
					? restoreVaultMovement(ledger, stored)
					: deleteVaultMovement(ledger, input.id),
			message: stored ? t('vault.changesSaved') : t(`vault.added.${input.type}`, { amount }),
		});
	}

	function removeMovement(movement: VaultMovement): Promise<void> {
		return saveAndClose({
			change: (ledger) => deleteVaultMovement(ledger, movement.id),
			undoChange: (ledger) => restoreVaultMovement(ledger, movement),
			message: t('log.deleted', {
				amount: formatMoney(movement.amountVault, head.vault.currency),
			}),
		});
	}

	const form = useAppForm<MovementValues, VaultMovementInput>({
		defaultValues: {
			id: stored?.id ?? newId,
			type: initialType,
			amount:
				initialAmount === undefined
					? ''
					: formatAmountInput(initialAmount, getTypedCurrency(head, initialType)),
			rate: null,
			note: stored?.note ?? '',
		},
		parseValues: (values, reader) => {
			const currency = getTypedCurrency(head, values.type);
			return {
				...values,
				amount:
					parseAmountText(values.amount, currency) ??
					reader.readAmount('amount', currency),
				rate: hasRateField ? reader.readRate('rate', marketRate?.rate) : undefined,
			};
		},
		onSubmit: saveMovement,
	});

	return {
		...form,
		amount: parseAmountText(form.values.amount, getTypedCurrency(head, form.values.type)),
		hasRateField,
		marketRate,
		deleteMovement: (movement) => form.runAction(() => removeMovement(movement)),
	};
}
