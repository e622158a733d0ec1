import type { Page } from '@playwright/test';

import { chooseOption, getButton, moveClock, openApp, setUpBudget } from './support/actions';
import { expect, test } from './support/fixtures';

const getRow = (page: Page, hasText: string) =>
	page.getByTestId('recurring-row').filter({ hasText });
const getNameField = (page: Page) => page.getByRole('textbox', { name: 'Name' });

async function startItem(page: Page, name: string, amount: string) {
	await page.getByTestId('recurring-add').click();
	await page.getByTestId('recurring-amount').fill(amount);
	await getNameField(page).fill(name);
}

async function startYearlyBill(page: Page) {
	await startItem(page, 'Insurance', '960');
	await chooseOption(page, 'How often', 'Yearly');
	await page.getByLabel('Next due').fill('2028-05-15');
}

async function saveItem(page: Page) {
	await page.getByTestId('recurring-save').click();
	await expect(page.getByRole('dialog')).toBeHidden();
}

async function expectTotal(page: Page, text: string) {
	await expect(page.getByTestId('recurring-total')).toContainText(text);
}

test.beforeEach(async ({ page }) => {
	await setUpBudget(page);
	await page.getByRole('tab', { name: 'Expenses' }).click();
	await getButton(page, 'Recurring').click();
});

test.describe('at the free limit', () => {
	test.beforeEach(async ({ page }) => {
		await startItem(page, 'Phone', '30');
		await saveItem(page);
		await startItem(page, 'Gym', '45');
	});

	test('check 9: a fourth recurring item shows the purchase prompt and saves after the purchase', async ({
		page,
	}) => {
		await page.getByTestId('recurring-save').click();
		await page.getByTestId('premium-purchase').click();
		await expect(getRow(page, 'Gym')).toContainText('€45.00');

		await openApp(page, '/recurring');
		await expect(page.getByTestId('recurring-row')).toHaveCount(4);
	});

	test('declining the purchase returns to the unsaved draft', async ({ page }) => {
		await page.getByTestId('recurring-save').click();
		await expect(page.getByTestId('premium-purchase')).toBeVisible();
		await getButton(page, 'Back').click();
		await expect(getNameField(page)).toHaveValue('Gym');

		await getButton(page, 'Cancel').click();
		await expect(page.getByTestId('recurring-row')).toHaveCount(3);
	});

	test('a duplicate name is refused before the purchase prompt', async ({ page }) => {
		await getNameField(page).fill('phone');
		await page.getByTestId('recurring-save').click();
		await expect(page.getByRole('alert')).toHaveText('That name is already in use.');
	});
});

test('weekly pay counts once for each of its five dates in June', async ({ page }) => {
	await startItem(page, 'Tutoring', '100');
	await page.getByRole('radio', { name: 'Income' }).click();
	await chooseOption(page, 'How often', 'Weekly');
	await saveItem(page);

	await openApp(page, '/breakdown');
	await expect(page.getByTestId('breakdown-recurringIncome')).toHaveText(
		/€400\.00 has not arrived yet.*€3,500\.00/
	);
});

test('a yearly bill of 960 sets aside 80 in the sheet, the list and Breakdown', async ({
	page,
}) => {
	await startYearlyBill(page);
	await expect(page.getByTestId('recurring-reserve')).toContainText('Sets aside €80.00 a month');
	await saveItem(page);
	await expect(getRow(page, 'Insurance')).toContainText('Sets aside €80.00 a month');

	await openApp(page, '/breakdown');
	await expect(page.getByTestId('breakdown-reserved')).toContainText('−€80.00');
});

test('Undo of a deleted yearly bill takes its reserve back', async ({ page }) => {
	await startYearlyBill(page);
	await saveItem(page);
	await moveClock(page, '2027-08-02T09:00');
	await getRow(page, 'Insurance').click();
	await getButton(page, 'Delete').click();
	await expectTotal(page, '€2,260.00');

	await getButton(page, 'Undo').click();
	await expectTotal(page, '€2,020.00');
});

test('a paused bill skips its due date and resumes with the next', async ({ page }) => {
	async function togglePause() {
		await getRow(page, 'Bills').click();
		await page.getByRole('switch', { name: /^Pause/ }).click();
		await saveItem(page);
	}
	await moveClock(page, '2027-06-10T09:00');
	await togglePause();
	await moveClock(page, '2027-07-10T09:00');
	await togglePause();

	await expectTotal(page, '€3,000.00');
	await expect(getRow(page, 'Bills')).toContainText('next 1 Aug');
});

test.describe('a new bill whose day has passed', () => {
	test.beforeEach(async ({ page }) => {
		await moveClock(page, '2027-06-10T09:00');
		await startItem(page, 'Phone', '30');
		await chooseOption(page, 'Day of the month', '5');
	});

	test('is not saved until its start is chosen', async ({ page }) => {
		await page.getByTestId('recurring-save').click();
		await expect(page.getByRole('alert')).toContainText('Choose when it should start.');
	});

	for (const [choice, total] of [
		['This month', '€2,070.00'],
		['Next month', '€2,100.00'],
	] as const) {
		test(`leaves ${total} with "${choice}"`, async ({ page }) => {
			await page.getByRole('radio', { name: choice }).click();
			await saveItem(page);
			await expect(getRow(page, 'Phone')).toContainText('next 5 Jul');
			await expectTotal(page, total);
		});
	}
});

test('a foreign bill shows its rate and converted amount before saving', async ({
	page,
	market,
}) => {
	await market.setRate('USD', 1.25);
	await startItem(page, 'Hosting', '100');
	await chooseOption(page, 'Currency', /^USD/);
	await expect(page.getByTestId('rate-input')).toHaveValue('0.8');
	await expect(page.getByRole('dialog')).toContainText('= €80.00');

	await saveItem(page);
	await expectTotal(page, '€2,020.00');
});

test.describe('without a rates source', () => {
	test.use({ expectedConsoleOutput: /503/ });

	test('a foreign bill saves with no rate and waits on Daily', async ({ page, market }) => {
		await market.setMode('unavailable');
		await startItem(page, 'Hosting', '100');
		await chooseOption(page, 'Currency', /^USD/);
		await saveItem(page);
		await expect(getRow(page, 'Hosting')).toContainText('Needs a rate');

		await openApp(page);
		await expect(getButton(page, /Hosting/)).toBeVisible();
	});
});
