import { useMemo } from 'react';

import { getFieldRate } from '@/components/forms/rate-field';
import type { LedgerChange } from '@/core/ledger/ledger';
import { saveVaultMovement } from '@/core/vault/movements';
import { useChangePreview, type ChangePreview } from '@/hooks/use-change-preview';

import type { VaultMovementForm } from './use-movement-form';

/** Returns what saving would give, or `undefined` while the form's input would be refused. */
export function useMovementPreview({
	values,
	amount,
	marketRate,
}: VaultMovementForm): ChangePreview | undefined {
	const { id, type } = values;
	const rate = getFieldRate(values.rate, marketRate);
	const change = useMemo((): LedgerChange | undefined => {
		if (amount === undefined) return undefined;
		const input = { id, type, amount, rate, note: '' };
		return (ledger, context) => saveVaultMovement(ledger, input, context);
	}, [id, type, amount, rate]);
	return useChangePreview(change);
}
