import { addWallet, closeJune, moveWalletMoney, WALLET_ID } from '../../../../test/holdings';
import { Scenario } from '../../../../test/scenario';
import { correctBalance } from '../../budget/stated-balance';
import type { WalletMovement } from '../../records/month';
import { deleteTransaction } from '../../transactions/replace';
import { getWalletBalance, getWalletRate } from '../balance';
import { deleteWalletMovement, findWalletMovement, restoreWalletMovement } from '../movements';

let scenario: Scenario;

beforeEach(() => {
	scenario = addWallet(new Scenario());
});

const getBalance = () => getWalletBalance(scenario.head, WALLET_ID);
const spendFromWallet = (amount: number) => scenario.saveEntry(amount, { walletId: WALLET_ID });
const fundWallet = (fields: { affectsBudget?: boolean } = {}) =>
	moveWalletMoney(scenario, 500_00, { sentMain: 100_00, ...fields });
const deleteMovement = (movement: WalletMovement) =>
	scenario.applyChange((ledger) => deleteWalletMovement(ledger, movement));

describe('spending', () => {
	test('100 sent and 500 received: two spends of 250 count 50.00 each and leave no cost', () => {
		fundWallet();
		expect([spendFromWallet(250_00), spendFromWallet(250_00)]).toMatchObject([
			{ amountMain: 50_00 },
			{ amountMain: 50_00 },
		]);
		expect(getBalance()).toEqual({ balance: 0, costBasisMain: 0 });
	});

	test('leaves the pool and the daily figure unchanged', () => {
		fundWallet();
		spendFromWallet(250_00);
		expect(scenario.figures).toMatchObject({ remaining: 70_00, balance: 2100_00 });
	});

	test('deleting a spend restores balance and cost', () => {
		fundWallet();
		const spend = spendFromWallet(123_45);
		scenario.applyChange((ledger) => deleteTransaction(ledger, spend));
		expect(getBalance()).toEqual({ balance: 500_00, costBasisMain: 100_00 });
	});

	test('cannot exceed the balance', () => {
		fundWallet();
		expect(() => spendFromWallet(500_01)).toThrow('walletOverdrawn');
	});
});

describe('transfer in', () => {
	test('a second transfer averages the rate', () => {
		fundWallet();
		moveWalletMoney(scenario, 300_00, { sentMain: 100_00 });
		expect(getWalletRate(scenario.head, WALLET_ID)).toBe('0.25');
	});

	test('from the budget, it lowers the fund from tomorrow', () => {
		fundWallet({ affectsBudget: true });
		expect(scenario.figures).toMatchObject({ fund: 70_00, next: { ifStopNow: 68_96 } });
	});

	test('into a main-currency wallet, it costs its own amount', () => {
		addWallet(scenario, 'EUR');
		expect(moveWalletMoney(scenario, 40_00, {}).costMain).toBe(40_00);
	});
});

describe('extra money', () => {
	test("enters at the wallet's rate", () => {
		fundWallet();
		expect(
			moveWalletMoney(scenario, 50_00, { type: 'extra', rateToMain: '0.5' }).costMain
		).toBe(10_00);
	});

	test("enters an empty wallet at the day's rate", () => {
		expect(
			moveWalletMoney(scenario, 50_00, { type: 'extra', rateToMain: '0.16' }).costMain
		).toBe(8_00);
	});

	test('is refused for an empty wallet without a rate', () => {
		expect(() => moveWalletMoney(scenario, 50_00, { type: 'extra' })).toThrow('rateRequired');
	});
});

describe('transfer out', () => {
	test.each([
		{ affectsBudget: true, pool: 2150_00 },
		{ affectsBudget: false, pool: 2100_00 },
	])(
		'with affectsBudget $affectsBudget, it leaves a pool of $pool',
		({ affectsBudget, pool }) => {
			fundWallet();
			moveWalletMoney(scenario, 250_00, { type: 'transferOut', affectsBudget });
			expect(scenario.figures.balance).toBe(pool);
		}
	);

	test('cannot exceed the balance', () => {
		fundWallet();
		expect(() => moveWalletMoney(scenario, 500_01, { type: 'transferOut' })).toThrow(
			'walletOverdrawn'
		);
	});
});

describe('editing and deleting', () => {
	test('an edit keeps the original rate', () => {
		fundWallet();
		const extra = moveWalletMoney(scenario, 50_00, { type: 'extra' });
		moveWalletMoney(scenario, 100_00, { sentMain: 100_00 });
		expect(moveWalletMoney(scenario, 100_00, extra).costMain).toBe(20_00);
	});

	test('restoring a deleted transfer restores the pool', () => {
		const transfer = fundWallet({ affectsBudget: true });
		deleteMovement(transfer).applyChange((ledger) => restoreWalletMovement(ledger, transfer));
		expect(scenario.figures.balance).toBe(2000_00);
	});

	test('a transfer whose money was spent cannot be deleted', () => {
		const transfer = fundWallet();
		spendFromWallet(1);
		expect(() => deleteMovement(transfer)).toThrow('walletOverdrawn');
	});

	test('an edit cannot leave a cost in an emptied wallet', () => {
		const transfer = fundWallet();
		spendFromWallet(500_00);
		expect(() => moveWalletMoney(scenario, 500_00, { ...transfer, sentMain: 110_00 })).toThrow(
			'walletFundsSpent'
		);
	});

	test.each([
		{ amount: 500_00, sentMain: 60_00 },
		{ amount: 600_00, sentMain: 100_00 },
	])('a partly spent transfer cannot become $sentMain for $amount', ({ amount, sentMain }) => {
		const transfer = fundWallet();
		spendFromWallet(250_00);
		expect(() => moveWalletMoney(scenario, amount, { ...transfer, sentMain })).toThrow(
			'walletFundsSpent'
		);
	});

	test('a transfer that priced later spending cannot be deleted', () => {
		fundWallet();
		const transfer = moveWalletMoney(scenario, 300_00, { sentMain: 100_00 });
		spendFromWallet(400_00);
		expect(() => deleteMovement(transfer)).toThrow('walletFundsSpent');
	});

	test('a transfer keeps its rate once an earlier expense was moved to the wallet', () => {
		const expense = scenario.saveEntry(50_00);
		const transfer = fundWallet();
		scenario.saveEntry(250_00, { id: expense.id, walletId: WALLET_ID });
		expect(() => moveWalletMoney(scenario, 500_00, { ...transfer, sentMain: 60_00 })).toThrow(
			'walletFundsSpent'
		);
	});

	test('a partly spent transfer can be resized at the same rate', () => {
		const transfer = fundWallet();
		spendFromWallet(250_00);
		moveWalletMoney(scenario, 1000_00, { ...transfer, sentMain: 200_00 });
		expect(getBalance()).toEqual({ balance: 750_00, costBasisMain: 150_00 });
	});

	test('a transfer made after the last spend can change its rate', () => {
		fundWallet();
		spendFromWallet(500_00);
		moveWalletMoney(scenario, 500_00, { ...fundWallet(), sentMain: 60_00 });
		expect(getWalletRate(scenario.head, WALLET_ID)).toBe('0.12');
	});

	test('a stated balance is preserved when an earlier budget transfer is deleted', () => {
		const transfer = fundWallet({ affectsBudget: true });
		scenario
			.openOn('2027-06-11')
			.applyChange((ledger, context) => correctBalance(ledger, 1400_00, context));
		expect(deleteMovement(transfer).figures.balance).toBe(1400_00);
	});

	test("a closed period's budget transfer cannot be deleted", () => {
		const transfer = fundWallet({ affectsBudget: true });
		closeJune(scenario);
		expect(() => deleteMovement(transfer)).toThrow('periodClosed');
	});

	test('a transfer cannot be charged to a closed period', () => {
		const transfer = fundWallet();
		closeJune(scenario);
		expect(() =>
			moveWalletMoney(scenario, 500_00, {
				...transfer,
				sentMain: 100_00,
				affectsBudget: true,
			})
		).toThrow('periodClosed');
	});
});

test('a key with a malformed day finds no movement', () => {
	const { id } = fundWallet();
	expect(findWalletMovement(scenario.ledger, { id, day: 'valueOf' })).toBeUndefined();
});
