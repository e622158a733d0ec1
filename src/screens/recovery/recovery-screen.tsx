import { router } from 'expo-router';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Screen } from '@/components/ui/screen';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';

import { StatusPanel } from '../backup/status-panel';
import { ConfirmedButton } from './confirmed-button';

/** Shown in place of the app when the records exist but cannot be opened. */
export function RecoveryScreen(): ReactElement | null {
	const { t } = useI18n();
	const { ledger } = useApp();
	const status = useStore(ledger, (state) => state.status);
	const { runAction, isRunning, errorMessage } = useAction();
	if (status !== 'damaged' && status !== 'unreadable' && status !== 'newerVersion') return null;

	const isDamaged = status === 'damaged';
	const retryButton = (
		<Button
			variant={isDamaged ? 'secondary' : 'primary'}
			label={t('common.retry')}
			testID="recovery-retry"
			disabled={isRunning}
			onPress={() => runAction(ledger.openLedger)}
		/>
	);
	const restoreButton = (
		<Button
			variant={isDamaged ? 'primary' : 'secondary'}
			label={t('backup.restore.title')}
			testID="recovery-restore"
			onPress={() => router.navigate('/restore')}
		/>
	);
	const eraseButton = (
		<ConfirmedButton
			label={t('backup.recovery.erase')}
			testID="recovery-erase"
			question={t('backup.recovery.eraseQuestion')}
			confirm={{
				label: t('backup.recovery.eraseConfirm'),
				onPress: () => runAction(ledger.eraseLedger),
			}}
		/>
	);

	return (
		<Screen variant="root">
			<View className="grow justify-center py-10">
				<StatusPanel
					icon={status === 'newerVersion' ? CircleArrowUp : TriangleAlert}
					title={t(`backup.recovery.${status}.title`)}
					detail={t(`backup.recovery.${status}.detail`)}
					headingLevel={1}
				>
					{/* Unreadable and newer records may be intact, so erasing them is not offered. */}
					{isDamaged && restoreButton}
					{retryButton}
					{status === 'unreadable' && restoreButton}
					{isDamaged && eraseButton}
					<ErrorText message={errorMessage} className="text-center" />
				</StatusPanel>
			</View>
		</Screen>
	);
}
