import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStore } from 'zustand';

import { AREA_CHART_HEIGHT } from '@/components/charts/area-geometry';
import { ScrubChart } from '@/components/charts/scrub-chart';
import { ChipGroup } from '@/components/forms/chip-group';
import { QueryFallback } from '@/components/ui/query-fallback';
import { sumHoldings, type Holding } from '@/core/portfolio/holdings';
import { DEFAULT_TREND_OPTIONS, getTrend } from '@/core/portfolio/overview';
import type { Head } from '@/core/records/head';
import { useLedgerQuery } from '@/hooks/use-ledger';
import { useRateTable } from '@/hooks/use-rate-table';
import { useI18n } from '@/i18n/use-i18n';

import { getHoldingName } from './holding-labels';
import { RangeSelector } from './range-selector';
import { TrendReadout, type SelectionState } from './trend-readout';

type TrendSectionProps = {
	head: Head;
	/** The holdings that count in today's net worth. */
	holdings: readonly Holding[];
};

export function TrendSection({ head, holdings }: TrendSectionProps): ReactElement {
	const { t, formatDay, formatMoney } = useI18n();
	const rates = useRateTable();
	const [options, setOptions] = useState(DEFAULT_TREND_OPTIONS);
	const query = useLedgerQuery(
		useCallback((ledger) => getTrend(ledger, rates, options), [rates, options])
	);
	const [selection] = useState(() => createStore<SelectionState>(() => ({ index: null })));
	const selectIndex = useCallback(
		(index: number | null) => selection.setState({ index }),
		[selection]
	);

	const currency = head.settings.mainCurrency;
	const focusedHolding = query.data?.focusedHolding;
	const title = focusedHolding ? getHoldingName(focusedHolding, t) : t('portfolio.netWorth');
	// Today's figure needs no history, so it shows while earlier months load.
	const points = query.data?.points ?? [{ day: head.currentDay, amount: sumHoldings(holdings) }];
	const chipOptions = [
		{ value: undefined, label: t('portfolio.allAssets') },
		...holdings.map((holding) => ({ value: holding.id, label: getHoldingName(holding, t) })),
	];

	return (
		<View className="pb-1.5 pt-2">
			<View className="gap-2 px-5">
				<TrendReadout
					title={title}
					points={points}
					currency={currency}
					today={head.currentDay}
					selection={selection}
				/>
				<View
					className={`justify-center ${query.isLoading ? 'opacity-50' : 'opacity-100'}`}
					style={{ minHeight: AREA_CHART_HEIGHT }}
				>
					{query.data ? (
						<ScrubChart
							points={points}
							tone={focusedHolding?.type === 'vault' ? 'vault' : 'accent'}
							label={t('portfolio.chart', { name: title })}
							describePoint={({ day, amount }) =>
								`${formatDay(day, 'medium')}, ${formatMoney(amount, currency)}`
							}
							onSelect={selectIndex}
						/>
					) : (
						<QueryFallback query={query} />
					)}
				</View>
			</View>
			<RangeSelector
				value={options.range}
				onChange={(range) => setOptions({ ...options, range })}
			/>
			{holdings.length > 0 && (
				<ChipGroup
					scrollable
					label={t('portfolio.focus')}
					options={chipOptions}
					value={focusedHolding?.id}
					onChange={(focusedId) => setOptions({ ...options, focusedId })}
				/>
			)}
		</View>
	);
}
