/** Drives a ledger through days and changes as the store does, without I/O. */
import { recordAppOpened } from '@/core/budget/not-logged';
import { createLedger, type OnboardingInput } from '@/core/budget/onboarding';
import { runChange } from '@/core/budget/run-change';
import { getTodayFigures } from '@/core/budget/today';
import type { Day } from '@/core/calendar';
import type { Ledger, LedgerChange } from '@/core/ledger/ledger';
import { getItemSchedule } from '@/core/recurring/first-due-day';
import { saveRecurringItem, type RecurringInput } from '@/core/recurring/items';
import { saveTransaction, type TransactionInput } from '@/core/transactions/save';

/** Income 3000.00 and bills 900.00, which give 70.00 a day in June. */
export const BASE_ONBOARDING: OnboardingInput = {
	mainCurrency: 'EUR',
	payDay: 1,
	appVersion: '1.0.0',
	income: { name: 'Salary', amount: 3000_00, currency: 'EUR' },
	bills: { name: 'Bills', amount: 900_00 },
};

export class Scenario {
	ledger: Ledger;
	today: Day;
	private sequence = 0;

	constructor(onboarding: Partial<OnboardingInput> = {}, today: Day = '2027-06-01') {
		this.today = today;
		this.ledger = createLedger({ ...BASE_ONBOARDING, ...onboarding }, this.createContext());
	}

	get head() {
		return this.ledger.head;
	}

	get figures() {
		return getTodayFigures(this.ledger)!;
	}

	get transactions() {
		return Object.values(this.ledger.months).flatMap((month) => month.transactions);
	}

	createId = () => `id-${++this.sequence}`;

	/** Each context has a later timestamp than the one before. */
	createContext() {
		const timestamp = new Date(
			Date.parse(`${this.today}T10:00:00Z`) + ++this.sequence
		).toISOString();
		return { today: this.today, time: '12:00', timestamp, createId: this.createId };
	}

	applyChange(change: LedgerChange) {
		this.ledger = runChange(this.ledger, change, this.createContext());
		return this;
	}

	openOn(day: Day) {
		this.today = day;
		return this.applyChange(recordAppOpened);
	}

	/** Saves an expense dated today unless `fields` says otherwise, and returns it as stored. */
	saveEntry(amount: number, fields: Partial<TransactionInput> = {}) {
		const { mainCurrency } = this.head.settings;
		const input: TransactionInput = {
			id: this.createId(),
			kind: 'expense',
			currency: mainCurrency,
			day: this.today,
			note: '',
			...fields,
			amount,
		};
		this.applyChange((ledger, context) => saveTransaction(ledger, input, context));
		return this.transactions.find(({ id }) => id === input.id)!;
	}

	getItem(name: string) {
		return this.head.recurringItems.find((item) => item.name === name)!;
	}

	/** Adds a monthly bill that counts in this period, or edits the item of that name. */
	saveItem(name: string, fields: Partial<RecurringInput>) {
		const existing = this.getItem(name);
		const input: RecurringInput = {
			...(existing ?? {
				id: this.createId(),
				kind: 'expense',
				amount: 100_00,
				currency: this.head.settings.mainCurrency,
			}),
			name,
			schedule: existing
				? getItemSchedule(existing)
				: { frequency: 'monthly', dayOfMonth: 1 },
			includesPassedDueDays: true,
			...fields,
		};
		return this.applyChange((ledger, context) => saveRecurringItem(ledger, input, context));
	}

	listPostings(name: string) {
		return this.transactions.filter(({ recurringId, note }) => recurringId && note === name);
	}
}
