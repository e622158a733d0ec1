import { useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CurrencyPicker, CurrencyRow } from '@/components/forms/currency-picker';
import { FormFooter } from '@/components/forms/form-footer';
import { getFieldRate, RateField } from '@/components/forms/rate-field';
import { Band } from '@/components/ui/band';
import { closeScreen } from '@/components/ui/close-screen';
import { Footnote } from '@/components/ui/footnote';
import { Screen } from '@/components/ui/screen';
import { listUsedCurrencies } from '@/core/conversion';
import type { MainCurrencyInput } from '@/core/main-currency/converter';
import type { Currency } from '@/core/money';
import type { Head } from '@/core/records/head';
import { useApp } from '@/hooks/use-app';
import { useAppForm } from '@/hooks/use-app-form';
import { useHead } from '@/hooks/use-ledger';
import { useMarketRate } from '@/hooks/use-market-rate';
import { useI18n } from '@/i18n/use-i18n';
import { saveMainCurrency } from '@/store/main-currency';

import { ConversionPreview } from './conversion-preview';

type RateStepProps = {
	head: Head;
	currency: Currency;
	onChangeCurrency: (currency: Currency) => void;
};

function RateStep({ head, currency, onChangeCurrency }: RateStepProps): ReactElement {
	const { t } = useI18n();
	const app = useApp();
	const navigation = useNavigation();
	const oldCurrency = head.settings.mainCurrency;
	const marketRate = useMarketRate(oldCurrency, currency);
	const form = useAppForm<{ rate: string | null }, MainCurrencyInput>({
		defaultValues: { rate: null },
		parseValues: (_values, reader) => ({
			currency,
			rate: reader.readRate('rate', marketRate?.rate),
		}),
		async onSubmit(input) {
			await saveMainCurrency(app, input);
			// A long history takes a moment to convert, during which the user may have left.
			if (navigation.isFocused()) closeScreen();
		},
	});
	const rate = getFieldRate(form.values.rate, marketRate);

	const footer = (
		<FormFooter
			testID="currency-confirm"
			label={
				form.isSubmitting ? t('currency.converting') : t('currency.confirm', { currency })
			}
			disabled={form.isSubmitting}
			error={form.submitError}
			onPress={form.submit}
		/>
	);
	return (
		<Screen title={t('common.mainCurrency')} footer={footer}>
			<CurrencyRow
				label={t('currency.newCurrency')}
				value={currency}
				usedCurrencies={listUsedCurrencies(head)}
				onChange={onChangeCurrency}
			/>
			<Band label={t('currency.rate')} />
			<View className="pt-2">
				<RateField
					{...form.getFieldProps('rate')}
					source={oldCurrency}
					target={currency}
					suggestedRate={marketRate}
				/>
			</View>
			{rate !== undefined && (
				<ConversionPreview oldCurrency={oldCurrency} currency={currency} rate={rate} />
			)}
			<Footnote>{t('currency.explanation', { currency })}</Footnote>
		</Screen>
	);
}

export function MainCurrencyScreen(): ReactElement {
	const { t } = useI18n();
	// The head as it was on opening, so that the form stays mounted while the screen closes.
	const [head] = useState(useHead());
	const [currency, setCurrency] = useState(head.settings.mainCurrency);

	if (currency !== head.settings.mainCurrency) {
		return (
			<RateStep
				key={currency}
				head={head}
				currency={currency}
				onChangeCurrency={setCurrency}
			/>
		);
	}
	return (
		<Screen title={t('common.mainCurrency')}>
			<Footnote>{t('currency.intro')}</Footnote>
			<CurrencyPicker
				value={currency}
				usedCurrencies={listUsedCurrencies(head)}
				onChange={setCurrency}
			/>
		</Screen>
	);
}
