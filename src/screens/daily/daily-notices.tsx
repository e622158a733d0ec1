import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Coins from 'lucide-react-native/icons/coins';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { isBeforeSetup } from '@/core/budget/advance';
import { hasUncorrectedGap } from '@/core/budget/not-logged';
import { listPeriodsToClose } from '@/core/budget/periods';
import type { Head } from '@/core/records/head';
import { findAmountWithoutRate } from '@/core/recurring/item-amount';
import { useApp } from '@/hooks/use-app';
import { useLedgerQuery } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

import { BackupNotice } from '../backup/backup-notice';
import { CloseMonthNotice } from '../close-month/close-month-notice';

/** What the user must act on for the figure, and the records behind it, to stay right. */
export function DailyNotices({ head }: { head: Head }): ReactElement {
	const { t, formatMoney, formatDay } = useI18n();
	const deviceDay = useStore(useApp().localTime, ({ today }) => today);
	const hasGap = useLedgerQuery(hasUncorrectedGap).data;
	const [periodToClose] = listPeriodsToClose(head);
	const withoutRate = findAmountWithoutRate(head);
	return (
		<>
			{isBeforeSetup(head, deviceDay) && (
				<Notice
					icon={CalendarClock}
					message={t('daily.beforeSetup.message', {
						date: formatDay(deviceDay, 'medium'),
						setupDate: formatDay(head.settings.installDate, 'medium'),
					})}
					action={{
						label: t('daily.beforeSetup.action'),
						onPress: () => router.navigate('/settings'),
					}}
				/>
			)}
			{periodToClose && (
				<CloseMonthNotice period={periodToClose} currency={head.settings.mainCurrency} />
			)}
			{hasGap && (
				<Notice
					icon={Scale}
					message={t('daily.gap.message')}
					action={{
						label: t('daily.gap.action'),
						onPress: () => router.navigate('/correct-balance'),
					}}
				/>
			)}
			{withoutRate && (
				<Notice
					icon={Coins}
					message={t('daily.missingRate.message', {
						name: withoutRate.name || t('common.kinds.expense'),
						amount: formatMoney(withoutRate.amount, withoutRate.currency),
					})}
					action={{
						label: t('daily.missingRate.action'),
						onPress: () => router.navigate('/missing-rate'),
					}}
				/>
			)}
			<BackupNotice />
		</>
	);
}
