import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_OPTIONS } from './dev/browser/chromium';

export default defineConfig({
	testDir: 'e2e',
	fullyParallel: true,
	workers: '50%',
	timeout: 120_000,
	expect: { timeout: 15_000 },
	forbidOnly: Boolean(process.env.CI),
	retries: process.env.CI ? 1 : 0,
	reporter: 'list',
	use: {
		...PHONE_OPTIONS,
		launchOptions: getLaunchOptions(),
		actionTimeout: 20_000,
		screenshot: 'only-on-failure',
	},
});
