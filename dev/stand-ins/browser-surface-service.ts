import { persist } from 'zustand/middleware';
/** The shared storage of the phone, in localStorage so that it outlives a reload. */
import { createStore } from 'zustand/vanilla';

import { upsertById } from '@/core/ledger/collections';
import type { InboxEntry } from '@/core/outlook/inbox-entry';
import type { Outlook } from '@/core/outlook/outlook';
import type {
	InboxFile,
	SurfacePlatform,
	SurfaceService,
} from '@/services/surfaces/surface-service';

type SharedStorage = {
	platform: SurfacePlatform;
	outlook: Outlook | undefined;
	inbox: InboxFile[];
	/** False simulates a closed app, which finds new entries only when it next catches up. */
	notifiesApp: boolean;
};

/** The dev panel reads and writes it in the role of the widgets, Siri and the watch. */
export const sharedStorage = createStore<SharedStorage>()(
	persist(
		(): SharedStorage => ({
			platform: 'ios',
			outlook: undefined,
			inbox: [],
			notifiesApp: true,
		}),
		{
			name: 'evenday.surfaces',
		}
	)
);

/** Like a file of the same name, a repeated entry replaces the one that is still in the inbox. */
export function addInboxEntry(entry: InboxEntry): void {
	const file = { id: entry.id, json: JSON.stringify(entry) };
	sharedStorage.setState(({ inbox }) => ({ inbox: upsertById(inbox, file) }));
}

export function createBrowserSurfaceService(): SurfaceService {
	return {
		get platform() {
			return sharedStorage.getState().platform;
		},
		async publishOutlook(outlook) {
			sharedStorage.setState({ outlook });
		},
		async clearOutlook() {
			sharedStorage.setState({ outlook: undefined });
		},
		readInbox: async () => sharedStorage.getState().inbox,
		async removeInboxEntries(ids) {
			sharedStorage.setState(({ inbox }) => ({
				inbox: inbox.filter(({ id }) => !ids.includes(id)),
			}));
		},
		onInboxEntry: (listener) =>
			sharedStorage.subscribe((state, previous) => {
				if (state.notifiesApp && state.inbox.length > previous.inbox.length) listener();
			}),
		// A browser has no system prompt.
		requestAdd: async () => false,
	};
}
