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
import { useProviderName } from './use-provider-name';

export function BackupStatus(): ReactElement {
	const localizer = useI18n();
	const { t } = localizer;
	const { backup, preferences, services } = useApp();
	const { isConnected, lastCopy, pause } = useStore(backup);
	const { isScheduled, isUploading } = useStore(backup.activity);
	const isEnabled = useStore(preferences, (state) => state.backupEnabled);
	const damageMessage = useDamageMessage();
	const activeDetail = t('backup.activeDetail', { provider: useProviderName() });

	if (damageMessage) {
		return (
			<StatusPanel
				icon={CloudAlert}
				title={t('backup.status.paused')}
				detail={`${damageMessage} ${t('backup.problems.recordsDamaged')}`}
			>
				<DamageActions />
			</StatusPanel>
		);
	}
	if (!isEnabled) {
		return (
			<StatusPanel
				icon={CloudOff}
				title={t('backup.status.off')}
				detail={t('backup.offDetail')}
			/>
		);
	}

	const reason = isConnected === false ? 'notConnected' : pause?.reason;
	if (isUploading || (isScheduled && !reason)) {
		return (
			<StatusPanel
				isHealthy
				icon={CloudUpload}
				title={t('backup.status.uploading')}
				detail={activeDetail}
			/>
		);
	}

	if (reason) {
		const hasNeverConnected = reason === 'notConnected' && !lastCopy;
		return (
			<StatusPanel
				icon={hasNeverConnected ? CloudOff : CloudAlert}
				title={t(hasNeverConnected ? 'backup.status.notConnected' : 'backup.status.paused')}
				detail={getProblemMessage(reason, services.cloud.provider, localizer)}
			>
				<ProblemAction reason={reason} onRetry={() => void backup.backUpNow()} />
			</StatusPanel>
		);
	}
	return (
		<StatusPanel
			isHealthy
			icon={lastCopy ? CloudCheck : CloudUpload}
			title={t(lastCopy ? 'backup.status.current' : 'backup.status.waiting')}
			detail={activeDetail}
		/>
	);
}
