import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Trash from 'lucide-react-native/icons/trash';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { AmountField } from '@/components/forms/amount-field';
import { FormFooter } from '@/components/forms/form-footer';
import type { InputHandle } from '@/components/forms/input';
import { NoteRow } from '@/components/forms/note-row';
import { RateField } from '@/components/forms/rate-field';
import { SelectRow } from '@/components/forms/select-row';
import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Footnote } from '@/components/ui/footnote';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { getWalletBalance } from '@/core/wallets/balance';
import { getWalletMovementRate } from '@/core/wallets/movements';
import { useFundEffectText } from '@/hooks/use-fund-effect-text';
import { formatRate } from '@/i18n/rate-format';
import { useI18n } from '@/i18n/use-i18n';

import { useMovementForm, type MovementFormOptions } from './use-movement-form';

export function MovementForm(options: MovementFormOptions): ReactElement {
	const { head, wallet, type, stored } = options;
	const localizer = useI18n();
	const { t, formatMoney, formatAmountInput } = localizer;
	const form = useMovementForm(options);
	const { preview, previewMovement, hasSentField } = form;
	const amountRef = useRef<InputHandle>(null);
	const effectText = useFundEffectText(preview);
	const { currency } = wallet;
	const { mainCurrency } = head.settings;
	const { balance } = getWalletBalance(head, wallet.id);

	function getAmountHint(): string | undefined {
		if (currency === mainCurrency) return undefined;
		if (!previewMovement) return t(`wallets.hints.${type}`);
		if (type !== 'transferIn')
			return t('wallets.countsAs', {
				amount: formatMoney(previewMovement.costMain, mainCurrency),
			});
		const rate = getWalletMovementRate(head, previewMovement);
		return t('wallets.yourRate', { rate: formatRate(rate, currency, mainCurrency, localizer) });
	}

	return (
		<Sheet
			title={t(`wallets.types.${type}`)}
			action={
				stored && (
					<IconButton
						icon={Trash}
						label={t('common.delete')}
						onPress={() => form.deleteMovement(stored)}
					/>
				)
			}
			isDirty={form.isDirty}
			footer={
				<FormFooter
					testID="wallet-save"
					label={t('common.save')}
					error={form.submitError}
					onPress={form.submit}
				/>
			}
		>
			{hasSentField && (
				<AmountField
					{...form.getFieldProps('sentMain')}
					autoFocus={!stored}
					testID="wallet-sent"
					label={t('wallets.sent')}
					currency={mainCurrency}
					onSubmitEditing={() => amountRef.current?.focus()}
				/>
			)}
			<AmountField
				{...form.getFieldProps('amount')}
				ref={amountRef}
				autoFocus={!stored && !hasSentField}
				size={hasSentField ? 'regular' : 'large'}
				testID="wallet-amount"
				label={t(hasSentField ? 'wallets.received' : 'common.amount')}
				hint={getAmountHint()}
				currency={currency}
				onSubmitEditing={form.submit}
			/>
			{type === 'transferOut' && !stored && (
				<View className="items-start px-5 pb-1">
					<Chip
						label={t('wallets.wholeBalance', {
							amount: formatMoney(balance, currency),
						})}
						onPress={() =>
							form.setValue('amount', formatAmountInput(balance, currency))
						}
					/>
				</View>
			)}
			{form.hasRateField && (
				<RateField
					{...form.getFieldProps('rate')}
					source={currency}
					target={mainCurrency}
					suggestedRate={form.marketRate}
				/>
			)}
			<View className="pt-2">
				<NoteRow {...form.getFieldProps('note')} onSubmitEditing={form.submit} />
			</View>
			{type !== 'extra' && (
				<SelectRow
					{...form.getFieldProps('affectsBudget')}
					icon={ArrowLeftRight}
					label={t(`wallets.source.${type}`)}
					options={[
						{
							value: false,
							label: t('wallets.source.other'),
							description: t('common.effect.none'),
						},
						{
							value: true,
							label: t('wallets.source.budget'),
							description: t(`wallets.budgetEffect.${type}`),
						},
					]}
				/>
			)}
			<Row
				icon={WalletIcon}
				title={t(preview ? 'vault.balanceAfter' : 'vault.balanceNow')}
				subtitle={wallet.name}
				value={formatMoney(
					getWalletBalance(preview?.ledger.head ?? head, wallet.id).balance,
					currency
				)}
			/>
			{effectText !== undefined && <Footnote>{effectText}</Footnote>}
		</Sheet>
	);
}
