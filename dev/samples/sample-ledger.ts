/** Seeded sample ledgers, built with the app's own rules. */
import { closePeriod } from '@/core/budget/close';
import { createLedger } from '@/core/budget/onboarding';
import { getCurrentPeriod } from '@/core/budget/periods';
import { runChange } from '@/core/budget/run-change';
import {
	addDays,
	addMonths,
	getMonthOfDay,
	getMonthRange,
	listDays,
	type Day,
	type LocalTime,
	type Month,
} from '@/core/calendar';
import { updateHead, updateMonth, type ChangeContext, type Ledger } from '@/core/ledger/ledger';
import type { Transaction } from '@/core/records/month';
import { getVaultBalance } from '@/core/vault/movements';

import { version } from '../../package.json';
import { createRandom, type Random } from './random';
import { createSampleExpense, MEAN_EXPENSE_AMOUNT } from './sample-expenses';
import { addSampleGoal, addSamplePortfolio, addSampleWallet } from './sample-holdings';

export type SampleOptions = {
	seed: number;
	/** Closed months before the running one. */
	monthCount: number;
	/** Defaults to four a day. */
	expenseCount?: number;
	assetCount: number;
};

export const SAMPLE_PRESETS = {
	fewMonths: { seed: 29, monthCount: 5, assetCount: 3 },
	tenYears: { seed: 7, monthCount: 120, expenseCount: 15_000, assetCount: 20 },
} satisfies Record<string, SampleOptions>;

const DEFAULT_EXPENSES_PER_DAY = 4;
/** Denser samples scale their amounts down to this, so that they stay within budget. */
const MAX_MEAN_DAILY_SPENDING = 6600;

function addExpenses(
	ledger: Ledger,
	now: LocalTime,
	options: SampleOptions,
	random: Random
): Ledger {
	const days = listDays({ firstDay: ledger.head.currentDay, lastDay: now.today });
	const expensesPerDay =
		(options.expenseCount ?? days.length * DEFAULT_EXPENSES_PER_DAY) / days.length;
	const amountScale = Math.min(
		1,
		MAX_MEAN_DAILY_SPENDING / (expensesPerDay * MEAN_EXPENSE_AMOUNT)
	);
	const expensesByMonth: Record<Month, Transaction[]> = {};
	for (const [index, day] of days.entries()) {
		const length =
			Math.round(expensesPerDay * (index + 1)) - Math.round(expensesPerDay * index);
		const latestHour = day === now.today ? Math.max(Number.parseInt(now.time, 10) - 1, 0) : 21;
		const expenses = (expensesByMonth[getMonthOfDay(day)] ??= []);
		expenses.push(
			...Array.from({ length }, () =>
				createSampleExpense(ledger.head, { day, latestHour, amountScale }, random)
			)
		);
	}
	let next = updateHead(ledger, { setupState: 'complete' });
	for (const [month, expenses] of Object.entries(expensesByMonth)) {
		next = updateMonth(next, month, ({ transactions }) => ({
			transactions: [...transactions, ...expenses],
		}));
	}
	return next;
}

function closeEndedPeriod(ledger: Ledger, periodId: string, context: ChangeContext): Ledger {
	const leftover = ledger.head.periods.at(-2)?.totals?.leftover ?? 0;
	const destination = getVaultBalance(ledger.head.vault) + leftover > 0 ? 'vault' : 'none';
	return closePeriod(ledger, { periodId, destination }, context);
}

export function createSampleLedger(now: LocalTime, options: SampleOptions): Ledger {
	const random = createRandom(options.seed);
	const createContext = (today: Day): ChangeContext => ({
		today,
		time: '07:00',
		timestamp: `${today}T07:00:00.000Z`,
		createId: random.createId,
	});
	const { firstDay } = getMonthRange(addMonths(getMonthOfDay(now.today), -options.monthCount));

	let ledger = createLedger(
		{
			mainCurrency: 'EUR',
			payDay: 1,
			appVersion: version,
			income: { name: 'Salary', amount: 300_000, currency: 'EUR' },
			bills: { name: 'Rent', amount: 90_000 },
			savings: 200_000,
		},
		createContext(firstDay)
	);
	ledger = addExpenses(ledger, now, options, random);
	for (let index = 0; index < options.monthCount; index++) {
		const period = getCurrentPeriod(ledger.head);
		const context = createContext(addDays(period.lastDay, 1));
		ledger = closeEndedPeriod(
			runChange(ledger, (current) => current, context),
			period.id,
			context
		);
	}
	const walletDay = ledger.head.currentDay;
	ledger = runChange(
		ledger,
		(current, context) => addSampleWallet(current, walletDay, context),
		createContext(now.today)
	);
	ledger = updateHead(addSampleGoal(ledger), {
		lastOpenedDay: now.today,
		lastCategoryId: undefined,
	});
	return addSamplePortfolio(ledger, options.assetCount, random);
}
