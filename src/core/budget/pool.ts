/**
 * The pool is what a period has left for daily spending: income 3000.00, bills 900.00 and 40.00
 * spent on earlier days leave 2060.00.
 */
import { isDayInRange, type Day } from '../calendar';
import { listRecords, type Ledger } from '../ledger/ledger';
import { negateAmount, sumAmounts, type Minor } from '../money';
import type { Period } from '../records/budget';
import type { VaultMovement } from '../records/holdings';
import type { Transaction, WalletMovement } from '../records/month';
import { sumUnpostedAmounts } from '../recurring/item-amount';
import { getPeriodReserves } from '../recurring/reserves';
import { getCurrentPeriod } from './periods';
import { listSpreadShares } from './spreads';

/** Whether each part adds to the pool or takes from it. */
export const PART_SIGNS = {
	recurringIncome: 1,
	extraIncome: 1,
	spreadIncome: 1,
	bills: -1,
	/** Set aside for quarterly and yearly bills. */
	reserved: -1,
	/** Set aside in earlier periods and returned to this one. */
	released: 1,
	spreadCosts: -1,
	/** May be negative. */
	startingBalance: 1,
	/** May be negative: corrections, carried leftovers and wallet transfers. */
	adjustments: 1,
	deposits: -1,
	/** Everyday expenses, net of refunds. */
	spent: -1,
};

export type PoolParts = Record<keyof typeof PART_SIGNS, Minor>;

export const PART_NAMES = Object.keys(PART_SIGNS) as (keyof PoolParts)[];

const ZERO_PARTS = Object.fromEntries(PART_NAMES.map((name) => [name, 0])) as PoolParts;

export type PeriodBudget = {
	period: Period;
	/** What counts from the period's first day. */
	opening: PoolParts;
	/** What is dated on each day, and reaches the fund at the following midnight. */
	partsByDay: Map<Day, PoolParts>;
};

export function getIncomeTotal(parts: PoolParts): Minor {
	return parts.recurringIncome + parts.extraIncome + parts.spreadIncome;
}

export function getFixedTotal(parts: PoolParts): Minor {
	return parts.bills + parts.reserved - parts.released + parts.spreadCosts;
}

export function getPool(parts: PoolParts): Minor {
	return sumAmounts(PART_NAMES, (name) => PART_SIGNS[name] * parts[name]);
}

/** Whether the transaction is an everyday expense or refund, which counts against its day. */
export function countsAgainstDay(transaction: Transaction): boolean {
	const { kind, walletId, recurringId, spread, historyOnly } = transaction;
	return kind !== 'income' && !walletId && !recurringId && !spread && !historyOnly;
}

/** Returns the amount for an expense, its negative for a refund, and zero for income. */
export function getNetSpending({ kind, amountMain }: Transaction): Minor {
	if (kind === 'income') return 0;
	return kind === 'expense' ? amountMain : negateAmount(amountMain);
}

export function getWalletMovementPoolEffect(movement: WalletMovement): Minor {
	if (!movement.affectsBudget) return 0;
	return movement.type === 'transferOut' ? movement.costMain : negateAmount(movement.costMain);
}

export function isChargedToPool(movement: VaultMovement): boolean {
	return movement.type === 'deposit' && !movement.closedPeriodId;
}

function buildOpeningParts({ head }: Ledger, period: Period): PoolParts {
	return {
		...ZERO_PARTS,
		...getPeriodReserves(head, period),
		recurringIncome: sumUnpostedAmounts(head, 'income', period.lastDay),
		bills: sumUnpostedAmounts(head, 'expense', period.lastDay),
	};
}

export function buildPeriodBudget(ledger: Ledger, period: Period): PeriodBudget {
	const opening = buildOpeningParts(ledger, period);
	const partsByDay = new Map<Day, PoolParts>();

	function getDayParts(day: Day): PoolParts {
		if (day < period.firstDay) return opening;
		const parts = partsByDay.get(day) ?? { ...ZERO_PARTS };
		partsByDay.set(day, parts);
		return parts;
	}

	for (const transaction of listRecords(ledger, 'transactions', period)) {
		const { day, kind, amountMain } = transaction;
		if (transaction.historyOnly) continue;
		if (countsAgainstDay(transaction)) getDayParts(day).spent += getNetSpending(transaction);
		else if (transaction.recurringId)
			opening[kind === 'income' ? 'recurringIncome' : 'bills'] += amountMain;
		else if (kind === 'income' && !transaction.spread)
			getDayParts(day).extraIncome += amountMain;
	}
	for (const { day, kind, share } of listSpreadShares(ledger.head, period)) {
		getDayParts(day)[kind === 'income' ? 'spreadIncome' : 'spreadCosts'] += share;
	}
	for (const { day, reason, amountMain } of listRecords(ledger, 'adjustments', period)) {
		if (reason === 'startingBalance') opening.startingBalance += amountMain;
		else getDayParts(day).adjustments += amountMain;
	}
	for (const movement of listRecords(ledger, 'walletMovements', period)) {
		getDayParts(movement.day).adjustments += getWalletMovementPoolEffect(movement);
	}
	for (const movement of ledger.head.vault.movements) {
		if (isChargedToPool(movement) && isDayInRange(movement.day, period)) {
			getDayParts(movement.day).deposits += movement.amountMain;
		}
	}
	return { period, opening, partsByDay };
}

export function buildCurrentBudget(ledger: Ledger): PeriodBudget {
	return buildPeriodBudget(ledger, getCurrentPeriod(ledger.head));
}

function sumParts(budget: PeriodBudget, includesDay: (day: Day) => boolean): PoolParts {
	const total = { ...budget.opening };
	for (const [day, parts] of budget.partsByDay) {
		if (!includesDay(day)) continue;
		for (const name of PART_NAMES) total[name] += parts[name];
	}
	return total;
}

/** Returns the parts as of the midnight that starts `day`. */
export function getPartsBefore(budget: PeriodBudget, day: Day): PoolParts {
	return sumParts(budget, (candidate) => candidate < day);
}

/** Returns the parts as of the end of `day`. */
export function getPartsThrough(budget: PeriodBudget, day: Day): PoolParts {
	return sumParts(budget, (candidate) => candidate <= day);
}

export function getSpentOnDay(budget: PeriodBudget, day: Day): Minor {
	return budget.partsByDay.get(day)?.spent ?? 0;
}
