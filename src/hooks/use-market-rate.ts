import { useEffect } from 'react';

import type { SuggestedRate } from '@/components/forms/rate-field';
import { getEntryRate } from '@/core/market/exchange-rates';
import type { Currency } from '@/core/money';

import { useApp } from './use-app';
import { useRateTable } from './use-rate-table';

/** Returns the cached rate at once, and refreshes it without making the form wait. */
export function useMarketRate(source: Currency, target: Currency): SuggestedRate | undefined {
	const { rates } = useApp();
	const table = useRateTable();

	useEffect(() => {
		if (source !== target) void rates.refreshRates();
	}, [rates, source, target]);

	const rate = getEntryRate(table, source, target);
	return rate === undefined ? undefined : { rate, asOf: table?.asOf };
}
