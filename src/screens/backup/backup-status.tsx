import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';

import { DamageActions } from '../recovery/damage-actions';
import { useDamageMessage } from '../recovery/use-damage-message';
import { getProblemMessage } from './backup-messages';
import { ProblemAction } from './problem-action';
import { StatusPanel } from './status-panel';
import { useBackupStatus, usePauseReason } from './use-backup-status';
import { useProviderName } from './use-provider-name';

const STATUS_ICONS = {
	off: CloudOff,
	notConnected: CloudOff,
	paused: CloudAlert,
	waiting: CloudUpload,
	current: CloudCheck,
};

export function BackupStatus(): ReactElement {
	const localizer = useI18n();
	const { t } = localizer;
	const { backup, services } = useApp();
	const { isScheduled, isUploading } = useStore(backup.activity);
	const status = useBackupStatus();
	const pauseReason = usePauseReason();
	const damageMessage = useDamageMessage();
	const activeDetail = t('backup.activeDetail', { provider: useProviderName() });
	const heading = { icon: STATUS_ICONS[status], title: t(`backup.status.${status}`) };

	if (damageMessage) {
		return (
			<StatusPanel
				{...heading}
				detail={`${damageMessage} ${t('backup.problems.recordsDamaged')}`}
			>
				<DamageActions />
			</StatusPanel>
		);
	}
	if (status === 'off') return <StatusPanel {...heading} detail={t('backup.offDetail')} />;
	if (isUploading || (isScheduled && !pauseReason)) {
		return (
			<StatusPanel
				isHealthy
				icon={CloudUpload}
				title={t('backup.status.uploading')}
				detail={activeDetail}
			/>
		);
	}
	if (pauseReason) {
		return (
			<StatusPanel
				{...heading}
				detail={getProblemMessage(pauseReason, services.cloud.provider, localizer)}
			>
				<ProblemAction reason={pauseReason} onRetry={() => void backup.backUpNow()} />
			</StatusPanel>
		);
	}
	return <StatusPanel isHealthy {...heading} detail={activeDetail} />;
}
