/** Chromium as a phone, for browser tests, screenshots and benchmarks. */
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_OPTIONS = {
	viewport: { width: 390, height: 844 },
	hasTouch: true,
	locale: 'en-IE',
	timezoneId: 'Europe/Berlin',
} satisfies BrowserContextOptions;

function findChromium(): string {
	const directories = (process.env.PATH ?? '').split(path.delimiter);
	const candidates = EXECUTABLE_NAMES.flatMap((name) =>
		directories.map((directory) => path.join(directory, name))
	);
	const executablePath =
		process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
	if (!executablePath)
		throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
	return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
	return {
		executablePath: findChromium(),
		args: [
			'--disable-background-networking',
			'--disable-component-update',
			'--disable-sync',
			'--disable-gpu',
			'--disable-quic',
			'--font-render-hinting=none',
		],
	};
}
