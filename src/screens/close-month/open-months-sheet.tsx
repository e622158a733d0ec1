import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';

import { Band } from '@/components/ui/band';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { listPeriodsToClose } from '@/core/budget/periods';
import type { Period } from '@/core/records/budget';
import type { Head } from '@/core/records/head';
import { capitalizeFirst } from '@/i18n/date-format';
import { useI18n } from '@/i18n/use-i18n';

import { getCloseLabel, getLeftoverMessage } from './close-texts';

type OpenMonthsSheetProps = {
	title: string;
	message: string;
	head: Head;
	/** Receives the oldest period, which is the only one that can be closed. */
	onContinue: (period: Period) => void;
};

/** A message above the ended periods that are still open. */
export function OpenMonthsSheet({
	title,
	message,
	head,
	onContinue,
}: OpenMonthsSheetProps): ReactElement {
	const localizer = useI18n();
	const periods = listPeriodsToClose(head);
	const [oldestPeriod] = periods;
	const action = oldestPeriod && {
		label: getCloseLabel(oldestPeriod, localizer),
		onPress: () => onContinue(oldestPeriod),
	};
	return (
		<Sheet title={title}>
			<EmptyState icon={CalendarCheck} message={message} action={action} />
			{oldestPeriod && <Band label={localizer.t('history.states.ended')} />}
			{periods.map((period) => (
				<Row
					key={period.id}
					title={capitalizeFirst(localizer.formatMonth(period.id, 'long'))}
					subtitle={getLeftoverMessage(period, head.settings.mainCurrency, localizer)}
				/>
			))}
		</Sheet>
	);
}
