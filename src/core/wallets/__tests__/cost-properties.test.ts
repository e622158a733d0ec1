import fc from 'fast-check';

import { addWallet, moveWalletMoney, WALLET_ID } from '../../../../test/holdings';
import { Scenario } from '../../../../test/scenario';
import {
	applyWalletOperation,
	emptyWallet,
	walletOperationsArbitrary,
} from '../../../../test/wallet-arbitrary';
import { scaleAmount } from '../../money';
import { getWalletBalance } from '../balance';

const amountArbitrary = fc.integer({ min: 1, max: 10_000_000_00 });

test('an emptied wallet has no cost, whatever came before', () => {
	fc.assert(
		fc.property(walletOperationsArbitrary, (operations) => {
			const scenario = addWallet(new Scenario());
			for (const operation of operations) applyWalletOperation(scenario, operation);
			emptyWallet(scenario);
			expect(getWalletBalance(scenario.head, WALLET_ID)).toEqual({
				balance: 0,
				costBasisMain: 0,
			});
		})
	);
});

test('only a transfer in moves the rate of a funded wallet by more than rounding', () => {
	fc.assert(
		fc.property(walletOperationsArbitrary, (operations) => {
			const scenario = addWallet(new Scenario());
			for (const operation of operations) {
				const before = getWalletBalance(scenario.head, WALLET_ID);
				applyWalletOperation(scenario, operation);
				if (operation.type === 'transferIn' || before.balance === 0) continue;
				const after = getWalletBalance(scenario.head, WALLET_ID);
				const expectedCost = scaleAmount(
					before.costBasisMain,
					after.balance,
					before.balance
				);
				expect(Math.abs(after.costBasisMain - expectedCost)).toBeLessThanOrEqual(1);
			}
		})
	);
});

test('money moved back to the budget in two parts returns exactly what was sent', () => {
	fc.assert(
		fc.property(
			amountArbitrary,
			amountArbitrary,
			amountArbitrary,
			(sentMain, first, second) => {
				const scenario = addWallet(new Scenario());
				moveWalletMoney(scenario, first + second, { sentMain, affectsBudget: true });
				moveWalletMoney(scenario, first, { type: 'transferOut', affectsBudget: true });
				moveWalletMoney(scenario, second, { type: 'transferOut', affectsBudget: true });
				expect(scenario.figures.balance).toBe(2100_00);
			}
		)
	);
});
