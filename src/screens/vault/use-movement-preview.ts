import { useMemo } from 'react';

import { getFieldRate } from '@/components/forms/rate-field';
import { parseAmount } from '@/core/input/amount';
import type { LedgerChange } from '@/core/ledger/ledger';
import type { Currency } from '@/core/money';
import { saveVaultMovement } from '@/core/vault/movements';
import { useChangePreview, type ChangePreview } from '@/hooks/use-change-preview';
import { useI18n } from '@/i18n/use-i18n';

import type { VaultMovementForm } from './use-movement-form';

/** Returns what saving would give, or `undefined` while the form's input would be refused. */
export function useMovementPreview(
	{ values, marketRate }: VaultMovementForm,
	currency: Currency
): ChangePreview | undefined {
	const { groupingMark } = useI18n();
	const { id, type, amount } = values;
	const rate = getFieldRate(values.rate, marketRate);
	const change = useMemo((): LedgerChange | undefined => {
		const parsed = parseAmount(amount, { currency, groupingMark });
		if (!parsed.ok) return undefined;
		const input = { id, type, amount: parsed.value, rate, note: '' };
		return (ledger, context) => saveVaultMovement(ledger, input, context);
	}, [id, type, amount, rate, currency, groupingMark]);
	return useChangePreview(change);
}
