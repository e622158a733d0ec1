import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import type { Currency } from '@/core/money';
import type { ListedHolding } from '@/core/portfolio/overview';
import type { SymbolStatus } from '@/core/portfolio/quotes';
import { roundValue } from '@/core/portfolio/valuation';
import { useI18n, type Localizer } from '@/i18n/use-i18n';

import { getHoldingName, getMissingValueLabel, HOLDING_ICONS } from './holding-labels';

type HoldingRowProps = {
	holding: ListedHolding;
	displayCurrency: Currency;
	symbolStatus: SymbolStatus | undefined;
};

function getSubtitle(
	{ holding, symbolStatus }: HoldingRowProps,
	{ t, formatDecimal }: Localizer
): string {
	if (symbolStatus === 'unknown') return t('portfolio.status.unknownSymbol');
	if (!holding.isInNetWorth) return t('portfolio.status.excluded');
	const { quantity, symbol } = holding.asset ?? {};
	if (!quantity) return t(`portfolio.types.${holding.type}`);
	const options = { count: Number(quantity), quantity: formatDecimal(quantity) };
	if (holding.type === 'stock') return t('portfolio.shares', options);
	return symbol ? `${options.quantity} ${symbol}` : t('portfolio.coins', options);
}

/** A priced asset shows its change since yesterday; a foreign one, its value in its own currency. */
function getValueDetail(
	{ holding, displayCurrency }: HoldingRowProps,
	{ t, formatMoney, formatPercent }: Localizer
): string | undefined {
	const { asset, value, valueMain, yesterdayValueMain } = holding;
	if (asset?.lastQuote && valueMain && yesterdayValueMain && valueMain !== yesterdayValueMain) {
		return formatPercent(valueMain / yesterdayValueMain - 1, { signed: true });
	}
	const isCarriedForward = !value && valueMain !== undefined;
	if (isCarriedForward) return t('portfolio.status.noPrice');
	const money = value && roundValue(value);
	if (!money || money.currency === displayCurrency) return undefined;
	return formatMoney(money.amount, money.currency);
}

export function HoldingRow(props: HoldingRowProps): ReactElement {
	const { holding, displayCurrency } = props;
	const { id, type, displayValue, isInNetWorth } = holding;
	const localizer = useI18n();
	const { t, formatMoney } = localizer;
	const hasValue = displayValue !== undefined;
	const isCounted = hasValue && isInNetWorth;
	return (
		<Row
			variant={hasValue ? 'amount' : 'hint'}
			leading={<IconDisc icon={HOLDING_ICONS[type]} tone={isCounted ? 'accent' : 'muted'} />}
			title={getHoldingName(holding, t)}
			subtitle={getSubtitle(props, localizer)}
			value={
				hasValue
					? formatMoney(displayValue, displayCurrency)
					: getMissingValueLabel(holding, t)
			}
			valueTone={isCounted ? 'ink' : 'muted'}
			valueDetail={getValueDetail(props, localizer)}
			onPress={() => router.navigate({ pathname: '/asset', params: { id } })}
		/>
	);
}
