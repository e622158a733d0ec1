import type { Page } from '@playwright/test';

import {
	expectFigure,
	getButton,
	moveClock,
	openApp,
	setUpBudget,
	simulatePurchaseEvent,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function setStoreOutcome(page: Page, outcome: 'success' | 'cancel' | 'failure') {
	await page.evaluate((state) => globalThis.evendayDev.services.purchases.store.setState(state), {
		outcome,
	});
}

async function openPremiumFromSettings(page: Page) {
	await getButton(page, 'Settings').click();
	await page.getByTestId('settings-premium').click();
}

test.beforeEach(({ page }) => setUpBudget(page));

test('a purchase from the history limit returns to the unlocked months', async ({ page }) => {
	await moveClock(page, '2027-10-01T09:00');
	await getButton(page, 'History').click();
	await expect(page.getByTestId('history-month')).toHaveCount(3);
	await getButton(page, /2 earlier months are kept/).click();
	await expect(page.getByText('The free version shows the last 3 months.')).toBeVisible();
	await page.getByTestId('premium-purchase').click();

	await expect(getButton(page, /^June 2027/)).toBeVisible();
});

test('a refund locks old months again and changes no figure', async ({ page }) => {
	await moveClock(page, '2027-10-01T09:00');
	await simulatePurchaseEvent(page, 'purchase');
	await getButton(page, 'History').click();
	await expect(page.getByTestId('history-month')).toHaveCount(5);
	await simulatePurchaseEvent(page, 'refund');

	await expect(page.getByTestId('history-month')).toHaveCount(3);
	await getButton(page, 'Back').click();
	await expectFigure(page, '€67.74'); // 2100 / 31
});

test('a purchase survives a restart', async ({ page }) => {
	await openPremiumFromSettings(page);
	await page.getByTestId('premium-purchase').click();
	await expect(page.getByTestId('premium-purchase')).toBeHidden();

	await openApp(page, '/premium');
	await expect(page.getByText('You have Premium')).toBeVisible();
});

test('a cancelled purchase grants nothing', async ({ page }) => {
	await setStoreOutcome(page, 'cancel');
	await openPremiumFromSettings(page);
	await page.getByTestId('premium-purchase').click();

	await expect(page.getByText('Purchase cancelled.')).toBeVisible();
	await expect(page.getByTestId('premium-purchase')).toBeEnabled();
});

test('a failed purchase can be retried', async ({ page }) => {
	await setStoreOutcome(page, 'failure');
	await openPremiumFromSettings(page);
	await page.getByTestId('premium-purchase').click();
	await expect(page.getByRole('alert')).toContainText('The store couldn’t complete that.');

	await setStoreOutcome(page, 'success');
	await page.getByTestId('premium-purchase').click();
	await expect(page.getByText('You have Premium')).toBeVisible();
});

test('a purchase made on another phone is restored', async ({ page }) => {
	await simulatePurchaseEvent(page, 'purchaseElsewhere');
	await openPremiumFromSettings(page);
	await getButton(page, 'Restore purchase').click();

	await expect(page.getByText('You have Premium')).toBeVisible();
});

test('a restore without a purchase reports that none was found', async ({ page }) => {
	await openPremiumFromSettings(page);
	await getButton(page, 'Restore purchase').click();

	await expect(page.getByText('No purchase was found.')).toBeVisible();
});

test('without a purchase service, purchases are unavailable', async ({ page }) => {
	await page.evaluate(() => {
		globalThis.evendayDev.app.services.purchases = undefined;
	});
	await openPremiumFromSettings(page);

	await expect(page.getByText('Purchases are unavailable')).toBeVisible();
	await expect(page.getByTestId('premium-purchase')).toBeHidden();
});
