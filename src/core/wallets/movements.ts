/**
 * Money that enters or leaves a wallet without being spent. With 100.00 sent and 500.00 received,
 * 50.00 of extra money adds 10.00 of cost, and moving 250.00 out returns 50.00.
 */
import { isDayClosed } from '../budget/periods';
import { getWalletMovementPoolEffect } from '../budget/pool';
import { offsetReplacedRecord } from '../budget/stated-balance';
import { getMonthOfDay, isValidDay } from '../calendar';
import { getById, removeById, upsertById } from '../ledger/collections';
import { getMonthRecords, updateMonth, type ChangeContext, type Ledger } from '../ledger/ledger';
import { deriveRate, type DecimalString, type Minor } from '../money';
import type { Head } from '../records/head';
import type { Transaction, WalletMovement } from '../records/month';
import { RuleError } from '../rule-error';
import { validateNote } from '../text';
import { valueTransaction } from '../transactions/valuation';
import { assertWalletChangeValid, hasWalletRateChanged } from './balance';
import { hasDependentRecords } from './records';

/** Locates a movement: `day` names the month file that holds it. */
export type WalletMovementKey = Pick<WalletMovement, 'id' | 'day'>;

export type WalletMovementInput = Omit<WalletMovement, 'createdAt' | 'costMain'> & {
	/** Required for a transfer into a foreign wallet. */
	sentMain?: Minor;
	/** Required for extra money that enters an empty foreign wallet. */
	rateToMain?: DecimalString;
};

export function findWalletMovement(
	ledger: Ledger,
	key: WalletMovementKey
): WalletMovement | undefined {
	// `key` may come from a link.
	if (!isValidDay(key.day)) return undefined;
	const { walletMovements } = getMonthRecords(ledger, getMonthOfDay(key.day));
	return walletMovements.find(({ id }) => id === key.id);
}

/** Whether the movement is part of a closed period's pool. */
export function isWalletMovementLocked(head: Head, movement: WalletMovement): boolean {
	return movement.affectsBudget && isDayClosed(head, movement.day);
}

/** Returns main currency per unit of the wallet's currency. */
export function getWalletMovementRate(head: Head, movement: WalletMovement): DecimalString {
	return deriveRate(
		{ amount: movement.amount, currency: getById(head.wallets, movement.walletId).currency },
		{ amount: movement.costMain, currency: head.settings.mainCurrency }
	);
}

function getMovementCost(
	head: Head,
	input: WalletMovementInput,
	existing: WalletMovement | undefined
): Minor {
	const { currency } = getById(head.wallets, input.walletId);
	if (currency === head.settings.mainCurrency) return input.amount;
	if (input.type === 'transferIn') {
		if (input.sentMain === undefined) throw new RuleError('rateRequired');
		return input.sentMain;
	}

	// A transfer out is valued like an expense from the wallet, and extra money like a refund to it.
	const kind = input.type === 'transferOut' ? 'expense' : 'refund';
	const existingTransaction: Transaction | undefined = existing && {
		...existing,
		kind,
		currency,
		amountMain: existing.costMain,
		rateToMain: getWalletMovementRate(head, existing),
	};
	return valueTransaction(head, { ...input, kind, currency }, existingTransaction).amountMain;
}

/** Records keep the cost they were saved at, so a changed rate would fall on the balance alone. */
function assertDependentRateKept(ledger: Ledger, changed: Ledger, movement: WalletMovement): void {
	if (movement.type === 'transferOut') return;
	if (!hasWalletRateChanged(ledger.head, changed.head, movement.walletId)) return;
	if (hasDependentRecords(ledger, movement)) throw new RuleError('walletFundsSpent');
}

/** Replaces the movement at `key` with `next`, or deletes it. */
function replaceMovement(
	ledger: Ledger,
	key: WalletMovementKey,
	next: WalletMovement | undefined
): Ledger {
	const previous = findWalletMovement(ledger, key);
	if (previous === next) return ledger;
	const changed = updateMonth(ledger, getMonthOfDay(key.day), ({ walletMovements }) => ({
		walletMovements: next
			? upsertById(walletMovements, next)
			: removeById(walletMovements, key.id),
	}));
	for (const movement of [previous, next]) {
		if (!movement) continue;
		if (isWalletMovementLocked(ledger.head, movement)) throw new RuleError('periodClosed');
		assertWalletChangeValid(ledger.head, changed.head, movement.walletId);
	}
	if (previous) assertDependentRateKept(ledger, changed, previous);
	return offsetReplacedRecord(changed, { previous, next }, getWalletMovementPoolEffect);
}

/** Adds the movement, or edits the one with the same id and day at its original rate. */
export function saveWalletMovement(
	ledger: Ledger,
	input: WalletMovementInput,
	context: ChangeContext
): Ledger {
	const existing = findWalletMovement(ledger, input);
	return replaceMovement(ledger, input, {
		id: input.id,
		day: input.day,
		createdAt: existing?.createdAt ?? context.timestamp,
		walletId: input.walletId,
		type: input.type,
		amount: input.amount,
		costMain: getMovementCost(ledger.head, input, existing),
		affectsBudget: input.type !== 'extra' && input.affectsBudget,
		note: validateNote(input.note),
	});
}

/** Deleting a movement that is already gone changes nothing. */
export function deleteWalletMovement(ledger: Ledger, key: WalletMovementKey): Ledger {
	return replaceMovement(ledger, key, undefined);
}

/** Undoes an edit or a deletion. */
export function restoreWalletMovement(ledger: Ledger, movement: WalletMovement): Ledger {
	return replaceMovement(ledger, movement, movement);
}
