import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Band } from '@/components/ui/band';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { PortfolioOverview } from '@/core/portfolio/overview';
import { getSymbolStatus, listPriceSources, type SymbolStatuses } from '@/core/portfolio/quotes';
import type { Head } from '@/core/records/head';
import { useAllowances } from '@/hooks/use-allowances';
import { useApp } from '@/hooks/use-app';
import { openPremium } from '@/hooks/use-premium-gate';
import { useI18n, type Localizer } from '@/i18n/use-i18n';

import { HoldingRow } from './holding-row';

const NO_BREAK_SPACE = '\u00A0';

type HoldingListProps = { head: Head; overview: PortfolioOverview };

function listFootnotes(
	{ head, overview }: HoldingListProps,
	statuses: SymbolStatuses,
	{ t, formatTimestamp }: Localizer
): string[] {
	const { assets, displayCurrency } = head.portfolio;
	const footnotes = listPriceSources(assets, statuses).map(({ name, asOf, isStale }): string =>
		t(isStale ? 'portfolio.source.stale' : 'portfolio.source.updated', {
			source: name,
			time: formatTimestamp(asOf, head.currentDay).replaceAll(' ', NO_BREAK_SPACE),
		})
	);
	if (overview.holdings.some(({ valueMain }) => valueMain === undefined)) {
		footnotes.push(t('portfolio.unvaluedNote'));
	}
	if (displayCurrency && displayCurrency !== overview.displayCurrency) {
		footnotes.push(t('portfolio.noDisplayRate', { currency: displayCurrency }));
	}
	return footnotes;
}

export function HoldingList(props: HoldingListProps): ReactElement {
	const { holdings, displayCurrency, displayTotal } = props.overview;
	const localizer = useI18n();
	const { t, formatMoney } = localizer;
	const { canFetchPrices } = useAllowances();
	const storedStatuses = useStore(useApp().portfolio.prices, (state) => state.statuses);
	// Without premium no request is made, so every remaining price is stale.
	const statuses = canFetchPrices ? storedStatuses : {};
	const footnotes = listFootnotes(props, statuses, localizer);
	const hasMarketAssets = holdings.some(({ type }) => type === 'stock' || type === 'crypto');

	return (
		<>
			<Band
				label={t('portfolio.assets')}
				value={formatMoney(displayTotal, displayCurrency)}
			/>
			{holdings.map((holding) => (
				<HoldingRow
					key={holding.id}
					holding={holding}
					displayCurrency={displayCurrency}
					symbolStatus={holding.asset && getSymbolStatus(holding.asset, statuses)}
				/>
			))}
			{hasMarketAssets && !canFetchPrices && (
				<Notice
					icon={Sparkles}
					message={t('portfolio.premium.message')}
					action={{
						label: t('portfolio.premium.action'),
						onPress: () => openPremium('prices'),
					}}
				/>
			)}
			{footnotes.length > 0 && (
				<View testID="portfolio-footnotes" className="gap-1 px-5 py-3">
					{footnotes.map((footnote) => (
						<Text key={footnote} variant="caption" tone="muted" className="text-center">
							{footnote}
						</Text>
					))}
				</View>
			)}
		</>
	);
}
