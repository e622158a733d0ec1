import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AmountField } from '@/components/forms/amount-field';
import { FormFooter } from '@/components/forms/form-footer';
import { closeScreen } from '@/components/ui/close-screen';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useHardwareBack } from '@/components/ui/use-hardware-back';
import type { Currency } from '@/core/money';
import { useI18n } from '@/i18n/use-i18n';

import { IncomeStep } from './income-step';
import { ResultStep } from './result-step';
import { useOnboarding } from './use-onboarding';

export function OnboardingScreen({ mainCurrency }: { mainCurrency: Currency }): ReactElement {
	const { t, formatDay } = useI18n();
	const onboarding = useOnboarding(mainCurrency);
	const { form, step, steps, prefilledBalance } = onboarding;
	const stepIndex = steps.indexOf(step);

	function goBack(): void {
		const previousStep = steps[stepIndex - 1];
		if (previousStep) onboarding.setStep(previousStep);
		else closeScreen();
	}
	useHardwareBack(goBack);

	function goForward(): void {
		if (step === 'income') form.setValue('hasIncome', true);
		form.submit();
	}

	function getForwardLabel(): string {
		if (step === 'result') return t('onboarding.result.finish');
		const isSkipped = (step === 'bills' || step === 'savings') && form.values[step] === '';
		return t(isSkipped ? 'onboarding.skip' : 'common.continue');
	}

	return (
		<Screen
			title={t(`onboarding.${step}.title`)}
			onBack={goBack}
			footer={
				<FormFooter
					testID="setup-next"
					label={getForwardLabel()}
					error={form.submitError}
					onPress={goForward}
				/>
			}
		>
			<View className="gap-5 px-5 pb-2 pt-1">
				<ProgressBar
					label={t('onboarding.progress', { step: stepIndex + 1, total: steps.length })}
					ratio={(stepIndex + 1) / steps.length}
				/>
				{step !== 'result' && (
					<Text>
						{t(`onboarding.${step}.description`, {
							date: formatDay(onboarding.period.lastDay, 'short'),
						})}
					</Text>
				)}
			</View>
			{step === 'income' && (
				<IncomeStep
					onboarding={onboarding}
					mainCurrency={mainCurrency}
					onContinue={goForward}
				/>
			)}
			{step !== 'income' && step !== 'result' && (
				<AmountField
					key={step}
					{...form.getFieldProps(step)}
					value={form.values[step] ?? prefilledBalance}
					autoFocus
					testID={`setup-${step}`}
					label={t(`onboarding.${step}.label`)}
					hint={
						step === 'balance' && prefilledBalance
							? t('onboarding.balance.hint')
							: undefined
					}
					currency={mainCurrency}
					onSubmitEditing={goForward}
				/>
			)}
			{step === 'result' && (
				<ResultStep figures={onboarding.figures} currency={mainCurrency} />
			)}
		</Screen>
	);
}
