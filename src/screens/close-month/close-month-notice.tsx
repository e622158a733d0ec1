import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import type { Currency } from '@/core/money';
import type { Period } from '@/core/records/budget';
import { useI18n } from '@/i18n/use-i18n';

import { getCloseLabel, getLeftoverMessage } from './close-texts';

export function CloseMonthNotice({
	period,
	currency,
}: {
	period: Period;
	currency: Currency;
}): ReactElement {
	const localizer = useI18n();
	return (
		<Notice
			icon={CalendarCheck}
			message={getLeftoverMessage(period, currency, localizer)}
			action={{
				label: getCloseLabel(period, localizer),
				onPress: () =>
					router.navigate({ pathname: '/close-month', params: { id: period.id } }),
			}}
		/>
	);
}
