import { useCallback, useEffect, useMemo, useState } from 'react';

import type { Day } from '@/core/calendar';
import type { Category } from '@/core/records/budget';
import { createSearchFilter, type SearchFilter } from '@/core/search/search-filter';
import { searchMonth } from '@/core/search/search-month';
import {
	hasTransactionsBefore,
	searchTransactions,
	type SearchResult,
} from '@/core/search/search-transactions';
import { createTimeSlicer } from '@/db/time-slicer';
import { useApp } from '@/hooks/use-app';
import { useLedgerQuery, type QueryState } from '@/hooks/use-ledger';
import { getCategoryName } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';

const PAGE_SIZE = 30;
/** Bounds the work of one render. Older months are searched in the background. */
const INITIAL_MONTH_COUNT = 4;

export type SearchInput = { text: string; categoryId: string | undefined };

export const EMPTY_SEARCH_INPUT: SearchInput = { text: '', categoryId: undefined };

type SearchPage = SearchResult & {
	/** What produced this page: the previous page stays in view while months load. */
	filter: SearchFilter;
	/** Set on the last page when older entries lie beyond the free limit. */
	hasLockedHistory: boolean;
};

export type TransactionSearch = QueryState<SearchPage> & { loadNextPage: () => void };

/** Paging restarts when `input` gets a new identity, and survives changes to the ledger. */
export function useTransactionSearch(
	input: SearchInput,
	categories: readonly Category[],
	firstDay: Day | undefined
): TransactionSearch {
	const { t } = useI18n();
	const { readLedger } = useApp().ledger;
	const filter = useMemo(() => {
		const names = categories.map((category) => ({
			id: category.id,
			name: getCategoryName(category, t),
		}));
		return createSearchFilter({ ...input, categories: names, firstDay });
	}, [input, categories, firstDay, t]);

	const initialPaging = { input, minHitCount: PAGE_SIZE, maxMonthCount: INITIAL_MONTH_COUNT };
	const [storedPaging, setPaging] = useState(initialPaging);
	const paging = storedPaging.input === input ? storedPaging : initialPaging;
	const { minHitCount, maxMonthCount } = paging;

	const query = useLedgerQuery<SearchPage>(
		useCallback(
			(ledger) => {
				const result = searchTransactions(ledger, filter, { minHitCount, maxMonthCount });
				const hasLockedHistory =
					result.remainingMonths.length === 0 &&
					filter.firstDay !== undefined &&
					hasTransactionsBefore(ledger, filter.firstDay);
				return { ...result, filter, hasLockedHistory };
			},
			[filter, minHitCount, maxMonthCount]
		)
	);
	const page = query.isLoading ? undefined : query.data;

	// Fills a short page from older months. Only a month with hits, or the last one, causes a render.
	useEffect(() => {
		let isCurrent = true;
		async function fillPage({
			transactions,
			searchedMonthCount,
			remainingMonths,
		}: SearchPage): Promise<void> {
			const yieldIfDue = createTimeSlicer();
			let hitCount = transactions.length;
			for (const [index, month] of remainingMonths.entries()) {
				if (hitCount >= minHitCount) return;
				// After a failed read the query reads that month itself, and reports the failure.
				const hits = await readLedger((ledger) => searchMonth(ledger, month, filter)).catch(
					() => undefined
				);
				if (!isCurrent) return;
				if (!hits || hits.length > 0 || month === remainingMonths.at(-1)) {
					setPaging({
						input,
						minHitCount,
						maxMonthCount: searchedMonthCount + index + 1,
					});
				}
				if (!hits) return;
				hitCount += hits.length;
				await yieldIfDue();
			}
		}
		if (page) void fillPage(page);
		return () => {
			isCurrent = false;
		};
	}, [page, input, filter, minHitCount, readLedger]);

	function loadNextPage(): void {
		if (!page || page.remainingMonths.length === 0) return;
		if (page.transactions.length < minHitCount) return;
		setPaging({ ...paging, minHitCount: page.transactions.length + PAGE_SIZE });
	}

	return { ...query, loadNextPage };
}
