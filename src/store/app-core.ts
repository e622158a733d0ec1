import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getLocalTime, type LocalTime } from '@/core/calendar';
import { createI18n } from '@/i18n/create-i18n';
import { getDisplayLocale } from '@/i18n/languages';
import { createLocalizer, type Localizer } from '@/i18n/use-i18n';
import type { Services } from '@/services/services';

import { createEntitlementStore, type EntitlementStore } from './entitlement-store';
import { createLedgerStore, type LedgerStore } from './ledger/ledger-store';
import type { PersistedStore } from './persisted-store';
import { createPreferencesStore, type Preferences } from './preferences-store';
import { createRatesStore, type RatesStore } from './rates-store';
import { readInboxBatch } from './surfaces/inbox';
import { createToastStore, type ToastStore } from './toast-store';

/** The stores that every feature builds on. */
export type AppCore = {
	services: Services;
	i18n: i18n;
	/** For text composed outside React: notifications, widgets and exports. */
	getLocalizer(): Localizer;
	/** The clock's reading, updated each minute while the app is in the foreground. */
	localTime: StoreApi<LocalTime>;
	ledger: LedgerStore;
	preferences: PersistedStore<Preferences>;
	entitlement: EntitlementStore;
	rates: RatesStore;
	toasts: ToastStore;
	/** Loads what the first screen needs. Repeated calls share one run. */
	loadState(): Promise<void>;
};

/** Work that follows the ledger: backup, notifications, prices, widgets. */
export type Feature = {
	/** Runs once, after the first screen can render: loads stored state and subscribes. */
	start(): Promise<void>;
	/** Runs after `start`, on each return to the foreground and in the background task. */
	refresh(): Promise<void>;
};

export function createAppCore(services: Services): AppCore {
	const preferences = createPreferencesStore(services);
	const ledger = createLedgerStore(services, () => readInboxBatch(services));
	const entitlement = createEntitlementStore(services);
	const rates = createRatesStore(services);
	let loading: Promise<unknown> | undefined;

	const getLocale = (): string =>
		getDisplayLocale(preferences.getState().language, services.locales);
	const i18n = createI18n(getLocale());
	preferences.subscribe(() => {
		if (i18n.language !== getLocale()) void i18n.changeLanguage(getLocale());
	});

	return {
		services,
		i18n,
		getLocalizer: () => createLocalizer(i18n.t, i18n.language),
		localTime: createStore(() => getLocalTime(services.clock.getNow())),
		ledger,
		preferences,
		entitlement,
		rates,
		toasts: createToastStore(),
		async loadState() {
			loading ??= Promise.all([
				preferences.hydrate(),
				entitlement.hydrate(),
				rates.hydrate(),
				ledger.openLedger(),
			]);
			await loading;
		},
	};
}
