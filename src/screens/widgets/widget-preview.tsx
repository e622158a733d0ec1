import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { getTodayFigures } from '@/core/budget/today';
import { useHead, useLedgerQuery } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';
import { STATUS_LABEL_NAMES } from '@/widgets/widget-content';

/** The home-screen widget's look, with today's figure. Like the widget, it opens the Log sheet. */
export function WidgetPreview(): ReactElement | null {
	const { t, formatMoney } = useI18n();
	const { mainCurrency } = useHead().settings;
	const figures = useLedgerQuery(getTodayFigures).data;
	if (!figures) return null;

	const { status, spent, fund, remaining } = figures;
	const title = t(`surfaces.labels.${STATUS_LABEL_NAMES[status]}`);
	const amount = formatMoney(remaining, mainCurrency);
	return (
		<View className="bg-chip px-8 py-7">
			<Pressable
				role="button"
				aria-label={`${title} ${amount}. ${t('surfaces.labels.logExpense')}`}
				onPress={() => router.push('/log')}
				className="flex-row items-center gap-4 rounded-sheet bg-ground p-4 active:opacity-70"
			>
				<View className="flex-1 gap-1">
					<Text variant="label" tone="muted">
						{title}
					</Text>
					<Figure tone={status === 'over' ? 'over' : 'ink'}>{amount}</Figure>
					<ProgressBar
						label={t('daily.fundUsed')}
						ratio={fund > 0 ? spent / fund : 1}
						tone={status === 'under' ? 'muted' : status}
					/>
				</View>
				<View className="h-12 w-12 items-center justify-center rounded-full bg-accent">
					<Icon icon={Plus} tone="onAccent" size={24} />
				</View>
			</Pressable>
		</View>
	);
}
