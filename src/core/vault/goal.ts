/**
 * With 3400.00 of 6000.00 saved and 293 days left, the need is 8.88 a day. The goal is on track
 * while the net deposits since it was set average at least that.
 */
import type { Big, BigSource } from 'big.js';

import { addDays, countDaysBetween, type Day } from '../calendar';
import {
	convertToDecimal,
	Decimal,
	getCurrencyDecimals,
	sumAmounts,
	type DecimalString,
	type Minor,
} from '../money';
import type { Head } from '../records/head';
import type { Vault } from '../records/holdings';
import { getSignedVaultAmount, getVaultBalance } from './movements';
import type { Goal } from './settings';

const MILESTONE_PERCENTS = [25, 50, 75, 100];
const MAX_PROJECTION_DAYS = 100 * 365;

export type Milestone = { percent: number; amount: Minor; isReached: boolean };

export type GoalStatus =
	| { type: 'met' | 'noDate' | 'pastTarget' }
	| { type: 'onTrack'; dailyNeed: Minor }
	/** `catchUpAmount` is the smallest deposit today that puts the goal on track. */
	| { type: 'behind'; dailyNeed: Minor; catchUpAmount: Minor };

/** Amounts are in the vault's currency. */
export type GoalProgress = {
	goal: Goal;
	balance: Minor;
	shortfall: Minor;
	status: GoalStatus;
	milestones: Milestone[];
	/** When the goal is met at the average saving so far. Absent if that is over 100 years away. */
	projectedDay: Day | undefined;
};

/** The average daily saving as an exact fraction. */
type Saving = { netAmount: Minor; dayCount: number };

function divideRoundingUp(dividend: Big, divisor: BigSource): number {
	return dividend.div(divisor).round(0, Decimal.roundUp).toNumber();
}

function getSavingSinceGoal(vault: Vault, goal: Goal, today: Day): Saving {
	const movements = vault.movements.filter(
		({ type, createdAt }) => type !== 'opening' && createdAt >= goal.setAt
	);
	return {
		netAmount: sumAmounts(movements, getSignedVaultAmount),
		dayCount: Math.max(countDaysBetween(goal.setOnDay, today), 1),
	};
}

function getGoalStatus(
	{ targetDate }: Goal,
	shortfall: Minor,
	saving: Saving,
	today: Day
): GoalStatus {
	if (shortfall === 0) return { type: 'met' };
	if (targetDate === undefined) return { type: 'noDate' };
	if (targetDate < today) return { type: 'pastTarget' };

	const daysLeft = countDaysBetween(today, targetDate);
	if (daysLeft === 0) return { type: 'behind', dailyNeed: shortfall, catchUpAmount: shortfall };
	const dailyNeed = divideRoundingUp(new Decimal(shortfall), daysLeft);
	// Solves (netAmount + deposit) / dayCount >= (shortfall − deposit) / daysLeft for the deposit.
	const deposit = divideRoundingUp(
		new Decimal(shortfall)
			.times(saving.dayCount)
			.minus(new Decimal(saving.netAmount).times(daysLeft)),
		saving.dayCount + daysLeft
	);
	if (deposit <= 0) return { type: 'onTrack', dailyNeed };
	return { type: 'behind', dailyNeed, catchUpAmount: Math.min(deposit, shortfall) };
}

function projectFinishDay(shortfall: Minor, saving: Saving, today: Day): Day | undefined {
	if (shortfall === 0 || saving.netAmount <= 0) return undefined;
	const dayCount = divideRoundingUp(
		new Decimal(shortfall).times(saving.dayCount),
		saving.netAmount
	);
	return dayCount <= MAX_PROJECTION_DAYS ? addDays(today, dayCount) : undefined;
}

function listMilestones(goal: Goal, balance: Minor): Milestone[] {
	return MILESTONE_PERCENTS.map((percent) => {
		const amount = divideRoundingUp(new Decimal(goal.amount).times(percent), 100);
		return { percent, amount, isReached: balance >= amount };
	});
}

/** Returns `undefined` while the vault has no goal. */
export function getGoalProgress(vault: Vault, today: Day): GoalProgress | undefined {
	const { goal } = vault;
	if (!goal) return undefined;
	const balance = getVaultBalance(vault);
	const shortfall = Math.max(goal.amount - balance, 0);
	const saving = getSavingSinceGoal(vault, goal, today);
	return {
		goal,
		balance,
		shortfall,
		status: getGoalStatus(goal, shortfall, saving, today),
		milestones: listMilestones(goal, balance),
		projectedDay: projectFinishDay(shortfall, saving, today),
	};
}

/**
 * Returns the main-currency deposit that puts the goal on track, or `undefined` unless it is
 * behind. `rate` is vault currency per unit of main currency.
 */
export function getCatchUpDeposit(
	{ vault, settings, currentDay }: Head,
	rate: DecimalString
): Minor | undefined {
	const status = getGoalProgress(vault, currentDay)?.status;
	if (status?.type !== 'behind') return undefined;
	const majorUnits = new Decimal(convertToDecimal(status.catchUpAmount, vault.currency));
	return divideRoundingUp(
		majorUnits.times(10 ** getCurrencyDecimals(settings.mainCurrency)),
		rate
	);
}
