import { createBankFile, importCsv, planCsv } from '../../../../test/csv/import-csv';
import { listSkipReasons } from '../../../../test/csv/read-csv';
import { Scenario } from '../../../../test/scenario';
import { closePeriod } from '../../budget/close';
import { correctBalance } from '../../budget/stated-balance';
import { updateMonth } from '../../ledger/ledger';
import { saveVaultMovement } from '../../vault/movements';

/** Returns, in file order, each row's match type or else its group. */
async function classifyLines(scenario: Scenario, ...lines: string[]) {
	const { groups } = await planCsv(scenario, createBankFile(...lines));
	return Object.entries(groups)
		.flatMap(([group, rows]) => rows.map((row) => ({ ...row, group })))
		.sort((left, right) => left.entry.row.rowNumber - right.entry.row.rowNumber)
		.map(({ match, group }) => match?.type ?? group);
}

function openOnJune10() {
	return new Scenario().openOn('2027-06-10');
}

describe('matching entries', () => {
	it.each([
		['2027-06-10,-3.20', 'entry'],
		['2027-06-14,-3.20', 'entry'],
		['2027-06-15,-3.20', 'counted'],
		['2027-06-08,-3.20', 'counted'],
		['2027-06-10,-3.21', 'counted'],
		['2027-06-10,3.20', 'counted'],
		['2027-06-10,-3.20,,,USD', 'counted'],
	])('classifies %s as %s beside 3.20 logged on the 10th', async (line, expected) => {
		const scenario = openOnJune10();
		scenario.saveEntry(3_20);
		expect(await classifyLines(scenario, line)).toEqual([expected]);
	});

	it('matches one entry to one of two identical rows', async () => {
		const scenario = openOnJune10();
		scenario.saveEntry(3_20);
		expect(await classifyLines(scenario, '2027-06-10,-3.20', '2027-06-10,-3.20')).toEqual([
			'entry',
			'counted',
		]);
	});

	it('prefers the row with the nearest date', async () => {
		const scenario = openOnJune10();
		scenario.saveEntry(3_20);
		expect(await classifyLines(scenario, '2027-06-13,-3.20', '2027-06-11,-3.20')).toEqual([
			'counted',
			'entry',
		]);
	});

	it('matches a foreign entry that the bank converted at its own rate', async () => {
		const scenario = openOnJune10();
		scenario.saveEntry(100_00, { currency: 'USD', rateToMain: '0.9' });
		expect(await classifyLines(scenario, '2027-06-11,-91.35')).toEqual(['entry']);
	});

	it('does not take the next day’s coffee for the one imported before', async () => {
		const scenario = openOnJune10();
		await importCsv(scenario, createBankFile('2027-06-08,-3.20,Cafe'));
		expect(await classifyLines(scenario, '2027-06-09,-3.20,Cafe')).toEqual(['counted']);
	});

	it('tells rows of one day and amount apart by their notes', async () => {
		const scenario = openOnJune10();
		await importCsv(scenario, createBankFile('2027-06-08,-5.00,Bakery'));
		expect(
			await classifyLines(scenario, '2027-06-08,-5.00,Kiosk', '2027-06-08,-5.00,Bakery')
		).toEqual(['counted', 'imported']);
	});
});

describe('matching recurring items', () => {
	it.each([
		['a posted bill', '2027-06-03,-900.00,Landlord', 'recurring'],
		['next month’s pay, which came early', '2027-06-29,3000.00,ACME', 'recurring'],
		['pay that varies a little', '2027-06-01,3042.17,ACME', 'recurring'],
		['pay far from the item’s day', '2027-06-20,3000.00,ACME', 'recurring'],
		['a bill that is still due', '2027-06-10,-80.00,Direct debit', 'recurring'],
		['a varying bill that the row names', '2027-06-10,-91.40,CITY POWER 0627', 'recurring'],
		['a purchase of about a bill’s size', '2027-06-10,-81.00,Market', 'counted'],
	])('classifies %s', async (_description, line, expected) => {
		const scenario = openOnJune10().saveItem('Power', {
			amount: 80_00,
			schedule: { frequency: 'monthly', dayOfMonth: 12 },
		});
		expect(await classifyLines(scenario, line)).toEqual([expected]);
	});
});

describe('matching the combined bill of 900.00', () => {
	it.each([
		['rows with a bill’s words', ['-700,Miete Juni', '-45,Internet'], ['billPart', 'billPart']],
		['a large row and the exact rest', ['-820,J Smith', '-80,EON'], ['billPart', 'billPart']],
		[
			'everyday spending',
			['-700,Rent', '-95,Market', '-3.20,Cafe'],
			['billPart', 'counted', 'counted'],
		],
		['a large row beyond the total', ['-850,Rent', '-880,Sofa'], ['billPart', 'counted']],
		[
			'rows beside a match for the whole',
			['-900,J Smith', '-300,Sofa'],
			['recurring', 'counted'],
		],
	])('classifies %s', async (_description, rows, expected) => {
		const lines = rows.map((row) => `2027-06-04,${row}`);
		expect(await classifyLines(openOnJune10(), ...lines)).toEqual(expected);
	});

	it('gives each period its own bill', async () => {
		const lines = ['2027-06-28,-850,Rent', '2027-07-28,-850,Rent'];
		expect(await classifyLines(openOnJune10(), ...lines)).toEqual(['billPart', 'billPart']);
	});

	it('marks the selected rows that it may also cover', async () => {
		const file = createBankFile(
			'2027-06-02,-700,Rent',
			'2027-06-08,-110,EON',
			'2027-06-08,-3.20,Cafe'
		);
		const { groups } = await planCsv(openOnJune10(), file);
		expect(groups.counted.map((row) => row.possibleBill?.note)).toEqual(['Bills', undefined]);
	});
});

describe('matching transfers', () => {
	it('matches a vault deposit', async () => {
		const scenario = openOnJune10().applyChange((ledger, context) =>
			saveVaultMovement(
				ledger,
				{ id: 'deposit', type: 'deposit', amount: 200_00, note: '' },
				context
			)
		);
		expect(await classifyLines(scenario, '2027-06-09,-200.00')).toEqual(['vault']);
	});

	it('matches a wallet top-up by the amount sent', async () => {
		const scenario = openOnJune10().applyChange((ledger, { today, timestamp }) =>
			updateMonth(ledger, '2027-06', () => ({
				walletMovements: [
					{
						id: 'top-up',
						walletId: 'wallet',
						type: 'transferIn',
						day: today,
						createdAt: timestamp,
						amount: 500_00,
						costMain: 100_00,
						affectsBudget: false,
						note: '',
					},
				],
			}))
		);
		expect(await classifyLines(scenario, '2027-06-10,-100.00')).toEqual(['wallet']);
	});
});

describe('history-only rows', () => {
	it('are those before set-up', async () => {
		expect(await classifyLines(openOnJune10(), '2027-05-31,-1', '2027-06-01,-1')).toEqual([
			'historyOnly',
			'counted',
		]);
	});

	it('are those before a stated balance', async () => {
		const scenario = openOnJune10().applyChange((ledger, context) =>
			correctBalance(ledger, 1400_00, context)
		);
		expect(await classifyLines(scenario, '2027-06-09,-1', '2027-06-10,-1')).toEqual([
			'historyOnly',
			'counted',
		]);
	});

	it('are those in a closed period', async () => {
		const scenario = new Scenario()
			.openOn('2027-07-02')
			.applyChange((ledger, context) =>
				closePeriod(ledger, { periodId: '2027-06', destination: 'none' }, context)
			);
		expect(await classifyLines(scenario, '2027-06-30,-1', '2027-07-01,-1')).toEqual([
			'historyOnly',
			'counted',
		]);
	});
});

it('skips a row whose date no entry may have', async () => {
	const plan = await planCsv(openOnJune10(), createBankFile('2072-06-10,-1'));
	expect(listSkipReasons(plan)).toEqual(['dateOutOfRange']);
});
