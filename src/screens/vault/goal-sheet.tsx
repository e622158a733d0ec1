import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AmountField } from '@/components/forms/amount-field';
import { CurrencyRow } from '@/components/forms/currency-picker';
import { DateRow } from '@/components/forms/date-row';
import { FormFooter } from '@/components/forms/form-footer';
import { IconButton } from '@/components/ui/button';
import { Footnote } from '@/components/ui/footnote';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { addDays, type Day } from '@/core/calendar';
import { listUsedCurrencies } from '@/core/conversion';
import { parseAmount } from '@/core/input/amount';
import type { LedgerChange } from '@/core/ledger/ledger';
import type { Currency } from '@/core/money';
import { getGoalProgress } from '@/core/vault/goal';
import {
	isVaultCurrencyFixed,
	replaceVaultSettings,
	saveVaultSettings,
	type VaultSettingsInput,
} from '@/core/vault/settings';
import { useAppForm } from '@/hooks/use-app-form';
import { useChangePreview } from '@/hooks/use-change-preview';
import { useHead } from '@/hooks/use-ledger';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import { useI18n } from '@/i18n/use-i18n';

type GoalValues = { currency: Currency; amount: string; targetDate: Day | null };

/** Returns the line under the amount: the daily need that saving would give. */
function useGoalHint({ currency, amount, targetDate }: GoalValues): string {
	const { t, formatMoney, groupingMark } = useI18n();
	const change = useMemo((): LedgerChange | undefined => {
		const parsed = parseAmount(amount, { currency, groupingMark });
		if (!parsed.ok) return undefined;
		const goal = { amount: parsed.value, targetDate: targetDate ?? undefined };
		return (ledger, context) => saveVaultSettings(ledger, { currency, goal }, context);
	}, [currency, amount, targetDate, groupingMark]);
	const head = useChangePreview(change)?.ledger.head;
	const status = head && getGoalProgress(head.vault, head.currentDay)?.status;

	if (status && 'dailyNeed' in status)
		return t('vault.goal.dailyNeed', { amount: formatMoney(status.dailyNeed, currency) });
	return t(status?.type === 'met' ? 'vault.goal.alreadyMet' : 'vault.goal.hint');
}

export function GoalSheet(): ReactElement {
	const { t, formatAmountInput } = useI18n();
	const head = useHead();
	const saveAndClose = useSaveAndClose();
	// The vault as it was on opening, which Undo restores.
	const [vault] = useState(head.vault);
	const canChooseCurrency = !isVaultCurrencyFixed(vault);

	function saveSettings(input: VaultSettingsInput): Promise<void> {
		return saveAndClose({
			change: (ledger, context) => saveVaultSettings(ledger, input, context),
			undoChange: (ledger) => replaceVaultSettings(ledger, vault),
			message: t(vault.goal && !input.goal ? 'vault.goal.removed' : 'vault.changesSaved'),
		});
	}

	const form = useAppForm<GoalValues, VaultSettingsInput>({
		defaultValues: {
			currency: vault.currency,
			amount: vault.goal ? formatAmountInput(vault.goal.amount, vault.currency) : '',
			targetDate: vault.goal?.targetDate ?? null,
		},
		parseValues({ currency, amount, targetDate }, reader) {
			const isCurrencyOnly =
				currency !== vault.currency && amount.trim() === '' && !targetDate;
			if (isCurrencyOnly) return { currency, goal: undefined };
			return {
				currency,
				goal: {
					amount: reader.readAmount('amount', currency),
					targetDate: targetDate ?? undefined,
				},
			};
		},
		onSubmit: saveSettings,
	});
	const hint = useGoalHint(form.values);

	const removeButton = vault.goal && (
		<IconButton
			icon={Trash}
			label={t('vault.goal.remove')}
			onPress={() =>
				form.runAction(() => saveSettings({ currency: vault.currency, goal: undefined }))
			}
		/>
	);

	return (
		<Sheet
			title={t(canChooseCurrency ? 'vault.goal.titleWithCurrency' : 'vault.goal.title')}
			action={removeButton}
			isDirty={form.isDirty}
			footer={
				<FormFooter
					testID="goal-save"
					label={t('common.save')}
					error={form.submitError}
					onPress={form.submit}
				/>
			}
		>
			{canChooseCurrency && (
				<>
					<CurrencyRow
						{...form.getFieldProps('currency')}
						label={t('vault.currency')}
						usedCurrencies={listUsedCurrencies(head)}
					/>
					<Footnote>{t('errors.vaultCurrencyFixed')}</Footnote>
				</>
			)}
			<AmountField
				{...form.getFieldProps('amount')}
				autoFocus={!vault.goal && !canChooseCurrency}
				size={canChooseCurrency ? 'regular' : 'large'}
				testID="goal-amount"
				label={t('vault.goal.title')}
				hint={hint}
				currency={form.values.currency}
				onSubmitEditing={form.submit}
			/>
			<View className="mt-2 border-t border-rule">
				<DateRow
					{...form.getFieldProps('targetDate')}
					label={t('vault.goal.targetDate')}
					placeholder={t('vault.goal.noDate')}
					today={head.currentDay}
					minDay={addDays(head.currentDay, 1)}
				/>
				{form.values.targetDate !== null && (
					<Row
						icon={CalendarX}
						title={t('vault.goal.removeDate')}
						onPress={() => form.setValue('targetDate', null)}
					/>
				)}
			</View>
		</Sheet>
	);
}
