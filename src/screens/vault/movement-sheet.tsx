import { useState, type ReactElement } from 'react';

import { ClosedMovementSheet } from '@/components/closed-movement-sheet';
import { MissingRecordSheet } from '@/components/missing-record-sheet';
import { getEntryRate } from '@/core/market/exchange-rates';
import type { VaultMovement } from '@/core/records/holdings';
import { getCatchUpDeposit } from '@/core/vault/goal';
import { getTypedAmount, isVaultMovementLocked } from '@/core/vault/movements';
import { useApp } from '@/hooks/use-app';
import { useHead } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

import { MovementForm } from './movement-form';
import { VaultMovementRow } from './movement-row';

type NewVaultMovementSheetProps = {
	type: VaultMovement['type'];
	/** Fills in the deposit that puts the goal on track. */
	isCatchUp: boolean;
};

export function NewVaultMovementSheet({
	type,
	isCatchUp,
}: NewVaultMovementSheetProps): ReactElement {
	const head = useHead();
	const { table } = useApp().rates.getState();
	const rate = getEntryRate(table, head.settings.mainCurrency, head.vault.currency);
	const amount =
		isCatchUp && type === 'deposit' && rate ? getCatchUpDeposit(head, rate) : undefined;
	return <MovementForm head={head} initialType={type} initialAmount={amount} />;
}

export function EditVaultMovementSheet({ id }: { id: string }): ReactElement {
	const { t } = useI18n();
	const head = useHead();
	// The movement as it was on opening: Undo restores it, and the form outlives its deletion.
	const [stored] = useState(() => head.vault.movements.find((movement) => movement.id === id));

	if (!stored) {
		return <MissingRecordSheet title={t('common.tabs.vault')} />;
	}
	if (isVaultMovementLocked(head, stored)) {
		return (
			<ClosedMovementSheet title={t(`vault.types.${stored.type}`)}>
				<VaultMovementRow head={head} movement={stored} />
			</ClosedMovementSheet>
		);
	}
	return (
		<MovementForm
			head={head}
			stored={stored}
			initialType={stored.type}
			initialAmount={getTypedAmount(stored)}
		/>
	);
}
