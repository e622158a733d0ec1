/**
 * Each record rounds on its own, so a converted sum differs from the sum of converted records.
 * These functions make the stored sums agree with the records again.
 */
import { getCurrentPeriod, savePeriod } from '../budget/periods';
import { offsetStatedBalance } from '../budget/stated-balance';
import { getTodayFigures } from '../budget/today';
import { computePeriodTotals } from '../budget/totals';
import { getMonthOfDay, isDayInRange } from '../calendar';
import { getById } from '../ledger/collections';
import { listRecords, updateHead, updateMonth, type Ledger } from '../ledger/ledger';
import { checkMinor, divideRoundingDown, sumAmounts, type Minor } from '../money';
import type { PeriodTotals } from '../records/budget';
import { getStatedPoolEffect } from '../transactions/replace';
import type { Converter } from './converter';

/** In minor units of whichever of the two currencies has the larger unit. */
const MAX_ROUNDING_DIFFERENCE = 100;

/** A typed balance is preserved when the entries that it includes take their own amount. */
export function reconcileStatedBalance(
	original: Ledger,
	converted: Ledger,
	converter: Converter
): Ledger {
	const { statedBalance } = original.head;
	const period = getCurrentPeriod(original.head);
	if (!statedBalance || !isDayInRange(statedBalance.day, period)) return converted;

	const sumRevaluedEffects = (ledger: Ledger): Minor =>
		sumAmounts(
			listRecords(ledger, 'transactions', period).filter(
				({ currency }) => currency === converter.currency
			),
			(transaction) => getStatedPoolEffect(ledger.head, transaction)
		);
	const expectedEffect = converter.convertAmount(sumRevaluedEffects(original));
	return offsetStatedBalance(converted, sumRevaluedEffects(converted) - expectedEffect);
}

/**
 * Today's pool absorbs a rounding difference. A larger difference, from entries that take their
 * own amount, reaches the fund tomorrow like any other change.
 */
export function reconcileToday(original: Ledger, converted: Ledger, converter: Converter): Ledger {
	const before = getTodayFigures(original);
	const after = getTodayFigures(converted);
	if (!before || !after) return converted;

	const { day, daysLeft } = after;
	const difference = after.pendingChange - converter.convertAmount(before.pendingChange);
	const tolerance = Math.max(
		MAX_ROUNDING_DIFFERENCE,
		converter.convertAmount(MAX_ROUNDING_DIFFERENCE)
	);
	const pool = Math.abs(difference) <= tolerance ? after.pool + difference : after.pool;
	const fund = divideRoundingDown(pool, daysLeft);
	const next = updateMonth(converted, getMonthOfDay(day), ({ dayRecords }) => ({
		dayRecords: dayRecords.map((record) =>
			record.day === day ? { ...record, pool, fund } : record
		),
	}));

	// A fund that was exactly on plan stays on plan.
	const period = getCurrentPeriod(next.head);
	if (!period.plan || before.plan !== before.fund) return next;
	return savePeriod(next, { ...period, plan: { ...period.plan, fund } });
}

/**
 * `before` and `after` are computed from the records. Any part of `stored` that the records do not
 * explain, as after a damaged month was discarded, converts as one amount.
 */
function convertTotals(
	stored: PeriodTotals,
	before: PeriodTotals,
	after: PeriodTotals,
	converter: Converter
): PeriodTotals {
	const convertTotal = (name: keyof PeriodTotals): Minor =>
		(after[name] ?? 0) + converter.convertAmount((stored[name] ?? 0) - (before[name] ?? 0));
	const income = convertTotal('income');
	const adjustments = convertTotal('adjustments');
	const fixed = convertTotal('fixed');
	const savedToVault = convertTotal('savedToVault');
	const spent = convertTotal('spent');
	const overDayChange = after.overDayCount - before.overDayCount;
	return {
		income,
		adjustments,
		corrections: convertTotal('corrections') || undefined,
		fixed,
		savedToVault,
		spent,
		leftover: checkMinor(income + adjustments - fixed - savedToVault - spent),
		underDayCount: stored.underDayCount - overDayChange,
		overDayCount: stored.overDayCount + overDayChange,
		notLoggedDayCount: stored.notLoggedDayCount,
	};
}

export function reconcilePeriodTotals(
	original: Ledger,
	converted: Ledger,
	converter: Converter
): Ledger {
	const periods = converted.head.periods.map((period) => {
		if (!period.totals) return period;
		const before = computePeriodTotals(original, getById(original.head.periods, period.id));
		const after = computePeriodTotals(converted, period);
		return { ...period, totals: convertTotals(period.totals, before, after, converter) };
	});
	return updateHead(converted, { periods });
}
