import fc from 'fast-check';

import {
	dayArbitrary,
	dayOfMonthArbitrary,
	TIME_ZONES,
} from '../../../../test/calendar-arbitraries';
import { Scenario } from '../../../../test/scenario';
import { addDays } from '../../calendar';
import { changePayDay } from '../pay-day';
import { createPeriodContaining, getCurrentPeriod, listPeriodsToClose } from '../periods';

const payDayChangesArbitrary = fc.array(
	fc.record({ dayCount: fc.nat(45), payDay: dayOfMonthArbitrary }),
	{ maxLength: 5 }
);

function applyPayDayChanges(scenario, changes) {
	for (const { dayCount, payDay } of changes) {
		scenario
			.openOn(addDays(scenario.today, dayCount))
			.applyChange((ledger) => changePayDay(ledger, payDay));
	}
	return scenario.openOn(addDays(scenario.today, 100));
}

test('with start day 28, 10 November has 18 days left in October’s period', () => {
	const scenario = new Scenario({ payDay: 28 }, '2027-11-10');
	expect(getCurrentPeriod(scenario.head)).toMatchObject({
		id: '2027-10',
		firstDay: '2027-10-28',
		lastDay: '2027-11-27',
	});
	expect(scenario.figures.daysLeft).toBe(18);
});

test.each([29, 30, 31])('pay day %i starts the period on the 28th', (payDay) => {
	expect(createPeriodContaining('2027-06-28', payDay).firstDay).toBe('2027-06-28');
});

describe('pay day changed to the 3rd on 2 June', () => {
	const createScenario = () =>
		new Scenario().openOn('2027-06-02').applyChange((ledger) => changePayDay(ledger, 3));

	test('the period ends on 2 July', () => {
		expect(getCurrentPeriod(createScenario().head).lastDay).toBe('2027-07-02');
	});

	test('the period has one salary and every bill that falls due in it', () => {
		expect(createScenario().figures.budget.opening).toMatchObject({
			recurringIncome: 3000_00,
			bills: 1800_00,
		});
	});

	test('today’s fund stays', () => {
		expect(createScenario().figures.fund).toBe(72_41);
	});
});

test('a new pay day starts on a date still ahead', () => {
	const scenario = new Scenario({ payDay: 25 })
		.openOn('2027-06-10')
		.applyChange((ledger) => changePayDay(ledger, 3));
	expect(getCurrentPeriod(scenario.head)).toMatchObject({
		firstDay: '2027-05-25',
		lastDay: '2027-07-02',
	});
});

test.each([0, 32, 1.5])('pay day %d is refused', (payDay) => {
	expect(() => changePayDay(new Scenario().ledger, payDay)).toThrow('dayOfMonthInvalid');
});

test.each(TIME_ZONES)('periods tile the calendar in %s', (timeZone) => {
	setTimeZone(timeZone);
	fc.assert(
		fc.property(
			dayArbitrary,
			dayOfMonthArbitrary,
			payDayChangesArbitrary,
			(firstDay, payDay, changes) => {
				const { periods } = applyPayDayChanges(
					new Scenario({ payDay }, firstDay),
					changes
				).head;
				expect(periods.slice(1).map((period) => period.firstDay)).toEqual(
					periods.slice(0, -1).map((period) => addDays(period.lastDay, 1))
				);
			}
		),
		{ numRuns: 15 }
	);
});

test('every period has exactly one salary, however the pay day changes', () => {
	fc.assert(
		fc.property(
			dayArbitrary,
			dayOfMonthArbitrary,
			payDayChangesArbitrary,
			(firstDay, payDay, changes) => {
				const { head } = applyPayDayChanges(new Scenario({ payDay }, firstDay), changes);
				expect(
					new Set(listPeriodsToClose(head).map(({ totals }) => totals!.income))
				).toEqual(new Set([3000_00]));
			}
		)
	);
});

test('a new pay day changes the days left at once, but not the frozen divisor', () => {
	const scenario = new Scenario().openOn('2027-06-02');
	scenario.applyChange((ledger) => changePayDay(ledger, 3));
	expect(scenario.figures).toMatchObject({ currentDaysLeft: 31, daysLeft: 29 });
});
