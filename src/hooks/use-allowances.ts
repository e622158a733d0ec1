import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getAllowances, type Allowances } from '@/core/premium';

import { useApp } from './use-app';
import { useHead } from './use-ledger';

export function useAllowances(): Allowances {
	const head = useHead();
	const entitlement = useStore(useApp().entitlement, (state) => state.entitlement);
	return useMemo(() => getAllowances(head, entitlement), [head, entitlement]);
}
