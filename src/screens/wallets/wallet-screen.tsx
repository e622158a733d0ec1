import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { VirtualList } from '@/components/ui/virtual-list';
import type { Head } from '@/core/records/head';
import type { Wallet } from '@/core/records/holdings';
import {
	isWalletMovement,
	listWalletMonths,
	listWalletRecords,
	type WalletRecord,
} from '@/core/wallets/records';
import { useHead, useLedgerQuery } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

import { WalletRecordRow } from './record-row';
import { WalletSummary } from './wallet-summary';

const MONTHS_PER_PAGE = 3;

function openRecord(record: WalletRecord): void {
	const pathname = isWalletMovement(record) ? '/wallet-movement' : '/entry';
	router.navigate({ pathname, params: { id: record.id, day: record.day } });
}

function WalletRecordList({ head, wallet }: { head: Head; wallet: Wallet }): ReactElement {
	const { t } = useI18n();
	const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
	const query = useLedgerQuery(
		useCallback(
			(ledger) => listWalletRecords(ledger, wallet.id, monthCount),
			[wallet.id, monthCount]
		)
	);
	const totalMonthCount = listWalletMonths(head, wallet.id).length;
	const isPageMissing = query.isLoading || query.hasFailed;

	function loadNextPage(): void {
		if (!isPageMissing && monthCount < totalMonthCount)
			setMonthCount(monthCount + MONTHS_PER_PAGE);
	}

	return (
		<VirtualList
			data={query.data}
			keyExtractor={({ id }) => id}
			renderItem={({ item }) => (
				<WalletRecordRow
					head={head}
					record={item}
					currency={wallet.currency}
					onPress={() => openRecord(item)}
				/>
			)}
			onEndReached={loadNextPage}
			ListHeaderComponent={<WalletSummary head={head} wallet={wallet} />}
			ListEmptyComponent={
				isPageMissing ? null : <EmptyState message={t('wallets.noMovements')} />
			}
			ListFooterComponent={isPageMissing ? <QueryFallback query={query} /> : null}
		/>
	);
}

export function WalletScreen({ id }: { id: string }): ReactElement {
	const { t } = useI18n();
	const head = useHead();
	const wallet = head.wallets.find((candidate) => candidate.id === id);
	if (!wallet) {
		return (
			<Screen title={t('wallets.title')}>
				<EmptyState message={t('errors.recordNotFound')} />
			</Screen>
		);
	}

	const editButton = (
		<IconButton
			icon={Pencil}
			testID="wallet-edit"
			label={t('wallets.edit')}
			onPress={() => router.navigate({ pathname: '/wallet-edit', params: { id } })}
		/>
	);
	return (
		<Screen title={wallet.name} actions={editButton} scrollable={false}>
			<WalletRecordList head={head} wallet={wallet} />
		</Screen>
	);
}
