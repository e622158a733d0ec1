import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { Band } from '@/components/ui/band';
import { Figure } from '@/components/ui/figure';
import { Text } from '@/components/ui/text';
import { getTodayFigures } from '@/core/budget/today';
import type { Ledger } from '@/core/ledger/ledger';
import { previewMainCurrency } from '@/core/main-currency/change-main-currency';
import type { MainCurrencyInput } from '@/core/main-currency/converter';
import type { Currency } from '@/core/money';
import { RuleError } from '@/core/rule-error';
import { useApp } from '@/hooks/use-app';
import { useLedgerQuery } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';
import { createChangeContext } from '@/store/ledger/ledger-store';

/** Shows what today's figure becomes. Renders nothing without a fund or for a refused rate. */
export function ConversionPreview({
	oldCurrency,
	currency,
	rate,
}: MainCurrencyInput & { oldCurrency: Currency }): ReactElement | null {
	const { t, formatMoney } = useI18n();
	const { services } = useApp();
	const previewFigures = useCallback(
		(ledger: Ledger) => {
			try {
				return previewMainCurrency(
					ledger,
					{ currency, rate },
					createChangeContext(services)
				);
			} catch (error) {
				if (error instanceof RuleError) return undefined;
				throw error;
			}
		},
		[services, currency, rate]
	);
	const before = useLedgerQuery(getTodayFigures).data;
	const { data: after, isLoading } = useLedgerQuery(previewFigures);
	if (!before || !after || isLoading) return null;

	return (
		<View className="pt-2">
			<Band label={t('currency.preview.title')} />
			<View accessible className="border-b border-rule px-5 py-4">
				<Figure testID="currency-preview">{formatMoney(after.remaining, currency)}</Figure>
				<Text tone="muted">
					{t('currency.preview.before', {
						amount: formatMoney(before.remaining, oldCurrency),
					})}
				</Text>
			</View>
		</View>
	);
}
