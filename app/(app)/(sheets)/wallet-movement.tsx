import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { walletMovementSchema } from '@/core/records/month';
import { EditWalletMovementSheet, NewWalletMovementSheet } from '@/screens/wallets/movement-sheet';

const typeSchema = walletMovementSchema.shape.type.catch('transferIn');

export default function WalletMovementRoute(): ReactElement {
	const { id, day, walletId, type } = useLocalSearchParams();
	if (id) return <EditWalletMovementSheet key={String(id)} id={String(id)} day={String(day)} />;
	return <NewWalletMovementSheet walletId={String(walletId)} type={typeSchema.parse(type)} />;
}
