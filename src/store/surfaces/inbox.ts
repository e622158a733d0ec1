import type { Services } from '@/services/services';

import type { InboxBatch } from '../ledger/ledger-store';

export async function readInboxBatch(_services: Services): Promise<InboxBatch | undefined> {
	return undefined;
}
