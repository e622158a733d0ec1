import fc from 'fast-check';

import { Scenario } from '../../../../test/scenario';
import { addDays } from '../../calendar';
import { recordSnapshots } from '../../portfolio/record-snapshots';
import { projectWeeklySummaries } from '../weekly-summary';

// 7, 14, 21 and 28 June 2027 are Mondays.

const projectSummaries = (scenario) =>
	projectWeeklySummaries(scenario.ledger, undefined, scenario.createContext());

const saveSnapshots = (scenario) =>
	scenario.applyChange((ledger) => recordSnapshots(ledger, undefined));

/** Saves one expense per day from the scenario's current day, and ends on the day after the last. */
function saveDailyExpenses(scenario, amounts) {
	for (const amount of amounts) {
		scenario.saveEntry(amount);
		saveSnapshots(scenario).openOn(addDays(scenario.today, 1));
	}
	return scenario;
}

it('counts the under and over days from Monday through Sunday', () => {
	const scenario = new Scenario().openOn('2027-06-06');
	saveDailyExpenses(scenario, [200_00, 200_00, 10_00, 10_00, 10_00, 10_00, 10_00, 200_00]);
	scenario.saveEntry(200_00);

	expect(projectSummaries(scenario)[0]).toMatchObject({
		deliveryDay: '2027-06-14',
		week: { firstDay: '2027-06-07', lastDay: '2027-06-13' },
		underDayCount: 5,
		overDayCount: 2,
	});
});

it('counts a day that used exactly its fund as under', () => {
	const scenario = saveDailyExpenses(new Scenario(), [70_00]);

	expect(projectSummaries(scenario)[0].overDayCount).toBe(0);
});

it('excludes the days before onboarding', () => {
	const scenario = new Scenario({}, '2027-06-05');

	expect(projectSummaries(scenario)[0].underDayCount).toBe(2);
});

it('counts the days of both periods in a week that contains pay day', () => {
	const scenario = new Scenario().openOn('2027-06-14').openOn('2027-06-28').openOn('2027-06-29');

	expect(projectSummaries(scenario)[0].underDayCount).toBe(7);
});

it('excludes not-logged days', () => {
	const scenario = new Scenario().openOn('2027-06-18');

	expect(projectSummaries(scenario)[0].underDayCount).toBe(3);
});

it('has no summary for a week that will be not logged at its delivery', () => {
	const scenario = new Scenario();
	scenario.today = '2027-06-15';
	saveSnapshots(scenario);

	expect(projectSummaries(scenario)).toEqual([]);
});

it('has no summary while no fund exists', () => {
	expect(projectSummaries(new Scenario({ income: undefined, bills: undefined }))).toEqual([]);
});

it('projects the current and the next summary on a Monday', () => {
	const summaries = projectSummaries(new Scenario().openOn('2027-06-07'));

	expect(summaries.map(({ deliveryDay }) => deliveryDay)).toEqual(['2027-06-07', '2027-06-14']);
});

it('compares the runway with that of seven days earlier', () => {
	const scenario = new Scenario({ savings: 7000_00 });
	saveDailyExpenses(scenario, Array(13).fill(40_00));
	saveDailyExpenses(scenario, [480_00]);

	// 14 June: 7000 ÷ (520 ÷ 13 + 30) = 100 days. 21 June: 7000 ÷ (1000 ÷ 20 + 30) = 87 days.
	expect(projectSummaries(scenario)[0].runwayChange).toMatchObject({
		runway: { dayCount: 87 },
		dayCountDifference: -13,
	});
});

it('has no runway difference if the earlier runway lacked data', () => {
	const scenario = saveDailyExpenses(new Scenario({ savings: 7000_00 }), Array(8).fill(40_00));

	expect(projectSummaries(scenario)[0].runwayChange).toMatchObject({
		runway: { status: 'ready' },
		dayCountDifference: undefined,
	});
});

it('projects the summary that holds on its delivery day if nothing more is logged', () => {
	const amountsArbitrary = fc.array(fc.integer({ min: 1, max: 200_00 }), {
		maxLength: 25,
		size: 'max',
	});
	fc.assert(
		fc.property(fc.integer({ min: 1, max: 31 }), amountsArbitrary, (payDay, amounts) => {
			const scenario = saveDailyExpenses(new Scenario({ payDay, savings: 7000_00 }), amounts);
			const projected = projectSummaries(saveSnapshots(scenario)).at(-1);

			saveSnapshots(scenario.openOn(projected.deliveryDay));

			expect(projectSummaries(scenario)[0]).toEqual(projected);
		})
	);
});
