/** A movement converts once: 100.00 deposited at 1.1 adds 110.00, whatever the rate does later. */
import { getWritableDay, isDayClosed } from '../budget/periods';
import { isChargedToPool } from '../budget/pool';
import { offsetReplacedRecord } from '../budget/stated-balance';
import { convertEntry } from '../conversion';
import { getById, removeById, upsertById } from '../ledger/collections';
import { updateHead, type ChangeContext, type Ledger } from '../ledger/ledger';
import {
	divideToRate,
	negateAmount,
	sumAmounts,
	type Currency,
	type DecimalString,
	type Minor,
} from '../money';
import type { Head } from '../records/head';
import type { Vault, VaultMovement } from '../records/holdings';
import { RuleError } from '../rule-error';
import { validateNote } from '../text';

export type VaultMovementInput = Pick<VaultMovement, 'id' | 'type' | 'note'> & {
	/** In the main currency for a deposit, otherwise in the vault's currency. */
	amount: Minor;
	/** Vault currency per unit of main currency. An edit keeps the movement's original rate. */
	rate?: DecimalString;
};

type ConvertedAmounts = Pick<VaultMovement, 'amountMain' | 'amountVault' | 'rate'>;

export function getSignedVaultAmount({ type, amountVault }: VaultMovement): Minor {
	return type === 'withdraw' ? negateAmount(amountVault) : amountVault;
}

export function getVaultBalance(vault: Vault): Minor {
	return sumAmounts(vault.movements, getSignedVaultAmount);
}

/** A deposit is typed in the main currency, and any other movement in the vault's. */
export function getTypedCurrency(head: Head, type: VaultMovement['type']): Currency {
	return type === 'deposit' ? head.settings.mainCurrency : head.vault.currency;
}

export function getTypedAmount({ type, amountMain, amountVault }: VaultMovement): Minor {
	return type === 'deposit' ? amountMain : amountVault;
}

function isInClosedPool(head: Head, movement: VaultMovement): boolean {
	return isChargedToPool(movement) && isDayClosed(head, movement.day);
}

/** Whether the movement is part of a closed period's pool, or moved its leftover. */
export function isVaultMovementLocked(head: Head, movement: VaultMovement): boolean {
	return movement.closedPeriodId !== undefined || isInClosedPool(head, movement);
}

function convertFromMain(
	head: Head,
	amountMain: Minor,
	rate: DecimalString | undefined
): ConvertedAmounts {
	const money = { amount: amountMain, currency: head.settings.mainCurrency };
	const converted = convertEntry(money, rate, head.vault.currency);
	if (converted.amount === 0) throw new RuleError('convertedAmountZero');
	return { amountMain, amountVault: converted.amount, rate: converted.rate };
}

function convertFromVault(
	head: Head,
	amountVault: Minor,
	rate: DecimalString | undefined
): ConvertedAmounts {
	const { mainCurrency } = head.settings;
	if (head.vault.currency === mainCurrency)
		return { amountMain: amountVault, amountVault, rate: '1' };
	if (rate === undefined) throw new RuleError('rateRequired');
	const money = { amount: amountVault, currency: head.vault.currency };
	return {
		amountMain: convertEntry(money, divideToRate(1, rate), mainCurrency).amount,
		amountVault,
		rate,
	};
}

function getPoolEffect(movement: VaultMovement): Minor {
	return isChargedToPool(movement) ? negateAmount(movement.amountMain) : 0;
}

/** Replaces the movement `id` with `next`, or deletes it. */
function replaceMovement(ledger: Ledger, id: string, next: VaultMovement | undefined): Ledger {
	const { head } = ledger;
	const previous = head.vault.movements.find((movement) => movement.id === id);
	if (previous && isVaultMovementLocked(head, previous)) throw new RuleError('periodClosed');
	if (next && isInClosedPool(head, next)) throw new RuleError('periodClosed');
	const movements = next
		? upsertById(head.vault.movements, next)
		: removeById(head.vault.movements, id);
	const vault = { ...head.vault, movements };
	if (getVaultBalance(vault) < 0) {
		const withdrawn = previous?.type === 'withdraw' ? previous.amountVault : 0;
		throw new RuleError('vaultOverdrawn', {
			amount: getVaultBalance(head.vault) + withdrawn,
			currency: vault.currency,
		});
	}
	return offsetReplacedRecord(updateHead(ledger, { vault }), { previous, next }, getPoolEffect);
}

/** Adds the movement, dated today, or edits the one with the same id. */
export function saveVaultMovement(
	ledger: Ledger,
	input: VaultMovementInput,
	context: ChangeContext
): Ledger {
	const { head } = ledger;
	const existing = head.vault.movements.find(({ id }) => id === input.id);
	const isAmountUnchanged = existing && input.amount === getTypedAmount(existing);
	const convertAmount = input.type === 'deposit' ? convertFromMain : convertFromVault;
	return replaceMovement(ledger, input.id, {
		day: getWritableDay(head),
		createdAt: context.timestamp,
		...existing,
		...(isAmountUnchanged
			? existing
			: convertAmount(head, input.amount, existing?.rate ?? input.rate)),
		id: input.id,
		type: input.type,
		note: validateNote(input.note),
	});
}

export function deleteVaultMovement(ledger: Ledger, movementId: string): Ledger {
	return replaceMovement(ledger, getById(ledger.head.vault.movements, movementId).id, undefined);
}

/** Undoes an edit or a deletion. */
export function restoreVaultMovement(ledger: Ledger, movement: VaultMovement): Ledger {
	return replaceMovement(ledger, movement.id, movement);
}

/** Deposits a closed period's surplus, or withdraws its deficit. */
export function moveLeftoverToVault(
	ledger: Ledger,
	{
		periodId,
		leftover,
		rate,
	}: { periodId: string; leftover: Minor; rate: DecimalString | undefined },
	context: ChangeContext
): Ledger {
	const id = context.createId();
	return replaceMovement(ledger, id, {
		...convertFromMain(ledger.head, Math.abs(leftover), rate),
		id,
		type: leftover > 0 ? 'deposit' : 'withdraw',
		day: ledger.head.currentDay,
		createdAt: context.timestamp,
		note: '',
		closedPeriodId: periodId,
	});
}
