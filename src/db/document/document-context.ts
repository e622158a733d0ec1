/** The parts of a document that are not stored in the ledger. */
import * as z from 'zod';

import type { Entitlement } from '@/core/premium';
import type { CategoryPreset } from '@/core/records/budget';

/** The value of every document's `format` field. */
export const DOCUMENT_FORMAT = 'evenday';

export const preferencesSchema = z.object({
	language: z.string().max(35),
	notifyMorning: z.boolean(),
	notifyWeekly: z.boolean(),
	notifyOver: z.boolean(),
	backupEnabled: z.boolean(),
});

export type DocumentPreferences = z.infer<typeof preferencesSchema>;

export type DocumentContext = {
	/** A UTC ISO timestamp. */
	createdAt: string;
	preferences: DocumentPreferences;
	/** Written for the user's information. A restore never reads it. */
	entitlement: Pick<Entitlement, 'premium'> & Partial<Entitlement>;
	/** Returns a ready-made category's name in the app's language. */
	getPresetName(preset: CategoryPreset): string;
	/** Awaited between months. The default uses a timer, which Android pauses in the background. */
	yieldIfDue?: () => Promise<void>;
};
