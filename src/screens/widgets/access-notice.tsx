import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { useAllowances } from '@/hooks/use-allowances';
import { openPremium } from '@/hooks/use-premium-gate';
import { useI18n } from '@/i18n/use-i18n';

const TEST_ID = 'widget-access';

export function AccessNotice(): ReactElement {
	const { t } = useI18n();
	const access = useAllowances().widgets;
	const onPress = (): void => openPremium('widgets');

	if (access.type === 'trial') {
		return (
			<Notice
				testID={TEST_ID}
				icon={Hourglass}
				message={t('surfaces.access.trial', { count: access.daysLeft })}
				action={{ label: t('surfaces.access.trialAction'), onPress }}
			/>
		);
	}
	if (access.type === 'locked') {
		return (
			<Notice
				testID={TEST_ID}
				icon={Lock}
				message={t('surfaces.access.locked')}
				action={{ label: t('surfaces.access.lockedAction'), onPress }}
			/>
		);
	}
	return (
		<Row
			testID={TEST_ID}
			leading={<Icon icon={Check} tone="accent" />}
			title={t(`surfaces.access.${access.type}`)}
		/>
	);
}
