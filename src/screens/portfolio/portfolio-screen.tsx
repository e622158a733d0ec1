import { router, useFocusEffect } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import {
	countsInNetWorth,
	getPortfolioOverview,
	type PortfolioOverview,
} from '@/core/portfolio/overview';
import type { Head } from '@/core/records/head';
import { useApp } from '@/hooks/use-app';
import { useHead, useLedgerQuery } from '@/hooks/use-ledger';
import { useRateTable } from '@/hooks/use-rate-table';
import { useI18n } from '@/i18n/use-i18n';
import { reportBackgroundError } from '@/store/background-error';

import { ArchivedAssets } from './archived-assets';
import { HoldingList } from './holding-list';
import { NoAssetsState } from './no-assets-state';
import { TrendSection } from './trend-section';

/** Checks on focus and then each minute whether a price refresh is due. */
function usePriceRefresh(): void {
	const { portfolio, localTime } = useApp();
	useFocusEffect(
		useCallback(() => {
			const refreshPrices = (): void =>
				void portfolio.prices.refreshPrices().catch(reportBackgroundError);
			refreshPrices();
			return localTime.subscribe(refreshPrices);
		}, [portfolio, localTime])
	);
}

function PortfolioContent({
	head,
	overview,
}: {
	head: Head;
	overview: PortfolioOverview;
}): ReactElement {
	const { t } = useI18n();
	const { assets } = head.portfolio;
	const countedHoldings = overview.holdings.filter(countsInNetWorth);
	// Archived assets keep their history; assets that were never priced have none to show.
	const hasTrend =
		countedHoldings.length > 0 || assets.some(({ archivedOnDay }) => archivedOnDay);
	return (
		<>
			{hasTrend && <TrendSection head={head} holdings={countedHoldings} />}
			{overview.holdings.length > 0 ? (
				<HoldingList head={head} overview={overview} />
			) : (
				<NoAssetsState message={t('portfolio.empty')} />
			)}
			<ArchivedAssets assets={assets} />
		</>
	);
}

export function PortfolioScreen(): ReactElement {
	const { t } = useI18n();
	const head = useHead();
	const rates = useRateTable();
	const query = useLedgerQuery(
		useCallback((ledger) => getPortfolioOverview(ledger, rates), [rates])
	);
	usePriceRefresh();

	const currency = head.portfolio.displayCurrency ?? head.settings.mainCurrency;
	const actions = (
		<View className="flex-row items-center gap-1.5">
			<Chip
				isInHeader
				label={currency}
				aria-label={`${t('portfolio.currency.title')}: ${currency}`}
				trailingIcon={ChevronDown}
				onPress={() => router.navigate('/portfolio-currency')}
			/>
			<IconButton
				icon={Plus}
				label={t('portfolio.addAsset')}
				onPress={() => router.navigate('/asset')}
			/>
		</View>
	);
	return (
		<Screen variant="tab" title={t('common.tabs.portfolio')} actions={actions}>
			{query.data ? (
				<PortfolioContent head={head} overview={query.data} />
			) : (
				<QueryFallback query={query} />
			)}
		</Screen>
	);
}
