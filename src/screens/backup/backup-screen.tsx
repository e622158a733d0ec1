import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SwitchRow } from '@/components/forms/switch-row';
import { Band } from '@/components/ui/band';
import { Footnote } from '@/components/ui/footnote';
import { LinkRow, Row } from '@/components/ui/row';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';
import { hasDamagedRecords } from '@/store/backup/automatic-backup';

import { RestoreFileRow } from '../restore/restore-file-row';
import { RestoreFlowScreen } from '../restore/restore-flow-screen';
import { useRestoreFlow } from '../restore/use-restore-flow';
import { BackupStatus } from './backup-status';
import { CloudAccountSection } from './cloud-account-section';
import { ConflictNotice } from './conflict-notice';
import { SafetyCopyRow } from './safety-copy-row';
import { useDateTimeFormatter } from './use-date-time-formatter';

export function BackupScreen(): ReactElement {
	const { t } = useI18n();
	const { backup, ledger, preferences } = useApp();
	const formatDateTime = useDateTimeFormatter();
	const { isConnected, lastCopy } = useStore(backup);
	const isEnabled = useStore(preferences, (state) => state.backupEnabled);
	const isDamaged = useStore(ledger, hasDamagedRecords);
	const flow = useRestoreFlow();

	return (
		<RestoreFlowScreen title={t('backup.title')} flow={flow}>
			<BackupStatus />
			<ConflictNotice onCompare={flow.selectCopy} />

			<Band label={t('backup.restore.thisPhone')} />
			<SwitchRow
				icon={CloudUpload}
				title={t('backup.automatic')}
				testID="backup-enabled"
				value={isEnabled}
				onChange={(backupEnabled) => preferences.setState({ backupEnabled })}
			/>
			<Row
				icon={Clock}
				title={t('backup.lastBackup')}
				testID="backup-last"
				value={lastCopy ? formatDateTime(lastCopy.createdAt) : t('backup.noneYet')}
			/>
			{isEnabled && isConnected && !isDamaged && (
				<Row
					icon={Smartphone}
					title={t('backup.usePhoneData')}
					subtitle={t('backup.usePhoneDataDetail')}
					testID="backup-use-phone"
					onPress={flow.keepPhoneData}
				/>
			)}
			<Footnote>{t('backup.retention')}</Footnote>

			<Band label={t('backup.restore.band')} />
			<LinkRow
				icon={CloudDownload}
				title={t('backup.restore.olderCopy')}
				testID="restore-older"
				onPress={() => router.navigate('/backup-copies')}
			/>
			<RestoreFileRow onPress={flow.selectFile} />
			<SafetyCopyRow />

			<CloudAccountSection />
		</RestoreFlowScreen>
	);
}
