import { expect, type Page } from '@playwright/test';

import { getButton } from './actions';

/** Text by field label. */
type AssetFields = Partial<Record<'Name' | 'Total value' | 'Symbol' | 'Quantity', string>>;
type AssetType = 'Cash' | 'Stock' | 'Crypto';

export async function openPortfolioTab(page: Page) {
	await page.getByRole('tab', { name: 'Portfolio' }).click();
}

export async function fillAssetSheet(page: Page, type: AssetType, fields: AssetFields) {
	await getButton(page, 'Add asset').click();
	const sheet = page.getByRole('dialog');
	await sheet.getByRole('radio', { name: type }).click();
	for (const [name, text] of Object.entries(fields))
		await sheet.getByRole('textbox', { name }).fill(text);
}

export async function submitAssetSheet(page: Page) {
	await page.getByTestId('asset-save').click();
	await expect(page.getByRole('dialog')).toBeHidden();
}

export async function addAsset(page: Page, type: AssetType, fields: AssetFields) {
	await fillAssetSheet(page, type, fields);
	await submitAssetSheet(page);
}
