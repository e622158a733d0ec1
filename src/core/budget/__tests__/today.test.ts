import fc from 'fast-check';

import {
	dayArbitrary,
	dayOfMonthArbitrary,
	TIME_ZONES,
} from '../../../../test/calendar-arbitraries';
import { BASE_ONBOARDING, Scenario } from '../../../../test/scenario';
import { addDays, listDays } from '../../calendar';
import { getBreakdown } from '../breakdown';
import { getCurrentPeriod } from '../periods';

test.each([1, 5])('a bill due on day %i leaves 70.00 and is not spent today', (dayOfMonth) => {
	const scenario = new Scenario().saveItem('Bills', {
		schedule: { frequency: 'monthly', dayOfMonth },
	});
	expect(scenario.figures).toMatchObject({ remaining: 70_00, spent: 0 });
});

test('spending a fund of 66.66 leaves an unsigned zero, near the limit', () => {
	const scenario = new Scenario({
		income: { ...BASE_ONBOARDING.income!, amount: 2000_00 },
		bills: undefined,
	});
	scenario.saveEntry(66_66);
	expect(scenario.figures).toMatchObject({ fund: 66_66, remaining: 0, status: 'near' });
});

test.each([
	[59_49, 10_51, 'under'],
	[59_50, 10_50, 'near'],
	[70_21, -21, 'over'],
])('spending %i of 7000 leaves %i, which is %s', (amount, remaining, status) => {
	const scenario = new Scenario();
	scenario.saveEntry(amount);
	expect(scenario.figures).toMatchObject({ remaining, status });
});

test('after 40.00, tomorrow is 71.03 on stopping and 70.00 on using all', () => {
	const scenario = new Scenario();
	scenario.saveEntry(40_00);
	expect(scenario.figures.next).toEqual({ ifStopNow: 71_03, ifAllUsed: 70_00 });
});

test('one-off income reaches the fund at the next midnight', () => {
	const scenario = new Scenario();
	for (const day of listDays({ firstDay: '2027-06-01', lastDay: '2027-06-06' }))
		scenario.openOn(day).saveEntry(70_00);
	scenario.saveEntry(240_00, { kind: 'income' });
	expect(scenario.figures.fund).toBe(70_00);
	expect(scenario.openOn('2027-06-07').figures.fund).toBe(80_00);
});

test('a refund lowers the spending of the day it arrives', () => {
	const scenario = new Scenario();
	scenario.saveEntry(120_00);
	scenario.saveEntry(120_00, { kind: 'refund' });
	expect(scenario.figures.remaining).toBe(70_00);
});

test('a 23-hour day in Berlin counts as one day', () => {
	setTimeZone('Europe/Berlin');
	expect(new Scenario({ balance: 350_00 }, '2027-03-27').figures).toMatchObject({
		daysLeft: 5,
		fund: 70_00,
	});
});

test('the last day has the whole pool and shows the leftover', () => {
	const scenario = new Scenario({ balance: 55_00 }, '2027-07-31');
	scenario.saveEntry(5_00);
	expect(scenario.figures).toMatchObject({
		fund: 55_00,
		isLastDay: true,
		next: { ifStopNow: 50_00, ifAllUsed: 0 },
	});
});

test('a future-dated entry counts on its date', () => {
	const scenario = new Scenario();
	scenario.saveEntry(30_00, { day: '2027-06-03' });
	expect(scenario.openOn('2027-06-02').figures).toMatchObject({ pool: 2100_00, spent: 0 });
	expect(scenario.openOn('2027-06-03').figures).toMatchObject({ pool: 2100_00, spent: 30_00 });
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
	beforeEach(() => setTimeZone(timeZone));

	const entriesArbitrary = fc.array(
		fc.record({
			amount: fc.integer({ min: 1, max: 5000_00 }),
			kind: fc.constantFrom('expense', 'income', 'refund'),
			dayOffset: fc.integer({ min: -40, max: 5 }),
		})
	);

	test('spending each day’s fund uses the pool to the cent', () => {
		fc.assert(
			fc.property(
				dayArbitrary,
				dayOfMonthArbitrary,
				fc.integer({ min: 31, max: 1e9 }),
				(firstDay, payDay, balance) => {
					const scenario = new Scenario({ payDay, balance }, firstDay);
					let spent = 0;
					for (const day of listDays({
						firstDay,
						lastDay: getCurrentPeriod(scenario.head).lastDay,
					})) {
						scenario.openOn(day);
						spent += scenario.saveEntry(scenario.figures.fund).amount;
					}
					expect(spent).toBe(balance);
				}
			),
			{ numRuns: 15 }
		);
	});

	test('no entry changes today’s fund', () => {
		fc.assert(
			fc.property(
				dayArbitrary,
				fc.nat(50),
				entriesArbitrary,
				(firstDay, dayCount, entries) => {
					const scenario = new Scenario({}, firstDay).openOn(addDays(firstDay, dayCount));
					const { fund } = scenario.figures;
					for (const { amount, kind, dayOffset } of entries)
						scenario.saveEntry(amount, {
							kind,
							day: addDays(scenario.today, dayOffset),
						});
					expect(scenario.figures.fund).toBe(fund);
				}
			),
			{ numRuns: 30 }
		);
	});

	test('the breakdown’s lines add up to the frozen pool', () => {
		fc.assert(
			fc.property(entriesArbitrary, (entries) => {
				const scenario = new Scenario().openOn('2027-06-20');
				for (const { amount, kind, dayOffset } of entries)
					scenario.saveEntry(amount, { kind, day: addDays(scenario.today, dayOffset) });
				const total = getBreakdown(scenario.ledger, scenario.figures).lines.reduce(
					(sum, line) => sum + line.amount,
					0
				);
				expect(total - scenario.figures.pendingChange).toBe(2100_00);
			}),
			{ numRuns: 15 }
		);
	});
});
