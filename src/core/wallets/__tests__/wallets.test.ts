import { addWallet, moveWalletMoney, WALLET_ID } from '../../../../test/holdings';
import { Scenario } from '../../../../test/scenario';
import { MonthsNotLoadedError } from '../../ledger/ledger';
import { listWalletRecords } from '../records';
import { saveWallet, setWalletArchived } from '../wallets';

let scenario: Scenario;

beforeEach(() => {
	scenario = addWallet(new Scenario());
});

function setArchived(archived: boolean) {
	scenario.applyChange((ledger) => setWalletArchived(ledger, WALLET_ID, archived));
}

describe('saveWallet', () => {
	test.each([
		['  ', 'nameBlank'],
		['TRIP', 'nameDuplicate'],
		['x'.repeat(41), 'nameTooLong'],
	])('refuses the name %j with %s', (name, code) => {
		expect(() => saveWallet(scenario.ledger, { id: 'other', name, currency: 'USD' })).toThrow(
			code
		);
	});

	test('changes the currency of a wallet without records', () => {
		const { head } = saveWallet(scenario.ledger, {
			id: WALLET_ID,
			name: 'Trip',
			currency: 'JPY',
		});
		expect(head.wallets).toMatchObject([{ currency: 'JPY' }]);
	});

	test('changes only the name of a wallet with records', () => {
		moveWalletMoney(scenario, 500_00, { sentMain: 100_00 });
		const { head } = saveWallet(scenario.ledger, {
			id: WALLET_ID,
			name: 'Rio',
			currency: 'JPY',
		});
		expect(head.wallets).toMatchObject([{ name: 'Rio', currency: 'BRL' }]);
	});
});

describe('setWalletArchived', () => {
	test('refuses a wallet that holds money', () => {
		moveWalletMoney(scenario, 500_00, { sentMain: 100_00 });
		expect(() => setArchived(true)).toThrow('walletNotEmpty');
	});

	test('an archived wallet accepts no money', () => {
		setArchived(true);
		expect(() => moveWalletMoney(scenario, 500_00, { sentMain: 100_00 })).toThrow(
			'walletArchived'
		);
	});

	test('an unarchived wallet accepts money again', () => {
		setArchived(true);
		setArchived(false);
		expect(moveWalletMoney(scenario, 500_00, { sentMain: 100_00 }).amount).toBe(500_00);
	});
});

describe('listWalletRecords', () => {
	beforeEach(() => {
		moveWalletMoney(scenario, 500_00, { sentMain: 100_00 });
		scenario.saveEntry(10_00, { walletId: WALLET_ID });
		scenario.openOn('2027-08-02').saveEntry(20_00, { walletId: WALLET_ID });
		scenario.saveEntry(99_00);
	});

	test('lists movements and spending, latest first', () => {
		const amounts = listWalletRecords(scenario.ledger, WALLET_ID).map(({ amount }) => amount);
		expect(amounts).toEqual([20_00, 10_00, 500_00]);
	});

	test('requests only the months whose summary names the wallet', () => {
		expect(() => listWalletRecords({ head: scenario.head, months: {} }, WALLET_ID)).toThrow(
			new MonthsNotLoadedError(['2027-08', '2027-06'])
		);
	});

	test('requests no more than monthCount months', () => {
		expect(() => listWalletRecords({ head: scenario.head, months: {} }, WALLET_ID, 1)).toThrow(
			new MonthsNotLoadedError(['2027-08'])
		);
	});
});
