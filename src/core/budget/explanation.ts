/**
 * The line under the figure. It splits fund minus plan into causes and names the largest:
 * a fund of 71.03 against a plan of 70.00, after a day of 40.00, is "you spent less earlier".
 */
import type { Day } from '../calendar';
import { listRecords, type Ledger } from '../ledger/ledger';
import type { Minor } from '../money';
import { listPlanEffects, type PlanCause } from './plan-effects';
import type { TodayFigures } from './today';

export const EVENING_START_TIME = '18:00';

export type Explanation =
	| { type: 'short'; shortfall: Minor; lastDay: Day }
	/** Today's changes took the pool below what the frozen fund still offers. */
	| { type: 'lowBalance'; lastDay: Day }
	| { type: 'closing' }
	| { type: 'changedToday' }
	| { type: 'billSetAside'; name: string; amount: Minor }
	| { type: 'abovePlan' | 'belowPlan'; difference: Minor; cause: PlanCause }
	| { type: 'overToday' }
	| { type: 'onPlan' };

function explainPlanDifference(
	ledger: Ledger,
	{ budget, fund }: TodayFigures
): Explanation | undefined {
	const { plan } = budget.period;
	if (!plan || fund === plan.fund) return undefined;
	const direction = Math.sign(fund - plan.fund);
	const [largest] = listPlanEffects(ledger, budget, plan)
		.filter(([, effect]) => Math.sign(effect) === direction)
		.sort(([, left], [, right]) => Math.abs(right) - Math.abs(left));
	// Without a cause the difference is the remainder of rounding funds down.
	if (!largest) return undefined;
	return {
		type: direction > 0 ? 'abovePlan' : 'belowPlan',
		difference: Math.abs(fund - plan.fund),
		cause: largest[0],
	};
}

function explainLargeBill(ledger: Ledger, { day, fund }: TodayFigures): Explanation | undefined {
	const [largest] = listRecords(ledger, 'transactions', { firstDay: day, lastDay: day })
		.filter(
			({ recurringId, kind, amountMain }) =>
				recurringId && kind === 'expense' && amountMain > fund
		)
		.sort((left, right) => right.amountMain - left.amountMain);
	return largest && { type: 'billSetAside', name: largest.note, amount: largest.amountMain };
}

export function explainToday(
	ledger: Ledger,
	figures: TodayFigures,
	isEvening: boolean
): Explanation {
	const { lastDay } = figures.budget.period;
	if (figures.balance < 0) return { type: 'short', shortfall: -figures.balance, lastDay };
	if (figures.balance < figures.remaining) return { type: 'lowBalance', lastDay };
	if (isEvening) return { type: 'closing' };
	const hasPeriodChanged = figures.currentDaysLeft !== figures.daysLeft;
	if (figures.pendingChange !== 0 || hasPeriodChanged) return { type: 'changedToday' };
	if (figures.status === 'over') return { type: 'overToday' };
	return (
		explainLargeBill(ledger, figures) ??
		explainPlanDifference(ledger, figures) ?? { type: 'onPlan' }
	);
}
