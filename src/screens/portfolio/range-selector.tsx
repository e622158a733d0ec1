import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FieldProps } from '@/components/forms/field';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { HISTORY_RANGES, type HistoryRange } from '@/core/portfolio/value-history';
import { useI18n } from '@/i18n/use-i18n';

export function RangeSelector({ value, onChange }: FieldProps<HistoryRange>): ReactElement {
	const { t } = useI18n();
	return (
		<View
			role="radiogroup"
			aria-label={t('portfolio.range')}
			className="flex-row flex-wrap justify-between px-2"
		>
			{HISTORY_RANGES.map((range) => {
				const isSelected = range === value;
				return (
					<Pressable
						key={range}
						role="radio"
						aria-checked={isSelected}
						aria-label={t(`portfolio.rangeNames.${range}`)}
						onPress={() => onChange(range)}
						className="min-h-11 min-w-11 items-center justify-center rounded-field px-1 active:bg-band"
					>
						<Text
							variant={isSelected ? 'noteStrong' : 'note'}
							tone={isSelected ? 'ink' : 'muted'}
						>
							{t(`portfolio.ranges.${range}`)}
						</Text>
						<View
							className={`mt-0.5 h-0.5 w-4 rounded-full ${isSelected ? 'bg-ink' : ''}`}
						/>
					</Pressable>
				);
			})}
		</View>
	);
}
