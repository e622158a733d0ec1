import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WalletScreen } from '@/screens/wallets/wallet-screen';

export default function WalletRoute(): ReactElement {
	const { id } = useLocalSearchParams();
	return <WalletScreen key={String(id)} id={String(id)} />;
}
