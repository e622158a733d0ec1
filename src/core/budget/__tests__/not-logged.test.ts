import { Scenario } from '../../../../test/scenario';
import { getNotLoggedDays, hasUncorrectedGap } from '../not-logged';
import { getCurrentPeriod } from '../periods';
import { correctBalance } from '../stated-balance';
import { getPeriodTotals } from '../totals';

const JUNE = { firstDay: '2027-06-01', lastDay: '2027-06-30' };

test.each([
	['2027-06-15', 0],
	['2027-06-16', 14],
])('reopening on %s leaves %i days not logged', (day, expected) => {
	expect(getNotLoggedDays(new Scenario().openOn(day).ledger, JUNE).size).toBe(expected);
});

test('an entry inside an absence splits the gap', () => {
	const scenario = new Scenario().openOn('2027-06-25');
	scenario.saveEntry(5_00, { day: '2027-06-05' });
	expect([...getNotLoggedDays(scenario.ledger, JUNE)][0]).toBe('2027-06-06');
});

test('a background catch-up does not count as an open', () => {
	const scenario = new Scenario();
	scenario.today = '2027-06-10';
	scenario.applyChange((ledger) => ledger).openOn('2027-06-20');
	expect(getNotLoggedDays(scenario.ledger, JUNE).size).toBe(18);
});

test('a gap across a period’s end stays out of both periods’ counts', () => {
	const { ledger, head } = new Scenario()
		.openOn('2027-06-12')
		.openOn('2027-06-22')
		.openOn('2027-07-09');
	expect(head.periods[0]!.totals).toMatchObject({ underDayCount: 22, notLoggedDayCount: 8 });
	expect(getPeriodTotals(ledger, getCurrentPeriod(head))).toMatchObject({
		underDayCount: 0,
		notLoggedDayCount: 8,
	});
});

test('a correction is offered until the balance is corrected', () => {
	const scenario = new Scenario().openOn('2027-06-20');
	expect(hasUncorrectedGap(scenario.ledger)).toBe(true);
	scenario.applyChange((ledger, context) => correctBalance(ledger, 500_00, context));
	expect(hasUncorrectedGap(scenario.ledger)).toBe(false);
});

test('an entry that splits a gap updates the previous period’s counts', () => {
	const scenario = new Scenario().openOn('2027-06-12').openOn('2027-06-24').openOn('2027-07-11');
	scenario.saveEntry(5_00, { day: '2027-07-03' });
	expect(scenario.head.periods[0]!.totals!.notLoggedDayCount).toBe(0);
});

test('a gap remains when the date moves back into its last day', () => {
	const { ledger } = new Scenario().openOn('2027-06-21').openOn('2027-06-20');
	expect(getNotLoggedDays(ledger, JUNE).size).toBe(18);
});
