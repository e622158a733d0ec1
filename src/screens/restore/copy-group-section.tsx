import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Band } from '@/components/ui/band';
import { IconDisc } from '@/components/ui/icon';
import { LinkRow, Row } from '@/components/ui/row';
import type { BackupCopy, CopyGroup } from '@/core/backup/backup-copy';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';

import { formatByteCount } from '../backup/backup-messages';
import { DeleteCopiesRow } from '../backup/delete-copies-row';
import { useDateTimeFormatter } from '../backup/use-date-time-formatter';
import { useProviderName } from '../backup/use-provider-name';

function CopyRow({
	copy,
	isLatest,
	onPress,
}: {
	copy: BackupCopy;
	isLatest: boolean;
	onPress: () => void;
}): ReactElement {
	const localizer = useI18n();
	const formatDateTime = useDateTimeFormatter();
	return (
		<LinkRow
			leading={<IconDisc icon={CloudDownload} tone={isLatest ? 'accent' : 'muted'} />}
			title={formatDateTime(copy.createdAtMs)}
			subtitle={localizer.t('backup.restore.copyDetail', {
				count: copy.entryCount,
				entries: localizer.formatInteger(copy.entryCount),
				size: formatByteCount(copy.byteCount, localizer),
			})}
			testID="backup-copy"
			onPress={onPress}
		/>
	);
}

type CopyGroupSectionProps = {
	group: CopyGroup;
	isFirst: boolean;
	onSelect: (copy: BackupCopy) => void;
	onDeleted: () => void;
};

/** The copies of one install. Those of other installs start collapsed to their latest copy. */
export function CopyGroupSection({
	group,
	isFirst,
	onSelect,
	onDeleted,
}: CopyGroupSectionProps): ReactElement {
	const { t } = useI18n();
	const { backup, ledger } = useApp();
	const provider = useProviderName();
	const isThisPhone = useStore(backup, (state) => state.backupKey === group.backupKey);
	const hasRecords = useStore(ledger, (state) => state.status === 'ready');
	const [isExpanded, setIsExpanded] = useState(isThisPhone);
	const copies = [group.latestCopy, ...group.olderCopies];

	function getLabel(): string {
		if (isThisPhone) return t('backup.restore.thisPhone');
		return t(isFirst && !hasRecords ? 'backup.restore.latest' : 'backup.restore.otherInstall');
	}

	return (
		<>
			<Band label={getLabel()} />
			{(isExpanded ? copies : [group.latestCopy]).map((copy) => (
				<CopyRow
					key={copy.fileId}
					copy={copy}
					isLatest={copy === group.latestCopy}
					onPress={() => onSelect(copy)}
				/>
			))}
			{!isExpanded && group.olderCopies.length > 0 && (
				<Row
					icon={ChevronDown}
					tone="accent"
					title={t('backup.restore.showOlder', { count: group.olderCopies.length })}
					onPress={() => setIsExpanded(true)}
				/>
			)}
			{/* Without records on the phone, these copies may be all that the user has. */}
			{hasRecords && !isThisPhone && (
				<DeleteCopiesRow
					title={t('backup.restore.deleteGroup', { count: copies.length })}
					question={t('backup.restore.deleteGroupQuestion', {
						count: copies.length,
						provider,
					})}
					onDelete={() => backup.deleteCopiesOfKey(group.backupKey).then(onDeleted)}
				/>
			)}
		</>
	);
}
