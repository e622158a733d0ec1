import { readFile } from 'node:fs/promises';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import {
	chooseOption,
	expectFigure,
	getButton,
	logEntry,
	openApp,
	setUpBudget,
	simulatePurchaseEvent,
} from './support/actions';
import { expect, test } from './support/fixtures';

const STATEMENT = [
	'Account;12345',
	'',
	'Date;Description;Amount;Fee',
	'Pending;Kiosk;-1,00;0',
	'01.06.2027;Landlord;-900,00;0',
	'01.06.2027;Café;-3,20;-0,10',
	'01.06.2027;Café;-3,20;-0,10',
	'20.05.2027;Market;-50,00;0',
].join('\r\n');
const AMBIGUOUS_FILE = 'Date,Note,Amount\n06/01/2027,Lunch,12.50';

async function chooseFile(page: Page, content: string | Buffer) {
	await openApp(page, '/import');
	const fileChooser = page.waitForEvent('filechooser');
	await getButton(page, 'Choose a CSV file').click();
	const file = { name: 'statement.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
	await (await fileChooser).setFiles(file);
}

async function finishImport(page: Page, buttonName: string) {
	await getButton(page, buttonName).click();
	await getButton(page, 'Done').click();
}

async function answerQuestion(page: Page, answer: string) {
	await page.getByRole('radio', { name: answer }).click();
	await getButton(page, 'Continue').click();
}

async function exportCsv(page: Page) {
	await simulatePurchaseEvent(page, 'purchase');
	await openApp(page, '/export');
	const download = page.waitForEvent('download');
	await page.getByTestId('export-csv').click();
	return readFile(await (await download).path());
}

test.beforeEach(({ page }) => setUpBudget(page));

test('an import counts new rows, but neither a posted bill nor rows before set-up', async ({
	page,
}) => {
	await chooseFile(page, STATEMENT);
	await expect(page.getByTestId('import-out')).toContainText('€56.40');

	await finishImport(page, 'Import 3 entries');

	await expectFigure(page, '€63.60');
});

test('Undo takes back the whole import', async ({ page }) => {
	await chooseFile(page, STATEMENT);
	await finishImport(page, 'Import 3 entries');
	await expectFigure(page, '€63.60');

	await getButton(page, 'Undo').click();

	await expectFigure(page, '€70.00');
});

test('the user can untick a new row and tick a matched one', async ({ page }) => {
	await chooseFile(page, STATEMENT);

	await page.getByRole('checkbox', { name: 'Café' }).first().uncheck();
	await page.getByRole('radio', { name: 'Already here' }).click();
	await page.getByRole('checkbox', { name: 'Recurring: Bills' }).check();

	await expect(page.getByTestId('import-out')).toContainText('€953.20');
});

test('skipped rows are listed with their reasons', async ({ page }) => {
	await chooseFile(page, STATEMENT);

	await getButton(page, /^Skipped rows/).click();

	await expect(page.getByText('Row 4 · Pending or cancelled')).toBeVisible();
});

test('choosing another amount column updates the totals', async ({ page }) => {
	await chooseFile(page, STATEMENT);

	await getButton(page, 'Columns and format').click();
	await chooseOption(page, 'Amount', /^Fee/);
	await getButton(page, 'Update preview').click();

	await expect(page.getByTestId('import-out')).toContainText('€0.20');
});

test('an ambiguous date and sign are asked, and the answers apply', async ({ page }) => {
	await chooseFile(page, AMBIGUOUS_FILE);

	await answerQuestion(page, 'Month first');
	await answerQuestion(page, 'Money out');
	await finishImport(page, 'Import 1 entry');

	await expectFigure(page, '€57.50');
});

test.describe('with the rate source down', () => {
	test.use({ expectedConsoleOutput: /503/ });

	test('foreign rows wait for a typed rate', async ({ page, market }) => {
		await market.setMode('unavailable');
		await chooseFile(page, 'Date,Note,Amount (USD)\n2027-06-01,Books,-20.00');
		await getButton(page, 'Continue').click();
		await getButton(page, 'Import 1 entry').click();
		await expect(page.getByRole('alert')).toHaveText('Enter the exchange rate.');

		await page.getByTestId('rate-input').fill('0,9');
		await finishImport(page, 'Import 1 entry');

		await expectFigure(page, '€52.00');
	});
});

test('a file without a table is refused with its cause', async ({ page }) => {
	await chooseFile(page, '%PDF-1.7\nstream');

	await expect(page.getByRole('alert')).toContainText('No table of dates and amounts');
});

test('a large file shows progress and can be cancelled', async ({ page }) => {
	await chooseFile(page, `Date,Note,Amount\n${'2027-01-01,Shop,-1.00\n'.repeat(250_000)}`);
	await expect(page.getByRole('progressbar', { name: 'Reading the file' })).toBeVisible();

	await getButton(page, 'Cancel').click();

	await expect(getButton(page, 'Choose a CSV file')).toBeVisible();
});

test('an export adds nothing to the phone that it came from', async ({ page }) => {
	await logEntry(page, '12.50');

	await chooseFile(page, await exportCsv(page));

	await expect(page.getByTestId('import-row')).toHaveCount(3);
	await expect(getButton(page, 'Nothing to import')).toBeDisabled();
});

test('an export imports into a new install with its note intact', async ({ page }) => {
	const note = '=SUM(A1), "Café"';
	await logEntry(page, '12.50', { note, category: 'Coffee' });
	const file = await exportCsv(page);
	await page.evaluate(() => globalThis.evendayDev.wipeAppData());
	await setUpBudget(page);

	await chooseFile(page, file);
	await finishImport(page, 'Import 1 entry');

	await expectFigure(page, '€57.50');
	await expect(page.getByTestId('transaction-row')).toContainText(`${note}Coffee`);
});

test('no step of an import has an accessibility violation', async ({ page }) => {
	async function expectAccessibleStep(heading: string) {
		await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
		expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
	}

	await chooseFile(page, 'Date,Note,Amount\n06/01/2027,Lunch,-$12.50\nPending,Kiosk,-$1.00');
	await expectAccessibleStep('One question');
	await answerQuestion(page, 'Month first');
	await expectAccessibleStep('Preview');
	for (const heading of ['Columns and format', 'Skipped rows']) {
		await getButton(page, new RegExp(`^${heading}`)).click();
		await expectAccessibleStep(heading);
		await getButton(page, 'Back').click();
	}
	await getButton(page, 'Continue').click();
	await expectAccessibleStep('Exchange rate');
	await page.getByTestId('rate-input').fill('0.9');
	await getButton(page, 'Import 1 entry').click();
	await expectAccessibleStep('Import');
});
