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

async function selectPayDay(page: Page, payDay: string) {
	await page.getByTestId('settings-pay-day').click();
	await page.getByRole('radio', { name: payDay, exact: true }).click();
}

test.beforeEach(async ({ page }) => {
	await setUpBudget(page);
	await moveClock(page, '2027-06-02T09:00');
	await getButton(page, 'Settings').click();
});

test('a later pay day previews the longer month and its fund', async ({ page }) => {
	await selectPayDay(page, '3');

	const effect = page.getByTestId('pay-day-effect');
	await expect(effect).toContainText('2 days longer 1 Jun – 2 Jul', { useInnerText: true });
	// The bill of 1 July now falls in this period: (3000 − 2 × 900 − 72.41) / 30.
	await expect(effect).toContainText('From tomorrow: €37.58 a day');
});

test('an earlier pay day previews the shorter month', async ({ page }) => {
	await selectPayDay(page, '10');
	await getButton(page, 'Save').click();
	await expect(page.getByTestId('settings-pay-day')).toContainText('10th');
	await selectPayDay(page, '5');

	await expect(page.getByTestId('pay-day-effect')).toContainText('5 days shorter');
});

test('the chosen language survives a restart', async ({ page }) => {
	await chooseOption(page, 'Language', 'Deutsch');
	await openApp(page, '/settings');

	await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
});

test('the backup row shows the state of the backup', async ({ page }) => {
	await expect(page.getByTestId('settings-backup')).toContainText('Not connected');
	await page.getByTestId('settings-backup').click();
	await page.getByRole('switch', { name: 'Automatic backup' }).click();
	await getButton(page, 'Back').click();

	await expect(page.getByTestId('settings-backup')).toContainText('Off');
});

test('a cancelled erase keeps the records', async ({ page }) => {
	await getButton(page, 'Erase all data').click();
	await getButton(page, 'Cancel').click();
	await openApp(page);

	await expectFigure(page, '€72.41');
});

test('a confirmed erase leads to Welcome, also after a restart', async ({ page }) => {
	await getButton(page, 'Erase all data').click();
	await expect(page.getByRole('alert')).toContainText('Your cloud copies stay');
	await getButton(page, 'Erase').click();
	await expect(page.getByTestId('welcome-start')).toBeVisible();

	await openApp(page);
	await expect(page.getByTestId('welcome-start')).toBeVisible();
});
