import fc from 'fast-check';

import { Scenario } from '../../../../test/scenario';
import { hasUncorrectedGap } from '../../budget/not-logged';
import { addDays } from '../../calendar';
import { projectMornings } from '../mornings';

function advanceInBackground(scenario, day) {
	scenario.today = day;
	return scenario.applyChange((ledger) => ledger);
}

const findMorning = (scenario, day) =>
	projectMornings(scenario.ledger).find((morning) => morning.day === day);

it('projects 71.03 for the morning after a day of 40.00', () => {
	const scenario = new Scenario();
	scenario.saveEntry(40_00);

	expect(findMorning(scenario, '2027-06-02').remaining).toBe(71_03);
});

it('subtracts an expense that is dated on the morning’s day', () => {
	const scenario = new Scenario();
	scenario.saveEntry(70_00);
	scenario.saveEntry(100_00, { day: '2027-06-02' });

	expect(findMorning(scenario, '2027-06-02').remaining).toBe(-30_00);
});

it('projects no morning while no fund exists', () => {
	const scenario = new Scenario({ income: undefined, bills: undefined });

	expect(projectMornings(scenario.ledger)).toEqual([]);
});

it('warns from the morning after the 14th day without an open or an entry', () => {
	const scenario = advanceInBackground(new Scenario(), '2027-06-10');

	const firstWarning = projectMornings(scenario.ledger).find(
		({ hasGapWarning }) => hasGapWarning
	);

	expect(firstWarning.day).toBe('2027-06-16');
});

it('projects for any morning what the app shows when it is opened then', () => {
	const dayOffsetArbitrary = fc.integer({ min: 0, max: 14 });
	const historyArbitrary = fc.record({
		payDay: fc.integer({ min: 1, max: 31 }),
		expenses: fc.array(fc.tuple(dayOffsetArbitrary, fc.integer({ min: 1, max: 1500_00 })), {
			maxLength: 4,
		}),
		backgroundDayCount: dayOffsetArbitrary,
		morningOffset: dayOffsetArbitrary,
	});
	fc.assert(
		fc.property(historyArbitrary, ({ payDay, expenses, backgroundDayCount, morningOffset }) => {
			const scenario = new Scenario({ payDay });
			for (const [dayOffset, amount] of expenses) {
				scenario.saveEntry(amount, { day: addDays(scenario.today, dayOffset) });
			}
			advanceInBackground(scenario, addDays(scenario.today, backgroundDayCount));
			const day = addDays(scenario.today, morningOffset);
			const morning = findMorning(scenario, day);

			scenario.openOn(day);

			expect(morning).toEqual({
				day,
				remaining: scenario.figures.remaining,
				hasGapWarning: hasUncorrectedGap(scenario.ledger),
			});
		})
	);
});
