import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { LinkRow } from '@/components/ui/row';
import { countDaysBetween } from '@/core/calendar';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';

import { useDamageMessage } from '../recovery/use-damage-message';

/** A shorter pause, such as a day offline, usually ends by itself. */
const MIN_PAUSED_DAY_COUNT = 2;

function openBackup(): void {
	router.navigate('/backup');
}

/** Daily's mention of damaged records, or of a backup that is not being made. */
export function BackupNotice(): ReactElement | null {
	const { t, formatNearbyDay } = useI18n();
	const { backup, localTime, preferences } = useApp();
	const isEnabled = useStore(preferences, (state) => state.backupEnabled);
	const isConnected = useStore(backup, (state) => state.isConnected);
	const pausedSinceDay = useStore(backup, (state) => state.pause?.sinceDay);
	const today = useStore(localTime, (state) => state.today);
	const damageMessage = useDamageMessage();

	if (damageMessage) {
		return (
			<Notice
				icon={TriangleAlert}
				testID="backup-notice"
				message={damageMessage}
				action={{ label: t('backup.damage.title'), onPress: openBackup }}
			/>
		);
	}
	if (!isEnabled) return null;
	if (isConnected === false) {
		return (
			<LinkRow
				icon={CloudOff}
				testID="backup-notice"
				title={t('backup.status.notConnected')}
				onPress={openBackup}
			/>
		);
	}
	if (!pausedSinceDay || countDaysBetween(pausedSinceDay, today) < MIN_PAUSED_DAY_COUNT)
		return null;
	return (
		<Notice
			icon={CloudAlert}
			testID="backup-notice"
			message={t('backup.pausedSince', { date: formatNearbyDay(pausedSinceDay, today) })}
			action={{ label: t('backup.status.paused'), onPress: openBackup }}
		/>
	);
}
