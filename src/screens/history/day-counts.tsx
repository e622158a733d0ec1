import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { PeriodTotals } from '@/core/records/budget';
import { useI18n } from '@/i18n/use-i18n';

/** Each outcome has its own shape, so that none depends on color. */
export const OUTCOME_ICONS = {
	under: { icon: Check, tone: 'accent' },
	over: { icon: ArrowUp, tone: 'over' },
	notLogged: { icon: Minus, tone: 'muted' },
} as const;

export type DayOutcome = keyof typeof OUTCOME_ICONS;

/** Also the calendar's legend. */
export function DayCounts({ totals }: { totals: PeriodTotals }): ReactElement {
	const { t } = useI18n();
	const outcomes: DayOutcome[] =
		totals.notLoggedDayCount > 0 ? ['under', 'over', 'notLogged'] : ['under', 'over'];
	return (
		<View className="max-w-full flex-row flex-wrap gap-x-4 gap-y-1">
			{outcomes.map((outcome) => (
				<View key={outcome} className="max-w-full flex-row items-center gap-1">
					<Icon {...OUTCOME_ICONS[outcome]} size={14} />
					<Text variant="note" tone="muted" className="shrink">
						{t(`history.dayCounts.${outcome}`, { count: totals[`${outcome}DayCount`] })}
					</Text>
				</View>
			))}
		</View>
	);
}
