/** Every action that replaces or loses records retires the backup key first. */
import type { StoreApi } from 'zustand/vanilla';

import { listCopiesOfKey, type BackupCopy } from '@/core/backup/backup-copy';
import {
	discardDamagedMonths,
	repairDamagedMonths,
	RepairUnavailableError,
} from '@/core/backup/damaged-months';
import type { DocumentPreferences } from '@/db/document/document-context';
import type { ParsedDocument } from '@/db/document/parse-document';
import { isLanguage } from '@/i18n/languages';

import type { AppCore } from '../app-core';
import { retireBackupKey, retireKeyWithoutConflict } from './backup-key';
import type { BackupState } from './backup-state';
import { downloadCopy, listCopies } from './cloud-copies';
import { readLedgerDocument } from './ledger-document';

export type RestoreActions = {
	/** Downloads and validates a copy. Saves nothing. */
	readCopy(copy: BackupCopy): Promise<ParsedDocument>;
	/** Validates a file of the user's choice. Resolves to `undefined` when the user cancels. */
	readPickedFile(): Promise<ParsedDocument | undefined>;
	/** Replaces all records or none, and keeps the previous ones as the safety copy. */
	restoreDocument(document: ParsedDocument): Promise<void>;
	/** Swaps the records with the safety copy, so a second call reverses the first. */
	restoreSafetyCopy(): Promise<void>;
	/** Takes the damaged months from this install's latest copy. */
	repairFromBackup(): Promise<void>;
	/** Discards the damaged months and rolled-back changes, so that backups can resume. */
	acceptDataLoss(): Promise<void>;
};

export function createRestoreActions(app: AppCore, state: StoreApi<BackupState>): RestoreActions {
	const { ledger, preferences, services } = app;

	/** `backupEnabled` is left out, so that a restore never switches backups off. */
	function restorePreferences({
		language,
		backupEnabled,
		...notificationToggles
	}: DocumentPreferences): void {
		preferences.setState(notificationToggles);
		if (isLanguage(language)) preferences.setState({ language });
	}

	return {
		readCopy: (copy) => downloadCopy(services.cloud, copy),

		async readPickedFile() {
			const file = await services.documents.pickDocument();
			return file && readLedgerDocument(file);
		},

		async restoreDocument(document) {
			const isNewInstall = ledger.getState().status === 'empty';
			retireBackupKey(state);
			await ledger.replaceLedger(document.ledger);
			state.setState({ conflictResolvedAtMs: services.clock.getNow().getTime() });
			if (isNewInstall) restorePreferences(document.preferences);
			void app.entitlement.refreshEntitlement();
		},

		async restoreSafetyCopy() {
			retireKeyWithoutConflict(services, state);
			await ledger.restoreSafetyCopy();
		},

		async repairFromBackup() {
			const copies = await listCopies(services.cloud);
			const [latestCopy] = listCopiesOfKey(copies, state.getState().backupKey);
			if (!latestCopy) throw new RepairUnavailableError('The backup key has no copy');
			const document = await downloadCopy(services.cloud, latestCopy);
			await ledger.applyChange((current) => repairDamagedMonths(current, document.ledger));
		},

		async acceptDataLoss() {
			retireKeyWithoutConflict(services, state);
			await ledger.applyChange(discardDamagedMonths);
			await ledger.acknowledgeRollback();
		},
	};
}
