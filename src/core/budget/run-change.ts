/** The one pipeline for changes: advance to today, apply the change, refresh what derives from it. */
import { getMonthOfDay, type Month } from '../calendar';
import type { ChangeContext, Ledger, LedgerChange } from '../ledger/ledger';
import { advanceToDay } from './advance';
import { refreshFirstFund } from './funding';
import { getLastInfluencingDay } from './not-logged';
import { listPeriodsToClose, savePeriod } from './periods';
import { refreshSetupFund } from './setup';
import { computePeriodTotals } from './totals';

function listDifferentItems<Item>(left: readonly Item[], right: readonly Item[]): Item[] {
	if (left === right) return [];
	const leftItems = new Set(left);
	const rightItems = new Set(right);
	return [...left, ...right].filter((item) => !leftItems.has(item) || !rightItems.has(item));
}

function findFirstChangedMonth(previous: Ledger, next: Ledger): Month | undefined {
	const movements = listDifferentItems(previous.head.vault.movements, next.head.vault.movements);
	const absences = listDifferentItems(previous.head.absences, next.head.absences);
	return [
		...Object.keys(next.months).filter(
			(month) => next.months[month] !== previous.months[month]
		),
		...movements.map(({ day }) => getMonthOfDay(day)),
		...absences.map(({ firstDay }) => getMonthOfDay(firstDay)),
	].sort()[0];
}

/** Later periods are refreshed too, because a spread entry reaches into them. */
function refreshPeriodTotals(previous: Ledger, ledger: Ledger): Ledger {
	const firstChangedMonth = findFirstChangedMonth(previous, ledger);
	let next = ledger;
	for (const period of listPeriodsToClose(ledger.head)) {
		const lastMonth = getMonthOfDay(getLastInfluencingDay(ledger.head, period.lastDay));
		const isAffected = firstChangedMonth !== undefined && lastMonth >= firstChangedMonth;
		if (isAffected || !period.totals) {
			next = savePeriod(next, { ...period, totals: computePeriodTotals(next, period) });
		}
	}
	return next;
}

/**
 * `beforeAdvance` runs while the ledger is still on its previous day: entries made outside the app
 * must count before a new fund is frozen. Returns the same ledger when nothing changes.
 */
export function runChange(
	ledger: Ledger,
	change: LedgerChange,
	context: ChangeContext,
	beforeAdvance?: LedgerChange
): Ledger {
	const advanced = advanceToDay(
		beforeAdvance?.(ledger, context) ?? ledger,
		context.today,
		context
	);
	const changed = change(advanced, context);
	if (changed === ledger) return ledger;
	return refreshPeriodTotals(ledger, refreshFirstFund(refreshSetupFund(advanced, changed)));
}
