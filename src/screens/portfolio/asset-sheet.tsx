import Archive from 'lucide-react-native/icons/archive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AmountField } from '@/components/forms/amount-field';
import { ChipGroup } from '@/components/forms/chip-group';
import { FormFooter } from '@/components/forms/form-footer';
import { SwitchRow } from '@/components/forms/switch-row';
import { TextField } from '@/components/forms/text-field';
import { IconButton } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { listUsedCurrencies } from '@/core/conversion';
import type { Head } from '@/core/records/head';
import { assetSchema, type Asset } from '@/core/records/holdings';
import { useAllowances } from '@/hooks/use-allowances';
import { useI18n } from '@/i18n/use-i18n';

import { usesLivePrice } from './asset-values';
import { LivePriceRow, MarketFields } from './market-fields';
import { useAssetForm } from './use-asset-form';

const ASSET_TYPES = assetSchema.shape.type.options;

export function AssetSheet({ head, stored }: { head: Head; stored?: Asset }): ReactElement {
	const { t } = useI18n();
	const form = useAssetForm(head, stored);
	const { type, currency } = form.values;
	const isLive = usesLivePrice(form.values, useAllowances().canFetchPrices);
	const submitLabel = t(stored ? 'common.save' : 'common.add');
	const typeOptions = ASSET_TYPES.map((value) => ({
		value,
		label: t(`portfolio.types.${value}`),
	}));

	return (
		<Sheet
			title={t(stored ? 'portfolio.editAsset' : 'portfolio.newAsset')}
			isDirty={form.isDirty}
			action={
				stored && (
					<IconButton
						icon={Archive}
						label={t('portfolio.archive.action')}
						onPress={form.archive}
					/>
				)
			}
			footer={
				<FormFooter
					testID="asset-save"
					label={isLive && form.isSubmitting ? t('portfolio.form.checking') : submitLabel}
					error={form.submitError}
					onPress={form.submit}
				/>
			}
		>
			<ChipGroup
				{...form.getFieldProps('type')}
				label={t('portfolio.form.type')}
				options={typeOptions}
			/>
			<TextField
				{...form.getFieldProps('name')}
				label={t('common.name')}
				placeholder={t(`portfolio.form.nameExample.${type}`)}
			/>
			{!isLive && (
				<AmountField
					{...form.getFieldProps('amount')}
					label={t('portfolio.form.value')}
					currency={currency}
					currencyPicker={{
						usedCurrencies: listUsedCurrencies(head),
						onChange: (selected) => form.setValue('currency', selected),
					}}
					onSubmitEditing={form.submit}
				/>
			)}
			{type !== 'cash' && <MarketFields form={form} type={type} />}
			<View className="mt-3 border-t border-rule">
				{type !== 'cash' && <LivePriceRow form={form} />}
				<SwitchRow
					{...form.getFieldProps('includeInRunway')}
					icon={Hourglass}
					title={t('portfolio.includeInRunway')}
				/>
			</View>
		</Sheet>
	);
}
