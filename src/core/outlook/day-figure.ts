/**
 * What a surface shows, given the outlook and the entries that the app has not saved yet. With a
 * pool of 2100.00 and 40.00 logged by Siri on day 1 of 30, day 2 has 2060.00 ÷ 29 = 71.03.
 * DayFigure.swift holds the same formula.
 */
import { getDayStatus, type DayStatus } from '../budget/status';
import type { Day } from '../calendar';
import { checkMinor, divideRoundingDown, sumAmounts, type Minor } from '../money';
import type { InboxEntry } from './inbox-entry';
import type { Outlook } from './outlook';

export type DayFigure = { fund: Minor; spent: Minor; remaining: Minor; status: DayStatus };

/** Returns `undefined` if `day` is outside the published days. */
export function computeDayFigure(
	outlook: Outlook,
	inbox: readonly InboxEntry[],
	day: Day
): DayFigure | undefined {
	const published = outlook.days.find((candidate) => candidate.day === day);
	if (!published) return undefined;

	const entries = inbox.filter(({ currency }) => currency === outlook.currency);
	const earlierEntries = entries.filter(
		(entry) => entry.day >= published.periodFirstDay && entry.day < day
	);
	const dayEntries = entries.filter((entry) => entry.day === day);

	const pool = published.pool - sumAmounts(earlierEntries, ({ amount }) => amount);
	const isFrozen = published === outlook.days[0];
	const fund = isFrozen ? published.fund : divideRoundingDown(pool, published.daysLeft);
	const spent = published.spent + sumAmounts(dayEntries, ({ amount }) => amount);
	return { fund, spent, remaining: checkMinor(fund - spent), status: getDayStatus(fund, spent) };
}
