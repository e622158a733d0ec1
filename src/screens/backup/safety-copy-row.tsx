import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useState, type ReactElement } from 'react';

import { Confirmation } from '@/components/ui/confirmation';
import { ErrorText } from '@/components/ui/error-text';
import { Row } from '@/components/ui/row';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';
import { subscribeToChanges } from '@/store/ledger/subscribe-to-changes';

import { useBackupAction } from './use-backup-action';
import { useDateTimeFormatter } from './use-date-time-formatter';

/** Undoes the last restore or change of main currency, also after its toast has gone. */
export function SafetyCopyRow(): ReactElement | null {
	const { t } = useI18n();
	const { backup, ledger, toasts } = useApp();
	const formatDateTime = useDateTimeFormatter();
	const { runAction, errorMessage } = useBackupAction(t('backup.restore.failed'));
	const [safetyCopy, setSafetyCopy] = useState<{ createdAt: string }>();
	const [isConfirming, setIsConfirming] = useState(false);

	useEffect(() => {
		const loadSafetyCopy = (): void => void ledger.database.getSafetyCopy().then(setSafetyCopy);
		loadSafetyCopy();
		return subscribeToChanges(ledger, loadSafetyCopy);
	}, [ledger]);

	async function restoreSafetyCopy(): Promise<void> {
		await backup.restoreSafetyCopy();
		setIsConfirming(false);
		toasts.showToast({
			message: t('backup.restore.safetyCopyRestored'),
			onUndo: backup.restoreSafetyCopy,
		});
	}

	if (!safetyCopy) return null;
	const time = formatDateTime(safetyCopy.createdAt);
	return (
		<>
			<Row
				icon={Undo2}
				title={t('backup.restore.safetyCopy')}
				subtitle={t('backup.restore.safetyCopyDetail', { time })}
				testID="restore-safety-copy"
				onPress={() => setIsConfirming(true)}
			/>
			{isConfirming && (
				<Confirmation
					message={t('backup.restore.safetyCopyQuestion', { time })}
					confirm={{
						label: t('backup.restore.safetyCopyConfirm'),
						onPress: () => runAction(restoreSafetyCopy),
					}}
					cancel={{ label: t('common.cancel'), onPress: () => setIsConfirming(false) }}
				/>
			)}
			<ErrorText message={errorMessage} className="px-5 py-3" />
		</>
	);
}
