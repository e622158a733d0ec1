/** Prints one JSON line with the reading that the app proposes for a CSV file. */
import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import * as z from 'zod';

import { checkFileSize, CsvError } from '@/core/csv/csv-error';
import { DATE_ORDERS } from '@/core/csv/date-cell';
import { readStatement } from '@/core/csv/read-statement';
import { readTable } from '@/core/csv/read-table';
import { sumEntries, type Statement, type Totals } from '@/core/csv/statement';
import { convertToDecimal, Decimal } from '@/core/money';

const USAGE =
	'Usage: npm run read-csv -- FILE [--dateOrder dayFirst|monthFirst|yearFirst] ' +
	'[--decimalMark .|,] [--sign out|in] [--verbose]';

const answersSchema = z
	.object({
		dateOrder: z.enum(DATE_ORDERS),
		decimalMark: z.enum(['.', ',']),
		sign: z.enum(['out', 'in']),
	})
	.partial();

/** Adds face values. With several currencies the sum is a checksum, and `currencies` has the parts. */
function sumFaceValues(totals: readonly Totals[]): { out: string; in: string } {
	const sumDirection = (direction: 'out' | 'in'): string =>
		totals
			.map((total) => convertToDecimal(total[direction], total.currency))
			.reduce((sum, value) => sum.plus(value), new Decimal(0))
			.toFixed(2);
	return { out: sumDirection('out'), in: sumDirection('in') };
}

function summarizeStatement({ entries, questions, settings }: Statement): object {
	const totals = sumEntries(entries);
	const currencies = totals.map((total) => [total.currency, sumFaceValues([total])]);
	const openQuestions = questions.map(({ topic, row, cellText }) => ({
		topic,
		row: row.rowNumber,
		value: cellText,
		proposed: settings[topic],
	}));
	return {
		rows: entries.length,
		...sumFaceValues(totals),
		currencies: totals.length > 1 ? Object.fromEntries(currencies) : undefined,
		questions: questions.length > 0 ? openQuestions : undefined,
	};
}

async function printReading(): Promise<void> {
	const { values, positionals } = parseArgs({
		allowPositionals: true,
		options: {
			dateOrder: { type: 'string' },
			decimalMark: { type: 'string' },
			sign: { type: 'string' },
			verbose: { type: 'boolean' },
		},
	});
	const [path] = positionals;
	const overrides = answersSchema.safeParse(values).data;
	if (!path || positionals.length > 1 || !overrides) throw new Error(USAGE);

	checkFileSize(statSync(path).size);
	const table = await readTable(readFileSync(path), () => {});
	const statement = await readStatement(table, { mainCurrency: 'EUR', overrides }, () => {});
	for (const { row, reason } of statement.skippedRows) {
		console.error(`Skipped row ${row.rowNumber} (${reason}): ${JSON.stringify(row.cells)}`);
	}
	if (values.verbose) {
		console.error(JSON.stringify(statement.settings));
		for (const { row, ...entry } of statement.entries) console.error(JSON.stringify(entry));
	}
	console.log(JSON.stringify(summarizeStatement(statement)));
}

printReading().catch((error: Error) => {
	if (error instanceof CsvError) {
		console.log(
			JSON.stringify({ error: error.code, row: error.rowNumber, message: error.message })
		);
	} else {
		console.error(error.message);
	}
	process.exitCode = 1;
});
