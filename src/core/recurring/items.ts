/** Changes to recurring items. They affect only dates after today, except during set-up. */
import { assertDayOpen, getCurrentPeriod } from '../budget/periods';
import { addDays, getLaterDay, type Day } from '../calendar';
import { addRecentCurrency, convertEntry } from '../conversion';
import { validateDayOfMonth, validateEntryDay } from '../input/dates';
import { getById, removeById, upsertById } from '../ledger/collections';
import { updateHead, type ChangeContext, type Ledger } from '../ledger/ledger';
import type { RecurringItem } from '../records/budget';
import type { Head } from '../records/head';
import { validateName } from '../text';
import {
	getCadence,
	getFirstDueDay,
	getRescheduledDueDay,
	hasPassedDueDay,
	type Schedule,
} from './first-due-day';
import { markHistoryOnlyPostings, postDueItems, revertPostings } from './postings';
import { isReservedBill, releaseReserve } from './reserves';
import { rewindReserves } from './rewind-reserves';
import { getDueDayFrom, type Cadence } from './schedule';

export type RecurringInput = Pick<
	RecurringItem,
	'id' | 'kind' | 'name' | 'amount' | 'currency' | 'rateToMain' | 'categoryId' | 'isCombined'
> & {
	schedule: Schedule;
	/** For a new item: whether due dates that have passed in the running period count. */
	includesPassedDueDays: boolean;
};

function getFirstEditableDay(head: Head): Day {
	return head.setupState === 'complete'
		? addDays(head.currentDay, 1)
		: getCurrentPeriod(head).firstDay;
}

/** Postings are editable during set-up, and lie ahead after the date has moved back. */
function revertEditablePostings(ledger: Ledger, itemId: string): Ledger {
	const { head } = ledger;
	assertDayOpen(head, head.currentDay);
	const item = head.recurringItems.find(({ id }) => id === itemId);
	return item
		? revertPostings(rewindReserves(ledger, item), itemId, getFirstEditableDay(head))
		: ledger;
}

function isScheduleUnchanged(item: RecurringItem, schedule: Schedule): boolean {
	if (item.frequency !== schedule.frequency) return false;
	return schedule.frequency === 'monthly'
		? item.dayOfMonth === schedule.dayOfMonth
		: item.nextDueDay === schedule.dueDay;
}

function scheduleItem(
	head: Head,
	input: RecurringInput,
	existing: RecurringItem | undefined
): Cadence & { nextDueDay: Day } {
	const { schedule } = input;
	if (schedule.frequency === 'monthly') validateDayOfMonth(schedule.dayOfMonth);
	else validateEntryDay(schedule.dueDay, head.currentDay);

	const cadence = getCadence(schedule);
	if (existing && head.setupState === 'complete') {
		return { ...cadence, nextDueDay: getRescheduledDueDay(head, existing, schedule) };
	}
	const countsThisPeriod = existing
		? existing.nextDueDay <= getCurrentPeriod(head).lastDay
		: input.includesPassedDueDays;
	const includesPassedDueDays = countsThisPeriod && hasPassedDueDay(head, schedule);
	return { ...cadence, nextDueDay: getFirstDueDay(head, schedule, includesPassedDueDays) };
}

function storeItem(ledger: Ledger, item: RecurringItem, context: ChangeContext): Ledger {
	const { head } = ledger;
	let next = updateHead(ledger, {
		recurringItems: upsertById(head.recurringItems, item),
		recentCurrencies: addRecentCurrency(head, item.currency),
	});
	if (!item.active || !isReservedBill(item))
		next = releaseReserve(next, item.id, head.currentDay);
	return postDueItems(next, head.currentDay, context);
}

/** Adds the item, or edits the one with the same id. A foreign item may have no rate yet. */
export function saveRecurringItem(
	ledger: Ledger,
	input: RecurringInput,
	context: ChangeContext
): Ledger {
	const { id, kind, amount, currency, categoryId } = input;
	const stored = ledger.head.recurringItems.find((item) => item.id === id);
	const { frequency } = input.schedule;
	const reverted = rewindReserves(revertEditablePostings(ledger, id), { kind, frequency });
	const { head } = reverted;
	const existing = head.recurringItems.find((item) => item.id === id);
	const keepsSchedule = stored && existing && isScheduleUnchanged(stored, input.schedule);
	const { mainCurrency } = head.settings;
	const hasRate = currency === mainCurrency || input.rateToMain !== undefined;
	const otherNames = removeById(head.recurringItems, id).map((item) => item.name);
	const name = validateName(input.name, otherNames);
	const isRenamed = existing && existing.name !== name;

	const item: RecurringItem = {
		active: true,
		...existing,
		...(keepsSchedule ? existing : scheduleItem(head, input, existing)),
		id,
		kind,
		amount,
		currency,
		categoryId,
		name,
		isCombined: isRenamed ? undefined : (existing ?? input).isCombined,
		rateToMain: hasRate ? convertEntry(input, input.rateToMain, mainCurrency).rate : undefined,
	};
	const next = storeItem(reverted, item, context);
	return !existing && head.setupState === 'complete' ? markHistoryOnlyPostings(next, id) : next;
}

/** Due dates that pass during a pause are skipped. */
export function setRecurringItemActive(
	ledger: Ledger,
	itemId: string,
	active: boolean,
	context: ChangeContext
): Ledger {
	const reverted = revertEditablePostings(ledger, itemId);
	const item = getById(reverted.head.recurringItems, itemId);
	const fromDay = getLaterDay(item.nextDueDay, getFirstEditableDay(reverted.head));
	const nextDueDay =
		item.nextDueDay === fromDay ? fromDay : getDueDayFrom(item, item.nextDueDay, fromDay);
	return storeItem(reverted, { ...item, active, nextDueDay }, context);
}

/** Past postings stay, and the item's reserve returns to the running period. */
export function deleteRecurringItem(ledger: Ledger, itemId: string): Ledger {
	const next = releaseReserve(
		revertEditablePostings(ledger, itemId),
		itemId,
		ledger.head.currentDay
	);
	return updateHead(next, { recurringItems: removeById(next.head.recurringItems, itemId) });
}
