import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Bitcoin from 'lucide-react-native/icons/bitcoin';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Landmark from 'lucide-react-native/icons/landmark';
import Vault from 'lucide-react-native/icons/vault';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Holding } from '@/core/portfolio/holdings';
import { roundValue } from '@/core/portfolio/valuation';

export const HOLDING_ICONS: Record<Holding['type'], LucideIcon> = {
	cash: Landmark,
	stock: ChartCandlestick,
	crypto: Bitcoin,
	vault: Vault,
	wallet: Wallet,
};

export function getHoldingName(holding: Holding, t: TFunction): string {
	return holding.name ?? t('common.tabs.vault');
}

/** Says why a holding has no value in the main currency. */
export function getMissingValueLabel({ value }: Holding, t: TFunction): string {
	if (!value) return t('portfolio.status.noPrice');
	return roundValue(value) ? t('portfolio.status.noRate') : t('portfolio.status.tooLarge');
}
