import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SwitchRow } from '@/components/forms/switch-row';
import { ErrorText } from '@/components/ui/error-text';
import { Footnote } from '@/components/ui/footnote';
import { Screen } from '@/components/ui/screen';
import { NOTIFICATION_KINDS, type NotificationKind } from '@/core/notifications/notification-kind';
import { WEEKLY_SUMMARY_TIME } from '@/core/notifications/weekly-summary';
import { MORNING_TIME } from '@/core/outlook/morning';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';
import { PREFERENCE_KEY_BY_KIND } from '@/store/notifications/notification-store';

import { MorningPreview } from './morning-preview';
import { PermissionNotice } from './permission-notice';

const ICONS = { morning: Sunrise, weekly: CalendarCheck, over: CircleAlert };

export function NotificationsScreen(): ReactElement {
	const { t, formatTime } = useI18n();
	const app = useApp();
	const preferences = useStore(app.preferences);
	const { runAction, isRunning, errorMessage } = useAction(() =>
		t('notifications.permission.failed')
	);
	const isEnabled = (kind: NotificationKind): boolean =>
		preferences[PREFERENCE_KEY_BY_KIND[kind]];
	const hints = {
		morning: t('notifications.morning.hint', { time: formatTime(MORNING_TIME) }),
		weekly: t('notifications.weekly.hint', { time: formatTime(WEEKLY_SUMMARY_TIME) }),
		over: t('notifications.over.hint'),
	};

	return (
		<Screen title={t('settings.notifications')}>
			<MorningPreview />
			<PermissionNotice canOfferPrompt={!isRunning && NOTIFICATION_KINDS.some(isEnabled)} />
			{NOTIFICATION_KINDS.map((kind) => (
				<SwitchRow
					key={kind}
					icon={ICONS[kind]}
					title={t(`notifications.${kind}.name`)}
					subtitle={hints[kind]}
					value={isEnabled(kind)}
					onChange={(value) =>
						runAction(() => app.notifications.setKindEnabled(kind, value))
					}
				/>
			))}
			<ErrorText message={errorMessage} className="px-5 pt-3" />
			<Footnote>{t('notifications.footnote')}</Footnote>
		</Screen>
	);
}
