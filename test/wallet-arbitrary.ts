/** Random sequences of valid wallet operations, for property tests. */
import fc from 'fast-check';

import { getWalletBalance } from '@/core/wallets/balance';

import { moveWalletMoney, WALLET_ID } from './holdings';
import type { Scenario } from './scenario';

const OPERATION_TYPES = ['transferIn', 'extra', 'transferOut', 'expense', 'refund'] as const;

type WalletOperation = { type: (typeof OPERATION_TYPES)[number]; amount: number; sentMain: number };

export const walletOperationsArbitrary = fc.array(
	fc.record({
		type: fc.constantFrom(...OPERATION_TYPES),
		amount: fc.integer({ min: 1, max: 5000_00 }),
		sentMain: fc.integer({ min: 1, max: 100_00 }),
	}),
	{ maxLength: 10 }
);

/** An outgoing amount is capped at the balance, so many sequences empty the wallet. */
export function applyWalletOperation(scenario: Scenario, operation: WalletOperation) {
	const { type, sentMain } = operation;
	const { balance } = getWalletBalance(scenario.head, WALLET_ID);
	const isOutgoing = type === 'expense' || type === 'transferOut';
	const amount = isOutgoing ? Math.min(operation.amount, balance) : operation.amount;
	if (amount === 0) return;

	const rateToMain = '0.163';
	if (type === 'expense' || type === 'refund') {
		scenario.saveEntry(amount, { kind: type, walletId: WALLET_ID, rateToMain });
	} else {
		moveWalletMoney(scenario, amount, { type, sentMain, rateToMain, affectsBudget: true });
	}
}

export function emptyWallet(scenario: Scenario) {
	applyWalletOperation(scenario, {
		type: 'expense',
		amount: Number.MAX_SAFE_INTEGER,
		sentMain: 0,
	});
}
