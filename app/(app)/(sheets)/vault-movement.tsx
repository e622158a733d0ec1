import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { vaultMovementSchema } from '@/core/records/holdings';
import { EditVaultMovementSheet, NewVaultMovementSheet } from '@/screens/vault/movement-sheet';

const typeSchema = vaultMovementSchema.shape.type.catch('deposit');

export default function VaultMovementRoute(): ReactElement {
	const { id, type, catchUp } = useLocalSearchParams();
	if (id) return <EditVaultMovementSheet key={String(id)} id={String(id)} />;
	return <NewVaultMovementSheet type={typeSchema.parse(type)} isCatchUp={catchUp === 'true'} />;
}
