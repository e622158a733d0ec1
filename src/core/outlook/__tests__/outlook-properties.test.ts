import fc from 'fast-check';

import { Scenario } from '../../../../test/scenario';
import { buildTestOutlook, createInboxEntry } from '../../../../test/surfaces/outlook-fixtures';
import { recordAppOpened } from '../../budget/not-logged';
import { runChange } from '../../budget/run-change';
import { getTodayFigures } from '../../budget/today';
import { addDays } from '../../calendar';
import { FREQUENCIES } from '../../records/budget';
import { computeDayFigure } from '../day-figure';
import { saveInboxEntry } from '../save-inbox-entry';

const amountArbitrary = fc.integer({ min: 1, max: 1500_00 });
const dayOffsetArbitrary = fc.integer({ min: 0, max: 14 });

const historyArbitrary = fc.record({
	startOffset: fc.integer({ min: 0, max: 500 }),
	payDay: fc.integer({ min: 1, max: 31 }),
	bills: fc.array(
		fc.record({
			amount: amountArbitrary,
			frequency: fc.constantFrom(...FREQUENCIES),
			dueOffset: fc.integer({ min: 1, max: 31 }),
		}),
		{ maxLength: 3 }
	),
	entries: fc.array(
		fc.record({
			elapsedDayCount: dayOffsetArbitrary,
			daysAhead: fc.constantFrom(0, 0, 1, 9),
			amount: amountArbitrary,
			fields: fc.constantFrom(
				{ kind: 'expense' },
				{ kind: 'income' },
				{ kind: 'refund' },
				{ kind: 'expense', spread: { periodCount: 3, startsNextPeriod: false } }
			),
		}),
		{ maxLength: 6 }
	),
});

function buildScenario({ startOffset, payDay, bills, entries }) {
	const scenario = new Scenario({ payDay }, addDays('2027-01-01', startOffset));
	for (const [index, { amount, frequency, dueOffset }] of bills.entries()) {
		const schedule =
			frequency === 'monthly'
				? { frequency, dayOfMonth: dueOffset }
				: { frequency, dueDay: addDays(scenario.today, dueOffset) };
		scenario.saveItem(`Bill ${index}`, { amount, schedule });
	}
	for (const { elapsedDayCount, daysAhead, amount, fields } of entries) {
		scenario.openOn(addDays(scenario.today, elapsedDayCount));
		scenario.saveEntry(amount, { ...fields, day: addDays(scenario.today, daysAhead) });
	}
	return scenario;
}

/** Returns what Daily shows when the app is next opened on `day` and finds `inbox`. */
function getFigureInApp(scenario, inbox, day) {
	const context = { ...scenario.createContext(), today: day };
	const saveInbox = (ledger) =>
		inbox.reduce((next, entry) => saveInboxEntry(next, entry, context), ledger);
	const { fund, spent, remaining, status } = getTodayFigures(
		runChange(scenario.ledger, recordAppOpened, context, saveInbox)
	);
	return { fund, spent, remaining, status };
}

it('publishes for any later day what the app shows when opened then with no further entries', () => {
	fc.assert(
		fc.property(historyArbitrary, dayOffsetArbitrary, (history, dayOffset) => {
			const scenario = buildScenario(history);
			const day = addDays(scenario.today, dayOffset);

			expect(computeDayFigure(buildTestOutlook(scenario.ledger), [], day)).toEqual(
				getFigureInApp(scenario, [], day)
			);
		})
	);
});

it('computes with any inbox what the app shows once it has saved that inbox', () => {
	const inboxArbitrary = fc.array(fc.tuple(dayOffsetArbitrary, amountArbitrary), {
		minLength: 1,
		maxLength: 6,
	});
	fc.assert(
		fc.property(
			historyArbitrary,
			inboxArbitrary,
			dayOffsetArbitrary,
			(history, quickEntries, dayOffset) => {
				const scenario = buildScenario(history);
				const day = addDays(scenario.today, dayOffset);
				const inbox = quickEntries.map(([offset, amount]) =>
					createInboxEntry({ amount, day: addDays(scenario.today, offset) })
				);

				expect(computeDayFigure(buildTestOutlook(scenario.ledger), inbox, day)).toEqual(
					getFigureInApp(scenario, inbox, day)
				);
			}
		)
	);
});
