/** Random changes of every type, including those that the rules refuse. */
import fc from 'fast-check';

import { closePeriod } from '@/core/budget/close';
import { changePayDay } from '@/core/budget/pay-day';
import { getWritableDay, listPeriodsToClose } from '@/core/budget/periods';
import { correctBalance } from '@/core/budget/stated-balance';
import { addDays } from '@/core/calendar';
import { listRecords, type LedgerChange } from '@/core/ledger/ledger';
import { changeMainCurrency } from '@/core/main-currency/change-main-currency';
import { recordSnapshots } from '@/core/portfolio/record-snapshots';
import { FREQUENCIES } from '@/core/records/budget';
import {
	deleteRecurringItem,
	saveRecurringItem,
	setRecurringItemActive,
} from '@/core/recurring/items';
import { applyRecurringRates } from '@/core/recurring/postings';
import { deleteTransaction } from '@/core/transactions/replace';
import { saveTransaction } from '@/core/transactions/save';
import { saveVaultMovement } from '@/core/vault/movements';
import { saveWalletMovement } from '@/core/wallets/movements';

import { dayOfMonthArbitrary } from './calendar-arbitraries';
import { WALLET_ID } from './holdings';

const amount = fc.oneof(fc.integer({ min: 1, max: 2000_00 }), fc.integer({ min: 1, max: 1e9 }));
const currency = fc.constantFrom('EUR', 'BRL', 'JPY');
const rate = fc.constantFrom('0.0062', '0.925', '162');
const itemId = fc.constantFrom('first', 'second', 'third');
const index = fc.nat(20);

function defineChange(name, fields, applyValues) {
	return fc.record(fields).map((values) => ({
		change: ((ledger, context) => applyValues(ledger, values, context)) as LedgerChange,
		toString: () => `${name}(${JSON.stringify(values)})`,
	}));
}

function pickRecentTransaction(ledger, index) {
	const { currentDay } = ledger.head;
	const range = { firstDay: addDays(currentDay, -45), lastDay: currentDay };
	const transactions = listRecords(ledger, 'transactions', range);
	return transactions[index % transactions.length];
}

const entryFields = {
	amount,
	currency,
	rateToMain: rate,
	kind: fc.constantFrom('expense', 'income', 'refund'),
	dayOffset: fc.integer({ min: -40, max: 10 }),
	options: fc.constantFrom(
		{},
		{ walletId: WALLET_ID },
		{ spread: { periodCount: 3, startsNextPeriod: true } }
	),
};

function saveEntry(ledger, { dayOffset, options, index, ...fields }, context) {
	const existing = index === undefined ? undefined : pickRecentTransaction(ledger, index);
	const key = { id: existing?.id ?? context.createId(), previousDay: existing?.day };
	const day = addDays(ledger.head.currentDay, dayOffset);
	return saveTransaction(ledger, { ...fields, ...options, ...key, day, note: '' }, context);
}

function saveItem(ledger, values, context) {
	const { frequency, dayOfMonth, dayOffset, ...fields } = values;
	const schedule = { frequency, dayOfMonth, dueDay: addDays(context.today, dayOffset) };
	return saveRecurringItem(ledger, { ...fields, name: fields.id, schedule }, context);
}

export const changeArbitrary = fc.oneof(
	defineChange('addEntry', entryFields, saveEntry),
	defineChange('editEntry', { ...entryFields, index }, saveEntry),
	defineChange('deleteEntry', { index }, (ledger, { index }) => {
		const transaction = pickRecentTransaction(ledger, index);
		return transaction ? deleteTransaction(ledger, transaction) : ledger;
	}),
	defineChange(
		'saveItem',
		{
			id: itemId,
			amount,
			currency,
			rateToMain: fc.option(rate, { nil: undefined }),
			kind: fc.constantFrom('expense', 'income'),
			frequency: fc.constantFrom(...FREQUENCIES),
			dayOfMonth: dayOfMonthArbitrary,
			dayOffset: fc.integer({ min: -40, max: 200 }),
			includesPassedDueDays: fc.boolean(),
		},
		saveItem
	),
	defineChange('toggleItem', { itemId, active: fc.boolean() }, (ledger, values, context) =>
		setRecurringItemActive(ledger, values.itemId, values.active, context)
	),
	defineChange('deleteItem', { itemId }, (ledger, { itemId }) =>
		deleteRecurringItem(ledger, itemId)
	),
	defineChange('applyRates', { rate }, (ledger, { rate }, context) =>
		applyRecurringRates(ledger, () => rate, context)
	),
	defineChange('correctBalance', { amount }, (ledger, { amount }, context) =>
		correctBalance(ledger, amount, context)
	),
	defineChange('changePayDay', { payDay: dayOfMonthArbitrary }, (ledger, { payDay }) =>
		changePayDay(ledger, payDay)
	),
	defineChange(
		'closePeriod',
		{ destination: fc.constantFrom('vault', 'carry', 'none'), vaultRate: rate },
		(ledger, values, context) => {
			const periodId = listPeriodsToClose(ledger.head)[0]?.id;
			return closePeriod(ledger, { ...values, periodId }, context);
		}
	),
	defineChange(
		'moveVaultMoney',
		{ amount, rate, type: fc.constantFrom('opening', 'deposit', 'withdraw') },
		(ledger, values, context) =>
			saveVaultMovement(ledger, { ...values, id: context.createId(), note: '' }, context)
	),
	defineChange(
		'moveWalletMoney',
		{
			amount,
			sentMain: amount,
			rateToMain: rate,
			type: fc.constantFrom('transferIn', 'extra', 'transferOut'),
			affectsBudget: fc.boolean(),
		},
		(ledger, values, context) => {
			const key = { id: context.createId(), day: getWritableDay(ledger.head) };
			return saveWalletMovement(
				ledger,
				{ ...values, ...key, walletId: WALLET_ID, note: '' },
				context
			);
		}
	),
	defineChange('recordSnapshots', {}, (ledger) => recordSnapshots(ledger, undefined)),
	defineChange('changeMainCurrency', { currency, rate }, changeMainCurrency)
);
