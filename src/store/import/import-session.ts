/** The state of one visit to the import screen, from choosing a file to undoing its import. */
import { createStore, type StoreApi } from 'zustand';

import { listMonths } from '@/core/calendar';
import { checkFileSize } from '@/core/csv/csv-error';
import { scaleProgress, type ProgressReporter } from '@/core/csv/progress';
import { readStatement } from '@/core/csv/read-statement';
import type * as TableReader from '@/core/csv/read-table';
import type { Statement, StatementSettings } from '@/core/csv/statement';
import type { CsvTable } from '@/core/csv/table';
import { applyImport, undoImport } from '@/core/import/apply-import';
import {
	buildImportBatch,
	type ImportBatch,
	type ImportSelection,
} from '@/core/import/build-batch';
import {
	getSearchRange,
	isRowSelected,
	planImport,
	type ImportPlan,
	type ImportRow,
} from '@/core/import/plan-import';
import { requireMonths } from '@/core/ledger/ledger';
import { getCategoryName } from '@/i18n/labels';

import type { AppCore } from '../app-core';
import { requireLedger } from '../ledger/ledger-state';
import { createTaskRunner, type TaskRunner } from './task-runner';

type ImportSource = { fileName: string; table: CsvTable; overrides: Partial<StatementSettings> };

export type ImportPreview = ImportSource & { statement: Statement; plan: ImportPlan };

type ImportState = {
	preview: ImportPreview | undefined;
	toggledRows: ReadonlySet<ImportRow>;
	savedBatch: ImportBatch | undefined;
};

/** A rejected action changes nothing. A refused file rejects with a `CsvError`. */
export type ImportSession = StoreApi<ImportState> & {
	tasks: TaskRunner;
	chooseFile(): Promise<void>;
	/** Reads the file again with the user's answers or corrections. */
	changeSettings(changes: Partial<StatementSettings>): Promise<void>;
	selectRows(rows: readonly ImportRow[], isSelected: boolean): void;
	saveImport(selection: ImportSelection): Promise<void>;
	undoSavedImport(): Promise<void>;
	closeFile(): Promise<void>;
};

const INITIAL_STATE: ImportState = {
	preview: undefined,
	toggledRows: new Set(),
	savedBatch: undefined,
};

/** An inline require keeps the large encoding tables from being evaluated at app start. */
function loadTableReader(): typeof TableReader {
	return require('@/core/csv/read-table');
}

export function createImportSession(app: AppCore): ImportSession {
	const store = createStore(() => INITIAL_STATE);
	const tasks = createTaskRunner();

	async function publishPreview(
		source: ImportSource,
		reportProgress: ProgressReporter
	): Promise<void> {
		const { mainCurrency } = requireLedger(app.ledger.getState()).head.settings;
		const statement = await readStatement(
			source.table,
			{ mainCurrency, overrides: source.overrides },
			scaleProgress(reportProgress, 0, 0.75)
		);
		const ledger = await app.ledger.readLedger((current) => {
			requireMonths(current, listMonths(getSearchRange(current.head, statement)));
			return current;
		});
		const plan = await planImport(ledger, statement, scaleProgress(reportProgress, 0.75, 1));
		store.setState({ ...INITIAL_STATE, preview: { ...source, statement, plan } });
	}

	async function chooseFile(): Promise<void> {
		const document = await app.services.documents.pickDocument();
		if (!document) return;
		checkFileSize(document.byteCount);
		await tasks.runTask(async (reportProgress) => {
			const bytes = await document.readBytes();
			const table = await loadTableReader().readTable(
				bytes,
				scaleProgress(reportProgress, 0, 0.25)
			);
			await publishPreview(
				{ fileName: document.name, table, overrides: {} },
				scaleProgress(reportProgress, 0.25, 1)
			);
		});
	}

	async function changeSettings(changes: Partial<StatementSettings>): Promise<void> {
		const { preview } = store.getState();
		if (!preview) return;
		const source = { ...preview, overrides: { ...preview.overrides, ...changes } };
		await tasks.runTask((reportProgress) => publishPreview(source, reportProgress));
	}

	function selectRows(rows: readonly ImportRow[], isSelected: boolean): void {
		const toggledRows = new Set(store.getState().toggledRows);
		for (const row of rows) {
			if (isRowSelected(row, toggledRows) === isSelected) continue;
			if (toggledRows.has(row)) toggledRows.delete(row);
			else toggledRows.add(row);
		}
		store.setState({ toggledRows });
	}

	function saveImport(selection: ImportSelection): Promise<void> {
		return tasks.runTask(async (reportProgress) => {
			if (store.getState().savedBatch) return;
			const batch = await buildImportBatch(
				selection,
				{
					head: requireLedger(app.ledger.getState()).head,
					importId: app.services.createId(),
					timestamp: app.services.clock.getNow().toISOString(),
					getCategoryName: (category) => getCategoryName(category, app.getLocalizer().t),
				},
				scaleProgress(reportProgress, 0, 0.8)
			);
			await app.ledger.applyChange((ledger) => applyImport(ledger, batch));
			store.setState({ savedBatch: batch });
		});
	}

	async function undoSavedImport(): Promise<void> {
		const { savedBatch } = store.getState();
		if (!savedBatch) return;
		await app.ledger.applyChange((ledger) => undoImport(ledger, savedBatch));
		store.setState({ savedBatch: undefined });
	}

	async function closeFile(): Promise<void> {
		await tasks.cancelTask();
		// A save that was too far along to cancel keeps its result, and with it Undo.
		if (!store.getState().savedBatch) store.setState(INITIAL_STATE);
	}

	return {
		...store,
		tasks,
		chooseFile,
		changeSettings,
		selectRows,
		saveImport,
		undoSavedImport,
		closeFile,
	};
}
