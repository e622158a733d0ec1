import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceList } from '@/components/forms/choice-list';
import { DateRow } from '@/components/forms/date-row';
import { DayOfMonthRow } from '@/components/forms/day-of-month-row';
import type { FieldProps } from '@/components/forms/field';
import { SelectRow } from '@/components/forms/select-row';
import { Band } from '@/components/ui/band';
import { Footnote } from '@/components/ui/footnote';
import { getCurrentPeriod } from '@/core/budget/periods';
import { getEntryDayRange } from '@/core/input/dates';
import { FREQUENCIES } from '@/core/records/budget';
import type { Head } from '@/core/records/head';
import { getFirstDueDay, hasPassedDueDay, type Schedule } from '@/core/recurring/first-due-day';
import { useI18n } from '@/i18n/use-i18n';

import { getSchedule } from './item-values';
import type { ItemForm } from './use-item-form';

const SHORTEST_MONTH_LENGTH = 28;

type StartQuestionProps = FieldProps<boolean | null> & { head: Head; schedule: Schedule };

/** Asks whether the due dates that have passed in the running period count. */
function StartQuestion({ head, schedule, value, onChange }: StartQuestionProps): ReactElement {
	const { t, formatNearbyDay } = useI18n();
	const passedDay = getFirstDueDay(head, schedule, true);
	const nextDay = getFirstDueDay(head, schedule, false);
	const isNextInPeriod = nextDay <= getCurrentPeriod(head).lastDay;
	const isNextMonth = schedule.frequency === 'monthly' && !isNextInPeriod;
	const options = [
		{
			value: true,
			label: t('recurring.start.thisMonth'),
			description: t('recurring.start.passed', {
				date: formatNearbyDay(passedDay, head.currentDay),
			}),
		},
		{
			value: false,
			label: t(isNextMonth ? 'recurring.start.nextMonth' : 'recurring.start.nextDate'),
			description: t('recurring.start.firstDue', {
				date: formatNearbyDay(nextDay, head.currentDay),
			}),
		},
	];
	return (
		<>
			<Band label={t('recurring.start.question')} />
			<ChoiceList
				label={t('recurring.start.question')}
				options={options}
				value={value}
				onChange={onChange}
			/>
		</>
	);
}

type ScheduleRowsProps = { head: Head; form: ItemForm; isNew: boolean };

export function ScheduleRows({ head, form, isNew }: ScheduleRowsProps): ReactElement {
	const { t } = useI18n();
	const schedule = getSchedule(form.values, head);
	const { firstDay, lastDay } = getEntryDayRange(head.currentDay);
	return (
		<>
			<SelectRow
				{...form.getFieldProps('frequency')}
				icon={Repeat}
				label={t('common.frequency')}
				options={FREQUENCIES.map((value) => ({
					value,
					label: t(`common.frequencies.${value}`),
				}))}
			/>
			{schedule.frequency === 'monthly' ? (
				<DayOfMonthRow
					{...form.getFieldProps('dayOfMonth')}
					label={t('recurring.dayOfMonth')}
					value={schedule.dayOfMonth}
				/>
			) : (
				<DateRow
					{...form.getFieldProps('day')}
					label={t('recurring.nextDue')}
					value={schedule.dueDay}
					today={head.currentDay}
					minDay={firstDay}
					maxDay={lastDay}
				/>
			)}
			{schedule.frequency === 'monthly' && schedule.dayOfMonth > SHORTEST_MONTH_LENGTH && (
				<View className="border-b border-rule">
					<Footnote>{t('recurring.shortMonths')}</Footnote>
				</View>
			)}
			{isNew && hasPassedDueDay(head, schedule) && (
				<StartQuestion
					{...form.getFieldProps('includesPassedDueDays')}
					head={head}
					schedule={schedule}
				/>
			)}
		</>
	);
}
