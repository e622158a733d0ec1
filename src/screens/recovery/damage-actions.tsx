import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';

import { useBackupAction } from '../backup/use-backup-action';
import { ConfirmedButton } from './confirmed-button';

/** The choices for records that opened with a damaged month or with rolled-back changes. */
export function DamageActions(): ReactElement {
	const { t } = useI18n();
	const { backup, ledger, toasts } = useApp();
	const { runAction, isRunning, errorMessage } = useBackupAction();
	const hasDamagedMonths = useStore(ledger, (state) =>
		Boolean(state.ledger?.damagedMonths?.length)
	);
	const hasBackupKey = useStore(backup, (state) => state.backupKey !== undefined);
	const canRepair = hasDamagedMonths && hasBackupKey;

	async function repairFromBackup(): Promise<void> {
		await backup.repairFromBackup();
		toasts.showToast({ message: t('backup.damage.repaired') });
	}

	return (
		<>
			{canRepair && (
				<Button
					label={t('backup.damage.repair')}
					testID="damage-repair"
					disabled={isRunning}
					onPress={() => runAction(repairFromBackup)}
				/>
			)}
			<Button
				variant={canRepair ? 'secondary' : 'primary'}
				label={t(canRepair ? 'backup.damage.restoreAll' : 'backup.restore.title')}
				onPress={() => router.navigate('/backup-copies')}
			/>
			<ConfirmedButton
				label={t('backup.damage.accept')}
				testID="damage-accept"
				question={t('backup.damage.acceptQuestion')}
				confirm={{
					label: t('common.continue'),
					onPress: () => runAction(backup.acceptDataLoss),
				}}
			/>
			<ErrorText message={errorMessage} className="text-center" />
		</>
	);
}
