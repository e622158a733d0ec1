/** The shared storage of the phone, in localStorage so that it outlives a reload. */
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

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
};

/** The dev panel reads and writes it in the role of the widgets, Siri and the watch. */
export const sharedStorage = createStore<SharedStorage>()(
	persist((): SharedStorage => ({ platform: 'ios', outlook: undefined, inbox: [] }), {
		name: 'dev.surfaces',
	})
);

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
				if (state.inbox.length > previous.inbox.length) listener();
			}),
		// A browser has no system prompt.
		requestAdd: async () => false,
	};
}
