import { Scenario } from '../../../../test/scenario';
import { listHabits } from '../habits';

function createScenario(repeatCounts) {
	const scenario = new Scenario();
	for (const [note, repeatCount] of Object.entries(repeatCounts)) {
		for (let index = 0; index < repeatCount; index++) scenario.saveEntry(3_20, { note });
	}
	return scenario;
}

test('the three most frequent entries are offered, most frequent first', () => {
	const { ledger } = createScenario({ Bus: 3, Tea: 2, 'Flat white': 5, Lunch: 4 });
	expect(listHabits(ledger).map(({ note }) => note)).toEqual(['Flat white', 'Lunch', 'Bus']);
});

test('an entry made once is no habit', () => {
	expect(listHabits(createScenario({ Tea: 1 }).ledger)).toEqual([]);
});

test('a habit lapses after five weeks', () => {
	expect(listHabits(createScenario({ Tea: 9 }).openOn('2027-07-07').ledger)).toEqual([]);
});

test('postings are no habit', () => {
	expect(listHabits(new Scenario().openOn('2027-07-01').ledger)).toEqual([]);
});
