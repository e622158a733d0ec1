/** Random user actions. Each applies itself to the app's ledger and to the cash model. */
import fc from 'fast-check';

import { closePeriod } from '@/core/budget/close';
import { changePayDay } from '@/core/budget/pay-day';
import { getCurrentPeriod, isDayClosed, listPeriodsToClose } from '@/core/budget/periods';
import { correctBalance } from '@/core/budget/stated-balance';
import { deleteRecurringItem, setRecurringItemActive } from '@/core/recurring/items';
import { deleteTransaction } from '@/core/transactions/replace';
import { getVaultBalance, saveVaultMovement } from '@/core/vault/movements';

import { dayOfMonthArbitrary } from '../calendar-arbitraries';
import { shiftDay } from './cash-model';

const amount = fc.integer({ min: 1, max: 2000_00 });
const index = fc.nat(20);

function defineCommand(name, fields, runCommand) {
	return fc.record(fields).map((values) => ({
		run: (scenario, model) => runCommand(scenario, model, values),
		toString: () => `${name}(${JSON.stringify(values)})`,
	}));
}

export function advanceBoth(scenario, model, lastDay) {
	for (let day = shiftDay(scenario.today, 1); day <= lastDay; day = shiftDay(day, 1))
		model.balance += model.getAmountDueOn(day);
	scenario.openOn(lastDay);
}

function saveEntry(scenario, model, { amount, kind, daysAgo, spread }) {
	const day = shiftDay(scenario.today, -daysAgo);
	if (isDayClosed(scenario.head, day)) return;
	const { id } = scenario.saveEntry(amount, { kind, day, spread });
	const sign = kind === 'expense' ? -1 : 1;
	const effect = day < model.statedDay ? 0 : sign * amount;
	model.balance += effect;
	model.entries.push({ id, day, effect });
}

function deleteEntry(scenario, model, { index }) {
	const entry = model.entries[index % model.entries.length];
	if (!entry || isDayClosed(scenario.head, entry.day)) return;
	scenario.applyChange((ledger) => deleteTransaction(ledger, entry));
	model.balance -= entry.effect;
	entry.effect = 0;
}

function addItem(scenario, model, { amount, kind, frequency, dayOfMonth, daysAhead }) {
	const name = scenario.createId();
	const schedule =
		frequency === 'monthly'
			? { frequency, dayOfMonth }
			: { frequency, dueDay: shiftDay(scenario.today, daysAhead) };
	scenario.saveItem(name, { amount, kind, schedule, includesPassedDueDays: false });
	const dueBefore = model.getAmountDueOn(scenario.today);
	model.items.set(name, { schedule, active: true, amount: kind === 'income' ? amount : -amount });
	model.balance += model.getAmountDueOn(scenario.today) - dueBefore;
}

function changeItem(scenario, model, { index, action, amount }) {
	const name = [...model.items.keys()][index % model.items.size];
	if (!name) return;
	const item = model.items.get(name);
	const { id } = scenario.getItem(name);
	if (action === 'edit') {
		scenario.saveItem(name, { amount });
		item.amount = Math.sign(item.amount) * amount;
	} else if (action === 'toggle') {
		item.active = !item.active;
		scenario.applyChange((ledger, context) =>
			setRecurringItemActive(ledger, id, item.active, context)
		);
	} else {
		scenario.applyChange((ledger) => deleteRecurringItem(ledger, id));
		model.items.delete(name);
	}
}

function moveVaultMoney(scenario, model, { type, amount }) {
	if (type === 'withdraw' && amount > getVaultBalance(scenario.head.vault)) return;
	scenario.applyChange((ledger, context) =>
		saveVaultMovement(ledger, { id: context.createId(), type, amount, note: '' }, context)
	);
	model.balance += { opening: amount, deposit: 0, withdraw: -amount }[type];
}

function closeOldestPeriod(scenario, _model, { destination }) {
	const [period] = listPeriodsToClose(scenario.head);
	if (
		!period ||
		(destination === 'vault' &&
			getVaultBalance(scenario.head.vault) + period.totals!.leftover < 0)
	)
		return;
	scenario.applyChange((ledger, context) =>
		closePeriod(ledger, { periodId: period.id, destination }, context)
	);
}

function stateBalance(scenario, model, { amount }) {
	if (listPeriodsToClose(scenario.head).length > 0) return;
	scenario.applyChange((ledger, context) => correctBalance(ledger, amount, context));
	// The stated amount already counts what is still due in the period.
	model.balance = amount + getVaultBalance(scenario.head.vault);
	for (
		let day = getCurrentPeriod(scenario.head).lastDay;
		day > scenario.today;
		day = shiftDay(day, -1)
	)
		model.balance -= model.getAmountDueOn(day);
	model.statedDay = scenario.today;
	for (const entry of model.entries) entry.effect = 0;
}

function movePayDay(scenario, model, { payDay }) {
	// A salary would move with the pay day; the period tests cover that.
	const hasSalary = [...model.items.values()].some(
		(item) => item.amount > 0 && item.schedule.dayOfMonth === scenario.head.settings.payDay
	);
	if (!hasSalary) scenario.applyChange((ledger) => changePayDay(ledger, payDay));
}

const entryFields = { amount, kind: fc.constantFrom('expense', 'income'), daysAgo: fc.nat(40) };
const itemFields = {
	amount,
	kind: fc.constantFrom('expense', 'income'),
	dayOfMonth: dayOfMonthArbitrary,
};

export const EVERYDAY_COMMANDS = [
	defineCommand(
		'advance',
		{ dayCount: fc.integer({ min: 1, max: 12 }) },
		(scenario, model, { dayCount }) =>
			advanceBoth(scenario, model, shiftDay(scenario.today, dayCount))
	),
	defineCommand(
		'advanceWithAbsence',
		{ dayCount: fc.integer({ min: 15, max: 100 }) },
		(scenario, model, { dayCount }) =>
			advanceBoth(scenario, model, shiftDay(scenario.today, dayCount))
	),
	defineCommand(
		'saveEntry',
		{ ...entryFields, kind: fc.constantFrom('expense', 'income', 'refund') },
		saveEntry
	),
	defineCommand('deleteEntry', { index }, deleteEntry),
	defineCommand(
		'addItem',
		{
			...itemFields,
			frequency: fc.constantFrom('weekly', 'fortnightly', 'monthly'),
			daysAhead: fc.nat(20),
		},
		addItem
	),
	defineCommand(
		'changeItem',
		{ index, amount, action: fc.constantFrom('edit', 'toggle', 'delete') },
		changeItem
	),
	defineCommand(
		'moveVaultMoney',
		{ amount, type: fc.constantFrom('opening', 'deposit', 'withdraw') },
		moveVaultMoney
	),
	defineCommand('close', { destination: fc.constantFrom('vault', 'carry') }, closeOldestPeriod),
	defineCommand('movePayDay', { payDay: dayOfMonthArbitrary }, movePayDay),
];

export const CORRECTION_COMMAND = defineCommand('stateBalance', { amount }, stateBalance);

export const MULTI_PERIOD_COMMANDS = [
	defineCommand(
		'addItem',
		{
			...itemFields,
			frequency: fc.constantFrom('quarterly', 'yearly'),
			daysAhead: fc.nat(400),
		},
		addItem
	),
	defineCommand(
		'saveEntry',
		{
			...entryFields,
			spread: fc.record({
				periodCount: fc.integer({ min: 2, max: 24 }),
				startsNextPeriod: fc.boolean(),
			}),
		},
		saveEntry
	),
];
