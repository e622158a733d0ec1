import { useState, type ReactElement } from 'react';

import { listPeriodsToClose } from '@/core/budget/periods';
import { useHead } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

import { CloseMonthSheet } from '../close-month/close-month-sheet';
import { OpenMonthsSheet } from '../close-month/open-months-sheet';
import { CorrectBalanceForm } from './correct-balance-form';

/** A stated balance would count an unclosed leftover twice, so ended periods are closed first. */
export function CorrectBalanceSheet(): ReactElement {
	const { t } = useI18n();
	const head = useHead();
	const [isClosing, setIsClosing] = useState(false);
	const periodsToClose = listPeriodsToClose(head);

	if (isClosing) return <CloseMonthSheet onFinished={() => setIsClosing(false)} />;
	if (periodsToClose.length === 0) return <CorrectBalanceForm head={head} />;
	return (
		<OpenMonthsSheet
			title={t('daily.gap.action')}
			message={t('history.balance.closeFirst', { count: periodsToClose.length })}
			head={head}
			onContinue={() => setIsClosing(true)}
		/>
	);
}
