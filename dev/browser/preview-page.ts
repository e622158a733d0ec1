/** Drives the preview's dev tools from Playwright. Dates are local, as in `2027-06-01T09:00`. */
import type { Page } from '@playwright/test';

import type { SampleOptions } from '../samples/sample-ledger';
import type { PURCHASE_EVENTS } from '../stand-ins/local-purchase-service';
import { CLOCK_OFFSET_KEY } from '../stand-ins/offset-clock';

type PageSettings = { backendUrl: string; standInUrl: string; startTime: string };

/** Call before the first navigation. A reload keeps the clock where it has got to. */
export async function configurePage(
	page: Page,
	{ backendUrl, standInUrl, startTime }: PageSettings
): Promise<void> {
	await page.addInitScript(
		(settings) => {
			if (location.protocol !== 'http:') return;
			globalThis.evendayDevAddresses = settings;
			if (localStorage.getItem(settings.clockKey) === null) {
				localStorage.setItem(
					settings.clockKey,
					String(new Date(settings.startTime).getTime() - Date.now())
				);
			}
		},
		{ backendUrl, standInUrl, startTime, clockKey: CLOCK_OFFSET_KEY }
	);
}

/** Launches the app cold at `route`. */
export async function openApp(page: Page, route: string = '/'): Promise<void> {
	await page.goto(route);
	await page.locator('main:visible').first().waitFor();
}

export async function moveClock(page: Page, dateTime: string): Promise<void> {
	await page.evaluate((text) => globalThis.evendayDev.moveClock(new Date(text)), dateTime);
}

export async function loadSample(page: Page, options: SampleOptions): Promise<void> {
	await page.evaluate((sample) => globalThis.evendayDev.loadSample(sample), options);
}

export async function simulatePurchaseEvent(
	page: Page,
	event: (typeof PURCHASE_EVENTS)[number]
): Promise<void> {
	await page.evaluate(
		(name) => globalThis.evendayDev.services.purchases.simulateEvent(name),
		event
	);
}
