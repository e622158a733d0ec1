import { listUsedCurrencies } from '@/core/conversion';
import { getEntryRate } from '@/core/market/exchange-rates';
import { applyRecurringRates } from '@/core/recurring/postings';

import type { AppCore, Feature } from './app-core';
import { reportBackgroundError } from './background-error';

/** Makes no request until a second currency is in use. */
export async function refreshRatesInUse({ ledger, rates }: AppCore): Promise<void> {
	const head = ledger.getState().ledger?.head;
	if (head && listUsedCurrencies(head).length > 1) await rates.refreshRates();
}

/** Keeps foreign recurring items at the last known rate. */
export function createRateEffects(app: AppCore): Feature {
	async function updateRecurringRates(): Promise<void> {
		if (app.ledger.getState().status !== 'ready') return;
		const { table } = app.rates.getState();
		await app.ledger.applyChange((ledger, context) => {
			const { mainCurrency } = ledger.head.settings;
			return applyRecurringRates(
				ledger,
				(currency) => getEntryRate(table, currency, mainCurrency),
				context
			);
		});
	}

	return {
		async start() {
			app.rates.subscribe(() => void updateRecurringRates().catch(reportBackgroundError));
		},
		refresh: () => refreshRatesInUse(app),
	};
}
