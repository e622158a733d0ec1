/** The recurring item sheet's fields, and their conversion from and to an item. */
import { getDayOfMonth, type Day } from '@/core/calendar';
import type { LedgerChange } from '@/core/ledger/ledger';
import type { Currency } from '@/core/money';
import type { Frequency, RecurringItem } from '@/core/records/budget';
import type { Head } from '@/core/records/head';
import { hasPassedDueDay, type Schedule } from '@/core/recurring/first-due-day';
import {
	saveRecurringItem,
	setRecurringItemActive,
	type RecurringInput,
} from '@/core/recurring/items';
import { isReservedBill } from '@/core/recurring/reserves';
import { shiftDueDay } from '@/core/recurring/schedule';
import type { Formatter } from '@/i18n/formatter';

export type ItemValues = {
	/** Created when the form opens, so that a repeated save adds once. */
	id: string;
	kind: RecurringItem['kind'];
	name: string;
	amount: string;
	currency: Currency;
	rate: string | null;
	frequency: Frequency;
	/** The due day of a monthly item. Null selects the default in `getSchedule`. */
	dayOfMonth: number | null;
	/** The next due date of any other item. Null selects the default in `getSchedule`. */
	day: Day | null;
	/** Null until the user has answered. */
	includesPassedDueDays: boolean | null;
	categoryId: string | null;
	isPaused: boolean;
};

export type ItemDraft = RecurringInput & Pick<RecurringItem, 'active'>;

export function getNewItemValues(id: string, kind: RecurringItem['kind'], head: Head): ItemValues {
	return {
		id,
		kind,
		name: '',
		amount: '',
		currency: head.settings.mainCurrency,
		rate: null,
		frequency: 'monthly',
		dayOfMonth: null,
		day: null,
		includesPassedDueDays: null,
		categoryId: null,
		isPaused: false,
	};
}

export function getStoredItemValues(item: RecurringItem, formatter: Formatter): ItemValues {
	const { id, kind, name, currency, frequency, dayOfMonth } = item;
	return {
		id,
		kind,
		name,
		currency,
		frequency,
		dayOfMonth,
		amount: formatter.formatAmountInput(item.amount, currency),
		rate: null,
		day: item.nextDueDay,
		includesPassedDueDays: false,
		categoryId: item.categoryId ?? null,
		isPaused: !item.active,
	};
}

/** A reserved bill defaults to one interval after `today`, so that its amount is split into shares. */
function getDefaultDueDay({ kind, frequency }: ItemValues, today: Day): Day {
	if (!isReservedBill({ kind, frequency })) return today;
	return shiftDueDay({ frequency, dayOfMonth: getDayOfMonth(today) }, today, 1);
}

export function getSchedule(values: ItemValues, head: Head): Schedule {
	const { frequency, kind } = values;
	if (frequency !== 'monthly') {
		return { frequency, dueDay: values.day ?? getDefaultDueDay(values, head.currentDay) };
	}
	const defaultDay = kind === 'income' ? head.settings.payDay : getDayOfMonth(head.currentDay);
	return { frequency, dayOfMonth: values.dayOfMonth ?? defaultDay };
}

export function isStartUndecided(values: ItemValues, head: Head): boolean {
	return (
		values.includesPassedDueDays === null && hasPassedDueDay(head, getSchedule(values, head))
	);
}

export function createItemDraft(
	values: ItemValues,
	parsed: Pick<RecurringInput, 'amount' | 'rateToMain'>,
	head: Head
): ItemDraft {
	const { id, kind, name, currency } = values;
	return {
		id,
		kind,
		name,
		currency,
		...parsed,
		categoryId: kind === 'income' ? undefined : (values.categoryId ?? undefined),
		schedule: getSchedule(values, head),
		includesPassedDueDays: values.includesPassedDueDays ?? false,
		active: !values.isPaused,
	};
}

/** Pauses before the edit and resumes after it, so that the edit posts nothing during a pause. */
export function createSaveChange({ active, ...input }: ItemDraft): LedgerChange {
	return (ledger, context) => {
		const wasActive =
			ledger.head.recurringItems.find(({ id }) => id === input.id)?.active ?? true;
		let next = ledger;
		if (wasActive && !active) next = setRecurringItemActive(next, input.id, false, context);
		next = saveRecurringItem(next, input, context);
		if (!wasActive && active) next = setRecurringItemActive(next, input.id, true, context);
		return next;
	};
}
