/** Builds the app's stores from its services and runs them through the app's lifecycle. */
import type { Services } from '@/services/services';

import { createAppCore, type AppCore, type Feature } from './app-core';
import { reportBackgroundError } from './background-error';
import { createBackupStore, type BackupStore } from './backup/backup-store';
import { watchClock } from './clock-watcher';
import {
	createNotificationStore,
	type NotificationStore,
} from './notifications/notification-store';
import { createPortfolioStore, type PortfolioStore } from './portfolio/portfolio-store';
import { createRateEffects } from './rate-effects';
import { createSurfaceEffects } from './surfaces/surface-effects';

export type App = AppCore & {
	backup: BackupStore;
	notifications: NotificationStore;
	portfolio: PortfolioStore;
	/** Catches up to today and refreshes every feature, starting them on the first call. Never rejects. */
	refreshAll(): Promise<void>;
};

export function createApp(services: Services): App {
	const core = createAppCore(services);
	const backup = createBackupStore(core);
	const notifications = createNotificationStore(core);
	const portfolio = createPortfolioStore(core);
	const features: Feature[] = [
		createRateEffects(core),
		createSurfaceEffects(core),
		portfolio,
		notifications,
		backup,
	];
	let starting: Promise<void> | undefined;

	async function startFeatures(): Promise<void> {
		await core.loadState();
		await Promise.all(features.map((feature) => feature.start().catch(reportBackgroundError)));
		watchClock(core, () => void refreshAll());
		services.lifecycle.onChange((isForeground) => {
			if (isForeground) void refreshAll();
		});
	}

	async function refreshAll(): Promise<void> {
		starting ??= startFeatures();
		await starting;
		// A background launch on a locked phone may have been unable to read the records.
		if (core.ledger.getState().status === 'unreadable') await core.ledger.openLedger();
		await core.ledger.catchUp().catch(reportBackgroundError);
		await Promise.all([
			core.entitlement.refreshEntitlement(),
			...features.map((feature) => feature.refresh().catch(reportBackgroundError)),
		]);
		await core.ledger.removeExpiredFiles().catch(reportBackgroundError);
	}

	return { ...core, backup, notifications, portfolio, refreshAll };
}
