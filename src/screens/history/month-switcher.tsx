import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { HistoryMonth } from '@/core/history/history-months';
import { capitalizeFirst } from '@/i18n/date-format';
import { useI18n } from '@/i18n/use-i18n';

type MonthSwitcherProps = {
	month: HistoryMonth;
	/** A missing handler disables its button. */
	onPrevious: (() => void) | undefined;
	onNext: (() => void) | undefined;
};

export function MonthSwitcher({ month, onPrevious, onNext }: MonthSwitcherProps): ReactElement {
	const { t, formatMonth } = useI18n();
	const title = capitalizeFirst(formatMonth(month.period.id, 'long'));
	useAnnouncement(title);
	return (
		<View className="flex-row items-center justify-center gap-2 border-b border-rule px-2.5 pb-2">
			<IconButton
				isRepeatable
				icon={ChevronLeft}
				label={t('history.previousMonth')}
				disabled={!onPrevious}
				onPress={() => onPrevious?.()}
			/>
			<View aria-live={Platform.select({ web: 'polite' })} className="min-w-40 shrink">
				<Text
					variant="strong"
					role="heading"
					aria-level={2}
					maxFontSizeMultiplier={1.5}
					className="text-center"
				>
					{title}
				</Text>
				<Text
					variant="note"
					tone="muted"
					maxFontSizeMultiplier={1.5}
					className="text-center"
				>
					{t(`history.states.${month.state}`)}
				</Text>
			</View>
			<IconButton
				isRepeatable
				icon={ChevronRight}
				label={t('history.nextMonth')}
				disabled={!onNext}
				onPress={() => onNext?.()}
			/>
		</View>
	);
}
