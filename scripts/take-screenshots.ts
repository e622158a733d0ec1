/** Takes the README's screenshots from the preview build. */
import type { Page } from '@playwright/test';

import { moveClock, openApp } from '../dev/browser/preview-page';
import { withPreviewSession } from '../dev/browser/preview-session';
import { SAMPLE_PRESETS } from '../dev/samples/sample-ledger';

const ANIMATION_MS = 600;

async function saveScreenshot(page: Page, name: string): Promise<void> {
	await page.waitForTimeout(ANIMATION_MS);
	await page.screenshot({ path: `screenshots/${name}.png` });
}

void withPreviewSession('2027-06-12T13:00', async (openSample) => {
	const page = await openSample(SAMPLE_PRESETS.fewMonths, { deviceScaleFactor: 2 });
	await page.evaluate(() => globalThis.evendayDev.app.backup.connectAccount());
	await saveScreenshot(page, 'daily');

	for (const name of ['breakdown', 'vault', 'portfolio']) {
		await openApp(page, `/${name}`);
		await saveScreenshot(page, name);
	}

	await openApp(page, '/log?amount=12.50&category=groceries');
	await saveScreenshot(page, 'log');

	await page.emulateMedia({ colorScheme: 'dark' });
	await moveClock(page, '2027-06-12T19:40');
	await openApp(page, '/log?amount=57.30&category=eatingOut&note=Birthday%20dinner');
	await page.getByTestId('log-add').click();
	await page.getByTestId('toast').waitFor();
	await openApp(page);
	await saveScreenshot(page, 'daily-dark');
});
