/** Properties of every ledger that a sequence of changes and clock moves can produce. */
import fc from 'fast-check';

import { listPeriodsToClose } from '@/core/budget/periods';
import { computePeriodTotals } from '@/core/budget/totals';
import { addDays } from '@/core/calendar';
import { RuleError } from '@/core/rule-error';

import { dayOfMonthArbitrary } from '../../../test/calendar-arbitraries';
import { addWallet } from '../../../test/holdings';
import { changeArbitrary } from '../../../test/random-changes';
import { Scenario } from '../../../test/scenario';
import { serializeLedger } from '../../../test/storage/test-documents';
import { parseDocument } from '../document/parse-document';
import { validateChanges } from '../validate-changes';

const RUN_COUNT = 15;

const stepArbitrary = fc.tuple(fc.constantFrom(0, 0, 0, 0, 1, 3, 16, 70, -1, -40), changeArbitrary);

const historyArbitrary = fc.record({
	payDay: dayOfMonthArbitrary,
	onboarding: fc.constantFrom({}, { balance: 500_00 }, { income: undefined }),
	steps: fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
});

function buildLedger({ payDay, onboarding, steps }) {
	const scenario = addWallet(new Scenario({ ...onboarding, payDay }));
	for (const [dayOffset, { change }] of steps) {
		scenario.openOn(addDays(scenario.head.currentDay, dayOffset));
		try {
			scenario.applyChange(change);
		} catch (error) {
			if (!(error instanceof RuleError)) throw error;
		}
	}
	return scenario.ledger;
}

function assertForEveryLedger(checkLedger) {
	const property = fc.asyncProperty(historyArbitrary, async (history) => {
		await checkLedger(buildLedger(history));
	});
	return fc.assert(property, { numRuns: RUN_COUNT });
}

test('every reachable ledger passes the validation of a save', () =>
	assertForEveryLedger((ledger) =>
		expect(validateChanges(undefined, ledger)).resolves.toBeUndefined()
	));

test('every reachable ledger restores from its own backup', () =>
	assertForEveryLedger(async (ledger) => {
		const text = await serializeLedger(ledger);
		const result = await parseDocument(text);
		expect(result.ok ? JSON.parse(await serializeLedger(result.ledger)) : result).toEqual(
			JSON.parse(text)
		);
	}));

test('the stored totals of an unclosed period agree with its records', () =>
	assertForEveryLedger((ledger) => {
		const periods = listPeriodsToClose(ledger.head);
		expect(periods.map(({ totals }) => totals)).toEqual(
			periods.map((period) => computePeriodTotals(ledger, period))
		);
	}));
