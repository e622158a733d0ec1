import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';

import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { ExpandableRow } from './expandable-row';
import type { FieldProps } from './field';

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => index + 1);

type DayOfMonthProps = FieldProps<number> & { label: string };

export function DayOfMonthGrid({ label, value, onChange }: DayOfMonthProps): ReactElement {
	return (
		<View
			role="radiogroup"
			aria-label={label}
			className="flex-row flex-wrap border-b border-rule px-1 py-2"
		>
			{DAYS_OF_MONTH.map((day) => (
				<Pressable
					key={day}
					role="radio"
					aria-checked={day === value}
					onPress={() => onChange(day)}
					className="w-[14.28%] items-center active:opacity-60"
				>
					<View
						className={`min-h-11 min-w-11 items-center justify-center rounded-full ${day === value ? 'bg-accent' : ''}`}
					>
						<Text
							variant={day === value ? 'strong' : 'body'}
							tone={day === value ? 'onAccent' : 'ink'}
							maxFontSizeMultiplier={2}
						>
							{day}
						</Text>
					</View>
				</Pressable>
			))}
		</View>
	);
}

export function DayOfMonthRow({ label, value, onChange }: DayOfMonthProps): ReactElement {
	const { t } = useI18n();
	return (
		<ExpandableRow
			icon={CalendarDays}
			label={label}
			value={t('common.dayOfMonth', { count: value, ordinal: true })}
			renderPicker={(collapse) => (
				<DayOfMonthGrid
					label={label}
					value={value}
					onChange={(day) => {
						collapse();
						onChange(day);
					}}
				/>
			)}
		/>
	);
}
