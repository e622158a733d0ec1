/** What a user does on the screens that most tests pass through. */
import { expect, type Page } from '@playwright/test';

import { openApp } from '../../dev/browser/preview-page';

export {
	loadSample,
	moveClock,
	openApp,
	simulatePurchaseEvent,
} from '../../dev/browser/preview-page';

export function getButton(page: Page, name: string | RegExp) {
	return page.getByRole('button', { name, exact: true });
}

/** Opens the row or chip that starts with `label` and chooses `option`. */
export async function chooseOption(page: Page, label: string, option: string | RegExp) {
	await getButton(page, new RegExp(`^${label}`)).click();
	await page.getByRole('radio', { name: option, exact: true }).click();
}

export async function continueOnboarding(page: Page, nextTestId: string) {
	await page.getByTestId('setup-next').click();
	await expect(page.getByTestId(nextTestId)).toBeVisible();
}

/** Onboards a new user on a period's first day. The defaults give 70.00 a day in June. */
export async function setUpBudget(
	page: Page,
	{ income = '3000', bills = '900', savings = '' } = {}
) {
	await openApp(page);
	await page.getByTestId('welcome-start').click();
	await page.getByTestId('setup-income').fill(income);
	await continueOnboarding(page, 'setup-bills');
	await page.getByTestId('setup-bills').fill(bills);
	await continueOnboarding(page, 'setup-savings');
	await page.getByTestId('setup-savings').fill(savings);
	await continueOnboarding(page, 'setup-figure');
	await continueOnboarding(page, 'daily-figure');
}

export async function openLogSheet(page: Page, amount: string) {
	await page.getByTestId('log-open').click();
	await page.getByTestId('log-amount').fill(amount);
}

export async function submitLogSheet(page: Page) {
	await page.getByTestId('log-add').click();
	await expect(page.getByRole('dialog')).toBeHidden();
}

type EntryOptions = { kind?: 'Income' | 'Refund'; note?: string; day?: string; category?: string };

export async function logEntry(
	page: Page,
	amount: string,
	{ kind, note, day, category }: EntryOptions = {}
) {
	await openLogSheet(page, amount);
	if (kind) await chooseOption(page, 'Type of entry', kind);
	if (category) await page.getByRole('dialog').getByRole('radio', { name: category }).click();
	if (note) await page.getByRole('textbox', { name: 'Note' }).fill(note);
	if (day) await page.getByLabel('Date', { exact: true }).fill(day);
	await submitLogSheet(page);
}

export async function expectFigure(page: Page, text: string) {
	await expect(page.getByTestId('daily-figure')).toHaveText(text);
}
