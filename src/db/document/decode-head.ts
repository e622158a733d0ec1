import { addDays, countDays, getMonthOfDay, isDayInRange } from '@/core/calendar';
import { settingsSchema, type Period } from '@/core/records/budget';
import type { Head } from '@/core/records/head';
import { walletSchema } from '@/core/records/holdings';

import {
	decodeBudgetState,
	decodeCategory,
	decodePeriod,
	decodeRecurringItem,
	decodeUnratedPosting,
} from './budget-entities';
import { DocumentError } from './document-error';
import { createReferenceResolver, type EntityReader } from './entity-reader';
import {
	decodeAsset,
	decodePortfolioPrefs,
	decodeVault,
	decodeVaultMovement,
} from './holding-entities';

/** Well above what changes of pay day stretch a period to. */
const MAX_PERIOD_DAYS = 366;

function checkPeriodsContiguous(periods: readonly Period[]): void {
	if (periods.length === 0) throw new DocumentError('malformed', 'periods');
	for (const [index, period] of periods.entries()) {
		const previous = periods[index - 1];
		const dayCount = countDays(period);
		const isContiguous =
			(!previous || period.firstDay === addDays(previous.lastDay, 1)) &&
			period.id === getMonthOfDay(period.firstDay) &&
			dayCount >= 1 &&
			dayCount <= MAX_PERIOD_DAYS;
		if (!isContiguous) throw new DocumentError('periodsNotContiguous', `periods[${index}]`);
	}
}

/** The returned head has no month summaries. */
export async function decodeHead({ readOne, readAll }: EntityReader): Promise<Head> {
	const settings = readOne('settings', settingsSchema.parse);
	const { mainCurrency } = settings;
	const vault = readOne('vault', decodeVault);
	const categories = await readAll('categories', decodeCategory);
	const periods = await readAll('periods', (json) => decodePeriod(json, mainCurrency));
	checkPeriodsContiguous(periods);
	const budgetState = readOne('budgetState', (json) => decodeBudgetState(json, mainCurrency));
	if (!periods.some((period) => isDayInRange(budgetState.currentDay, period))) {
		throw new DocumentError('brokenReference', 'budgetState.currentDay');
	}

	const resolveCategory = createReferenceResolver('categoryId', categories);
	const resolvePeriod = createReferenceResolver('closedPeriodId', periods);

	const recurringItems = await readAll('recurring', (json) => {
		const item = decodeRecurringItem(json, mainCurrency);
		if (item.categoryId) resolveCategory(item.categoryId);
		return item;
	});
	const unratedPostings = await readAll('unratedPostings', (json) => {
		const posting = decodeUnratedPosting(json);
		if (posting.categoryId) resolveCategory(posting.categoryId);
		return posting;
	});
	const movements = await readAll('vaultMovements', (json) => {
		const movement = decodeVaultMovement(json, { mainCurrency, vaultCurrency: vault.currency });
		if (movement.closedPeriodId) resolvePeriod(movement.closedPeriodId);
		return movement;
	});

	return {
		...budgetState,
		settings,
		categories,
		recurringItems,
		unratedPostings,
		periods,
		wallets: await readAll('wallets', walletSchema.parse),
		vault: { ...vault, movements },
		portfolio: {
			...readOne('portfolioPrefs', decodePortfolioPrefs),
			assets: await readAll('assets', decodeAsset),
		},
		monthSummaries: {},
	};
}
