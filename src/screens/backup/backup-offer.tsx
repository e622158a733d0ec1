import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Band } from '@/components/ui/band';
import { ErrorText } from '@/components/ui/error-text';
import { IconDisc } from '@/components/ui/icon';
import { LinkRow, Row } from '@/components/ui/row';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';

import { useBackupAction } from './use-backup-action';
import { useProviderName } from './use-provider-name';

/** Onboarding's offer to sign in. iCloud needs no sign-in, so iOS shows nothing. */
export function BackupOffer(): ReactElement | null {
	const { t } = useI18n();
	const { backup, services } = useApp();
	const provider = useProviderName();
	const isConnected = useStore(backup, (state) => state.isConnected);
	const { runAction, errorMessage } = useBackupAction();
	if (!services.cloud.account) return null;

	return (
		<>
			<Band label={t('backup.title')} />
			{isConnected ? (
				<Row
					leading={<IconDisc icon={CloudCheck} />}
					title={t('backup.connected', { provider })}
					subtitle={t('backup.offer')}
				/>
			) : (
				<LinkRow
					leading={<IconDisc icon={CloudUpload} />}
					title={t('backup.connect', { provider })}
					subtitle={t('backup.offer')}
					testID="backup-connect"
					onPress={() => runAction(backup.connectAccount)}
				/>
			)}
			<ErrorText message={errorMessage} className="px-5 py-3" />
		</>
	);
}
