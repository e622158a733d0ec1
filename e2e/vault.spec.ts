import type { Page } from '@playwright/test';

import {
	chooseOption,
	expectFigure,
	getButton,
	moveClock,
	openApp,
	setUpBudget,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function submitSheet(page: Page, testId: 'vault-save' | 'goal-save') {
	await page.getByTestId(testId).click();
	await expect(page.getByRole('dialog')).toBeHidden();
}

async function openMovementSheet(page: Page, type: 'deposit' | 'withdraw', amount: string) {
	await page.getByTestId(`vault-${type}`).click();
	await page.getByTestId('vault-amount').fill(amount);
}

async function openGoalSheet(page: Page, amount: string, targetDate: string) {
	await page.getByTestId('vault-edit').click();
	await page.getByTestId('goal-amount').fill(amount);
	await page.getByLabel('Target date').fill(targetDate);
}

test('check 5: a deposit of 100 at 1.1 adds 110 to a dollar vault, whatever the rate does later', async ({
	page,
	market,
}) => {
	await market.setRate('USD', 1.1);
	await setUpBudget(page);
	await page.getByRole('tab', { name: 'Vault' }).click();
	await getButton(page, /^Vault currency/).click();
	await page.getByRole('dialog').getByRole('button', { name: 'Vault currency' }).click();
	await page.getByRole('radio', { name: 'USD' }).click();
	await submitSheet(page, 'goal-save');

	await openMovementSheet(page, 'deposit', '100');
	await expect(
		page.getByText('= US$110.00 From tomorrow: €66.55 a day instead of €70.00.')
	).toBeVisible();
	await submitSheet(page, 'vault-save');
	await expect(page.getByTestId('vault-balance')).toHaveText('US$110.00');

	await market.setRate('USD', 1.5);
	await moveClock(page, '2027-06-02T09:00');
	await page.getByTestId('vault-deposit').click();
	await expect(page.getByTestId('rate-input')).toHaveValue('1.5');
	await getButton(page, 'Cancel').click();
	await expect(page.getByTestId('vault-balance')).toHaveText('US$110.00');
});

test.describe('with 500 of existing savings', () => {
	test.beforeEach(async ({ page }) => {
		await setUpBudget(page, { savings: '500' });
		await page.getByRole('tab', { name: 'Vault' }).click();
	});

	test("check 6: withdrawing 50 leaves today's fund unchanged", async ({ page }) => {
		await openMovementSheet(page, 'withdraw', '50');
		await submitSheet(page, 'vault-save');
		await expect(page.getByTestId('vault-balance')).toHaveText('€450.00');

		await page.getByRole('tab', { name: 'Daily' }).click();
		await expectFigure(page, '€70.00');
		await moveClock(page, '2027-06-02T09:00');
		await expectFigure(page, '€72.41');
	});

	test('the Deposit sheet and Daily state the same figure from tomorrow', async ({ page }) => {
		await openMovementSheet(page, 'deposit', '100');
		await expect(page.getByRole('dialog')).toContainText('From tomorrow: €66.55');
		await submitSheet(page, 'vault-save');
		await page.getByRole('tab', { name: 'Daily' }).click();
		await expect(page.getByTestId('daily-note')).toContainText('From tomorrow: €66.55');
	});

	test('an overdraft is refused and the form keeps its input', async ({ page }) => {
		await openMovementSheet(page, 'withdraw', '500.01');
		await page.getByTestId('vault-save').click();
		await expect(page.getByRole('alert')).toHaveText(
			'That would take the vault below zero. It holds €500.00.'
		);
		await expect(page.getByTestId('vault-amount')).toHaveValue('500.01');
	});

	test('more existing savings can be added from the Deposit sheet', async ({ page }) => {
		await openMovementSheet(page, 'deposit', '250');
		await chooseOption(page, 'From', 'Existing savings');
		await expect(page.getByText('Your daily budget stays the same.')).toBeVisible();
		await submitSheet(page, 'vault-save');
		await expect(page.getByTestId('vault-balance')).toHaveText('€750.00');
	});

	test('Undo restores a deleted movement', async ({ page }) => {
		await page.getByTestId('vault-movement').click();
		await getButton(page, 'Delete').click();
		await expect(page.getByTestId('vault-balance')).toHaveText('€0.00');
		await getButton(page, 'Undo').click();
		await expect(page.getByTestId('vault-balance')).toHaveText('€500.00');
	});

	test('the suggested deposit puts a goal that is behind on track', async ({ page }) => {
		await openGoalSheet(page, '1500', '2027-09-09');
		await submitSheet(page, 'goal-save');
		await moveClock(page, '2027-06-11T09:00');
		await expect(page.getByTestId('vault-status')).toHaveText('Behind');
		await expect(page.getByTestId('vault-need')).toHaveText('€11.12 a day to get there');

		await page.getByTestId('vault-catch-up').click();
		await expect(page.getByTestId('vault-amount')).toHaveValue('100.00');
		await submitSheet(page, 'vault-save');
		await expect(page.getByTestId('vault-status')).toHaveText('On track');
	});

	test('the milestones have a spoken form', async ({ page }) => {
		await openGoalSheet(page, '1000', '2027-09-09');
		await submitSheet(page, 'goal-save');
		await expect(
			page.getByRole('img', { name: /^50.*% of the goal saved. Milestones reached: 2 of 4/ })
		).toBeVisible();
	});

	test('a past target date is refused', async ({ page }) => {
		await openGoalSheet(page, '1500', '2027-05-01');
		await page.getByTestId('goal-save').click();
		await expect(page.getByRole('alert')).toHaveText('Choose a date after today.');
	});

	test('a link to an unknown movement says that it no longer exists', async ({ page }) => {
		await openApp(page, '/vault-movement?id=unknown');
		await expect(page.getByText('That item no longer exists.')).toBeVisible();
	});
});
