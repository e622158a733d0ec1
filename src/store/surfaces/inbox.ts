import type { ChangeContext, Ledger } from '@/core/ledger/ledger';
import { sortByCreation } from '@/core/ledger/record-order';
import { parseInboxEntry } from '@/core/outlook/inbox-entry';
import { saveInboxEntry } from '@/core/outlook/save-inbox-entry';
import { RuleError } from '@/core/rule-error';
import type { Services } from '@/services/services';

import { reportBackgroundError } from '../background-error';
import type { InboxBatch } from '../ledger/ledger-store';

/**
 * Files are removed only after the ledger is saved. An invalid file is discarded with them; an
 * entry that the rules refuse stays for the next attempt and blocks no other.
 */
export async function readInboxBatch({ surfaces }: Services): Promise<InboxBatch | undefined> {
	const files = await surfaces.readInbox();
	if (files.length === 0) return undefined;

	const entries = sortByCreation(files.flatMap(({ json }) => parseInboxEntry(json) ?? []));
	if (entries.length < files.length) {
		reportBackgroundError(new Error(`Invalid inbox files: ${files.length - entries.length}`));
	}
	const refusedIds = new Set<string>();

	function saveEntries(ledger: Ledger, context: ChangeContext): Ledger {
		let next = ledger;
		for (const entry of entries) {
			try {
				next = saveInboxEntry(next, entry, context);
			} catch (error) {
				if (!(error instanceof RuleError)) throw error;
				refusedIds.add(entry.id);
			}
		}
		return next;
	}

	return {
		apply: saveEntries,
		onSaved: () =>
			surfaces.removeInboxEntries(
				files.map(({ id }) => id).filter((id) => !refusedIds.has(id))
			),
	};
}
