/** 100.00 spread over three periods counts as 33.34, 33.33 and 33.33. */
import { getEqualShare, type Minor } from '../money';
import type { Period } from '../records/budget';
import type { Head, MonthSummary } from '../records/head';
import type { Spread } from '../records/month';
import { findPeriodIndex } from './periods';

type SpreadEntry = NonNullable<MonthSummary['spreads']>[number];

/** `periodOffset` counts periods from the one in which the entry is dated. */
export function getSpreadShare(amountMain: Minor, spread: Spread, periodOffset: number): Minor {
	const shareIndex = spread.startsNextPeriod ? periodOffset - 1 : periodOffset;
	if (shareIndex < 0 || shareIndex >= spread.periodCount) return 0;
	return getEqualShare(amountMain, spread.periodCount, shareIndex);
}

export function listSpreadShares(head: Head, period: Period): (SpreadEntry & { share: Minor })[] {
	const periodIndex = findPeriodIndex(head, period.firstDay);
	return Object.values(head.monthSummaries)
		.flatMap((summary) => summary.spreads ?? [])
		.filter((entry) => entry.day <= period.lastDay)
		.map((entry) => {
			const periodOffset = periodIndex - findPeriodIndex(head, entry.day);
			return {
				...entry,
				share: getSpreadShare(entry.amountMain, entry.spread, periodOffset),
			};
		});
}
