import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import type { BackupCopy } from '@/core/backup/backup-copy';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';

import { useCloudCopies } from './use-cloud-copies';
import { useDateTimeFormatter } from './use-date-time-formatter';

/** Points out a copy that another install wrote since the user last resolved a conflict. */
export function ConflictNotice({
	onCompare,
}: {
	onCompare: (copy: BackupCopy) => void;
}): ReactElement | null {
	const { t } = useI18n();
	const formatDateTime = useDateTimeFormatter();
	const { backupKey, conflictResolvedAtMs = 0 } = useStore(useApp().backup);
	const { listing } = useCloudCopies();
	if (listing.status !== 'loaded') return null;

	const copy = listing.groups.find((group) => group.backupKey !== backupKey)?.latestCopy;
	if (!copy || copy.createdAtMs <= conflictResolvedAtMs) return null;

	return (
		<Notice
			icon={Smartphone}
			testID="backup-conflict"
			message={t('backup.conflict.foundDetail', { time: formatDateTime(copy.createdAtMs) })}
			action={{ label: t('backup.conflict.found'), onPress: () => onCompare(copy) }}
		/>
	);
}
