import type { Page } from '@playwright/test';

import {
	expectFigure,
	getButton,
	logEntry,
	moveClock,
	openApp,
	setUpBudget,
	simulatePurchaseEvent,
} from './support/actions';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => setUpBudget(page));

test.describe('with the dev panel as widget and Siri', () => {
	test.use({ viewport: { width: 1100, height: 900 } });

	async function expectWidget(page: Page, text: string) {
		await expect(page.getByTestId('dev-widget')).toContainText(text);
	}

	test.beforeEach(({ page }) => expectWidget(page, 'Left today: €70.00'));

	test('the widget follows an expense logged in the app', async ({ page }) => {
		await logEntry(page, '40');

		await expectWidget(page, 'Left today: €30.00');
	});

	test('a quick entry that is sent twice lowers Daily once', async ({ page }) => {
		await getButton(page, 'Entry now').click();
		await expectFigure(page, '€30.00');
		await getButton(page, 'Repeat last entry').click();

		await expect(page.getByText('In the inbox: 0')).toBeVisible();
		await expectFigure(page, '€30.00');
	});

	test('a quick entry made while the app is closed counts before the next fund', async ({
		page,
	}) => {
		await page.getByRole('switch', { name: 'Tell the app about new entries' }).click();
		await getButton(page, 'Entry now').click();
		await expectWidget(page, 'Left today: €30.00');
		await expectFigure(page, '€70.00');

		await moveClock(page, '2027-06-02T08:00');

		await expectFigure(page, '€71.03');
	});

	test('a late quick entry changes tomorrow’s fund and not today’s', async ({ page }) => {
		await moveClock(page, '2027-06-02T08:00');
		await getButton(page, 'Entry of 23:58 yesterday').click();

		await expectWidget(page, 'Left today: €72.41. €0.00 of €72.41 spent. Tomorrow €73.57');
		await expectFigure(page, '€72.41');
	});

	test('the trial’s end, a purchase and a refund reach the widget', async ({ page }) => {
		await moveClock(page, '2027-06-15T08:00');
		await expectWidget(page, 'Widget locked');
		await simulatePurchaseEvent(page, 'purchase');
		await expectWidget(page, 'Left today: €131.25');
		await simulatePurchaseEvent(page, 'refund');
		await expectWidget(page, 'Widget locked');
	});

	test('the widgets page lists Android’s surfaces on Android', async ({ page }) => {
		await page
			.getByRole('radiogroup', { name: 'Platform of the widgets page' })
			.getByRole('radio', { name: 'Android' })
			.click();
		await openApp(page, '/widgets');
		await getButton(page, /^Quick Settings/).click();

		await expect(getButton(page, 'Add the tile')).toBeVisible();
	});
});

test.describe('the widgets page', () => {
	test.beforeEach(({ page }) => openApp(page, '/widgets'));

	test('counts down the trial’s days', async ({ page }) => {
		const access = page.getByTestId('widget-access');
		await expect(access).toContainText('14 days left');
		await moveClock(page, '2027-06-14T08:00');
		await expect(access).toContainText('1 day left');
		await moveClock(page, '2027-06-15T08:00');
		await expect(access).toContainText('Your free trial has ended.');
	});

	test('returns unlocked from a purchase', async ({ page }) => {
		await page.getByTestId('widget-access').click();
		await page.getByTestId('premium-purchase').click();

		await expect(page.getByText('Widgets are unlocked with Premium.')).toBeVisible();
	});

	test('opens the Log sheet from its preview of today’s figure', async ({ page }) => {
		await getButton(page, /^Left today €70.00/).click();

		await expect(page.getByTestId('log-amount')).toBeFocused();
	});

	test('expands a surface to its steps', async ({ page }) => {
		await getButton(page, /^Siri/).click();

		await expect(page.getByText('Siri asks how much')).toBeVisible();
	});
});
