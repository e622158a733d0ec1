import type { AppCore, Feature } from '../app-core';

export type PortfolioStore = Feature;

export function createPortfolioStore(_app: AppCore): PortfolioStore {
	return { async start() {}, async refresh() {} };
}
