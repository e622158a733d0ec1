import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WalletSheet } from '@/screens/wallets/wallet-sheet';

export default function WalletEditRoute(): ReactElement {
	const id = useLocalSearchParams().id?.toString();
	return <WalletSheet key={id} id={id} />;
}
