import fc from 'fast-check';
import Papa from 'papaparse';

import { getTestCategoryName, importCsv, listImported } from '../../../../test/csv/import-csv';
import { Scenario } from '../../../../test/scenario';
import { addDays } from '../../calendar';
import { sortLatestFirst } from '../../transactions/order';
import { writeTransactionsCsv } from '../write-transactions';

function createEmptyScenario() {
	return new Scenario({ income: undefined, bills: undefined }).openOn('2027-06-20');
}

function exportCsv(
	{ transactions, head }: Pick<Scenario, 'transactions' | 'head'>,
	decimalMark = '.'
) {
	return writeTransactionsCsv(transactions, {
		head,
		decimalMark,
		getCategoryName: getTestCategoryName,
	});
}

/** Replaces what identifies a record within one ledger with what it means in any. */
function listPortableFields({ transactions, head }: Scenario) {
	return sortLatestFirst(transactions).map(
		({ id, createdAt, importKey, categoryId, ...fields }) => ({
			...fields,
			categoryIndex: head.categories.findIndex((category) => category.id === categoryId),
		})
	);
}

describe('in a spreadsheet', () => {
	it('starts with a byte order mark', () => {
		expect(exportCsv(createEmptyScenario())).toMatch(/^\uFEFFDate,/);
	});

	it.each([
		['.', '2027-06-20,12:00,expense,-12.50,EUR'],
		[',', '2027-06-20;12:00;expense;-12,50;EUR'],
	])('follows the decimal mark %s', (decimalMark, expected) => {
		const scenario = createEmptyScenario();
		scenario.saveEntry(12_50);
		expect(exportCsv(scenario, decimalMark)).toContain(expected);
	});

	it.each(['=1+1', '+49 30', '-5 off', '@home', '=A1\nB', '007', '1/2', 'TRUE'])(
		'keeps the note %j as text',
		(note) => {
			const scenario = createEmptyScenario();
			scenario.saveEntry(1_00, { note });
			expect(Papa.parse(exportCsv(scenario), { header: true }).data).toMatchObject([
				{ Note: `'${note}` },
			]);
		}
	);
});

describe('imported back', () => {
	const entries = fc.array(
		fc.record({
			amount: fc.integer({ min: 1, max: 10_000_000 }),
			categoryIndex: fc.integer({ min: -1, max: 7 }),
			day: fc.integer({ min: -40, max: 25 }).map((offset) => addDays('2027-06-01', offset)),
			note: fc.oneof(
				fc.string({ unit: 'grapheme' }),
				fc.string({ unit: fc.constantFrom('"', ',', ';', ' ', '\n', "'", '=', '1', 'a') }),
				fc.constant('Opening balance')
			),
			type: fc.constantFrom(
				{ kind: 'expense' },
				{ kind: 'refund' },
				{ kind: 'income', spread: { periodCount: 3, startsNextPeriod: true } },
				{ kind: 'expense', currency: 'JPY', rateToMain: '0.0062' },
				{ kind: 'income', currency: 'USD', rateToMain: '0.925' }
			),
		}),
		{ minLength: 1 }
	);

	it('gives an empty ledger the same transactions', () =>
		fc.assert(
			fc.asyncProperty(entries, fc.constantFrom('.', ','), async (inputs, decimalMark) => {
				const source = createEmptyScenario();
				for (const { amount, categoryIndex, day, note, type } of inputs) {
					source.saveEntry(amount, {
						...type,
						day,
						note,
						categoryId: source.head.categories[categoryIndex]?.id,
					});
				}
				const target = createEmptyScenario();
				await importCsv(target, exportCsv(source, decimalMark));
				expect(listPortableFields(target)).toEqual(listPortableFields(source));
			})
		));

	it('adds nothing to the ledger that it came from, even after an edit', async () => {
		const scenario = new Scenario().openOn('2027-06-20');
		const { id } = scenario.saveEntry(12_50);
		const file = exportCsv(scenario);
		scenario.saveEntry(15_00, { id, day: '2027-06-03' });
		await importCsv(scenario, file);
		expect(listImported(scenario)).toEqual([]);
	});

	it('keeps wallet spending outside the pool', async () => {
		const source = createEmptyScenario();
		const wallet = { id: 'wallet', name: 'Trip', currency: 'EUR', archived: false };
		const transactions = [{ ...source.saveEntry(12_50), walletId: wallet.id }];
		const target = createEmptyScenario();
		await importCsv(
			target,
			exportCsv({ transactions, head: { ...source.head, wallets: [wallet] } })
		);
		expect(listImported(target)).toMatchObject([{ historyOnly: true }]);
	});
});
