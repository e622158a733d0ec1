import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { listPeriodsToClose } from '@/core/budget/periods';
import { useHead } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

import { CloseMonthSheet } from '../close-month/close-month-sheet';
import { getCloseLabel } from '../close-month/close-texts';
import { CorrectBalanceForm } from './correct-balance-form';

/** A stated balance would count an unclosed leftover twice, so ended periods are closed first. */
export function CorrectBalanceSheet(): ReactElement {
	const localizer = useI18n();
	const head = useHead();
	const [isClosing, setIsClosing] = useState(false);
	const periodsToClose = listPeriodsToClose(head);
	const [firstPeriod] = periodsToClose;

	if (isClosing) return <CloseMonthSheet onFinished={() => setIsClosing(false)} />;
	if (!firstPeriod) return <CorrectBalanceForm head={head} />;
	return (
		<Sheet title={localizer.t('daily.gap.action')}>
			<EmptyState
				icon={CalendarCheck}
				message={localizer.t('history.balance.closeFirst', {
					count: periodsToClose.length,
				})}
				action={{
					label: getCloseLabel(firstPeriod, localizer),
					onPress: () => setIsClosing(true),
				}}
			/>
		</Sheet>
	);
}
