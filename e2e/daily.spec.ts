import {
	expectFigure,
	getButton,
	logEntry,
	moveClock,
	openApp,
	setUpBudget,
} from './support/actions';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => setUpBudget(page));

test('check 1: income 3000 and bills 900 show 70.00 on day 1 of 30', async ({ page }) => {
	await expectFigure(page, '€70.00');
	await expect(page.getByText('Nothing spent today')).toBeVisible();
});

test('check 2: spending 40 leaves 30.00, and the next fund is 71.03', async ({ page }) => {
	await logEntry(page, '40');
	await expectFigure(page, '€30.00');

	await moveClock(page, '2027-06-02T08:00');
	await expectFigure(page, '€71.03');
	await expect(page.getByTestId('daily-note')).toHaveText(
		'€1.03 above plan: you spent less earlier.'
	);
});

test('check 3: 10 of 70 left shows an amber dot, and 20 more a red negative figure', async ({
	page,
}) => {
	await logEntry(page, '60');
	await expect(page.getByTestId('daily-dot-near')).toHaveCSS(
		'background-color',
		'rgb(176, 106, 10)'
	);
	await expect(page.getByTestId('daily-figure')).toHaveCSS('color', 'rgb(29, 25, 19)');

	await logEntry(page, '20');
	await expectFigure(page, '−€10.00');
	await expect(page.getByTestId('daily-figure')).toHaveCSS('color', 'rgb(180, 42, 42)');
});

test('an entry survives a restart right after the sheet closes', async ({ page }) => {
	await logEntry(page, '12.50');
	await openApp(page);
	await expectFigure(page, '€57.50');
});

test('the day rolls over at midnight while the app is open', async ({ page }) => {
	await logEntry(page, '40');
	await moveClock(page, '2027-06-01T23:59:58');
	await expectFigure(page, '€71.03');
});

test('the evening note says how the day is closing', async ({ page }) => {
	await logEntry(page, '40');
	await moveClock(page, '2027-06-01T18:00');
	await expect(page.getByTestId('daily-note')).toHaveText(
		'Closing €30.00 under. Tomorrow starts at €71.03.'
	);
});

test('one-off income leaves today alone and shows from tomorrow', async ({ page }) => {
	await logEntry(page, '290', { kind: 'Income' });
	await expectFigure(page, '€70.00');
	await expect(page.getByTestId('daily-note')).toHaveText('From tomorrow: €80.00');
});

test('Breakdown shows the pool and both tomorrows', async ({ page }) => {
	await logEntry(page, '40');
	await getButton(page, /^Breakdown/).click();
	await expect(page.getByTestId('breakdown-pool')).toContainText('€2,100.00');
	await expect(page.getByTestId('breakdown-stop-now')).toContainText('€71.03');
	await expect(page.getByTestId('breakdown-all-used')).toContainText('€70.00');
});

test('Breakdown reads "already used" once today is overspent', async ({ page }) => {
	await logEntry(page, '80');
	await openApp(page, '/breakdown');
	await expect(page.getByTestId('breakdown-all-used')).toContainText('Already used');
});

test('a second tab waits until the first one closes', async ({ page, context }) => {
	const secondPage = await context.newPage();
	await secondPage.goto('/');
	await expect(secondPage.getByText('Evenday is open in another tab')).toBeVisible();
	await page.close();
	await expectFigure(secondPage, '€70.00');
});

test('a date before set-up shows a notice until the date is corrected', async ({ page }) => {
	const notice = getButton(page, /^Check your phone’s date/);
	await moveClock(page, '2027-05-10T09:00');
	await expect(notice).toContainText('10 May 2027');

	await moveClock(page, '2027-06-01T10:00');
	await expect(notice).toBeHidden();
});
