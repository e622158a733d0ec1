import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormFooter } from '@/components/forms/form-footer';
import { RateField } from '@/components/forms/rate-field';
import { Figure } from '@/components/ui/figure';
import { Footnote } from '@/components/ui/footnote';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { capitalizeFirst } from '@/i18n/date-format';
import { useI18n } from '@/i18n/use-i18n';

import { BalanceField } from '../correct-balance/balance-field';
import { DayCounts } from '../history/day-counts';
import { getCloseLabel } from './close-texts';
import { DestinationChoice } from './destination-choice';
import { useCloseForm, type CloseFormOptions } from './use-close-form';

export function CloseMonthForm(options: CloseFormOptions): ReactElement {
	const localizer = useI18n();
	const { t, formatMoney, formatMonth, formatDay } = localizer;
	const { form, draft, marketRate } = useCloseForm(options);
	const { head, period } = options;
	const { leftover: recordedLeftover = 0, notLoggedDayCount = 0 } = period.totals ?? {};
	const currency = head.settings.mainCurrency;
	const recordedText = formatMoney(recordedLeftover, currency);

	const leftoverQuestion = (
		<View className="pb-2">
			<Text className="px-5 py-2">
				{t('history.close.notLogged', { count: notLoggedDayCount })}{' '}
				{t('history.close.actualQuestion', { date: formatDay(period.lastDay, 'long') })}
			</Text>
			<BalanceField
				label={t('history.close.actualLabel')}
				hint={t('history.close.recorded', { amount: recordedText })}
				currency={currency}
				amount={form.getFieldProps('balance')}
				sign={form.getFieldProps('sign')}
			/>
		</View>
	);
	const leftoverFigure = (
		<View className="items-center gap-1 px-5 pb-6 pt-4">
			<Text variant="label" tone="muted">
				{t(recordedLeftover < 0 ? 'history.shortfall' : 'history.leftover')}
			</Text>
			<Figure
				size={44}
				testID="close-leftover"
				tone={recordedLeftover < 0 ? 'over' : 'ink'}
				className="text-center"
			>
				{recordedText}
			</Figure>
			{period.totals && <DayCounts totals={period.totals} />}
		</View>
	);

	return (
		<Sheet
			title={capitalizeFirst(formatMonth(period.id, 'long'))}
			isDirty={form.values.balance !== '' || form.values.rate !== null}
			footer={
				<FormFooter
					testID="close-confirm"
					label={getCloseLabel(period, localizer)}
					error={form.submitError}
					onPress={form.submit}
				/>
			}
		>
			{notLoggedDayCount > 0 ? leftoverQuestion : leftoverFigure}
			{draft.leftover !== undefined && draft.leftover !== 0 && (
				<DestinationChoice
					head={head}
					draft={draft}
					kind={draft.leftover < 0 ? 'deficit' : 'surplus'}
					onChange={(destination) => form.setValue('destination', destination)}
				/>
			)}
			{draft.needsRate && (
				<View className="pt-2">
					<RateField
						{...form.getFieldProps('rate')}
						source={currency}
						target={head.vault.currency}
						suggestedRate={marketRate}
					/>
				</View>
			)}
			<Footnote>{t('history.close.footnote')}</Footnote>
		</Sheet>
	);
}
