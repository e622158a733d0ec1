import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Figure } from '@/components/ui/figure';
import { Text } from '@/components/ui/text';
import type { TodayFigures } from '@/core/budget/today';
import type { Currency } from '@/core/money';
import { useI18n } from '@/i18n/use-i18n';

import { BackupOffer } from '../backup/backup-offer';

export function ResultStep({
	figures,
	currency,
}: {
	figures: TodayFigures | undefined;
	currency: Currency;
}): ReactElement {
	const { t, formatMoney } = useI18n();
	return (
		<>
			{figures ? (
				<View className="grow justify-center gap-1 px-5 py-10">
					<Text variant="label" tone="muted" className="text-center">
						{t('onboarding.result.label')}
					</Text>
					<Figure size={60} testID="setup-figure" className="text-center">
						{formatMoney(figures.fund, currency)}
					</Figure>
					<Text variant="note" tone="muted" className="text-center">
						{t('onboarding.result.basis', {
							pool: formatMoney(figures.pool, currency),
							count: figures.daysLeft,
						})}
					</Text>
					<Text className="mt-6 px-3 text-center">
						{t('onboarding.result.description')}
					</Text>
				</View>
			) : (
				<EmptyState message={t('daily.noIncome')} />
			)}
			<BackupOffer />
		</>
	);
}
