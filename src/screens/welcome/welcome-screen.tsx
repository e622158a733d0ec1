import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';

import { CurrencyRow } from '@/components/forms/currency-picker';
import { FormFooter } from '@/components/forms/form-footer';
import { Button } from '@/components/ui/button';
import { Footnote } from '@/components/ui/footnote';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { CURRENCIES } from '@/core/currencies';
import type { Currency } from '@/core/money';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';
import type { DeviceLocale } from '@/services/locale/locale';

import { LanguageRow } from './language-row';

const APP_ICON = require('../../../assets/images/icon.png');
const ICON_STYLE = { width: 88, height: 88, borderRadius: 20 };

function getDefaultCurrency(locales: readonly DeviceLocale[]): Currency {
	return CURRENCIES.find((code) => code === locales[0]?.currencyCode) ?? 'EUR';
}

export function WelcomeScreen(): ReactElement {
	const { t } = useI18n();
	const defaultCurrency = getDefaultCurrency(useApp().services.locales);
	const [currency, setCurrency] = useState(defaultCurrency);

	const footer = (
		<FormFooter
			label={t('onboarding.start')}
			testID="welcome-start"
			onPress={() => router.navigate({ pathname: '/onboarding', params: { currency } })}
		>
			<Button
				variant="plain"
				label={t('onboarding.restore')}
				onPress={() => router.navigate('/restore')}
			/>
		</FormFooter>
	);

	return (
		<Screen variant="root" footer={footer}>
			<View className="grow items-center justify-center gap-3 border-b border-rule px-8 py-10">
				<Image aria-hidden source={APP_ICON} style={ICON_STYLE} />
				<Text variant="display" role="heading" aria-level={1} className="mt-3">
					Evenday
				</Text>
				<Text tone="muted" className="max-w-full text-center">
					{t('onboarding.tagline')}
				</Text>
			</View>
			<LanguageRow />
			<CurrencyRow
				label={t('common.mainCurrency')}
				value={currency}
				onChange={setCurrency}
				usedCurrencies={[defaultCurrency]}
			/>
			<Footnote>{t('onboarding.privacy')}</Footnote>
		</Screen>
	);
}
