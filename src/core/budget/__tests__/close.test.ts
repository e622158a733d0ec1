import { moveVaultMoney } from '../../../../test/holdings';
import { Scenario } from '../../../../test/scenario';
import { deleteTransaction } from '../../transactions/replace';
import { deleteVaultMovement, getVaultBalance } from '../../vault/movements';
import { closePeriod } from '../close';
import { getCurrentBalance } from '../stated-balance';
import { getPeriodTotals } from '../totals';

/** April ends with `leftover`, and the vault holds 500.00. */
function createEndedApril(leftover) {
	const scenario = new Scenario({ savings: 500_00 }, '2027-04-01');
	scenario.saveEntry(2100_00 - leftover);
	return scenario.openOn('2027-05-01');
}

function closeApril(scenario, input) {
	return scenario.applyChange((ledger, context) =>
		closePeriod(ledger, { periodId: '2027-04', destination: 'none', ...input }, context)
	);
}

test.each([
	{ leftover: 300_00, destination: 'vault', pool: 2100_00, vault: 800_00 },
	{ leftover: 300_00, destination: 'carry', pool: 2400_00, vault: 500_00 },
	{ leftover: 300_00, destination: 'none', pool: 2100_00, vault: 500_00 },
	{ leftover: -200_00, destination: 'vault', pool: 2100_00, vault: 300_00 },
	{ leftover: -200_00, destination: 'carry', pool: 1900_00, vault: 500_00 },
	{ leftover: -200_00, destination: 'none', pool: 2100_00, vault: 500_00 },
])(
	'closing $leftover to $destination leaves pool $pool and vault $vault',
	({ leftover, destination, ...expected }) => {
		const { ledger } = closeApril(createEndedApril(leftover), { destination });
		expect({
			pool: getCurrentBalance(ledger),
			vault: getVaultBalance(ledger.head.vault),
		}).toEqual(expected);
	}
);

test('a carried leftover leaves today’s fund alone', () => {
	expect(closeApril(createEndedApril(300_00), { destination: 'carry' }).figures.fund).toBe(67_74);
});

test('what was really left replaces the computed leftover', () => {
	const { head } = closeApril(createEndedApril(300_00), {
		destination: 'vault',
		actualLeftover: 40_00,
	});
	expect(getVaultBalance(head.vault)).toBe(540_00);
});

test('the vault cannot cover more than it holds', () => {
	expect(() => closeApril(createEndedApril(-600_00), { destination: 'vault' })).toThrow(
		'vaultOverdrawn'
	);
});

test('a period cannot close on its last day', () => {
	expect(() => closeApril(new Scenario({}, '2027-04-30'), {})).toThrow('periodNotEnded');
});

test('a period cannot close twice', () => {
	expect(() => closeApril(closeApril(createEndedApril(0), {}), {})).toThrow(
		'periodAlreadyClosed'
	);
});

test('periods close oldest first', () => {
	expect(() => closeApril(new Scenario({}, '2027-03-01').openOn('2027-05-01'), {})).toThrow(
		'earlierPeriodOpen'
	);
});

test('a closed period takes no entry', () => {
	expect(() =>
		closeApril(createEndedApril(0), {}).saveEntry(1_00, { day: '2027-04-30' })
	).toThrow('periodClosed');
});

test('a closed period’s entry cannot be deleted', () => {
	const scenario = closeApril(createEndedApril(0), {});
	expect(() => deleteTransaction(scenario.ledger, scenario.transactions[0]!)).toThrow(
		'periodClosed'
	);
});

test('a back-dated entry updates an ended period’s totals', () => {
	const scenario = createEndedApril(300_00);
	scenario.saveEntry(20_00, { day: '2027-04-10' });
	expect(scenario.head.periods[0]!.totals!.leftover).toBe(280_00);
});

test('an ended period’s totals need no month loaded', () => {
	const { head } = createEndedApril(300_00);
	expect(getPeriodTotals({ head, months: {} }, head.periods[0]!)).toMatchObject({
		spent: 1800_00,
		leftover: 300_00,
	});
});

describe.each([300_00, -200_00])('the vault movement for a leftover of %d', (leftover) => {
	let scenario;
	let movement;

	beforeEach(() => {
		scenario = closeApril(createEndedApril(leftover), { destination: 'vault' });
		movement = scenario.head.vault.movements.at(-1);
	});

	test('cannot be edited', () => {
		expect(() => moveVaultMoney(scenario, 1_00, movement)).toThrow('periodClosed');
	});

	test('cannot be deleted', () => {
		expect(() => deleteVaultMovement(scenario.ledger, movement.id)).toThrow('periodClosed');
	});
});
