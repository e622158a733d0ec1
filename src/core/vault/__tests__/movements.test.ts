import { closeJune, moveVaultMoney, setVaultCurrency } from '../../../../test/holdings';
import { Scenario } from '../../../../test/scenario';
import { correctBalance } from '../../budget/stated-balance';
import { listBalancePoints } from '../growth';
import { deleteVaultMovement, getVaultBalance, restoreVaultMovement } from '../movements';

let scenario: Scenario;

beforeEach(() => {
	scenario = new Scenario();
});

const deleteMovement = ({ id }: { id: string }) =>
	scenario.applyChange((ledger) => deleteVaultMovement(ledger, id));

describe('the pool', () => {
	test('a deposit lowers the fund from tomorrow', () => {
		moveVaultMoney(scenario, 100_00);
		expect(scenario.figures).toMatchObject({ fund: 70_00, next: { ifStopNow: 68_96 } });
	});

	test('existing savings do not change it', () => {
		moveVaultMoney(scenario, 500_00, { type: 'opening' });
		expect(scenario.figures.balance).toBe(2100_00);
	});

	test('a withdrawal does not raise it', () => {
		moveVaultMoney(scenario, 100_00);
		moveVaultMoney(scenario, 50_00, { type: 'withdraw', note: 'Bicycle' });
		expect(scenario.figures).toMatchObject({ fund: 70_00, balance: 2000_00 });
	});

	test('a stated balance is preserved when an earlier deposit is edited', () => {
		const deposit = moveVaultMoney(scenario, 100_00);
		scenario
			.openOn('2027-06-11')
			.applyChange((ledger, context) => correctBalance(ledger, 1400_00, context));
		moveVaultMoney(scenario, 300_00, deposit);
		expect(scenario.figures.balance).toBe(1400_00);
	});

	test("a closed period's deposit cannot be deleted", () => {
		const deposit = moveVaultMoney(scenario, 100_00);
		closeJune(scenario);
		expect(() => deleteMovement(deposit)).toThrow('periodClosed');
	});
});

describe('the balance', () => {
	test('a withdrawal cannot exceed it', () => {
		moveVaultMoney(scenario, 100_00);
		expect(() => moveVaultMoney(scenario, 100_01, { type: 'withdraw' })).toThrow(
			'vaultOverdrawn'
		);
	});

	test('a deposit that was withdrawn cannot be deleted', () => {
		const deposit = moveVaultMoney(scenario, 100_00);
		moveVaultMoney(scenario, 1, { type: 'withdraw' });
		expect(() => deleteMovement(deposit)).toThrow('vaultOverdrawn');
	});

	test('restoring a deleted deposit restores it', () => {
		const deposit = moveVaultMoney(scenario, 100_00);
		deleteMovement(deposit).applyChange((ledger) => restoreVaultMovement(ledger, deposit));
		expect(getVaultBalance(scenario.head.vault)).toBe(100_00);
	});
});

describe('a foreign vault', () => {
	beforeEach(() => {
		setVaultCurrency(scenario, 'USD');
	});

	test('100.00 at 1.1 adds 110.00', () => {
		expect(moveVaultMoney(scenario, 100_00, { rate: '1.1' }).amountVault).toBe(110_00);
	});

	test('an edit keeps the original rate', () => {
		const { id } = moveVaultMoney(scenario, 100_00, { rate: '1.1' });
		expect(moveVaultMoney(scenario, 200_00, { id, rate: '2' }).amountVault).toBe(220_00);
	});

	test.each([
		[undefined, 'rateRequired'],
		['0.00001', 'convertedAmountZero'],
		['99999999999', 'convertedAmountTooLarge'],
	])('a deposit at rate %s is refused with %s', (rate, code) => {
		expect(() => moveVaultMoney(scenario, 100_00, { rate })).toThrow(code);
	});

	test('its currency is fixed by the first movement', () => {
		moveVaultMoney(scenario, 100_00, { rate: '1.1' });
		expect(() => setVaultCurrency(scenario, 'GBP')).toThrow('vaultCurrencyFixed');
	});
});

describe('listBalancePoints', () => {
	test('is empty without movements', () => {
		expect(listBalancePoints(scenario.head.vault, scenario.today)).toEqual([]);
	});

	test("runs from the existing savings through each day's balance to today", () => {
		moveVaultMoney(scenario, 500_00, { type: 'opening' });
		moveVaultMoney(scenario, 100_00);
		moveVaultMoney(scenario.openOn('2027-06-02'), 50_00, { type: 'withdraw' });
		expect(listBalancePoints(scenario.head.vault, '2027-06-03')).toEqual([
			{ day: '2027-05-31', amount: 500_00 },
			{ day: '2027-06-01', amount: 600_00 },
			{ day: '2027-06-02', amount: 550_00 },
			{ day: '2027-06-03', amount: 550_00 },
		]);
	});

	test('stays flat until a deposit that follows months without a movement', () => {
		moveVaultMoney(scenario, 500_00, { type: 'opening' });
		moveVaultMoney(scenario.openOn('2027-12-01'), 100_00);
		const amounts = listBalancePoints(scenario.head.vault, scenario.today).map(
			({ amount }) => amount
		);
		expect(amounts).toEqual([...Array.from({ length: 20 }, () => 500_00), 600_00]);
	});
});
