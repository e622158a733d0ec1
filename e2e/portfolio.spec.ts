import type { Page } from '@playwright/test';

import { startTouch } from '../dev/browser/touch';
import {
	chooseOption,
	getButton,
	loadSample,
	moveClock,
	openApp,
	setUpBudget,
	simulatePurchaseEvent,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
	addAsset,
	fillAssetSheet,
	openPortfolioTab,
	submitAssetSheet,
} from './support/portfolio-actions';

async function expectNetWorth(page: Page, text: string) {
	await expect(page.getByTestId('portfolio-figure')).toHaveText(text);
}

function readJuneSnapshots(page: Page) {
	return page.evaluate(() =>
		Object.values(
			globalThis.evendayDev.app.ledger.getState().savedLedger!.months['2027-06']!.snapshots
		)
	);
}

test.describe('with live prices', () => {
	test.use({ expectedConsoleOutput: /ERR_INTERNET_DISCONNECTED|status of 503/ });

	test.beforeEach(async ({ page, market }) => {
		await market.setPublicationTime('2027-06-01T06:45:00.000Z');
		await market.setPrice('stock:SAP:XETR', 200);
		await setUpBudget(page);
		await simulatePurchaseEvent(page, 'purchase');
		await openPortfolioTab(page);
	});

	test('check 8: airplane mode shows the last prices with the stale time, and saves no zero snapshot', async ({
		page,
		context,
	}) => {
		const footnotes = page.getByTestId('portfolio-footnotes');
		await addAsset(page, 'Stock', { Symbol: 'SAP:XETR', Quantity: '10' });
		await expect(footnotes).toHaveText('ExampleFeed · may be delayed · updated 08:45');
		await expect.poll(() => readJuneSnapshots(page)).toHaveLength(1);

		await context.setOffline(true);
		await moveClock(page, '2027-06-02T09:00');

		await expect(footnotes).toHaveText(
			'ExampleFeed · may be delayed · not updated since 1 Jun, 08:45'
		);
		await expectNetWorth(page, '€2,000.00');
		expect(await readJuneSnapshots(page)).toEqual([{ '2027-06-01': 2000_00 }]);
	});

	test('a feed that hangs leaves the last price with its stale time', async ({
		page,
		market,
	}) => {
		await addAsset(page, 'Stock', { Symbol: 'SAP:XETR', Quantity: '10' });
		await market.setMode('hang');
		await moveClock(page, '2027-06-01T10:00');

		await expect(page.getByTestId('portfolio-footnotes')).toContainText(
			'not updated since 08:45'
		);
		await expectNetWorth(page, '€2,000.00');
	});

	test('100 shares quoted at 250 pence are listed as £250.00 while net worth stays in euros', async ({
		page,
	}) => {
		await addAsset(page, 'Stock', { Name: 'Vodafone', Symbol: 'vod:lse', Quantity: '100' });
		await chooseOption(page, 'Display currency', /^GBP/);

		await expect(getButton(page, 'Vodafone 100 shares £250.00')).toBeVisible();
		await expectNetWorth(page, '€294.12');
	});

	test('an unknown symbol says so and offers a manual value', async ({ page }) => {
		await fillAssetSheet(page, 'Stock', { Symbol: 'NOPE', Quantity: '3' });
		await page.getByTestId('asset-save').click();
		await expect(page.getByRole('alert')).toContainText('doesn’t know NOPE');

		await getButton(page, 'Enter the value myself').click();
		await page.getByRole('textbox', { name: 'Total value' }).fill('450');
		await submitAssetSheet(page);
		await expectNetWorth(page, '€450.00');
	});
});

test('a free user who buys premium from the asset sheet keeps the draft', async ({ page }) => {
	await setUpBudget(page);
	await openPortfolioTab(page);
	await fillAssetSheet(page, 'Stock', { Symbol: 'AAPL', Quantity: '27' });
	await page.getByRole('switch', { name: /^Live price/ }).click();
	await page.getByTestId('premium-purchase').click();

	await submitAssetSheet(page);
	await expectNetWorth(page, '€5,000.00');
});

test.describe('with history', () => {
	test.use({ startTime: '2027-07-12T09:00' });

	test.beforeEach(async ({ page }) => {
		await openApp(page);
		await loadSample(page, { seed: 7, monthCount: 2, assetCount: 8 });
		await openPortfolioTab(page);
		await page.getByRole('radio', { name: '1 month' }).click();
		await expect(page.getByRole('slider')).toHaveAttribute('aria-valuemax', '30');
	});

	test('dragging a focused asset’s chart by touch shows its date and value until release', async ({
		page,
	}) => {
		const title = page.getByTestId('portfolio-title');
		const snapshot = await page.evaluate(() => {
			const { head, months } = globalThis.evendayDev.app.ledger.getState().ledger!;
			const bitcoin = head.portfolio.assets.find(({ name }) => name === 'Bitcoin')!;
			return months['2027-06']!.snapshots[bitcoin.id]!['2027-06-27']!;
		});
		await page.getByRole('radio', { name: 'Bitcoin' }).tap();
		await expectNetWorth(page, '€4,760.00');

		const touch = await startTouch(page.getByRole('slider'));
		await touch.moveBy(-180, 0);
		await expect(title).toHaveText('Bitcoin · 12 Jun');
		await touch.moveBy(180, 0);
		await expect(title).toHaveText('Bitcoin · 27 Jun');
		await expectNetWorth(
			page,
			(snapshot / 100).toLocaleString('en-IE', { style: 'currency', currency: 'EUR' })
		);

		await touch.release();
		await expectNetWorth(page, '€4,760.00');
	});

	test('a vertical drag on the chart scrolls the screen and does not scrub', async ({ page }) => {
		const title = page.getByTestId('portfolio-title');
		const touch = await startTouch(page.getByRole('slider'));
		await touch.moveBy(4, -150);

		await expect(title).not.toBeInViewport();
		await expect(title).toHaveText('Net worth');
	});

	test('arrow keys step through the chart’s points', async ({ page }) => {
		const chart = page.getByRole('slider', { name: 'Net worth over time' });
		await chart.press('ArrowLeft');
		await chart.press('ArrowLeft');

		await expect(chart).toHaveAttribute('aria-valuetext', /^10 Jul 2027, €[\d,.]+$/);
		await expect(page.getByTestId('portfolio-title')).toHaveText('Net worth · 10 Jul');
	});

	test('Undo brings back an archived asset', async ({ page }) => {
		await getButton(page, /^Bitcoin/).click();
		await getButton(page, 'Archive asset').click();
		await expect(getButton(page, 'Archived 1')).toBeVisible();

		await getButton(page, 'Undo').click();
		await expect(getButton(page, /^Bitcoin/)).toBeVisible();
	});
});
