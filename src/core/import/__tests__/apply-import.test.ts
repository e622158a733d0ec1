import fc from 'fast-check';

import { createBankFile, importCsv, listImported } from '../../../../test/csv/import-csv';
import { Scenario } from '../../../../test/scenario';
import { correctBalance, getCurrentBalance } from '../../budget/stated-balance';
import { addDays } from '../../calendar';
import { convertToDecimal, sumAmounts } from '../../money';
import { undoImport } from '../apply-import';

const TWO_COFFEES = createBankFile('2027-06-01,-3.20,Cafe', '2027-06-01,-3.20,Cafe');
const PET_FOOD = createBankFile('2027-06-01,-9.00,Kibble,Pets');
const DOLLAR_PURCHASE = createBankFile('2027-06-01,-100.00,Shop,,USD');

describe('applyImport', () => {
	it('keeps two identical rows as two expenses, also when imported twice', async () => {
		const scenario = new Scenario();
		await importCsv(scenario, TWO_COFFEES);
		await importCsv(scenario, TWO_COFFEES);
		expect(listImported(scenario)).toHaveLength(2);
	});

	it('recognises a row whose transaction was edited since', async () => {
		const scenario = new Scenario();
		await importCsv(scenario, TWO_COFFEES);
		scenario.saveEntry(4_00, { id: listImported(scenario)[0]!.id, note: 'With a tip' });
		await importCsv(scenario, TWO_COFFEES);
		expect(listImported(scenario)).toHaveLength(2);
	});

	it('does not move today’s fund', async () => {
		const scenario = new Scenario().openOn('2027-06-06');
		await importCsv(scenario, TWO_COFFEES);
		expect(scenario.figures.fund).toBe(84_00);
	});

	it('refuses a foreign row without a rate', async () => {
		await expect(importCsv(new Scenario(), DOLLAR_PURCHASE)).rejects.toMatchObject({
			code: 'rateRequired',
		});
	});

	it('converts a foreign row at the confirmed rate', async () => {
		const scenario = new Scenario();
		await importCsv(scenario, DOLLAR_PURCHASE, { ratesToMain: { USD: '0.925' } });
		expect(listImported(scenario)).toMatchObject([{ amount: 100_00, amountMain: 92_50 }]);
	});

	it.each(['GROCERIES', 'Supermarché', 'Lebensmittel'])(
		'files the category %s under groceries',
		async (name) => {
			const scenario = new Scenario();
			await importCsv(scenario, createBankFile(`2027-06-01,-9.00,Market,${name}`));
			const groceries = scenario.head.categories.find(
				({ preset }) => preset === 'groceries'
			)!;
			expect(listImported(scenario)[0]?.categoryId).toBe(groceries.id);
		}
	);

	it('adds the categories that the user accepted', async () => {
		const scenario = new Scenario();
		await importCsv(scenario, PET_FOOD, { newCategoryNames: ['Pets'] });
		expect(scenario.head.categories.at(-1)).toMatchObject({
			name: 'Pets',
			id: listImported(scenario)[0]?.categoryId,
		});
	});
});

describe('undoImport', () => {
	it('removes the categories that the import added', async () => {
		const scenario = new Scenario();
		const { categories } = scenario.head;
		const batch = await importCsv(scenario, PET_FOOD, { newCategoryNames: ['Pets'] });
		scenario.applyChange((ledger) => undoImport(ledger, batch));
		expect(scenario.head.categories).toEqual(categories);
	});

	it('keeps an added category that a later entry uses', async () => {
		const scenario = new Scenario();
		const batch = await importCsv(scenario, PET_FOOD, { newCategoryNames: ['Pets'] });
		scenario.saveEntry(5_00, { categoryId: batch.categories[0]!.id });
		scenario.applyChange((ledger) => undoImport(ledger, batch));
		expect(scenario.head.categories.at(-1)?.name).toBe('Pets');
	});

	it('leaves a balance stated since the import standing', async () => {
		const scenario = new Scenario().openOn('2027-06-11');
		const batch = await importCsv(scenario, TWO_COFFEES);
		scenario.applyChange((ledger, context) => correctBalance(ledger, 1400_00, context));
		scenario.applyChange((ledger) => undoImport(ledger, batch));
		expect(getCurrentBalance(scenario.ledger)).toBe(1400_00);
	});
});

describe('properties', () => {
	// Few distinct values, so that rows collide with each other, with entries and with the bill.
	const payments = fc.array(
		fc.record({
			day: fc.integer({ min: -3, max: 8 }).map((offset) => addDays('2027-06-01', offset)),
			amount: fc.constantFrom(3_20, 12_50, 880_00, 900_00),
			note: fc.constantFrom('', 'Cafe', 'Bills'),
		}),
		{ minLength: 1, maxLength: 20, size: 'max' }
	);

	function assertForAnyFile(checkFile: (scenario: Scenario, file: string) => Promise<void>) {
		return fc.assert(
			fc.asyncProperty(payments, payments, (logged, rows) => {
				const scenario = new Scenario().openOn('2027-06-10');
				for (const { amount, day, note } of logged)
					scenario.saveEntry(amount, { day, note });
				const lines = rows.map(
					({ day, amount, note }) => `${day},-${convertToDecimal(amount, 'EUR')},${note}`
				);
				return checkFile(scenario, createBankFile(...lines));
			})
		);
	}

	it('adds nothing on a second import', () =>
		assertForAnyFile(async (scenario, file) => {
			await importCsv(scenario, file);
			expect((await importCsv(scenario, file)).transactionsByMonth.size).toBe(0);
		}));

	it('lowers the balance by exactly the imported rows since set-up', () =>
		assertForAnyFile(async (scenario, file) => {
			const balance = getCurrentBalance(scenario.ledger);
			await importCsv(scenario, file);
			const counted = listImported(scenario).filter(({ day }) => day >= '2027-06-01');
			expect(balance - getCurrentBalance(scenario.ledger)).toBe(
				sumAmounts(counted, ({ amount }) => amount)
			);
		}));

	it('restores every transaction on undo', () =>
		assertForAnyFile(async (scenario, file) => {
			const { transactions } = scenario;
			const batch = await importCsv(scenario, file);
			scenario.applyChange((ledger) => undoImport(ledger, batch));
			expect(scenario.transactions).toEqual(transactions);
		}));
});
