import Activity from 'lucide-react-native/icons/activity';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SwitchRow } from '@/components/forms/switch-row';
import { TextField } from '@/components/forms/text-field';
import { Button } from '@/components/ui/button';
import { formatSymbol, type SymbolType } from '@/core/market/contract';
import { useAllowances } from '@/hooks/use-allowances';
import { useApp } from '@/hooks/use-app';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import { useI18n } from '@/i18n/use-i18n';

import { hasSymbolField, usesLivePrice } from './asset-values';
import type { AssetForm } from './use-asset-form';

/** The symbol and quantity of a stock or coin. */
export function MarketFields({ form, type }: { form: AssetForm; type: SymbolType }): ReactElement {
	const { t } = useI18n();
	const { canFetchPrices } = useAllowances();
	const isLive = usesLivePrice(form.values, canFetchPrices);
	const symbolField = form.getFieldProps('symbol');
	const ticker = symbolField.value.trim().toUpperCase();
	const status = useStore(
		useApp().portfolio.prices,
		({ statuses }) => statuses[formatSymbol(type, ticker)]
	);
	const isUnknown = isLive && status === 'unknown';
	const placeholder = isLive ? undefined : t('portfolio.form.optional');

	return (
		<>
			{hasSymbolField(form.values, canFetchPrices) && (
				<TextField
					{...symbolField}
					label={t('portfolio.form.symbol')}
					placeholder={placeholder}
					hint={t(`portfolio.form.symbolHint.${type}`)}
					error={
						isUnknown
							? t('portfolio.form.symbolUnknown', { symbol: ticker })
							: symbolField.error
					}
					autoCapitalize="characters"
					autoComplete="off"
					autoCorrect={false}
				/>
			)}
			{isUnknown && (
				<Button
					variant="secondary"
					label={t('portfolio.form.enterValue')}
					className="mx-5 mb-2"
					onPress={() => form.setValue('prefersLivePrice', false)}
				/>
			)}
			<TextField
				{...form.getFieldProps('quantity')}
				label={t('portfolio.form.quantity')}
				placeholder={placeholder}
				inputMode="decimal"
				autoComplete="off"
			/>
		</>
	);
}

export function LivePriceRow({ form }: { form: AssetForm }): ReactElement {
	const { t } = useI18n();
	const { canFetchPrices } = useAllowances();
	const requirePremium = usePremiumGate();

	function setLivePrice(isLive: boolean): void {
		if (canFetchPrices) form.setValue('prefersLivePrice', isLive);
		else requirePremium('prices', () => form.setValue('prefersLivePrice', true));
	}

	return (
		<SwitchRow
			icon={Activity}
			title={t('portfolio.form.livePrice')}
			subtitle={t(
				canFetchPrices ? 'portfolio.form.livePriceHint' : 'portfolio.form.livePricePremium'
			)}
			value={usesLivePrice(form.values, canFetchPrices)}
			onChange={setLivePrice}
		/>
	);
}
