import * as z from 'zod';

import { getDefaultLanguage, LANGUAGES } from '@/i18n/languages';
import type { Services } from '@/services/services';

import { createPersistedStore, type PersistedStore } from './persisted-store';

const preferencesSchema = z.object({
	language: z.enum(LANGUAGES),
	notifyMorning: z.boolean(),
	notifyWeekly: z.boolean(),
	notifyOver: z.boolean(),
	backupEnabled: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export function createPreferencesStore(services: Services): PersistedStore<Preferences> {
	return createPersistedStore({
		storage: services.keyValueStorage,
		name: 'preferences',
		schema: preferencesSchema,
		initialState: {
			language: getDefaultLanguage(services.locales),
			notifyMorning: false,
			notifyWeekly: false,
			notifyOver: false,
			backupEnabled: true,
		},
	});
}
