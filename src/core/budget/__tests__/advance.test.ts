import fc from 'fast-check';

import {
	dayArbitrary,
	dayOfMonthArbitrary,
	TIME_ZONES,
} from '../../../../test/calendar-arbitraries';
import { Scenario } from '../../../../test/scenario';
import { addDays } from '../../calendar';
import { isTransactionVisible } from '../../transactions/order';
import { closePeriod } from '../close';
import { getWritableDay, listPeriodsToClose } from '../periods';

function listDayRecords(scenario) {
	return Object.values(scenario.ledger.months).flatMap((month) => month.dayRecords);
}

function describeOutcome(scenario) {
	return {
		dayRecords: listDayRecords(scenario),
		postings: scenario.transactions
			.map(({ day, note, amountMain }) => `${day} ${note} ${amountMain}`)
			.sort(),
		leftovers: scenario.head.periods.map(({ totals }) => totals?.leftover),
	};
}

test('missed days get the fund they would have had at their midnight', () => {
	const funds = listDayRecords(new Scenario().openOn('2027-06-06')).map(({ fund }) => fund);
	expect(funds).toEqual([70_00, 72_41, 75_00, 77_77, 80_76, 84_00]);
});

test('opening again on the same day changes nothing', () => {
	const scenario = new Scenario().openOn('2027-08-06');
	const { ledger } = scenario;
	expect(scenario.openOn('2027-08-06').ledger).toBe(ledger);
});

test('a leftover does not carry by itself', () => {
	expect(new Scenario().openOn('2027-07-01').figures.pool).toBe(2100_00);
});

describe('when the date moves back', () => {
	test('each date keeps one record and the same fund', () => {
		const scenario = new Scenario();
		scenario.saveEntry(40_00);
		const funds = [1, 2, 3].map(
			() => scenario.openOn('2027-06-01').openOn('2027-06-02').figures.fund
		);
		expect(funds).toEqual([71_03, 71_03, 71_03]);
		expect(listDayRecords(scenario)).toHaveLength(2);
	});

	test('the fund of a later date is recomputed', () => {
		const scenario = new Scenario().openOn('2027-06-02').openOn('2027-06-01');
		scenario.saveEntry(40_00);
		expect(scenario.openOn('2027-06-02').figures.fund).toBe(71_03);
	});

	test('future postings and periods are retained but hidden', () => {
		const scenario = new Scenario().openOn('2027-08-15').openOn('2027-06-02');
		expect(
			scenario
				.listPostings('Bills')
				.map((posting) => isTransactionVisible(posting, scenario.today))
		).toEqual([true, false, false]);
		expect(listPeriodsToClose(scenario.head)).toEqual([]);
	});

	test('postings are not repeated on the way forward', () => {
		const scenario = new Scenario()
			.openOn('2027-08-15')
			.openOn('2027-06-02')
			.openOn('2027-08-15');
		expect(scenario.listPostings('Bills')).toHaveLength(3);
	});

	test('a closed period stays closed and offers the first open day', () => {
		const scenario = new Scenario().openOn('2027-07-01');
		scenario.applyChange((ledger, context) =>
			closePeriod(ledger, { periodId: '2027-06', destination: 'none' }, context)
		);
		expect(getWritableDay(scenario.openOn('2027-06-30').head)).toBe('2027-07-01');
	});

	test('a date before onboarding leaves the ledger where it was', () => {
		expect(new Scenario().openOn('2027-06-06').openOn('2001-01-01').figures.day).toBe(
			'2027-06-06'
		);
	});
});

test.each(TIME_ZONES)('catching up twice equals once in %s', (timeZone) => {
	setTimeZone(timeZone);
	const frequencyArbitrary = fc.constantFrom('weekly', 'fortnightly', 'quarterly', 'yearly');
	fc.assert(
		fc.property(
			dayArbitrary,
			dayOfMonthArbitrary,
			frequencyArbitrary,
			fc.nat(120),
			fc.nat(120),
			fc.nat(120),
			(firstDay, payDay, frequency, dueOffset, firstGap, secondGap) => {
				const createScenario = () =>
					new Scenario({ payDay }, firstDay).saveItem('Insurance', {
						schedule: { frequency, dueDay: addDays(firstDay, dueOffset) },
					});
				const lastDay = addDays(firstDay, firstGap + secondGap);
				const twice = createScenario().openOn(addDays(firstDay, firstGap)).openOn(lastDay);
				expect(describeOutcome(twice)).toEqual(
					describeOutcome(createScenario().openOn(lastDay))
				);
			}
		),
		{ numRuns: 15 }
	);
});
