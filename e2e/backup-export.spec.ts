import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { SAMPLE_PRESETS } from '../dev/samples/sample-ledger';
import { DATA_MODEL_FIELDS } from '../test/storage/data-model-fields';
import { loadSample, openApp, simulatePurchaseEvent } from './support/actions';
import {
	chooseRestoreFile,
	readStoredRecords,
	reinstallAndOpenRestore,
} from './support/backup-actions';
import { expect, test } from './support/fixtures';

async function exportAsPremiumUser(page: Page, format: 'json' | 'csv') {
	await simulatePurchaseEvent(page, 'purchase');
	await openApp(page, '/export');
	const download = page.waitForEvent('download');
	await page.getByTestId(`export-${format}`).click();
	expect((await download).suggestedFilename()).toBe(`evenday-2027-06-01.${format}`);
	return readFile(await (await download).path(), 'utf8');
}

test.beforeEach(async ({ page }) => {
	await openApp(page);
	await loadSample(page, SAMPLE_PRESETS.fewMonths);
});

test('check 12: a premium user’s JSON export contains every entity of the data model', async ({
	page,
}) => {
	const document = JSON.parse(await exportAsPremiumUser(page, 'json'));

	for (const [entity, fields] of Object.entries(DATA_MODEL_FIELDS)) {
		const [record] = [document[entity]].flat();
		expect(Object.keys(record), entity).toEqual(expect.arrayContaining(fields.split(' ')));
	}
});

test('the CSV export has a header and one row for each entry', async ({ page }) => {
	const csv = await exportAsPremiumUser(page, 'csv');

	const { months } = await readStoredRecords(page);
	expect(csv.split('\r\n')).toHaveLength(
		months.flatMap((month) => month.transactions).length + 1
	);
});

test('a free user’s export waits for the purchase', async ({ page }) => {
	await openApp(page, '/export');
	await page.getByTestId('export-json').click();

	const download = page.waitForEvent('download');
	await page.getByTestId('premium-purchase').click();

	expect((await download).suggestedFilename()).toBe('evenday-2027-06-01.json');
});

test('a reformatted export with a byte order mark restores on a new install', async ({ page }) => {
	const document = JSON.parse(await exportAsPremiumUser(page, 'json'));
	const { months } = await readStoredRecords(page);

	await reinstallAndOpenRestore(page);
	await chooseRestoreFile(
		page,
		`\uFEFF${JSON.stringify(document, null, 2).replaceAll('\n', '\r\n')}`
	);

	await expect(page.getByTestId('daily-figure')).toBeVisible();
	const restored = await readStoredRecords(page);
	expect(restored.months.map((month) => month.transactions)).toEqual(
		months.map((month) => month.transactions)
	);
});

test('each bad file is refused with its cause, and the records stay', async ({ page }) => {
	const text = await exportAsPremiumUser(page, 'json');
	const document = JSON.parse(text);
	const textByCause = {
		'This file is empty': '',
		'its end is missing': text.slice(0, text.length / 2),
		'isn’t an Evenday backup': '{"accounts":[]}',
		'from a newer version': JSON.stringify({ ...document, formatVersion: 2 }),
		'nested too deeply': `{"format":"evenday","a":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
		'item that it doesn’t contain': JSON.stringify({ ...document, wallets: [] }),
	};
	await simulatePurchaseEvent(page, 'refund');
	await openApp(page, '/backup');
	const records = await readStoredRecords(page);

	for (const [cause, fileText] of Object.entries(textByCause)) {
		await chooseRestoreFile(page, fileText);
		await expect(page.getByRole('alert')).toContainText(cause);
	}

	expect((await readStoredRecords(page)).head.monthSummaries).toEqual(
		records.head.monthSummaries
	);
});
