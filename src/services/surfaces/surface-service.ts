import type { Outlook } from '@/core/outlook/outlook';

/** One file of the inbox. `json` comes from another process and has not been validated. */
export type InboxFile = { id: string; json: string };

export type SurfacePlatform = 'ios' | 'android';

export type AddableSurface = 'widget' | 'tile';

/** The link to everything outside the app: widgets, controls, the voice assistant and the watch. */
export type SurfaceService = {
	/** Determines which surfaces exist. */
	platform: SurfacePlatform;
	/** Replaces the published outlook and redraws every surface. */
	publishOutlook(outlook: Outlook): Promise<void>;
	/** Returns every surface to its not-set-up state. */
	clearOutlook(): Promise<void>;
	readInbox(): Promise<InboxFile[]>;
	/** Ignores unknown ids. Surfaces redraw with the next outlook, which includes the entries. */
	removeInboxEntries(ids: string[]): Promise<void>;
	/** Calls `listener` when an entry arrives while the app runs. Returns the unsubscribe function. */
	onInboxEntry(listener: () => void): () => void;
	/**
	 * Shows the system's prompt for adding `surface`. Resolves to false if the device has none.
	 * Absent on iOS, which has no such prompt.
	 */
	requestAdd?(surface: AddableSurface): Promise<boolean>;
};
