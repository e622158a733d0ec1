import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ErrorText } from '@/components/ui/error-text';
import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';

type PermissionNoticeProps = {
	/** Applies while the permission is requestable: after a restore, or one refusal on Android. */
	canOfferPrompt: boolean;
};

export function PermissionNotice({ canOfferPrompt }: PermissionNoticeProps): ReactElement | null {
	const { t } = useI18n();
	const { notifications, services } = useApp();
	const permission = useStore(notifications, (state) => state.permission);
	const { runAction, errorMessage } = useAction(() => t('notifications.permission.failed'));
	const isVisible = permission === 'denied' || (permission === 'requestable' && canOfferPrompt);
	const message = t('notifications.permission.missing');
	useAnnouncement(isVisible ? message : undefined);
	if (!isVisible) return null;

	const settingsAction = {
		label: t('notifications.permission.openSettings'),
		onPress: () => runAction(services.notifications.openSystemSettings),
	};
	const promptAction = {
		label: t('notifications.permission.allow'),
		onPress: () => runAction(notifications.requestPermission),
	};
	return (
		<>
			<Notice
				icon={BellOff}
				message={message}
				action={permission === 'denied' ? settingsAction : promptAction}
			/>
			<ErrorText message={errorMessage} className="px-5 py-3" />
		</>
	);
}
