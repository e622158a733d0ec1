import { SAMPLE_PRESETS } from '../dev/samples/sample-ledger';
import { getButton, loadSample, moveClock, openApp } from './support/actions';
import { listAxeViolations, listClippedTexts, listSmallTargets } from './support/audits';
import { expect, test } from './support/fixtures';
import { APP_ROUTES, listSampleLinks, openRoute } from './support/routes';

const FIRST_RUN_LINKS = ['/welcome', '/onboarding?currency=EUR', '/restore', '/no-such-page'];
const TAB_ROUTES = ['/', '/expenses', '/vault', '/portfolio'];

test.use({ startTime: '2027-05-30T13:00', reducedMotion: 'reduce' });
test.describe.configure({ timeout: 600_000 });

/** Runs `audit` on every route, with a sample whose last month waits to be closed. */
async function auditEveryRoute(page, audit) {
	const defects = [];
	async function auditLinks(links) {
		for (const link of links) {
			await openRoute(page, link);
			defects.push(...(await audit(page)).map((defect) => `${link}: ${defect}`));
		}
	}
	await auditLinks(FIRST_RUN_LINKS);
	await openApp(page);
	await loadSample(page, SAMPLE_PRESETS.fewMonths);
	await moveClock(page, '2027-06-02T13:00');
	await auditLinks(await listSampleLinks(page));
	await page.evaluate(async () => {
		const { files } = evendayDev.services;
		for (const name of await files.listFileNames()) await files.writeFile(name, 'damaged');
	});
	await auditLinks(['/recovery']);
	return defects;
}

for (const colorScheme of ['light', 'dark'] as const) {
	test(`no route or sheet has an axe violation in the ${colorScheme} theme`, async ({ page }) => {
		await page.emulateMedia({ colorScheme });
		expect(await auditEveryRoute(page, listAxeViolations)).toEqual([]);
	});
}

test.describe('in German on a 320-point phone', () => {
	test.use({ locale: 'de-DE', viewport: { width: 320, height: 568 } });

	test('every control is at least 44 points', async ({ page }) => {
		expect(await auditEveryRoute(page, listSmallTargets)).toEqual([]);
	});

	test('no text is clipped at 200%', async ({ page }) => {
		await page.addInitScript(() => {
			addEventListener(
				'DOMContentLoaded',
				() => (document.documentElement.style.fontSize = '200%')
			);
		});
		expect(await auditEveryRoute(page, listClippedTexts)).toEqual([]);
	});
});

test('a cold link without parameters leads back to the tabs', async ({ page }) => {
	await openApp(page);
	await loadSample(page, SAMPLE_PRESETS.fewMonths);
	for (const route of APP_ROUTES.filter((candidate) => !TAB_ROUTES.includes(candidate))) {
		await test.step(route, async () => {
			await openRoute(page, route);
			await getButton(page, /^(Back|Cancel)$/).click();
			await expect(page.getByRole('tab', { name: 'Daily' })).toBeVisible();
		});
	}
});
