import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import type { Currency } from '@/core/money';
import type { Period } from '@/core/records/budget';
import { useI18n } from '@/i18n/use-i18n';

import { getCloseLabel } from './close-texts';

export function CloseMonthNotice({
	period,
	currency,
}: {
	period: Period;
	currency: Currency;
}): ReactElement {
	const localizer = useI18n();
	const { t, formatMoney } = localizer;
	const { leftover = 0, notLoggedDayCount = 0 } = period.totals ?? {};
	// The leftover of a period with days that were not logged is unknown.
	const message =
		notLoggedDayCount > 0
			? t('history.close.notLogged', { count: notLoggedDayCount })
			: t(leftover < 0 ? 'daily.closeMonth.deficit' : 'daily.closeMonth.surplus', {
					amount: formatMoney(Math.abs(leftover), currency),
				});
	return (
		<Notice
			icon={CalendarCheck}
			message={message}
			action={{
				label: getCloseLabel(period, localizer),
				onPress: () =>
					router.navigate({ pathname: '/close-month', params: { id: period.id } }),
			}}
		/>
	);
}
