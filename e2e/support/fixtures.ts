import { test as base, expect } from '@playwright/test';

import { createControlClient, type ControlClient } from '../../dev/backend/control-client';
import { startDevBackend } from '../../dev/backend/start-dev-backend';
import { configurePage } from '../../dev/browser/preview-page';
import { startPreviewServer } from '../../dev/browser/preview-server';

type TestFixtures = {
	/** The local time at which the app's clock starts. */
	startTime: string;
	/** Console warnings and errors fail a test unless they match this. */
	expectedConsoleOutput: RegExp | undefined;
	backend: Awaited<ReturnType<typeof startDevBackend>>;
	market: ControlClient;
};

export const test = base.extend<TestFixtures, { previewUrl: string }>({
	startTime: ['2027-06-01T09:00', { option: true }],
	expectedConsoleOutput: [undefined, { option: true }],
	previewUrl: [
		async ({}, provide) => {
			const server = await startPreviewServer();
			await provide(server.url);
			server.close();
		},
		{ scope: 'worker' },
	],
	baseURL: ({ previewUrl }, provide) => provide(previewUrl),
	backend: async ({}, provide) => {
		const backend = await startDevBackend({ backendPort: 0, standInPort: 0 });
		await provide(backend);
		await backend.close();
	},
	market: ({ backend }, provide) => provide(createControlClient(backend.standInUrl)),
	page: async ({ backend, page, startTime, expectedConsoleOutput }, provide) => {
		const consoleOutput: string[] = [];
		page.on('pageerror', (error) => consoleOutput.push(String(error.stack)));
		page.on('console', (message) => {
			if (['error', 'warning'].includes(message.type())) consoleOutput.push(message.text());
		});
		await configurePage(page, { ...backend, startTime });
		await provide(page);
		expect(consoleOutput.filter((line) => !expectedConsoleOutput?.test(line))).toEqual([]);
	},
});

export { expect };
