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

async function openDollarExpense(page: Page) {
	await openLogSheet(page, '100');
	await chooseOption(page, 'Currency', /^USD/);
}

test.beforeEach(({ page }) => setUpBudget(page));

test('check 4: an expense logged at a rate of 0.9 keeps its amount when the rate changes', async ({
	page,
	market,
}) => {
	await market.setRate('USD', 1 / 0.9);
	await openDollarExpense(page);
	await expect(page.getByTestId('rate-input')).toHaveValue('0.9');
	await submitLogSheet(page);
	await expectFigure(page, '−€20.00');

	await market.setRate('USD', 2);
	await moveClock(page, '2027-06-01T10:00');
	await openDollarExpense(page);
	await expect(page.getByTestId('rate-input')).toHaveValue('0.5');
	await openApp(page);
	await expect(page.getByTestId('transaction-row').filter({ hasText: '$100.00' })).toContainText(
		'€90.00'
	);
	await expectFigure(page, '−€20.00');
});

test.describe('without a cached rate', () => {
	// The browser itself logs each failed request.
	test.use({ expectedConsoleOutput: /Failed to load resource/ });

	test('offline, the sheet asks for the rate and uses the typed one', async ({
		page,
		context,
	}) => {
		await context.setOffline(true);
		await openDollarExpense(page);
		await page.getByTestId('log-add').click();
		await expect(page.getByRole('alert')).toHaveText('Enter the exchange rate.');

		await page.getByTestId('rate-input').fill('0,925');
		await submitLogSheet(page);
		await expectFigure(page, '−€22.50');
	});

	test('a hanging source does not prevent logging', async ({ page, market }) => {
		await market.setMode('hang');
		await openDollarExpense(page);
		await expect(
			page.getByText('No rate is available yet. Type the one you got.')
		).toBeVisible();
		await page.getByTestId('rate-input').fill('0.5');
		await submitLogSheet(page);
		await expectFigure(page, '€20.00');
	});
});

test('the last good rate is still offered after the source hangs', async ({ page, market }) => {
	await openDollarExpense(page);
	await expect(page.getByTestId('rate-input')).toHaveValue('0.925926');
	await getButton(page, 'Cancel').click();

	await market.setMode('hang');
	await moveClock(page, '2027-06-01T10:00');
	await openDollarExpense(page);
	await submitLogSheet(page);
	await expectFigure(page, '−€22.59');
});

test.describe('changing the main currency to USD', () => {
	test.beforeEach(async ({ page }) => {
		await openApp(page, '/main-currency');
		await page.getByRole('radio', { name: 'USD' }).click();
		await expect(page.getByTestId('rate-input')).toHaveValue('1.08');
	});

	test('Daily shows the previewed figure, also after a restart', async ({ page }) => {
		await page.getByTestId('rate-input').fill('1,1');
		await expect(page.getByTestId('currency-preview')).toHaveText('US$77.00');
		await page.getByTestId('currency-confirm').click();
		await expectFigure(page, 'US$77.00');
		await openApp(page);
		await expectFigure(page, 'US$77.00');
	});

	test('Undo restores the euro figure', async ({ page }) => {
		await page.getByTestId('currency-confirm').click();
		await expectFigure(page, 'US$75.60');
		await getButton(page, 'Undo').click();
		await expectFigure(page, '€70.00');
	});

	for (const [rate, message] of [
		['0', 'This must be more than zero.'],
		['1.0.8x', 'That isn’t a number. Use digits and one decimal mark.'],
		['999999999', 'At this rate the amount is too large. Check the rate.'],
	] as const) {
		test(`the rate ${rate} is refused`, async ({ page }) => {
			await page.getByTestId('rate-input').fill(rate);
			await page.getByTestId('currency-confirm').click();
			await expect(page.getByRole('alert')).toHaveText(message);
		});
	}
});
