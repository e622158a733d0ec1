import { Scenario } from '../../../../test/scenario';
import { getCurrentBalance } from '../../budget/stated-balance';
import { deleteTransaction } from '../../transactions/replace';
import { hasPassedDueDay } from '../first-due-day';
import { findAmountWithoutRate } from '../item-amount';
import { deleteRecurringItem, setRecurringItemActive } from '../items';
import { applyRecurringRates } from '../postings';

const createMonthlySchedule = (dayOfMonth) => ({ frequency: 'monthly', dayOfMonth });
const listPostingDays = (scenario, name) => scenario.listPostings(name).map(({ day }) => day);

test('a bill on day 31 posts at each month’s end, once', () => {
	const scenario = new Scenario({}, '2027-01-01')
		.saveItem('Bills', { schedule: createMonthlySchedule(31) })
		.openOn('2027-04-30');
	expect(listPostingDays(scenario, 'Bills')).toEqual([
		'2027-01-31',
		'2027-02-28',
		'2027-03-31',
		'2027-04-30',
	]);
});

describe('with rent posted on 5 June', () => {
	let scenario;
	let posting;

	function setRentActive(active) {
		scenario.applyChange((ledger, context) =>
			setRecurringItemActive(ledger, posting.recurringId, active, context)
		);
	}

	beforeEach(() => {
		scenario = new Scenario({ bills: undefined })
			.saveItem('Rent', { amount: 900_00, schedule: createMonthlySchedule(5) })
			.openOn('2027-06-05');
		[posting] = scenario.listPostings('Rent');
	});

	test('moving the posting to 2 June keeps one rent and the pool', () => {
		scenario.saveEntry(900_00, { ...posting, previousDay: posting.day, day: '2027-06-02' });
		expect(listPostingDays(scenario.openOn('2027-06-06'), 'Rent')).toEqual(['2027-06-02']);
		expect(scenario.figures.pool).toBe(2100_00);
	});

	test('the posting cannot leave its period', () => {
		expect(() =>
			scenario.saveEntry(900_00, { ...posting, previousDay: posting.day, day: '2027-05-31' })
		).toThrow('postingOutsidePeriod');
	});

	test('editing the posting replaces the reserved amount', () => {
		scenario.saveEntry(950_00, posting);
		expect(scenario.figures).toMatchObject({ balance: 2050_00, spent: 0 });
	});

	test('a deleted posting stays deleted', () => {
		scenario.applyChange((ledger) => deleteTransaction(ledger, posting));
		expect(listPostingDays(scenario.openOn('2027-07-05'), 'Rent')).toEqual(['2027-07-05']);
	});

	test('moving the item to the 20th takes effect in the next period', () => {
		scenario.saveItem('Rent', { schedule: createMonthlySchedule(20) }).openOn('2027-07-31');
		expect(listPostingDays(scenario, 'Rent')).toEqual(['2027-06-05', '2027-07-20']);
	});

	test('a new amount affects only later dates', () => {
		scenario.saveItem('Rent', { amount: 1000_00 }).openOn('2027-07-05');
		expect(scenario.listPostings('Rent').map(({ amount }) => amount)).toEqual([
			900_00, 1000_00,
		]);
	});

	test('due dates during a pause are skipped', () => {
		setRentActive(false);
		scenario.openOn('2027-08-10');
		setRentActive(true);
		expect(listPostingDays(scenario.openOn('2027-09-30'), 'Rent')).toEqual([
			'2027-06-05',
			'2027-09-05',
		]);
	});

	test('deleting the item keeps its posting in the pool', () => {
		expect(getCurrentBalance(deleteRecurringItem(scenario.ledger, posting.recurringId))).toBe(
			2100_00
		);
	});
});

test('an unposted bill moved to a day that has passed still counts once', () => {
	const scenario = new Scenario()
		.saveItem('Bills', { schedule: createMonthlySchedule(20) })
		.openOn('2027-06-10');
	scenario.saveItem('Bills', { schedule: createMonthlySchedule(5) }).openOn('2027-06-30');
	expect(listPostingDays(scenario, 'Bills')).toEqual(['2027-06-05']);
});

test.each([
	[9, true],
	[10, false],
	[11, false],
])('on the 10th, a new item on day %i asks for its first period: %s', (dayOfMonth, expected) => {
	expect(
		hasPassedDueDay(new Scenario().openOn('2027-06-10').head, createMonthlySchedule(dayOfMonth))
	).toBe(expected);
});

test.each([
	[true, 2000_00],
	[false, 2100_00],
])('with includesPassedDueDays %s, a new bill leaves %i', (includesPassedDueDays, expected) => {
	const scenario = new Scenario()
		.openOn('2027-06-10')
		.saveItem('Gym', { schedule: createMonthlySchedule(3), includesPassedDueDays });
	expect(getCurrentBalance(scenario.ledger)).toBe(expected);
});

test.each([
	['weekly', [4, 5]],
	['fortnightly', [2, 3]],
])('%s pay from 4 June counts %j times in June and July', (frequency, dueCounts) => {
	const income = {
		name: 'Pay',
		amount: 500_00,
		currency: 'EUR',
		schedule: { frequency, dueDay: '2027-06-04' },
	};
	const { periods } = new Scenario({ income }).openOn('2027-08-01').head;
	expect(periods.slice(0, 2).map(({ totals }) => totals!.income / 500_00)).toEqual(dueCounts);
});

test('a duplicate name is refused', () => {
	expect(() => new Scenario().saveItem('Bills', { name: 'salary' })).toThrow('nameDuplicate');
});

describe('a foreign item', () => {
	const applyRate = (rate) => (ledger, context) =>
		applyRecurringRates(ledger, () => rate, context);
	const createScenario = (rateToMain) =>
		new Scenario().saveItem('Hosting', {
			currency: 'USD',
			rateToMain,
			schedule: createMonthlySchedule(10),
		});

	test('counts at the last known rate until it posts', () => {
		expect(
			createScenario('0.9').openOn('2027-06-09').applyChange(applyRate('0.8')).figures.balance
		).toBe(2020_00);
	});

	test('keeps its rate once it has posted', () => {
		expect(
			createScenario('0.9').openOn('2027-06-10').applyChange(applyRate('0.8')).figures.balance
		).toBe(2010_00);
	});

	test('waits outside the pool while it has no rate', () => {
		const scenario = createScenario(undefined).openOn('2027-06-12');
		expect(findAmountWithoutRate(scenario.head)).toMatchObject({ name: 'Hosting' });
		expect(scenario.figures.balance).toBe(2100_00);
	});

	test('posts on its due date when the rate arrives', () => {
		const scenario = createScenario(undefined)
			.openOn('2027-06-12')
			.applyChange(applyRate('0.8'));
		expect(scenario.listPostings('Hosting')).toMatchObject([
			{ day: '2027-06-10', amountMain: 80_00 },
		]);
	});
});
