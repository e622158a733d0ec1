import { useStore } from 'zustand';

import type { RatesResponse } from '@/core/market/contract';

import { useApp } from './use-app';

export function useRateTable(): RatesResponse | undefined {
	return useStore(useApp().rates, (state) => state.table);
}
