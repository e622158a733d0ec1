import { addWallet, moveWalletMoney, WALLET_ID } from '../../../../test/holdings';
import { Scenario } from '../../../../test/scenario';
import { getWalletBalance } from '../../wallets/balance';
import { discardDamagedMonths } from '../damaged-months';

function discardJune(scenario: Scenario) {
	scenario.ledger = { ...scenario.ledger, damagedMonths: ['2027-06'] };
	return scenario.applyChange(discardDamagedMonths);
}

test('discarding the month of a top-up keeps the wallet’s balance and cost', () => {
	const scenario = addWallet(new Scenario());
	moveWalletMoney(scenario, 500_00, { sentMain: 100_00 });
	scenario.openOn('2027-07-05').saveEntry(200_00, { walletId: WALLET_ID });
	expect(getWalletBalance(discardJune(scenario).head, WALLET_ID)).toEqual({
		balance: 300_00,
		costBasisMain: 60_00,
	});
});

test('discarding the month of a spread purchase keeps its later shares', () => {
	const scenario = new Scenario();
	scenario.saveEntry(1200_00, { spread: { periodCount: 12, startsNextPeriod: false } });
	expect(discardJune(scenario.openOn('2027-07-05')).figures.balance).toBe(2000_00);
});
