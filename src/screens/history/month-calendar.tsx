import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Band } from '@/components/ui/band';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { DayResult } from '@/core/budget/totals';
import { getDayOfMonth, isDayInRange, type Day, type DayRange } from '@/core/calendar';
import type { Currency } from '@/core/money';
import type { PeriodTotals } from '@/core/records/budget';
import { capitalizeFirst } from '@/i18n/date-format';
import { useI18n, type Localizer } from '@/i18n/use-i18n';

import { listCalendarWeeks } from './calendar-weeks';
import { DayCounts, OUTCOME_ICONS, type DayOutcome } from './day-counts';

/** Larger text would overflow the seven columns. */
const MAX_FONT_SCALE = 1.6;

const CELL_BACKGROUNDS = { under: 'bg-tint', over: 'bg-band', notLogged: '', today: 'bg-accent' };
const CELL_TONES = { under: 'ink', over: 'over', notLogged: 'muted', today: 'onAccent' } as const;

type DayProps = { result: DayResult; today: Day; currency: Currency };

/** Today has no outcome until it ends. */
function getDayOutcome({ result, today }: DayProps): DayOutcome | 'today' {
	if (result.day === today) return 'today';
	if (!result.isLogged) return 'notLogged';
	return result.status === 'over' ? 'over' : 'under';
}

function describeDay(
	props: DayProps,
	{ t, formatDay, formatMoney }: Localizer
): { title: string; subtitle: string; value?: string; valueDetail?: string } {
	const { day, fund, spent } = props.result;
	const outcome = getDayOutcome(props);
	const title = capitalizeFirst(formatDay(day, 'long'));
	if (outcome === 'notLogged') return { title, subtitle: t('common.notLogged') };
	const amount = formatMoney(Math.abs(fund - spent), props.currency);
	return {
		title,
		subtitle: outcome === 'today' ? t('common.today') : t(`history.day.${outcome}`, { amount }),
		value: formatMoney(spent, props.currency),
		valueDetail: t('daily.ofFund', { amount: formatMoney(fund, props.currency) }),
	};
}

function DayButton({
	isSelected,
	onPress,
	...props
}: DayProps & { isSelected: boolean; onPress: () => void }): ReactElement {
	const localizer = useI18n();
	const { title, subtitle, value, valueDetail } = describeDay(props, localizer);
	const spentText = value && `${localizer.t('daily.spent', { amount: value })} ${valueDetail}`;
	const outcome = getDayOutcome(props);
	return (
		<Pressable
			role="button"
			aria-label={[title, subtitle, spentText].filter(Boolean).join(', ')}
			aria-expanded={isSelected}
			onPress={onPress}
			className="grow p-0.5 active:opacity-60"
		>
			<View
				className={`min-h-11 grow items-center rounded-field border py-0.5 ${CELL_BACKGROUNDS[outcome]} ${isSelected ? 'border-ink' : 'border-transparent'}`}
			>
				<Text
					variant="medium"
					tone={CELL_TONES[outcome]}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
				>
					{getDayOfMonth(props.result.day)}
				</Text>
				{outcome !== 'today' && <Icon {...OUTCOME_ICONS[outcome]} size={14} />}
			</View>
		</Pressable>
	);
}

/** A day before set-up or after today. */
function DayWithoutFund({ day }: { day: Day }): ReactElement {
	return (
		<Text
			aria-hidden
			tone="muted"
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			className="min-h-10 py-[5px] text-center"
		>
			{getDayOfMonth(day)}
		</Text>
	);
}

type MonthCalendarProps = Omit<DayProps, 'result'> & {
	period: DayRange;
	totals: PeriodTotals;
	days: DayResult[];
};

export function MonthCalendar({
	period,
	totals,
	days,
	...dayProps
}: MonthCalendarProps): ReactElement {
	const localizer = useI18n();
	const [selectedDay, setSelectedDay] = useState<Day>();
	const selectedResult = days.find(({ day }) => day === selectedDay);
	const weeks = listCalendarWeeks(period);

	function renderDay(day: Day): ReactElement | null {
		if (!isDayInRange(day, period)) return null;
		const result = days.find((candidate) => candidate.day === day);
		if (!result) return <DayWithoutFund day={day} />;
		return (
			<DayButton
				{...dayProps}
				result={result}
				isSelected={day === selectedDay}
				onPress={() => setSelectedDay(day === selectedDay ? undefined : day)}
			/>
		);
	}

	return (
		<>
			<Band label={localizer.t('history.eachDay')} value={localizer.formatDayRange(period)} />
			<View className="border-b border-rule px-1 pb-3 min-[360px]:px-4">
				<View aria-hidden className="flex-row py-2">
					{weeks[0]?.map((day) => (
						<Text
							key={day}
							variant="label"
							tone="muted"
							maxFontSizeMultiplier={MAX_FONT_SCALE}
							className="flex-1 text-center"
						>
							{localizer.formatDay(day, 'weekdayInitial')}
						</Text>
					))}
				</View>
				{weeks.map((week) => (
					<View key={week[0]} className="flex-row">
						{week.map((day) => (
							<View key={day} className="flex-1">
								{renderDay(day)}
							</View>
						))}
					</View>
				))}
				<View className="items-center px-4 pt-2.5 min-[360px]:px-1">
					<DayCounts totals={totals} />
				</View>
			</View>
			{selectedResult && (
				<Row
					variant="amount"
					testID="month-day"
					{...describeDay({ ...dayProps, result: selectedResult }, localizer)}
				/>
			)}
		</>
	);
}
