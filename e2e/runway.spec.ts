import { logEntry, moveClock, setUpBudget } from './support/actions';
import { expect, test } from './support/fixtures';
import { addAsset, openPortfolioTab } from './support/portfolio-actions';

test.beforeEach(async ({ page }) => {
	await setUpBudget(page, { savings: '7000' });
	await logEntry(page, '400');
});

test('Runway says how many more days of data it needs', async ({ page }) => {
	await moveClock(page, '2027-06-03T09:00');
	await page.getByTestId('daily-runway').click();

	await expect(page.getByTestId('runway-figure')).toHaveText('Not enough data');
	await expect(page.getByTestId('runway-detail')).toContainText('5 more days');
});

test.describe('after ten days', () => {
	test.beforeEach(({ page }) => moveClock(page, '2027-06-11T09:00'));

	test('Daily shows the end date, and Runway how it is built', async ({ page }) => {
		await page.getByRole('button', { name: /^Lasts until 19 Sept? 2027/ }).click();

		await expect(page.getByTestId('runway-figure')).toHaveText('100 days');
		await expect(page.getByTestId('runway-everyday')).toContainText('€40.00');
		await expect(page.getByTestId('runway-bills')).toContainText('€30.00');
		await expect(page.getByTestId('runway-average')).toContainText('€70.00');
	});

	test('a chosen date gives the daily spend that reaches it', async ({ page }) => {
		await page.getByTestId('daily-runway').click();
		await page.getByLabel('Until', { exact: true }).fill('2027-10-29');

		await expect(page.getByTestId('runway-required')).toContainText('€50.00');
	});

	test('switching an asset off shortens the runway', async ({ page }) => {
		await openPortfolioTab(page);
		await addAsset(page, 'Cash', { Name: 'Deposit account', 'Total value': '3500' });
		await page.getByRole('tab', { name: 'Daily' }).click();
		await page.getByTestId('daily-runway').click();
		await expect(page.getByTestId('runway-figure')).toHaveText('150 days');

		await page.getByRole('switch', { name: /^Deposit account/ }).click();
		await expect(page.getByTestId('runway-figure')).toHaveText('100 days');
	});
});
