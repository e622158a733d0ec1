import { useCallback, useState, type ReactElement } from 'react';

import { ClosedMovementSheet } from '@/components/closed-movement-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Sheet } from '@/components/ui/sheet';
import { getById } from '@/core/ledger/collections';
import type { WalletMovement } from '@/core/records/month';
import {
	findWalletMovement,
	isWalletMovementLocked,
	type WalletMovementKey,
} from '@/core/wallets/movements';
import { useHead, useLedgerQuery } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

import { MovementForm } from './movement-form';
import { WalletRecordRow } from './record-row';

export function NewWalletMovementSheet({
	walletId,
	type,
}: Pick<WalletMovement, 'walletId' | 'type'>): ReactElement {
	const { t } = useI18n();
	const head = useHead();
	const wallet = head.wallets.find(({ id }) => id === walletId);
	if (wallet && !wallet.archived) return <MovementForm head={head} wallet={wallet} type={type} />;
	return (
		<Sheet title={t(`wallets.types.${type}`)}>
			<EmptyState message={t(wallet ? 'errors.walletArchived' : 'errors.recordNotFound')} />
		</Sheet>
	);
}

export function EditWalletMovementSheet({ id, day }: WalletMovementKey): ReactElement {
	const { t } = useI18n();
	const head = useHead();
	const query = useLedgerQuery(
		useCallback((ledger) => findWalletMovement(ledger, { id, day }) ?? null, [id, day])
	);
	// The movement as it was on opening: Undo restores it, and the form outlives its deletion.
	const [stored, setStored] = useState(query.data);
	if (!stored && query.data) setStored(query.data);

	if (!stored) {
		return (
			<Sheet title={t('wallets.title')}>
				{query.data === null ? (
					<EmptyState message={t('errors.recordNotFound')} />
				) : (
					<QueryFallback query={query} />
				)}
			</Sheet>
		);
	}
	const wallet = getById(head.wallets, stored.walletId);
	if (isWalletMovementLocked(head, stored)) {
		return (
			<ClosedMovementSheet title={t(`wallets.types.${stored.type}`)}>
				<WalletRecordRow head={head} record={stored} currency={wallet.currency} />
			</ClosedMovementSheet>
		);
	}
	return <MovementForm head={head} wallet={wallet} type={stored.type} stored={stored} />;
}
