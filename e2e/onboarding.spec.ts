import {
	chooseOption,
	continueOnboarding,
	expectFigure,
	getButton,
	openApp,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function startOnboarding(page, income) {
	await page.getByTestId('welcome-start').click();
	await page.getByTestId('setup-income').fill(income);
}

async function skipOptionalSteps(page, nextTestId) {
	for (const testId of ['setup-bills', 'setup-savings', nextTestId])
		await continueOnboarding(page, testId);
}

test.beforeEach(({ page }) => openApp(page));

test.describe('on a Brazilian phone', () => {
	test.use({ locale: 'pt-BR' });

	test('Welcome defaults to the phone’s language and currency', async ({ page }) => {
		await expect(getButton(page, 'Moeda principal BRL')).toBeVisible();
	});
});

test('the chosen language survives a restart', async ({ page }) => {
	await chooseOption(page, 'Language', 'Deutsch');
	await openApp(page);
	await expect(page.getByTestId('welcome-start')).toHaveText('Neu beginnen');
});

test('the main currency is found by name', async ({ page }) => {
	await getButton(page, /^Main currency/).click();
	await page.getByRole('searchbox').fill('korean');
	await page.getByRole('radio', { name: 'KRW' }).click();
	await startOnboarding(page, '3000000');
	await skipOptionalSteps(page, 'setup-figure');
	await expect(page.getByTestId('setup-figure')).toHaveText('₩100,000');
});

test('an empty income is refused', async ({ page }) => {
	await startOnboarding(page, '');
	await page.getByTestId('setup-next').click();
	await expect(page.getByRole('alert')).toHaveText('Enter an amount.');
});

test('income in another currency converts at the market rate', async ({ page, market }) => {
	await market.setRate('USD', 1.25);
	await startOnboarding(page, '3000');
	await chooseOption(page, 'Currency', /^USD/);
	await expect(page.getByTestId('rate-input')).toHaveValue('0.8');
	await skipOptionalSteps(page, 'setup-figure');
	await expect(page.getByTestId('setup-figure')).toHaveText('€80.00');
});

test('fortnightly pay counts each pay day of the month', async ({ page }) => {
	await startOnboarding(page, '1200');
	await chooseOption(page, 'How often', 'Every two weeks');
	await page.getByLabel('Next pay day').fill('2027-06-04');
	await skipOptionalSteps(page, 'setup-figure');
	await expect(page.getByTestId('setup-figure')).toHaveText('€80.00');
});

test('without income, Daily asks for it', async ({ page }) => {
	await startOnboarding(page, '');
	await getButton(page, 'I have no regular income').click();
	for (const testId of ['setup-savings', 'setup-balance']) await continueOnboarding(page, testId);
	await page.getByTestId('setup-next').click();
	await getButton(page, 'Start my first day').click();
	await expect(getButton(page, 'Add income')).toBeVisible();
});

test.describe('in the middle of a period', () => {
	test.use({ startTime: '2027-01-14T09:00' });

	test('what is left until pay day sets the figure', async ({ page }) => {
		await startOnboarding(page, '3100');
		await chooseOption(page, 'Pay day', '25');
		await skipOptionalSteps(page, 'setup-balance');
		await expect(page.getByTestId('setup-balance')).toHaveValue('1100.00');
		await page.getByTestId('setup-balance').fill('180');
		await continueOnboarding(page, 'setup-figure');
		await continueOnboarding(page, 'daily-figure');
		await expectFigure(page, '€16.36');
	});
});

test('a double tap on Continue does not skip the next step', async ({ page }) => {
	await startOnboarding(page, '3000');
	await page.getByTestId('setup-next').dblclick({ delay: 30 });
	await expect(page.getByTestId('setup-bills')).toBeVisible();
});
