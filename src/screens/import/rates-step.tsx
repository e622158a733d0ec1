import type { ReactElement } from 'react';

import type { FieldProps } from '@/components/forms/field';
import { RateField } from '@/components/forms/rate-field';
import { Text } from '@/components/ui/text';
import type { ImportSelection } from '@/core/import/build-batch';
import { getEntryRate } from '@/core/market/exchange-rates';
import type { Currency, DecimalString } from '@/core/money';
import { useApp } from '@/hooks/use-app';
import { useAppForm } from '@/hooks/use-app-form';
import { useHead } from '@/hooks/use-ledger';
import { useMarketRate } from '@/hooks/use-market-rate';
import { useI18n } from '@/i18n/use-i18n';
import type { TaskRunner } from '@/store/import/task-runner';

import { StepScreen } from './step-screen';
import { TaskFooter } from './task-footer';

type RatesStepProps = {
	tasks: TaskRunner;
	currencies: Currency[];
	submitLabel: string;
	onSubmit: (ratesToMain: ImportSelection['ratesToMain']) => Promise<void>;
	onBack: () => void;
};

function MarketRateField(
	props: FieldProps<string | null> & { source: Currency; target: Currency }
): ReactElement {
	return <RateField {...props} suggestedRate={useMarketRate(props.source, props.target)} />;
}

export function RatesStep({
	tasks,
	currencies,
	submitLabel,
	onSubmit,
	onBack,
}: RatesStepProps): ReactElement {
	const { t } = useI18n();
	const { rates } = useApp();
	const { mainCurrency } = useHead().settings;
	const form = useAppForm<Record<Currency, string | null>, Record<Currency, DecimalString>>({
		defaultValues: Object.fromEntries(currencies.map((currency) => [currency, null])),
		parseValues: (_values, reader) =>
			Object.fromEntries(
				currencies.map((currency) => [
					currency,
					reader.readRate(
						currency,
						getEntryRate(rates.getState().table, currency, mainCurrency)
					),
				])
			),
		onSubmit,
	});

	return (
		<StepScreen
			title={t('import.rates.title', { count: currencies.length })}
			onBack={onBack}
			footer={
				<TaskFooter
					tasks={tasks}
					activity="saving"
					label={submitLabel}
					error={form.submitError}
					onPress={form.submit}
				/>
			}
		>
			<Text className="px-5 py-3">
				{t('import.rates.message', { currency: mainCurrency })}
			</Text>
			{currencies.map((currency) => (
				<MarketRateField
					key={currency}
					{...form.getFieldProps(currency)}
					source={currency}
					target={mainCurrency}
				/>
			))}
		</StepScreen>
	);
}
