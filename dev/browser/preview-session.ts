import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';

import { createControlClient } from '../backend/control-client';
import { startDevBackend } from '../backend/start-dev-backend';
import type { SampleOptions } from '../samples/sample-ledger';
import { getLaunchOptions, PHONE_OPTIONS } from './chromium';
import { configurePage, loadSample, openApp, simulatePurchaseEvent } from './preview-page';
import { startPreviewServer } from './preview-server';

/** Opens a premium user's sample ledger in a browser profile of its own. */
export type OpenSample = (sample: SampleOptions, options?: BrowserContextOptions) => Promise<Page>;

/** Runs `runSession` against the preview build and a dev backend, and then stops both. */
export async function withPreviewSession<Result>(
	startTime: string,
	runSession: (openSample: OpenSample) => Promise<Result>
): Promise<Result> {
	const browser = await chromium.launch(getLaunchOptions());
	const server = await startPreviewServer();
	const backend = await startDevBackend({ backendPort: 0, standInPort: 0 });
	try {
		return await runSession(async (sample, options) => {
			const page = await browser.newPage({
				...PHONE_OPTIONS,
				...options,
				baseURL: server.url,
			});
			await configurePage(page, { ...backend, startTime });
			await openApp(page);
			const timestamp = await page.evaluate(() =>
				globalThis.evendayDev.services.clock.getNow().toISOString()
			);
			await createControlClient(backend.standInUrl).setPublicationTime(timestamp);
			await simulatePurchaseEvent(page, 'purchase');
			await loadSample(page, sample);
			return page;
		});
	} finally {
		await browser.close();
		server.close();
		await backend.close();
	}
}
