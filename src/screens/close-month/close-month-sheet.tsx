import { useState, type ReactElement } from 'react';

import { closeScreen } from '@/components/ui/close-screen';
import { assertPeriodClosable } from '@/core/budget/close';
import { getCurrentPeriod, listPeriodsToClose } from '@/core/budget/periods';
import { getById } from '@/core/ledger/collections';
import type { Period } from '@/core/records/budget';
import type { Head } from '@/core/records/head';
import { RuleError } from '@/core/rule-error';
import { useApp } from '@/hooks/use-app';
import { useHead } from '@/hooks/use-ledger';
import { getChangeErrorMessage } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';

import { CloseMonthForm } from './close-month-form';
import { getClosedMessage } from './close-texts';
import { OpenMonthsSheet } from './open-months-sheet';

type Step =
	| { type: 'form'; period: Period }
	/** Separates two forms, so that a double tap cannot close the next period. */
	| { type: 'closed'; period: Period }
	| { type: 'refused'; error: RuleError };

function getFirstStep(head: Head, periodId: string | undefined): Step {
	try {
		const period = periodId
			? getById(head.periods, periodId)
			: (listPeriodsToClose(head)[0] ?? getCurrentPeriod(head));
		assertPeriodClosable(head, period);
		return { type: 'form', period };
	} catch (error) {
		if (error instanceof RuleError) return { type: 'refused', error };
		throw error;
	}
}

type CloseMonthSheetProps = {
	/** Defaults to the oldest period that can be closed. */
	periodId?: string;
	/** Runs once no ended period is open. */
	onFinished?: () => void;
};

export function CloseMonthSheet({
	periodId,
	onFinished = closeScreen,
}: CloseMonthSheetProps): ReactElement {
	const localizer = useI18n();
	const { t } = localizer;
	const { toasts } = useApp();
	const head = useHead();
	const [step, setStep] = useState(() => getFirstStep(head, periodId));
	const periodsToClose = listPeriodsToClose(head);

	function finishPeriod(period: Period): void {
		if (periodsToClose.some(({ id }) => id !== period.id))
			return setStep({ type: 'closed', period });
		toasts.showToast({ message: getClosedMessage(period, localizer) });
		onFinished();
	}

	if (step.type === 'form') {
		// A quick entry can change the period's totals while the form is open.
		const period = head.periods.find(({ id }) => id === step.period.id) ?? step.period;
		return <CloseMonthForm head={head} period={period} onClosed={() => finishPeriod(period)} />;
	}

	const message =
		step.type === 'refused'
			? getChangeErrorMessage(step.error, localizer)
			: `${getClosedMessage(step.period, localizer)} ${t('history.close.remaining', { count: periodsToClose.length })}`;
	return (
		<OpenMonthsSheet
			title={t('history.close.title')}
			message={message}
			head={head}
			onContinue={(period) => setStep({ type: 'form', period })}
		/>
	);
}
