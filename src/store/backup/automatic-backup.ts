/** Decides when a copy is written, and records why one could not be. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { listDamagedMonths } from '@/core/backup/damaged-months';
import { getLocalTime } from '@/core/calendar';
import { RuleError } from '@/core/rule-error';
import { DocumentError } from '@/db/document/document-error';
import { CloudError } from '@/services/cloud/cloud-storage';

import type { AppCore } from '../app-core';
import { reportBackgroundError } from '../background-error';
import { createDeferredTask } from '../deferred-task';
import type { LedgerState } from '../ledger/ledger-state';
import { subscribeToChanges } from '../ledger/subscribe-to-changes';
import { getOrCreateBackupKey } from './backup-key';
import type { BackupState, PauseReason } from './backup-state';
import { uploadCopy } from './cloud-copies';
import { getCommittedReader } from './ledger-document';

/** The changes within this interval share one copy. */
const MERGE_INTERVAL_MS = 2000;

export type BackupActivity = { isScheduled: boolean; isUploading: boolean };

type AutomaticBackup = {
	activity: StoreApi<BackupActivity>;
	subscribe(): void;
	/** Writes a copy unless the last commit already has one. Never rejects. */
	backUpNow(): Promise<void>;
	/** Writes a copy even if the last commit has one. Never rejects. */
	forceBackup(): Promise<void>;
	waitUntilIdle(): Promise<void>;
};

export function hasDamagedRecords({ ledger, rolledBackTo }: LedgerState): boolean {
	return rolledBackTo !== undefined || Boolean(ledger?.damagedMonths?.length);
}

function getPauseReason(error: unknown): PauseReason {
	if (error instanceof CloudError) return error.code;
	if (error instanceof DocumentError) return 'recordsTooLarge';
	if (error instanceof RuleError && error.code === 'monthDamaged') return 'recordsDamaged';
	return 'recordsUnreadable';
}

export function createAutomaticBackup(app: AppCore, state: StoreApi<BackupState>): AutomaticBackup {
	const { ledger, preferences, services } = app;
	const activity = createStore<BackupActivity>(() => ({
		isScheduled: false,
		isUploading: false,
	}));
	let isNextCopyForced = false;

	async function attemptBackup(): Promise<void> {
		const isForced = isNextCopyForced;
		isNextCopyForced = false;
		const isConnected = await services.cloud.isConnected();
		state.setState({ isConnected });
		if (!isConnected || !preferences.getState().backupEnabled) return;
		if (ledger.getState().status !== 'ready') return;
		if (hasDamagedRecords(ledger.getState())) throw new RuleError('monthDamaged');

		const commitId = ledger.database.getCommitId();
		const { lastCopy, pause } = state.getState();
		if (commitId === lastCopy?.commitId && !pause && !isForced) return;

		activity.setState({ isUploading: true });
		// The reader is pinned before the key is read, so restored records never get a retired key.
		const reader = getCommittedReader(app);
		const backupKey = await getOrCreateBackupKey(services, state);
		const createdAt = await uploadCopy(app, reader, backupKey);
		if (state.getState().backupKey !== backupKey) return;
		state.setState({
			lastCopy: { commitId, createdAt: createdAt.toISOString() },
			pause: undefined,
		});
	}

	async function recordPause(error: unknown): Promise<void> {
		const reason = getPauseReason(error);
		const sinceDay =
			state.getState().pause?.sinceDay ?? getLocalTime(services.clock.getNow()).today;
		state.setState({ pause: { reason, sinceDay } });
		// Publishes the damaged months, so that the screens can name them.
		if (reason === 'recordsDamaged')
			await ledger.readLedger(listDamagedMonths).catch(reportBackgroundError);
	}

	async function runBackup(): Promise<void> {
		activity.setState({ isScheduled: false, isUploading: activity.getState().isScheduled });
		await attemptBackup().catch(recordPause);
		activity.setState({ isUploading: false });
	}

	const task = createDeferredTask(services.lifecycle, MERGE_INTERVAL_MS, runBackup);

	return {
		activity,
		backUpNow: task.runNow,
		forceBackup() {
			isNextCopyForced = true;
			return task.runNow();
		},
		waitUntilIdle: task.waitUntilIdle,
		subscribe() {
			subscribeToChanges(ledger, () => {
				task.scheduleRun();
				activity.setState({ isScheduled: true });
			});
			preferences.subscribe(({ backupEnabled }, previous) => {
				if (backupEnabled && !previous.backupEnabled) void task.runNow();
			});
		},
	};
}
