import { useStore } from 'zustand';

import { getLocalTime } from '@/core/calendar';
import { useApp } from '@/hooks/use-app';
import { getRelativeDayLabel } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';

/** The function formats Unix milliseconds or an ISO timestamp, as in "Yesterday, 14:32". */
export function useDateTimeFormatter(): (instant: number | string) => string {
	const localizer = useI18n();
	const today = useStore(useApp().localTime, (state) => state.today);
	return (instant) => {
		const { today: day, time } = getLocalTime(new Date(instant));
		return `${getRelativeDayLabel(day, today, localizer)}, ${localizer.formatTime(time)}`;
	};
}
