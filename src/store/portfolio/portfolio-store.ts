import { recordSnapshots } from '@/core/portfolio/record-snapshots';
import type { Portfolio } from '@/core/records/holdings';

import type { AppCore, Feature } from '../app-core';
import { reportBackgroundError } from '../background-error';
import { createDeferredTask } from '../deferred-task';
import { subscribeToChanges } from '../ledger/subscribe-to-changes';
import { refreshRatesInUse } from '../rate-effects';
import { createPriceStore, type PriceStore } from './price-store';

/** Long enough for the screen to show a change before its snapshots are computed. */
const UPDATE_DELAY_MS = 400;

export type PortfolioStore = Feature & { prices: PriceStore };

/** Keeps prices and today's snapshots up to date. */
export function createPortfolioStore(app: AppCore): PortfolioStore {
	const { ledger, rates, entitlement } = app;
	const prices = createPriceStore(app);
	let refreshedPortfolio: Portfolio | undefined;

	const getPortfolio = (): Portfolio | undefined => ledger.getState().ledger?.head.portfolio;

	async function saveSnapshots(): Promise<void> {
		if (ledger.getState().status !== 'ready') return;
		await ledger.applyChange((current) => recordSnapshots(current, rates.getState().table));
	}

	async function refreshPortfolio(): Promise<void> {
		refreshedPortfolio = getPortfolio();
		await prices.refreshPrices();
		// After the prices, because a quote may bring a new currency.
		await refreshRatesInUse(app);
		await saveSnapshots();
	}

	// Any change may move a holding's value, but only a change to the portfolio may cause a request.
	const updateTask = createDeferredTask(app.services.lifecycle, UPDATE_DELAY_MS, () =>
		getPortfolio() === refreshedPortfolio ? saveSnapshots() : refreshPortfolio()
	);

	async function startUpdates(): Promise<void> {
		await prices.hydrate();
		subscribeToChanges(ledger, updateTask.scheduleRun);
		rates.subscribe(updateTask.scheduleRun);
		entitlement.subscribe(() => void prices.refreshPrices().catch(reportBackgroundError));
		// The statuses name the user's symbols, so they are erased with the records.
		ledger.subscribe(({ status }) => {
			if (status === 'empty') prices.clearState();
		});
	}

	return { prices, start: startUpdates, refresh: refreshPortfolio };
}
