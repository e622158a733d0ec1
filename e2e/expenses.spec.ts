import type { Page } from '@playwright/test';

import {
	getButton,
	loadSample,
	logEntry,
	openApp,
	setUpBudget,
	simulatePurchaseEvent,
	submitLogSheet,
} from './support/actions';
import { expect, test } from './support/fixtures';

const getList = (page: Page) => page.getByTestId('expenses-list');
const getRows = (page: Page, hasText?: string) =>
	getList(page).getByTestId('transaction-row').filter({ hasText });
const getDayBand = (page: Page, name: string | RegExp) =>
	getList(page).getByRole('heading', { name }).locator('..');

test('an empty list offers the first expense', async ({ page }) => {
	await setUpBudget(page, { bills: '' });
	await openApp(page, '/recurring');
	await page.getByTestId('recurring-row').click();
	await getButton(page, 'Delete').click();
	await expect(page.getByRole('dialog')).toBeHidden();

	await openApp(page, '/expenses');
	await getButton(page, 'Log your first expense').click();
	await expect(page.getByTestId('log-amount')).toBeFocused();
});

test.describe('with a few entries', () => {
	test.beforeEach(async ({ page }) => {
		await setUpBudget(page);
		await page.getByRole('tab', { name: 'Expenses' }).click();
		await logEntry(page, '3.20', { note: 'Café au lait', category: 'Coffee' });
		await logEntry(page, '19.60', { note: 'Market', category: 'Groceries' });
	});

	test('a future-dated entry gets its own band and total', async ({ page }) => {
		await logEntry(page, '45', { note: 'Concert', day: '2027-06-02' });
		await expect(getDayBand(page, 'Upcoming · Tomorrow')).toContainText('€45.00');
	});

	test('a search narrows the rows and their day total', async ({ page }) => {
		await page.getByRole('searchbox').pressSequentially('CAFE');
		await expect(getRows(page)).toHaveText([/Café au lait/]);
		await expect(getDayBand(page, 'Today')).toContainText('€3.20');
	});

	test('a category chip filters the rows', async ({ page }) => {
		await page.getByRole('radio', { name: 'Groceries' }).click();
		await expect(getRows(page)).toHaveText([/Market/]);
	});

	test('a search with no match offers the whole list again', async ({ page }) => {
		await page.getByRole('searchbox').fill('zebra');
		await getButton(page, 'Show all entries').click();
		await expect(getRows(page)).toHaveCount(4);
	});

	test('a deleted row returns with Undo', async ({ page }) => {
		await getRows(page, 'Market').click();
		await getButton(page, 'Delete').click();
		await expect(getRows(page, 'Market')).toBeHidden();

		await getButton(page, 'Undo').click();
		await expect(getRows(page, 'Market')).toBeVisible();
	});

	test('an entry beyond the free history is found after the purchase', async ({ page }) => {
		await logEntry(page, '80', { note: 'Winter coat', day: '2026-12-05' });
		await page.getByRole('searchbox').fill('coat');
		await expect(page.getByText('No entry matches your search.')).toBeVisible();

		await getButton(page, /^See older entries with Premium/).click();
		await page.getByTestId('premium-purchase').click();
		await expect(getRows(page)).toHaveText([/Winter coat/]);
	});
});

test.describe('with two years of entries', () => {
	test.beforeEach(async ({ page }) => {
		await openApp(page);
		await loadSample(page, { seed: 7, monthCount: 24, expenseCount: 300, assetCount: 0 });
		await simulatePurchaseEvent(page, 'purchase');
		await logEntry(page, '80', { note: 'Winter coat', day: '2024-12-05' });
		await openApp(page, '/expenses');
	});

	test('scrolling loads older months', async ({ page }) => {
		await getList(page).hover();
		await expect(async () => {
			await page.mouse.wheel(0, 500);
			await expect(getDayBand(page, /Oct.*2026/).first()).toBeVisible({ timeout: 100 });
		}).toPass({ intervals: [0] });
	});

	test('a hit in the oldest month stays listed after it is edited', async ({ page }) => {
		await page.getByRole('searchbox').fill('coat');
		await getRows(page, 'Winter coat').click();
		await page.getByTestId('log-amount').fill('95');
		await submitLogSheet(page);
		await expect(getRows(page)).toHaveText([/Winter coat.*€95\.00/]);
	});
});
