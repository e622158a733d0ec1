/** The app's routes, read from its route files so that a new one is covered at once. */
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { openApp } from './actions';

export const APP_ROUTES = readdirSync(path.join(__dirname, '../../app/(app)'), {
	recursive: true,
	encoding: 'utf8',
})
	.filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
	.map(
		(file) =>
			`/${file
				.replaceAll(path.sep, '/')
				.replace(/\(\w+\)\//, '')
				.replace(/\/?index\.tsx$|\.tsx$/, '')}`
	)
	.sort();

/** Returns a link to each route, with the parameters of records in the loaded sample. */
export async function listSampleLinks(page: Page) {
	const { head, months } = await page.evaluate(() => {
		const ledger = evendayDev.app.ledger.getState().ledger;
		return { head: ledger.head, months: [ledger.months[ledger.head.currentDay.slice(0, 7)]] };
	});
	const entry = months[0].transactions[0];
	const walletId = head.wallets[0].id;
	const queries = {
		'/asset': `?id=${head.portfolio.assets[0].id}`,
		'/category': `?id=${head.categories[0].id}`,
		'/entry': `?id=${entry.id}&day=${entry.day}`,
		'/recurring-item': `?id=${head.recurringItems[1].id}`,
		'/vault-movement': '?type=deposit',
		'/wallet': `?id=${walletId}`,
		'/wallet-edit': `?id=${walletId}`,
		'/wallet-movement': `?walletId=${walletId}&type=transferIn`,
	};
	return APP_ROUTES.map(
		(route) => route.replace('[id]', head.periods.at(-2).id) + (queries[route] ?? '')
	);
}

/** Opens `link` cold and waits until its content has loaded. */
export async function openRoute(page: Page, link: string) {
	await openApp(page, link);
	await expect(
		page.locator('[role="progressbar"]:not([aria-valuenow]):visible').first()
	).not.toBeInViewport();
	const dialog = page.getByRole('dialog');
	if (await dialog.count()) await dialog.getByRole('button').first().click({ trial: true });
}
