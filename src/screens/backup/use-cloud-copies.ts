import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { groupCopiesByKey, type CopyGroup } from '@/core/backup/backup-copy';
import { useApp } from '@/hooks/use-app';
import { CloudError, type CloudErrorCode } from '@/services/cloud/cloud-storage';

type CopyListing =
	| { status: 'loading' }
	| { status: 'failed'; code: CloudErrorCode }
	| { status: 'loaded'; groups: CopyGroup[] };

/** Lists the copies when the screen gains focus, after a sign-in or sign-out, and after an upload. */
export function useCloudCopies(): { listing: CopyListing; reloadCopies: () => void } {
	const { backup } = useApp();
	const [listing, setListing] = useState<CopyListing>({ status: 'loading' });
	const latestRequestId = useRef(0);

	const loadCopies = useCallback(async () => {
		const requestId = ++latestRequestId.current;
		const result = await backup.listCopies().then(
			(copies): CopyListing => ({ status: 'loaded', groups: groupCopiesByKey(copies) }),
			(error): CopyListing => ({
				status: 'failed',
				code: error instanceof CloudError ? error.code : 'serviceUnavailable',
			})
		);
		if (requestId === latestRequestId.current) setListing(result);
	}, [backup]);

	const reloadCopies = useCallback(() => {
		setListing({ status: 'loading' });
		void loadCopies();
	}, [loadCopies]);

	useFocusEffect(
		useCallback(() => {
			void loadCopies();
			return backup.subscribe((state, previous) => {
				if (
					state.lastCopy !== previous.lastCopy ||
					state.isConnected !== previous.isConnected
				)
					void loadCopies();
			});
		}, [backup, loadCopies])
	);

	return { listing, reloadCopies };
}
