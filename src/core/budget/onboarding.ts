/** Builds the first ledger: income 3000.00 and bills 900.00 on 1 June give a fund of 70.00. */
import { validateDayOfMonth } from '../input/dates';
import { updateHead, type ChangeContext, type Ledger } from '../ledger/ledger';
import type { Currency, DecimalString, Minor, Money } from '../money';
import { CATEGORY_PRESETS, type CategoryPreset } from '../records/budget';
import type { Schedule } from '../recurring/first-due-day';
import { saveRecurringItem } from '../recurring/items';
import { saveVaultMovement } from '../vault/movements';
import { createPeriodContaining, getCurrentPeriod, getPeriodStartDay } from './periods';
import { runChange } from './run-change';
import { correctBalance, saveAdjustment } from './stated-balance';

export type OnboardingInput = {
	mainCurrency: Currency;
	payDay: number;
	appVersion: string;
	/** `schedule` defaults to monthly on the pay day. */
	income?: Money & { name: string; rateToMain?: DecimalString; schedule?: Schedule };
	bills?: { name: string; amount: Minor };
	savings?: Minor;
	/** What is left until pay day. Defaults to the remaining days' share of income less bills. */
	balance?: Minor;
};

const PRESET_ICONS: Record<CategoryPreset, string> = {
	groceries: 'shopping-basket',
	transport: 'bus-front',
	coffee: 'coffee',
	eatingOut: 'utensils',
	shopping: 'shopping-bag',
	leisure: 'ticket',
	health: 'heart-pulse',
	other: 'shapes',
};

function createEmptyLedger(input: OnboardingInput, { today, createId }: ChangeContext): Ledger {
	const { mainCurrency, payDay, appVersion } = input;
	return {
		months: {},
		head: {
			settings: { mainCurrency, payDay, firstInstallVersion: appVersion, installDate: today },
			currentDay: today,
			lastOpenedDay: today,
			setupState: 'unfunded',
			absences: [],
			recentCurrencies: [],
			categories: CATEGORY_PRESETS.map((preset) => ({
				id: createId(),
				preset,
				icon: PRESET_ICONS[preset],
				archived: false,
			})),
			recurringItems: [],
			unratedPostings: [],
			periods: [createPeriodContaining(today, payDay)],
			wallets: [],
			vault: { currency: mainCurrency, movements: [] },
			portfolio: { assets: [], excludedFromNetWorth: [], excludedFromRunway: [] },
			monthSummaries: {},
		},
	};
}

/** Set-up fills in the adjustment's amount and keeps it in step with income and bills. */
function addPrefilledBalance(ledger: Ledger, context: ChangeContext): Ledger {
	const record = { id: context.createId(), day: context.today, createdAt: context.timestamp };
	const next = saveAdjustment(ledger, { ...record, reason: 'startingBalance', amountMain: 0 });
	return updateHead(next, { statedBalance: record });
}

function addAnswers(ledger: Ledger, input: OnboardingInput, context: ChangeContext): Ledger {
	const { income, bills, savings, payDay, mainCurrency } = input;
	let next = ledger;
	if (income) {
		const schedule = income.schedule ?? { frequency: 'monthly', dayOfMonth: payDay };
		next = saveRecurringItem(
			next,
			{
				...income,
				id: context.createId(),
				kind: 'income',
				schedule,
				includesPassedDueDays: true,
			},
			context
		);
	}
	if (bills?.amount) {
		const schedule: Schedule = { frequency: 'monthly', dayOfMonth: getPeriodStartDay(payDay) };
		next = saveRecurringItem(
			next,
			{
				...bills,
				id: context.createId(),
				kind: 'expense',
				isCombined: true,
				currency: mainCurrency,
				schedule,
				includesPassedDueDays: true,
			},
			context
		);
	}
	if (savings) {
		next = saveVaultMovement(
			next,
			{ id: context.createId(), type: 'opening', amount: savings, note: '' },
			context
		);
	}
	return context.today > getCurrentPeriod(next.head).firstDay
		? addPrefilledBalance(next, context)
		: next;
}

export function createLedger(input: OnboardingInput, context: ChangeContext): Ledger {
	validateDayOfMonth(input.payDay);
	const ledger = runChange(
		createEmptyLedger(input, context),
		(empty) => addAnswers(empty, input, context),
		context
	);
	const { balance } = input;
	if (balance === undefined) return ledger;
	return runChange(ledger, (current) => correctBalance(current, balance, context), context);
}
