import { closePeriod } from '@/core/budget/close';
/** Wallet and vault steps for a `Scenario`. */
import type { Day } from '@/core/calendar';
import { saveVaultMovement, type VaultMovementInput } from '@/core/vault/movements';
import { saveVaultSettings } from '@/core/vault/settings';
import {
	findWalletMovement,
	saveWalletMovement,
	type WalletMovementInput,
} from '@/core/wallets/movements';
import { saveWallet } from '@/core/wallets/wallets';

import type { Scenario } from './scenario';

export const WALLET_ID = 'wallet';

export function addWallet(scenario: Scenario, currency = 'BRL') {
	return scenario.applyChange((ledger) =>
		saveWallet(ledger, { id: WALLET_ID, name: 'Trip', currency })
	);
}

/** Saves a transfer in from other money unless `fields` says otherwise, and returns it as stored. */
export function moveWalletMoney(
	scenario: Scenario,
	amount: number,
	fields: Partial<WalletMovementInput>
) {
	const input: WalletMovementInput = {
		id: scenario.createId(),
		day: scenario.today,
		walletId: WALLET_ID,
		type: 'transferIn',
		affectsBudget: false,
		note: '',
		...fields,
		amount,
	};
	scenario.applyChange((ledger, context) => saveWalletMovement(ledger, input, context));
	return findWalletMovement(scenario.ledger, input)!;
}

/** Saves a deposit unless `fields` says otherwise, and returns it as stored. */
export function moveVaultMoney(
	scenario: Scenario,
	amount: number,
	fields: Partial<VaultMovementInput> = {}
) {
	const input: VaultMovementInput = {
		id: scenario.createId(),
		type: 'deposit',
		note: '',
		...fields,
		amount,
	};
	scenario.applyChange((ledger, context) => saveVaultMovement(ledger, input, context));
	return scenario.head.vault.movements.find(({ id }) => id === input.id)!;
}

export function setVaultCurrency(scenario: Scenario, currency: string) {
	return scenario.applyChange((ledger, context) =>
		saveVaultSettings(ledger, { currency, goal: undefined }, context)
	);
}

export function setGoal(scenario: Scenario, amount: number, targetDate?: Day) {
	const { currency } = scenario.head.vault;
	return scenario.applyChange((ledger, context) =>
		saveVaultSettings(ledger, { currency, goal: { amount, targetDate } }, context)
	);
}

export function closeJune(scenario: Scenario) {
	return scenario
		.openOn('2027-07-01')
		.applyChange((ledger, context) =>
			closePeriod(ledger, { periodId: '2027-06', destination: 'none' }, context)
		);
}
