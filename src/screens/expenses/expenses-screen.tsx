import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { TransactionRow } from '@/components/transaction-row';
import { Band } from '@/components/ui/band';
import { Screen } from '@/components/ui/screen';
import type { Head } from '@/core/records/head';
import type { Transaction } from '@/core/records/month';
import { groupByDay, type DayGroup } from '@/core/search/day-groups';
import { useAllowances } from '@/hooks/use-allowances';
import { useHead } from '@/hooks/use-ledger';
import { getRelativeDayLabel } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';

import { ListFooter } from './list-footer';
import { SearchControls } from './search-controls';
import { SectionLinks } from './section-links';
import { EMPTY_SEARCH_INPUT, useTransactionSearch } from './use-transaction-search';

/** Keeps the last row clear of the add button, which rises above the tab bar. */
const CONTENT_STYLE = { paddingBottom: 24 };
/** By default the list scrolls to follow its first row when a search replaces the data. */
const SCROLL_ANCHORING = { disabled: true };

type ListItem = DayGroup | Transaction;

function isDayGroup(item: ListItem): item is DayGroup {
	return 'transactions' in item;
}

const getItemKey = (item: ListItem): string => (isDayGroup(item) ? item.day : item.id);
const getItemType = (item: ListItem): string => (isDayGroup(item) ? 'day' : 'transaction');

function DayBand({ group, head }: { group: DayGroup; head: Head }): ReactElement {
	const localizer = useI18n();
	const { t, formatMoney } = localizer;
	const { day, netSpending } = group;
	const date = getRelativeDayLabel(day, head.currentDay, localizer);
	return (
		<Band
			label={day > head.currentDay ? t('expenses.upcoming', { date }) : date}
			value={
				netSpending === undefined
					? undefined
					: formatMoney(netSpending, head.settings.mainCurrency)
			}
		/>
	);
}

export function ExpensesScreen(): ReactElement {
	const { t } = useI18n();
	const head = useHead();
	const { historyFirstDay } = useAllowances();
	const [input, setInput] = useState(EMPTY_SEARCH_INPUT);
	// The field shows a keystroke first; the rows follow in an interruptible render.
	const search = useTransactionSearch(useDeferredValue(input), head.categories, historyFirstDay);

	const transactions = search.data?.transactions;
	const items = useMemo(
		() => groupByDay(transactions ?? []).flatMap((group) => [group, ...group.transactions]),
		[transactions]
	);
	const renderItem = useCallback<ListRenderItem<ListItem>>(
		({ item }) =>
			isDayGroup(item) ? (
				<DayBand group={item} head={head} />
			) : (
				<TransactionRow transaction={item} head={head} />
			),
		[head]
	);

	return (
		<Screen variant="tab" title={t('common.tabs.expenses')} scrollable={false}>
			<FlashList
				testID="expenses-list"
				data={items}
				renderItem={renderItem}
				keyExtractor={getItemKey}
				getItemType={getItemType}
				ListHeaderComponent={
					<>
						<SectionLinks />
						<SearchControls
							categories={head.categories}
							input={input}
							onChange={setInput}
						/>
					</>
				}
				ListFooterComponent={
					<ListFooter
						search={search}
						onClearSearch={() => setInput(EMPTY_SEARCH_INPUT)}
					/>
				}
				onEndReached={search.loadNextPage}
				onEndReachedThreshold={1.5}
				maintainVisibleContentPosition={SCROLL_ANCHORING}
				contentContainerStyle={CONTENT_STYLE}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
			/>
		</Screen>
	);
}
