import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import Vault from 'lucide-react-native/icons/vault';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AmountField } from '@/components/forms/amount-field';
import { FormFooter } from '@/components/forms/form-footer';
import { NoteRow } from '@/components/forms/note-row';
import { RateField } from '@/components/forms/rate-field';
import { SelectRow } from '@/components/forms/select-row';
import { IconButton } from '@/components/ui/button';
import { Footnote } from '@/components/ui/footnote';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { getById } from '@/core/ledger/collections';
import type { Head } from '@/core/records/head';
import type { VaultMovement } from '@/core/records/holdings';
import { getTypedCurrency, getVaultBalance } from '@/core/vault/movements';
import { useFundEffectText } from '@/hooks/use-fund-effect-text';
import { formatRate } from '@/i18n/rate-format';
import { useI18n, type Localizer } from '@/i18n/use-i18n';

import { useMovementForm, type MovementFormOptions } from './use-movement-form';
import { useMovementPreview } from './use-movement-preview';

/** Returns the movement's amount in the currency that it was not typed in. */
function getConversionText(
	{ vault, settings }: Head,
	id: string,
	{ formatMoney }: Localizer
): string {
	const { type, amountVault, amountMain } = getById(vault.movements, id);
	return type === 'deposit'
		? `= ${formatMoney(amountVault, vault.currency)}`
		: `= ${formatMoney(amountMain, settings.mainCurrency)}`;
}

export function MovementForm(options: MovementFormOptions): ReactElement {
	const { head, stored } = options;
	const localizer = useI18n();
	const { t, formatMoney } = localizer;
	const form = useMovementForm(options);
	const { id, type } = form.values;
	const { mainCurrency } = head.settings;
	const vaultCurrency = head.vault.currency;
	const typedCurrency = getTypedCurrency(head, type);
	const isForeign = vaultCurrency !== mainCurrency;

	const preview = useMovementPreview(form);
	const effectText = useFundEffectText(preview);
	const hintLines = [
		preview && isForeign && getConversionText(preview.ledger.head, id, localizer),
		effectText ?? (!stored && t(`vault.hints.${type}`)),
	];

	const deleteButton = stored && (
		<IconButton
			icon={Trash}
			label={t('common.delete')}
			onPress={() => form.deleteMovement(stored)}
		/>
	);
	const footer = (
		<FormFooter
			testID="vault-save"
			label={stored || type === 'opening' ? t('common.save') : t(`vault.${type}`)}
			error={form.submitError}
			onPress={form.submit}
		/>
	);

	return (
		<Sheet
			title={t(`vault.types.${type}`)}
			action={deleteButton}
			isDirty={form.isDirty}
			footer={footer}
		>
			<AmountField
				{...form.getFieldProps('amount')}
				autoFocus={!stored}
				size="large"
				testID="vault-amount"
				label={t('common.amount')}
				hint={hintLines.filter(Boolean).join('\n')}
				currency={typedCurrency}
				onSubmitEditing={form.submit}
			/>
			{form.hasRateField && (
				<RateField
					{...form.getFieldProps('rate')}
					source={mainCurrency}
					target={vaultCurrency}
					suggestedRate={form.marketRate}
				/>
			)}
			<View className="pt-2">
				<NoteRow
					{...form.getFieldProps('note')}
					placeholder={type === 'withdraw' ? t('vault.withdrawNote') : undefined}
					onSubmitEditing={form.submit}
				/>
			</View>
			{!stored && type !== 'withdraw' && (
				<SelectRow<VaultMovement['type']>
					{...form.getFieldProps('type')}
					icon={Wallet}
					label={t('wallets.source.transferIn')}
					options={[
						{ value: 'deposit', label: t('wallets.source.budget') },
						{ value: 'opening', label: t('vault.types.opening') },
					]}
				/>
			)}
			{stored && isForeign && (
				<Row
					icon={Lock}
					title={t('vault.fixedRate')}
					value={formatRate(stored.rate, mainCurrency, vaultCurrency, localizer)}
				/>
			)}
			<Row
				icon={Vault}
				title={t(preview ? 'vault.balanceAfter' : 'vault.balanceNow')}
				value={formatMoney(
					getVaultBalance((preview?.ledger.head ?? head).vault),
					vaultCurrency
				)}
			/>
			{isForeign && <Footnote>{t('vault.convertedOnce')}</Footnote>}
		</Sheet>
	);
}
