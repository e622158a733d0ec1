import type { FlashListProps, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement } from 'react';

import type { Head } from '@/core/records/head';
import type { Transaction } from '@/core/records/month';
import { groupByDay, type DayGroup } from '@/core/search/day-groups';
import { getRelativeDayLabel } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';

import { TransactionRow } from './transaction-row';
import { Band } from './ui/band';
import { VirtualList } from './ui/virtual-list';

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

type TransactionListProps = Omit<FlashListProps<ListItem>, 'data' | 'renderItem'> & {
	/** In display order; `undefined` while loading. */
	transactions: readonly Transaction[] | undefined;
	head: Head;
};

/** A virtualised list of transactions under one band per day. */
export function TransactionList({
	transactions,
	head,
	...listProps
}: TransactionListProps): ReactElement {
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
		<VirtualList
			{...listProps}
			data={items}
			renderItem={renderItem}
			keyExtractor={getItemKey}
			getItemType={getItemType}
		/>
	);
}
