import {
	chooseOption,
	expectFigure,
	getButton,
	logEntry,
	moveClock,
	openApp,
	openLogSheet,
	setUpBudget,
	submitLogSheet,
} from './support/actions';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => setUpBudget(page));

test('the sheet opens with the amount focused and the last category chosen', async ({ page }) => {
	await logEntry(page, '3', { category: 'Coffee' });
	await page.getByTestId('log-open').click();
	await expect(page.getByTestId('log-amount')).toBeFocused();
	await expect(page.getByRole('radio', { name: 'Coffee' })).toBeChecked();
});

test('typing shows what the amount leaves today and tomorrow', async ({ page }) => {
	await openLogSheet(page, '40');
	await expect(page.getByText('Leaves €30.00 today · tomorrow €71.03')).toBeVisible();
});

test('each bad amount gets its own message and keeps the form', async ({ page }) => {
	await page.getByTestId('log-open').click();
	for (const [amount, message] of [
		['', 'Enter an amount.'],
		['0', 'The amount must be more than zero.'],
		['-5', 'The amount can’t be negative.'],
		['10000001', 'The amount can be 10,000,000 at most.'],
		['1.234', 'Use two decimals at most.'],
	]) {
		await page.getByTestId('log-amount').fill(amount);
		await page.getByTestId('log-add').click();
		await expect(page.getByRole('alert')).toHaveText(message);
		await expect(page.getByTestId('log-amount')).toHaveValue(amount);
	}
});

test('a failed save says so and keeps the input for a retry', async ({ page }) => {
	const setDiskFull = (isFull) =>
		page.evaluate(
			(value) => evendayDev.services.files.disk.setState({ isFull: value }),
			isFull
		);
	await openLogSheet(page, '12');
	await setDiskFull(true);
	await page.getByTestId('log-add').click();
	await expect(page.getByRole('alert')).toContainText('couldn’t be saved');

	await setDiskFull(false);
	await submitLogSheet(page);
	await expectFigure(page, '€58.00');
});

test('a double tap adds once', async ({ page }) => {
	await openLogSheet(page, '10');
	await page.getByTestId('log-add').evaluate((button: HTMLElement) => {
		button.click();
		button.click();
	});
	await expect(page.getByRole('dialog')).toBeHidden();
	await openApp(page);
	await expectFigure(page, '€60.00');
});

test('Undo removes the added entry', async ({ page }) => {
	await logEntry(page, '10');
	await getButton(page, 'Undo').click();
	await expectFigure(page, '€70.00');
});

test('a row opens its entry for editing', async ({ page }) => {
	await logEntry(page, '10');
	await page.getByTestId('transaction-row').click();
	await page.getByTestId('log-amount').fill('25');
	await submitLogSheet(page);
	await expectFigure(page, '€45.00');
});

test('Undo brings a deleted entry back', async ({ page }) => {
	await logEntry(page, '10');
	await page.getByTestId('transaction-row').click();
	await getButton(page, 'Delete').click();
	await expectFigure(page, '€70.00');
	await getButton(page, 'Undo').click();
	await expectFigure(page, '€60.00');
});

test('a habit is logged in two taps', async ({ page }) => {
	await logEntry(page, '3.20', { note: 'Flat white' });
	await logEntry(page, '3.20', { note: 'Flat white' });
	await page.getByTestId('log-open').click();
	await getButton(page, 'Log Flat white 3.20').click();
	await expectFigure(page, '€60.40');
	await expect(getButton(page, 'Undo')).toBeVisible();
});

test('the operator keys build a calculation whose result shows before Add', async ({ page }) => {
	await openLogSheet(page, '48');
	await getButton(page, 'Divided by').click();
	await page.keyboard.type('4');
	await expect(page.getByText('= €12.00')).toBeVisible();
	await submitLogSheet(page);
	await expectFigure(page, '€58.00');
});

test('a purchase spread over twelve months counts like a bill', async ({ page }) => {
	await openLogSheet(page, '840');
	await chooseOption(page, 'Spread over', '12');
	await expect(page.getByText('€70.00 a month')).toBeVisible();
	await submitLogSheet(page);
	await expectFigure(page, '€70.00');

	await moveClock(page, '2027-07-01T09:00');
	await getButton(page, /^Breakdown/).click();
	await expect(page.getByTestId('breakdown-spreadCosts')).toContainText('−€70.00');
});

test('a cold link fills the sheet in and writes nothing', async ({ page }) => {
	await openApp(page, '/log?amount=12&category=transport&note=Night%20bus');
	await expect(page.getByTestId('log-amount')).toHaveValue('12.00');
	await expect(page.getByRole('radio', { name: 'Transport' })).toBeChecked();
	await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Night bus');
	await getButton(page, 'Cancel').click();
	await expectFigure(page, '€70.00');
});

test('Escape closes the sheet and returns focus', async ({ page }) => {
	await openLogSheet(page, '');
	await page.keyboard.press('Escape');
	await expect(page.getByTestId('log-open')).toBeFocused();
});

test('a tap outside the sheet asks before discarding typed input', async ({ page }) => {
	await openLogSheet(page, '12');
	await page.mouse.click(100, 3);
	await getButton(page, 'Keep editing').click();
	await expect(page.getByTestId('log-amount')).toHaveValue('12');
});
