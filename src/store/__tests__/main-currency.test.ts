import { getTodayFigures } from '@/core/budget/today';
import { updateMonth, type LedgerChange } from '@/core/ledger/ledger';
import { applyRecurringRates } from '@/core/recurring/postings';
import { saveTransaction } from '@/core/transactions/save';
import { saveWallet } from '@/core/wallets/wallets';

import { createTestServices, launchAppCore } from '../../../test/test-services';
import type { AppCore } from '../app-core';
import { saveMainCurrency } from '../main-currency';

let app: AppCore;

beforeEach(async () => {
	app = await launchAppCore(createTestServices());
	await saveMainCurrency(app, { currency: 'USD', rate: '1.08' });
});

const getUndo = () => app.toasts.getState().toast?.onUndo;

async function readRemainingAfterRestart() {
	const { ledger } = await launchAppCore(app.services);
	return (await ledger.readLedger(getTodayFigures))?.remaining;
}

const addExpense: LedgerChange = (ledger, context) =>
	saveTransaction(
		ledger,
		{
			id: 'expense',
			kind: 'expense',
			amount: 5_00,
			currency: 'USD',
			day: context.today,
			note: '',
		},
		context
	);

test('the converted records survive a restart', async () => {
	expect(await readRemainingAfterRestart()).toBe(75_60);
});

test('a refused rate changes nothing', async () => {
	await expect(saveMainCurrency(app, { currency: 'GBP', rate: '999999999' })).rejects.toThrow(
		'convertedAmountTooLarge'
	);
	expect(await readRemainingAfterRestart()).toBe(75_60);
});

test('Undo restores the safety copy', async () => {
	await getUndo()!();
	expect(await readRemainingAfterRestart()).toBe(70_00);
});

test.each<[string, LedgerChange]>([
	['an expense', addExpense],
	[
		'a new wallet',
		(ledger) => saveWallet(ledger, { id: 'wallet', name: 'Trip', currency: 'BRL' }),
	],
])('%s withdraws the offer of Undo', async (_name, change) => {
	await app.ledger.applyChange(change);
	expect(getUndo()).toBeUndefined();
});

test.each<[string, LedgerChange]>([
	['a market rate', (ledger, context) => applyRecurringRates(ledger, () => '1.09', context)],
	[
		'a snapshot',
		(ledger) =>
			updateMonth(ledger, '2027-06', () => ({ snapshots: { vault: { '2027-06-01': 1 } } })),
	],
])('%s keeps the offer of Undo', async (_name, change) => {
	await app.ledger.applyChange(change);
	expect(getUndo()).toBeDefined();
});

test('Undo does not discard an expense that is still being saved', async () => {
	await Promise.all([app.ledger.applyChange(addExpense), getUndo()!()]);
	expect(await readRemainingAfterRestart()).toBe(70_60);
});
