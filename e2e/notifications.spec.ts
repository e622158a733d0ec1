import type { Page } from '@playwright/test';

import {
	expectFigure,
	getButton,
	logEntry,
	moveClock,
	openApp,
	setUpBudget,
} from './support/actions';
import { expect, test } from './support/fixtures';

// At this width the dev panel, which lists delivered notifications, is beside the app.
test.use({ viewport: { width: 1100, height: 900 } });

test.beforeEach(({ page }) => setUpBudget(page, { savings: '8000' }));

async function enableNotification(page: Page, name: string) {
	await getButton(page, 'Settings').click();
	await page.getByTestId('settings-notifications').click();
	await page.getByRole('switch', { name }).click();
	await expect(page.getByRole('switch', { name })).toBeChecked();
}

const getDelivered = (page: Page) => page.getByTestId('dev-delivered');

test('check 11: exceeding the fund sends one alert that day, ending with the runway change', async ({
	page,
}) => {
	await enableNotification(page, 'Over-budget alert');
	await moveClock(page, '2027-06-10T12:00');
	await openApp(page);
	await expectFigure(page, '€100.00');

	await logEntry(page, '200');
	await expect(getDelivered(page)).toHaveText(
		/^€100\.00 over today’s fund.*Runway: 160 days, 40 days shorter\.$/
	);

	await openApp(page);
	await logEntry(page, '20');
	await moveClock(page, '2027-06-10T23:00');
	await expect(getDelivered(page)).toHaveCount(1);
});

test('the morning notification has the figure that Daily then shows', async ({ page }) => {
	await logEntry(page, '40');
	await enableNotification(page, 'Morning figure');
	await expect(getButton(page, /^Scheduled 14/)).toBeVisible();

	await moveClock(page, '2027-06-02T08:00');
	await openApp(page);

	await expect(getDelivered(page)).toContainText('€71.03 left today.');
	await expectFigure(page, '€71.03');
});

test('an entry made while the app is closed corrects the next morning', async ({ page }) => {
	await enableNotification(page, 'Morning figure');
	await expect(getButton(page, /^Scheduled 14/)).toBeVisible();
	await page.getByRole('switch', { name: 'Tell the app about new entries' }).click();
	await getButton(page, 'Entry now').click();

	await getButton(page, /^Scheduled/).click();

	await expect(page.getByTestId('dev-scheduled').first()).toContainText('€71.03 left today.');
});

test.describe('with the permission denied', () => {
	const getSettingsLink = (page: Page) => getButton(page, /^Open system settings/);

	test.beforeEach(async ({ page }) => {
		await page.getByRole('switch', { name: 'Refuse the permission prompt' }).click();
		await enableNotification(page, 'Morning figure');
	});

	test('the toggles show a link to system settings and nothing is sent', async ({ page }) => {
		await page.getByRole('switch', { name: 'Over-budget alert' }).click();
		await expect(getSettingsLink(page)).toBeVisible();

		await openApp(page);
		await logEntry(page, '200');
		await moveClock(page, '2027-06-01T23:00');

		await expect(getButton(page, /^Scheduled 0/)).toBeVisible();
		await expect(getDelivered(page)).toHaveCount(0);
	});

	test('allowing it in system settings applies the enabled toggles', async ({ page }) => {
		page.once('dialog', (dialog) => dialog.accept());
		await getSettingsLink(page).click();

		await expect(getSettingsLink(page)).toBeHidden();
		await expect(getButton(page, /^Scheduled 14/)).toBeVisible();
	});
});
