/** In-memory services for tests of the stores. A test passes in the other services that it uses. */
import { randomUUID } from 'node:crypto';

import { createHttpMarketService } from '@/services/market/http-market-service';
import type { Services } from '@/services/services';
import { createAppCore } from '@/store/app-core';

import { BASE_ONBOARDING } from './scenario';
import { createMemoryFileStorage } from './storage/memory-file-storage';

export function createTestServices(overrides: Partial<Services> = {}) {
	let now = new Date('2027-06-01T09:00');
	let isForeground = true;
	const lifecycleListeners = new Set<(isForeground: boolean) => void>();
	const values = new Map<string, string>();

	const services: Partial<Services> = {
		appVersion: '1.0.0',
		clock: { getNow: () => now },
		createId: randomUUID,
		files: createMemoryFileStorage(),
		keyValueStorage: {
			getItem: async (key) => values.get(key) ?? null,
			setItem: async (key, value) => void values.set(key, value),
			removeItem: async (key) => void values.delete(key),
		},
		lifecycle: {
			isForeground: () => isForeground,
			onChange(listener) {
				lifecycleListeners.add(listener);
				return () => lifecycleListeners.delete(listener);
			},
		},
		locales: [{ languageCode: 'en', regionCode: 'IE', currencyCode: 'EUR' }],
		market: createHttpMarketService(undefined),
		surfaces: {
			platform: 'ios',
			publishOutlook: async () => {},
			clearOutlook: async () => {},
			readInbox: async () => [],
			removeInboxEntries: async () => {},
			onInboxEntry: () => () => {},
		},
		...overrides,
	};

	return {
		...(services as Services),
		/** `dateTime` is local, as in `2027-06-02T08:00`. */
		setNow(dateTime: string) {
			now = new Date(dateTime);
		},
		setForeground(value: boolean) {
			isForeground = value;
			for (const listener of lifecycleListeners) listener(value);
		},
	};
}

/** Launches the core stores as the app does, and onboards the base budget if there is none. */
export async function launchAppCore(services: Services) {
	const app = createAppCore(services);
	await app.loadState();
	if (app.ledger.getState().status === 'empty') await app.ledger.setUpLedger(BASE_ONBOARDING);
	return app;
}
