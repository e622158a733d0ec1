import { useDeferredValue, useState, type ReactElement } from 'react';

import { TransactionList } from '@/components/transaction-list';
import { Screen } from '@/components/ui/screen';
import { useAllowances } from '@/hooks/use-allowances';
import { useHead } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

import { ListFooter } from './list-footer';
import { SearchControls } from './search-controls';
import { SectionLinks } from './section-links';
import { EMPTY_SEARCH_INPUT, useTransactionSearch } from './use-transaction-search';

/** Keeps the last row clear of the add button, which rises above the tab bar. */
const CONTENT_STYLE = { paddingBottom: 24 };

export function ExpensesScreen(): ReactElement {
	const { t } = useI18n();
	const head = useHead();
	const { historyFirstDay } = useAllowances();
	const [input, setInput] = useState(EMPTY_SEARCH_INPUT);
	// The field shows a keystroke first; the rows follow in an interruptible render.
	const search = useTransactionSearch(useDeferredValue(input), head.categories, historyFirstDay);

	return (
		<Screen variant="tab" title={t('common.tabs.expenses')} scrollable={false}>
			<TransactionList
				testID="expenses-list"
				transactions={search.data?.transactions}
				head={head}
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
				contentContainerStyle={CONTENT_STYLE}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
			/>
		</Screen>
	);
}
