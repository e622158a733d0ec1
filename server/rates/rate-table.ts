/**
 * Every base is derived from one table of euro rates. The source rounds a rate below 1 to about
 * six decimals, so asking it for base VND would leave two significant digits.
 */
import type { RatesResponse } from '@/core/market/contract';
import { type Currency, divideToRate } from '@/core/money';

export const TABLE_BASE = 'EUR';

/** The source itself stops listing a rate after two weeks without a new publication. */
const MAX_RETAINED_AGE_MS = 14 * 24 * 60 * 60_000;

type PublishedRate = { unitsPerEuro: number; publicationTime: number };

/** Never empty, and has no entry for the euro. */
export type RateTable = ReadonlyMap<Currency, PublishedRate>;

/** Keeps the recent rates of `previous` that `latest` lacks, so one bad row loses no currency. */
export function mergeRateTables(previous: RateTable, latest: RateTable, now: number): RateTable {
	const retainedEntries = [...previous].filter(
		([, rate]) => now - rate.publicationTime <= MAX_RETAINED_AGE_MS
	);
	return new Map([...retainedEntries, ...latest]);
}

/** Each rate has its own date; the median ignores the few that lag or are dated tomorrow. */
function getMedianPublicationTime(table: RateTable): number {
	const times = [...table.values()].map((rate) => rate.publicationTime);
	const median = times.sort((left, right) => left - right)[Math.floor(times.length / 2)];
	if (median === undefined) throw new RangeError('table must not be empty');
	return median;
}

/** Returns undefined if `table` has no rate for `base`. */
export function deriveRatesResponse(
	table: RateTable,
	base: Currency,
	fetchTime: number
): RatesResponse | undefined {
	const tableTime = Math.min(getMedianPublicationTime(table), fetchTime);
	const allRates = new Map(table).set(TABLE_BASE, {
		unitsPerEuro: 1,
		publicationTime: tableTime,
	});
	const baseRate = allRates.get(base);
	if (!baseRate) return undefined;

	const rates: RatesResponse['rates'] = {};
	for (const [currency, { unitsPerEuro }] of allRates) {
		if (currency === base) continue;
		rates[currency] = Number(divideToRate(unitsPerEuro, baseRate.unitsPerEuro));
	}
	const asOf = new Date(Math.min(tableTime, baseRate.publicationTime)).toISOString();
	return { base, asOf, rates };
}
