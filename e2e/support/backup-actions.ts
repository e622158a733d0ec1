import { expect, type Page } from '@playwright/test';

import { createAccountClient, type AccountClient } from '../../dev/backend/google/account-client';
import { getButton, openApp } from './actions';
import { test as base } from './fixtures';

export const test = base.extend<{ google: AccountClient }>({
	google: ({ backend }, provide) => provide(createAccountClient(`${backend.standInUrl}/google`)),
});

export async function expectBackupStatus(page: Page, text: string) {
	await expect(page.getByTestId('backup-status').filter({ visible: true })).toContainText(text);
}

/** Signs in on the Backup screen and waits for the first copy. */
export async function connectDrive(page: Page) {
	await openApp(page, '/backup');
	await page.getByTestId('backup-connect').click();
	await expectBackupStatus(page, 'Backed up');
}

/** Deletes the app's data and opens "Restore from backup" on Welcome. */
export async function reinstallAndOpenRestore(page: Page) {
	await page.evaluate(() => globalThis.evendayDev.wipeAppData());
	await openApp(page);
	await getButton(page, 'Restore from backup').click();
}

export async function chooseRestoreFile(page: Page, text: string) {
	const fileChooser = page.waitForEvent('filechooser');
	await page.getByTestId('restore-file').filter({ visible: true }).click();
	await (
		await fileChooser
	).setFiles({ name: 'evenday.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

/** Runs a dev panel action that reloads the page. */
export async function damageRecords(
	page: Page,
	action: 'Damage oldest month' | 'Damage all records'
) {
	await page.keyboard.press('F2');
	await Promise.all([page.waitForEvent('load'), getButton(page, action).click()]);
}

/** Returns every record as it is stored on disk. */
export function readStoredRecords(page: Page) {
	return page.evaluate(async () => {
		const { head, readMonth } = globalThis.evendayDev.app.ledger.database.getReader();
		const months = await Promise.all(Object.keys(head.monthSummaries).sort().map(readMonth));
		return { head, months };
	});
}
