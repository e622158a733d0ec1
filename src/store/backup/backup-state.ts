import * as z from 'zod';

import { daySchema, timestampSchema } from '@/core/records/fields';
import { CLOUD_ERROR_CODES } from '@/services/cloud/cloud-storage';
import type { Services } from '@/services/services';

import { createPersistedStore, type PersistedStore } from '../persisted-store';

const pauseReasonSchema = z.enum([
	...CLOUD_ERROR_CODES,
	'recordsDamaged',
	'recordsUnreadable',
	'recordsTooLarge',
]);

const persistedStateSchema = z.object({
	/** Absent until the next copy, which generates one. */
	backupKey: z.string().optional(),
	lastCopy: z.object({ commitId: z.string(), createdAt: timestampSchema }).optional(),
	/** Why the last attempt failed, and the day of the first failure in a row. */
	pause: z.object({ reason: pauseReasonSchema, sinceDay: daySchema }).optional(),
	/** When the user last chose between a backup and this phone's data. */
	conflictResolvedAtMs: z.number().optional(),
});

export type PauseReason = z.infer<typeof pauseReasonSchema>;

export type BackupState = z.infer<typeof persistedStateSchema> & {
	/** Dropped on hydration, so it is absent until the first check after launch. */
	isConnected?: boolean;
};

export function createBackupState({ keyValueStorage }: Services): PersistedStore<BackupState> {
	return createPersistedStore<BackupState>({
		storage: keyValueStorage,
		name: 'backup',
		schema: persistedStateSchema,
		initialState: {},
	});
}
