import { readStatement } from '@/core/csv/read-statement';
import { readTable } from '@/core/csv/read-table';
import type { Statement, StatementSettings } from '@/core/csv/statement';

export function ignoreProgress() {}

/** Reads text, or the bytes of a file, for a user whose main currency is the euro. */
export async function readCsv(
	content: string | Uint8Array,
	overrides: Partial<StatementSettings> = {}
) {
	const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
	const table = await readTable(bytes, ignoreProgress);
	return readStatement(table, { mainCurrency: 'EUR', overrides }, ignoreProgress);
}

/** Expenses are negative. */
export function listSignedAmounts({ entries }: Statement) {
	return entries.map(({ kind, amount }) => (kind === 'expense' ? -amount : amount));
}

export function listSkipReasons({ skippedRows }: Pick<Statement, 'skippedRows'>) {
	return skippedRows.map(({ reason }) => reason);
}
