import type { StoreApi } from 'zustand/vanilla';

import type { BackupCopy } from '@/core/backup/backup-copy';
import type { DocumentFormat } from '@/services/documents/document-service';

import type { AppCore, Feature } from '../app-core';
import type { LedgerState } from '../ledger/ledger-state';
import { createAutomaticBackup, type BackupActivity } from './automatic-backup';
import { retireBackupKey, retireKeyWithoutConflict } from './backup-key';
import { createBackupState, type BackupState } from './backup-state';
import { deleteCopies, listCopies } from './cloud-copies';
import { exportRecords } from './export-records';
import { createRestoreActions, type RestoreActions } from './restore-actions';

type BackupActions = {
	/** Writes a copy unless the records already have one. A failure becomes the state's `pause`. */
	backUpNow(): Promise<void>;
	/** Resolves a conflict by making this phone's records the latest copy. Deletes no other key's copy. */
	keepPhoneData(): Promise<void>;
	/** Resolves when the sign-in has succeeded or was cancelled. The first copy follows. */
	connectAccount(): Promise<void>;
	disconnectAccount(): Promise<void>;
	listCopies(): Promise<BackupCopy[]>;
	deleteCopiesOfKey(backupKey: string): Promise<void>;
	/** Also switches backups off, since the next change would write a new copy. */
	deleteAllCopies(): Promise<void>;
	exportRecords(format: DocumentFormat): Promise<void>;
};

export type BackupStore = StoreApi<BackupState> &
	Feature &
	BackupActions &
	RestoreActions & { activity: StoreApi<BackupActivity> };

export function createBackupStore(app: AppCore): BackupStore {
	const { cloud, clock } = app.services;
	const state = createBackupState(app.services);
	const automaticBackup = createAutomaticBackup(app, state);
	const { activity, backUpNow } = automaticBackup;

	/** Both "Start fresh" and "Erase all data" pass through the status `empty`. */
	function retireKeyIfEmpty({ status }: LedgerState, previous?: LedgerState): void {
		if (status !== 'empty') return;
		const wasErased = previous?.status === 'ready' || previous?.status === 'damaged';
		if (wasErased) retireKeyWithoutConflict(app.services, state);
		else retireBackupKey(state);
	}

	return {
		...state,
		...createRestoreActions(app, state),
		activity,
		backUpNow,
		refresh: backUpNow,
		listCopies: () => listCopies(cloud),
		exportRecords: (format) => exportRecords(app, format),

		async start() {
			await state.hydrate();
			retireKeyIfEmpty(app.ledger.getState());
			app.ledger.subscribe(retireKeyIfEmpty);
			automaticBackup.subscribe();
		},

		keepPhoneData() {
			state.setState({ conflictResolvedAtMs: clock.getNow().getTime() });
			return automaticBackup.forceBackup();
		},

		async connectAccount() {
			if (!(await cloud.account?.signIn())) return;
			// The user may have chosen a different account, which has no copy yet.
			state.setState({ isConnected: true, lastCopy: undefined, pause: undefined });
			void backUpNow();
		},

		async disconnectAccount() {
			await automaticBackup.waitUntilIdle();
			await cloud.account?.signOut();
			state.setState({ isConnected: false, pause: undefined });
		},

		async deleteCopiesOfKey(backupKey) {
			const copies = await listCopies(cloud);
			await deleteCopies(
				cloud,
				copies.filter((copy) => copy.backupKey === backupKey)
			);
		},

		async deleteAllCopies() {
			// Fails before anything changes if the cloud is unreachable.
			await cloud.listFiles();
			app.preferences.setState({ backupEnabled: false });
			await automaticBackup.waitUntilIdle();
			retireBackupKey(state);
			await deleteCopies(cloud, await listCopies(cloud));
		},
	};
}
