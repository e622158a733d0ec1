import fc from 'fast-check';

import { readCsv } from '../../../../test/csv/read-csv';
import { transactionSchema } from '../../records/month';
import { CsvError, MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../csv-error';
import { readTable } from '../read-table';

const HEADER = 'Date,Note,Amount\n';
const LINE = '2027-06-10,Shop,-1.00\n';

describe('refusals', () => {
	it.each([
		['noRows', '\n\n'],
		['noRows', ''],
		['noRows', HEADER],
		['noTable', 'Dear customer,\nthank you.'],
		['fileTooLarge', new Uint8Array(MAX_FILE_MEGABYTES * 1_000_000 + 1)],
		['tooManyRows', HEADER + 'x\n'.repeat(MAX_ROW_COUNT + 1)],
		['rowTooLong', HEADER + ','.repeat(1000)],
		['rowTooLong', `${HEADER}"${LINE.repeat(20_000)}`],
	])('refuses a file with %s', async (code, content) => {
		await expect(readCsv(content)).rejects.toMatchObject({ code });
	});

	it('names the row of a quote that would swallow later rows', async () => {
		await expect(
			readCsv(`${HEADER}${LINE}2027-06-10,"Shop,-1.00\n${LINE}`)
		).rejects.toMatchObject({ code: 'quoteUnclosed', rowNumber: 3 });
	});
});

describe('chunks', () => {
	it('keeps quoted line breaks intact across chunk boundaries', async () => {
		const { entries } = await readCsv(
			HEADER + '2027-06-10,"Café\r\n""Ö""",-1.00\r\n'.repeat(8000)
		);
		expect(entries.filter(({ note }) => note === 'Café "Ö"')).toHaveLength(8000);
	});

	it('stops when the progress reporter rejects', async () => {
		const bytes = new TextEncoder().encode(HEADER + LINE.repeat(20_000));
		const reading = readTable(bytes, (fraction) => {
			if (fraction > 0.5) throw new Error('cancelled');
		});
		await expect(reading).rejects.toThrow('cancelled');
	});
});

describe('fuzzing', () => {
	const entrySchema = transactionSchema.pick({
		day: true,
		time: true,
		kind: true,
		amount: true,
		currency: true,
		note: true,
	});

	async function expectEntriesOrRefusal(content: string | Uint8Array) {
		const entries = await readCsv(content).then(
			(statement) => statement.entries,
			(error) => (error instanceof CsvError ? [] : Promise.reject(error))
		);
		expect(entries.filter((entry) => !entrySchema.safeParse(entry).success)).toEqual([]);
	}

	it('gives valid entries or a named refusal for arbitrary bytes', async () => {
		await fc.assert(
			fc.asyncProperty(fc.uint8Array({ maxLength: 400, size: 'max' }), (bytes) =>
				expectEntriesOrRefusal(bytes)
			),
			{ numRuns: 300 }
		);
	});

	it('gives valid entries or a named refusal for tables of malformed cells', async () => {
		const anyCell = fc.oneof(
			fc.string({ unit: 'binary' }),
			fc.constantFrom(
				'',
				'"',
				'CR',
				'JPY',
				'refund',
				'transfer',
				'__proto__',
				'# ENTITIES',
				'# TRANSACTIONS',
				'x'.repeat(300)
			)
		);
		const dateCell = fc.oneof(
			fc.stringMatching(
				/^(20[0-9]{2}-[01][0-9]-[0-3][0-9]|[0-3]?[0-9][./][01]?[0-9][./][0-9]{2})( [0-2][0-9]:[0-6][0-9]( PM|Z|[+-][01][0-9]00)?)?$/
			),
			fc.stringMatching(/^[0-9]{5,13}$/),
			anyCell
		);
		const amountCell = fc.oneof(
			fc.stringMatching(/^[-+(€]?[0-9]{1,18}([., ][0-9]{1,4}){0,2}(e-?[0-9]{1,3})?$/),
			anyCell
		);
		const file = fc.record({
			header: fc.constantFrom(
				[],
				['Date', 'Amount', 'Note', 'Type', 'Currency'],
				['Date', 'Debit', 'Credit', 'Note', 'Time'],
				['Date', 'Amount', 'Rate', 'Evenday ID', 'Note']
			),
			rows: fc.array(fc.tuple(dateCell, amountCell, amountCell, anyCell, anyCell)),
			delimiter: fc.constantFrom(',', ';', '\t'),
		});
		await fc.assert(
			fc.asyncProperty(file, ({ header, rows, delimiter }) =>
				expectEntriesOrRefusal(
					[header, ...rows].map((cells) => cells.join(delimiter)).join('\n')
				)
			),
			{ numRuns: 500 }
		);
	});
});
