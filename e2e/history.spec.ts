import type { Page } from '@playwright/test';

import {
	expectFigure,
	getButton,
	loadSample,
	logEntry,
	moveClock,
	openApp,
	setUpBudget,
	simulatePurchaseEvent,
} from './support/actions';
import { expect, test } from './support/fixtures';

function getChoice(page: Page, name: string) {
	return page.getByRole('radio', { name });
}

async function confirmClose(page: Page) {
	await page.getByTestId('close-confirm').click();
	await expect(page.getByRole('dialog')).toBeHidden();
}

/** Spends `amount` of June's 2100.00 and reaches 1 July with every day logged. */
async function completeJune(page: Page, amount: string) {
	await logEntry(page, amount);
	for (const day of ['2027-06-11', '2027-06-21', '2027-07-01'])
		await moveClock(page, `${day}T09:00`);
}

test('three months with an absence, a back-dated entry, a refund and both kinds of close', async ({
	page,
}) => {
	await setUpBudget(page);

	await test.step('June: 400 + 900 − 150 + 350 spent', async () => {
		await logEntry(page, '400', { category: 'Groceries' });
		await moveClock(page, '2027-06-12T09:00');
		await expectFigure(page, '€89.47'); // 1700 / 19
		await logEntry(page, '900', { category: 'Shopping' });
		await moveClock(page, '2027-06-24T09:00');
		await logEntry(page, '150', { kind: 'Refund', category: 'Shopping' });
		await logEntry(page, '350', { category: 'Groceries', day: '2027-06-20' });
		await expectFigure(page, '€264.28'); // 800 / 7 + 150
	});

	await test.step('the leftover of June goes to the vault and charges no pool', async () => {
		await moveClock(page, '2027-07-01T09:00');
		await getButton(page, /^Close June/).click();
		await expect(page.getByTestId('close-leftover')).toHaveText('€600.00');
		await expect(getChoice(page, 'Move to the vault')).toContainText('from €0.00 to €600.00');
		await confirmClose(page);
		await moveClock(page, '2027-07-05T09:00');
		await expectFigure(page, '€77.77'); // 2100 / 27
	});

	await test.step('after an absence, the stated leftover of July is carried', async () => {
		await logEntry(page, '300', { category: 'Groceries' });
		await moveClock(page, '2027-08-03T09:00');
		await getButton(page, /^Close July/).click();
		await expect(page.getByRole('dialog')).toContainText('26 days weren’t logged');
		await page.getByTestId('balance-amount').fill('140');
		await expect(getChoice(page, 'Move to the vault')).toContainText('from €600.00 to €740.00');
		await getChoice(page, 'Add to the current month').click();
		await expect(getChoice(page, 'Add to the current month')).toContainText('€77.41'); // (2240 − 72.41) / 28
		await confirmClose(page);
		await expectFigure(page, '€72.41'); // 2100 / 29
		await moveClock(page, '2027-08-04T09:00');
		await expectFigure(page, '€80.00'); // 2240 / 28
	});

	await test.step('History shows the three months after a restart', async () => {
		await openApp(page, '/history');
		await expect(page.getByTestId('history-month')).toHaveText(
			[
				'August 2027 €2,240.00 left Budget €2,240.00 Spent €0.00 Saved €0.00 1 day under 0 days over 2 not logged',
				'July 2027 Closed Budget €2,100.00 Spent €1,960.00 Saved €140.00 4 days under 1 day over 26 not logged',
				'June 2027 Closed Budget €2,100.00 Spent €1,500.00 Saved €600.00 27 days under 3 days over',
			],
			{ useInnerText: true }
		);
	});

	await test.step('the detail of July compares its categories with June', async () => {
		await getButton(page, /^July 2027/).click();
		await expect(page.getByTestId('month-category')).toHaveText(
			['Groceries €300.00 June: €750.00 −€450.00', 'Shopping €0.00 June: €750.00 −€750.00'],
			{ useInnerText: true }
		);
	});

	await test.step('the correction of July shows as spending that was not logged', async () => {
		await expect(page.getByTestId('month-spent')).toContainText(
			'Includes €1,660.00 not logged'
		);
	});

	await test.step('the back-dated entry changed the status of its day, not the fund', async () => {
		await getButton(page, 'Previous month').click();
		await getButton(page, /^Sunday,? 20 June/).click();
		await expect(page.getByTestId('month-day')).toContainText(
			'€277.28 over €350.00 of €72.72',
			{ useInnerText: true }
		); // 800 / 11
	});
});

test.describe('Close Month', () => {
	test.beforeEach(({ page }) => setUpBudget(page, { savings: '100' }));

	test('a deficit is covered from the vault', async ({ page }) => {
		await completeJune(page, '2160');
		await getButton(page, /^Close June/).click();
		await getChoice(page, 'Cover from the vault').click();
		await expect(getChoice(page, 'Cover from the vault')).toContainText(
			'from €100.00 to €40.00'
		);
		await confirmClose(page);

		await openApp(page, '/history/2027-06');
		await expect(page.getByTestId('month-leftover')).toHaveText(
			'Shortfall Covered from the vault −€60.00',
			{ useInnerText: true }
		);
	});

	test('a deficit above the vault balance is refused', async ({ page }) => {
		await completeJune(page, '2400');
		await getButton(page, /^Close June/).click();
		await getChoice(page, 'Cover from the vault').click();
		await page.getByTestId('close-confirm').click();

		await expect(page.getByRole('alert')).toContainText('It holds €100.00');
	});

	test('a leftover that is left out does not reach the next pool', async ({ page }) => {
		await completeJune(page, '1500');
		await getButton(page, /^Close June/).click();
		await getChoice(page, 'Leave it out').click();
		await confirmClose(page);

		await moveClock(page, '2027-07-02T09:00');
		await expectFigure(page, '€70.00'); // 2100 / 30
	});

	test('an early close is refused', async ({ page }) => {
		await page.goto('/close-month?id=2027-06');

		await expect(page.getByRole('dialog')).toContainText('only after its last day');
	});

	test('a repeated close is refused', async ({ page }) => {
		await completeJune(page, '2100');
		await getButton(page, /^Close June/).click();
		await confirmClose(page);
		await page.goto('/close-month?id=2027-06');

		await expect(page.getByRole('dialog')).toContainText('already closed');
	});

	test('an out-of-order close leads to the earlier month', async ({ page }) => {
		await moveClock(page, '2027-08-03T09:00');
		await page.goto('/close-month?id=2027-07');
		await expect(page.getByRole('dialog')).toContainText('Close the earlier months first.');
		await getButton(page, 'Close June').click();

		await expect(page.getByRole('dialog', { name: 'June 2027' })).toBeVisible();
	});

	test('days that were not logged require the actual leftover', async ({ page }) => {
		await moveClock(page, '2027-07-01T09:00');
		await getButton(page, /^Close June/).click();
		await page.getByTestId('close-confirm').click();

		await expect(page.getByRole('alert')).toHaveText('Enter an amount.');
	});
});

test.describe('Close Month with a vault in dollars', () => {
	test.beforeEach(async ({ page, market }) => {
		await market.setRate('USD', 1.1);
		await setUpBudget(page);
		await page.goto('/vault-goal');
		await page.getByRole('dialog').getByRole('button', { name: 'Vault currency' }).click();
		await getChoice(page, 'USD').click();
		await page.getByTestId('goal-save').click();
		await completeJune(page, '1500');
		await getButton(page, /^Close June/).click();
	});

	test('the leftover is converted at the market rate', async ({ page }) => {
		await expect(getChoice(page, 'Move to the vault')).toContainText('to US$660.00');
		await confirmClose(page);

		await page.getByRole('tab', { name: 'Vault' }).click();
		await expect(page.getByTestId('vault-balance')).toHaveText('US$660.00');
	});

	test('a zero rate is refused', async ({ page }) => {
		await page.getByTestId('rate-input').fill('0');
		await page.getByTestId('close-confirm').click();

		await expect(page.getByRole('alert')).toHaveText('This must be more than zero.');
	});
});

test.describe('Correct my balance', () => {
	test.beforeEach(({ page }) => setUpBudget(page));

	test('ended months are closed in turn before the balance is asked', async ({ page }) => {
		await moveClock(page, '2027-08-11T09:00');
		await getButton(page, /^Correct my balance/).click();
		for (const month of ['June', 'July']) {
			await getButton(page, `Close ${month}`).click();
			await page.getByTestId('balance-amount').fill('0');
			await page.getByTestId('close-confirm').click();
		}
		await page.getByRole('textbox', { name: 'Left to spend' }).fill('1000');
		await page.getByTestId('balance-save').click();
		await expect(page.getByRole('dialog')).toBeHidden();

		await moveClock(page, '2027-08-12T09:00');
		await expectFigure(page, '€50.00'); // 1000 / 20
	});

	test('choosing Short saves a negative balance', async ({ page }) => {
		await moveClock(page, '2027-06-20T09:00');
		await getButton(page, /^Correct my balance/).click();
		await getChoice(page, 'Short').click();
		await page.getByTestId('balance-amount').fill('50');
		await page.getByTestId('balance-save').click();
		await expect(page.getByRole('dialog')).toBeHidden();

		await moveClock(page, '2027-06-21T09:00');
		await expect(page.getByTestId('daily-note')).toContainText('€50.00 short');
	});
});

test('entries from before set-up are reachable', async ({ page }) => {
	await setUpBudget(page);
	await logEntry(page, '25', { note: 'Concert', day: '2027-04-10' });
	await getButton(page, 'History').click();
	await getButton(page, /^April 2027/).click();

	await expect(getButton(page, /^Concert/)).toContainText('€25.00');
});

test('ten years of months are virtualised', async ({ page }) => {
	await openApp(page);
	await loadSample(page, { seed: 1, monthCount: 120, expenseCount: 1500 });
	await simulatePurchaseEvent(page, 'purchase');
	await getButton(page, 'History').click();

	await expect(getButton(page, /^February 2027/)).toBeVisible();
	expect(await page.getByTestId('history-month').count()).toBeLessThan(30);
});
