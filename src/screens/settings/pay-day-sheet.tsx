import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { DayOfMonthGrid } from '@/components/forms/day-of-month-row';
import { FormFooter } from '@/components/forms/form-footer';
import { closeScreen } from '@/components/ui/close-screen';
import { Footnote } from '@/components/ui/footnote';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { changePayDay } from '@/core/budget/pay-day';
import { getCurrentPeriod, getPeriodStartDay } from '@/core/budget/periods';
import { addDays, countDaysBetween } from '@/core/calendar';
import type { LedgerChange } from '@/core/ledger/ledger';
import type { Head } from '@/core/records/head';
import { useApp } from '@/hooks/use-app';
import { useAppForm } from '@/hooks/use-app-form';
import { useChangePreview } from '@/hooks/use-change-preview';
import { useFundEffectText } from '@/hooks/use-fund-effect-text';
import { useHead } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

function PayDayEffect({ head, payDay }: { head: Head; payDay: number }): ReactElement {
	const localizer = useI18n();
	const { t, formatDay, formatDayRange } = localizer;
	const preview = useChangePreview(
		useCallback<LedgerChange>((ledger) => changePayDay(ledger, payDay), [payDay])
	);
	const period = getCurrentPeriod(preview?.ledger.head ?? head);
	const addedDayCount = countDaysBetween(getCurrentPeriod(head).lastDay, period.lastDay);
	const lengthText = t(addedDayCount > 0 ? 'settings.payDay.longer' : 'settings.payDay.shorter', {
		count: Math.abs(addedDayCount),
	});
	const fundText = useFundEffectText(preview);
	return (
		<View aria-live="polite" testID="pay-day-effect">
			<Row
				title={t('history.states.running')}
				subtitle={addedDayCount === 0 ? undefined : lengthText}
				value={formatDayRange(period)}
			/>
			<Row
				title={t('settings.payDay.nextStart')}
				subtitle={
					getPeriodStartDay(payDay) < payDay ? t('settings.payDay.lateDay') : undefined
				}
				value={formatDay(addDays(period.lastDay, 1), 'short')}
			/>
			{addedDayCount !== 0 && fundText && <Row variant="total" title={fundText} />}
		</View>
	);
}

export function PayDaySheet(): ReactElement {
	const { t } = useI18n();
	const { applyChange } = useApp().ledger;
	const head = useHead();
	const form = useAppForm({
		defaultValues: { payDay: head.settings.payDay },
		parseValues: (values) => values,
		async onSubmit({ payDay }) {
			await applyChange((ledger) => changePayDay(ledger, payDay));
			closeScreen();
		},
	});
	return (
		<Sheet
			title={t('common.payDay')}
			footer={
				<FormFooter
					label={t('common.save')}
					error={form.submitError}
					onPress={form.submit}
				/>
			}
		>
			<DayOfMonthGrid {...form.getFieldProps('payDay')} label={t('common.payDay')} />
			<PayDayEffect head={head} payDay={form.values.payDay} />
			<Footnote>{t('settings.payDay.footnote')}</Footnote>
		</Sheet>
	);
}
