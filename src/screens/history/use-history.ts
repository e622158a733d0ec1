import { useCallback } from 'react';

import { getHistory, type History } from '@/core/history/history-months';
import { useAllowances } from '@/hooks/use-allowances';
import { useLedgerQuery, type QueryState } from '@/hooks/use-ledger';

export function useHistory(): QueryState<History> {
	const { historyFirstDay } = useAllowances();
	return useLedgerQuery(
		useCallback((ledger) => getHistory(ledger, historyFirstDay), [historyFirstDay])
	);
}
