/** Imports text into a scenario as the screen does when the user accepts the proposal. */
import { applyImport } from '@/core/import/apply-import';
import { buildImportBatch, type ImportSelection } from '@/core/import/build-batch';
import { listSelectedEntries, planImport, type ImportPlan } from '@/core/import/plan-import';
import type { Category } from '@/core/records/budget';
import type { DocumentService, PickedDocument } from '@/services/documents/document-service';
import type { ImportSession } from '@/store/import/import-session';

import type { Scenario } from '../scenario';
import { ignoreProgress, readCsv } from './read-csv';

export function getTestCategoryName({ name, preset }: Category) {
	return name ?? preset!;
}

/** Each line is `date,amount,note,category,currency`, and may stop after the amount. */
export function createBankFile(...lines: string[]) {
	return ['Date,Amount,Note,Category,Currency', ...lines].join('\n');
}

export async function planCsv(scenario: Scenario, text: string) {
	return planImport(scenario.ledger, await readCsv(text, { sign: 'in' }), ignoreProgress);
}

function selectProposedRows({ groups }: ImportPlan): ImportSelection {
	const entries = listSelectedEntries(Object.values(groups).flat(), new Set());
	return { entries, ratesToMain: {}, newCategoryNames: [] };
}

export async function importCsv(
	scenario: Scenario,
	text: string,
	selection: Partial<ImportSelection> = {}
) {
	const batch = await buildImportBatch(
		{ ...selectProposedRows(await planCsv(scenario, text)), ...selection },
		{
			head: scenario.head,
			importId: scenario.createId(),
			timestamp: scenario.createContext().timestamp,
			getCategoryName: getTestCategoryName,
		},
		ignoreProgress
	);
	scenario.applyChange((ledger) => applyImport(ledger, batch));
	return batch;
}

export function listImported(scenario: Scenario) {
	return scenario.transactions.filter(({ importKey }) => importKey);
}

/** A document service whose picker always returns a file with `text`. */
export function createPickerStandIn(
	text: string,
	fields: Partial<PickedDocument> = {}
): DocumentService {
	const bytes = new TextEncoder().encode(text);
	return {
		pickDocument: async () => ({
			name: 'statement.csv',
			byteCount: bytes.length,
			readBytes: async () => bytes,
			readText: async () => text,
			...fields,
		}),
		shareDocument: async () => {},
	};
}

export function getProposedSelection(session: ImportSession): ImportSelection {
	return selectProposedRows(session.getState().preview!.plan);
}
