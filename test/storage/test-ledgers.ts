/** Small ledgers built without the budget rules, for tests of storage alone. */
import { getMonthOfDay, listMonths, type Day } from '@/core/calendar';
import { updateMonth, type Ledger } from '@/core/ledger/ledger';
import type { Transaction } from '@/core/records/month';

export const EMPTY_LEDGER: Ledger = {
	head: {
		settings: {
			mainCurrency: 'EUR',
			payDay: 1,
			firstInstallVersion: '1.0.0',
			installDate: '2027-06-01',
		},
		currentDay: '2027-06-01',
		lastOpenedDay: '2027-06-01',
		setupState: 'unfunded',
		absences: [],
		recentCurrencies: [],
		categories: [],
		recurringItems: [],
		unratedPostings: [],
		periods: [{ id: '2027-06', firstDay: '2027-06-01', lastDay: '2027-06-30', state: 'open' }],
		wallets: [],
		vault: { currency: 'EUR', movements: [] },
		portfolio: { assets: [], excludedFromNetWorth: [], excludedFromRunway: [] },
		monthSummaries: {},
	},
	months: {},
};

export function addExpense(ledger: Ledger, id: string, day: Day = '2027-06-01', note = '') {
	const expense: Transaction = {
		id,
		day,
		createdAt: `${day}T12:00:00.000Z`,
		kind: 'expense',
		amount: 320,
		currency: 'EUR',
		rateToMain: '1',
		amountMain: 320,
		note,
	};
	return updateMonth(ledger, getMonthOfDay(day), ({ transactions }) => ({
		transactions: [...transactions, expense],
	}));
}

export const ONE_MONTH_LEDGER = addExpense(EMPTY_LEDGER, 'june-1');

/** `ONE_MONTH_LEDGER` with June changed and May added. */
export const TWO_MONTH_LEDGER = addExpense(
	addExpense(ONE_MONTH_LEDGER, 'june-2'),
	'may-1',
	'2027-05-01'
);

/** Shares no record with the ledgers above. */
export const RESTORED_LEDGER = addExpense(
	addExpense(EMPTY_LEDGER, 'restored-1'),
	'restored-2',
	'2027-01-01'
);

export function createTenYearLedger() {
	return listMonths({ firstDay: '2017-07-01', lastDay: '2027-06-01' }).reduce(
		(ledger, month) => addExpense(ledger, month, `${month}-01`),
		EMPTY_LEDGER
	);
}

export function listTransactionIds({ months }: Ledger) {
	return Object.values(months).flatMap(({ transactions }) => transactions.map(({ id }) => id));
}
