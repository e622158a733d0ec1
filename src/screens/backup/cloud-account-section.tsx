import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Band } from '@/components/ui/band';
import { ErrorText } from '@/components/ui/error-text';
import { Row } from '@/components/ui/row';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';

import { DeleteCopiesRow } from './delete-copies-row';
import { useBackupAction } from './use-backup-action';
import { useProviderName } from './use-provider-name';

export function CloudAccountSection(): ReactElement | null {
	const { t } = useI18n();
	const { backup, services } = useApp();
	const provider = useProviderName();
	const { runAction, errorMessage } = useBackupAction();
	const isConnected = useStore(backup, (state) => state.isConnected);
	if (!isConnected) return null;

	return (
		<>
			<Band label={provider} />
			{services.cloud.account && (
				<Row
					icon={Unplug}
					title={t('backup.disconnect', { provider })}
					testID="backup-disconnect"
					onPress={() => runAction(backup.disconnectAccount)}
				/>
			)}
			<ErrorText message={errorMessage} className="px-5 py-3" />
			<DeleteCopiesRow
				title={t('backup.deleteAll')}
				question={t('backup.deleteAllQuestion', { provider })}
				onDelete={backup.deleteAllCopies}
			/>
		</>
	);
}
