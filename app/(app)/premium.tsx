import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PREMIUM_REASONS } from '@/hooks/use-premium-gate';
import { PremiumScreen } from '@/screens/premium/premium-screen';

export default function PremiumRoute(): ReactElement {
	const { reason } = useLocalSearchParams();
	return <PremiumScreen reason={PREMIUM_REASONS.find((candidate) => candidate === reason)} />;
}
