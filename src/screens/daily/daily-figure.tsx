import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { TodayFigures } from '@/core/budget/today';
import type { Currency } from '@/core/money';
import { useI18n } from '@/i18n/use-i18n';

const BAR_TONES = { under: 'muted', near: 'near', over: 'over' } as const;

type DailyFigureProps = { figures: TodayFigures; currency: Currency; note: string };

export function DailyFigure({ figures, currency, note }: DailyFigureProps): ReactElement {
	const { t, formatMoney } = useI18n();
	const { status, spent, fund } = figures;
	const statusText = t(`daily.status.${status}`);
	const remainingText = formatMoney(figures.remaining, currency);
	useAnnouncement(`${statusText}: ${remainingText}`);

	return (
		<View className="border-b border-rule px-5 pb-6 pt-8">
			<View accessible aria-live={Platform.select({ web: 'polite' })} className="gap-1">
				<View className="flex-row items-center justify-center gap-2">
					{status !== 'under' && (
						<View
							testID={`daily-dot-${status}`}
							className={`h-2.5 w-2.5 rounded-full ${status === 'over' ? 'bg-over' : 'bg-near'}`}
						/>
					)}
					<Text variant="label" tone="muted" className="shrink text-center">
						{statusText}
					</Text>
				</View>
				<Figure
					size={60}
					testID="daily-figure"
					tone={status === 'over' ? 'over' : 'ink'}
					className="text-center"
				>
					{remainingText}
				</Figure>
			</View>
			<View className="mt-4 gap-2.5">
				<ProgressBar
					label={t('daily.fundUsed')}
					ratio={fund > 0 ? spent / fund : 1}
					tone={BAR_TONES[status]}
				/>
				<View accessible className="flex-row flex-wrap justify-between gap-x-3">
					<Text variant="note" tone="muted" className="shrink">
						{t('daily.spent', { amount: formatMoney(spent, currency) })}
					</Text>
					<Text variant="note" tone="muted" className="shrink">
						{t('daily.ofFund', { amount: formatMoney(fund, currency) })}
					</Text>
				</View>
			</View>
			<Text testID="daily-note" className="mt-5 text-center">
				{note}
			</Text>
		</View>
	);
}
