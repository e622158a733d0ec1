import { useState } from 'react';

import type { SuggestedRate } from '@/components/forms/rate-field';
import { createLedger, type OnboardingInput } from '@/core/budget/onboarding';
import { createPeriodContaining } from '@/core/budget/periods';
import { getCurrentBalance } from '@/core/budget/stated-balance';
import { getTodayFigures, type TodayFigures } from '@/core/budget/today';
import type { Day } from '@/core/calendar';
import type { Currency } from '@/core/money';
import type { Period } from '@/core/records/budget';
import type { FieldReader } from '@/hooks/field-reader';
import { useApp } from '@/hooks/use-app';
import { useAppForm, type AppForm } from '@/hooks/use-app-form';
import { useMarketRate } from '@/hooks/use-market-rate';
import { useI18n } from '@/i18n/use-i18n';
import { createChangeContext } from '@/store/ledger/ledger-store';

export const PAY_FREQUENCIES = ['monthly', 'fortnightly', 'weekly'] as const;

const STEPS = ['income', 'bills', 'savings', 'balance', 'result'] as const;

type Step = (typeof STEPS)[number];

type Values = {
	hasIncome: boolean;
	income: string;
	rate: string | null;
	frequency: (typeof PAY_FREQUENCIES)[number];
	payDay: number;
	nextPayDay: Day;
	bills: string;
	savings: string;
	/** Null until the user overwrites the prefilled share. */
	balance: string | null;
};

export type Onboarding = {
	form: AppForm<Values>;
	today: Day;
	period: Period;
	steps: Step[];
	step: Step;
	setStep: (step: Step) => void;
	incomeCurrency: Currency;
	setIncomeCurrency: (currency: Currency) => void;
	marketRate: SuggestedRate | undefined;
	prefilledBalance: string;
	figures: TodayFigures | undefined;
};

function getPayDay({ hasIncome, frequency, payDay }: Values): number {
	return hasIncome && frequency === 'monthly' ? payDay : 1;
}

/** One form across all steps. Each step validates the answers so far; only the last one saves. */
export function useOnboarding(mainCurrency: Currency): Onboarding {
	const { services, ledger } = useApp();
	const { t, formatAmountInput } = useI18n();
	const { today } = createChangeContext(services);
	const [step, setStep] = useState<Step>('income');
	const [incomeCurrency, setIncomeCurrency] = useState(mainCurrency);
	const [prefilledBalance, setPrefilledBalance] = useState('');
	const [figures, setFigures] = useState<TodayFigures>();
	const marketRate = useMarketRate(incomeCurrency, mainCurrency);

	function readIncome(values: Values, reader: FieldReader<Values>): OnboardingInput['income'] {
		const { frequency } = values;
		return {
			name: t('onboarding.salary'),
			amount: reader.readAmount('income', incomeCurrency),
			currency: incomeCurrency,
			rateToMain:
				incomeCurrency === mainCurrency
					? undefined
					: reader.readRate('rate', marketRate?.rate),
			schedule:
				frequency === 'monthly' ? undefined : { frequency, dueDay: values.nextPayDay },
		};
	}

	function parseValues(values: Values, reader: FieldReader<Values>): OnboardingInput {
		const isAnswered = (candidate: Step): boolean =>
			steps.slice(0, steps.indexOf(step) + 1).includes(candidate);
		const hasBalance =
			isAnswered('balance') &&
			values.balance !== null &&
			(values.hasIncome || values.balance.trim() !== '');
		return {
			mainCurrency,
			appVersion: services.appVersion,
			payDay: getPayDay(values),
			income: values.hasIncome ? readIncome(values, reader) : undefined,
			bills: {
				name: t('common.bills'),
				amount:
					(isAnswered('bills') && reader.readOptionalAmount('bills', mainCurrency)) || 0,
			},
			savings: isAnswered('savings')
				? reader.readOptionalAmount('savings', mainCurrency)
				: undefined,
			balance: hasBalance
				? reader.readAmount('balance', mainCurrency, { isBalance: true })
				: undefined,
		};
	}

	async function completeStep(input: OnboardingInput): Promise<void> {
		const nextStep = steps[steps.indexOf(step) + 1];
		if (!nextStep) return ledger.setUpLedger(input);
		const preview = createLedger(input, createChangeContext(services));
		if (nextStep === 'balance')
			setPrefilledBalance(
				input.income ? formatAmountInput(getCurrentBalance(preview), mainCurrency) : ''
			);
		setFigures(getTodayFigures(preview));
		setStep(nextStep);
	}

	const form = useAppForm<Values, OnboardingInput>({
		defaultValues: {
			hasIncome: true,
			income: '',
			rate: null,
			frequency: 'monthly',
			payDay: 1,
			nextPayDay: today,
			bills: '',
			savings: '',
			balance: null,
		},
		parseValues,
		onSubmit: completeStep,
	});
	const period = createPeriodContaining(today, getPayDay(form.values));
	const asksForBalance = today > period.firstDay || !form.values.hasIncome;
	const steps: Step[] = STEPS.filter((candidate) => candidate !== 'balance' || asksForBalance);

	return {
		form,
		today,
		period,
		steps,
		step,
		setStep,
		incomeCurrency,
		setIncomeCurrency,
		marketRate,
		prefilledBalance,
		figures,
	};
}
