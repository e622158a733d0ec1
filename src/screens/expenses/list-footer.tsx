import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-fallback';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { openPremium } from '@/hooks/use-premium-gate';
import { useI18n } from '@/i18n/use-i18n';

import type { TransactionSearch } from './use-transaction-search';

type ListFooterProps = { search: TransactionSearch; onClearSearch: () => void };

function NoMatchState({ onClearSearch }: Pick<ListFooterProps, 'onClearSearch'>): ReactElement {
	const { t } = useI18n();
	useAnnouncement(t('expenses.noMatch'));
	return (
		<EmptyState
			icon={SearchX}
			message={t('expenses.noMatch')}
			action={{ label: t('expenses.showAll'), onPress: onClearSearch }}
		/>
	);
}

/** What follows the last row: progress, a failed read, an empty state or the free limit. */
export function ListFooter({ search, onClearSearch }: ListFooterProps): ReactElement {
	const { t, formatDay } = useI18n();
	if (!search.data || search.data.remainingMonths.length > 0)
		return <QueryFallback query={search} />;

	const { transactions, filter, hasLockedHistory } = search.data;
	const isEmpty = transactions.length === 0;
	const isFiltered = filter.terms.length > 0 || filter.categoryId !== undefined;
	return (
		<>
			{isEmpty && isFiltered && <NoMatchState onClearSearch={onClearSearch} />}
			{isEmpty && !isFiltered && !hasLockedHistory && (
				<EmptyState
					icon={ReceiptText}
					message={t('expenses.empty')}
					action={{
						label: t('expenses.logFirst'),
						onPress: () => router.navigate('/log'),
					}}
				/>
			)}
			{hasLockedHistory && filter.firstDay !== undefined && (
				<Notice
					icon={Lock}
					message={t('expenses.locked.message', {
						date: formatDay(filter.firstDay, 'medium'),
					})}
					action={{
						label: t('expenses.locked.action'),
						onPress: () => openPremium('history'),
					}}
				/>
			)}
		</>
	);
}
