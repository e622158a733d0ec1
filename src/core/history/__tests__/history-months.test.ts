import fc from 'fast-check';

import { Scenario } from '../../../../test/scenario';
import { closePeriod } from '../../budget/close';
import { changePayDay } from '../../budget/pay-day';
import { correctBalance } from '../../budget/stated-balance';
import { addDays, getEarlierDay, isDayInRange, type Day } from '../../calendar';
import { getMonthRecords } from '../../ledger/ledger';
import { saveVaultMovement } from '../../vault/movements';
import { getHistory, listHistoryMonths } from '../history-months';

function depositToVault(scenario: Scenario, amount: number) {
	scenario.applyChange((ledger, context) =>
		saveVaultMovement(ledger, { id: 'deposit', type: 'deposit', amount, note: '' }, context)
	);
}

/** Opens the app often enough that every day counts as logged. */
function advanceWithoutAbsence(scenario: Scenario, day: Day) {
	while (scenario.today < day) scenario.openOn(getEarlierDay(addDays(scenario.today, 10), day));
}

function listStates({ ledger }: Scenario) {
	return listHistoryMonths(ledger, undefined).map(({ period, state }) => `${period.id} ${state}`);
}

function findMonth({ ledger }: Scenario, id: string) {
	return listHistoryMonths(ledger, undefined).find(({ period }) => period.id === id);
}

test('months are listed latest first, each with its state', () => {
	const scenario = new Scenario()
		.openOn('2027-08-02')
		.applyChange((ledger, context) =>
			closePeriod(ledger, { periodId: '2027-06', destination: 'none' }, context)
		);

	expect(listStates(scenario)).toEqual(['2027-08 running', '2027-07 ended', '2027-06 closed']);
});

test('an ended month has saved its deposits and its leftover', () => {
	const scenario = new Scenario();
	scenario.saveEntry(1700_00);
	depositToVault(scenario, 100_00);
	advanceWithoutAbsence(scenario, '2027-07-01');

	expect(findMonth(scenario, '2027-06')?.totals).toMatchObject({
		budget: 2100_00,
		spent: 1700_00,
		saved: 400_00,
	});
});

test('the running month has saved only its deposits', () => {
	const scenario = new Scenario();
	depositToVault(scenario, 100_00);

	expect(findMonth(scenario, '2027-06')?.totals?.saved).toBe(100_00);
});

test('an overspent month has negative savings', () => {
	const scenario = new Scenario();
	scenario.saveEntry(2250_00);
	advanceWithoutAbsence(scenario, '2027-07-01');

	expect(findMonth(scenario, '2027-06')?.totals?.saved).toBe(-150_00);
});

test('the savings of an unclosed month with days that were not logged are unknown', () => {
	const scenario = new Scenario().openOn('2027-07-01');

	expect(findMonth(scenario, '2027-06')?.totals).toMatchObject({
		notLoggedDayCount: 29,
		saved: undefined,
	});
});

test('ended months need no month file', () => {
	const scenario = new Scenario();
	advanceWithoutAbsence(scenario, '2028-05-10');
	const months = { '2028-05': getMonthRecords(scenario.ledger, '2028-05') };

	expect(listHistoryMonths({ head: scenario.head, months }, undefined)).toHaveLength(12);
});

test('months before historyFirstDay are counted as locked', () => {
	const { ledger } = new Scenario().openOn('2027-10-05');

	const { months, lockedMonthCount } = getHistory(ledger, '2027-08-01');

	expect(months.map(({ period }) => period.id)).toEqual(['2027-10', '2027-09', '2027-08']);
	expect(lockedMonthCount).toBe(2);
});

test('a period that lies ahead after the date moves back is hidden', () => {
	const scenario = new Scenario().openOn('2027-07-02').openOn('2027-06-30');

	expect(listStates(scenario)).toEqual(['2027-06 running']);
});

describe('before set-up', () => {
	test('only months with entries are listed', () => {
		const scenario = new Scenario();
		scenario.saveEntry(20_00, { day: '2027-02-14' });

		expect(listStates(scenario)).toEqual(['2027-06 running', '2027-02 beforeSetup']);
	});

	test('entries of a first period that starts mid-month add no earlier month', () => {
		const scenario = new Scenario({ payDay: 25 }, '2027-06-25');
		scenario.saveEntry(20_00);

		expect(listStates(scenario)).toEqual(['2027-06 running']);
	});

	test('every entry lies in exactly one listed month, for any pay day and any later change of it', () => {
		const payDayArbitrary = fc.integer({ min: 1, max: 31 });
		const dayOffsetArbitrary = fc.integer({ min: -120, max: -1 });
		fc.assert(
			fc.property(
				payDayArbitrary,
				payDayArbitrary,
				dayOffsetArbitrary,
				(payDay, newPayDay, dayOffset) => {
					const scenario = new Scenario({ payDay }, '2027-06-15');
					const { day } = scenario.saveEntry(20_00, {
						day: addDays(scenario.today, dayOffset),
					});
					scenario.applyChange((ledger) => changePayDay(ledger, newPayDay));

					const months = listHistoryMonths(scenario.ledger, undefined);

					expect(months.filter(({ period }) => isDayInRange(day, period))).toHaveLength(
						1
					);
				}
			)
		);
	});
});

describe('corrections', () => {
	function correctJune(...balances: number[]) {
		const scenario = new Scenario().openOn('2027-06-11');
		for (const balance of balances)
			scenario.applyChange((ledger, context) => correctBalance(ledger, balance, context));
		return findMonth(scenario, '2027-06')?.totals;
	}

	test('closing with nothing really left counts the budget as spent', () => {
		const input = { periodId: '2027-06', destination: 'none', actualLeftover: 0 } as const;
		const scenario = new Scenario()
			.openOn('2027-07-01')
			.applyChange((ledger, context) => closePeriod(ledger, input, context));

		expect(findMonth(scenario, '2027-06')?.totals).toMatchObject({
			budget: 2100_00,
			adjustments: 0,
			spent: 2100_00,
			notLoggedSpent: 2100_00,
			saved: 0,
		});
	});

	test('an upward correction raises the budget', () => {
		expect(correctJune(2200_00)).toMatchObject({ budget: 2200_00, spent: 0 });
	});

	test('several corrections count by their sum', () => {
		expect(correctJune(140_00, 1400_00)).toMatchObject({ budget: 2100_00, spent: 700_00 });
	});

	test('a starting balance is not spending', () => {
		const scenario = new Scenario({ balance: 500_00 }, '2027-06-21');

		expect(findMonth(scenario, '2027-06')?.totals).toMatchObject({ budget: 500_00, spent: 0 });
	});
});
