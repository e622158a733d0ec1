import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { openPremium } from '@/hooks/use-premium-gate';
import { useI18n } from '@/i18n/use-i18n';

export function LockedMonthsNotice({ monthCount }: { monthCount: number }): ReactElement {
	const { t } = useI18n();
	return (
		<Notice
			icon={Lock}
			message={t('history.locked', { count: monthCount })}
			action={{ label: t('history.unlock'), onPress: () => openPremium('history') }}
		/>
	);
}
