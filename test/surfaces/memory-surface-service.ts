import type { InboxEntry } from '@/core/outlook/inbox-entry';
import type { Outlook } from '@/core/outlook/outlook';
import type { InboxFile, SurfaceService } from '@/services/surfaces/surface-service';

export class MemorySurfaceService implements SurfaceService {
	readonly platform = 'ios';
	outlook?: Outlook;
	/** Oldest first. */
	publications: Outlook[] = [];
	inbox: InboxFile[] = [];
	private listeners = new Set<() => void>();

	/** Writes the entry as a surface does while the app is closed. */
	addEntry(entry: InboxEntry) {
		this.inbox.push({ id: entry.id, json: JSON.stringify(entry) });
	}

	notifyListeners() {
		for (const listener of this.listeners) listener();
	}

	async publishOutlook(outlook: Outlook) {
		this.outlook = outlook;
		this.publications.push(outlook);
	}

	async clearOutlook() {
		this.outlook = undefined;
	}

	async readInbox() {
		return [...this.inbox];
	}

	async removeInboxEntries(ids: string[]) {
		this.inbox = this.inbox.filter(({ id }) => !ids.includes(id));
	}

	onInboxEntry(listener: () => void) {
		this.listeners.add(listener);
		return () => void this.listeners.delete(listener);
	}
}
