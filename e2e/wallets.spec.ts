import type { Page } from '@playwright/test';

import {
	chooseOption,
	expectFigure,
	getButton,
	moveClock,
	openApp,
	openLogSheet,
	setUpBudget,
	submitLogSheet,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function submitSheet(page: Page) {
	await page.getByTestId('wallet-save').click();
	await expect(page.getByRole('dialog')).toBeHidden();
}

async function openWalletExpense(page: Page, amount: string) {
	await openApp(page);
	await openLogSheet(page, amount);
	await chooseOption(page, 'Paid from', /^Rio/);
}

async function archiveWallet(page: Page) {
	await page.getByTestId('wallet-edit').click();
	await getButton(page, 'Archive this wallet').click();
}

/** Ends on the detail of a wallet that received 500 BRL for 100 EUR. */
test.beforeEach(async ({ page }) => {
	await setUpBudget(page);
	await openApp(page, '/wallets');
	await page.getByTestId('wallet-add').click();
	await page.getByTestId('wallet-name').fill('Rio');
	await chooseOption(page, 'Currency', /^BRL/);
	await submitSheet(page);

	await page.getByTestId('wallet-transferIn').click();
	await page.getByTestId('wallet-sent').fill('100');
	await page.getByTestId('wallet-amount').fill('500');
	await submitSheet(page);
});

test('check 7: with 100 sent and 500 received, spending 250 counts as 50 and leaves the pool unchanged', async ({
	page,
}) => {
	await expect(page.getByTestId('wallet-rate')).toContainText('1 BRL = 0.2 EUR');
	await openWalletExpense(page, '250');
	await submitLogSheet(page);

	await expect(
		page.getByTestId('transaction-row').filter({ hasText: 'Wallet: Rio' })
	).toContainText('€50.00');
	await expectFigure(page, '€70.00');
	await moveClock(page, '2027-06-02T09:00');
	await expectFigure(page, '€72.41');
});

test('spending more than the balance is refused and the form keeps its input', async ({ page }) => {
	await openWalletExpense(page, '501');
	await page.getByTestId('log-add').click();
	await expect(page.getByRole('alert')).toHaveText(
		'That would take the wallet below zero. It holds R$500.00.'
	);
	await expect(page.getByTestId('log-amount')).toHaveValue('501');
});

test('moving money to the budget shows its cost and its effect on tomorrow', async ({ page }) => {
	await page.getByTestId('wallet-transferOut').click();
	await page.getByTestId('wallet-amount').fill('250');
	await chooseOption(page, 'To ', /^This month’s budget/);
	await expect(page.getByText('Counts as €50.00')).toBeVisible();
	await expect(page.getByText('From tomorrow: €71.72 a day instead of €70.00.')).toBeVisible();
});

test('Undo restores an edited transfer', async ({ page }) => {
	await page.getByTestId('wallet-record').click();
	await page.getByTestId('wallet-sent').fill('125');
	await submitSheet(page);
	await expect(page.getByTestId('wallet-cost')).toContainText('€125.00');
	await getButton(page, 'Undo').click();
	await expect(page.getByTestId('wallet-cost')).toContainText('€100.00');
});

test('a wallet that holds money cannot be archived', async ({ page }) => {
	await archiveWallet(page);
	await expect(page.getByRole('alert')).toHaveText(
		'Move the remaining money out before archiving this wallet.'
	);
});

test('an emptied wallet can be archived and brought back', async ({ page }) => {
	await page.getByTestId('wallet-transferOut').click();
	await getButton(page, 'All of it: R$500.00').click();
	await submitSheet(page);
	await archiveWallet(page);
	await getButton(page, /^Bring it back/).click();
	await expect(page.getByTestId('wallet-transferIn')).toBeVisible();
});
