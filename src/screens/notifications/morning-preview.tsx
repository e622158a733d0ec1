import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { projectMornings } from '@/core/notifications/mornings';
import { useHead, useLedgerQuery } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';
import { getMorningText } from '@/store/notifications/notification-text';

const APP_ICON = require('../../../assets/images/icon.png');
const APP_ICON_STYLE = { width: 40, height: 40, borderRadius: 9 };

/** Tomorrow's morning notification with its real figure. Renders nothing while no fund exists. */
export function MorningPreview(): ReactElement | null {
	const localizer = useI18n();
	const { currentDay, settings } = useHead();
	const tomorrow = useLedgerQuery(projectMornings).data?.find(({ day }) => day > currentDay);
	if (!tomorrow) return null;

	const { title, body } = getMorningText(tomorrow, settings.mainCurrency, localizer);
	return (
		<View accessible testID="morning-preview" className="gap-3 bg-chip px-5 pb-4 pt-6">
			<View className="flex-row items-center gap-3 rounded-sheet bg-ground p-3.5">
				<Image aria-hidden source={APP_ICON} style={APP_ICON_STYLE} />
				<View className="flex-1">
					<Text variant="strong">{title}</Text>
					<Text>{body}</Text>
				</View>
			</View>
			<Text variant="note" tone="muted" className="text-center">
				{localizer.t('notifications.previewCaption')}
			</Text>
		</View>
	);
}
