import type { AppCore, Feature } from '../app-core';

export type BackupStore = Feature;

export function createBackupStore(_app: AppCore): BackupStore {
	return { async start() {}, async refresh() {} };
}
