/** Fourteen or more days in a row with no open and no entry stay out of counts and averages. */
import {
	addDays,
	countDays,
	getEarlierDay,
	intersectRanges,
	isDayInRange,
	listDays,
	type Day,
	type DayRange,
} from '../calendar';
import { listRecords, updateHead, type Ledger } from '../ledger/ledger';
import type { Head } from '../records/head';
import { isDayClosed } from './periods';

const MIN_GAP_DAYS = 14;
/** How far back Daily looks for a gap that the user has not yet accounted for. */
const GAP_NOTICE_DAYS = 45;

/** Records that the app is in the foreground today, and the absence that this ends, if any. */
export function recordAppOpened(ledger: Ledger): Ledger {
	const { currentDay, lastOpenedDay, absences } = ledger.head;
	if (lastOpenedDay === currentDay) return ledger;
	const absence = { firstDay: addDays(lastOpenedDay, 1), lastDay: addDays(currentDay, -1) };
	return updateHead(ledger, {
		lastOpenedDay: currentDay,
		absences: countDays(absence) >= MIN_GAP_DAYS ? [...absences, absence] : absences,
	});
}

/** Returns the absences as they stood on the earlier `day`. */
export function truncateAbsences({ absences }: Head, day: Day): DayRange[] {
	return absences
		.map((absence) => ({
			...absence,
			lastDay: getEarlierDay(absence.lastDay, addDays(day, -1)),
		}))
		.filter((absence) => countDays(absence) >= MIN_GAP_DAYS);
}

/** Returns the last day on which an entry can affect whether `day` is logged. */
export function getLastInfluencingDay({ absences }: Head, day: Day): Day {
	const isAbsent = absences.some((absence) => isDayInRange(day, absence));
	return isAbsent ? addDays(day, MIN_GAP_DAYS) : day;
}

function listGapDays(ledger: Ledger, range: DayRange): Day[] {
	const entries = listRecords(ledger, 'transactions', range).filter(
		({ recurringId }) => !recurringId
	);
	const entryDays = new Set(entries.map(({ day }) => day));
	let run: Day[] = [];
	const runs = [run];
	for (const day of listDays(range)) {
		if (entryDays.has(day)) {
			run = [];
			runs.push(run);
		} else {
			run.push(day);
		}
	}
	return runs.filter((days) => days.length >= MIN_GAP_DAYS).flat();
}

export function getNotLoggedDays(ledger: Ledger, range: DayRange): Set<Day> {
	// A gap may extend past either end of the range.
	const searchRange = {
		firstDay: addDays(range.firstDay, -MIN_GAP_DAYS),
		lastDay: addDays(range.lastDay, MIN_GAP_DAYS),
	};
	const days = ledger.head.absences.flatMap((absence) =>
		listGapDays(ledger, intersectRanges(absence, searchRange))
	);
	return new Set(days.filter((day) => isDayInRange(day, range)));
}

/** Whether recent days went unlogged with no corrected balance or close since. */
export function hasUncorrectedGap(ledger: Ledger): boolean {
	const { head } = ledger;
	const range = {
		firstDay: addDays(head.currentDay, -GAP_NOTICE_DAYS),
		lastDay: head.currentDay,
	};
	const lastGapDay = [...getNotLoggedDays(ledger, range)].at(-1);
	if (!lastGapDay || isDayClosed(head, lastGapDay)) return false;
	return !head.statedBalance || head.statedBalance.day <= lastGapDay;
}
