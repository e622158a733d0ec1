import { useCallback, type ReactElement } from 'react';

import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import type { Ledger } from '@/core/ledger/ledger';
import type { RatesResponse } from '@/core/market/contract';
import type { Currency } from '@/core/money';
import { listHoldings, type Holding } from '@/core/portfolio/holdings';
import { computeRunway, getRunwayInputs, type RunwayInputs } from '@/core/runway/runway';
import { useLedgerQuery } from '@/hooks/use-ledger';
import { useRateTable } from '@/hooks/use-rate-table';
import { useI18n } from '@/i18n/use-i18n';

import { AverageSection } from './average-section';
import { IncludedHoldings } from './included-holdings';
import { RunwayHeadline } from './runway-headline';
import { TargetSection } from './target-section';

type RunwayData = { inputs: RunwayInputs; holdings: Holding[]; currency: Currency };

function getRunwayData(ledger: Ledger, rates: RatesResponse | undefined): RunwayData {
	return {
		inputs: getRunwayInputs(ledger, rates),
		holdings: listHoldings(ledger, rates).filter(({ isArchived }) => !isArchived),
		currency: ledger.head.settings.mainCurrency,
	};
}

function RunwayContent({ inputs, holdings, currency }: RunwayData): ReactElement {
	const runway = computeRunway(inputs);
	return (
		<>
			<RunwayHeadline runway={runway} />
			{runway.status !== 'notEnoughData' && (
				<AverageSection inputs={inputs} currency={currency} />
			)}
			{holdings.length > 0 && <TargetSection inputs={inputs} currency={currency} />}
			<IncludedHoldings holdings={holdings} total={inputs.assetsMain} currency={currency} />
		</>
	);
}

export function RunwayScreen(): ReactElement {
	const { t } = useI18n();
	const rates = useRateTable();
	const query = useLedgerQuery(useCallback((ledger) => getRunwayData(ledger, rates), [rates]));
	return (
		<Screen title={t('runway.title')}>
			{query.data ? <RunwayContent {...query.data} /> : <QueryFallback query={query} />}
		</Screen>
	);
}
