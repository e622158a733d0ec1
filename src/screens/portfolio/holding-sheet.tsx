import { useCallback, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Sheet } from '@/components/ui/sheet';
import { listHoldings } from '@/core/portfolio/holdings';
import { useHead, useLedgerQuery } from '@/hooks/use-ledger';
import { useRateTable } from '@/hooks/use-rate-table';
import { useI18n } from '@/i18n/use-i18n';

import { AssetSheet } from './asset-sheet';
import { AutomaticHoldingSheet } from './automatic-holding-sheet';

/** Edits the holding `id` or, without an id, adds an asset. */
export function HoldingSheet({ id }: { id: string | undefined }): ReactElement {
	const { t } = useI18n();
	const head = useHead();
	const rates = useRateTable();
	const query = useLedgerQuery(useCallback((ledger) => listHoldings(ledger, rates), [rates]));
	if (!id) return <AssetSheet head={head} />;

	const holding = query.data?.find((candidate) => candidate.id === id && !candidate.isArchived);
	if (holding?.asset) return <AssetSheet head={head} stored={holding.asset} />;
	if (holding) return <AutomaticHoldingSheet holding={holding} />;
	return (
		<Sheet title={t('portfolio.editAsset')}>
			{query.data ? (
				<EmptyState message={t('errors.recordNotFound')} />
			) : (
				<QueryFallback query={query} />
			)}
		</Sheet>
	);
}
