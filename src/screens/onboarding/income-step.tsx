import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { AmountField } from '@/components/forms/amount-field';
import { DateRow } from '@/components/forms/date-row';
import { DayOfMonthRow } from '@/components/forms/day-of-month-row';
import { RateField } from '@/components/forms/rate-field';
import { SelectRow } from '@/components/forms/select-row';
import { Button } from '@/components/ui/button';
import { Footnote } from '@/components/ui/footnote';
import type { Currency } from '@/core/money';
import { useI18n } from '@/i18n/use-i18n';

import { PAY_FREQUENCIES, type Onboarding } from './use-onboarding';

type IncomeStepProps = { onboarding: Onboarding; mainCurrency: Currency; onContinue: () => void };

export function IncomeStep({
	onboarding,
	mainCurrency,
	onContinue,
}: IncomeStepProps): ReactElement {
	const { t } = useI18n();
	const { form, today, incomeCurrency } = onboarding;
	const isMonthly = form.values.frequency === 'monthly';

	function changeCurrency(currency: Currency): void {
		onboarding.setIncomeCurrency(currency);
		form.setValue('rate', null);
	}

	function skipIncome(): void {
		form.setValue('hasIncome', false);
		form.submit();
	}

	return (
		<>
			<AmountField
				{...form.getFieldProps('income')}
				autoFocus
				testID="setup-income"
				label={t('onboarding.income.label')}
				currency={incomeCurrency}
				currencyPicker={{ usedCurrencies: [mainCurrency], onChange: changeCurrency }}
				onSubmitEditing={onContinue}
			/>
			{incomeCurrency !== mainCurrency && (
				<RateField
					{...form.getFieldProps('rate')}
					source={incomeCurrency}
					target={mainCurrency}
					suggestedRate={onboarding.marketRate}
				/>
			)}
			<SelectRow
				{...form.getFieldProps('frequency')}
				icon={Repeat}
				label={t('common.frequency')}
				options={PAY_FREQUENCIES.map((value) => ({
					value,
					label: t(`common.frequencies.${value}`),
				}))}
			/>
			{isMonthly ? (
				<DayOfMonthRow {...form.getFieldProps('payDay')} label={t('common.payDay')} />
			) : (
				<DateRow
					{...form.getFieldProps('nextPayDay')}
					label={t('onboarding.income.nextPayDay')}
					today={today}
					minDay={today}
				/>
			)}
			<Footnote>
				{t(isMonthly ? 'onboarding.income.monthlyHint' : 'onboarding.income.weeklyHint')}
			</Footnote>
			<Button
				variant="plain"
				label={t('onboarding.income.none')}
				onPress={skipIncome}
				className="self-start"
			/>
		</>
	);
}
