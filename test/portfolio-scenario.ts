import { getMonthOfDay } from '@/core/calendar';
import { updateHead, updateMonth } from '@/core/ledger/ledger';
/** Adds assets, prices and snapshots to a `Scenario`. */
import type { PriceQuote, RatesResponse } from '@/core/market/contract';
import { saveAsset, type AssetInput } from '@/core/portfolio/changes';
import { listHoldings } from '@/core/portfolio/holdings';
import { applyQuotes } from '@/core/portfolio/quotes';
import { recordSnapshots } from '@/core/portfolio/record-snapshots';

import { Scenario } from './scenario';

export const RATES: RatesResponse = {
	base: 'EUR',
	asOf: '2027-06-01T07:00:00.000Z',
	rates: { USD: 1.08, JPY: 162 },
};

export const CASH_ASSET: AssetInput = {
	id: 'cash',
	type: 'cash',
	name: 'Savings account',
	manualValue: 7000_00,
	currency: 'EUR',
	includeInRunway: true,
};

export const STOCK_ASSET: AssetInput = {
	id: 'stock',
	type: 'stock',
	name: 'Apple',
	symbol: 'AAPL',
	quantity: '10',
	currency: 'EUR',
	includeInRunway: true,
};

export const STOCK_QUOTE: PriceQuote = {
	symbol: 'stock:AAPL',
	price: 200,
	currency: 'EUR',
	asOf: '2027-06-01T07:15:00.000Z',
	source: 'ExampleFeed',
};

export class PortfolioScenario extends Scenario {
	rates?: RatesResponse = RATES;

	saveAsset(input: AssetInput) {
		return this.applyChange((ledger) => saveAsset(ledger, input));
	}

	applyQuote(fields: Partial<PriceQuote> = {}) {
		return this.applyChange((ledger) => applyQuotes(ledger, [{ ...STOCK_QUOTE, ...fields }]));
	}

	recordSnapshots() {
		return this.applyChange((ledger) => recordSnapshots(ledger, this.rates));
	}

	/** Adds the wallet `wallet`, holding 540.00 USD that cost 400.00 EUR. */
	addWallet() {
		const wallet = { id: 'wallet', name: 'Trip', currency: 'USD', archived: false };
		return this.applyChange((ledger, { today, timestamp }) =>
			updateMonth(updateHead(ledger, { wallets: [wallet] }), getMonthOfDay(today), () => ({
				walletMovements: [
					{
						id: 'top-up',
						day: today,
						createdAt: timestamp,
						walletId: wallet.id,
						type: 'transferIn',
						amount: 540_00,
						costMain: 400_00,
						affectsBudget: false,
						note: '',
					},
				],
			}))
		);
	}

	getValue(holdingId: string) {
		return listHoldings(this.ledger, this.rates).find(({ id }) => id === holdingId)!.valueMain;
	}

	/** Returns the holding's stored snapshots by day, over all months. */
	getSnapshots(holdingId: string) {
		const months = Object.values(this.ledger.months);
		return Object.fromEntries(
			months.flatMap(({ snapshots }) => Object.entries(snapshots[holdingId] ?? {}))
		);
	}
}
