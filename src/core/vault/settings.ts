/** The vault's currency and goal change together, because the goal is an amount of that currency. */
import { isValidDay, type Day } from '../calendar';
import { updateHead, type ChangeContext, type Ledger } from '../ledger/ledger';
import type { Currency } from '../money';
import type { Head } from '../records/head';
import type { Vault } from '../records/holdings';
import { RuleError } from '../rule-error';
import { getVaultBalance } from './movements';

export type Goal = NonNullable<Vault['goal']>;
type GoalInput = Pick<Goal, 'amount' | 'targetDate'>;

/** An undefined `goal` removes the goal. */
export type VaultSettingsInput = { currency: Currency; goal: GoalInput | undefined };

export function isVaultCurrencyFixed(vault: Vault): boolean {
	return vault.movements.length > 0;
}

function validateTargetDate(targetDate: Day, today: Day): void {
	if (!isValidDay(targetDate)) throw new RuleError('dateInvalid');
	if (targetDate <= today) throw new RuleError('targetDatePast');
}

/** Editing an unmet goal keeps its start, and so its average saving. A met goal is replaced. */
function createGoal(
	{ vault, currentDay }: Head,
	{ amount, targetDate }: GoalInput,
	context: ChangeContext
): Goal {
	const previous = vault.goal;
	if (targetDate !== undefined && targetDate !== previous?.targetDate) {
		validateTargetDate(targetDate, currentDay);
	}
	if (previous && getVaultBalance(vault) < previous.amount)
		return { ...previous, amount, targetDate };
	return { amount, targetDate, setOnDay: currentDay, setAt: context.timestamp };
}

/** Stores `currency` and `goal` as given. Undo passes the earlier values. */
export function replaceVaultSettings(
	ledger: Ledger,
	{ currency, goal }: Pick<Vault, 'currency' | 'goal'>
): Ledger {
	const { vault } = ledger.head;
	if (currency !== vault.currency && isVaultCurrencyFixed(vault)) {
		throw new RuleError('vaultCurrencyFixed');
	}
	return updateHead(ledger, { vault: { ...vault, currency, goal } });
}

export function saveVaultSettings(
	ledger: Ledger,
	{ currency, goal }: VaultSettingsInput,
	context: ChangeContext
): Ledger {
	return replaceVaultSettings(ledger, {
		currency,
		goal: goal && createGoal(ledger.head, goal, context),
	});
}
