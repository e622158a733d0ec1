import { useCallback } from 'react';

import { runChange } from '@/core/budget/run-change';
import { getTodayFigures, type TodayFigures } from '@/core/budget/today';
import type { Ledger, LedgerChange } from '@/core/ledger/ledger';
import { RuleError } from '@/core/rule-error';
import { createChangeContext } from '@/store/ledger/ledger-store';

import { useApp } from './use-app';
import { useLedgerQuery } from './use-ledger';

export type ChangePreview = { ledger: Ledger; figures: TodayFigures | undefined };

/**
 * Runs a change without saving it, so that a form shows exactly what saving would give.
 * Returns `undefined` without a change, or if a rule refuses it. `change` needs a stable identity.
 */
export function useChangePreview(change: LedgerChange | undefined): ChangePreview | undefined {
	const { services } = useApp();
	const previewChange = useCallback(
		(current: Ledger) => {
			if (!change) return undefined;
			try {
				const ledger = runChange(current, change, createChangeContext(services));
				return { ledger, figures: getTodayFigures(ledger) };
			} catch (error) {
				if (error instanceof RuleError) return undefined;
				throw error;
			}
		},
		[services, change]
	);
	const { data, isLoading } = useLedgerQuery(previewChange);
	return isLoading ? undefined : data;
}
