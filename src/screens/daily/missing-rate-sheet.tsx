import { useState, type ReactElement } from 'react';

import { FormFooter } from '@/components/forms/form-footer';
import { RateField } from '@/components/forms/rate-field';
import { closeScreen } from '@/components/ui/close-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { convertEntry } from '@/core/conversion';
import type { Currency, Money } from '@/core/money';
import { findAmountWithoutRate } from '@/core/recurring/item-amount';
import { applyRecurringRates } from '@/core/recurring/postings';
import { useApp } from '@/hooks/use-app';
import { useAppForm } from '@/hooks/use-app-form';
import { useHead } from '@/hooks/use-ledger';
import { useMarketRate } from '@/hooks/use-market-rate';
import { useI18n } from '@/i18n/use-i18n';

function RateForm({
	item,
	mainCurrency,
}: {
	item: Money & { name: string };
	mainCurrency: Currency;
}): ReactElement {
	const { t, formatMoney } = useI18n();
	const { applyChange } = useApp().ledger;
	const marketRate = useMarketRate(item.currency, mainCurrency);
	const form = useAppForm<{ rate: string | null }, { rate: string }>({
		defaultValues: { rate: null },
		parseValues: (_values, reader) => ({ rate: reader.readRate('rate', marketRate?.rate) }),
		async onSubmit(values) {
			const { rate } = convertEntry(item, values.rate, mainCurrency);
			await applyChange((ledger, context) =>
				applyRecurringRates(
					ledger,
					(currency) => (currency === item.currency ? rate : undefined),
					context
				)
			);
			closeScreen();
		},
	});
	return (
		<Sheet
			title={t('daily.missingRate.action')}
			isDirty={form.isDirty}
			footer={
				<FormFooter
					label={t('common.save')}
					error={form.submitError}
					onPress={form.submit}
				/>
			}
		>
			<Text className="px-5 py-3">
				{t('daily.missingRate.message', {
					name: item.name || t('common.kinds.expense'),
					amount: formatMoney(item.amount, item.currency),
				})}
			</Text>
			<RateField
				{...form.getFieldProps('rate')}
				source={item.currency}
				target={mainCurrency}
				suggestedRate={marketRate}
			/>
		</Sheet>
	);
}

export function MissingRateSheet(): ReactElement {
	const { t } = useI18n();
	const head = useHead();
	const [item] = useState(() => findAmountWithoutRate(head));
	if (item) return <RateForm item={item} mainCurrency={head.settings.mainCurrency} />;
	return (
		<Sheet title={t('daily.missingRate.action')}>
			<EmptyState message={t('daily.missingRate.none')} />
		</Sheet>
	);
}
