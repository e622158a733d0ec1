import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CURRENCIES } from '@/core/currencies';
import { OnboardingScreen } from '@/screens/onboarding/onboarding-screen';

export default function OnboardingRoute(): ReactElement {
	const { currency } = useLocalSearchParams<{ currency: string }>();
	return CURRENCIES.includes(currency) ? (
		<OnboardingScreen mainCurrency={currency} />
	) : (
		<Redirect href="/welcome" />
	);
}
