import type { Page } from '@playwright/test';

import { getButton, openApp, setUpBudget } from './support/actions';
import { expect, test } from './support/fixtures';

async function submitCategory(page: Page, name: string) {
	await page.getByRole('textbox', { name: 'Name' }).fill(name);
	await page.getByTestId('category-save').click();
}

async function addCategory(page: Page, name: string) {
	await getButton(page, 'Add a category').click();
	await page.getByRole('radio', { name: 'Paw' }).click();
	await submitCategory(page, name);
}

async function archiveCategory(page: Page, name: string) {
	await getButton(page, name).click();
	await getButton(page, /^Archive/).click();
	await expect(page.getByTestId('archived-category-row')).toHaveText(name);
}

async function expectActiveCategory(page: Page, hasText: string) {
	await expect(page.getByTestId('category-row').filter({ hasText })).toBeVisible();
}

test.beforeEach(async ({ page }) => {
	await setUpBudget(page);
	await page.getByRole('tab', { name: 'Expenses' }).click();
	await getButton(page, 'Categories').click();
});

test('a new category keeps its icon', async ({ page }) => {
	await addCategory(page, 'Pets');
	await getButton(page, 'Pets').click();
	await expect(page.getByRole('radio', { name: 'Paw' })).toBeChecked();
});

test('the Log sheet offers a renamed category', async ({ page }) => {
	await getButton(page, 'Coffee').click();
	await submitCategory(page, 'Espresso');
	await expectActiveCategory(page, 'Espresso');

	await openApp(page, '/log');
	await expect(page.getByRole('radio', { name: 'Espresso' })).toBeVisible();
});

test('a duplicate name is refused beside its field and kept', async ({ page }) => {
	await addCategory(page, 'coffee');
	await expect(page.getByRole('alert')).toHaveText('That name is already in use.');
	await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('coffee');
});

test('the Log sheet leaves out an archived category', async ({ page }) => {
	await archiveCategory(page, 'Groceries');
	await openApp(page, '/log');
	await expect(page.getByRole('radio', { name: 'Transport' })).toBeChecked();
	await expect(page.getByRole('radio', { name: 'Groceries' })).toHaveCount(0);
});

test('Undo brings an archived category back', async ({ page }) => {
	await archiveCategory(page, 'Coffee');
	await getButton(page, 'Undo').click();
	await expectActiveCategory(page, 'Coffee');
});

test.describe('at the free limit', () => {
	test.beforeEach(async ({ page }) => {
		await archiveCategory(page, 'Coffee');
		for (const name of ['Pets', 'Gifts', 'Garden']) await addCategory(page, name);
	});

	test('an eleventh category saves after the purchase', async ({ page }) => {
		await addCategory(page, 'Books');
		await page.getByTestId('premium-purchase').click();
		await expectActiveCategory(page, 'Books');
	});

	test('an archived category comes back after the purchase', async ({ page }) => {
		await getButton(page, 'Coffee').click();
		await getButton(page, 'Bring back').click();
		await page.getByTestId('premium-purchase').click();
		await expectActiveCategory(page, 'Coffee');
	});
});
