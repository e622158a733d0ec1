import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';

import type { BackupState } from './backup-state';

/**
 * A key is valid only while the secure store and the app's own storage agree on it. The iOS
 * keychain outlives a reinstall, and the app's storage can be transferred to another phone.
 */
export async function getOrCreateBackupKey(
	{ secureStorage, createId }: Services,
	state: StoreApi<BackupState>
): Promise<string> {
	const { backupKey } = state.getState();
	if (backupKey === (await secureStorage.getItem('backupKey'))) return backupKey;

	const newKey = createId();
	state.setState({ backupKey: newKey });
	await secureStorage.setItem('backupKey', newKey);
	return newKey;
}

/** The existing copies then belong to another key, so they are never pruned. */
export function retireBackupKey(state: StoreApi<BackupState>): void {
	state.setState({ backupKey: undefined, lastCopy: undefined, pause: undefined });
}

/** Retires the key after a choice of the user, so that the copies so far raise no conflict. */
export function retireKeyWithoutConflict({ clock }: Services, state: StoreApi<BackupState>): void {
	const { lastCopy } = state.getState();
	// The last copy is dated in the future if the clock has moved back.
	const lastCopyMs = lastCopy ? Date.parse(lastCopy.createdAt) : 0;
	state.setState({ conflictResolvedAtMs: Math.max(clock.getNow().getTime(), lastCopyMs) });
	retireBackupKey(state);
}
